import type { StoredCareer } from '../../domain/importing/career/preview/careerPreview';
import { allLoaded } from '../../domain/records/loadables';
import { MAIN, shelves } from '../../domain/records/shelves';
import type { Loadable } from '../../types/records.types';
import { useRecord, useRecords } from '../useRecords';

export function useStoredCareer(): Loadable<StoredCareer> {
  return allLoaded({
    profile: useRecord(shelves.profile, MAIN),
    evidence: useRecords(shelves.evidence),
  });
}
