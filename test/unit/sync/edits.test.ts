import { buildDuplicateCvChanges } from '@/domain/cv/cvChanges';
import { createRecord, deleteRecord, insertRecord, updateRecord } from '@/domain/records/changes';
import { collections, MAIN } from '@/domain/records/collections';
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
  tab.engine.writer.saveEdit(updateRecord(collections.cvs, tab.getRecords(CV_SCOPE)[0], { name }));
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
  await tab.engine.writer.saveChanges([deleteRecord(collections.cvs, tab.getRecords(CV_SCOPE)[0])]);
  await advanceTime();

  expect([server.listRecords(collections.cvs), tab.unsavedWrites]).toEqual([[], []]);
});

test('Undo after deleting a CV brings back its refused edit', async () => {
  await typeConflictingText();
  const changes = [deleteRecord(collections.cvs, tab.getRecords(CV_SCOPE)[0])];
  await tab.engine.writer.saveChanges(changes);
  await advanceTime();
  tab.engine.writer.undoChanges(changes);
  await advanceTime();

  expect(getLineTexts(tab.getRecords(CV_SCOPE))[0]).toBe('Mine, continued');
});

test('a duplicate includes the edit that is waiting from a closed editor', async () => {
  tab.link.setFault('stall');
  tab.typeInCv('first', 'Waiting');
  await advanceTime(10);
  await tab.restart([]);
  tab.link.setFault(undefined);
  const [cv] = await tab.engine.readRecords(CV_SCOPE);

  expect(getStoredTexts()).toEqual(['Start', 'Start']);
  expect(getLineTexts([buildDuplicateCvChanges('copy', cv, [])[0].record])).toEqual([
    'Waiting',
    'Start',
  ]);
});

test('a keystroke whose row a crash left behind does not conflict with the next one', async () => {
  tab.typeInCv('first', 'A');
  await advanceTime(10);
  const earlierRows = [...tab.storage.rows].filter(([key]) => key.includes(':write:'));
  tab.typeInCv('first', 'An');
  await advanceTime(10);
  for (const [key, row] of earlierRows) tab.storage.rows.set(key, row);
  await tab.restart();
  await advanceTime();

  expect([getStoredTexts()[0], tab.unsavedWrites]).toEqual(['An', []]);
});

test('a CV that is too large to store is refused with the limit', async () => {
  const [cv] = tab.getRecords(CV_SCOPE);
  const lines = [
    { id: 'line', text: 'Short', sources: [{ evidenceId: 'item', text: 'x'.repeat(1_100_000) }] },
  ];
  tab.engine.writer.saveEdit(
    updateRecord(collections.cvs, cv, { sections: [{ ...cv.sections[0], lines }] }),
  );
  await advanceTime();

  expect(tab.unsavedWrites[0].refusal.message).toMatch(
    /^A CV holds at most 3,000 lines and 800 KB/,
  );
});

test('a letter over its limit is refused with the limit and its length', async () => {
  const letter = createRecord(MAIN, {
    recipient: '',
    subject: '',
    lines: [{ id: 'line', text: 'x'.repeat(10_001) }],
  });
  tab.engine.writer.saveEdit(insertRecord(collections.letter('role'), letter));
  await advanceTime();

  expect(tab.unsavedWrites[0].refusal.message).toBe(
    'A letter holds at most 10,000 characters. This has 10,001.',
  );
});
