import { deleteRecord, insertRecord } from '@/domain/records/changes';
import { collections } from '@/domain/records/collections';
import type { AiFailure, AiOutcome, AiRefusal } from '@/types/ai.types';
import type { Change } from '@/types/records.types';
import type { TailorRun } from '@/types/tailoring.types';
import type { UserRecords } from '../../userRecords';
import type { Job, JobResult } from '../jobs/job';
import { readEntitlement } from './entitlement';
import {
  countHolds,
  isCapped,
  isOutageLimitReached,
  readAttempts,
  recordAttempt,
  TIMED_OUT,
} from './ledger';
import type { Attempt } from './ledger';

// Each exported function is the body of one transaction: it reads, then says what to write.
interface Step<Result> {
  changes: Change[];
  result: Result;
}

export type Refused = { state: 'refused'; refusal: AiRefusal };

interface RunState {
  attempts: Attempt[];
  attempt?: Attempt;
  run?: TailorRun;
}

async function readRunState(records: UserRecords, runId: string, now: number): Promise<RunState> {
  const [attempts, run] = await Promise.all([
    readAttempts(records, now),
    records.readRecord(collections.tailorRuns, runId),
  ]);
  return { attempts, attempt: attempts.find((attempt) => attempt.runId === runId), run };
}

function refuseRun(refusal: AiRefusal): Step<Refused> {
  return { changes: [], result: { state: 'refused', refusal } };
}

function createFailure(failure: AiFailure): AiOutcome {
  return { state: 'failed', failure };
}

function endRun(
  { attempts, attempt, run }: RunState,
  outcome: AiOutcome,
  otherChanges: Change[] = [],
): Step<AiOutcome> {
  const changes = attempt ? [recordAttempt(attempts, { ...attempt, outcome })] : [];
  if (run?.state === 'pending')
    changes.push(insertRecord(collections.tailorRuns, { ...run, ...outcome }));
  return { changes: [...changes, ...otherChanges], result: outcome };
}

/** A run that is no longer in the ledger cannot still be in progress. */
function getStoredOutcome(run: TailorRun | undefined): AiOutcome {
  if (!run || run.state === 'pending') return TIMED_OUT;
  return run.state === 'failed' ? createFailure(run.failure ?? 'serverError') : { state: 'ready' };
}

/** Returns a run's outcome, and ends the run if a crash left it pending. */
function reportOutcome(state: RunState): Step<AiOutcome> {
  const outcome = state.attempt?.outcome ?? getStoredOutcome(state.run);
  const wasAbandoned = state.run?.state === 'pending' && outcome.state !== 'pending';
  return wasAbandoned ? endRun(state, outcome) : { changes: [], result: outcome };
}

/** Takes a hold on one run and records it as pending. A repeated request gets its run's outcome. */
export async function reserveRun(
  records: UserRecords,
  { run, lockKey, readApplicationId }: Job,
  now: number,
): Promise<Step<{ state: 'held' } | AiOutcome | Refused>> {
  const [state, entitlement, applicationId] = await Promise.all([
    readRunState(records, run.id, now),
    readEntitlement(records, run.mode, new Date(now)),
    readApplicationId(records),
  ]);
  if (state.attempt ?? state.run) return reportOutcome(state);
  if (entitlement.refusal) return refuseRun(entitlement.refusal);

  const { attempts } = state;
  const { left, resetDate } = entitlement.allowance;
  const isLocked = attempts.some(
    (other) => lockKey && other.lockKey === lockKey && other.outcome.state === 'pending',
  );
  if (isLocked) return refuseRun({ reason: 'alreadyRunning' });
  if (countHolds(attempts) >= left) return refuseRun({ reason: 'lastRunInUse', resetDate });
  if (isCapped(attempts)) return refuseRun({ reason: 'tooManyAttempts' });
  if (isOutageLimitReached(attempts, now)) return refuseRun({ reason: 'tooManyOutages' });
  if (!applicationId) return refuseRun({ reason: 'missing' });

  const outcome = { state: 'pending' } as const;
  const createdAt = new Date(now).toISOString();
  const changes = [
    recordAttempt(attempts, { runId: run.id, startedAt: now, outcome, lockKey }),
    insertRecord(collections.tailorRuns, { ...run, ...outcome, applicationId, createdAt }),
  ];
  return { changes, result: { state: 'held' } };
}

/** Checks everything again, then turns the hold into the result and its charge, or releases it. */
export async function finishRun(
  records: UserRecords,
  job: Job,
  result: JobResult,
  now: number,
): Promise<Step<AiOutcome>> {
  const [state, entitlement, applicationId] = await Promise.all([
    readRunState(records, job.run.id, now),
    readEntitlement(records, job.run.mode, new Date(now)),
    job.readApplicationId(records),
  ]);
  // Any write would bring back part of an account that is being deleted.
  if (entitlement.refusal?.reason === 'noAccount')
    return { changes: [], result: createFailure('noAccount') };
  if (state.attempt?.outcome.state !== 'pending') return reportOutcome(state);

  if (!applicationId) {
    const deletions = state.run ? [deleteRecord(collections.tailorRuns, state.run)] : [];
    return endRun({ ...state, run: undefined }, createFailure('missing'), deletions);
  }
  if (entitlement.refusal) return endRun(state, createFailure(entitlement.refusal.reason));

  const screened = { ...state, run: state.run && { ...state.run, leftOut: result.leftOut } };
  if (result.failure) return endRun(screened, createFailure(result.failure));
  return endRun(screened, { state: 'ready' }, [
    ...(await result.readChanges(records)),
    entitlement.charge,
  ]);
}

export async function checkRun(
  records: UserRecords,
  runId: string,
  now: number,
): Promise<Step<AiOutcome>> {
  return reportOutcome(await readRunState(records, runId, now));
}

/** A run that has already ended keeps its outcome, and its charge. */
export async function cancelRun(
  records: UserRecords,
  runId: string,
  now: number,
): Promise<Step<AiOutcome>> {
  const state = await readRunState(records, runId, now);
  const outcome = createFailure('cancelled');
  if (state.attempt?.outcome.state === 'pending') return endRun(state, outcome);
  if (state.attempt ?? state.run) return reportOutcome(state);

  // The request may still be on its way. It will find this entry, or be stopped by the cap.
  const entry = recordAttempt(state.attempts, { runId, startedAt: now, outcome });
  return { changes: isCapped(state.attempts) ? [] : [entry], result: outcome };
}
