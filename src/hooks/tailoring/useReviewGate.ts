import { router } from 'expo-router';
import { allLoaded } from '../../domain/records/loadables';
import { getCollectionKey, collections } from '../../domain/records/collections';
import {
  getExportBlockReason,
  getReviewStatus,
  type ReviewStatus,
} from '../../domain/tailoring/reviewStatus';
import { useRecordsStore } from '../../store/recordsStore';
import { useRecord } from '../useRecords';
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
  const cv = useRecord(cvId ? collections.cvs : undefined, cvId);
  const { runs, progress } = useTailorRuns(cvId);
  const readyRuns = runs.value?.filter(({ state }) => state === 'ready') ?? [];
  const reviews = useReviews(cv.value?.sections ?? [], readyRuns);
  const loaded = allLoaded({ cv, runs, reviews });
  // The offline mirror may lack a run that was started on another device.
  const areRunsLive = useRecordsStore(
    (store) => store[getCollectionKey(collections.tailorRuns)]?.live === true,
  );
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
  return { open: reason === undefined && (areRunsLive || !cvId), reason, status, showUndecided };
}
