import { useCallback } from 'react';
import { collections } from '../../domain/records/collections';
import { createReviewedCv } from '../../domain/tailoring/decisions';
import { readRecord } from '../../sync/records';
import { useDecisions, type Decisions } from './useDecisions';

export function useCvDecisions(cvId: string): Decisions {
  return useDecisions(
    useCallback(async () => {
      const cv = await readRecord(collections.cvs, cvId);
      return cv && createReviewedCv(cv);
    }, [cvId]),
  );
}
