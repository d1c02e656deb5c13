import type { NextStep } from './nextSteps';
import type { DatedGroup } from './upNext';

/** In the order in which they take turns. */
const URGENT_GROUPS = ['today', 'thisWeek', 'overdue'] as const;

/** Shares `maxCount` rows among the groups of Up next. `later` gets only the rows that remain. */
export function allocateStepCounts(
  groups: Record<DatedGroup, { length: number }>,
  maxCount: number,
): Record<DatedGroup, number> {
  const counts = { overdue: 0, today: 0, thisWeek: 0 };
  let remainingCount = maxCount;
  for (let index = 0; index < maxCount; index += 1) {
    const names = URGENT_GROUPS.filter((name) => index < groups[name].length).slice(
      0,
      remainingCount,
    );
    for (const name of names) counts[name] += 1;
    remainingCount -= names.length;
  }
  return { ...counts, later: Math.min(remainingCount, groups.later.length) };
}

const MAX_EXTRA_REPLY_COUNT = 2;

/** Returns the first `count` of a group's steps, and beyond them the replies to offers that are due soon. */
export function selectVisibleSteps(
  name: DatedGroup,
  steps: readonly NextStep[],
  count: number,
): NextStep[] {
  const replies =
    name === 'later' ? [] : steps.slice(count).filter(({ kind }) => kind === 'offerReply');
  return [...steps.slice(0, count), ...replies.slice(0, MAX_EXTRA_REPLY_COUNT)];
}
