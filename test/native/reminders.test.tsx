import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildFieldChanges } from '@/domain/applications/edits';
import { collections } from '@/domain/records/collections';
import { usePreferencesStore } from '@/store/preferencesStore';
import { DEFAULT_PREFERENCES } from '@/types/preferences.types';
import { buildApplication } from '../support/applications';
import { listStoredRecords, writeRecords } from './support/fakeDatabase';
import { MEMBER } from './support/fakeIdentity';
import { device, resetDevice, tapNotification } from './support/fakeNotifications';
import { openApp, advanceTime } from './support/openApp';
import { pressButton, returnFromBackground } from './support/userActions';

const QUESTION = 'Get reminders on this phone?';
const records = buildApplication('northwind', { followUpDate: '2099-03-01' });

const getScheduledTimes = () => [...device.scheduled.values()].map(({ trigger }) => trigger.date);

beforeEach(() => {
  resetDevice();
  usePreferencesStore.setState(DEFAULT_PREFERENCES);
});

describe('before the system has asked', () => {
  beforeEach(() => void (device.permission = 'undetermined'));

  test('nothing is asked while no reminder is due', async () => {
    await openApp('/applications', { records: buildApplication('northwind') });
    expect(screen.queryByText(QUESTION)).toBeNull();
  });

  test('agreeing to the first reminder schedules it', async () => {
    await openApp('/applications', { records });
    await pressButton('Remind me');
    expect(getScheduledTimes()).toEqual([new Date(2099, 2, 1, 9)]);
  });

  test('after "Not now" the question is not asked again', async () => {
    await openApp('/applications', { records });
    await pressButton('Not now');
    await returnFromBackground();
    expect(screen.queryByText(QUESTION)).toBeNull();
    expect(device.permission).toBe('undetermined');
  });

  test('a denied permission schedules nothing, and points to Settings', async () => {
    device.promptAnswer = 'denied';
    await openApp('/applications', { records });
    await pressButton('Remind me');
    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
    expect(getScheduledTimes()).toEqual([]);
  });
});

test('a permission given in Settings takes effect on the return from the background', async () => {
  device.permission = 'denied';
  await openApp('/applications', { records });
  device.permission = 'granted';
  await returnFromBackground();
  expect(getScheduledTimes()).toHaveLength(1);
});

test('a date changed on another device moves its reminder', async () => {
  await openApp('/applications', { records });
  const [application] = listStoredRecords(collections.applications);
  await act(() =>
    writeRecords(MEMBER.userId, buildFieldChanges(application, { followUpDate: '2099-04-02' })),
  );
  await advanceTime();
  expect(getScheduledTimes()).toEqual([new Date(2099, 3, 2, 9)]);
});

test('a tapped reminder opens its application', async () => {
  const app = await openApp('/account', { records });
  await act(async () => tapNotification([...device.scheduled.values()][0]));
  await advanceTime();
  expect(app.getPathname()).toBe('/applications/northwind');
});

test('a reminder that starts the app opens its application', async () => {
  tapNotification({ content: { data: { applicationId: 'northwind' } } });
  const app = await openApp('/', { records });
  expect(app.getPathname()).toBe('/applications/northwind');
});

test('the switch under Account cancels every reminder', async () => {
  await openApp('/account', { records });
  expect(getScheduledTimes()).toHaveLength(1);
  fireEvent(screen.getByLabelText('Reminders'), 'valueChange', false);
  await advanceTime();
  expect(getScheduledTimes()).toEqual([]);
});

test('signing out cancels every reminder', async () => {
  await openApp('/account', { records });
  expect(getScheduledTimes()).toHaveLength(1);
  await pressButton('Sign out');
  expect(getScheduledTimes()).toEqual([]);
});
