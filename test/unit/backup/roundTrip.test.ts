import { formatBackup } from '@/domain/backup/backup';
import { buildBackupItems } from '@/domain/backup/backupItems';
import { parseExportedDocuments } from '@/domain/backup/exportPage';
import { readBackup } from '@/domain/backup/readBackup';
import { buildRestoreChanges, selectRestoredRecords } from '@/domain/backup/restoreChanges';
import { collections, getCollectionAt, MAIN } from '@/domain/records/collections';
import { createDocumentWrites } from '@/domain/records/storedFormat';
import { beforeEach, expect, test } from 'vitest';
import { USER_WRITTEN } from '../../rules/collections';
import { APPLICATION } from '../../rules/samples';
import type { FakeServer } from '../../support/fakeServer';
import { advanceTime, createServer, TestTab, useFakeClock } from '../sync/testTab';

/** The id that the samples' links name. */
const LINKED_ID = APPLICATION.cvId;
const LINKED_NAMES = ['experience', 'CV', 'application', 'fit answers', 'form answers'];

/** One record of each kind that a user writes, with every field. */
const INSERTS = USER_WRITTEN.filter(({ collection }) => collection.writer === 'owner').map(
  ({ name, collection, data, id: sampleId }, index) => {
    const ownId = sampleId === MAIN ? MAIN : `record-${index}`;
    const id = LINKED_NAMES.includes(name) ? LINKED_ID : ownId;
    return { path: collection.path.replace('parent', LINKED_ID), id, record: { ...data, id } };
  },
);
const EXPECTED_RECORDS = INSERTS.map(({ record }) => record);
const DOWNLOAD = formatBackup(
  parseExportedDocuments(INSERTS.flatMap((each) => createDocumentWrites(each, each.record, 1))),
  { exportedAt: '' },
);

let server: FakeServer;
let tab: TestTab;

useFakeClock();
beforeEach(async () => {
  server = createServer();
  tab = await new TestTab(server).open();
  tab.link.getLatencyMs = () => 500;
});

function planRestore() {
  const { backup } = readBackup(JSON.parse(DOWNLOAD));
  const stored = {
    profile: server.listRecords(collections.profile)[0],
    evidence: server.listRecords(collections.evidence),
    applications: server.listRecords(collections.applications),
    cvs: server.listRecords(collections.cvSummaries),
  };
  const newItems = buildBackupItems(backup, stored).filter(({ novelty }) => novelty === 'new');
  const restored = selectRestoredRecords(backup, stored, new Set(newItems.map(({ key }) => key)));
  return buildRestoreChanges(restored, stored, []);
}

async function runRestore(durationMs = 60_000) {
  void tab.engine.batchSaver.saveBatches(planRestore(), () => undefined);
  await advanceTime(durationMs);
}

function readRecords() {
  return INSERTS.map(
    ({ path, id }) => server.listRecords({ ...getCollectionAt(path), onlyId: id })[0],
  );
}

test('every field of every collection is restored to another account', async () => {
  await runRestore();

  expect(readRecords()).toEqual(EXPECTED_RECORDS);
});

test('every record is restored over its tombstone', async () => {
  server.seedRecords(INSERTS.map(({ path, id }) => ({ action: 'delete', path, id })));
  await runRestore();

  expect(readRecords()).toEqual(EXPECTED_RECORDS);
});

test('a second restore writes nothing', async () => {
  await runRestore();

  expect(planRestore()).toEqual([]);
});

test('a second restore completes one that a restart cut off', async () => {
  await runRestore(10);
  await tab.restart();
  await advanceTime();
  expect(readRecords()).toContain(undefined);
  await runRestore();

  expect(readRecords()).toEqual(EXPECTED_RECORDS);
});
