import { collections } from '../../domain/records/collections';
import type { AiProblem } from '../../domain/tailoring/aiProblems';
import { getRunProgress, selectRuns, type RunProgress } from '../../domain/tailoring/runProgress';
import { buildRunDeletion } from '../../domain/tailoring/runRemoval';
import { newId } from '../../services/device/newId';
import type { JobName, RunRequest } from '../../types/ai.types';
import type { Loadable } from '../../types/records.types';
import type { TailorRun } from '../../types/tailoring.types';
import { useRecords } from '../useRecords';
import { useSave } from '../useSave';
import { useAiRequest } from './useAiRequest';
import { useOverdueRuns } from './useOverdueRuns';
import { useUtcDay } from './useUtcDay';

export interface AiRuns {
  /** Newest first. */
  runs: Loadable<TailorRun[]>;
  progress: RunProgress | undefined;
  isPending: boolean;
  /** Does nothing while a run is pending. */
  startRun: (request: RunRequest) => void;
  /** Repeats the failed run's request as a new run. */
  retryRun: () => void;
  /** Cancels the pending run. */
  cancelRun: () => Promise<void>;
  /** Deletes the failed runs and clears this device's failed request. */
  clearFailures: () => void;
}

/** Follows the runs of `job` for one CV or, for any job but `tailor`, one application. */
export function useAiRuns(
  job: JobName,
  subjectId: string | undefined,
  onSettled?: (problem?: AiProblem) => void,
): AiRuns {
  const storedRuns = useRecords(subjectId ? collections.tailorRuns : undefined);
  const { lastRequest, sendRequest, cancelRun, clearRequest } = useAiRequest(`${job}/${subjectId}`);
  const { save } = useSave();
  useOverdueRuns(storedRuns.value);

  const allRuns = storedRuns.value ?? [];
  const runs = selectRuns(allRuns, job, subjectId);
  const progress = getRunProgress({ runs, allRuns }, lastRequest, useUtcDay());
  const isPending = progress !== undefined && !progress.problem;

  const clearFailures = (): void => {
    clearRequest();
    const failedRuns = runs.filter(({ state }) => state === 'failed');
    if (failedRuns.length > 0) void save(failedRuns.flatMap((run) => buildRunDeletion(run, [])));
  };

  const startRun = (request: RunRequest): void => {
    if (isPending) return;
    if (progress) clearFailures();
    void sendRequest(request, onSettled);
  };

  return {
    runs: storedRuns.state === 'ready' ? { state: 'ready', value: runs } : storedRuns,
    progress,
    isPending,
    clearFailures,
    startRun,
    retryRun: () => progress && startRun({ ...progress.request, runId: newId() }),
    cancelRun: async () => progress && cancelRun(progress.request.runId),
  };
}
