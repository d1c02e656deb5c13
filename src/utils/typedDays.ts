import { isDay } from './days';
import { parseMonth } from './months';
import { fold } from './text';

/** Returns how `locale` writes a day, such as `DD/MM/YYYY`. */
export function getDayPattern(locale: string): string {
  return new Date(2033, 10, 22)
    .toLocaleDateString(locale, { calendar: 'gregory', numberingSystem: 'latn' })
    .replace('2033', 'YYYY')
    .replace('11', 'MM')
    .replace('22', 'DD');
}

/** True for `27/01/05` where `dayPattern` is `YYYY/MM/DD`. */
function hasShortYearFirst(typed: string, dayPattern: string): boolean {
  return typed.trim().replace(/^\d\d(\D+)\d\d(\D+)\d\d/, 'YYYY$1MM$2DD') === dayPattern;
}

/**
 * Parses `24/01/2027`, `05.01.27`, `Jan 24, 2027` or `2027-01-24` as `yyyy-mm-dd`. Where day and
 * month can be read either way, `dayPattern` decides, except that dots always put the day first.
 */
export function parseTypedDay(typed: string, dayPattern: string): string | undefined {
  const parts = fold(typed)
    .replace(/(?<=\d)(?:st|nd|rd|th|er)\b|\b(?:of|de)\b/g, ' ')
    .match(/\d+|[a-z]+/g);
  if (parts?.length !== 3) return undefined;
  const [first = '', second = '', third = ''] = parts;
  const buildDay = (year: string, month: string, date: string): string =>
    `${parseMonth(`${month} ${year.length === 2 ? `20${year}` : year}`)}-${date.padStart(2, '0')}`;
  const isYearFirst = /^\d{4}$/.test(first) || hasShortYearFirst(typed, dayPattern);
  if (isYearFirst) return [buildDay(first, second, third)].find(isDay);

  const dayFirst = buildDay(third, second, first);
  const monthFirst = buildDay(third, first, second);
  const isMonthFirst = dayPattern.startsWith('MM') && !typed.includes('.');
  return (isMonthFirst ? [monthFirst, dayFirst] : [dayFirst, monthFirst]).find(isDay);
}
