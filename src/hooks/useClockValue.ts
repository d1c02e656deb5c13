import { useSyncExternalStore } from 'react';

const POLL_INTERVAL_MS = 10_000;

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns `getValue()`, and re-renders when the passing of time changes it. */
export function useClockValue(getValue: () => string): string {
  return useSyncExternalStore(subscribeToClock, getValue);
}
