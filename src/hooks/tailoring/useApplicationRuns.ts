import { collections } from '../../domain/records/collections';
import { buildRunDeletion } from '../../domain/tailoring/runRemoval';
import type { AiFailure } from '../../types/ai.types';
import type { TailorRun } from '../../types/tailoring.types';
import { useRecords } from '../useRecords';
import { useSave } from '../useSave';

interface ApplicationRuns {
  pendingRun: TailorRun | undefined;
  /** Why the last run that was to create a CV did not. */
  failure: AiFailure | undefined;
  deleteFailedRuns: () => void;
}

/** The tailor runs of an application, including those for a CV that does not exist yet. */
export function useApplicationRuns(applicationId: string): ApplicationRuns {
  const { save } = useSave();
  const runs =
    useRecords(collections.tailorRuns).value?.filter(
      (run) => run.job === 'tailor' && run.applicationId === applicationId,
    ) ?? [];
  const failedRuns = runs.filter(({ state, copy }) => state === 'failed' && copy);
  return {
    pendingRun: runs.find(({ state }) => state === 'pending'),
    failure: failedRuns[0]?.failure,
    deleteFailedRuns: () => {
      if (failedRuns.length > 0)
        void save(
          failedRuns.flatMap((run) => buildRunDeletion(run, [])),
          { isOptimistic: true },
        );
    },
  };
}
