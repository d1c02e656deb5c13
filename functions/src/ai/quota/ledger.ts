import { insertRecord } from '@/domain/records/changes';
import { MAIN } from '@/domain/records/collections';
import { defineCollection } from '@/domain/records/defineCollection';
import type { AiOutcome } from '@/types/ai.types';
import { AI_WAITS_MS, aiOutcomeSchema } from '@/types/ai.types';
import type { Change } from '@/types/records.types';
import * as v from 'valibot';
import type { UserRecords } from '../../userRecords';

const DAY_MS = 24 * 60 * 60 * 1000;
const UNCHARGED_ATTEMPTS_A_DAY = 20;

export const TIMED_OUT: AiOutcome = { state: 'failed', failure: 'timeout' };

const attemptSchema = v.object({
  runId: v.string(),
  startedAt: v.number(),
  outcome: aiOutcomeSchema,
});
export type Attempt = v.InferOutput<typeof attemptSchema>;

/** No rule opens this collection to a client, so deleting a failed run does not reset the count. */
const ledgerCollection = defineCollection({
  name: 'aiLedger',
  label: 'ledger',
  schema: v.object({ id: v.string(), attempts: v.array(attemptSchema) }),
});

/** The last day's attempts. A hold that outlived its time, as after a crash, reads as timed out. */
export async function readAttempts(records: UserRecords, now: number): Promise<Attempt[]> {
  const ledger = await records.one(ledgerCollection, MAIN);
  return (ledger?.attempts ?? [])
    .filter(({ startedAt }) => now - startedAt < DAY_MS)
    .map((attempt) =>
      attempt.outcome.state === 'pending' && now - attempt.startedAt >= AI_WAITS_MS.hold
        ? { ...attempt, outcome: TIMED_OUT }
        : attempt,
    );
}

export function recordAttempt(attempts: readonly Attempt[], attempt: Attempt): Change {
  const others = attempts.filter(({ runId }) => runId !== attempt.runId);
  return insertRecord(ledgerCollection, { id: MAIN, attempts: [...others, attempt] });
}

export function countHolds(attempts: readonly Attempt[]): number {
  return attempts.filter(({ outcome }) => outcome.state === 'pending').length;
}

/** Holds count as well, or many calls at once could all fail past the cap. */
export function isCapped(attempts: readonly Attempt[]): boolean {
  const uncharged = attempts.filter(({ outcome }) => outcome.state !== 'ready');
  return uncharged.length >= UNCHARGED_ATTEMPTS_A_DAY;
}
