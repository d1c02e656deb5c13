import type { Interview } from '../../types/application.types';
import { dateOf, daysBetween, formatDay } from '../../utils/days';
import { isWebLink } from '../../utils/links';
import { countOf, joinDetails } from '../../utils/text';
import { formatLinkHost } from './linkLabels';
import { canBeOverdue, type NextStep } from './nextSteps';

const RELATIVE_DAY_LABELS: Record<number, string> = {
  [-1]: 'yesterday',
  0: 'today',
  1: 'tomorrow',
};
const WEEKDAY_ABBREVIATIONS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
/** A date within this many days of today shows its weekday instead of its year. */
const SHORT_FORMAT_RANGE_DAYS = 90;

function formatStepDate(date: string, dayOffset: number): string {
  if (Math.abs(dayOffset) > SHORT_FORMAT_RANGE_DAYS) return formatDay(date);
  const [dayOfMonth, month] = formatDay(date).split(' ');
  return [WEEKDAY_ABBREVIATIONS[dateOf(date).getDay()], dayOfMonth, month].join(' ');
}

/** `Interview tomorrow at 14:30`, `Apply by Mon 1 Mar`, `No news for 16 days`. */
export function describeStep({ kind, date, interview }: NextStep, today: string): string {
  const dayOffset = daysBetween(today, date);
  const relativeLabel = RELATIVE_DAY_LABELS[dayOffset];
  const dateLabel = relativeLabel ?? formatStepDate(date, dayOffset);
  const datePhrase = relativeLabel ?? `on ${dateLabel}`;
  switch (kind) {
    case 'deadline':
      return dayOffset < 0 ? `Deadline passed ${datePhrase}` : `Apply by ${dateLabel}`;
    case 'interview':
      return interview?.time
        ? `Interview ${datePhrase} at ${interview.time}`
        : `Interview ${datePhrase}`;
    case 'followUp':
      return dayOffset < 0 ? `Follow-up due since ${dateLabel}` : `Follow up ${datePhrase}`;
    case 'offerReply':
      return dayOffset < 0
        ? `Offer reply due since ${dateLabel}`
        : `Reply to offer by ${dateLabel}`;
    case 'debrief':
      return 'How did the interview go?';
    case 'silence':
      return `No news for ${countOf(-dayOffset, 'day')}`;
  }
}

/** `Second round · With Tom Okafor`, with the location on a second line. */
export function describeInterview({ round, people, place }: Interview): string {
  const location = place && isWebLink(place) ? formatLinkHost(place) : place;
  const summary = joinDetails(round, people && `With ${people}`);
  return [summary, location].filter(Boolean).join('\n');
}

export function isDue(step: NextStep, today: string): boolean {
  return canBeOverdue(step) ? step.date <= today : step.kind !== 'debrief' && step.date === today;
}
