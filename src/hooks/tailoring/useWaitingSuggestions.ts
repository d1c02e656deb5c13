import { collections } from '../../domain/records/collections';
import {
  describeWaitingSuggestions,
  selectReadySubjects,
  type ReviewSubjects,
} from '../../domain/tailoring/waitingSuggestions';
import { useRecords } from '../useRecords';
import { useReviewGate } from './useReviewGate';

/** Reads only the account's list of runs. */
export function useReadySubjects(subjects: ReviewSubjects): ReviewSubjects {
  return selectReadySubjects(useRecords(collections.tailorRuns).value ?? [], subjects);
}

/** Reads each document with its suggestions, so pass it the result of `useReadySubjects`. */
export function useWaitingLabel({ cvId, applicationId }: ReviewSubjects): string | undefined {
  return describeWaitingSuggestions([
    useReviewGate(cvId).status,
    useReviewGate(applicationId, 'improveLetter').status,
  ]);
}
