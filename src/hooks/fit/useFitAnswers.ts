import { collections } from '../../domain/records/collections';
import type { FitAnswers } from '../../types/fit.types';
import type { Loadable } from '../../types/records.types';
import { useRecords } from '../useRecords';

export function useFitAnswers(): Loadable<FitAnswers[]> {
  return useRecords(collections.fitAnswers);
}
