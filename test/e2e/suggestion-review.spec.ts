import type { Page } from '@playwright/test';
import { collections } from '../../src/domain/records/collections';
import { ORIGINAL, SUGGESTED, buildReadyRunSeed } from '../fixtures/tailoring';
import { expectAccessible } from './support/access';
import { readBodies } from './support/cvs';
import { exportDocument } from './support/exports';
import { expect, test } from './support/fixtures';
import { button, dialog, field, panel, text } from './support/locators';

const REVIEW_PATH = '/cvs/tailored/review';
const JOB_CARD = 'Analyst, Northwind';
const HIGHLIGHT = 'Decide this one before you export.';
const TWO_DECIDED = { decisions: { summary: 'accepted', job: 'kept' } };

test.use({ account: { aiConsent: true }, viewport: { width: 390, height: 800 } });

async function expectSkillsCardHighlighted(page: Page) {
  await expect(text(panel(page, 'Skills'), HIGHLIGHT)).toBeInViewport();
  await expect(text(page, HIGHLIGHT)).toHaveCount(1);
}

test('the review shows the reminder, each line’s warnings and source, and what was left out', async ({
  page,
  member,
}) => {
  await member.seed(buildReadyRunSeed(TWO_DECIDED));
  await member.open(REVIEW_PATH);

  await expect(text(page, 'Check each suggestion against your real experience')).toBeVisible();
  await expect(panel(page, JOB_CARD)).toContainText('Not in the source: “Tableau”');
  await expect(panel(page, JOB_CARD)).toContainText('Your evidence: Trained 4 new starters');
  await expect(text(page, '1 suggested change was left out')).toBeVisible();
  await expect(text(page, '“Tableau Desktop Specialist”, a qualification')).toBeVisible();
  await expectAccessible(page);
});

test('Acceptance 8: export is blocked, and the undecided card is highlighted', async ({
  page,
  member,
}) => {
  await member.seed(buildReadyRunSeed(TWO_DECIDED));
  await member.open(REVIEW_PATH);
  await button(page, 'Export PDF').click();

  await expectSkillsCardHighlighted(page);
  expect(await member.read(collections.sent('role'))).toEqual([]);
});

for (const [origin, path, format] of [
  ['the CV editor', '/cvs/tailored', 'Word'],
  ['the review’s preview', `${REVIEW_PATH}?view=preview`, 'PDF'],
]) {
  test(`a ${format} export from ${origin} leads to the undecided card`, async ({
    page,
    member,
  }) => {
    await member.seed(buildReadyRunSeed(TWO_DECIDED));
    await member.open(path);
    await button(page, `Export ${format}`).click();
    await expectSkillsCardHighlighted(page);
  });
}

test('Acceptance 9: after Keep original, the PDF has the original section', async ({
  page,
  member,
}) => {
  await member.seed(buildReadyRunSeed({ decisions: { job: 'kept', skills: 'accepted' } }));
  await member.open(REVIEW_PATH);
  await button(panel(page, 'Summary'), 'Keep original').click();
  await expect(text(page, '3 of 3 decided')).toBeVisible();

  const pdf = await exportDocument(page, 'PDF');
  expect(pdf.text).toContain(ORIGINAL.summary);
  expect(pdf.text).not.toContain(SUGGESTED.summary);
});

test('custom text replaces the section', async ({ page, member }) => {
  await member.seed(buildReadyRunSeed());
  await member.open(REVIEW_PATH);
  await button(panel(page, 'Summary'), 'Write my own').click();
  await field(page, 'Your wording').fill('Analyst who writes SQL.');
  await expectAccessible(page);
  await button(page, 'Save').click();

  await expect(panel(page, 'Your text now')).toContainText('Analyst who writes SQL.');
  await expect
    .poll(() => readBodies(member, 'tailored'))
    .toEqual({ ...ORIGINAL, summary: 'Analyst who writes SQL.' });
});

