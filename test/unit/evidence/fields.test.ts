import * as v from 'valibot';
import { describe, expect, test } from 'vitest';
import { evidenceFieldsSchema, evidenceSchema } from '@/types/evidence.types';
import {
  createAchievement,
  createEducation,
  createExperience,
  createSkill,
  createTool,
} from './builders';

function getErrors(fields) {
  const { issues } = v.safeParse(evidenceFieldsSchema, fields);
  return issues ? v.flatten(issues).nested : {};
}

describe.each([createExperience, createEducation])('the dates of an $name', (make) => {
  test('an end before the start is refused, at the end date', () => {
    const item = make('Any', { startDate: '2022-05', endDate: '2021-01' });
    expect(getErrors(item)).toEqual({ endDate: ['The end date can’t be before the start date.'] });
    expect(v.is(evidenceSchema, item)).toBe(false);
  });

  test('they are compared as months, however they were typed', () => {
    expect(getErrors(make('Any', { startDate: '12/2021', endDate: '01/2022' }))).toEqual({});
    expect(getErrors(make('Any', { startDate: 'May 2022', endDate: '2022' }))).toEqual({});
    expect(getErrors(make('Any', { startDate: 'Apr 2022', endDate: 'Mar 2022' }))).toHaveProperty(
      'endDate',
    );
  });

  test('the date error does not wait for the other fields to be right', () => {
    expect(Object.keys(getErrors(make('', { startDate: '2022', endDate: '2021' })))).toHaveLength(
      2,
    );
  });
});

test('a current job has no end date', () => {
  expect(getErrors(createExperience('Analyst', { current: true, endDate: '2024' }))).toEqual({
    endDate: ['A current job has no end date.'],
  });
});

test.each([
  ['summary', 2000, (text) => createExperience('Analyst', { summary: text })],
  ['text', 500, createAchievement],
  ['name', 60, createSkill],
  ['name', 60, createTool],
])('%s takes %i characters and no more', (field, limit, make) => {
  expect(getErrors(make('x'.repeat(limit)))).toEqual({});
  expect(getErrors(make('x'.repeat(limit + 1)))).toHaveProperty(field);
});

test('years of use are read as typed, and left out when empty', () => {
  const parseYears = (yearsUsed) =>
    v.parse(evidenceFieldsSchema, createTool('Excel', { yearsUsed })).yearsUsed;
  expect(['3', '2,5', ' 0 ', '', 4].map(parseYears)).toEqual([3, 2.5, 0, undefined, 4]);
  for (const yearsUsed of ['-1', 'many', '81']) {
    expect(getErrors(createTool('Excel', { yearsUsed }))).toEqual({
      yearsUsed: ['Enter a number of years from 0 to 80.'],
    });
  }
});
