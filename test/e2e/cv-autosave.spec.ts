import type { Page } from '@playwright/test';
import { readyToTailor } from '../fixtures/tailoring';
import { expectAccessible } from './support/access';
import { getSaveStatus, readBodies, readCv, waitUntilSaved } from './support/cvs';
import { exportDocument } from './support/exports';
import { expect, test, type Member } from './support/fixtures';
import { button, dialog, field, panel, text } from './support/locators';

const LONG_TEXT = Array.from({ length: 300 }, (_, index) => `word${index}`).join(' ');
const COMMIT_URL = /documents:commit/;

/** Delays the page's writes until the returned function is called. */
async function delayWrites(page: Page) {
  let releaseWrites: () => void;
  const released = new Promise<void>((resolve) => (releaseWrites = resolve));
  await page.route(COMMIT_URL, (route) => released.then(() => route.continue()));
  return releaseWrites;
}

/** Gives each CV write a design that the rules reject. */
async function rejectWrites(page: Page) {
  await page.route(COMMIT_URL, (route) =>
    route.continue({ postData: route.request().postData()?.replace('classic', 'unknown') }),
  );
}

/** Edits the summary in `page`, while another device edits `otherFieldName` and saves first. */
async function editConcurrently(page: Page, member: Member, otherFieldName: string) {
  const otherPage = await member.openOnAnotherDevice('/cvs/base');
  await expect(field(otherPage, otherFieldName)).toBeVisible();
  const releaseWrites = await delayWrites(page);
  await field(page, 'Summary text').fill('From the laptop');
  await field(otherPage, otherFieldName).fill('From the phone');
  await waitUntilSaved(otherPage);
  releaseWrites();
}

test.beforeEach(async ({ member }) => {
  await member.seed(readyToTailor);
  await member.open('/cvs/base');
});

test('going back directly after typing saves the text', async ({ page, member }) => {
  await field(page, 'Summary text').fill(LONG_TEXT);
  await button(page, 'Back').click();
  await expect.poll(() => readBodies(member)).toMatchObject({ summary: LONG_TEXT });
});

test('a reload directly after typing keeps the text', async ({ page, member }) => {
  await field(page, 'Summary text').fill(LONG_TEXT);
  await page.reload();
  await expect(field(page, 'Summary text')).toHaveValue(LONG_TEXT);
  await expect.poll(() => readBodies(member)).toMatchObject({ summary: LONG_TEXT });
});

test('a rejected write keeps the text for a retry', async ({ page, member }) => {
  await rejectWrites(page);
  await field(page, 'Summary text').fill(LONG_TEXT);
  await expect(getSaveStatus(page)).toHaveText('Not saved');

  await page.unroute(COMMIT_URL);
  await button(page, 'Try again').click();
  await waitUntilSaved(page);
  expect(await readBodies(member)).toMatchObject({ summary: LONG_TEXT });
});

test('text left unsaved in a closed editor is saved on reconnection', async ({
  page,
  member,
  context,
}) => {
  await page.route(COMMIT_URL, (route) => route.abort());
  await field(page, 'Summary text').fill(LONG_TEXT);
  await context.setOffline(true);
  await expect(field(page, 'Summary text')).not.toBeEditable();
  await page.unroute(COMMIT_URL);
  await button(page, 'Back').click();
  await expect(text(page, 'waiting to be saved')).toBeVisible();

  await context.setOffline(false);
  await expect.poll(() => readBodies(member)).toMatchObject({ summary: LONG_TEXT });
  await expect(text(page, 'waiting to be saved')).toBeHidden();
});

test('typing directly after an export keeps both the text and the export date', async ({
  page,
  member,
}) => {
  await exportDocument(page, 'Word');
  await field(page, 'Summary text').fill('Typed after the export');
  await waitUntilSaved(page);
  await expect.poll(() => readCv(member)).toHaveProperty('lastExportedAt');
  expect(await readBodies(member)).toMatchObject({ summary: 'Typed after the export' });
});

test('edits to different sections on two devices are both kept', async ({ page, member }) => {
  await editConcurrently(page, member, 'Skills text');
  await waitUntilSaved(page);
  expect(await readBodies(member)).toMatchObject({
    summary: 'From the laptop',
    skills: 'From the phone, SQL',
  });
});

test('edits to the same section on two devices ask the second which to keep', async ({
  page,
  member,
}) => {
  await editConcurrently(page, member, 'Summary text');
  const conflictDialog = dialog(page, 'Changed on another device');
  await expect(panel(conflictDialog, 'The other version')).toContainText('From the phone');
  await expectAccessible(page);
  expect(await readBodies(member)).toMatchObject({ summary: 'From the phone' });

  await button(conflictDialog, 'Keep mine').click();
  await waitUntilSaved(page);
  expect(await readBodies(member)).toMatchObject({ summary: 'From the laptop' });
});
