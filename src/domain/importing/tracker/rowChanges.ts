import type { Change } from '@/types/records.types';
import { dateOf } from '@/utils/days';
import { buildNewApplicationChanges } from '../../applications/newApplication';
import { createRecord, insertRecord } from '../../records/changes';
import { MAIN, collections } from '../../records/collections';
import type { RowReading } from './rows/readRows';
import { createEvents, getInstantAfter, getTimelineSteps } from './rowTimeline';
import type { ImportedNote } from './tracker';

const ID_PREFIX = 'imported';

export function buildNoteChanges(
  applicationId: string,
  notes: readonly ImportedNote[],
  importTime: Date,
  idPrefix: string,
): Change[] {
  return notes.map(({ text, date }, index) => {
    const createdAt = getInstantAfter(date ? dateOf(date) : importTime, index);
    return insertRecord(
      collections.notes(applicationId),
      createRecord(`${idPrefix}-${index}`, { text }, createdAt),
    );
  });
}

/** The writes that store `row` as an application with its posting, timeline, notes and letter. */
export function buildRowChanges(row: RowReading, importTime: Date): Change[] {
  const { id } = row;
  const { statusDate, notes, letter, addedDate, statusNote, timeline, ...fields } = row.application;
  if (!statusDate) return [];

  const events = createEvents(getTimelineSteps(row, statusDate), importTime, {
    idPrefix: ID_PREFIX,
  });
  return [
    ...buildNewApplicationChanges(id, { ...fields, statusDate }, events),
    ...buildNoteChanges(id, notes, importTime, ID_PREFIX),
    ...(letter ? [insertRecord(collections.letter(id), createRecord(MAIN, letter))] : []),
  ];
}
