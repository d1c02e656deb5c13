// Saves that need records which the device has not read.
import { buildQueuedMoveChanges } from '@/domain/applications/statusMoves';
import { createRecord, insertRecord, updateRecord } from '@/domain/records/changes';
import { collections } from '@/domain/records/collections';
import { buildApplicationDeletion, buildCvDeletion } from '@/domain/records/deletions';
import { expandChanges } from '@/domain/records/expandChanges';
import type { Change } from '@/types/records.types';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { buildSentCopyRecord } from '../../fixtures/documents';
import type { FakeServer } from '../../support/fakeServer';
import {
  advanceTime,
  APPLICATION,
  createServer,
  CV,
  insertNote,
  NOTES,
  TestTab,
  useFakeClock,
} from './testTab';

useFakeClock();

const { applications, cvs, cvSummaries } = collections;
let server: FakeServer;
let tab: TestTab;

beforeEach(async () => {
  server = createServer();
  server.seedRecords([
    insertNote('note'),
    updateRecord(cvs, CV, { applicationId: 'role' }),
    insertRecord(collections.sent('role'), buildSentCopyRecord('copy', '2027-01-04').record),
  ]);
  tab = await new TestTab(server).open([applications, cvSummaries]);
});

async function restartAndReconnect() {
  await advanceTime();
  tab.kill();
  tab.link.setFault(undefined);
  await tab.open([]);
  await advanceTime();
}

const deleteCv = () =>
  tab.engine.writer.saveChanges([buildCvDeletion(tab.getRecords(cvSummaries)[0])]);

test('a move to Applied during a stall marks the sent copy after a restart', async () => {
  tab.link.setFault('stall');
  await tab.engine.writer.saveChanges(
    buildQueuedMoveChanges(APPLICATION, { to: 'applied', date: '2027-01-05' }, 'event'),
  );
  await restartAndReconnect();

  expect(server.listRecords(applications)).toMatchObject([{ status: 'applied', sentCvId: 'copy' }]);
});

test('an application deleted during a stall loses its notes and its link after a restart', async () => {
  tab.link.setFault('stall');
  await tab.engine.writer.saveChanges([buildApplicationDeletion(APPLICATION)]);
  await restartAndReconnect();

  expect([server.listRecords(applications), server.listRecords(NOTES)]).toEqual([[], []]);
  expect(server.listRecords(cvs)[0].applicationId).toBeUndefined();
});

describe.each([
  ['before its notes were read', async (changes: Change[]) => changes],
  [
    'after its notes were read',
    (changes: Change[]) =>
      expandChanges(changes, (collection) => tab.engine.readRecords(collection)),
  ],
])('the delete of an application that stalled %s', (_name, prepareChanges) => {
  async function deleteDuringStall() {
    const changes = await prepareChanges([buildApplicationDeletion(APPLICATION)]);
    tab.link.setFault('stall');
    await tab.engine.writer.saveChanges(changes);
    await advanceTime();
  }

  test('is held if another device added a note meanwhile', async () => {
    await deleteDuringStall();
    server.seedRecords([insertNote('later')]);
    await restartAndReconnect();

    expect(tab.unsavedWrites).toMatchObject([{ refusal: { reason: 'changedSince' } }]);
    expect(server.listRecords(NOTES)).toHaveLength(2);
  });

  test.each([
    [
      'a sent copy',
      insertRecord(collections.sent('role'), buildSentCopyRecord('later', '2027-01-04').record),
    ],
    [
      'a fit answer',
      insertRecord(
        collections.fitAnswers,
        createRecord('role', { answers: [{ key: 'SQL', verdict: 'gap', items: [] }] }),
      ),
    ],
    [
      'the posting',
      insertRecord(collections.posting('role'), createRecord('main', { postingText: 'Nights' })),
    ],
    [
      'a note by a slow clock',
      insertRecord(NOTES, createRecord('slow', { text: 'Ring' }, '2001-01-01T00:00:00.000Z')),
    ],
    [
      'a note by a fast clock',
      insertRecord(NOTES, createRecord('fast', { text: 'Ring' }, '2099-01-01T00:00:00.000Z')),
    ],
  ])('is held if another device wrote %s meanwhile', async (_name, change) => {
    await deleteDuringStall();
    server.seedRecords([change]);
    await restartAndReconnect();

    expect(tab.unsavedWrites).toMatchObject([{ refusal: { reason: 'changedSince' } }]);
  });

  test('takes that note too once it is forced', async () => {
    await deleteDuringStall();
    server.seedRecords([insertNote('later')]);
    await restartAndReconnect();
    const { queue } = tab.engine;
    queue.updateEntry(queue.entries[0], { refusal: undefined, isForced: true });
    await advanceTime();

    expect([server.listRecords(applications), server.listRecords(NOTES)]).toEqual([[], []]);
  });

  test('is not held by an earlier note when the device’s clock is a day slow', async () => {
    vi.setSystemTime(Date.now() - 24 * 3_600_000);
    await deleteDuringStall();
    await restartAndReconnect();

    expect(server.listRecords(applications)).toEqual([]);
  });
});

