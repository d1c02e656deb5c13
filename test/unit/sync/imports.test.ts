import { beforeEach, expect, test } from 'vitest';
import type { FakeServer } from '../../support/fakeServer';
import { advanceTime, createServer, insertNote, NOTES, TestTab, useFakeClock } from './testTab';

useFakeClock();

let server: FakeServer;
let tab: TestTab;

beforeEach(async () => {
  server = createServer();
  tab = await new TestTab(server).open();
  tab.link.getLatencyMs = () => 500;
});

async function startImport(batchCount: number) {
  const batches = Array.from({ length: batchCount }, (_, index) => [insertNote(`note-${index}`)]);
  void tab.engine.batchSaver.saveBatches(batches, () => undefined);
  await advanceTime(10);
}

test('an import that a restart cut off is reported', async () => {
  await startImport(10);
  await tab.restart();

  expect(tab.hasUnfinishedImport).toBe(true);
});

test('a dismissed report does not return', async () => {
  await startImport(10);
  await tab.restart();
  tab.engine.batchSaver.clearMarker();
  await tab.restart();

  expect(tab.hasUnfinishedImport).toBe(false);
});

test('an import that was queued whole finishes after a restart, and is not reported', async () => {
  await startImport(4);
  await tab.restart();
  await advanceTime();

  expect([server.listRecords(NOTES).length, tab.hasUnfinishedImport]).toEqual([4, false]);
});

test('an import that another tab is still running is not reported', async () => {
  await startImport(10);
  const secondTab = await new TestTab(server, tab.storage).open();
  await advanceTime(1500);

  expect(secondTab.hasUnfinishedImport).toBe(false);
});
