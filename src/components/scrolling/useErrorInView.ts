import { useContext, useEffect, type Ref } from 'react';
import type { View } from 'react-native';
import { ScrollerContext } from './keyboardContexts';

/**
 * Scrolls the focused field into view when it gets `error`. The website's implementation returns a
 * ref for the field's container.
 */
export function useErrorInView(error: string | undefined): Ref<View> {
  const scrollRef = useContext(ScrollerContext);
  useEffect(() => {
    if (error) scrollRef?.current?.assureFocusedInputVisible();
  }, [error, scrollRef]);
  return null;
}
