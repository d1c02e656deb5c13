import { deleteRecord, updateRecord } from '@/domain/records/changes';
import { collections } from '@/domain/records/collections';
import { beforeEach, expect, test } from 'vitest';
import type { FakeServer } from '../../support/fakeServer';
import {
  advanceTime,
  createServer,
  CV_SCOPE,
  getLineTexts,
  TestTab,
  useFakeClock,
} from './testTab';

useFakeClock();

let server: FakeServer;
let tab: TestTab;
let otherDevice: TestTab;

beforeEach(async () => {
  server = createServer();
  tab = await new TestTab(server).open();
  otherDevice = await new TestTab(server).open();
  await advanceTime();
});

const getStoredTexts = () => getLineTexts(server.listRecords(collections.cvs));

function typeName(name: string) {
  tab.engine.saveEdit(updateRecord(collections.cvs, tab.getRecords(CV_SCOPE)[0], { name }));
}

async function typeConflictingText() {
  tab.link.setFault('stall');
  tab.typeInCv('first', 'Mine');
  otherDevice.typeInCv('first', 'Theirs');
  await advanceTime(1000);
  tab.typeInCv('first', 'Mine, continued');
  await advanceTime();
  tab.link.setFault(undefined);
  await advanceTime();
}

test('keystrokes without a pause are one write', async () => {
  for (const text of ['A', 'An', 'Ana']) {
    tab.typeInCv('first', text);
    await advanceTime(100);
  }
  await advanceTime();

  expect(server.listDocuments('cvs')).toMatchObject([{ fields: { revision: 2 } }]);
});

test('text typed in a tab that closes offline is saved by the tab that stays open', async () => {
  const secondTab = await new TestTab(server, tab.storage).open();
  tab.link.setFault('stall');
  tab.typeInCv('first', 'From the closed tab');
  await advanceTime(10);
  tab.kill();
  secondTab.typeInCv('second', 'From the open tab');
  await advanceTime();

  expect(getStoredTexts()).toEqual(['From the closed tab', 'From the open tab']);
});

test('an edit left offline is merged with another device’s on reconnection', async () => {
  tab.link.setFault('refuse');
  tab.typeInCv('first', 'Mine');
  otherDevice.typeInCv('second', 'Theirs');
  await advanceTime();
  await tab.restart([]);
  tab.link.setFault(undefined);
  await advanceTime();

  expect(getStoredTexts()).toEqual(['Mine', 'Theirs']);
});

test('an edit after a lost acknowledgement does not conflict with the device’s own write', async () => {
  tab.link.setFault('dropAcknowledgement');
  tab.typeInCv('first', 'One');
  await advanceTime(1000);
  tab.typeInCv('first', 'One two');
  await tab.restart();
  tab.link.setFault(undefined);
  await advanceTime();

  expect([getStoredTexts()[0], tab.unsavedWrites]).toEqual(['One two', []]);
});

test('an edit does not conflict with the trimming of the one before', async () => {
  tab.link.getLatencyMs = () => 500;
  typeName('My ');
  await advanceTime(800);
  typeName('My CV');
  await advanceTime();

  expect(server.listRecords(collections.cvSummaries)).toMatchObject([{ name: 'My CV' }]);
});

test('successive edits that conflict are asked about once, with the latest text', async () => {
  await typeConflictingText();

  expect(tab.unsavedWrites).toMatchObject([
    { refusal: { conflicts: [{ label: 'first', mine: { text: 'Mine, continued' } }] } },
  ]);
});

test('a refused edit stays in the editor', async () => {
  await typeConflictingText();

  expect(getLineTexts(tab.getRecords(CV_SCOPE))[0]).toBe('Mine, continued');
});

test('an edit over a limit is saved once it is shortened', async () => {
  typeName('n'.repeat(201));
  await advanceTime();
  expect(tab.unsavedWrites[0].refusal).toEqual({
    reason: 'invalid',
    message: 'Use at most 200 characters. This has 201.',
  });

  typeName('Short');
  await advanceTime();
  expect(server.listRecords(collections.cvs)).toMatchObject([{ name: 'Short' }]);
});

test('deleting a CV discards its refused edit', async () => {
  await typeConflictingText();
  await tab.engine.saveChanges([deleteRecord(collections.cvs, tab.getRecords(CV_SCOPE)[0])]);
  await advanceTime();

  expect([server.listRecords(collections.cvs), tab.unsavedWrites]).toEqual([[], []]);
});
