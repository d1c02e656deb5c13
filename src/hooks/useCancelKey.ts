import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { subscribeToCancelKey } from '../services/device/cancelKey';
import { useHasOverlay } from './useOverlayStack';

/** Calls `onCancel` on Android's Back or the web's Escape, while the calling screen is in front. */
export function useCancelKey(onCancel: () => void): void {
  const isFocused = useIsFocused();
  const hasOverlay = useHasOverlay();
  useEffect(
    () => (isFocused && !hasOverlay ? subscribeToCancelKey(onCancel) : undefined),
    [isFocused, hasOverlay, onCancel],
  );
}
