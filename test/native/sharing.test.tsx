import { act, fireEvent, screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { File, Paths } from 'expo-file-system';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
} from 'expo-sharing';
import { Linking, Platform } from 'react-native';
import { collections } from '@/domain/records/collections';
import { redirectSystemPath } from '../../app/+native-intent';
import { ADVERT_TEXT, buildJobPage } from '../fixtures/adverts';
import { listStoredRecords } from './support/fakeDatabase';
import { MEMBER, setSignedIn } from './support/fakeIdentity';
import { openApp, advanceTime } from './support/openApp';
import { pressButton } from './support/userActions';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({
  getSharedPayloads: jest.fn(),
  getResolvedSharedPayloadsAsync: jest.fn(),
  clearSharedPayloads: jest.fn(),
}));

const SHARE_URL = 'meritfolio://expo-sharing';
const LINK = 'http://127.0.0.1:8080/jobs/12';
const fetchMock = jest.fn();

function setSharedText(value: string) {
  jest.mocked(getSharedPayloads).mockReturnValue([{ value, shareType: 'text' }]);
}

function setSharedFile(name: string, content: string) {
  const copy = new File(Paths.cache, name);
  copy.write(content);
  const payload = Platform.select({
    ios: { value: copy.uri, shareType: 'file' },
    android: { value: 'content://downloads/7', shareType: 'text' },
  });
  jest.mocked(getSharedPayloads).mockReturnValue([payload]);
  jest
    .mocked(getResolvedSharedPayloadsAsync)
    .mockResolvedValue([{ ...payload, contentUri: copy.uri, originalName: name }]);
}

function startAppByShare(options?: { signedIn: boolean }) {
  return openApp(redirectSystemPath({ path: SHARE_URL, initial: true }), options);
}

async function shareToRunningApp() {
  await act(async () => void redirectSystemPath({ path: SHARE_URL, initial: false }));
  await advanceTime();
  await advanceTime();
}

function setResponse(status: number, html: string, charset: BufferEncoding = 'utf-8') {
  const chunks = [Uint8Array.from(Buffer.from(html, charset))].values();
  fetchMock.mockResolvedValue({
    status,
    ok: status === 200,
    headers: new Map([['content-type', `text/html; charset=${charset}`]]),
    body: { getReader: () => ({ read: async () => chunks.next() }) },
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  globalThis.fetch = fetchMock;
});

describe('a shared advert', () => {
  beforeEach(() => setSharedText(ADVERT_TEXT));

  test('that starts the app is saved with one tap', async () => {
    const app = await startAppByShare();
    await pressButton('Save');

    const [application] = listStoredRecords(collections.applications);
    expect(application).toMatchObject({ title: 'Night Baker', deadline: '2099-01-24' });
    expect(app.getPathname()).toBe(`/applications/${application.id}`);
  });

  test('is received when the system reports its address late', async () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(SHARE_URL);
    await openApp('/');
    expect(await screen.findByDisplayValue('Hollin Loaf Ltd')).toBeOnTheScreen();
  });

  test('waits until the user has signed in', async () => {
    await startAppByShare({ signedIn: false });
    await act(async () => setSignedIn(MEMBER.userId));
    await advanceTime();
    expect(await screen.findByDisplayValue('Hollin Loaf Ltd')).toBeOnTheScreen();
  });

  test('is taken from the system once', async () => {
    await openApp('/evidence');
    await shareToRunningApp();
    expect(screen.getByLabelText('Job title')).toHaveDisplayValue('Night Baker');
    expect(clearSharedPayloads).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['Keep my work', 'Archivist'],
    ['Replace', 'Night Baker'],
  ])('over a started form leaves, after "%s", the title %s', async (answer, expectedTitle) => {
    await openApp('/applications/new');
    await pressButton(/Type the details/);
    fireEvent.changeText(screen.getByLabelText('Job title'), 'Archivist');
    await shareToRunningApp();
    await pressButton(answer);
    expect(screen.getByLabelText('Job title')).toHaveDisplayValue(expectedTitle);
  });
});

