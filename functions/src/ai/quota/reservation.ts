import { deleteRecord, insertRecord } from '@/domain/records/changes';
import { collections } from '@/domain/records/collections';
import type { AiFailure, AiOutcome, AiRefusal } from '@/types/ai.types';
import type { Change } from '@/types/records.types';
import type { TailorRun } from '@/types/tailoring.types';
import type { UserRecords } from '../../userRecords';
import type { Job, JobResult } from '../jobs/job';
import { readEntitlement } from './entitlement';
import type { Attempt } from './ledger';
import { countHolds, isCapped, readAttempts, recordAttempt, TIMED_OUT } from './ledger';

// Each exported function is the body of one transaction: it reads, then says what to write.
interface Step<Result> {
  changes: Change[];
  result: Result;
}

export type Refused = { state: 'refused'; refusal: AiRefusal };

interface Standing {
  attempts: Attempt[];
  attempt?: Attempt;
  run?: TailorRun;
}

async function readStanding(records: UserRecords, runId: string, now: number): Promise<Standing> {
  const [attempts, run] = await Promise.all([
    readAttempts(records, now),
    records.one(collections.tailorRuns, runId),
  ]);
  return { attempts, attempt: attempts.find((attempt) => attempt.runId === runId), run };
}

function refuse(refusal: AiRefusal): Step<Refused> {
  return { changes: [], result: { state: 'refused', refusal } };
}

function failed(failure: AiFailure): AiOutcome {
  return { state: 'failed', failure };
}

function end({ attempts, attempt, run }: Standing, outcome: AiOutcome): Step<AiOutcome> {
  const changes = attempt ? [recordAttempt(attempts, { ...attempt, outcome })] : [];
  if (run?.state === 'pending')
    changes.push(insertRecord(collections.tailorRuns, { ...run, ...outcome }));
  return { changes, result: outcome };
}

/** A run that the ledger has forgotten is over a day old, so it cannot still be at work. */
function outcomeOfOld(run: TailorRun | undefined): AiOutcome {
  if (!run || run.state === 'pending') return TIMED_OUT;
  return run.state === 'failed' ? failed(run.failure ?? 'serverError') : { state: 'ready' };
}

/** How a run stands, which also ends it if it was left pending by a crash. */
function report(standing: Standing): Step<AiOutcome> {
  const outcome = standing.attempt?.outcome ?? outcomeOfOld(standing.run);
  const wasAbandoned = standing.run?.state === 'pending' && outcome.state !== 'pending';
  return wasAbandoned ? end(standing, outcome) : { changes: [], result: outcome };
}

/** Takes a hold on one run. A request seen before is told how its run stands. */
export async function reserve(
  records: UserRecords,
  job: Job,
  now: number,
): Promise<Step<{ state: 'held' } | AiOutcome | Refused>> {
  const [standing, entitlement, hasSubject] = await Promise.all([
    readStanding(records, job.runId, now),
    readEntitlement(records, job.feature, new Date(now)),
    job.hasSubject(records),
  ]);
  if (standing.attempt ?? standing.run) return report(standing);
  if (entitlement.refusal) return refuse(entitlement.refusal);

  const { left, resetDate } = entitlement.allowance;
  if (countHolds(standing.attempts) >= left) return refuse({ reason: 'lastRunInUse', resetDate });
  if (isCapped(standing.attempts)) return refuse({ reason: 'tooManyAttempts' });
  if (!hasSubject) return refuse({ reason: 'missing' });

  const outcome = { state: 'pending' } as const;
  const changes = [recordAttempt(standing.attempts, { runId: job.runId, startedAt: now, outcome })];
  if (job.tailoring) {
    const createdAt = new Date(now).toISOString();
    changes.push(
      insertRecord(collections.tailorRuns, {
        id: job.runId,
        ...job.tailoring,
        ...outcome,
        createdAt,
      }),
    );
  }
  return { changes, result: { state: 'held' } };
}

/** Checks everything again, then turns the hold into the result and its charge, or lets it go. */
export async function settle(
  records: UserRecords,
  job: Job,
  result: JobResult,
  now: number,
): Promise<Step<AiOutcome>> {
  const [standing, entitlement, hasSubject] = await Promise.all([
    readStanding(records, job.runId, now),
    readEntitlement(records, job.feature, new Date(now)),
    job.hasSubject(records),
  ]);
  // Any write would bring back part of an account that is being deleted.
  if (entitlement.refusal?.reason === 'noAccount')
    return { changes: [], result: failed('noAccount') };
  if (standing.attempt?.outcome.state !== 'pending') return report(standing);

  if (!hasSubject) {
    const step = end({ ...standing, run: undefined }, failed('missing'));
    const deletions = standing.run ? [deleteRecord(collections.tailorRuns, standing.run)] : [];
    return { ...step, changes: [...step.changes, ...deletions] };
  }
  if (entitlement.refusal) return end(standing, failed(entitlement.refusal.reason));

  const screened = {
    ...standing,
    run: standing.run && { ...standing.run, leftOut: result.leftOut },
  };
  if (result.failure) return end(screened, failed(result.failure));
  const step = end(screened, { state: 'ready' });
  return { ...step, changes: [...step.changes, ...result.changes, entitlement.charge] };
}

export async function check(
  records: UserRecords,
  runId: string,
  now: number,
): Promise<Step<AiOutcome>> {
  return report(await readStanding(records, runId, now));
}

/** A run that has already ended keeps its outcome, and its charge. */
export async function cancel(
  records: UserRecords,
  runId: string,
  now: number,
): Promise<Step<AiOutcome>> {
  const standing = await readStanding(records, runId, now);
  const outcome = failed('cancelled');
  if (standing.attempt?.outcome.state === 'pending') return end(standing, outcome);
  if (standing.attempt ?? standing.run) return report(standing);

  // The request may still be on its way. It will find this entry, or be stopped by the cap.
  const entry = recordAttempt(standing.attempts, { runId, startedAt: now, outcome });
  return { changes: isCapped(standing.attempts) ? [] : [entry], result: outcome };
}
