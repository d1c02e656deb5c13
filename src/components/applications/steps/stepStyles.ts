import type { NextStep } from '@/domain/applications/nextSteps';
import { isDue } from '@/domain/applications/stepWording';
import type { Tone } from '@/styles/theme';

const ICONS: Record<NextStep['kind'], string> = {
  deadline: 'calendar-alert',
  interview: 'calendar-clock',
  followUp: 'bell-outline',
  offerReply: 'trophy-outline',
  debrief: 'note-text-outline',
  silence: 'timer-sand',
};

export function getStepStyle(step: NextStep, today: string): { icon: string; tone: Tone } {
  if (step.kind === 'debrief') return { icon: ICONS.debrief, tone: 'primary' };
  return { icon: ICONS[step.kind], tone: isDue(step, today) ? 'warning' : 'neutral' };
}
