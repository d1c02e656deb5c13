import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { rememberSignIn } from '../../dev/browser/signIn';
import { createMember } from '../../dev/seed/admin';
import { buildAnalystChanges } from '../../dev/seed/analystRecords';
import { deleteRecord } from '../../src/domain/records/changes';
import { collections } from '../../src/domain/records/collections';
import { readOwnRecords } from '../support/accountRecords';
import { expectAccessible } from './support/access';
import { chooseFiles } from './support/files';
import { expect, test } from './support/fixtures';
import { button, text } from './support/locators';

async function downloadFile(page: Page, buttonName: RegExp) {
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 30_000 }),
    button(page, buttonName).click(),
  ]);
  return {
    name: download.suggestedFilename(),
    content: await readFile(await download.path(), 'utf8'),
  };
}

function downloadJson(page: Page) {
  return downloadFile(page, /^All my data \(JSON\)/);
}

function downloadCsv(page: Page) {
  return downloadFile(page, /^Applications \(CSV\)/);
}

/** Signs the page in to a new, empty account, imports `file` there, and returns the user id. */
async function importIntoNewAccount(page: Page, file: { name: string; content: string }) {
  const email = `${crypto.randomUUID()}@example.test`;
  const userId = await createMember({ email });
  const { origin } = new URL(page.url());
  await page.goto('about:blank');
  await rememberSignIn(page.context(), origin, email);
  await page.goto('/import/applications');
  await chooseFiles(page, file);
  await button(page, /^Import \d+/).click();
  await expect(text(page, / imported\.$/)).toBeVisible({ timeout: 30_000 });
  return userId;
}

test.beforeEach(async ({ member }) => {
  await member.seed(buildAnalystChanges());
  await member.open('/account');
});

test('the JSON download restores all that the user wrote in a new account', async ({
  page,
  member,
}) => {
  const expectedRecords = await readOwnRecords(member.userId);
  expect(expectedRecords).toHaveProperty(['applications/fabrikam/letter/main']);

  const newUserId = await importIntoNewAccount(page, await downloadJson(page));

  expect(await readOwnRecords(newUserId)).toEqual(expectedRecords);
});

test('the JSON download includes the records that the server wrote', async ({ page, member }) => {
  const { content } = await downloadJson(page);

  expect(JSON.parse(content)).toMatchObject({
    account: { email: member.email },
    plan: { monthlyAiRuns: expect.any(Number) },
  });
});

test('the JSON download adds nothing to the account that it came from', async ({
  page,
  member,
}) => {
  const file = await downloadJson(page);
  await member.open('/import/applications');
  await chooseFiles(page, file);

  await expect(text(page, 'Already here').first()).toBeVisible();
  await expect(button(page, 'Import 0 items')).toBeDisabled();
  await expectAccessible(page);
});

test('the JSON download brings back a deleted note of an application that is still there', async ({
  page,
  member,
}) => {
  const file = await downloadJson(page);
  const notes = collections.notes('fabrikam');
  const expectedNotes = await member.read(notes);
  await member.seed([deleteRecord(notes, expectedNotes[0])]);
  await member.open('/import/applications');
  await chooseFiles(page, file);
  await button(page, 'Import 1 item').click();

  await expect.poll(() => member.read(notes)).toEqual(expectedNotes);
});

test('the CSV download is unchanged by a round trip through a new account', async ({ page }) => {
  const originalFile = await downloadCsv(page);
  await importIntoNewAccount(page, originalFile);
  await page.goto('/account');

  expect((await downloadCsv(page)).content).toBe(originalFile.content);
});
