import { useCallback } from 'react';
import { createReviewedLetter } from '../../domain/letter/letterSections';
import { collections, MAIN } from '../../domain/records/collections';
import { readRecord } from '../../sync/records';
import { useDecisions, type Decisions } from '../tailoring/useDecisions';

export function useLetterDecisions(applicationId: string): Decisions {
  const readDocument = useCallback(async () => {
    const letter = await readRecord(collections.letter(applicationId), MAIN);
    return letter && createReviewedLetter(applicationId, letter);
  }, [applicationId]);
  return useDecisions(readDocument);
}
