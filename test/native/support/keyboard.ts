import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

/** The y coordinate of the open keyboard's top edge on a 667-point screen. */
export const KEYBOARD_TOP = 407;

/** Emits the events of the system keyboard. Android has no `Will` events. */
export async function setKeyboardVisible(isVisible: boolean) {
  const phases = Platform.OS === 'ios' ? ['Will', 'Did'] : ['Did'];
  const endCoordinates = { screenX: 0, screenY: KEYBOARD_TOP, width: 375, height: 260 };
  for (const phase of phases) {
    const eventName = `keyboard${phase}${isVisible ? 'Show' : 'Hide'}`;
    await act(async () => DeviceEventEmitter.emit(eventName, { endCoordinates }));
  }
}
