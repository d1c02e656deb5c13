import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

// Android emits only the `Did` events.
const SHOW_EVENT = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
const HIDE_EVENT = Platform.OS === 'ios' ? 'keyboardWillHide' : 'keyboardDidHide';

/**
 * Returns the y coordinate of the on-screen keyboard's top edge if the keyboard has opened since
 * mount and is still open. Returns `undefined` otherwise, and always on the web.
 */
export function useKeyboardTop(): number | undefined {
  const [keyboardTop, setKeyboardTop] = useState<number>();
  useEffect(() => {
    const showSubscription = Keyboard.addListener(SHOW_EVENT, ({ endCoordinates }) =>
      setKeyboardTop(endCoordinates.screenY),
    );
    const hideSubscription = Keyboard.addListener(HIDE_EVENT, () => setKeyboardTop(undefined));
    return () => {
      showSubscription.remove();
      hideSubscription.remove();
    };
  }, []);
  return keyboardTop;
}
