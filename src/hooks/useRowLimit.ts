import { useDeferredValue } from 'react';

/** Returns how many rows of a list to render: `initialLimit` in the first frame, and then all. */
export function useRowLimit(initialLimit = 4): number {
  return useDeferredValue(Infinity, initialLimit);
}
