import { useDeferredValue, useMemo } from 'react';
import { findCommonGaps, type Gap } from '../../domain/fit/commonGaps';
import type { Evidence } from '../../types/evidence.types';
import { useApplications } from '../applications/useApplication';
import { useFitAnswers } from './useFitAnswers';

/** Returns undefined on the first render: it reads every open application, so it is deferred. */
export function useCommonGaps(evidence: readonly Evidence[]): Gap[] | undefined {
  const applications = useDeferredValue(useApplications().value ?? null, null);
  const answerRecords = useFitAnswers().value;
  return useMemo(
    () =>
      applications && answerRecords
        ? findCommonGaps(applications, evidence, answerRecords)
        : undefined,
    [applications, evidence, answerRecords],
  );
}
