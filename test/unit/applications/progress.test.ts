import { describe, expect, it } from 'vitest';
import { countByOutcome, countByStage, countByWeek } from '@/domain/applications/progress';
import { getReplyWaits } from '@/domain/applications/replyWaits';
import { countResultsBySource } from '@/domain/applications/sourceResults';
import { createApplication } from './builders';

const createClosedApplication = (previousStatus, outcome?, fields = {}) =>
  createApplication({ status: 'closed', previousStatus, outcome, ...fields });

describe('Progress', () => {
  it('counts weeks from Monday, across New Year, and keeps the empty ones', () => {
    const days = ['2026-12-13', '2026-12-14', '2026-12-28', '2027-01-03', '2027-01-04'];
    expect(countByWeek(days, '2027-01-07', 4)).toEqual([
      { start: '2026-12-14', count: 1 },
      { start: '2026-12-21', count: 0 },
      { start: '2026-12-28', count: 2 },
      { start: '2027-01-04', count: 1 },
    ]);
  });

  it('counts a stage as reached when it was skipped, or the application has closed since', () => {
    const all = [
      createApplication(),
      createApplication({ status: 'offer' }),
      createClosedApplication('interviewing', 'rejected'),
      createClosedApplication('applied', 'declined'),
      createClosedApplication('saved', 'withdrawn'),
    ];
    expect(countByStage(all)).toEqual([
      { status: 'saved', count: 5 },
      { status: 'applied', count: 3 },
      { status: 'interviewing', count: 3 },
      { status: 'offer', count: 2 },
    ]);
  });

  it('counts every closed application under one outcome', () => {
    const all = [
      createApplication(),
      createClosedApplication('applied', 'rejected'),
      createClosedApplication('offer', 'rejected'),
      createClosedApplication('saved'),
    ];
    expect(countByOutcome(all).filter(({ count }) => count > 0)).toEqual([
      { outcome: 'rejected', count: 2 },
      { outcome: undefined, count: 1 },
    ]);
  });

  it('takes the usual wait as the median time to the first reply', () => {
    const appliedDate = '2026-10-01';
    const waits = getReplyWaits(
      [
        createApplication({
          status: 'offer',
          appliedDate,
          interviewingDate: '2026-10-08',
          offerDate: '2026-11-20',
        }),
        createApplication({ status: 'offer', appliedDate, offerDate: '2026-10-11' }),
        createClosedApplication('applied', 'rejected', { appliedDate, statusDate: '2026-12-30' }),
        createClosedApplication('applied', 'noReply', { appliedDate, statusDate: '2026-12-30' }),
        createClosedApplication('applied', 'withdrawn', { appliedDate, statusDate: '2026-10-02' }),
        createApplication({ status: 'interviewing', appliedDate, interviewingDate: '2026-09-01' }),
        createApplication({ status: 'interviewing', interviewingDate: '2026-10-08' }),
      ],
      '2027-01-20',
    );
    expect(waits).toMatchObject({ replyCount: 5, measuredCount: 3, usualDays: 10 });
    expect(waits.spans.map(({ count }) => count)).toEqual([1, 1, 0, 1]);
  });

  it('gives no usual wait before the first reply', () => {
    const waiting = createApplication({ status: 'applied', appliedDate: '2026-10-01' });
    expect(getReplyWaits([waiting], '2027-01-20')).toMatchObject({
      replyCount: 0,
      usualDays: undefined,
    });
  });

  it.each(['accepted', 'declined'])(
    'counts an offer %s straight from Applied as a reply',
    (outcome) => {
      const answered = createClosedApplication('applied', outcome, {
        appliedDate: '2026-10-01',
        statusDate: '2026-10-06',
      });
      expect(getReplyWaits([answered], '2027-01-20')).toMatchObject({
        replyCount: 1,
        usualDays: 5,
      });
    },
  );

  it('counts a booked interview as a reply, without taking its future date for a wait', () => {
    const invited = createApplication({
      status: 'applied',
      appliedDate: '2027-01-10',
      interviews: [{ id: 'first', date: '2027-02-01' }],
    });
    expect(getReplyWaits([invited], '2027-01-20')).toMatchObject({
      replyCount: 1,
      usualDays: undefined,
    });
  });

  it('counts sent applications, replies and interviews by source', () => {
    expect(
      countResultsBySource([
        createApplication({ source: 'Job board' }),
        createApplication({ source: 'Job board', status: 'applied' }),
        createClosedApplication('applied', 'rejected', { source: 'job board' }),
        createClosedApplication('interviewing', 'withdrawn', { source: 'Referral' }),
        createClosedApplication('applied', 'noReply'),
      ]),
    ).toEqual([
      { source: 'Job board', appliedCount: 2, replyCount: 1, interviewCount: 0 },
      { source: 'Referral', appliedCount: 1, replyCount: 1, interviewCount: 1 },
      { source: undefined, appliedCount: 1, replyCount: 0, interviewCount: 0 },
    ]);
  });
});
