import { useDeferredValue } from 'react';

const INITIAL_ROW_LIMIT = 4;

/** Returns how many rows of a list to render: a few in the first frame, and all in a deferred render. */
export function useRowLimit(): number {
  return useDeferredValue(Infinity, INITIAL_ROW_LIMIT);
}
