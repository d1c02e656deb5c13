import type { AnswerState, Coverage } from '../../types/fit.types';

export const COVERAGE_LABELS: Record<Coverage, string> = {
  covered: 'Covered',
  partial: 'Partial',
  none: 'No evidence found',
};

export const ANSWER_LABELS: Record<AnswerState, string> = {
  confirmed: 'Confirmed by you',
  gap: 'A real gap',
  notApplicable: 'Doesn’t apply',
};
