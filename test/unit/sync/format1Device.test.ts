import { collections } from '@/domain/records/collections';
import { expect, test } from 'vitest';
import deviceRows from '../../fixtures/format-1/device.json';
import { FORMAT_1_DOCUMENTS, FORMAT_1_USER_ID } from '../../fixtures/format1Account';
import { FakeServer } from '../../support/fakeServer';
import { FakeStorage } from './fakeStorage';
import { advanceTime, TestTab, useFakeClock } from './testTab';

useFakeClock();

function createUpgradedDevice() {
  const server = new FakeServer();
  server.storeDocuments(FORMAT_1_DOCUMENTS, {});
  const storage = new FakeStorage();
  for (const [key, value] of Object.entries(deviceRows)) storage.rows.set(key, value);
  return { server, tab: new TestTab(server, storage, undefined, FORMAT_1_USER_ID) };
}

test.each([collections.applications, collections.evidence, collections.profile])(
  'the offline copy of $name opens without a connection',
  async (collection) => {
    const { server, tab } = createUpgradedDevice();
    tab.link.setFault('refuse');
    await tab.open([collection]);

    expect(new Set(tab.getRecords(collection))).toEqual(new Set(server.listRecords(collection)));
  },
);

test('the CVs are listed without a connection', async () => {
  const { server, tab } = createUpgradedDevice();
  tab.link.setFault('refuse');
  await tab.open([collections.cvSummaries]);

  expect(tab.getRecords(collections.cvSummaries)).toHaveLength(server.listDocuments('cvs').length);
});

test.each([
  ['application:new', 'Hospital Dental Hygien'],
  ['note:zivxpfvep8r9hptdk59t:new', 'Second call: they asked if I could start on the'],
])('the draft %s is kept', async (key, expectedText) => {
  const { tab } = createUpgradedDevice();
  await tab.open([]);
  await tab.restart([]);

  expect(JSON.stringify(tab.engine.drafts.readDraft(key))).toContain(expectedText);
});

test('the unsaved CV edit reaches the server', async () => {
  const { server, tab } = createUpgradedDevice();
  await tab.open([]);
  await advanceTime();

  expect(JSON.stringify(server.listRecords(collections.cvs))).toContain(
    'Now studying for the laser certifi',
  );
});

test('no format 1 row is left', async () => {
  const { tab } = createUpgradedDevice();
  await tab.open([]);

  expect([...tab.storage.rows.keys()].filter((key) => /:(mirror|draft):1:/.test(key))).toEqual([]);
});
