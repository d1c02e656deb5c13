import * as v from 'valibot';
import { describe, expect, test } from 'vitest';
import { evidenceFieldsSchema, evidenceSchema } from '@/types/evidence.types';
import { achievement, education, experience, skill, tool } from './builders';

function problems(fields) {
  const { issues } = v.safeParse(evidenceFieldsSchema, fields);
  return issues ? v.flatten(issues).nested : {};
}

describe.each([experience, education])('the dates of an $name', (make) => {
  test('an end before the start is refused, at the end date', () => {
    const item = make('Any', { startDate: '2022-05', endDate: '2021-01' });
    expect(problems(item)).toEqual({ endDate: ['The end date can’t be before the start date.'] });
    expect(v.is(evidenceSchema, item)).toBe(false);
  });

  test('they are compared as months, however they were typed', () => {
    expect(problems(make('Any', { startDate: '12/2021', endDate: '01/2022' }))).toEqual({});
    expect(problems(make('Any', { startDate: 'May 2022', endDate: '2022' }))).toEqual({});
    expect(problems(make('Any', { startDate: 'Apr 2022', endDate: 'Mar 2022' }))).toHaveProperty(
      'endDate',
    );
  });

  test('the date error does not wait for the other fields to be right', () => {
    expect(Object.keys(problems(make('', { startDate: '2022', endDate: '2021' })))).toHaveLength(2);
  });
});

test('a current job has no end date', () => {
  expect(problems(experience('Analyst', { current: true, endDate: '2024' }))).toEqual({
    endDate: ['A current job has no end date.'],
  });
});

test.each([
  ['summary', 2000, (text) => experience('Analyst', { summary: text })],
  ['text', 500, achievement],
  ['name', 60, skill],
  ['name', 60, tool],
])('%s takes %i characters and no more', (field, limit, make) => {
  expect(problems(make('x'.repeat(limit)))).toEqual({});
  expect(problems(make('x'.repeat(limit + 1)))).toHaveProperty(field);
});

test('years of use are read as typed, and left out when empty', () => {
  const years = (yearsUsed) =>
    v.parse(evidenceFieldsSchema, tool('Excel', { yearsUsed })).yearsUsed;
  expect(['3', '2,5', ' 0 ', '', 4].map(years)).toEqual([3, 2.5, 0, undefined, 4]);
  for (const yearsUsed of ['-1', 'many', '81']) {
    expect(problems(tool('Excel', { yearsUsed }))).toEqual({
      yearsUsed: ['Enter a number of years from 0 to 80.'],
    });
  }
});
