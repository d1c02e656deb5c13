import { fireEvent, screen } from '@testing-library/react-native';
import { MEMBER } from './support/fakeIdentity';
import { openApp, setAirplaneMode, settle } from './support/openApp';

async function signIn(email: string, password: string) {
  fireEvent.changeText(screen.getByLabelText('E-mail'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  await settle();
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
    await settle();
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
