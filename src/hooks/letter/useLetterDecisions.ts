import { useCallback } from 'react';
import { readReviewedLetter } from '../../sync/reviewRecords';
import { useDecisions, type Decisions } from '../tailoring/useDecisions';

export function useLetterDecisions(applicationId: string): Decisions {
  const readDocument = useCallback(() => readReviewedLetter(applicationId), [applicationId]);
  return useDecisions(readDocument);
}
