import type { JobName } from '../../types/ai.types';
import type { TailorRun } from '../../types/tailoring.types';
import { countOf } from '../../utils/text';
import type { ReviewStatus } from './reviewStatus';
import { selectRuns } from './runProgress';

export interface ReviewSubjects {
  cvId?: string;
  /** Stands for that application's letter. */
  applicationId?: string;
}

/** Keeps the ids of the documents that have a ready run, and so may have undecided suggestions. */
export function selectReadySubjects(
  runs: readonly TailorRun[],
  { cvId, applicationId }: ReviewSubjects,
): ReviewSubjects {
  const hasReadyRun = (job: JobName, subjectId: string | undefined): boolean =>
    selectRuns(runs, job, subjectId).some(({ state }) => state === 'ready');
  return {
    cvId: hasReadyRun('tailor', cvId) ? cvId : undefined,
    applicationId: hasReadyRun('improveLetter', applicationId) ? applicationId : undefined,
  };
}

/** `3 suggestions waiting`, over all of `statuses`. Undefined if none is undecided. */
export function describeWaitingSuggestions(
  statuses: readonly (ReviewStatus | undefined)[],
): string | undefined {
  const count = statuses.reduce(
    (sum, status) => sum + (status?.state === 'undecided' ? status.undecidedCount : 0),
    0,
  );
  return count > 0 ? `${countOf(count, 'suggestion')} waiting` : undefined;
}
