import type { Status, StatusEvent } from '../../types/application.types';
import { compareText } from '../../utils/text';
import { formatStatus } from './statuses';
import { sortByRecording } from './sortByRecording';
import { getMoveKind } from './statusMoves';

export interface TimelineEntry {
  id: string;
  label: string;
  date: string;
  note?: string;
  /** The move chosen last, which need not be the one dated last. */
  isCurrent: boolean;
}

/** Returns the move that gave the application its `status`. */
export function findCurrentEvent(
  events: readonly StatusEvent[],
  status: Status,
): StatusEvent | undefined {
  return sortByRecording(events).findLast(({ to }) => to === status);
}

export function getEventLabel({ from, to, outcome }: StatusEvent): string {
  const label = formatStatus(to, outcome);
  const kind = from && getMoveKind({ status: from, previousStatus: to }, to);
  if (kind === 'reopen') return `Reopened to ${label}`;
  return kind === 'backward' ? `Back to ${label}` : label;
}

/** Oldest first, by the day each move happened. */
export function buildTimeline(events: readonly StatusEvent[], status: Status): TimelineEntry[] {
  const current = findCurrentEvent(events, status);
  return sortByRecording(events)
    .sort((a, b) => compareText(a.date, b.date))
    .map((event) => ({
      id: event.id,
      label: getEventLabel(event),
      date: event.date,
      note: event.note,
      isCurrent: event === current,
    }));
}
