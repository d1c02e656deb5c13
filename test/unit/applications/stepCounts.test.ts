import { expect, test } from 'vitest';
import { allocateStepCounts, selectVisibleSteps } from '@/domain/applications/stepCounts';

const createGroups = ({ overdue = 0, today = 0, thisWeek = 0, later = 0 }) => ({
  overdue: { length: overdue },
  today: { length: today },
  thisWeek: { length: thisWeek },
  later: { length: later },
});

test('many overdue steps do not displace the steps of today and this week', () => {
  const groups = createGroups({ overdue: 20, today: 1, thisWeek: 3, later: 2 });
  expect(allocateStepCounts(groups, 4)).toEqual({ overdue: 1, today: 1, thisWeek: 2, later: 0 });
});

test('later steps take the rows that remain', () => {
  const groups = createGroups({ today: 1, later: 5 });
  expect(allocateStepCounts(groups, 4)).toEqual({ overdue: 0, today: 1, thisWeek: 0, later: 3 });
});

const STEPS = [{ kind: 'deadline' }, { kind: 'followUp' }, { kind: 'offerReply' }];

test('a reply to an offer that is due this week is not folded away', () => {
  expect(selectVisibleSteps('thisWeek', STEPS, 1)).toEqual([
    { kind: 'deadline' },
    { kind: 'offerReply' },
  ]);
});

test('a later reply to an offer is folded with its group', () => {
  expect(selectVisibleSteps('later', STEPS, 0)).toEqual([]);
});
