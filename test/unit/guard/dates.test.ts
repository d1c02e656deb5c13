import { expect, test } from 'vitest';
import { getDroppedKinds } from './accountantCareer';
import { checkText, createJobScope } from './career';

test.each([
  'Sep 2019 - Apr 2022',
  'Sept. 2019 to April 2022',
  '2019-09 to 2022-04',
  '09/2019-04/2022',
  '09.2019 – 04.2022',
  '2019-2022',
  'Sep ’19 - Apr ’22',
])('accepts a job’s dates written as %s', (dates) => {
  expect(checkText(`Reporting Analyst, Contoso Freight, ${dates}`)).toEqual([]);
});

test.each([
  ['another job’s year', 'Joined Northwind Traders in 2019.', '2019'],
  ['a course’s date', 'Promoted in March 2023.', 'March 2023'],
  ['an end date as a start', 'Joined Contoso Freight in 2022.', '2022'],
  ['a start date as an end', 'Graduated in 2016.', '2016'],
  ['a new month', 'At Northwind Traders since January 2022.', 'January 2022'],
  ['a new month before a short year', 'Joined Contoso Freight in Jan ’19.', 'Jan ’19'],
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

test.each([
  ['a degree’s start as its date', 'BA in Accounting (2013).'],
  ['one course’s date for another', 'Gained the AAT Level 3 Diploma in 2023.'],
  ['an achievement’s year as a start', 'Joined Oakhaven Foods in 2022 and answered audit queries.'],
  ['a job’s start for work done in it', 'In 2021, built a margin model.'],
  ['an earlier job’s start for the current one', 'I have held this role since 2017.'],
  ['another job’s start after a comma', 'Accountant at Oakhaven Foods, a firm I joined in 2017.'],
  ['an unrelated job’s start for a kind of work', 'Building margin models since 2017.'],
  ['a degree’s end as a start', 'Accounting graduate working at Oakhaven Foods since 2016.'],
])('finds %s', (_, text) => {
  expect(getDroppedKinds(text)).toEqual(['date']);
});

test.each([
  ['before another job’s name', 'Joined Oakhaven Foods in 2021 after Lumley Freight.'],
  ['that refers back', 'Holds the AAT Level 3 Diploma, gained in May 2019.'],
  ['that refers forward', 'Since 2021, I have been at Oakhaven Foods.'],
  ['of a later move', 'Kept ledgers at Lumley Freight before moving into food in February 2021.'],
  ['of the job in which a kind of work began', 'Filing returns since 2017.'],
  ['of a move that names no job', 'Moved into industry in 2021.'],
])('accepts a date %s', (_, text) => {
  expect(getDroppedKinds(text)).toEqual([]);
});

test('reads “since qualifying” as the end of a degree', () => {
  expect(getDroppedKinds('Since qualifying in 2016 I have kept ledgers.')).toEqual([]);
});

test('does not take the month of a numeric date for a count', () => {
  const scope = { kind: 'courses', ownTexts: ['Power BI Data Analyst Associate, 2023-03'] };
  expect(checkText('Power BI Data Analyst Associate, 03/2019', scope)).toEqual(['date: 03/2019']);
});
