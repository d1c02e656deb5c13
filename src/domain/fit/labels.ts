import type { Coverage } from '../../types/fit.types';

export const COVERAGE_LABELS: Record<Coverage, string> = {
  covered: 'Covered',
  partial: 'Partial',
  none: 'No evidence found',
};
