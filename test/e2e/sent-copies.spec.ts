import type { Page } from '@playwright/test';
import { getBody } from '../../src/domain/lines/lineText';
import { collections } from '../../src/domain/records/collections';
import { ACHIEVEMENT_TEXT, buildDocumentRecords, buildSentCopyRecord } from '../fixtures/documents';
import { expectAccessible } from './support/access';
import { exportDocument, getPreview } from './support/exports';
import { expect, test, type Member } from './support/fixtures';
import { button, chooseFromMenu, dialog, field, heading, panel, text } from './support/locators';

const APPLICATION_PATH = '/applications/northwind';

const readCopies = (member: Member) => member.read(collections.sent('northwind'));

async function readCv(member: Member) {
  const [cv] = await member.read(collections.cvs);
  return cv;
}

async function openCopy(page: Page, member: Member, title: RegExp) {
  await member.open(APPLICATION_PATH);
  await button(panel(page, 'What you sent'), title).click();
}

test('the application returns the wording that was sent after the CV is corrected, edited and deleted', async ({
  page,
  member,
}) => {
  test.slow();
  await member.seed(buildDocumentRecords());

  const sentCv = await test.step('export the CV', async () => {
    await member.open('/cvs/cv');
    const file = await exportDocument(page, 'PDF');
    await expect.poll(() => readCopies(member)).toHaveLength(1);
    return file;
  });

  const sentLetter = await test.step('write and export the letter', async () => {
    await member.open(`${APPLICATION_PATH}/letter`);
    await field(page, 'Letter').fill('Dear Sam,\n\nI cut reporting time by 40%.\n\nAda');
    const file = await exportDocument(page, 'Word');
    await expect.poll(() => readCopies(member)).toHaveLength(2);
    return file;
  });

  await test.step('apply', async () => {
    await button(page, 'Back').click();
    await chooseFromMenu(button(page, 'Change status'), /Applied/);
    await button(dialog(page), 'Move').click();
    await expect(panel(page, 'What you sent')).toBeVisible();
  });

  await test.step('correct the achievement', async () => {
    await member.open('/evidence/achievement');
    await field(page, 'What you achieved').fill('Cut reporting time by 25%');
    await button(page, 'Save').click();
    await expect(heading(page, 'Evidence')).toBeVisible();
  });

  await test.step('accept the correction and edit the CV', async () => {
    await member.open('/cvs/cv');
    await button(page, 'Review').click();
    await button(dialog(page), 'Accept').click();
    await field(page, 'Summary text').fill('A rewritten summary.');
    await expect
      .poll(async () => (await readCv(member)).sections.map(({ lines }) => getBody(lines)))
      .toEqual(['A rewritten summary.', '• Cut reporting time by 25%']);
  });

  await test.step('delete the CV', async () => {
    await button(page, 'Back').click();
    await chooseFromMenu(button(page, 'Options for Ada Reid CV'), 'Delete');
    await button(dialog(page), 'Delete').click();
    await expect(text(page, 'CV deleted.')).toBeVisible();
  });

  await openCopy(page, member, /^Sent CV/);
  await expect(getPreview(page)).toContainText(ACHIEVEMENT_TEXT);
  expect((await exportDocument(page, 'PDF')).text).toBe(sentCv.text);

  await openCopy(page, member, /^Sent cover letter/);
  await expect(getPreview(page)).toContainText('I cut reporting time by 40%.');
  expect((await exportDocument(page, 'Word')).text).toBe(sentLetter.text);
});

test('an unchanged export adds no copy', async ({ page, member }) => {
  await member.seed([...buildDocumentRecords(), buildSentCopyRecord('unchanged', '2025-03-01')]);
  await member.open('/cvs/cv');

  await exportDocument(page, 'PDF');

  await expect.poll(async () => (await readCv(member)).lastExportedAt).toBeDefined();
  expect(await readCopies(member)).toMatchObject([{ id: 'unchanged' }]);
});

test.describe('with an earlier and a later copy', () => {
  test.beforeEach(({ member }) =>
    member.seed([
      ...buildDocumentRecords({ application: { status: 'applied', sentCvId: 'later' } }),
      buildSentCopyRecord('earlier', '2025-03-01', 'Junior analyst.'),
      buildSentCopyRecord('later', '2025-03-02', 'Diligent analyst.'),
    ]),
  );

  test('a copy shows how today’s CV differs', async ({ page, member }) => {
    await openCopy(page, member, /^Sent CV/);

    await expect(panel(panel(page, 'Summary'), 'This copy')).toContainText('Diligent');
    await expect(panel(panel(page, 'Summary'), 'Today')).toContainText('Careful');
    await expectAccessible(page);
  });

  test('the earlier copy can be marked as the one sent', async ({ page, member }) => {
    await member.open(APPLICATION_PATH);
    await button(page, '1 other export').click();
    await button(page, /^Exported CV/).click();

    await page.getByRole('checkbox', { name: 'This is the CV I sent' }).click();

    await expect(heading(page, 'Sent CV')).toBeVisible();
    await expect
      .poll(() => member.read(collections.applications))
      .toMatchObject([{ sentCvId: 'earlier' }]);
  });

  test('deleting a copy keeps the other', async ({ page, member }) => {
    await openCopy(page, member, /^Sent CV/);

    await button(page, 'Delete this copy').click();
    await button(dialog(page, 'Delete this copy?'), 'Delete').click();

    await expect(panel(page, 'What you exported')).toBeVisible();
    await expect.poll(() => readCopies(member)).toMatchObject([{ id: 'earlier' }]);
  });

  test('a copy is read-only while offline', async ({ page, member, context }) => {
    await member.open(`${APPLICATION_PATH}/sent/later`);
    await expect(getPreview(page)).toContainText('Diligent analyst.');

    await context.setOffline(true);

    await expect(text(page, 'You can export again once you are back online.')).toBeVisible();
    await expect(button(page, 'Export PDF')).toBeDisabled();
    await expect(button(page, 'Delete this copy')).toBeDisabled();
    await expect(page.getByRole('checkbox')).toBeDisabled();
  });

  test('an unknown copy id shows the not-found screen', async ({ page, member }) => {
    await member.open(`${APPLICATION_PATH}/sent/unknown`);

    await expect(text(page, 'This copy was not found')).toBeVisible();
  });
});
