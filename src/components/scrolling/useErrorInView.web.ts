import { useEffect, useRef, type Ref } from 'react';
import type { View } from 'react-native';

/** A browser scrolls to a focused input, but not to the error under it. */
export function useErrorInView(error: string | undefined): Ref<View> {
  const containerRef = useRef<View & HTMLElement>(null);
  useEffect(() => {
    if (error) containerRef.current?.scrollIntoView({ block: 'nearest' });
  }, [error]);
  return containerRef;
}
