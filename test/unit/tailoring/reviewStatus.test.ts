import { describe, expect, it } from 'vitest';
import { getExportBlockReason, getReviewStatus } from '@/domain/tailoring/reviewStatus';

const PENDING = { request: { runId: 'run' } };
const FAILED = { ...PENDING, problem: { reason: 'timeout' } };

describe('export', () => {
  const getReason = (input) =>
    getExportBlockReason(getReviewStatus({ runCount: 1, undecidedCount: 0, ...input }));

  it.each([
    ['an undecided suggestion', { undecidedCount: 1 }],
    ['a pending run', { progress: PENDING }],
    ['a failed run after an undecided one', { undecidedCount: 2, progress: FAILED }],
  ])('is blocked by %s', (_, input) => {
    expect(getReason(input)).toMatch(/before you export/);
  });

  it.each([
    ['no runs', { runCount: 0 }],
    ['a decided run', {}],
    ['a failed run', { progress: FAILED }],
  ])('is allowed with %s', (_, input) => {
    expect(getReason(input)).toBeUndefined();
  });
});
