// Describes dates that put a timeline out of order. The user may still keep such a date.
import type { Application } from '../../types/application.types';
import { formatDay } from '../../utils/days';
import { STATUS_LABELS } from './statuses';

/** Checks a new move on `date` against the previous move of each of `applications`. */
export function findMoveDateConflict(
  applications: readonly Application[],
  date: string,
): string | undefined {
  const conflicting = applications.filter(({ statusDate }) => date < statusDate);
  const [first] = conflicting;
  if (!first) return undefined;
  const previousMove =
    applications.length === 1
      ? `the previous move: ${STATUS_LABELS[first.status]} on ${formatDay(first.statusDate)}`
      : `the previous move of ${conflicting.length} of these applications`;
  return `${formatDay(date)} is before ${previousMove}.`;
}
