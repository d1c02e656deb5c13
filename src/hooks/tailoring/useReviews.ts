import { useEffect, useEffectEvent } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { shelfKey, shelves } from '../../domain/records/shelves';
import { reviewOf, type Review } from '../../domain/tailoring/review';
import { useRecordsStore } from '../../store/recordsStore';
import { retryFailedShelves, watchShelf } from '../../sync/records';
import type { CvSection } from '../../types/cv.types';
import type { Loadable } from '../../types/records.types';
import type { Suggestion, TailorRun } from '../../types/tailoring.types';
import { useOffline } from '../useOffline';

/** Each run with its cards. The runs vary in number, so `useRecords` cannot read their shelves. */
export function useReviews(
  sections: readonly CvSection[],
  runs: readonly TailorRun[],
): Loadable<Review[]> {
  const offline = useOffline();
  const wanted = runs.map(({ id }) => shelves.suggestions(id));
  const wantedKey = wanted.map(shelfKey).join();
  const watchAll = useEffectEvent(() => wanted.map(watchShelf));
  useEffect(() => {
    const stops = watchAll();
    return () => stops.forEach((stop) => stop());
  }, [wantedKey]);
  const states = useRecordsStore(useShallow((all) => wanted.map((shelf) => all[shelfKey(shelf)])));

  const reviews: Review[] = [];
  for (const [index, run] of runs.entries()) {
    const { records, failed, mirrorRead } = states[index] ?? {};
    if (failed) return { state: 'failed', retry: retryFailedShelves };
    if (!records) return { state: offline && mirrorRead ? 'unavailable' : 'loading' };
    // Whatever is stored under a shelf's key has passed that shelf's schema.
    reviews.push(reviewOf({ sections }, run, records as Suggestion[]));
  }
  return { state: 'ready', value: reviews };
}
