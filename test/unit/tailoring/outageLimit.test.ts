import { expect, test } from 'vitest';
import type { AiFailure } from '@/types/ai.types';
import { isOutageLimitReached, type Attempt } from '~/functions/src/ai/quota/ledger';

function createFailedAttempts(count: number, failure: AiFailure): Attempt[] {
  return Array.from({ length: count }, (_, index) => ({
    runId: `run${index}`,
    startedAt: 0,
    outcome: { state: 'failed', failure },
  }));
}

test.each([
  [4, 'timeout', 1, false],
  [5, 'timeout', 14, true],
  [5, 'timeout', 15, false],
  [5, 'cancelled', 1, false],
] as const)(
  'after %i failures of kind %s and %i minutes, the outage limit is %s',
  (count, failure, minutes, expected) => {
    expect(isOutageLimitReached(createFailedAttempts(count, failure), minutes * 60_000)).toBe(
      expected,
    );
  },
);
