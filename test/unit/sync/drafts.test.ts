import { deleteRecord } from '@/domain/records/changes';
import { collections } from '@/domain/records/collections';
import { beforeEach, expect, test } from 'vitest';
import type { FakeServer } from '../../support/fakeServer';
import { advanceTime, APPLICATION, createServer, TestTab, useFakeClock } from './testTab';

useFakeClock();

const KEY = 'note:role:new';
let server: FakeServer;
let tab: TestTab;

beforeEach(async () => {
  server = createServer();
  tab = await new TestTab(server).open();
  await tab.engine.drafts.writeDraft(KEY, 'First tab');
});

test('a draft survives a restart', async () => {
  await tab.restart();

  expect(tab.engine.drafts.readDraft(KEY)).toBe('First tab');
});

test('a draft that is discarded after a restart stays discarded', async () => {
  await tab.restart();
  tab.engine.drafts.readDraft(KEY);
  tab.engine.drafts.removeDraft(KEY);
  await tab.restart();

  expect(tab.engine.drafts.hasDrafts()).toBe(false);
});

test('discarding in one tab keeps what another tab has typed since', async () => {
  const secondTab = await new TestTab(server, tab.storage).open();
  secondTab.engine.drafts.readDraft(KEY);
  await tab.engine.drafts.writeDraft(KEY, 'First tab, continued');
  await advanceTime(10);
  secondTab.engine.drafts.removeDraft(KEY);
  await tab.restart();

  expect(tab.engine.drafts.readDraft(KEY)).toBe('First tab, continued');
});

test('the drafts of an application that another device deleted are removed', async () => {
  server.seedRecords([deleteRecord(collections.applications, APPLICATION)]);
  await advanceTime();

  expect([...tab.storage.rows.values()].join()).not.toContain('First tab');
});

test('a draft that another tab only opened is gone once its own tab has saved it', async () => {
  const { drafts } = (await new TestTab(server, tab.storage).open()).engine;
  await drafts.writeDraft(KEY, drafts.readDraft(KEY));
  await advanceTime(10);
  tab.engine.drafts.removeDraft(KEY);
  await tab.restart();

  expect(tab.engine.drafts.hasDrafts()).toBe(false);
});

test.each([collections.fitAnswers, collections.suggestions('run')])(
  'a draft outlives a deleted record of $name that has its owner’s id',
  async (collection) => {
    server.seedRecords([deleteRecord(collection, { id: 'role' })]);
    await tab.restart([collection]);

    expect(tab.engine.drafts.readDraft(KEY)).toBe('First tab');
  },
);

test('a draft outlives a delete that was undone before the server confirmed it', async () => {
  const changes = [deleteRecord(collections.applications, APPLICATION)];
  tab.link.getLatencyMs = () => 500;
  await tab.engine.writer.saveChanges(changes);
  tab.engine.writer.undoChanges(changes);
  await advanceTime();

  expect(tab.engine.drafts.readDraft(KEY)).toBe('First tab');
});
