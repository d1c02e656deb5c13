import type { Firestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import type { FunctionsErrorCode } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import * as v from 'valibot';
import { explainAiProblem } from '@/domain/tailoring/aiProblems';
import { AI_TIMEOUTS_MS, aiRequestSchema } from '@/types/ai.types';
import type { AiOutcome, AiRefusal } from '@/types/ai.types';
import { UserRecords } from '../userRecords';
import { createJob } from './jobs/createJob';
import type { Job, JobResult } from './jobs/job';

import { RunError } from './model/aiModel';
import type { AiModel } from './model/aiModel';
import { createAskModel } from './model/askModel';
import { cancelRun, checkRun, finishRun, reserveRun } from './quota/reservation';

interface AiServer {
  db: Firestore;
  model: AiModel | undefined;
  clock?: () => number;
  modelTimeoutMs?: number;
}

const REFUSAL_CODES: Record<AiRefusal['reason'], FunctionsErrorCode> = {
  noAccount: 'permission-denied',
  noConsent: 'failed-precondition',
  notInPlan: 'permission-denied',
  quota: 'resource-exhausted',
  lastRunInUse: 'resource-exhausted',
  alreadyRunning: 'already-exists',
  tooManyAttempts: 'resource-exhausted',
  tooManyOutages: 'resource-exhausted',
  notAvailable: 'unavailable',
  missing: 'not-found',
};

function createRefusalError(refusal: AiRefusal): HttpsError {
  return new HttpsError(REFUSAL_CODES[refusal.reason], explainAiProblem(refusal), refusal);
}

function logFailure({ run }: Job, error: unknown): JobResult {
  const known = error instanceof RunError;
  const failure = known ? error.failure : 'serverError';
  // Any other error's message might quote a CV, so only its type is logged.
  const cause = known ? error.message : error instanceof Error && error.name;
  logger.warn('AI run failed', { runId: run.id, feature: run.mode, failure, cause });
  return { failure };
}

/** Handles every AI request. `data` holds ids only; consent, plan and text are read from Firestore. */
export async function handleAiCall(
  { db, model, clock = Date.now, modelTimeoutMs = AI_TIMEOUTS_MS.model }: AiServer,
  userId: string | undefined,
  data: unknown,
): Promise<AiOutcome> {
  if (!userId) throw new HttpsError('unauthenticated', 'Sign in first.');
  const parsed = v.safeParse(aiRequestSchema, data);
  if (!parsed.success) throw new HttpsError('invalid-argument', 'This is not a valid AI request.');
  const request = parsed.output;
  const records = new UserRecords(db, userId);

  if (request.action === 'cancel' || request.action === 'check') {
    const applyAction = request.action === 'cancel' ? cancelRun : checkRun;
    return records.transact(async (transaction) => {
      // Read in the transaction, so that a cancel cannot write to an account deleted concurrently.
      if (!(await transaction.readAccount())) throw createRefusalError({ reason: 'noAccount' });
      return applyAction(transaction, request.runId, clock());
    });
  }

  if (!model) throw createRefusalError({ reason: 'notAvailable' });
  const job = createJob(request.action, request);
  const reservation = await records.transact((transaction) =>
    reserveRun(transaction, job, clock()),
  );
  if (reservation.state === 'refused') throw createRefusalError(reservation.refusal);
  if (reservation.state !== 'held') return reservation;

  const result = await job
    .perform(records, createAskModel(model, modelTimeoutMs))
    .catch((error: unknown) => logFailure(job, error));
  return records.transact((transaction) => finishRun(transaction, job, result, clock()));
}
