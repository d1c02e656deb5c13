import { createRecord, deleteRecord, insertRecord } from '@/domain/records/changes';
import { collections } from '@/domain/records/collections';
import { MAX_CURSOR_AGE_MS } from '@/domain/records/retention';
import { createDocumentWrites } from '@/domain/records/storedFormat';
import { findLatestCopy } from '@/domain/sent/latestSent';
import { beforeEach, expect, test, vi } from 'vitest';
import { buildSentCopyRecord } from '../../fixtures/documents';
import type { FakeServer } from '../../support/fakeServer';
import {
  advanceTime,
  APPLICATION,
  createServer,
  CV,
  CV_SCOPE,
  insertNote,
  NOTES,
  TestTab,
  useFakeClock,
} from './testTab';

useFakeClock();

const { applications, evidence } = collections;
let server: FakeServer;

beforeEach(() => {
  server = createServer();
});

function seedApplications(count: number, fields = {}) {
  server.seedRecords(
    Array.from({ length: count }, (_, index) =>
      insertRecord(applications, { ...APPLICATION, ...fields, id: `role-${index}` }),
    ),
  );
}

/** Opens and closes the app, so that the device has `watched` in its cache. */
async function createCachedDevice(watched = [applications]) {
  await advanceTime(60_000);
  const tab = await new TestTab(server).open(watched);
  await advanceTime();
  tab.kill();
  return tab;
}

test('a restart reads no unchanged record', async () => {
  seedApplications(1000);
  const tab = await createCachedDevice();
  server.readCount = 0;
  await tab.open([applications]);
  await advanceTime();

  expect(tab.getRecords(applications)).toHaveLength(1001);
  expect(server.readCount).toBeLessThan(5);
});

test('a restart learns of a deletion', async () => {
  const tab = await createCachedDevice();
  server.seedRecords([deleteRecord(applications, APPLICATION)]);
  await tab.open([applications]);

  expect(tab.getRecords(applications)).toEqual([]);
});

test('a restart finds a write that committed after a later one', async () => {
  const tab = await createCachedDevice();
  const cursor = server.listDocuments('receipts')[0].syncedAt;
  server.storeDocuments(
    createDocumentWrites({ path: 'applications', id: 'late' }, APPLICATION, 1),
    { syncedAt: cursor - 20_000 },
  );
  await tab.open([applications]);

  expect(tab.getRecords(applications)).toHaveLength(2);
});

test('a device that was away for longer than tombstones are kept reads afresh', async () => {
  const tab = await createCachedDevice();
  server.purgeDocument({ path: 'applications', id: 'role' });
  await advanceTime(MAX_CURSOR_AGE_MS + 1);
  await tab.open([applications]);

  expect(tab.getRecords(applications)).toEqual([]);
});

test('a slow transfer does not put the app offline', async () => {
  seedApplications(400);
  const tab = new TestTab(server);
  tab.link.getLatencyMs = (payload) => JSON.stringify(payload ?? '').length / 3;
  await tab.open([applications]);

  for (let second = 0; second < 50; second += 1) {
    await advanceTime(1000);
    expect(tab.engine.connection.isOffline).toBe(false);
  }
  expect(tab.getRecords(applications)).toHaveLength(401);
});

test('opened CVs never displace evidence from the cache', async () => {
  const skills = Array.from({ length: 77 }, (_, index) =>
    createRecord(`skill-${index}`, { kind: 'skill', name: `Skill ${index}` }),
  );
  const sections = CV.sections.map((section) => ({
    ...section,
    lines: [{ id: section.key, text: 'x'.repeat(19_000) }],
  }));
  const cvs = Array.from({ length: 130 }, (_, index) => ({ ...CV, id: `cv-${index}`, sections }));
  server.seedRecords([
    ...skills.map((skill) => insertRecord(evidence, skill)),
    ...cvs.map((cv) => insertRecord(collections.cvs, cv)),
  ]);
  const cvScopes = cvs.map(({ id }) => ({ ...collections.cvs, onlyId: id }));
  const tab = await createCachedDevice([evidence, ...cvScopes]);

  tab.link.setFault('refuse');
  await tab.open([evidence, ...cvScopes]);
  expect(
    [evidence, cvScopes[0], cvScopes.at(-1)].map((scope) => tab.getRecords(scope)?.length),
  ).toEqual([77, undefined, 1]);
});

test('a list that did not fit in the cache is marked as partial, and read afresh', async () => {
  seedApplications(400, { requirements: Array.from({ length: 40 }, () => 'r'.repeat(300)) });
  const tab = await createCachedDevice();
  tab.link.setFault('refuse');
  await tab.open([applications]);
  expect(tab.engine.subscriptions.getState(applications).omittedCount).toBeGreaterThan(0);

  tab.link.setFault(undefined);
  await advanceTime();
  expect(tab.getRecords(applications)).toHaveLength(401);
});

test.each([
  ['newerFormat', { schemaVersion: 3, revision: 2 }],
  ['malformed', { schemaVersion: 2, revision: 2, title: 7 }],
])('a %s record is reported as such, and not as deleted', async (problem, fields) => {
  server.storeDocuments([{ path: 'applications', id: 'role', fields }]);
  const tab = await new TestTab(server).open([applications]);

  expect(tab.engine.subscriptions.getState(applications).problems).toEqual({ role: problem });
});

test('the latest sent copy is the last one saved, even from a device whose clock is a day slow', async () => {
  server.seedRecords([insertRecord(applications, { ...APPLICATION, id: 'northwind' })]);
  const tab = await new TestTab(server).open([]);
  await tab.engine.writer.saveChanges([buildSentCopyRecord('draft', '2027-01-04')]);
  await advanceTime();
  vi.setSystemTime('2027-01-03');
  await tab.engine.writer.saveChanges([buildSentCopyRecord('final', '2027-01-03')]);
  await advanceTime();

  expect(findLatestCopy(server.listRecords(collections.sent('northwind')), 'cv').id).toBe('final');
});

test('the cached notes of an application that another device deleted are erased', async () => {
  server.seedRecords([insertNote('note', 'A private remark')]);
  const tab = await createCachedDevice([applications, NOTES]);
  server.seedRecords([deleteRecord(applications, APPLICATION)]);
  await tab.open([applications]);
  await advanceTime();

  expect([...tab.storage.rows.values()].join()).not.toContain('A private remark');
});

test('the cached text of a CV that another device deleted is erased', async () => {
  const tab = await createCachedDevice([collections.cvSummaries, CV_SCOPE]);
  server.seedRecords([deleteRecord(collections.cvs, CV)]);
  await tab.open([collections.cvSummaries]);
  await advanceTime();

  expect([...tab.storage.rows.values()].join()).not.toContain('"Start"');
});

test('a copy that was acknowledged after its snapshot is older than another device’s later copy', async () => {
  const sent = collections.sent('northwind');
  server.seedRecords([insertRecord(applications, { ...APPLICATION, id: 'northwind' })]);
  const tab = await new TestTab(server).open([sent]);
  const isResponse = (payload) => 'status' in payload;
  tab.link.getLatencyMs = (payload) => (isResponse(payload) ? 100 : 0);
  await tab.engine.writer.saveChanges([buildSentCopyRecord('draft', '2027-01-04')]);
  await advanceTime();
  server.seedRecords([buildSentCopyRecord('final', '2027-01-04')]);
  await advanceTime();

  expect(findLatestCopy(tab.getRecords(sent), 'cv').id).toBe('final');
});
