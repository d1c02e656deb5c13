import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { findEventDateConflict, findMoveDateConflict } from '@/domain/applications/dateConflicts';
import { buildMoveChanges, listMoves } from '@/domain/applications/statusMoves';
import {
  buildEventEditChanges,
  buildReasonChanges,
  buildUndoMoveChanges,
} from '@/domain/applications/timelineEdits';
import { OUTCOMES } from '@/types/application.types';
import { createApplication, expandMoveChanges, getWrittenRecords } from './builders';

const EVENTS_PATH = 'applications/a1/events';
const FIRST_EVENT = { id: 'e0', to: 'saved', date: '2027-01-04', at: '2027-01-04T09:00:00.000Z' };
const START = { record: createApplication(), events: [FIRST_EVENT] };

/** Returns the application and its events after `move`, which is recorded after all earlier ones. */
function addMove({ record, events }, move) {
  const changes = buildMoveChanges(record, move, `e${events.length}`);
  const at = new Date(Date.parse(FIRST_EVENT.at) + events.length).toISOString();
  return {
    record: getWrittenRecords(changes, 'applications')[0],
    events: [...events, { ...getWrittenRecords(changes, EVENTS_PATH)[0], at }],
  };
}

function undoMove({ record, events }) {
  return getWrittenRecords(buildUndoMoveChanges(record, events), 'applications')[0];
}

function getProgress({
  status,
  statusDate,
  previousStatus,
  outcome,
  appliedDate,
  interviewingDate,
  offerDate,
}) {
  return { status, statusDate, previousStatus, outcome, appliedDate, interviewingDate, offerDate };
}

const APPLIED = addMove(START, { to: 'applied', date: '2027-01-06' });
const INTERVIEWING = addMove(APPLIED, { to: 'interviewing', date: '2027-01-10' });

describe('editing a timeline entry', () => {
  const { record, events } = INTERVIEWING;
  const editEvent = (index: number, fields) =>
    buildEventEditChanges(record, events, events[index], { ...events[index], ...fields });

  it('moves the date of its stage', () => {
    expect(getWrittenRecords(editEvent(1, { date: '2027-01-05' }), 'applications')).toMatchObject([
      { appliedDate: '2027-01-05', interviewingDate: '2027-01-10', statusDate: '2027-01-10' },
    ]);
  });

  it('moves the status date if it is the last move', () => {
    expect(getWrittenRecords(editEvent(2, { date: '2027-01-08' }), 'applications')).toMatchObject([
      { appliedDate: '2027-01-06', interviewingDate: '2027-01-08', statusDate: '2027-01-08' },
    ]);
  });

  it('writes only the event for a new note', () => {
    const changes = editEvent(1, { note: 'By post' });
    expect(getWrittenRecords(changes, EVENTS_PATH)).toMatchObject([{ id: 'e1', note: 'By post' }]);
    expect(getWrittenRecords(changes, 'applications')).toEqual([]);
  });
});

describe('saving the closing reason', () => {
  const closing = {
    to: 'closed',
    date: '2027-01-08',
    outcome: 'noReply',
    note: 'Called twice',
  } as const;
  const { record, events } = addMove(APPLIED, closing);
  const saveReason = (fields) =>
    buildReasonChanges(record, events, { ...closing, note: undefined, ...fields }, 'new');

  it('writes nothing if it is unchanged', () => {
    expect(saveReason({})).toEqual([]);
  });

  it('corrects the existing entry if only the date changed', () => {
    expect(getWrittenRecords(saveReason({ date: '2027-01-09' }), EVENTS_PATH)).toMatchObject([
      { id: 'e2', date: '2027-01-09', note: 'Called twice' },
    ]);
  });

  it('adds an entry for another reason', () => {
    expect(getWrittenRecords(saveReason({ outcome: 'rejected' }), EVENTS_PATH)).toMatchObject([
      { id: 'new', outcome: 'rejected' },
    ]);
  });
});

describe('undoing the last move', () => {
  it('restores the status and every date, after any sequence of moves', () => {
    const choice = fc.record({
      moveIndex: fc.nat(),
      day: fc.integer({ min: 10, max: 28 }),
      outcome: fc.constantFrom(...OUTCOMES),
    });
    const property = fc.property(fc.array(choice, { minLength: 1 }), (choices) => {
      let state = START;
      for (const { moveIndex, day, outcome } of choices) {
        const moves = listMoves(state.record);
        const { to } = moves[moveIndex % moves.length];
        const movedState = addMove(state, { to, date: `2027-01-${day}`, outcome });
        expect(getProgress(undoMove(movedState))).toEqual(getProgress(state.record));
        state = movedState;
      }
    });
    fc.assert(property, { seed: 1 });
  });

  it('keeps an imported stage date that has no entry', () => {
    const imported = {
      record: createApplication({ status: 'interviewing', appliedDate: '2026-12-01' }),
      events: [{ ...FIRST_EVENT, to: 'interviewing' }],
    };
    expect(undoMove(addMove(imported, { to: 'offer', date: '2027-01-09' }))).toMatchObject({
      status: 'interviewing',
      appliedDate: '2026-12-01',
    });
  });

  it('unmarks the copies that the move marked as sent, and no others', async () => {
    const copies = ['cv', 'letter'].map((kind) => ({
      id: kind,
      exportedAt: FIRST_EVENT.at,
      snapshot: { kind },
    }));
    const move = { to: 'applied', date: '2027-01-06' };
    const changes = await expandMoveChanges(createApplication({ sentCvId: 'cv' }), move, copies);
    const restored = undoMove({
      record: getWrittenRecords(changes, 'applications')[0],
      events: [FIRST_EVENT, ...getWrittenRecords(changes, EVENTS_PATH)],
    });
    expect([restored.sentCvId, restored.sentLetterId]).toEqual(['cv', undefined]);
  });

  it('is right when the last move came from a device with a slow clock', () => {
    const { record, events } = INTERVIEWING;
    const skewedEvents = events.with(2, { ...events[2], at: '2020-01-01T00:00:00.000Z' });
    expect(getProgress(undoMove({ record, events: skewedEvents }))).toEqual(
      getProgress(APPLIED.record),
    );
  });

  it('is not possible for the first entry', () => {
    expect(buildUndoMoveChanges(START.record, START.events)).toEqual([]);
  });
});

describe('a date out of order', () => {
  it.each([
    ['2027-01-05', '5 Jan 2027 is before the previous move: Applied on 6 Jan 2027.'],
    ['2027-01-06', undefined],
  ])('of a new move on %s: %s', (date, expected) => {
    expect(findMoveDateConflict([APPLIED.record], date)).toBe(expected);
  });

  it('of a bulk move counts the applications', () => {
    expect(findMoveDateConflict([APPLIED.record, INTERVIEWING.record], '2027-01-08')).toBe(
      '8 Jan 2027 is before the previous move of 1 of these applications.',
    );
  });

  it.each([
    ['2027-01-03', '3 Jan 2027 is before the previous move: Saved on 4 Jan 2027.'],
    ['2027-01-11', '11 Jan 2027 is after the next move: Interviewing on 10 Jan 2027.'],
    ['2027-01-10', undefined],
  ])('of an entry edited to %s: %s', (date, expected) => {
    const { events } = INTERVIEWING;
    expect(findEventDateConflict(events, events[1], date)).toBe(expected);
  });
});
