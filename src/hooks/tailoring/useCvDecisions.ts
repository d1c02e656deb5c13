import { useCallback } from 'react';
import type { ReviewedDocument } from '../../domain/tailoring/decisions';
import { createVersionedDocument, readReviewedCv } from '../../sync/reviewRecords';
import type { Cv } from '../../types/cv.types';
import { useDecisions, type Decisions } from './useDecisions';

export function useCvDecisions(cv: Cv): { document: ReviewedDocument; decisions: Decisions } {
  const { id } = cv;
  const readDocument = useCallback(() => readReviewedCv(id), [id]);
  return { document: createVersionedDocument(cv), decisions: useDecisions(readDocument) };
}
