import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import { buildNewApplicationChanges } from '@/domain/applications/newApplication';
import { applicationSchema, STATUSES } from '@/types/application.types';
import { getWrittenRecords } from './builders';

function addApplication(fields: object) {
  const changes = buildNewApplicationChanges('a1', {
    title: 'Data Analyst',
    employer: 'Northwind',
    requirements: ['SQL'],
    postingText: 'We need SQL.',
    status: 'saved',
    statusDate: '2026-12-14',
    ...fields,
  });
  return {
    stored: getWrittenRecords(changes, 'applications')[0],
    posting: getWrittenRecords(changes, 'applications/a1/posting')[0],
    events: getWrittenRecords(changes, 'applications/a1/events'),
  };
}

describe('a new application', () => {
  it('has no posting document if its posting text is empty', () => {
    expect(addApplication({ postingText: '' }).posting).toBeUndefined();
  });

  it.each(STATUSES)('can start at %s, with its real date', (status) => {
    const { stored, events } = addApplication({ status });
    expect(v.parse(applicationSchema, stored)).toMatchObject({ status, statusDate: '2026-12-14' });
    expect(events).toMatchObject([{ to: status, date: '2026-12-14' }]);
  });

  it('keeps its posting in a document of its own', () => {
    const { stored, posting } = addApplication({});
    expect(stored).not.toHaveProperty('postingText');
    expect(posting).toMatchObject({ id: 'main', postingText: 'We need SQL.' });
  });

  it('puts the day of applying on the timeline before a later status', () => {
    const { stored, events } = addApplication({
      status: 'interviewing',
      appliedDate: '2026-12-01',
    });
    expect(stored).toMatchObject({ appliedDate: '2026-12-01', interviewingDate: '2026-12-14' });
    expect(events).toMatchObject([
      { to: 'applied', date: '2026-12-01' },
      { from: 'applied', to: 'interviewing', date: '2026-12-14' },
    ]);
  });

  it('invents no date for a stage that it was not told about', () => {
    const { stored } = addApplication({ status: 'offer' });
    expect(stored).not.toHaveProperty('appliedDate');
    expect(stored).not.toHaveProperty('interviewingDate');
  });

  it.each([
    [{ outcome: 'declined' }, 'offer'],
    [{ outcome: 'rejected' }, 'applied'],
    [{ outcome: 'rejected', previousStatus: 'interviewing' }, 'interviewing'],
    [{ outcome: 'withdrawn' }, 'saved'],
    [{ appliedDate: '2026-12-01' }, 'applied'],
  ])('added as closed with %o reopens to %s', (fields, previousStatus) => {
    expect(addApplication({ status: 'closed', ...fields }).stored.previousStatus).toBe(
      previousStatus,
    );
  });

  it('has no outcome while it is open', () => {
    expect(addApplication({ status: 'applied', outcome: 'rejected' }).stored).not.toHaveProperty(
      'outcome',
    );
  });
});
