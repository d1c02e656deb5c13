import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';
import { readDocx, readPdf, wordsOf } from '../../support/readBack';
import { button } from './locators';

/**
 * Presses the export button for `format` and reads the download. In `text`, words are separated
 * by single spaces, with no line breaks or bullet marks.
 */
export async function exportDocument(
  page: Page,
  format: 'PDF' | 'Word',
  press = (control: Locator) => control.click(),
) {
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 30_000 }),
    press(button(page, `Export ${format}`)),
  ]);
  const bytes = await readFile(await download.path());
  const { text } = format === 'PDF' ? await readPdf(bytes) : await readDocx(bytes);
  return { fileName: download.suggestedFilename(), bytes, text: wordsOf(text).join(' ') };
}

/** Returns the body of the visible preview's iframe. */
export function getPreview(page: Page) {
  return page
    .getByTitle('Preview', { exact: true })
    .filter({ visible: true })
    .contentFrame()
    .locator('body');
}
