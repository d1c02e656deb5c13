import { blankForm, formOf } from '@/domain/evidence/evidenceForm';
import { readForm } from '@/domain/evidence/readForm';
import { expect, test } from 'vitest';
import { achievement, course, education, experience, skill, tool } from './builders';

const JOB_FIELDS = {
  kind: 'experience',
  title: 'Analyst',
  employer: 'Northwind',
  startDate: '2020',
};

const parseNewForm = (fields, others = []) => readForm(blankForm(fields), { others, isNew: true });

test.each([
  experience('Analyst', { location: 'Leeds', endDate: '2022', summary: 'Reports.' }),
  achievement('Cut waits', { metric: '30%', experienceId: 'job' }),
  education('BSc', { field: 'Maths', endDate: '2017-06', grade: '2:1' }),
  course('First aid', { provider: 'Red Cross', completedDate: '2022-05' }),
  skill('Planning, long-term', { level: 'advanced' }),
  tool('Excel', { yearsUsed: 2.5 }),
])('an unedited $kind form parses back to the same fields', (item) => {
  const [fields] = readForm(formOf(item), { others: [], isNew: false }).entry.items;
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
    skill('SQL'),
    skill('Excel'),
  ]);
  expect(problems).toMatchObject([{ message: 'You already have these skills.' }]);
});

test('the error for a list quotes the name that is too long', () => {
  const { problems } = parseNewForm({ kind: 'tool', name: `Excel, ${'x'.repeat(61)}` });
  expect(problems).toMatchObject([
    { message: `“${'x'.repeat(20)}…” is longer than 60 characters.` },
  ]);
});
