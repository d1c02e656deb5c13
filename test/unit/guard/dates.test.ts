import { expect, test } from 'vitest';
import { checkRewrite } from './career';

test.each([
  'Sep 2017 - Feb 2021',
  'Sept. 2017 to February 2021',
  '2017-09 to 2021-02',
  '09/2017-02/2021',
  '09.2017 – 02.2021',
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
  ['a finished job made current', 'Staff Nurse, St Aidan’s Hospital, 2017 - Present', 'Present'],
])('drops %s', (_, suggested, date) => {
  expect(checkRewrite(suggested)).toEqual(['drop', `date: ${date}`]);
});

test('reads a count that looks like a year as a count', () => {
  expect(checkRewrite('Mended 1998 records.')).toEqual(['keep']);
  expect(checkRewrite('Mended 2005 records.')).toEqual(['flag', 'number: 2005']);
});
