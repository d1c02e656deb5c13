import { collections } from '../../domain/records/collections';
import { watchCollection } from '../../sync/records';
import type { Cv } from '../../types/cv.types';
import type { Loadable } from '../../types/records.types';
import { useHasUnsavedEdits } from '../autosave/useAutosave';
import { useRecord } from '../useRecords';

export function useCv(id: string | undefined): Loadable<Cv | undefined> {
  return useRecord(collections.cvs, id);
}

export function useHasUnsavedCvEdits(id: string): boolean {
  return useHasUnsavedEdits(collections.cvs, id);
}

/** Starts reading a CV before its screen is rendered. The subscription ends when it is idle. */
export function prefetchCv(id: string): void {
  const unsubscribe = watchCollection({ ...collections.cvs, onlyId: id });
  unsubscribe();
}
