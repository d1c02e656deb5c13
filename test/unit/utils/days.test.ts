import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { dateOf, dayOf, daysAfter, daysBetween, formatDay, getMidday, isDay } from '@/utils/days';

test.each(['2027-02-29', '2027-13-01', '2027-3-1', ''])('%j is not a day', (input) => {
  expect(isDay(input)).toBe(false);
});

describe.each(['America/Los_Angeles', 'Pacific/Auckland'])('in %s', (timeZone) => {
  beforeEach(() => void vi.stubEnv('TZ', timeZone));
  afterEach(() => void vi.unstubAllEnvs());

  test('a day survives conversion to a Date and back', () => {
    expect(dayOf(dateOf('2027-03-01'))).toBe('2027-03-01');
  });

  test('a day is formatted without a time zone shift', () => {
    expect(formatDay('2027-03-01')).toBe('1 Mar 2027');
  });

  test('midday is on the same day locally and in UTC', () => {
    const midday = getMidday('2027-03-01');
    expect([dayOf(midday), midday.toISOString().slice(0, 10)]).toEqual([
      '2027-03-01',
      '2027-03-01',
    ]);
  });

  test('23:30 belongs to the local day', () => {
    expect(dayOf(new Date(2027, 2, 1, 23, 30))).toBe('2027-03-01');
  });

  test('day arithmetic ignores daylight saving changes', () => {
    expect(daysAfter('2027-03-01', 45)).toBe('2027-04-15');
    expect(daysBetween('2027-03-01', '2027-04-15')).toBe(45);
  });
});
