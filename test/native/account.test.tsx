import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { collections } from '../../src/domain/records/collections';
import { reauthenticateUser } from '../../src/services/account/passwords';
import { callServer } from '../../src/services/firebase/callServer';
import { keepDraft } from '../../src/sync/drafts';
import { buildDocumentRecords } from '../fixtures/documents';
import { listStoredRecords } from './support/fakeDatabase';
import { MEMBER } from './support/fakeIdentity';
import { openApp, setAirplaneMode, advanceTime } from './support/openApp';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
// The browser tests run this module against the Auth emulator.
jest.mock('../../src/services/account/passwords', () => ({ reauthenticateUser: jest.fn() }));

/** Presses the last match, which is the dialog's button when a dialog is open. */
async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await advanceTime();
}

async function submitPasswordFromKeyboard() {
  fireEvent.changeText(screen.getByLabelText('Password'), MEMBER.password);
  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  await advanceTime();
}

beforeEach(() => jest.clearAllMocks());

test('the native switch withdraws consent', async () => {
  await openApp('/account', { account: { aiConsent: true } });

  fireEvent(screen.getByLabelText('Allow AI help'), 'valueChange', false);
  await advanceTime();

  expect(listStoredRecords(collections.account(MEMBER.userId))).toMatchObject([
    { aiConsent: false },
  ]);
});

test('signing out deletes cached exports', async () => {
  await openApp('/account', { records: buildDocumentRecords() });
  await pressButton(/JSON Resume/);
  await pressButton('Share');
  const [fileUri] = jest.mocked(shareAsync).mock.lastCall;
  expect(new File(fileUri).exists).toBe(true);

  await pressButton('Sign out');

  expect(new File(fileUri).exists).toBe(false);
});

test('signing out with a draft asks first, then empties the storage', async () => {
  await openApp('/account');
  keepDraft('note', 'Unsaved text');
  await pressButton('Sign out');
  expect(await AsyncStorage.getAllKeys()).toEqual(
    expect.arrayContaining([
      expect.stringContaining(':draft:'),
      expect.stringContaining(':cache:'),
    ]),
  );

  await pressButton('Sign out');

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('deleting the account ends on the sign-in screen', async () => {
  const app = await openApp('/settings/delete-account');
  await submitPasswordFromKeyboard();

  await pressButton('Delete for good');

  expect(callServer).toHaveBeenCalledWith('deleteAccount', {});
  expect(app.getPathname()).toBe('/sign-in');
  expect(screen.getByText('Your account has been deleted.')).toBeOnTheScreen();
});

test('the keyboard’s submit key sends nothing in airplane mode', async () => {
  await openApp('/settings/delete-account');
  await setAirplaneMode(true);

  await submitPasswordFromKeyboard();

  expect(reauthenticateUser).not.toHaveBeenCalled();
});
