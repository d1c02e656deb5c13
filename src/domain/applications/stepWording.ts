import { daysBetween, formatDay } from '../../utils/days';
import { countOf } from '../../utils/text';
import type { NextStep } from './nextSteps';

const NEAR_DAYS: Record<number, string> = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };

/** `Interview tomorrow at 14:30`, `Apply by 1 Mar 2027`, `No news for 16 days`. */
export function describeStep({ kind, date, interview }: NextStep, today: string): string {
  const daysAway = daysBetween(today, date);
  const near = NEAR_DAYS[daysAway];
  const day = near ?? formatDay(date);
  const onDay = near ?? `on ${day}`;
  switch (kind) {
    case 'deadline':
      return daysAway < 0 ? `Deadline passed ${onDay}` : `Apply by ${day}`;
    case 'interview':
      return interview?.time ? `Interview ${onDay} at ${interview.time}` : `Interview ${onDay}`;
    case 'followUp':
      return daysAway < 0 ? `Follow-up due since ${day}` : `Follow up ${onDay}`;
    case 'silence':
      return `No news for ${countOf(-daysAway, 'day')}`;
  }
}

export function isDue({ kind, date }: NextStep, today: string): boolean {
  return date === today || (kind === 'followUp' && date < today);
}
