import { listMoves, buildMoveChanges } from '@/domain/applications/statusMoves';
import { buildTimeline } from '@/domain/applications/timeline';
import { describe, expect, it } from 'vitest';
import { createApplication, expandMoveChanges, getWrittenRecords } from './builders';

function applyMoves(start, ...moves) {
  return moves.reduce(
    (current, move) => getWrittenRecords(buildMoveChanges(current, move, 'e1'), 'applications')[0],
    start,
  );
}

const createCopy = (id, kind, day) => ({
  id,
  exportedAt: `${day}T09:00:00.000Z`,
  snapshot: { kind },
});

describe('status moves', () => {
  it('go forward by any number of steps, back, or to closed', () => {
    expect(listMoves({ status: 'applied' })).toEqual([
      { to: 'saved', kind: 'backward' },
      { to: 'interviewing', kind: 'forward' },
      { to: 'offer', kind: 'forward' },
      { to: 'closed', kind: 'close' },
    ]);
  });

  it('write the status and its event in one batch', () => {
    const move = { to: 'interviewing', date: '2027-01-06', note: 'Call with Sam' } as const;
    const changes = buildMoveChanges(createApplication(), move, 'e1');
    expect(getWrittenRecords(changes, 'applications')).toMatchObject([
      { status: 'interviewing', statusDate: '2027-01-06' },
    ]);
    expect(getWrittenRecords(changes, 'applications/a1/events')).toMatchObject([
      { from: 'saved', ...move },
    ]);
  });

  it('reopen to the previous status and nowhere else, forgetting the outcome', () => {
    const closed = applyMoves(
      createApplication({ status: 'interviewing' }),
      { to: 'closed', date: '2027-01-05', outcome: 'noReply' },
      { to: 'closed', date: '2027-01-06', outcome: 'rejected' },
    );
    expect(closed).toMatchObject({ previousStatus: 'interviewing', outcome: 'rejected' });
    expect(() => applyMoves(closed, { to: 'offer', date: '2027-01-07' })).toThrow('No move leads');

    const reopened = applyMoves(closed, { to: 'interviewing', date: '2027-01-07' });
    expect(reopened.status).toBe('interviewing');
    expect(reopened).not.toHaveProperty('outcome');
    expect(reopened).not.toHaveProperty('previousStatus');
  });

  it('take back a stage that was reached by a slip, and keep the earlier dates', () => {
    const corrected = applyMoves(
      createApplication(),
      { to: 'applied', date: '2027-01-04' },
      { to: 'offer', date: '2027-01-05' },
      { to: 'applied', date: '2027-01-06' },
    );
    expect(corrected.appliedDate).toBe('2027-01-04');
    expect(corrected).not.toHaveProperty('offerDate');
  });

  describe('and what was sent', () => {
    const copies = [
      createCopy('new', 'cv', '2027-01-05'),
      createCopy('old', 'cv', '2027-01-04'),
      createCopy('letter', 'letter', '2027-01-04'),
    ];
    const moveToApplied = async (start) =>
      getWrittenRecords(
        await expandMoveChanges(start, { to: 'applied', date: '2027-01-06' }, copies),
        'applications',
      )[0];

    it('record the latest copies on applying', async () => {
      expect(await moveToApplied(createApplication())).toMatchObject({
        sentCvId: 'new',
        sentLetterId: 'letter',
      });
    });

    it('keep the copy that the user marked', async () => {
      expect(await moveToApplied(createApplication({ sentCvId: 'old' }))).toMatchObject({
        sentCvId: 'old',
        sentLetterId: 'letter',
      });
    });

    it('replace a copy that an earlier move marked', async () => {
      const movedBack = createApplication({ sentCvId: 'old', assumedSentIds: ['old'] });
      expect((await moveToApplied(movedBack)).sentCvId).toBe('new');
    });

    it.each([{ status: 'offer' }, { status: 'closed', previousStatus: 'applied' }])(
      'leave the record alone on a return from $status',
      async (statusFields) => {
        const start = createApplication({ ...statusFields, sentCvId: 'old' });
        expect((await moveToApplied(start)).sentCvId).toBe('old');
      },
    );
  });
});

describe('the timeline', () => {
  const createEvent = (from, to, date, minute, outcome?) => ({
    id: `e${minute}`,
    from,
    to,
    date,
    outcome,
    at: `2027-01-07T10:0${minute}:00.000Z`,
  });

  it('is in date order, while the status is the last one chosen', () => {
    const events = [
      createEvent('applied', 'interviewing', '2027-01-02', 3),
      createEvent(undefined, 'saved', '2027-01-01', 1),
      createEvent('saved', 'applied', '2027-01-05', 2),
    ];
    expect(buildTimeline(events, 'interviewing')).toMatchObject([
      { label: 'Saved', isCurrent: false },
      { label: 'Interviewing', isCurrent: true },
      { label: 'Applied', isCurrent: false },
    ]);
  });

  it('keeps the moves of one day in the order they were made, and names each', () => {
    const events = [
      createEvent('closed', 'applied', '2027-01-07', 4),
      createEvent('offer', 'applied', '2027-01-07', 2),
      createEvent(undefined, 'offer', '2027-01-07', 1),
      createEvent('applied', 'closed', '2027-01-07', 3, 'noReply'),
    ];
    expect(buildTimeline(events, 'applied').map(({ label }) => label)).toEqual([
      'Offer',
      'Back to Applied',
      'Closed · No reply',
      'Reopened to Applied',
    ]);
  });
});
