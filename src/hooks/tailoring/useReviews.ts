import { collections } from '../../domain/records/collections';
import { createReview, type Review } from '../../domain/tailoring/review';
import type { CvSection } from '../../types/cv.types';
import type { Loadable } from '../../types/records.types';
import type { TailorRun } from '../../types/tailoring.types';
import { useRecordLists } from '../useRecords';

/** Each run with its cards. */
export function useReviews(
  sections: readonly CvSection[],
  runs: readonly TailorRun[],
): Loadable<Review[]> {
  const lists = useRecordLists(runs.map(({ id }) => collections.suggestions(id)));
  if (lists.state !== 'ready') return lists;
  return {
    state: 'ready',
    value: runs.map((run, index) => createReview(sections, run, lists.value[index] ?? [])),
  };
}
