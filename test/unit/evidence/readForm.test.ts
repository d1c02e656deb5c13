import { createBlankForm, getFormValues } from '@/domain/evidence/evidenceForm';
import { readForm } from '@/domain/evidence/readForm';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import {
  createAchievement,
  createCourse,
  createEducation,
  createExperience,
  createSkill,
  createTool,
} from './builders';

const JOB_FIELDS = {
  kind: 'experience',
  title: 'Analyst',
  employer: 'Northwind',
  startDate: '2020',
};

const parseNewForm = (fields, others = []) =>
  readForm(createBlankForm(fields), { others, isNew: true });

test.each([
  createExperience('Analyst', { location: 'Leeds', endDate: '2022', summary: 'Reports.' }),
  createAchievement('Cut waits', { metric: '30%', experienceId: 'job' }),
  createEducation('BSc', { field: 'Maths', endDate: '2017-06', grade: '2:1' }),
  createCourse('First aid', { provider: 'Red Cross', completedDate: '2022-05' }),
  createSkill('Planning, long-term', { level: 'advanced' }),
  createTool('Excel', { yearsUsed: 2.5, group: 'Office' }),
  createSkill('Tamil', { isLanguage: true, proficiency: 'Native' }),
  createExperience('Bus tracker', { category: 'project', employer: '', startDate: undefined }),
  createEducation('MSc', { startDate: undefined, endDate: '2019' }),
])('an unedited $kind form parses back to the same fields', (item) => {
  const [fields] = readForm(getFormValues(item), { others: [], isNew: false }).entry.items;
  const { id, createdAt, updatedAt } = item;
  expect({ ...fields, id, createdAt, updatedAt }).toEqual(item);
});

test('a current job ignores an end date typed earlier', () => {
  const { entry } = parseNewForm({ ...JOB_FIELDS, endDate: '2019', current: true });
  expect(entry.items).toMatchObject([{ current: true, endDate: undefined }]);
});

test('an empty achievement row under a job is skipped', () => {
  const { entry, problems } = parseNewForm({
    ...JOB_FIELDS,
    achievements: [{ text: ' ', metric: '' }],
  });
  expect({ achievements: entry.achievements, problems }).toEqual({
    achievements: [],
    problems: [],
  });
});

test('a list with only existing skills is rejected', () => {
  const { problems } = parseNewForm({ kind: 'skill', name: 'sql, EXCEL' }, [
    createSkill('SQL'),
    createSkill('Excel'),
  ]);
  expect(problems).toMatchObject([{ message: 'You already have these skills.' }]);
});

test('the error for a list quotes the name that is too long', () => {
  const { problems } = parseNewForm({ kind: 'tool', name: `Excel, ${'x'.repeat(61)}` });
  expect(problems).toMatchObject([
    { message: `“${'x'.repeat(20)}…” is longer than 60 characters.` },
  ]);
});

const listInvalidFields = (fields) => parseNewForm(fields).problems.map(({ path }) => path[0].key);

test('an empty job reports all its required fields at once', () => {
  expect(listInvalidFields({ kind: 'experience' })).toEqual(['title', 'employer', 'startDate']);
});

test.each(['Present', 'now', 'heute'])('"%s" as an end date makes the job current', (endDate) => {
  expect(parseNewForm({ ...JOB_FIELDS, endDate }).entry.items).toMatchObject([{ current: true }]);
});

test('a group typed in another case joins the existing group', () => {
  const { entry } = parseNewForm({ kind: 'tool', name: 'Vue', group: 'front-end' }, [
    createTool('React', { group: 'Front end' }),
  ]);
  expect(entry.items).toMatchObject([{ group: 'Front end' }]);
});

describe('dates in the future', () => {
  const DEGREE_FIELDS = { kind: 'education', qualification: 'BSc', institution: 'Calder' };
  const COURSE_FIELDS = { kind: 'course', name: 'First aid' };
  beforeAll(() => void vi.setSystemTime(new Date(2027, 2, 15)));
  afterAll(() => void vi.useRealTimers());

  test.each([
    [
      'a current job from 2092',
      { ...JOB_FIELDS, startDate: 'May 2092', current: true },
      'startDate',
    ],
    [
      'a current job from next month',
      { ...JOB_FIELDS, startDate: '2027-04', current: true },
      'startDate',
    ],
    ['a job that ends in 2092', { ...JOB_FIELDS, endDate: '2092' }, 'endDate'],
    ['a course completed in 2099', { ...COURSE_FIELDS, completedDate: '2099' }, 'completedDate'],
  ])('%s is questioned', (_name, fields, expectedField) => {
    expect(listInvalidFields(fields)).toEqual([expectedField]);
  });

  test.each([
    ['an expected graduation', { ...DEGREE_FIELDS, endDate: 'June 2030' }],
    ['a signed internship', { ...JOB_FIELDS, startDate: '2027-07', endDate: '2027-09' }],
    ['a course completed this year', { ...COURSE_FIELDS, completedDate: '2027' }],
  ])('%s is accepted', (_name, fields) => {
    expect(listInvalidFields(fields)).toEqual([]);
  });
});
