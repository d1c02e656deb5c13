import { screen } from '@testing-library/react-native';
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { getMidday } from '../../src/utils/days';
import { buildApplication } from '../support/applications';
import { openApp, setAirplaneMode } from './support/openApp';
import { pressButton } from './support/userActions';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));

const testOnIos = Platform.OS === 'ios' ? test : test.skip;
const getVersion = jest.spyOn(Platform, 'Version', 'get');

function openApplication(fields: object) {
  return openApp('/applications/northwind', { records: buildApplication('northwind', fields) });
}

beforeEach(() => {
  jest.clearAllMocks();
  getVersion.mockReturnValue(Platform.select({ ios: '17.0', android: 35 }));
});

test('a deadline opens the calendar’s form as an all-day event, without asking for permission', async () => {
  await openApplication({ deadline: '2099-03-01' });
  await pressButton(/^Add to calendar/);
  expect(createEventInCalendarAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      title: 'Deadline: Data Analyst at Northwind',
      allDay: true,
      startDate: getMidday('2099-03-01'),
    }),
  );
  expect(requestCalendarPermissionsAsync).not.toHaveBeenCalled();
});

test('the calendar’s form opens offline', async () => {
  await openApplication({ deadline: '2099-03-01' });
  await setAirplaneMode(true);
  await pressButton(/^Add to calendar/);
  expect(createEventInCalendarAsync).toHaveBeenCalledTimes(1);
});

test('a phone without a calendar app gets a message', async () => {
  jest.mocked(createEventInCalendarAsync).mockRejectedValueOnce(new Error('No Activity found'));
  await openApplication({ deadline: '2099-03-01' });
  await pressButton(/^Add to calendar/);
  expect(screen.getByText('This could not be added to your calendar.')).toBeOnTheScreen();
});

testOnIos('on iOS 16, a denied permission points to Settings', async () => {
  getVersion.mockReturnValue('16.7');
  await openApplication({ deadline: '2099-03-01' });
  await pressButton(/^Add to calendar/);
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  expect(createEventInCalendarAsync).not.toHaveBeenCalled();
});
