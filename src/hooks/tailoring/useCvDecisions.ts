import { useCallback } from 'react';
import { collections } from '../../domain/records/collections';
import { createReviewedCv, type ReviewedDocument } from '../../domain/tailoring/decisions';
import { getVersionChanges } from '../../sync/cvVersions';
import { readRecord } from '../../sync/records';
import type { Cv } from '../../types/cv.types';
import { useDecisions, type Decisions } from './useDecisions';

function createVersionedDocument(cv: Cv): ReviewedDocument {
  return {
    ...createReviewedCv(cv),
    buildVersionChanges: () => getVersionChanges(cv, 'suggestions'),
  };
}

export function useCvDecisions(cv: Cv): { document: ReviewedDocument; decisions: Decisions } {
  const { id } = cv;
  const readDocument = useCallback(async () => {
    const currentCv = await readRecord(collections.cvs, id);
    return currentCv && createVersionedDocument(currentCv);
  }, [id]);
  return { document: createVersionedDocument(cv), decisions: useDecisions(readDocument) };
}
