import type { StoredCareer } from '../../domain/importing/career/preview/careerPreview';
import { allLoaded } from '../../domain/records/loadables';
import { MAIN, collections } from '../../domain/records/collections';
import type { Loadable } from '../../types/records.types';
import { useRecord, useRecords } from '../useRecords';

export function useStoredCareer(): Loadable<StoredCareer> {
  return allLoaded({
    profile: useRecord(collections.profile, MAIN),
    evidence: useRecords(collections.evidence),
  });
}
