import { expect, it } from 'vitest';
import { applyTypedPeriod, getTypedPeriod, guessMonth } from '@/domain/cv/period';
import { getSection, sections } from '../../fixtures/smallCareer';

const section = getSection(sections, 'contoso');

/** Clears the End field, then types each of `texts` in turn. */
const typeEndDate = (...texts) =>
  ['', ...texts].reduce(
    (current, endDate) =>
      applyTypedPeriod(current, { startDate: 'Sep 2018', endDate }, section.entry),
    section,
  );

it.each(['Present', 'now', 'heute'])('%j as the end makes the job current', (text) => {
  expect(typeEndDate(text)).toMatchObject({ entry: { current: true }, unreadableDates: undefined });
});

it.each(['Sept 19', 'May 2017'])('%j as the end keeps the old date, and what was typed', (text) => {
  expect(typeEndDate(text)).toMatchObject({
    entry: { endDate: '2021-01' },
    unreadableDates: { endDate: text },
  });
});

it('a date that becomes readable replaces the old one', () => {
  expect(typeEndDate('Sept 20', 'Sept 2019')).toMatchObject({
    entry: { endDate: '2019-09' },
    unreadableDates: undefined,
  });
});

it('the end date returns when the job is no longer current', () => {
  const { entry } = typeEndDate('Present');
  expect(getTypedPeriod({ ...entry, current: false }, undefined).endDate).toBe('Jan 2021');
});

it.each([
  ['Sept 19', '2019-09'],
  ['03/98', '1998-03'],
  ['Summer 19', undefined],
])('the guess for %j is %j', (text, expected) => {
  expect(guessMonth(text, 2030)).toBe(expected);
});
