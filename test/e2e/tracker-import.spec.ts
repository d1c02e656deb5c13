import type { Page } from '@playwright/test';
import { collections } from '../../src/domain/records/collections';
import { expectAccessible } from './support/access';
import { chooseFiles } from './support/files';
import { expect, test, type Member } from './support/fixtures';
import { button, chooseFromMenu, dialog, field, text } from './support/locators';
import { waitUntilQueueIsEmpty } from './support/storage';
import { getCard, getChoice } from './support/tracker';

const HEADER = 'Company,Role,Status,Date applied';
const ANALYST_ROW = 'Northwind,Data Analyst,Phone Screen,2026-03-24';
const NURSE_ROW = 'Fabrikam,Nurse,Rejected,2026-04-02';
const UNTITLED_ROW = 'Contoso,,Applied,2026-04-09';

function chooseCsv(page: Page, lines: string[]) {
  return chooseFiles(page, { name: 'jobs.csv', content: lines.join('\n') });
}

async function openPreview(page: Page, member: Member, lines: string[]) {
  await member.open('/import/applications');
  await chooseCsv(page, lines);
}

async function importSelectedRows(page: Page) {
  await button(page, /^Import \d+ rows?$/).click();
  await expect(text(page, /applications? imported/)).toBeVisible({ timeout: 30_000 });
}

function getRow(page: Page, name: string) {
  return page.getByRole('checkbox', { name });
}

/** Lets the first Firestore batch reach the server, and aborts every later one. */
async function abortLaterBatches(page: Page) {
  let batchCount = 0;
  await page.route(/documents:commit/, (route) => {
    const isBatch = route.request().postData()?.includes('"schemaVersion"');
    if (isBatch) batchCount += 1;
    return isBatch && batchCount > 1 ? route.abort() : route.continue();
  });
}

test.use({ viewport: { width: 390, height: 844 } });

test('a spreadsheet imported from the empty tab fills the list', async ({ page, member }) => {
  await member.open('/applications');
  await button(page, 'Import a spreadsheet').click();
  await chooseCsv(page, [HEADER, ANALYST_ROW, NURSE_ROW]);
  await importSelectedRows(page);

  await expect(getCard(page)).toContainText('Interviewing');
  await expect(getCard(page, 'Nurse at Fabrikam')).toContainText('Rejected');
});

test('a file that is not a spreadsheet is refused with the cause', async ({ page, member }) => {
  await member.open('/import/applications');
  await chooseFiles(page, { name: 'cv.pdf', content: '%PDF-1.7' });

  await expect(text(page, '“cv.pdf” isn’t a spreadsheet')).toBeVisible();
  await expectAccessible(page);
});

test('an unticked row is not imported', async ({ page, member }) => {
  await openPreview(page, member, [HEADER, ANALYST_ROW, NURSE_ROW]);
  await getRow(page, 'Nurse').click();
  await importSelectedRows(page);

  expect(await member.read(collections.applications)).toMatchObject([{ title: 'Data Analyst' }]);
});

test('a likely duplicate starts unticked', async ({ page, member }) => {
  await openPreview(page, member, [HEADER, ANALYST_ROW, ANALYST_ROW.toUpperCase()]);

  await expect(getRow(page, 'Looks like row 2')).not.toBeChecked();
  await expectAccessible(page);
});

test('an ambiguous day order blocks the import until it is answered', async ({ page, member }) => {
  await openPreview(page, member, [HEADER, 'Northwind,Data Analyst,Applied,03/04/2026']);
  await expect(button(page, 'Import 0 rows')).toBeDisabled();
  await getChoice(page, 'Month first').click();
  await importSelectedRows(page);

  expect(await member.read(collections.applications)).toMatchObject([
    { appliedDate: '2026-03-04' },
  ]);
});

test('columns that were guessed from their cells are named, and can be changed', async ({
  page,
  member,
}) => {
  await openPreview(page, member, ['Leeds,Northwind,Data Analyst,2026-03-24,Rejected']);
  await expect(text(page, /we read “Column 1” as the employer/)).toBeVisible();
  await button(page, 'Match columns').click();
  await chooseFromMenu(button(page, /^Column 2/), 'Employer');
  await importSelectedRows(page);

  expect(await member.read(collections.applications)).toMatchObject([
    { employer: 'Northwind', title: 'Data Analyst', outcome: 'rejected' },
  ]);
});

test('guessed columns are no longer questioned once confirmed', async ({ page, member }) => {
  await openPreview(page, member, ['Northwind,Data Analyst,2026-03-24,Rejected']);

  await button(page, 'Yes, the columns are right').click();

  await expect(text(page, 'Are these columns right?')).toBeHidden();
});

test('unknown headings can be matched to fields', async ({ page, member }) => {
  await openPreview(page, member, ['会社,職種', '楽天,分析']);
  await button(page, 'Match columns').click();
  await chooseFromMenu(button(page, /^会社/), 'Employer');
  await chooseFromMenu(button(page, /^職種/), 'Job title');
  await expectAccessible(page);
  await page.getByRole('tab', { name: 'Rows' }).click();
  await getChoice(page, 'Saved').click();
  await importSelectedRows(page);

  expect(await member.read(collections.applications)).toMatchObject([
    { employer: '楽天', title: '分析' },
  ]);
});