test('an unticked line keeps its original when the rest is accepted', async ({ page, member }) => {
  await member.seed(buildReadyRunSeed());
  await member.open(REVIEW_PATH);
  await page.getByRole('checkbox', { name: 'Trained 14 new starters' }).click();
  await button(panel(page, JOB_CARD), 'Accept').click();

  await expect
    .poll(async () => (await readBodies(member, 'tailored')).job)
    .toBe('• Wrote SQL and Tableau reports to speed up month end\n• Trained 4 new starters');
});

for (const path of ['/applications', '/cvs']) {
  test(`the list at ${path} shows that suggestions are waiting`, async ({ page, member }) => {
    await member.seed(buildReadyRunSeed(TWO_DECIDED));
    await member.open(path);
    await expect(text(page, '1 suggestion waiting')).toBeVisible();
  });
}

test('a decision made by keyboard keeps the focus on its button', async ({ page, member }) => {
  await member.seed(buildReadyRunSeed());
  await member.open(REVIEW_PATH);
  const acceptButton = button(panel(page, 'Summary'), 'Accept');
  await acceptButton.press('Enter');

  await expect(panel(page, 'Summary')).toContainText('Accepted');
  await expect(acceptButton).toBeFocused();
});

test('decisions made faster than they save are all stored', async ({ page, member }) => {
  await member.seed(buildReadyRunSeed());
  await member.open(REVIEW_PATH);
  await expect(button(page, 'Accept')).toHaveCount(3);
  await button(page, 'Accept').evaluateAll((buttons) => buttons.forEach((each) => each.click()));

  await expect(text(page, '3 of 3 decided')).toBeVisible();
  await expect.poll(() => readBodies(member, 'tailored')).toEqual({ ...ORIGINAL, ...SUGGESTED });
});

test('a decision can be changed on another device', async ({ page, member }) => {
  await member.seed(buildReadyRunSeed());
  await member.open(REVIEW_PATH);
  await button(panel(page, 'Summary'), 'Accept').click();

  const otherPage = await member.openOnAnotherDevice(REVIEW_PATH);
  await expect(panel(otherPage, 'Summary')).toContainText('Accepted');
  await button(panel(otherPage, 'Summary'), 'Keep original').click();

  await expect(panel(page, 'Summary')).toContainText('Original kept');
  await expect.poll(() => readBodies(member, 'tailored')).toEqual(ORIGINAL);
});

test('a manual edit made since the run is not overwritten without confirmation', async ({
  page,
  member,
}) => {
  await member.seed(
    buildReadyRunSeed({ handEdits: { summary: 'Analyst who turns messy data into charts.' } }),
  );
  await member.open(REVIEW_PATH);
  await button(panel(page, 'Summary'), 'Accept').click();
  await button(dialog(page, 'Replace your edit?'), 'Cancel').click();
  await button(panel(page, 'Summary'), 'Keep original').click();

  await expect(text(page, '1 of 3 decided')).toBeVisible();
  expect((await readBodies(member, 'tailored')).summary).toBe(
    'Analyst who turns messy data into charts.',
  );
});

test('discarding a run restores the original text', async ({ page, member }) => {
  await member.seed(buildReadyRunSeed(TWO_DECIDED));
  await member.open(REVIEW_PATH);
  await button(page, 'Discard').click();
  await button(dialog(page), 'Discard').click();

  await expect(text(page, 'Suggestions discarded.')).toBeVisible();
  await expect.poll(() => readBodies(member, 'tailored')).toEqual(ORIGINAL);
});

test('a second run keeps the first run and its decisions', async ({ page, member }) => {
  await member.seed(buildReadyRunSeed(TWO_DECIDED));
  await member.open('/applications/role/tailor');
  await page.getByRole('radio', { name: 'Light tailoring' }).click();
  await button(page, 'Get suggestions').click();

  await expect(panel(page, 'Light tailoring')).toContainText('0 of 2 decided');
  await expect(panel(page, 'Guided improvement')).toContainText('2 of 3 decided');
  await expect
    .poll(() => readBodies(member, 'tailored'))
    .toEqual({ ...ORIGINAL, summary: SUGGESTED.summary });
});
