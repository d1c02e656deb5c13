import { collections } from '../../domain/records/collections';
import type { Cv, CvSummary } from '../../types/cv.types';
import type { Loadable } from '../../types/records.types';
import { useRecord, useRecords } from '../useRecords';

export function useCv(id: string | undefined): Loadable<Cv | undefined> {
  return useRecord(collections.cvs, id);
}

export function useCvSummaries(): Loadable<CvSummary[]> {
  return useRecords(collections.cvSummaries);
}