describe('a shared link', () => {
  beforeEach(() => setSharedText(LINK));

  test('is not requested before the user asks', async () => {
    await startAppByShare();
    expect(await screen.findByRole('button', { name: 'Read the page' })).toBeOnTheScreen();
    expect(fetchMock).not.toHaveBeenCalled();
    expect(getResolvedSharedPayloadsAsync).not.toHaveBeenCalled();
  });

  test('is read and saved with two taps', async () => {
    setResponse(200, buildJobPage());
    await startAppByShare();
    await pressButton('Read the page');
    await pressButton('Save');
    expect(listStoredRecords(collections.applications)).toMatchObject([
      { employer: 'Hollin Loaf', url: LINK, requirements: ['Two years in a craft bakery'] },
    ]);
  });

  test('is read in the charset that its response declares', async () => {
    setResponse(200, buildJobPage().replaceAll('Hollin Loaf', 'Bäckerei Weiß'), 'latin1');
    await startAppByShare();
    // A phone has no `Buffer`. Where there is one, the library relies on Node's `TextDecoder`.
    const { Buffer: nodeBuffer } = globalThis;
    globalThis.Buffer = undefined;
    await import('@exodus/bytes/encoding-lite.js').finally(() => (globalThis.Buffer = nodeBuffer));
    await pressButton('Read the page');
    expect(screen.getByLabelText('Employer')).toHaveDisplayValue('Bäckerei Weiß');
  });

  test.each([
    [403, 'Forbidden'],
    [200, '<title>Sign in</title><form><input type="password"></form>'],
  ])('is kept, and a paste is asked for, after status %i and "%s"', async (status, html) => {
    setResponse(status, html);
    await startAppByShare();
    await pressButton('Read the page');
    expect(screen.getByText(/copy the posting and paste it here/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Link')).toHaveDisplayValue(LINK);
  });

  test('can be tried again after a network failure', async () => {
    setResponse(200, buildJobPage());
    fetchMock.mockRejectedValueOnce(new Error('fetch failed'));
    await startAppByShare();
    await pressButton('Read the page');
    await pressButton('Try again');
    expect(screen.getByLabelText('Job title')).toHaveDisplayValue('Night Baker');
  });
});

test('a shared sheet opens in the import of applications', async () => {
  setSharedFile('jobs.csv', 'Company,Job title,Status\nContoso,Joiner,Saved');
  const app = await startAppByShare();
  expect(await screen.findByRole('button', { name: /^Import 1/ })).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/import/applications');
});

test('a shared CV opens in the import of evidence', async () => {
  setSharedFile('resume.json', JSON.stringify({ skills: [{ name: 'Welding' }] }));
  const app = await startAppByShare();
  expect(await screen.findByRole('button', { name: /^Import 1/ })).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/import/evidence');
});

test('a share with nothing readable gets a message', async () => {
  jest.mocked(getSharedPayloads).mockReturnValue([]);
  await openApp('/applications');
  await shareToRunningApp();
  expect(screen.getByText(/What you shared could not be read/)).toBeOnTheScreen();
});

test('an ordinary start does not ask for shares, which throws in Expo Go', async () => {
  await openApp('/applications');
  expect(getSharedPayloads).not.toHaveBeenCalled();
});

test('the form opens without its title field', async () => {
  await openApp('/applications/new');
  expect(screen.getByLabelText('Posting text')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Job title')).toBeNull();
});

describe('the Paste button', () => {
  test('fills in the form from the clipboard', async () => {
    jest.mocked(getStringAsync).mockResolvedValue(ADVERT_TEXT);
    await openApp('/applications/new');
    await pressButton('Paste');
    expect(screen.getByLabelText('Location')).toHaveDisplayValue('Leeds');
  });

  test('says what to do when access is denied', async () => {
    jest.mocked(getStringAsync).mockResolvedValue('');
    await openApp('/applications/new');
    await pressButton('Paste');
    expect(screen.getByText(/Nothing was pasted/)).toBeOnTheScreen();
  });
});
