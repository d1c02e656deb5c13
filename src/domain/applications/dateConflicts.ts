// Describes dates that put a timeline out of order. The user may still keep such a date.
import type { Application, StatusEvent } from '../../types/application.types';
import { formatDay } from '../../utils/days';
import { STATUS_LABELS } from './statuses';
import { sortByRecording } from './sortByRecording';

function describeEvent({ to, date }: Pick<StatusEvent, 'to' | 'date'>): string {
  return `${STATUS_LABELS[to]} on ${formatDay(date)}`;
}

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
      ? `the previous move: ${describeEvent({ to: first.status, date: first.statusDate })}`
      : `the previous move of ${conflicting.length} of these applications`;
  return `${formatDay(date)} is before ${previousMove}.`;
}

/** Checks a new `date` for `event` against the moves recorded directly before and after it. */
export function findEventDateConflict(
  events: readonly StatusEvent[],
  event: StatusEvent,
  date: string,
): string | undefined {
  if (date === event.date) return undefined;
  const recordedEvents = sortByRecording(events);
  const index = recordedEvents.findIndex(({ id }) => id === event.id);
  const previous = recordedEvents[index - 1];
  const next = recordedEvents[index + 1];
  if (previous && date < previous.date) {
    return `${formatDay(date)} is before the previous move: ${describeEvent(previous)}.`;
  }
  if (next && date > next.date) {
    return `${formatDay(date)} is after the next move: ${describeEvent(next)}.`;
  }
  return undefined;
}
