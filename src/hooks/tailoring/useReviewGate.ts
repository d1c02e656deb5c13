import { router } from 'expo-router';
import { collections } from '../../domain/records/collections';
import { allLoaded } from '../../domain/records/loadables';
import {
  getExportBlockReason,
  getReviewStatus,
  type ReviewStatus,
} from '../../domain/tailoring/reviewStatus';
import { useIsComplete, useRecord } from '../useRecords';
import { useReviews } from './useReviews';
import { useTailorRuns } from './useTailorRuns';

interface ReviewGate {
  /** Whether export is allowed. False until the server has sent the runs. */
  open: boolean;
  /** Why export is blocked. `undefined` while the runs are loading. */
  reason?: string;
  /** `undefined` until the runs and their suggestions have loaded. */
  status?: ReviewStatus;
  /** Opens the review, scrolled to its first undecided card. */
  showUndecided: () => void;
}

const LOAD_FAILURE = 'This CV’s suggestions could not be checked.';

/** Blocks export until every suggestion for `cvId` is decided. Open when `cvId` is undefined. */
export function useReviewGate(cvId: string | undefined): ReviewGate {
  const { runs, progress } = useTailorRuns(cvId);
  const readyRuns = runs.value?.filter(({ state }) => state === 'ready') ?? [];
  // The CV's text is read only if there is something to review.
  const cv = useRecord(collections.cvs, readyRuns.length > 0 ? cvId : undefined);
  const reviews = useReviews(cv.value?.sections ?? [], readyRuns);
  const loaded = allLoaded({ cv, runs, reviews });
  // The offline cache may lack a run that was started on another device.
  const areRunsLive = useIsComplete(cvId ? collections.tailorRuns : undefined);
  // The parameter changes on every call, so that a repeated call scrolls again.
  const showUndecided = (): void => router.navigate(`/cvs/${cvId}/review?undecided=${Date.now()}`);

  if (loaded.state === 'failed') return { open: false, reason: LOAD_FAILURE, showUndecided };
  if (loaded.state !== 'ready') return { open: false, showUndecided };

  const status = getReviewStatus({
    runCount: loaded.value.runs.length,
    undecidedCount: loaded.value.reviews.flatMap(({ undecided }) => undecided).length,
    progress,
  });
  const reason = getExportBlockReason(status);
  return { open: reason === undefined && areRunsLive, reason, status, showUndecided };
}
