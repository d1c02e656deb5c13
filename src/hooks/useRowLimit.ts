import { startTransition, useEffect, useState } from 'react';

/** A keystroke restarts a background render, so each one has to be short. */
const ROWS_PER_RENDER = 5;

/** Returns how many of `rowCount` rows to render: `initialLimit` at first, then more until all. */
export function useRowLimit(rowCount: number, initialLimit = 4): number {
  const [limit, setLimit] = useState(rowCount > initialLimit ? initialLimit : Infinity);
  useEffect(() => {
    if (limit === Infinity) return;
    const nextLimit = limit + ROWS_PER_RENDER;
    startTransition(() => setLimit(nextLimit < rowCount ? nextLimit : Infinity));
  }, [limit, rowCount]);
  return limit;
}
