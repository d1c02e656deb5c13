import { act } from '@testing-library/react-native';
import { create } from 'zustand';

export const KEYBOARD_HEIGHT = 260;

/** Replaces the constant state in react-native-keyboard-controller's own mock. */
export const useKeyboardState = create(() => ({ isVisible: false, height: 0 }));

export async function setKeyboardVisible(isVisible: boolean) {
  await act(async () =>
    useKeyboardState.setState({ isVisible, height: isVisible ? KEYBOARD_HEIGHT : 0 }),
  );
}
