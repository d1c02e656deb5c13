import { collections } from '../../domain/records/collections';
import { runsOf } from '../../domain/tailoring/review';
import { runProgress, type RunProgress } from '../../domain/tailoring/runProgress';
import { runRemovalChanges } from '../../domain/tailoring/runRemoval';
import { newId } from '../../services/device/newId';
import type { TailorMode } from '../../types/ai.types';
import type { Loadable } from '../../types/records.types';
import type { TailorRun } from '../../types/tailoring.types';
import { useRecords } from '../useRecords';
import { useSave } from '../useSave';
import { notifyRunResult } from './runNotifications';
import { useAiRequest } from './useAiRequest';
import { useOverdueRuns } from './useOverdueRuns';

interface TailorRuns {
  /** Newest first. */
  runs: Loadable<TailorRun[]>;
  progress: RunProgress | undefined;
  /** Does nothing while a run is pending. */
  startRun: (mode: TailorMode) => void;
  cancelRun: (runId: string) => Promise<void>;
  /** Deletes the CV's failed runs and clears this device's failed request. */
  clearFailures: () => void;
}

export function useTailorRuns(cvId: string | undefined): TailorRuns {
  const allRuns = useRecords(cvId ? collections.tailorRuns : undefined);
  const { lastRequest, sendRequest, cancelRun, clearRequest } = useAiRequest(`cvs/${cvId}`);
  const { save } = useSave();
  useOverdueRuns(allRuns.value);

  const runs = runsOf(allRuns.value ?? [], cvId);
  const progress = runProgress(runs, lastRequest);
  const isPending = progress !== undefined && !progress.problem;

  const clearFailures = (): void => {
    clearRequest();
    const failedRuns = runs.filter(({ state }) => state === 'failed');
    if (failedRuns.length > 0) void save(failedRuns.flatMap((run) => runRemovalChanges(run, [])));
  };

  const startRun = (mode: TailorMode): void => {
    if (!cvId || isPending) return;
    if (progress?.problem) clearFailures();
    void sendRequest({ action: 'tailor', runId: newId(), cvId, mode }, (problem) =>
      notifyRunResult(cvId, problem),
    );
  };

  return {
    runs: allRuns.state === 'ready' ? { state: 'ready', value: runs } : allRuns,
    progress,
    startRun,
    cancelRun,
    clearFailures,
  };
}
