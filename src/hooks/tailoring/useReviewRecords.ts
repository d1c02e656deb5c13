import { allLoaded } from '../../domain/records/loadables';
import { MAIN, collections } from '../../domain/records/collections';
import type { Cv } from '../../types/cv.types';
import type { Profile } from '../../types/profile.types';
import type { Loadable } from '../../types/records.types';
import { useRecord, useRecords } from '../useRecords';

export interface ReviewRecords {
  cv: Cv;
  profile: Profile | undefined;
}

export function useReviewRecords(cvId: string): Loadable<ReviewRecords | undefined> {
  const loaded = allLoaded({
    cv: useRecord(collections.cvs, cvId),
    profile: useRecord(collections.profile, MAIN),
    runs: useRecords(collections.tailorRuns),
  });
  if (loaded.state !== 'ready') return loaded;
  const { cv, profile } = loaded.value;
  return { state: 'ready', value: cv && { cv, profile } };
}
