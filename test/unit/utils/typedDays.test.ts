import { expect, test } from 'vitest';
import { getDayPattern, parseTypedDay } from '@/utils/typedDays';

test.each([
  ['en-GB', 'DD/MM/YYYY'],
  ['en-US', 'MM/DD/YYYY'],
  ['de-DE', 'DD.MM.YYYY'],
  ['th-TH', 'DD/MM/YYYY'],
])('%s writes a day as %s', (locale, expected) => {
  expect(getDayPattern(locale)).toBe(expected);
});

test.each([
  ['24/01/2027', 'en-GB', '2027-01-24'],
  ['24/01/2027', 'en-US', '2027-01-24'],
  ['05/01/2027', 'en-GB', '2027-01-05'],
  ['05/01/2027', 'en-US', '2027-05-01'],
  ['05.01.2027', 'en-US', '2027-01-05'],
  ['5.1.27', 'de-DE', '2027-01-05'],
  ['2027-01-05', 'en-GB', '2027-01-05'],
  ['2027年1月5日', 'ja-JP', '2027-01-05'],
  ['27/01/05', 'ja-JP', '2027-01-05'],
  ['27-01-05', 'sv-SE', '2027-01-05'],
  ['27. 01. 05.', 'hu-HU', '2027-01-05'],
  ['5/1 2027', 'sv-SE', '2027-01-05'],
  ['05/01/2027', 'en-ZA', '2027-01-05'],
  ['5 Jan 2027', 'en-US', '2027-01-05'],
  ['January 5th, 2027', 'en-GB', '2027-01-05'],
  ['5. März 2027', 'de-DE', '2027-03-05'],
  ['1er août 2027', 'fr-FR', '2027-08-01'],
  ['5 de enero de 2027', 'es-ES', '2027-01-05'],
])('%s in %s is %s', (typed, locale, expected) => {
  expect(parseTypedDay(typed, getDayPattern(locale))).toBe(expected);
});

test.each(['', '31/02/2027', '13/13/2027', '24/01', '24/01/202', '2027-24-01', 'next Friday'])(
  '"%s" is not a day',
  (typed) => {
    expect(parseTypedDay(typed, 'DD/MM/YYYY')).toBeUndefined();
  },
);
