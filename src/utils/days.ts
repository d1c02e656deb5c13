import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { isExists } from 'date-fns/isExists';
import { parseISO } from 'date-fns/parseISO';

export const MONTH_ABBREVIATIONS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

export function isDay(text: string): boolean {
  const parts = /^(\d{4})-(\d\d)-(\d\d)$/.exec(text);
  return parts !== null && isExists(Number(parts[1]), Number(parts[2]) - 1, Number(parts[3]));
}

/** The day on the user's own calendar at that moment. */
export function dayOf(moment: Date | string): string {
  return formatISO(moment, { representation: 'date' });
}

export function today(): string {
  return dayOf(new Date());
}

export function now(): string {
  return new Date().toISOString();
}

/** Local midnight of the day, for date pickers and date-fns. */
export function dateOf(day: string): Date {
  return parseISO(day);
}

/** Returns an instant that is on `day` both locally and in UTC. Local noon is not, east of UTC+12. */
export function getMidday(day: string): Date {
  const localNoon = parseISO(`${day}T12:00`).getTime();
  return new Date((localNoon + Date.parse(`${day}T12:00:00Z`)) / 2);
}

export function daysAfter(day: string, count: number): string {
  return dayOf(addDays(dateOf(day), count));
}

export function daysBetween(earlier: string, later: string): number {
  return differenceInCalendarDays(dateOf(later), dateOf(earlier));
}

/** `2027-03-01` as `1 Mar 2027`. */
export function formatDay(day: string): string {
  const [year, month, date] = day.split('-');
  return [Number(date), MONTH_ABBREVIATIONS[Number(month) - 1], year].join(' ');
}
