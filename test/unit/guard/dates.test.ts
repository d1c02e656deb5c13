import { expect, test } from 'vitest';
import { checkText, createJobScope } from './career';

test.each([
  'Sep 2019 - Apr 2022',
  'Sept. 2019 to April 2022',
  '2019-09 to 2022-04',
  '09/2019-04/2022',
  '09.2019 – 04.2022',
  '2019-2022',
])('accepts a job’s dates written as %s', (dates) => {
  expect(checkText(`Reporting Analyst, Contoso Freight, ${dates}`)).toEqual([]);
});

test.each([
  ['another job’s year', 'Joined Northwind Traders in 2019.', '2019'],
  ['a course’s date', 'Promoted in March 2023.', 'March 2023'],
  ['an end date as a start', 'Joined Contoso Freight in 2022.', '2022'],
  ['a start date as an end', 'Graduated in 2016.', '2016'],
  ['a new month', 'At Northwind Traders since January 2022.', 'January 2022'],
  ['a finished job made current', 'Contoso Freight, 2019 - Present', '2019'],
  ['a French month', 'Chez Northwind Traders depuis janvier 2022.', 'janvier 2022'],
])('finds %s', (_, text, date) => {
  expect(checkText(text)).toContain(`date: ${date}`);
});

test('finds a year that is added to an undated achievement', () => {
  expect(checkText('Built a demand forecast in 2020', createJobScope('contoso'))).toEqual([
    'date: 2020',
  ]);
});

test('treats a count that looks like a year as a number', () => {
  expect(checkText('Trained 2005 depot supervisors', createJobScope('contoso'))).toEqual([
    'number: 2005',
  ]);
});
