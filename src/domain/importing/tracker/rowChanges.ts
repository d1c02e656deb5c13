import type { Status, StatusEvent } from '@/types/application.types';
import type { Change } from '@/types/records.types';
import { dateOf } from '@/utils/days';
import { newApplicationChanges } from '../../applications/newApplication';
import { rankOf } from '../../applications/stages';
import { createRecord, insertRecord } from '../../records/changes';
import { MAIN, collections } from '../../records/collections';
import type { PreviewRow } from './previewRows';
import type { TimelineStep } from './tracker';

const BORROWED_DATE = 'The file gave no date for this, so it has the last one known.';

/** A millisecond apart, so that what is saved together keeps its order. */
function instantAfter(start: Date, milliseconds: number): string {
  return new Date(start.getTime() + milliseconds).toISOString();
}

function stepsOf({ application, isDateBorrowed }: PreviewRow, statusDate: string): TimelineStep[] {
  const { status, outcome, statusNote, timeline } = application;
  const note = [statusNote, isDateBorrowed && BORROWED_DATE].filter(Boolean).join(' ') || undefined;
  const current = { to: status, outcome, date: statusDate, note };
  if (timeline) {
    const last = timeline.at(-1);
    return last?.to === status && last.outcome === outcome ? timeline : [...timeline, current];
  }

  const stageDates: [Status, string | undefined][] = [
    ['saved', application.addedDate],
    ['applied', application.appliedDate],
    ['interviewing', application.interviewingDate],
    ['offer', application.offerDate],
  ];
  const steps = stageDates.flatMap(([to, date]) => (date ? { to, date } : []));
  // A row added to a sheet after applying was never at the Saved stage.
  const earlier = steps.filter(
    ({ to, date }) =>
      rankOf(to) < rankOf(status) &&
      (to !== 'saved' || date < (application.appliedDate ?? statusDate)),
  );
  return [...earlier, { ...current, ...steps.find(({ to }) => to === status && to === 'applied') }];
}

/** The writes that store `row` as an application with its posting, timeline, notes and letter. */
export function buildRowChanges(row: PreviewRow, importTime: Date): Change[] {
  const { id } = row;
  const { statusDate, notes, letter, addedDate, statusNote, timeline, ...fields } = row.application;
  if (!statusDate) return [];

  const events = stepsOf(row, statusDate).map((step, index, steps): StatusEvent => ({
    ...step,
    id: `imported-${index}`,
    from: steps[index - 1]?.to,
    at: instantAfter(importTime, index - steps.length),
  }));
  const noteChanges = notes.map(({ text, date }, index) => {
    const createdAt = instantAfter(date ? dateOf(date) : importTime, index);
    return insertRecord(
      collections.notes(id),
      createRecord(`imported-${index}`, { text }, createdAt),
    );
  });
  return [
    ...newApplicationChanges(id, { ...fields, statusDate }, events),
    ...noteChanges,
    ...(letter ? [insertRecord(collections.letter(id), createRecord(MAIN, letter))] : []),
  ];
}
