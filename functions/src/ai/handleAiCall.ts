import type { Firestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import type { FunctionsErrorCode } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import * as v from 'valibot';
import { shelves } from '../../../src/domain/records/shelves';
import { explainAiProblem } from '../../../src/domain/tailoring/aiProblems';
import { AI_WAITS_MS, aiRequestSchema } from '../../../src/types/ai.types';
import type { AiOutcome, AiRefusal } from '../../../src/types/ai.types';
import { UserRecords } from '../userRecords';
import { hintsJob } from './jobs/hintsJob';
import type { Job, JobResult } from './jobs/job';
import { tailorJob } from './jobs/tailorJob';
import { RunError } from './model/aiModel';
import type { AiModel } from './model/aiModel';
import { askerOf } from './model/askModel';
import { cancel, check, reserve, settle } from './quota/reservation';

interface AiServer {
  db: Firestore;
  model: AiModel | undefined;
  clock?: () => number;
  modelWaitMs?: number;
}

const REFUSAL_CODES: Record<AiRefusal['reason'], FunctionsErrorCode> = {
  noAccount: 'permission-denied',
  noConsent: 'failed-precondition',
  notInPlan: 'permission-denied',
  quota: 'resource-exhausted',
  lastRunInUse: 'resource-exhausted',
  tooManyAttempts: 'resource-exhausted',
  notAvailable: 'unavailable',
  missing: 'not-found',
};

function refusalError(refusal: AiRefusal): HttpsError {
  return new HttpsError(REFUSAL_CODES[refusal.reason], explainAiProblem(refusal), refusal);
}

function logFailure({ runId, feature }: Job, error: unknown): JobResult {
  const known = error instanceof RunError;
  const failure = known ? error.failure : 'serverError';
  // Any other error's message might quote a CV, so only its type is logged.
  const cause = known ? error.message : error instanceof Error && error.name;
  logger.warn('AI run failed', { runId, feature, failure, cause });
  return { failure };
}

/** Every AI call. It is given ids only, and reads consent, plan and text for itself. */
export async function handleAiCall(
  { db, model, clock = Date.now, modelWaitMs = AI_WAITS_MS.model }: AiServer,
  userId: string | undefined,
  data: unknown,
): Promise<AiOutcome> {
  if (!userId) throw new HttpsError('unauthenticated', 'Sign in first.');
  const parsed = v.safeParse(aiRequestSchema, data);
  if (!parsed.success) throw new HttpsError('invalid-argument', 'This is not a valid AI request.');
  const request = parsed.output;
  const records = new UserRecords(db, userId);

  if (request.action === 'cancel' || request.action === 'check') {
    if (!(await records.one(shelves.account(userId), userId)))
      throw refusalError({ reason: 'noAccount' });
    const step = request.action === 'cancel' ? cancel : check;
    return records.transact((locked) => step(locked, request.runId, clock()));
  }

  if (!model) throw refusalError({ reason: 'notAvailable' });
  const job = request.action === 'tailor' ? tailorJob(request) : hintsJob(request);
  const reservation = await records.transact((locked) => reserve(locked, job, clock()));
  if (reservation.state === 'refused') throw refusalError(reservation.refusal);
  if (reservation.state !== 'held') return reservation;

  const result = await job
    .perform(records, askerOf(model, modelWaitMs))
    .catch((error: unknown) => logFailure(job, error));
  return records.transact((locked) => settle(locked, job, result, clock()));
}
