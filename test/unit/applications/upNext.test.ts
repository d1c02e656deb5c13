import { describe, expect, it } from 'vitest';
import { describeStep } from '@/domain/applications/stepWording';
import { countUrgentSteps, getSummaryStep, getUpNextSteps } from '@/domain/applications/upNext';
import { application } from './builders';

const TODAY = '2027-01-20';

function listed(...all: object[]) {
  const applications = all.map((fields, index) => application({ id: `a${index}`, ...fields }));
  return getUpNextSteps(applications, TODAY).map((step) => describeStep(step, TODAY));
}

const interviewOn = (date: string, time?: string) => ({
  status: 'interviewing',
  interviews: [{ id: 'i1', date, time }],
});

describe('Up next', () => {
  it('puts the most pressing first', () => {
    expect(
      listed(
        { deadline: '2027-03-01' },
        { status: 'applied', statusDate: '2026-10-01' },
        { status: 'applied', statusDate: '2027-01-04' },
        { deadline: '2027-01-25' },
        { followUpDate: '2026-11-01' },
        { followUpDate: '2027-01-19' },
        interviewOn('2027-01-21', '14:30'),
        interviewOn('2027-01-21', '09:00'),
        { deadline: TODAY },
      ),
    ).toEqual([
      'Apply by today',
      'Interview tomorrow at 09:00',
      'Interview tomorrow at 14:30',
      'Follow-up due since yesterday',
      'Apply by Mon 25 Jan',
      'Follow-up due since Sun 1 Nov',
      'No news for 16 days',
      'No news for 111 days',
      'Apply by Mon 1 Mar',
    ]);
  });

  it('lists a distant interview before old follow-ups and silent applications', () => {
    const [firstStep] = listed(
      { followUpDate: '2026-11-01' },
      { status: 'applied', statusDate: '2027-01-04' },
      interviewOn('2027-02-10'),
    );
    expect(firstStep).toBe('Interview on Wed 10 Feb');
  });

  it('calls an application silent from the fourteenth day', () => {
    expect(listed({ status: 'applied', statusDate: '2027-01-07' })).toEqual([]);
    expect(listed({ status: 'applied', statusDate: '2027-01-06' })).toEqual([
      'No news for 14 days',
    ]);
  });

  it('counts a silence from the last interview', () => {
    expect(listed(interviewOn('2027-01-15'))).toEqual([]);
    expect(listed(interviewOn('2027-01-05'))).toEqual(['No news for 15 days']);
  });

  it('includes the year for a date more than 90 days ahead', () => {
    expect(listed({ deadline: '2027-06-01' })).toEqual(['Apply by 1 Jun 2027']);
  });

  it('counts only dated steps within seven days as urgent', () => {
    const applications = [
      application({ deadline: '2027-01-27' }),
      application({ followUpDate: '2027-01-13' }),
      application({ followUpDate: '2027-01-12' }),
      application({ deadline: '2027-01-28' }),
      application({ status: 'applied', statusDate: '2026-10-01' }),
    ];
    expect(countUrgentSteps(getUpNextSteps(applications, TODAY), TODAY)).toBe(2);
  });

  it.each([
    ['a role that was only saved', { statusDate: '2026-01-01' }],
    ['a deadline that has passed', { deadline: '2027-01-19' }],
    ['a deadline that was met', { status: 'applied', statusDate: TODAY, deadline: TODAY }],
    ['a silence with a follow-up planned', { status: 'applied', followUpDate: '2027-02-20' }],
    ['anything closed', { ...interviewOn(TODAY), status: 'closed', followUpDate: TODAY }],
  ])('leaves out %s', (_, fields) => {
    expect(listed(fields)).toEqual([]);
  });
});

describe('getSummaryStep', () => {
  it('returns the expired deadline of a saved application', () => {
    const step = getSummaryStep(application({ deadline: '2027-01-19' }), TODAY);
    expect(describeStep(step, TODAY)).toBe('Deadline passed yesterday');
  });

  it('returns nothing for a closed application', () => {
    expect(
      getSummaryStep(application({ status: 'closed', deadline: '2027-01-19' }), TODAY),
    ).toBeUndefined();
  });
});
