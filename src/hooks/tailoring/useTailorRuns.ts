import { shelves } from '../../domain/records/shelves';
import { runsOf } from '../../domain/tailoring/review';
import { runProgress, type RunProgress } from '../../domain/tailoring/runProgress';
import { newId } from '../../services/device/newId';
import type { TailorMode } from '../../types/ai.types';
import type { Loadable } from '../../types/records.types';
import type { TailorRun } from '../../types/tailoring.types';
import { useRecords } from '../useRecords';
import { useAiRequest } from './useAiRequest';
import { useOverdueRuns } from './useOverdueRuns';

export interface TailorRuns {
  /** Newest first. */
  runs: Loadable<TailorRun[]>;
  progress: RunProgress | undefined;
  pending: boolean;
  start: (mode: TailorMode) => void;
  cancel: (runId: string) => Promise<void>;
  forgetRequest: () => void;
}

export function useTailorRuns(cvId: string | undefined): TailorRuns {
  const all = useRecords(cvId ? shelves.tailorRuns : undefined);
  const { sent, send, cancel, forget } = useAiRequest(`cvs/${cvId}`);
  useOverdueRuns(all.value);

  const own = runsOf(all.value ?? [], cvId);
  const progress = runProgress(own, sent);
  const pending = progress !== undefined && !progress.problem;
  return {
    runs: all.state === 'ready' ? { state: 'ready', value: own } : all,
    progress,
    pending,
    cancel,
    forgetRequest: forget,
    start: (mode) => {
      if (cvId && !pending) void send({ action: 'tailor', runId: newId(), cvId, mode });
    },
  };
}
