import { useEffect, useEffectEvent } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { getCollectionKey, collections } from '../../domain/records/collections';
import { reviewOf, type Review } from '../../domain/tailoring/review';
import { useRecordsStore } from '../../store/recordsStore';
import { retryFailedCollections, watchCollection } from '../../sync/records';
import type { CvSection } from '../../types/cv.types';
import type { Loadable } from '../../types/records.types';
import type { Suggestion, TailorRun } from '../../types/tailoring.types';
import { useOffline } from '../useOffline';

/** Each run with its cards. The runs vary in number, so `useRecords` cannot read their collections. */
export function useReviews(
  sections: readonly CvSection[],
  runs: readonly TailorRun[],
): Loadable<Review[]> {
  const offline = useOffline();
  const wanted = runs.map(({ id }) => collections.suggestions(id));
  const wantedKey = wanted.map(getCollectionKey).join();
  const watchAll = useEffectEvent(() => wanted.map(watchCollection));
  useEffect(() => {
    const stops = watchAll();
    return () => stops.forEach((stop) => stop());
  }, [wantedKey]);
  const states = useRecordsStore(
    useShallow((all) => wanted.map((collection) => all[getCollectionKey(collection)])),
  );

  const reviews: Review[] = [];
  for (const [index, run] of runs.entries()) {
    const { records, failed, mirrorRead } = states[index] ?? {};
    if (failed) return { state: 'failed', retry: retryFailedCollections };
    if (!records) return { state: offline && mirrorRead ? 'unavailable' : 'loading' };
    // Whatever is stored under a collection's key has passed that collection's schema.
    reviews.push(reviewOf({ sections }, run, records as Suggestion[]));
  }
  return { state: 'ready', value: reviews };
}
