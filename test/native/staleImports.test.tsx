// Imports while another device changes the records that they are compared with.
import { buildNewApplicationChanges } from '@/domain/applications/newApplication';
import { createRecord, insertRecord } from '@/domain/records/changes';
import { collections } from '@/domain/records/collections';
import type { Change } from '@/types/records.types';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { chooseFile } from './support/documentPicker';
import { link, listStoredRecords, server } from './support/fakeDatabase';
import { advanceTime, openApp, setAirplaneMode } from './support/openApp';
import { pressButton, pressElement } from './support/userActions';

const SKILL = insertRecord(
  collections.evidence,
  createRecord('sql', { kind: 'skill', name: 'SQL' }),
);
const APPLICATION = buildNewApplicationChanges('cook', {
  title: 'Cook',
  employer: 'Dyno',
  requirements: [],
  postingText: '',
  status: 'applied',
  statusDate: '2025-11-28',
});
const SHEET =
  'Company,Role,Status,Date applied\nDyno,Cook,Applied,2025-11-28\nContoso,Joiner,Applied,2025-11-28';
const LISTENER_LATENCY_MS = 60_000;

async function writeOnAnotherDevice(changes: Change[]) {
  await act(async () => server.seedRecords(changes));
  await advanceTime();
}

/** Leaves the app online, with `changes` on their way to it. Only listeners deliver bare documents. */
async function reconnectBeforeReceiving(changes: Change[]) {
  await setAirplaneMode(true);
  await writeOnAnotherDevice(changes);
  link.getLatencyMs = (payload) =>
    Array.isArray(payload) && payload[0]?.syncedAt ? LISTENER_LATENCY_MS : 0;
  await setAirplaneMode(false);
  await advanceTime(2000);
}

afterEach(() => {
  link.getLatencyMs = () => 0;
});

describe('after a reconnection', () => {
  test('a CV’s import waits for the stored evidence', async () => {
    await openApp('/import/evidence');
    await chooseFile('cv.txt', 'Skills\nSQL, Python');
    await reconnectBeforeReceiving([SKILL]);
    expect(screen.getByText('Checking what you already have…')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Import 2 items' })).toBeDisabled();

    await advanceTime(LISTENER_LATENCY_MS);

    expect(screen.getByRole('button', { name: 'Import 1 item' })).toBeEnabled();
  });

  test('a sheet’s import waits for the stored applications', async () => {
    await openApp('/import/applications');
    await chooseFile('jobs.csv', SHEET);
    await reconnectBeforeReceiving(APPLICATION);
    expect(screen.getByRole('button', { name: 'Import 2 rows' })).toBeDisabled();

    await advanceTime(LISTENER_LATENCY_MS);

    expect(screen.getByRole('button', { name: 'Import 1 row' })).toBeEnabled();
  });

  test('the first CV waits for the stored evidence', async () => {
    await openApp('/cvs/first');
    fireEvent.changeText(screen.getByLabelText('Full name'), 'Nia Corbell');
    for (let step = 1; step < 4; step += 1) await pressButton('Next');
    await reconnectBeforeReceiving([SKILL]);
    expect(screen.getByRole('button', { name: 'Make my CV' })).toBeDisabled();

    await advanceTime(LISTENER_LATENCY_MS);
    await pressButton('Make my CV');

    expect(JSON.stringify(listStoredRecords(collections.cvs))).toContain('SQL');
  });
});

describe('a record that is added during the confirmation is not imported', () => {
  test('from a CV', async () => {
    await openApp('/import/evidence');
    await chooseFile(
      'cv.txt',
      'Experience\nAnalyst, Northwind Ltd\n• Cut costs\nSkills\nSQL, Python',
    );
    await pressButton('Import 2 items');
    await writeOnAnotherDevice([SKILL]);

    await pressButton('Import the rest');

    expect(listStoredRecords(collections.evidence)).toMatchObject([
      { id: 'sql' },
      { name: 'Python' },
    ]);
  });

  test('from a sheet', async () => {
    await openApp('/import/applications');
    await chooseFile('jobs.csv', `${SHEET}\nFabrikam,,Applied,2025-11-28`);
    await pressButton('Import 2 rows');
    await writeOnAnotherDevice(APPLICATION);

    await pressButton('Import the rest');

    expect(listStoredRecords(collections.applications)).toMatchObject([
      { id: 'cook' },
      { title: 'Joiner' },
    ]);
  });
});

test('a row that was selected while it was new is deselected when it becomes a duplicate', async () => {
  await openApp('/import/applications');
  await chooseFile('jobs.csv', SHEET);
  await pressElement('checkbox', /Cook/);
  await pressElement('checkbox', /Cook/);

  await writeOnAnotherDevice(APPLICATION);

  expect(screen.getByRole('checkbox', { name: /Cook/ })).not.toBeChecked();
});

test('an item stays selected while its own import is being saved', async () => {
  await openApp('/import/evidence');
  await chooseFile('cv.txt', 'Skills\nSQL, Python');
  link.setFault('stall');

  await pressButton('Import 2 items');

  expect(screen.getByRole('checkbox', { name: /^SQL/ })).toBeChecked();
});
