import { describe, expect, it } from 'vitest';
import { describeStep } from '@/domain/applications/stepWording';
import {
  createSummaryStepFinder,
  getDetailSteps,
  getUpNextGroups,
} from '@/domain/applications/upNext';
import { createApplication } from './builders';

const TODAY = '2027-01-20';
const CLOCK = { today: TODAY, time: '12:00' };

const describeSteps = (steps) => steps.map((step) => describeStep(step, TODAY));

/** Returns the wording of each group that has steps. */
function describeGroups(...fieldSets: object[]) {
  const applications = fieldSets.map((fields, index) =>
    createApplication({ id: `a${index}`, ...fields }),
  );
  return Object.fromEntries(
    Object.entries(getUpNextGroups(applications, CLOCK))
      .filter(([, steps]) => steps.length > 0)
      .map(([name, steps]) => [name, describeSteps(steps)]),
  );
}

const createInterviewFields = (date: string, fields = {}) => ({
  status: 'interviewing',
  interviews: [{ id: 'i1', date, ...fields }],
});
const createAppliedFields = (date: string) => ({
  status: 'applied',
  statusDate: date,
  appliedDate: date,
});

describe('Up next', () => {
  it('groups the steps, each group in date order', () => {
    expect(
      describeGroups(
        createInterviewFields('2027-03-01'),
        createAppliedFields('2027-01-04'),
        createAppliedFields('2026-10-01'),
        { deadline: '2027-01-31' },
        { followUpDate: '2027-01-19' },
        { followUpDate: '2026-11-01' },
        { followUpDate: '2027-01-27' },
        { followUpDate: '2027-01-26' },
        { status: 'offer', offer: { replyByDate: '2027-01-22' } },
        createInterviewFields('2027-01-21', { time: '14:30' }),
        createInterviewFields('2027-01-21', { time: '09:00' }),
        { deadline: TODAY },
      ),
    ).toEqual({
      overdue: ['Follow-up due since Sun 1 Nov', 'Follow-up due since yesterday'],
      today: ['Apply by today'],
      thisWeek: [
        'Interview tomorrow at 09:00',
        'Interview tomorrow at 14:30',
        'Reply to offer by Fri 22 Jan',
        'Follow up on Tue 26 Jan',
      ],
      later: ['Follow up on Wed 27 Jan', 'Apply by Sun 31 Jan', 'Interview on Mon 1 Mar'],
      silent: ['No news for 111 days', 'No news for 16 days'],
    });
  });

  it('keeps an unanswered offer as overdue', () => {
    expect(describeGroups({ status: 'offer', offer: { replyByDate: '2027-01-19' } })).toEqual({
      overdue: ['Offer reply due since yesterday'],
    });
  });

  it('includes the year for a date more than 90 days ahead', () => {
    expect(describeGroups({ deadline: '2027-06-01' })).toEqual({ later: ['Apply by 1 Jun 2027'] });
  });

  it.each([
    ['a role that was only saved', { statusDate: '2026-01-01' }],
    ['a deadline that has passed', { deadline: '2027-01-19' }],
    ['a deadline that was met', { ...createAppliedFields(TODAY), deadline: TODAY }],
    [
      'anything closed',
      {
        ...createInterviewFields(TODAY),
        status: 'closed',
        followUpDate: TODAY,
        offer: { replyByDate: TODAY },
      },
    ],
  ])('leaves out %s', (_, fields) => {
    expect(describeGroups(fields)).toEqual({});
  });
});

describe('a silence', () => {
  it('starts on the fourteenth day', () => {
    expect(describeGroups(createAppliedFields('2027-01-07'))).toEqual({});
    expect(describeGroups(createAppliedFields('2027-01-06'))).toEqual({
      silent: ['No news for 14 days'],
    });
  });

  it('counts from the last interview', () => {
    expect(describeGroups(createInterviewFields('2027-01-10'))).toEqual({});
    expect(describeGroups(createInterviewFields('2027-01-05'))).toEqual({
      silent: ['No news for 15 days'],
    });
  });

  it('is hidden for fourteen days after a follow-up', () => {
    const fields = createAppliedFields('2026-12-21');
    expect(describeGroups({ ...fields, followedUpDate: '2027-01-07' })).toEqual({});
    expect(describeGroups({ ...fields, followedUpDate: '2027-01-06' })).toEqual({
      silent: ['No news for 30 days'],
    });
  });

  it('is hidden while a follow-up is planned', () => {
    expect(
      describeGroups({ ...createAppliedFields('2026-12-21'), followUpDate: '2027-02-20' }),
    ).toEqual({ later: ['Follow up on Sat 20 Feb'] });
  });

  it('continues in an application that was reopened today', () => {
    expect(describeGroups({ ...createAppliedFields('2026-12-21'), statusDate: TODAY })).toEqual({
      silent: ['No news for 30 days'],
    });
  });
});

describe('the debrief prompt', () => {
  it('replaces an interview that has ended', () => {
    expect(describeGroups(createInterviewFields(TODAY, { time: '09:00' }))).toEqual({
      today: ['How did the interview go?'],
    });
  });

  it('follows the steps that are due today', () => {
    expect(
      describeGroups(createInterviewFields('2027-01-19'), createInterviewFields(TODAY)),
    ).toEqual({
      today: ['Interview today', 'How did the interview go?'],
    });
  });

  it.each([
    ['a debrief is written', createInterviewFields('2027-01-19', { debrief: 'Went well.' })],
    ['it is skipped', createInterviewFields('2027-01-19', { isDebriefSkipped: true })],
    ['a week has passed', createInterviewFields('2027-01-12')],
  ])('ends once %s', (_, fields) => {
    expect(describeGroups(fields)).toEqual({});
  });
});

describe('the summary step', () => {
  const findSummaryStep = createSummaryStepFinder(CLOCK);

  it('is the expired deadline of a saved application', () => {
    const step = findSummaryStep(createApplication({ deadline: '2027-01-19' }));
    expect(describeStep(step, TODAY)).toBe('Deadline passed yesterday');
  });

  it('is undefined for a closed application', () => {
    expect(
      findSummaryStep(createApplication({ status: 'closed', deadline: '2027-01-19' })),
    ).toBeUndefined();
  });
});

describe('the steps on the detail screen', () => {
  const fields = { ...createInterviewFields('2027-01-05'), followUpDate: '2027-01-21' };

  it('list open steps before past ones', () => {
    expect(describeSteps(getDetailSteps(createApplication(fields), CLOCK))).toEqual([
      'Follow up tomorrow',
      'Interview on Tue 5 Jan',
    ]);
  });

  it('have no follow-up once the application is closed', () => {
    const closed = createApplication({ ...fields, status: 'closed' });
    expect(describeSteps(getDetailSteps(closed, CLOCK))).toEqual(['Interview on Tue 5 Jan']);
  });
});
