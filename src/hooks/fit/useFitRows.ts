import { useMemo } from 'react';
import { assessFit, type FitRow, type FitSubject } from '../../domain/fit/assessFit';
import type { Evidence } from '../../types/evidence.types';
import type { FitAnswers } from '../../types/fit.types';
import { useFitAnswers } from './useFitAnswers';

const NO_ANSWERS: FitAnswers[] = [];

/** Returns the fit result of `application`. It holds no answers until `useFitAnswers` is ready. */
export function useFitRows(
  application: FitSubject | undefined,
  evidence: readonly Evidence[],
): FitRow[] {
  const answerRecords = useFitAnswers().value ?? NO_ANSWERS;
  return useMemo(
    () => (application ? assessFit(application, evidence, answerRecords) : []),
    [application, evidence, answerRecords],
  );
}
