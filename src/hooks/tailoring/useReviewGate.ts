import { router } from 'expo-router';
import { allLoaded } from '../../domain/records/loadables';
import { shelves } from '../../domain/records/shelves';
import { countOf } from '../../utils/text';
import { useRecord } from '../useRecords';
import { useReviews } from './useReviews';
import { useTailorRuns } from './useTailorRuns';

interface ReviewGate {
  /** Export may go ahead only when this is true. It is false while the runs are still loading. */
  open: boolean;
  /** Why export is blocked, once that is known. */
  reason?: string;
  /** There is a run to look at, decided or not. */
  hasRuns: boolean;
  /** Opens the review at its first undecided card, highlighted. */
  showUndecided: () => void;
}

/** Whether every suggestion for a CV is decided. With no CV, as for a letter, the gate is open. */
export function useReviewGate(cvId: string | undefined): ReviewGate {
  const cv = useRecord(cvId ? shelves.cvs : undefined, cvId);
  const { runs, pending } = useTailorRuns(cvId);
  const reviews = useReviews(
    cv.value?.sections ?? [],
    runs.value?.filter(({ state }) => state === 'ready') ?? [],
  );
  const { state } = allLoaded({ cv, runs, reviews });
  const undecided = reviews.value?.flatMap((review) => review.undecided).length ?? 0;

  let reason: string | undefined;
  if (undecided > 0) reason = `Decide ${countOf(undecided, 'suggestion')} before you export.`;
  else if (pending) reason = 'Suggestions are on their way. Decide them before you export.';
  else if (state === 'failed') reason = 'This CV’s suggestions could not be checked.';

  return {
    open: state === 'ready' && reason === undefined,
    reason,
    hasRuns: pending || Boolean(runs.value?.length),
    // A new value each time, so that asking twice scrolls twice.
    showUndecided: () => router.navigate(`/cvs/${cvId}/review?undecided=${Date.now()}`),
  };
}
