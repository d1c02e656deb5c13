import type { Tone } from '../../styles/theme';
import type { Coverage } from '../../types/fit.types';

export const COVERAGE_LOOKS: Record<Coverage, { icon: string; tone: Tone }> = {
  covered: { icon: 'check-circle', tone: 'success' },
  partial: { icon: 'circle-half-full', tone: 'warning' },
  none: { icon: 'circle-outline', tone: 'neutral' },
};
