import {
  createMoveFormSchema,
  getMoveValues,
  interviewFormSchema,
} from '@/domain/applications/dialogForms';
import { buildEditChanges, editorSchema, getEditorValues } from '@/domain/applications/editorForm';
import { daysAfter, today } from '@/utils/days';
import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import { createApplication, getWrittenRecords } from './builders';

const createValues = (values: object) => ({ ...getEditorValues(createApplication()), ...values });

function getErrors(schema, input) {
  const { issues = [] } = v.safeParse(schema, input, { abortPipeEarly: true });
  return Object.fromEntries(issues.map((issue) => [v.getDotPath(issue), issue.message]));
}

describe('the application editor', () => {
  it('tidies what was typed', () => {
    const values = {
      title: ' Nurse ',
      url: 'jobs.example/12',
      requirements: '• SQL\r\n\n- Excel \n',
    };
    expect(v.parse(editorSchema, createValues(values))).toMatchObject({
      title: 'Nurse',
      url: 'https://jobs.example/12',
      requirements: ['SQL', 'Excel'],
      deadline: undefined,
    });
  });

  it('stores both lists as one, with its desirable lines named', () => {
    const values = { requirements: 'SQL', desirableRequirements: 'dbt' };
    expect(v.parse(editorSchema, createValues(values))).toMatchObject({
      requirements: ['SQL', 'dbt'],
      desirableRequirements: ['dbt'],
    });
  });

  it('takes every field at its limit', () => {
    const requirements = `${'r'.repeat(300)}\n`.repeat(50);
    expect(
      getErrors(editorSchema, createValues({ requirements, postingText: 'p'.repeat(20_000) })),
    ).toEqual({});
  });

  it.each([
    ['title', '  ', 'Enter the job title.'],
    ['employer', '', 'Enter the employer.'],
    ['url', 'javascript:alert(1)', 'Enter a web address'],
    ['deadline', '2027-02-30', 'Enter a real date'],
    ['postingText', 'p'.repeat(20_001), 'This has 20,001.'],
    ['requirements', [...Array(51).keys()].join('\n'), 'There are 51.'],
    ['requirements', `SQL\n${'Long '.repeat(61)}`, '“Long Long Long Long Long…” has 304.'],
    ['statusDate', daysAfter(today(), 2), 'Choose today or an earlier day.'],
  ])('puts a message at %s (case %#)', (field, value, message) => {
    expect(getErrors(editorSchema, createValues({ [field]: value }))).toEqual({
      [field]: expect.stringContaining(message),
    });
  });

  it('refuses a reply that came before applying', () => {
    const values = { status: 'offer', statusDate: '2025-05-01', appliedDate: '2025-05-02' };
    expect(getErrors(editorSchema, createValues(values))).toHaveProperty('appliedDate');
  });

  it('saves an edit without touching the status or an unchanged posting', () => {
    const stored = createApplication({ status: 'offer', location: 'Leeds' });
    const result = v.parse(editorSchema, createValues({ title: 'Lead', postingText: 'Same' }));
    const changes = buildEditChanges(stored, { id: 'main', postingText: 'Same' }, result);
    const [saved] = getWrittenRecords(changes, 'applications');
    expect(changes).toHaveLength(1);
    expect(saved).toMatchObject({ title: 'Lead', status: 'offer', statusDate: stored.statusDate });
    expect(saved).not.toHaveProperty('location');
  });
});

describe('closing', () => {
  it('keeps the closing date when only the outcome changes', () => {
    const closed = createApplication({
      status: 'closed',
      outcome: 'noReply',
      statusDate: '2025-05-01',
    });
    expect(getMoveValues(closed, 'closed').date).toBe('2025-05-01');
  });

  it('asks why, in the editor and in a move', () => {
    const expected = { outcome: 'Choose why it closed.' };
    expect(getErrors(editorSchema, createValues({ status: 'closed' }))).toEqual(expected);
    expect(getErrors(createMoveFormSchema('closed'), {})).toEqual(expected);
    expect(getErrors(createMoveFormSchema('offer'), {})).toEqual({});
  });
});

describe('an interview', () => {
  const date = '2027-03-01';

  it.each([
    ['14:30', '14:30'],
    ['14.30', '14:30'],
    ['1430', '14:30'],
    ['14h', '14:00'],
    ['930', '09:30'],
    ['9', '09:00'],
    ['02:30', '02:30'],
    ['2:30\u202fPM', '14:30'],
    ['2 p.m.', '14:00'],
    ['12pm', '12:00'],
    ['12:15am', '00:15'],
    ['', undefined],
  ])('at "%s" is at %s', (time, stored) => {
    expect(v.parse(interviewFormSchema, { date, time }).time).toBe(stored);
  });

  it.each(['2:30', '24:00', '14:60', '13pm', 'soon'])('at "%s" gets a message', (time) => {
    expect(getErrors(interviewFormSchema, { date, time })).toHaveProperty('time');
  });

  it.each([
    ['meet.example/abc', 'https://meet.example/abc'],
    ['St.Albans', 'St.Albans'],
    ['Room 2.14/B', 'Room 2.14/B'],
  ])('held at %s is kept as %s', (place, stored) => {
    expect(v.parse(interviewFormSchema, { date, place }).place).toBe(stored);
  });
});
