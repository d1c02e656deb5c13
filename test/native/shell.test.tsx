import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { buildDocumentRecords } from '../fixtures/documents';
import { link, server } from './support/fakeDatabase';
import { MEMBER } from './support/fakeIdentity';
import { advanceTime, openApp, restartInAirplaneMode, setAirplaneMode } from './support/openApp';

async function signIn(email: string, password: string) {
  fireEvent.changeText(screen.getByLabelText('E-mail'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  await advanceTime();
}

test('a visitor who opens a link gets the sign-in screen, and an unknown e-mail stays there', async () => {
  const app = await openApp('/evidence', { signedIn: false });
  await signIn('nobody@example.test', 'anything');
  expect(screen.getByText('No account found; registration is closed.')).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/sign-in');
});

test('signing in opens Applications, with the four tabs', async () => {
  const app = await openApp('/', { signedIn: false });
  await signIn(MEMBER.email, MEMBER.password);
  expect(app.getPathname()).toBe('/applications');

  for (const name of ['Evidence', 'CVs', 'Account', 'Applications']) {
    fireEvent.press(screen.getByRole('tab', { name }));
    await advanceTime();
    expect(app.getPathname()).toBe(`/${name.toLowerCase()}`);
  }
});

test('airplane mode raises the banner, which clears by itself', async () => {
  await openApp('/applications');
  await setAirplaneMode(true);
  expect(screen.getByText('Offline – changes disabled')).toBeOnTheScreen();
  await setAirplaneMode(false);
  expect(screen.queryByText('Offline – changes disabled')).toBeNull();
});

test('a cold start in airplane mode shows the last data, read-only', async () => {
  await openApp('/applications');
  server.seedRecords(buildDocumentRecords());
  await advanceTime();
  await restartInAirplaneMode('/applications');

  expect(screen.getByText('Northwind')).toBeOnTheScreen();
  expect(screen.getByText('Offline – changes disabled')).toBeOnTheScreen();
});

describe('a change that the listeners missed', () => {
  beforeEach(async () => {
    await openApp('/applications', { records: buildDocumentRecords() });
    await setAirplaneMode(false);
    link.setFault('stall');
    link.setFault(undefined);
    server.seedRecords(buildDocumentRecords({ application: { employer: 'Fabrikam' } }));
    await advanceTime();
    expect(screen.queryByText('Fabrikam')).toBeNull();
  });

  test('arrives on return from the background', async () => {
    const reportAppState = (appState: string) =>
      act(async () =>
        jest
          .mocked(AppState.addEventListener)
          .mock.calls.forEach(([, listener]) => listener(appState)),
      );
    await reportAppState('background');
    await advanceTime(60_000);
    await reportAppState('active');

    expect(await screen.findByText('Fabrikam')).toBeOnTheScreen();
  });

  test('arrives when the phone changes to another network', async () => {
    const [reportNetwork] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
    await act(async () => reportNetwork({ isConnected: true, type: 'wifi' }));

    expect(await screen.findByText('Fabrikam')).toBeOnTheScreen();
  });
});
