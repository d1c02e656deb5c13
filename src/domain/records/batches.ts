import type { Change } from '../../types/records.types';

/** If a batch has to be rebuilt, each of its records is read with a request of its own. */
const MAX_CHANGE_COUNT = 100;
/** Small enough to be confirmed in time on a slow mobile connection. */
const MAX_CHARACTER_COUNT = 300_000;

/** A delete that is still to be expanded needs about this many requests. */
const EXPANSION_WEIGHT = 10;

function estimateChangeCount(changes: readonly Change[]): number {
  return changes.reduce(
    (sum, { action, expansion }) => sum + (action === 'delete' && expansion ? EXPANSION_WEIGHT : 1),
    0,
  );
}

/** Packs groups of changes into batches. A group is never split, so it is saved whole or not at all. */
export function packBatches(groups: readonly Change[][]): Change[][] {
  const batches: Change[][] = [];
  let filled = 0;
  for (const group of groups) {
    const size = JSON.stringify(group).length;
    const open = batches.at(-1);
    if (
      open &&
      estimateChangeCount([...open, ...group]) <= MAX_CHANGE_COUNT &&
      filled + size <= MAX_CHARACTER_COUNT
    ) {
      open.push(...group);
      filled += size;
    } else {
      batches.push([...group]);
      filled = size;
    }
  }
  return batches;
}
