import type { Status, StatusEvent } from '@/types/application.types';
import { getStatusRank, STAGES } from '../../applications/stages';
import type { RowReading } from './rows/readRows';
import type { TimelineStep } from './tracker';

const BORROWED_DATE = 'The file gave no date for this, so it has the last one known.';

/** A millisecond apart, so that what is saved together keeps its order. */
export function getInstantAfter(start: Date, milliseconds: number): string {
  return new Date(start.getTime() + milliseconds).toISOString();
}

export function getTimelineSteps(
  { application, isDateBorrowed }: RowReading,
  statusDate: string,
): TimelineStep[] {
  const { status, outcome, statusNote, timeline, addedDate, appliedDate } = application;
  const note = [statusNote, isDateBorrowed && BORROWED_DATE].filter(Boolean).join(' ') || undefined;
  const current = { to: status, outcome, date: statusDate, note };
  if (timeline) {
    const last = timeline.at(-1);
    return last?.to === status && last.outcome === outcome ? timeline : [...timeline, current];
  }

  // A row added to a sheet after applying was never at the Saved stage.
  const wasSaved = addedDate !== undefined && addedDate < (appliedDate ?? statusDate);
  const steps: TimelineStep[] = [
    ...(wasSaved ? [{ to: 'saved' as const, date: addedDate }] : []),
    ...STAGES.flatMap(({ status: to, field }) => {
      const date = application[field];
      return date ? { to, date } : [];
    }),
  ];
  return [...steps.filter(({ to }) => getStatusRank(to) < getStatusRank(status)), current];
}

/** `from` is the status before the first of `steps`. */
export function createEvents(
  steps: readonly TimelineStep[],
  importTime: Date,
  { from, idPrefix }: { from?: Status; idPrefix: string },
): StatusEvent[] {
  return steps.map((step, index) => ({
    ...step,
    id: `${idPrefix}-${index}`,
    from: steps[index - 1]?.to ?? from,
    at: getInstantAfter(importTime, index - steps.length),
  }));
}
