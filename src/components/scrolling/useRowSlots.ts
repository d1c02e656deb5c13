import { useState } from 'react';

/** More rows than a viewport shows. */
const SLOT_COUNT = 50;

/**
 * Numbers the first `items` anew whenever `resetKey` changes. As React keys, the numbers let new
 * results reuse the mounted rows, while an edit leaves each item in its own row.
 */
export function useRowSlots<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
  resetKey: string | undefined,
): ReadonlyMap<string, number> {
  const createSlots = (): Map<string, number> =>
    new Map(items.slice(0, SLOT_COUNT).map((item, index) => [getKey(item), index]));
  const [state, setState] = useState(() => ({ resetKey, slots: createSlots() }));
  if (state.resetKey === resetKey) return state.slots;
  const slots = createSlots();
  setState({ resetKey, slots });
  return slots;
}
