import { diffArrays } from 'diff/lib/diff/array.js';

/** Bounds the running time. Lists with a larger edit distance have no common runs. */
const MAX_EDIT_DISTANCE = 400;

/** An index into each of the two lists. */
export interface Position {
  before: number;
  after: number;
}

interface CommonRun {
  start: Position;
  end: Position;
}

/** Returns the longest common subsequence of the lists, as runs of consecutive items. */
export function findCommonRuns<Item>(
  before: readonly Item[],
  after: readonly Item[],
  getKey: (item: Item) => string | number,
): CommonRun[] {
  const edits = diffArrays(before.map(getKey), after.map(getKey), {
    maxEditLength: MAX_EDIT_DISTANCE,
  });
  const runs: CommonRun[] = [];
  let start: Position = { before: 0, after: 0 };
  for (const { added, removed, count } of edits ?? []) {
    const end = {
      before: start.before + (added ? 0 : count),
      after: start.after + (removed ? 0 : count),
    };
    if (!added && !removed) runs.push({ start, end });
    start = end;
  }
  return runs;
}
