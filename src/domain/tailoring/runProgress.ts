import type { RunRequest, TailorMode } from '../../types/ai.types';
import type { LeftOut, TailorRun } from '../../types/tailoring.types';
import type { AiProblem } from './aiProblems';

/** A request from this device: on its way or, with a problem, ended badly. */
export interface SentRequest {
  request: RunRequest;
  problem?: AiProblem;
}

export interface RunProgress {
  runId: string;
  mode: TailorMode;
  /** Absent while the run is pending. */
  problem?: AiProblem;
  leftOut?: LeftOut[];
}

function progressOf({
  id: runId,
  mode,
  state,
  failure = 'serverError',
  leftOut,
}: TailorRun): RunProgress | undefined {
  if (state === 'failed') return { runId, mode, problem: { reason: failure }, leftOut };
  return state === 'pending' ? { runId, mode } : undefined;
}

/**
 * A CV's newest run, while it is pending or if it failed. `runs` come newest first. The stored run
 * has the last word; the request speaks only until there is one, and a refused request has none.
 */
export function runProgress(
  runs: readonly TailorRun[],
  sent: SentRequest | undefined,
): RunProgress | undefined {
  if (sent?.request.action === 'tailor') {
    const { runId, mode } = sent.request;
    if (!runs.some(({ id }) => id === runId)) return { runId, mode, problem: sent.problem };
  }
  return runs[0] && progressOf(runs[0]);
}
