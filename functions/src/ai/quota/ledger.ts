import { insertRecord } from '@/domain/records/changes';
import { MAIN } from '@/domain/records/collections';
import { defineCollection } from '@/domain/records/defineCollection';
import { AI_TIMEOUTS_MS, aiOutcomeSchema } from '@/types/ai.types';
import type { AiFailure, AiOutcome } from '@/types/ai.types';
import type { Change } from '@/types/records.types';
import * as v from 'valibot';
import type { UserRecords } from '../../userRecords';

const DAY_MS = 24 * 60 * 60 * 1000;
const UNCHARGED_ATTEMPTS_A_DAY = 20;

/** Failures of the provider or of this server, which do not count towards the user's cap. */
const OUTAGE_FAILURES: AiFailure[] = [
  'modelError',
  'modelBusy',
  'modelExhausted',
  'timeout',
  'serverError',
];
/** A call that times out is still billed to the operator, so outages have a rate limit of their own. */
const OUTAGE_WINDOW_MS = 15 * 60 * 1000;
const MAX_OUTAGES_PER_WINDOW = 5;
/** Bounds the size of the ledger, since the cap does not bound the number of these attempts. */
const MAX_STORED_OUTAGES = 100;

export const TIMED_OUT: AiOutcome = { state: 'failed', failure: 'timeout' };

const attemptSchema = v.object({
  runId: v.string(),
  startedAt: v.number(),
  outcome: aiOutcomeSchema,
  lockKey: v.optional(v.string()),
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
  const ledger = await records.readRecord(ledgerCollection, MAIN);
  return (ledger?.attempts ?? [])
    .filter(({ startedAt }) => now - startedAt < DAY_MS)
    .map((attempt) =>
      attempt.outcome.state === 'pending' && now - attempt.startedAt >= AI_TIMEOUTS_MS.hold
        ? { ...attempt, outcome: TIMED_OUT }
        : attempt,
    );
}

function isOutage({ outcome }: Attempt): boolean {
  return outcome.state === 'failed' && OUTAGE_FAILURES.includes(outcome.failure);
}

export function recordAttempt(attempts: readonly Attempt[], attempt: Attempt): Change {
  const oldOutages = attempts.filter(isOutage).slice(0, -MAX_STORED_OUTAGES);
  const others = attempts.filter(
    (other) => other.runId !== attempt.runId && !oldOutages.includes(other),
  );
  return insertRecord(ledgerCollection, { id: MAIN, attempts: [...others, attempt] });
}

export function countHolds(attempts: readonly Attempt[]): number {
  return attempts.filter(({ outcome }) => outcome.state === 'pending').length;
}

/** Holds count as well, or many calls at once could all fail past the cap. */
export function isCapped(attempts: readonly Attempt[]): boolean {
  const uncharged = attempts.filter(
    (attempt) => attempt.outcome.state !== 'ready' && !isOutage(attempt),
  );
  return uncharged.length >= UNCHARGED_ATTEMPTS_A_DAY;
}

export function isOutageLimitReached(attempts: readonly Attempt[], now: number): boolean {
  const recentOutages = attempts.filter(
    (attempt) => isOutage(attempt) && now - attempt.startedAt < OUTAGE_WINDOW_MS,
  );
  return recentOutages.length >= MAX_OUTAGES_PER_WINDOW;
}
