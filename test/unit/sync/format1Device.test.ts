import { collections } from '@/domain/records/collections';
import { expect, test, vi } from 'vitest';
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

test.each([
  collections.applications,
  collections.evidence,
  collections.profile,
  collections.tailorRuns,
  collections.suggestions('nwesiykt6jj75ir6gg9s'),
])('the offline copy of $name opens without a connection', async (collection) => {
  const { server, tab } = createUpgradedDevice();
  tab.link.setFault('refuse');
  await tab.open([collection]);

  expect(new Set(tab.getRecords(collection))).toEqual(new Set(server.listRecords(collection)));
});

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

const CV_ID = 'ptfkp33xx5ruazbzdrzi';
const CV_DRAFT_KEY = `meritfolio:${FORMAT_1_USER_ID}:draft:1:cvs/${CV_ID}`;

test.each([
  { outcome: 'was stored', storedBody: 'One two' },
  { outcome: 'never arrived', storedBody: 'One' },
])('a CV edit is saved once if its unconfirmed write $outcome', async ({ storedBody }) => {
  const { server, tab } = createUpgradedDevice();
  const { base } = JSON.parse(deviceRows[CV_DRAFT_KEY]);
  const createCv = (body: string) => ({ ...base, sections: [{ ...base.sections[0], body }] });
  const draft = {
    base: createCv('One'),
    sent: [createCv('One two')],
    mine: createCv('One two three'),
  };
  tab.storage.rows.set(CV_DRAFT_KEY, JSON.stringify(draft));
  server.storeDocuments(
    [{ path: 'cvs', id: CV_ID, fields: { ...createCv(storedBody), name: 'Renamed' } }],
    {},
  );
  tab.link.setFault('refuse');
  await tab.open([]);
  await tab.restart([]);
  tab.link.setFault(undefined);
  await advanceTime();

  expect(server.listRecords({ ...collections.cvs, onlyId: CV_ID })).toMatchObject([
    { name: 'Renamed', sections: [{ lines: [{ text: 'One two three' }] }] },
  ]);
});

test('the unsaved CV edit is shown without a connection', async () => {
  const { tab } = createUpgradedDevice();
  const scope = { ...collections.cvs, onlyId: CV_ID };
  tab.link.setFault('refuse');
  await tab.open([scope]);

  expect(tab.getRecords(scope)[0].sections[0].lines).toMatchObject([
    { text: expect.stringMatching(/laser certifi$/) },
  ]);
});

test('the account is upgraded before a run is read', async () => {
  const { server, tab } = createUpgradedDevice();
  const upgradeAccount = vi.fn(async () => undefined);
  const database = { ...server.createDatabase(), upgradeAccount };
  vi.spyOn(server, 'createDatabase').mockReturnValue(database);
  await tab.open([]);
  await tab.engine.readRecords({ ...collections.tailorRuns, onlyId: 'nwesiykt6jj75ir6gg9s' });

  expect(upgradeAccount).toHaveBeenCalledOnce();
});

test('no format 1 row is left', async () => {
  const { tab } = createUpgradedDevice();
  await tab.open([]);

  expect([...tab.storage.rows.keys()].filter((key) => /:(mirror|draft):1:/.test(key))).toEqual([]);
});
