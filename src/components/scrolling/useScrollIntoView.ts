import { createContext, useCallback, useContext, useEffect, useRef, type Ref } from 'react';
import { Keyboard, type View } from 'react-native';

type ScrollToView = (view: View) => void;

/**
 * Provided by the phone's `Scroller`, with a new function whenever its viewport height changes.
 * The website has no provider, because browsers scroll to a focused field themselves.
 */
export const ScrollToViewContext = createContext<ScrollToView | undefined>(undefined);

/** Returns props for a view that stays inside the enclosing `Scroller`'s viewport while `isActive`. */
export function useScrollIntoView(isActive: boolean): { ref: Ref<View>; onLayout?: () => void } {
  const ref = useRef<View>(null);
  const scrollToView = useContext(ScrollToViewContext);
  const scrollIfActive = useCallback(() => {
    if (isActive && ref.current) scrollToView?.(ref.current);
  }, [isActive, scrollToView]);

  useEffect(() => {
    scrollIfActive();
    // iOS clamps the offset to the old viewport until the keyboard's animation ends.
    const subscription = Keyboard.addListener('keyboardDidShow', scrollIfActive);
    return () => subscription.remove();
  }, [scrollIfActive]);

  return { ref, onLayout: scrollToView && scrollIfActive };
}
