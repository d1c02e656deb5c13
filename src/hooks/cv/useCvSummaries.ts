import { collections } from '../../domain/records/collections';
import type { CvSummary } from '../../types/cv.types';
import type { Loadable } from '../../types/records.types';
import { useRecord, useRecords } from '../useRecords';

export function useCvSummaries(): Loadable<CvSummary[]> {
  return useRecords(collections.cvSummaries);
}

/** Reads only the summary with `cvId`, however many CVs the account has. */
export function useCvSummary(cvId: string | undefined): Loadable<CvSummary | undefined> {
  return useRecord(cvId ? { ...collections.cvSummaries, onlyId: cvId } : undefined, cvId);
}
