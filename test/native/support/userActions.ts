import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { advanceTime } from './openApp';

export async function pressElement(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime();
}

export async function pressButton(name: string | RegExp) {
  await pressElement('button', name);
}

export async function returnFromBackground() {
  await act(async () => {
    for (const [, onChange] of jest.mocked(AppState.addEventListener).mock.calls)
      onChange('active');
  });
  await advanceTime();
}
