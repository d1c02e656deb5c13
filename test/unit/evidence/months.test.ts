import { describe, expect, test } from 'vitest';
import { compareMonths, formatMonthRange, formatMonthSpan, parseMonth } from '@/utils/months';

describe('a typed month', () => {
  test.each([
    ...['2022-05', '2022-5', '2022/05', '2022.05', '2022–05', '2022-05-31', '２０２２-０５'],
    ...['05/2022', '5/2022', '05-2022', '05.2022', ' 05 / 2022 '],
    ...['May 2022', 'may, 2022', 'MAY2022', '2022 May', 'Mai 2022', 'mayo de 2022'],
  ])('%s is May 2022', (typed) => {
    expect(parseMonth(typed)).toBe('2022-05');
  });

  test.each([
    ['Sept. 2019', '2019-09'],
    ['février 2020', '2020-02'],
    ['Okt 1999', '1999-10'],
    ['2014', '2014'],
  ])('%s is %s', (typed, month) => {
    expect(parseMonth(typed)).toBe(month);
  });

  test.each([
    ...['', 'May', '05/22', '13/2022', '2022-00', '2022-02-30', '0222', '20222'],
    ...['Ma 2022', 'jui 2022', 'Summer 2022', '2020-2022', '03/04/2022'],
  ])('"%s" is refused, not guessed at', (typed) => {
    expect(parseMonth(typed)).toBeUndefined();
  });
});

test.each([
  ['2023-02', '2023-05', false, 'Feb 2023 - May 2023'],
  ['2014', '2017', false, '2014 - 2017'],
  ['2021-01', undefined, true, 'Jan 2021 - Present'],
  ['2021-01', undefined, false, 'Jan 2021'],
  [undefined, '2017', false, '2017'],
  ['2019', '2019', false, '2019'],
  [undefined, undefined, false, ''],
])('%s to %s (current: %s) reads "%s"', (start, end, current, text) => {
  expect(formatMonthRange(start, end, current)).toBe(text);
});

test('beside a lone year, dates compare by year', () => {
  expect(compareMonths('2022', '2022-05')).toBe(0);
  expect(compareMonths('2021', '2022-05')).toBe(-1);
  expect(compareMonths('2022-06', '2022-05')).toBe(1);
});

test.each([
  ['2020-01', '2020-01', '1 month'],
  ['2020-01', '2020-12', '1 year'],
  ['2020-01', '2022-03', '2 years 3 months'],
  ['2018', '2021', 'about 3 years'],
  ['2021', '2021', 'up to a year'],
])('%s to %s lasts %s', (start, end, expected) => {
  expect(formatMonthSpan(start, end)).toBe(expected);
});
