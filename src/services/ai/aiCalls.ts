import * as v from 'valibot';
import type { AiProblem } from '../../domain/tailoring/aiProblems';
import {
  AI_TIMEOUTS_MS,
  aiOutcomeSchema,
  aiRefusalSchema,
  type AiOutcome,
  type AiRequest,
  type RunRequest,
} from '../../types/ai.types';
import { codeOf } from '../../utils/errors';
import { callServer } from '../firebase/callServer';

const FOLLOW_UP_TIMEOUT_MS = 10_000;

const refusedSchema = v.object({ details: aiRefusalSchema });

async function callAi(request: AiRequest, timeoutMs: number): Promise<AiOutcome> {
  // The SDK would send an undefined field as null, which the request's schema rejects.
  const data = JSON.parse(JSON.stringify(request)) as AiRequest;
  return v.parse(aiOutcomeSchema, await callServer('runAi', data, timeoutMs));
}

/** Asks about a run, or to cancel it. There is no outcome when the server cannot be reached. */
export function followUpRun(
  action: 'check' | 'cancel',
  runId: string,
): Promise<AiOutcome | undefined> {
  return callAi({ action, runId }, FOLLOW_UP_TIMEOUT_MS).catch(() => undefined);
}

function getProblem(outcome: AiOutcome | undefined): AiProblem | undefined {
  if (outcome?.state === 'ready') return undefined;
  return { reason: outcome?.state === 'failed' ? outcome.failure : 'unreachable' };
}

/** Only the server knows whether a run that gave no answer was charged, so it is asked. */
async function recoverOutcome(
  runId: string,
  reason: 'timeout' | 'interrupted',
): Promise<AiProblem | undefined> {
  if (reason === 'interrupted') {
    // A dropped connection is no reason to stop a run that is going well.
    const outcome = await followUpRun('check', runId);
    if (outcome?.state !== 'failed') return getProblem(outcome);
  }
  const problem = getProblem(await followUpRun('cancel', runId));
  return problem?.reason === 'cancelled' ? { reason } : problem;
}

/** Resolves with what went wrong, or with nothing once the run's result is stored. */
export async function requestRun(request: RunRequest): Promise<AiProblem | undefined> {
  try {
    return getProblem(await callAi(request, AI_TIMEOUTS_MS.app));
  } catch (error) {
    if (v.is(refusedSchema, error)) return error.details;
    return recoverOutcome(
      request.runId,
      codeOf(error) === 'functions/deadline-exceeded' ? 'timeout' : 'interrupted',
    );
  }
}
