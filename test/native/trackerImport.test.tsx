import { fireEvent, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { createWorkbook } from '../../dev/bench/records/workbook';
import { buildAnalystChanges } from '../../dev/seed/analystRecords';
import { buildNewApplicationChanges } from '../../src/domain/applications/newApplication';
import { applicationCollections, collections } from '../../src/domain/records/collections';
import { callServer } from '../../src/services/firebase/callServer';
import { chooseFile } from './support/documentPicker';
import { server, listStoredRecords } from './support/fakeDatabase';
import { openApp } from './support/openApp';
import { pressElement } from './support/userActions';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

/** The response of the `exportRecords` callable for the fake database's records. */
function buildExportResponse() {
  const nestedPaths = listStoredRecords(collections.applications).flatMap(({ id }) =>
    Object.values(applicationCollections).map((getCollection) => getCollection(id).path),
  );
  const documents = [collections.applications.path, ...nestedPaths].flatMap((path) =>
    server.listDocuments(path).map((document) => ({ ...document, path })),
  );
  return { documents, nextCursor: null };
}

test('a workbook from the document picker is imported', async () => {
  const { name, bytes } = createWorkbook({
    Jobs: [
      ['Company', 'Role', 'Status', 'Date applied'],
      ['Northwind', 'Data Analyst', 'Phone Screen', { date: 46105 }],
    ],
  });
  await openApp('/import/applications');
  await chooseFile(name, bytes);

  await pressElement('button', 'Import 1 row');

  expect(listStoredRecords(collections.applications)).toMatchObject([
    { title: 'Data Analyst', status: 'interviewing', appliedDate: '2026-03-24' },
  ]);
});

test('a row whose status has moved on updates its application', async () => {
  const role = { title: 'Cook', employer: 'Dyno', requirements: [], postingText: '' };
  const records = buildNewApplicationChanges('cook', {
    ...role,
    status: 'applied',
    statusDate: '2026-11-28',
  });
  await openApp('/import/applications', { records });
  await chooseFile('jobs.csv', 'Company,Role,Status,Date applied\nDyno,Cook,Rejected,2026-11-28');

  await pressElement('button', 'Update 1 application');

  expect(listStoredRecords(collections.applications)).toMatchObject([
    { id: 'cook', outcome: 'rejected' },
  ]);
});

test('a missing title is entered in the row’s dialog', async () => {
  await openApp('/import/applications');
  await chooseFile('jobs.csv', 'Company,Role,Status\nContoso,,Saved');

  await pressElement('checkbox', /Needs a job title/);
  fireEvent.changeText(screen.getByLabelText('Job title'), 'Joiner');
  await pressElement('button', 'Done');

  expect(screen.getByRole('checkbox', { name: /Joiner/ })).toBeChecked();
});

test('the JSON file from the share sheet restores a sent copy in an empty account', async () => {
  await openApp('/account', { records: buildAnalystChanges() });
  jest.mocked(callServer).mockResolvedValue(buildExportResponse());
  await pressElement('button', /^All my data/);
  await pressElement('button', 'Share');
  const [sharedUri] = jest.mocked(shareAsync).mock.lastCall;
  const json = await new File(sharedUri).text();
  screen.unmount();

  await openApp('/import/applications');
  await chooseFile('data.json', json);
  await pressElement('button', /^Import \d+ items/);

  expect(listStoredRecords(collections.sent('fabrikam'))).toHaveLength(1);
});