test('an unknown status word can be matched to a status', async ({ page, member }) => {
  await openPreview(page, member, [HEADER, 'Northwind,Data Analyst,Parked,2026-03-24']);
  await button(page, 'Match statuses').click();
  await chooseFromMenu(button(page, /Parked/), 'Closed · Withdrawn');
  await page.getByRole('tab', { name: 'Rows' }).click();

  await expect(getRow(page, 'Data Analyst')).toContainText('Closed · Withdrawn');
});

test('a guessed status is no longer in doubt once confirmed', async ({ page, member }) => {
  await openPreview(page, member, [
    HEADER,
    'Northwind,Data Analyst,Interview postponed,2026-03-24',
  ]);
  await button(page, 'Match statuses').click();
  await button(page, 'Confirm “Interview postponed”').click();
  await importSelectedRows(page);

  await expect(getCard(page)).toContainText('Interviewing');
});

test('importing a date of applying in the future needs a confirmation', async ({
  page,
  member,
}) => {
  await openPreview(page, member, [HEADER, 'Northwind,Data Analyst,Applied,2096-03-24']);
  await button(page, 'Import 1 row').click();

  await expect(dialog(page, '1 row may be wrong')).toBeVisible();
});

test('importing a changed sheet updates its application', async ({ page, member }) => {
  await openPreview(page, member, [HEADER, ANALYST_ROW]);
  await importSelectedRows(page);
  await openPreview(page, member, [
    `${HEADER},Notes`,
    'Northwind,Data Analyst,Offer,2026-03-24,Rang Dana',
  ]);
  await expect(getRow(page, 'New note: Rang Dana')).toBeChecked();
  await expectAccessible(page);
  await button(page, 'Update 1 application').click();
  await expect(text(page, '1 application updated.')).toBeVisible();

  expect(await member.read(collections.applications)).toMatchObject([{ status: 'offer' }]);
});

test('a date corrected in the sheet can correct the timeline', async ({ page, member }) => {
  await openPreview(page, member, [HEADER, 'Northwind,Data Analyst,Applied,2026-03-24']);
  await importSelectedRows(page);
  await openPreview(page, member, [HEADER, 'Northwind,Data Analyst,Applied,2026-03-23']);
  await getRow(page, 'Date applied: 23 Mar 2026').click();
  await button(page, 'Update 1 application').click();
  await expect(text(page, '1 application updated.')).toBeVisible();

  const [{ id }] = await member.read(collections.applications);
  expect(await member.read(collections.events(id))).toMatchObject([{ date: '2026-03-23' }]);
});

test('a row without a title asks for one', async ({ page, member }) => {
  await openPreview(page, member, [HEADER, UNTITLED_ROW]);
  await getRow(page, 'Needs a job title').click();
  await expect(text(dialog(page, 'Edit row 2'), 'Enter the job title.')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Job title').fill('Joiner');
  await button(page, 'Done').click();

  await expect(getRow(page, 'Joiner')).toBeChecked();
});

test('one title fills every row that has none', async ({ page, member }) => {
  await openPreview(page, member, [HEADER, UNTITLED_ROW, 'Litware,,Applied,2026-04-10']);
  await button(page, 'Fill in').click();
  await field(page, 'Job title').fill('Joiner');
  await expectAccessible(page);
  await button(page, 'Done').click();

  await expect(getRow(page, 'Joiner')).toHaveCount(2);
});

test('leaving out an incomplete row needs a confirmation', async ({ page, member }) => {
  await openPreview(page, member, [HEADER, ANALYST_ROW, UNTITLED_ROW]);
  await button(page, 'Import 1 row').click();

  await expect(dialog(page, 'Leave out 1 row?')).toBeVisible();
});

test('corrections return when the file is chosen again after a reload', async ({
  page,
  member,
}) => {
  await openPreview(page, member, [HEADER, ANALYST_ROW]);
  await button(page, 'Edit Data Analyst').click();
  await field(page, 'Job title').fill('Insight Lead');
  await button(page, 'Done').click();
  await expect(getRow(page, 'Insight Lead')).toBeVisible();
  await page.reload();
  await expect(text(page, 'Choose “jobs.csv” again')).toBeVisible();
  await chooseCsv(page, [HEADER, ANALYST_ROW]);

  await expect(getRow(page, 'Insight Lead')).toBeChecked();
});

test('importing again after an interruption adds only the missing rows', async ({
  page,
  member,
}) => {
  // More than the queue takes at a time, so that a restart leaves some rows out.
  const rows = Array.from({ length: 300 }, (_, index) => `Firm ${index},Nurse,Applied,2026-03-24`);
  await abortLaterBatches(page);
  await openPreview(page, member, [HEADER, ...rows]);
  await button(page, 'Import 300 rows').click();
  await expect
    .poll(() => member.read(collections.applications), { timeout: 30_000 })
    .not.toEqual([]);
  await page.reload();
  await page.unrouteAll();
  await waitUntilQueueIsEmpty(page);
  await chooseCsv(page, [HEADER, ...rows]);
  await expect(text(page, /rows are already imported/)).toBeVisible();
  await importSelectedRows(page);

  expect(await member.read(collections.applications)).toHaveLength(rows.length);
});

test('the import is disabled while offline', async ({ page, member, context }) => {
  await openPreview(page, member, [HEADER, ANALYST_ROW]);
  await expect(button(page, 'Import 1 row')).toBeEnabled();
  await context.setOffline(true);

  await expect(button(page, 'Import 1 row')).toBeDisabled();
});
