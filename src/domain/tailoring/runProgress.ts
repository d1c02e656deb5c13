import type { JobName, RunRequest } from '../../types/ai.types';
import type { LeftOut, TailorRun } from '../../types/tailoring.types';
import type { AiProblem } from './aiProblems';

/** A request from this device: in flight or, with a problem, failed. */
export interface SentRequest {
  request: RunRequest;
  problem?: AiProblem;
}

/** A run that is pending or, with a problem, has failed. Its request can be sent again. */
export interface RunProgress extends SentRequest {
  leftOut?: LeftOut[];
}

/** Returns the runs of `job` for a CV or, for any job but `tailor`, an application. Newest first. */
export function selectRuns(
  runs: readonly TailorRun[],
  job: JobName,
  subjectId: string | undefined,
): TailorRun[] {
  return runs
    .filter((run) => run.job === job && (run.cvId ?? run.applicationId) === subjectId)
    .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
}

function getRequest({
  id: runId,
  job,
  mode,
  cvId = '',
  applicationId = '',
  copy,
}: TailorRun): RunRequest {
  if (job !== 'tailor') return { action: job, runId, applicationId };
  return { action: job, runId, cvId, mode: mode === 'light' ? mode : 'guided', copy };
}

/** A refusal that waited for another run, or for the next plan period, expires with its cause. */
function updateProblem(
  problem: AiProblem | undefined,
  allRuns: readonly TailorRun[],
  utcDay: string,
): AiProblem | undefined {
  const waitsForRun = problem?.reason === 'lastRunInUse' || problem?.reason === 'alreadyRunning';
  const hasExpired = waitsForRun
    ? allRuns.every(({ state }) => state !== 'pending')
    : problem?.reason === 'quota' && problem.resetDate !== undefined && problem.resetDate <= utcDay;
  return hasExpired ? { reason: 'notStarted' } : problem;
}

/**
 * Returns the newest run while it is pending or if it failed. A stored run takes precedence over
 * the request for it, and a pending run over a refused request.
 */
export function getRunProgress(
  { runs, allRuns }: Record<'runs' | 'allRuns', readonly TailorRun[]>,
  sent: SentRequest | undefined,
  utcDay: string,
): RunProgress | undefined {
  const [run] = runs;
  const isStored = runs.some(({ id }) => id === sent?.request.runId);
  const isSuperseded = run?.state === 'pending' || sent?.problem?.reason === 'alreadyRunning';
  if (sent && !isStored && !isSuperseded)
    return { ...sent, problem: updateProblem(sent.problem, allRuns, utcDay) };
  if (run?.state === 'pending') return { request: getRequest(run) };
  if (run?.state !== 'failed') return undefined;
  return {
    request: getRequest(run),
    problem: { reason: run.failure ?? 'serverError' },
    leftOut: run.leftOut,
  };
}
