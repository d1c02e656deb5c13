import { expect, type Page } from '@playwright/test';
import { CV_TEXT } from '../../fixtures/cvFiles';
import { button, field, text } from './locators';

export const IMPORT_PATH = '/import/evidence';

export async function pasteCv(page: Page, cvText = CV_TEXT) {
  await field(page, 'Text of your CV').fill(cvText);
  await button(page, 'Read this text').click();
}

export async function saveImport(page: Page) {
  await button(page, /^Import \d+ items?$/).click();
  await expect(text(page, /items? imported/)).toBeVisible();
}
