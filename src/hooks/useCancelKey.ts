import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useHasOverlay } from './useOverlayStack';
import { subscribeToCancelKey } from './cancelKey';

/** Calls `onCancel` on Android's Back or the web's Escape, while the calling screen is in front. */
export function useCancelKey(onCancel: () => void): void {
  const isFocused = useIsFocused();
  const hasOverlay = useHasOverlay();
  useEffect(
    () => (isFocused && !hasOverlay ? subscribeToCancelKey(onCancel) : undefined),
    [isFocused, hasOverlay, onCancel],
  );
}
