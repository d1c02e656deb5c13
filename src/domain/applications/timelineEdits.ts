import type { Application, StatusEvent } from '../../types/application.types';
import type { Change } from '../../types/records.types';
import { dayOf } from '../../utils/days';
import { deleteRecord, updateRecord } from '../records/changes';
import { collections } from '../records/collections';
import { clearAssumedCopies } from '../sent/markSent';
import { buildFieldChanges } from './edits';
import {
  applyMove,
  buildMoveChanges,
  isSending,
  type Progress,
  type StatusMove,
} from './statusMoves';
import { findCurrentEvent } from './timeline';
import { sortByRecording } from './sortByRecording';

function replayEvents(start: Progress, events: readonly StatusEvent[]): Progress {
  return sortByRecording(events).reduce(applyMove, start);
}

/**
 * Returns only the fields that the edit changes, because an imported application can have stage
 * dates that no event accounts for.
 */
function getChangedProgress(
  application: Application,
  events: readonly StatusEvent[],
  editedEvents: readonly StatusEvent[],
): Partial<Progress> {
  const start: Progress = { status: 'saved', statusDate: dayOf(application.createdAt) };
  const before = replayEvents(start, events);
  const after = replayEvents(start, editedEvents);
  const fields = Object.keys({ ...before, ...after }) as (keyof Progress)[];
  return Object.fromEntries(
    fields.filter((field) => before[field] !== after[field]).map((field) => [field, after[field]]),
  );
}

/** Edits `event`, which is one of `events`. The application's status and stage dates follow. */
export function buildEventEditChanges(
  application: Application,
  events: readonly StatusEvent[],
  event: StatusEvent,
  { date, note }: Pick<StatusEvent, 'date' | 'note'>,
): Change[] {
  if (date === event.date && note === event.note) return [];
  const editedEvents = events.map((each) => (each.id === event.id ? { ...each, date } : each));
  const fields = getChangedProgress(application, events, editedEvents);
  return [
    updateRecord(collections.events(application.id), event, { date, note }),
    ...(Object.keys(fields).length > 0 ? buildFieldChanges(application, fields) : []),
  ];
}

/** Returns the last move, unless it is the entry with which the application was added. */
export function findUndoableEvent(
  application: Application,
  events: readonly StatusEvent[],
): StatusEvent | undefined {
  const event = findCurrentEvent(events, application.status);
  return event?.from ? event : undefined;
}

/** Deletes the last move, and restores what it changed in the application. */
export function buildUndoMoveChanges(
  application: Application,
  events: readonly StatusEvent[],
): Change[] {
  const event = findUndoableEvent(application, events);
  if (!event?.from) return [];
  const { from, to } = event;
  const remainingEvents = events.filter(({ id }) => id !== event.id);
  return [
    deleteRecord(collections.events(application.id), event),
    ...buildFieldChanges(application, {
      ...getChangedProgress(application, events, remainingEvents),
      ...(from === 'closed' && to !== 'closed' && { previousStatus: to }),
      ...(isSending({ status: from }, to) && clearAssumedCopies(application)),
      status: from,
    }),
  ];
}

/** Another outcome is a new entry. The same outcome corrects the entry that it already has. */
export function buildReasonChanges(
  application: Application,
  events: readonly StatusEvent[],
  move: StatusMove,
  eventId: string,
): Change[] {
  const event = findCurrentEvent(events, 'closed');
  if (!event || move.outcome !== application.outcome)
    return buildMoveChanges(application, move, eventId);
  return buildEventEditChanges(application, events, event, {
    date: move.date,
    note: move.note ?? event.note,
  });
}
