import { router } from 'expo-router';
import { getLetterSections } from '../../domain/letter/letterSections';
import { collections } from '../../domain/records/collections';
import { allLoaded } from '../../domain/records/loadables';
import {
  getExportBlockReason,
  getReviewStatus,
  type ReviewStatus,
} from '../../domain/tailoring/reviewStatus';
import type { ReviewedJob } from '../../types/ai.types';
import { useCv } from '../cv/useCv';
import { useLetter } from '../letter/useLetter';
import { useIsComplete } from '../useRecords';
import { getReviewPath } from './runNotifications';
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

const LOAD_FAILURE = 'The AI suggestions could not be checked.';

/** Blocks export until every suggestion for a document is decided. Open without a `subjectId`. */
export function useReviewGate(
  subjectId: string | undefined,
  job: ReviewedJob = 'tailor',
): ReviewGate {
  const { runs, progress } = useTailorRuns(subjectId, job);
  const readyRuns = runs.value?.filter(({ state }) => state === 'ready') ?? [];
  // The text is read only if there is something to review.
  const reviewedId = readyRuns.length > 0 ? subjectId : undefined;
  const cv = useCv(job === 'tailor' ? reviewedId : undefined);
  const letter = useLetter(job === 'improveLetter' ? reviewedId : undefined);
  const sections = cv.value?.sections ?? getLetterSections(letter.value?.lines ?? []);
  const reviews = useReviews(sections, readyRuns);
  const loaded = allLoaded({ cv, letter, runs, reviews });
  // The offline cache may lack a run that was started on another device.
  const areRunsLive = useIsComplete(subjectId ? collections.tailorRuns : undefined);
  // The parameter changes on every call, so that a repeated call scrolls again.
  const showUndecided = (): void => {
    if (subjectId) router.navigate(`${getReviewPath(subjectId, job)}?undecided=${Date.now()}`);
  };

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
