import { expect, test } from 'vitest';
import { checkRewrite } from './career';

test.each([
  'Sep 2017 - Feb 2021',
  'Sept. 2017 to February 2021',
  '2017-09 to 2021-02',
  '09/2017-02/2021',
  '09.2017 – 02.2021',
  '2017.09 – 2021.02',
  '2017–21',
  'Sep ’17 – Feb ’21',
])('keeps a job’s dates written as %s', (dates) => {
  expect(checkRewrite(`Staff Nurse, St Aidan’s Hospital, ${dates}`)).toEqual(['keep']);
});

test.each([
  ['a new year', 'Analyst since 2012.', '2012'],
  ['a new month', 'Analyst since January 2021.', 'January 2021'],
  ['a year added to an undated achievement', 'Helped with the 2023 payroll move.', '2023'],
  ['a count turned into a year', 'Correcting records since 1998.', '1998'],
  ['another job’s date', 'Analyst, Northwind & Sons, Sep 2017 - Present', 'Sep 2017'],
  ['a shortened job', 'Staff Nurse, St Aidan’s Hospital, 2017 - 2020', '2020'],
  ['a new month that shares a year', 'Trained Jan–Nov 2020.', 'Jan'],
  ['a new financial year', 'Cut reporting time in FY23.', 'FY23'],
  ['a new month in French', 'Analyste depuis janvier 2021.', 'janvier 2021'],
  ['a finished job made current', 'Staff Nurse, St Aidan’s Hospital, 2017 - Present', 'Present'],
])('drops %s', (_, suggested, date) => {
  expect(checkRewrite(suggested)).toEqual(['drop', `date: ${date}`]);
});

test('keeps a year that is part of a product name', () => {
  expect(checkRewrite('Patched Litware Server 2016.', 'Ran Litware Server 2016 backups.')).toEqual([
    'keep',
  ]);
});

test('keeps a known count that looks like a year', () => {
  expect(checkRewrite('Mended 1998 records.')).toEqual(['keep']);
});

test('flags a new count that looks like a year', () => {
  expect(checkRewrite('Mended 2005 records.')).toEqual(['flag', 'number: 2005']);
});
