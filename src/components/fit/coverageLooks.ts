import type { Tone } from '../../styles/theme';
import type { AnswerState, Coverage } from '../../types/fit.types';

export const COVERAGE_LOOKS: Record<Coverage, { icon: string; tone: Tone }> = {
  covered: { icon: 'check-circle', tone: 'success' },
  partial: { icon: 'circle-half-full', tone: 'warning' },
  none: { icon: 'circle-outline', tone: 'neutral' },
};

export const ANSWER_LOOKS: Record<AnswerState, { icon: string; tone: Tone }> = {
  confirmed: { icon: 'check-decagram', tone: 'success' },
  gap: { icon: 'puzzle-outline', tone: 'info' },
  notApplicable: { icon: 'minus-circle-outline', tone: 'neutral' },
};
