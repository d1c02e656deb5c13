import type { Page } from '@playwright/test';
import { createRecord, insertRecord } from '../../src/domain/records/changes';
import { collections } from '../../src/domain/records/collections';
import { ORIGINAL, withTailoredCv } from '../fixtures/tailoring';
import { expectAccessible } from './support/access';
import { expect, test } from './support/fixtures';
import { button, field, panel } from './support/locators';

const ACHIEVEMENT_TEXT = 'Built Tableau dashboards for 12 depots';

const getCoverageMark = (page: Page, name: string) =>
  panel(page, 'Tableau dashboards').getByRole('img', { name, exact: true });

test.beforeEach(async ({ member }) => {
  const achievement = createRecord('dashboards', {
    kind: 'achievement',
    experienceId: 'job',
    text: ACHIEVEMENT_TEXT,
  });
  await member.seed([...withTailoredCv(), insertRecord(collections.evidence, achievement)]);
  await member.open('/cvs/tailored?view=role');
});

test('a requirement is ticked off when the text covers it', async ({ page }) => {
  await expect(getCoverageMark(page, 'Not on this CV')).toBeVisible();
  await field(page, 'Summary text').fill('I build Tableau dashboards.');
  await expect(getCoverageMark(page, 'Covered')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Role 2/2' })).toBeVisible();
  await expectAccessible(page);
});

test('an offered achievement is added under its job', async ({ page }) => {
  await button(page, `Add to CV: ${ACHIEVEMENT_TEXT}`).click();
  await expect(field(page, 'Analyst, Northwind text')).toHaveValue(
    `${ORIGINAL.job}\n• ${ACHIEVEMENT_TEXT}`,
  );
  await expect(button(page, /^Add to CV/)).toBeHidden();
});

test('the most relevant bullets can be put first', async ({ page }) => {
  const [trainingBullet, sqlBullet] = ORIGINAL.job.split('\n');
  await button(page, 'Relevant bullets first').click();
  await expect(field(page, 'Analyst, Northwind text')).toHaveValue(
    `${sqlBullet}\n${trainingBullet}`,
  );
});
