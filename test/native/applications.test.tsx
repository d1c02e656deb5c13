import DateTimePicker from '@react-native-community/datetimepicker';
import { mockAndroidDialogDateChange } from '@react-native-community/datetimepicker/jest';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { collections } from '../../src/domain/records/collections';
import { buildApplication } from '../support/applications';
import { listStoredRecords } from './support/fakeDatabase';
import { openApp } from './support/openApp';
import { pressElement } from './support/userActions';

async function pickDate(fieldLabel: string, date: Date) {
  if (Platform.OS === 'android') mockAndroidDialogDateChange(date);
  await pressElement('button', `${fieldLabel}: not set`);
  if (Platform.OS === 'ios') {
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, date);
    await pressElement('button', 'Done');
  }
}

test('the empty state links to the import screen', async () => {
  const app = await openApp('/applications');
  await pressElement('button', 'Import a spreadsheet');

  expect(app.getPathname()).toBe('/import/applications');
});

test('a filter chip shows only the cards with its status', async () => {
  const records = [
    ...buildApplication('northwind'),
    ...buildApplication('contoso', { title: 'Nurse', status: 'offer' }),
  ];
  await openApp('/applications', { records });
  await pressElement('radio', 'Offer (1)');

  expect(screen.getByText('Nurse')).toBeOnTheScreen();
  expect(screen.queryByText('Data Analyst')).toBeNull();
});

test('the status chip on a card saves a status change', async () => {
  await openApp('/applications', { records: buildApplication('northwind') });
  await pressElement('button', 'Status of Data Analyst: Saved');
  await pressElement('menuitem', 'Applied');
  await pressElement('button', 'Move');

  expect(listStoredRecords(collections.applications)).toMatchObject([{ status: 'applied' }]);
});

test('the system pickers set the date and time of an interview', async () => {
  await openApp('/applications/northwind', { records: buildApplication('northwind') });
  const interviewStart = new Date(2027, 2, 1, 14, 30);
  await pressElement('button', 'Add interview');
  await pickDate('Date', interviewStart);
  await pickDate('Time', interviewStart);
  await pressElement('button', 'Save');

  expect(listStoredRecords(collections.applications)[0].interviews).toMatchObject([
    { date: '2027-03-01', time: '14:30' },
  ]);
});
