import { lightFormat } from 'date-fns/lightFormat';
import { dayOf, formatDay } from './days';
import { compareText } from './text';

/** Formats `instant` as `1 Mar 2027, 14:05` in the local time zone. */
export function formatInstant(instant: string): string {
  return `${formatDay(dayOf(instant))}, ${lightFormat(instant, 'HH:mm')}`;
}

/** Orders records by `updatedAt`, the latest first. */
export function compareByLastUpdate(
  first: { updatedAt: string },
  second: { updatedAt: string },
): number {
  return compareText(second.updatedAt, first.updatedAt);
}
