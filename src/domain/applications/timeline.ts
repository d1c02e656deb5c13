import type { Status, StatusEvent } from '../../types/application.types';
import { compareText } from './compareText';
import { rankOf } from './stages';
import { standingLabel } from './statuses';
import { moveKind } from './statusMoves';

export interface TimelineEntry {
  id: string;
  label: string;
  date: string;
  note?: string;
  /** The move chosen last, which need not be the one dated last. */
  isCurrent: boolean;
}

export function byRecording(a: StatusEvent, b: StatusEvent): number {
  return compareText(a.at, b.at) || rankOf(a.to) - rankOf(b.to);
}

function labelOf({ from, to, outcome }: StatusEvent): string {
  const label = standingLabel(to, outcome);
  const kind = from && moveKind({ status: from, previousStatus: to }, to);
  if (kind === 'reopen') return `Reopened to ${label}`;
  return kind === 'backward' ? `Back to ${label}` : label;
}

/** Oldest first, by the day each move happened. */
export function timelineOf(events: readonly StatusEvent[], status: Status): TimelineEntry[] {
  const recorded = [...events].sort(byRecording);
  const current = recorded.findLast(({ to }) => to === status);
  return recorded
    .sort((a, b) => compareText(a.date, b.date) || byRecording(a, b))
    .map((event) => ({
      id: event.id,
      label: labelOf(event),
      date: event.date,
      note: event.note,
      isCurrent: event === current,
    }));
}
