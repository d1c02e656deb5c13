import { fireEvent, screen } from '@testing-library/react-native';
import { HelpScreen } from '../../src/components/account/HelpScreen';
import { link } from './support/fakeDatabase';
import { openApp, advanceTime } from './support/openApp';

jest.mock('../../src/components/account/HelpScreen', () => ({ HelpScreen: jest.fn() }));

test('the banner appears within 10 s of a save that gets no response', async () => {
  await openApp('/evidence/profile');
  link.setFault('stall');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Priya Raman');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await advanceTime(10_000);
  expect(screen.getByText('Offline – changes disabled')).toBeOnTheScreen();
});

test('a screen that throws shows a way back', async () => {
  jest.mocked(HelpScreen).mockImplementation(() => {
    throw new Error('Render failed');
  });
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const app = await openApp('/settings/help');
  expect(screen.getByText('This screen could not be shown')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  await advanceTime();
  expect(app.getPathname()).toBe('/applications');
  consoleError.mockRestore();
});