test.each([
  ['note', insertNote('waiting')],
  [
    'sent copy',
    insertRecord(collections.sent('role'), buildSentCopyRecord('waiting', '2027-01-04').record),
  ],
])('an application’s own waiting %s does not hold its delete', async (_name, change) => {
  tab.link.setFault('stall');
  await tab.engine.writer.saveChanges([change]);
  await tab.engine.writer.saveChanges([buildApplicationDeletion(APPLICATION)]);
  await restartAndReconnect();

  expect([server.listRecords(applications), tab.unsavedWrites]).toEqual([[], []]);
});

test('Undo brings back the records that the queue added to a delete', async () => {
  const changes = [buildApplicationDeletion(APPLICATION)];
  await tab.engine.writer.saveChanges(changes);
  await advanceTime();
  tab.engine.writer.undoChanges(changes);
  await advanceTime();

  expect(server.listDocuments(NOTES.path)).toMatchObject([
    { fields: { text: 'note', revision: 3 } },
  ]);
  expect(server.listRecords(cvs)).toMatchObject([{ applicationId: 'role' }]);
});

test('Undo withdraws a delete that was never sent', async () => {
  const changes = [buildApplicationDeletion(APPLICATION)];
  tab.link.setFault('stall');
  await tab.engine.writer.saveChanges(changes);
  tab.engine.writer.undoChanges(changes);
  await restartAndReconnect();

  expect(server.listDocuments('applications')).toMatchObject([{ fields: { revision: 1 } }]);
});

test('a withdrawn delete does not leave its caller waiting', async () => {
  const changes = [buildApplicationDeletion(APPLICATION)];
  tab.link.setFault('stall');
  const { outcome } = await tab.engine.writer.saveChanges(changes);
  tab.engine.writer.undoChanges(changes);

  expect(await outcome).toEqual({ status: 'saved' });
});

test('a CV that was never opened is deleted from the list after a restart', async () => {
  tab.link.setFault('stall');
  await deleteCv();
  await restartAndReconnect();

  expect(server.listRecords(cvs)).toEqual([]);
});

test('the delete of a CV is held if another device edited the CV meanwhile', async () => {
  tab.link.setFault('stall');
  await deleteCv();
  await advanceTime();
  server.seedRecords([updateRecord(cvs, CV, { headline: 'Analyst' })]);
  await restartAndReconnect();

  expect(tab.unsavedWrites).toMatchObject([{ refusal: { reason: 'changedSince' } }]);
});

test('a CV’s own waiting edit does not hold its delete', async () => {
  await tab.restart();
  await advanceTime();
  tab.link.setFault('stall');
  tab.typeInCv('first', 'Last words');
  await deleteCv();
  await restartAndReconnect();

  expect([server.listRecords(cvs), tab.unsavedWrites]).toEqual([[], []]);
});
