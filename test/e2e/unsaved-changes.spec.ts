import type { Page } from '@playwright/test';
import { createRecord, insertRecord } from '../../src/domain/records/changes';
import { collections } from '../../src/domain/records/collections';
import { buildDocumentRecords } from '../fixtures/documents';
import { expectAccessible } from './support/access';
import { readBodies } from './support/cvs';
import { getOfflineBanner } from './support/editors';
import { exportDocument } from './support/exports';
import type { FaultProxy } from './support/faultProxy';
import { expect, testWithFaults as test, type Member } from './support/fixtures';
import { button, chooseFromMenu, dialog, field, panel, text } from './support/locators';
import { fillStorage } from './support/storage';
import { getStatusChip } from './support/tracker';

const NOTES = collections.notes('northwind');

test.use({ viewport: { width: 390, height: 844 } });
test.beforeEach(({ member }) => member.seed(buildDocumentRecords()));

const readNoteTexts = async (member: Member) =>
  (await member.read(NOTES)).map((note) => note.text).sort();

async function addNote(page: Page, noteText: string) {
  await button(page, 'Add note').click();
  await field(page, 'Note').fill(noteText);
  await button(page, 'Save').click();
}

async function addNoteDuringStall(page: Page, member: Member, faultProxy: FaultProxy) {
  await member.open('/applications/northwind');
  const faultStarted = faultProxy.injectFaultOnWrite('stall');
  await addNote(page, 'First note');
  await faultStarted;
}

test('a note that follows a save under way does not overwrite it', async ({
  page,
  member,
  faultProxy,
}) => {
  await addNoteDuringStall(page, member, faultProxy);
  await page.keyboard.press('Escape');
  await expect(dialog(page)).toBeHidden();
  faultProxy.clearFault();
  await addNote(page, 'Second note');

  await expect.poll(() => readNoteTexts(member)).toEqual(['First note', 'Second note']);
});

test('a waiting note is listed after a restart, and then saved', async ({
  page,
  member,
  faultProxy,
}) => {
  await addNoteDuringStall(page, member, faultProxy);
  faultProxy.injectFault('refuse');
  await member.open('/account');
  await button(page, 'Show').click();
  await expect(panel(page, 'New note')).toContainText('First note');
  await expectAccessible(page);

  faultProxy.clearFault();
  await expect(text(page, 'Everything is saved')).toBeVisible();
  expect(await readNoteTexts(member)).toEqual(['First note']);
});

test('a waiting note whose application was deleted is shown as refused, with its text', async ({
  page,
  member,
  faultProxy,
}) => {
  await addNoteDuringStall(page, member, faultProxy);
  await expect(dialog(page)).toBeHidden();
  await member.change(collections.applications, 'northwind');
  faultProxy.clearFault();
  await expect(text(page, '1 change could not be saved.')).toBeVisible();
  await button(page, 'Show').click();

  await expect(panel(page, 'New note')).toContainText('First note');
});

test('editing a note that was deleted elsewhere offers to keep it', async ({ page, member }) => {
  await member.seed([insertRecord(NOTES, createRecord('note', { text: 'Call Dana' }))]);
  await member.open('/applications/northwind');
  await button(page, /^Edit note/).click();
  await field(page, 'Note').fill('Call Sam');
  await member.change(NOTES, 'note');
  await expect(text(page, 'Call Dana')).toBeHidden();
  await button(page, 'Save').click();
  await button(dialog(page, 'Deleted on another device'), 'Keep mine').click();

  await expect.poll(() => readNoteTexts(member)).toEqual(['Call Sam']);
});

test('text typed in a tab that closes during a fault is saved by another tab', async ({
  page,
  context,
  member,
  faultProxy,
}) => {
  await member.open('/cvs/cv');
  const secondTab = await context.newPage();
  await secondTab.goto('/cvs/cv');
  await field(secondTab, 'Summary text').waitFor();
  const faultStarted = faultProxy.injectFaultOnWrite('stall');
  await field(page, 'Summary text').fill('From the closed tab');
  await faultStarted;
  await page.close();
  faultProxy.clearFault();

  await expect
    .poll(() => readBodies(member, 'cv'))
    .toMatchObject({ summary: 'From the closed tab' });
});

test('with storage full, an unsaved edit is not said to be kept', async ({
  page,
  member,
  faultProxy,
}) => {
  await member.open('/cvs/cv');
  await expect(button(page, 'Export PDF')).toBeEnabled();
  await fillStorage(page);
  void faultProxy.injectFaultOnWrite('refuse');
  await field(page, 'Summary text').fill('word '.repeat(3900));

  await expect(getOfflineBanner(page)).toBeVisible();
  await expect(text(page, 'this device has no room to keep it')).toBeVisible();
});

test('an export during a stall is recorded after going back', async ({
  page,
  member,
  faultProxy,
}) => {
  await member.open('/cvs/cv');
  const faultStarted = faultProxy.injectFaultOnWrite('stall');
  await exportDocument(page, 'Word');
  await faultStarted;
  await member.open('/account');
  faultProxy.clearFault();

  await expect.poll(() => member.read(collections.sent('northwind'))).toHaveLength(1);
});

test('a move to Applied on a stalled link is made after a restart', async ({
  page,
  member,
  faultProxy,
}) => {
  await member.open('/applications');
  await chooseFromMenu(getStatusChip(page), 'Applied');
  await button(dialog(page), 'Move').hover();
  faultProxy.injectFault('stall');
  await button(dialog(page), 'Move').click();
  await expect(dialog(page)).toBeHidden();
  await member.open('/account');
  faultProxy.clearFault();

  await expect
    .poll(() => member.read(collections.applications))
    .toMatchObject([{ status: 'applied' }]);
});
