import { parseISO } from 'date-fns/parseISO';
import { dayOf, daysAfter, isDay } from '@/utils/days';
import { parseMonth } from '@/utils/months';
import { fold } from '@/utils/text';
import { parseClockTime } from '../../applications/clockTime';
import type { DateAnswers, DayOrder } from './tracker';
import { DATE_FILLER } from './vocabulary/cellWords';

/** A date as a cell gives it: its `mm-dd` under each order in which it makes sense. */
export interface WrittenDate extends Partial<Record<DayOrder, string>> {
  year?: string;
  time?: string;
  /** The cell holds words as well, as in `3 May, by e-mail`. */
  saysMore?: boolean;
}

const LONGEST_DATE = 120;
const SPREADSHEET_EPOCH = '1899-12-30';
const SERIAL_NUMBER = /^[3-5]\d{4}(?:[.,]\d+)?$/;
/** From 2009 to 2036. A round number is more likely a salary. */
const LIKELY_SERIAL_NUMBER = /^4\d\d(?!00)/;
const INSTANT = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d[\d:.]*) ?(Z|UTC|[+-]\d\d(?::?\d\d)?)$/i;
const TIME = /(?:t|\b)(\d\d?:\d\d|\d\d?(?= ?[ap]m\b))(?::\d\d(?:\.\d+)?)? ?([ap]\.?m\b)?/;
/** `14h30`, `14 Uhr` and `14.30 Uhr`. */
const CONTINENTAL_TIME = /(?<![\d:.])(\d\d?)(?:h(\d\d)?|(?:\.(\d\d))? ?uhr)\b/;
const FILLER = new RegExp(`${DATE_FILLER.source}|gmt[+\\d:-]*`, 'g');

const YEAR = String.raw`((?:19|20)\d\d)`;
const ANY_YEAR = String.raw`((?:19|20)?\d\d)`;
const DAY = String.raw`(\d\d?)(?:st|nd|rd|th|er|o\b)?`;
const NAME = '([a-z]{3,10})';
const GAP = String.raw`(?: del? | of |[ ,./'’-]{0,3})`;

/** Each spelling with the order of its parts. `a` and `b` are day and month, in either order. */
const SPELLINGS = (
  [
    ['ymd', String.raw`${YEAR}[ ./年-]{1,2}(\d\d?|[a-z]{3,10})[ ./月-]{1,2}(\d\d?)日?`],
    ['ymd', String.raw`${YEAR}(\d\d)(\d\d)`],
    ['dmy', `${DAY}${GAP}${NAME}(?:${GAP}${ANY_YEAR})?`],
    ['mdy', `${NAME}${GAP}${DAY}(?!\\d)(?:${GAP}${ANY_YEAR})?`],
    ['aby', String.raw`(\d\d?)[ ./-]{1,3}(\d\d?)[ ./-]{1,3}${ANY_YEAR}`],
    ['ab', String.raw`^(\d\d?)[./-](\d\d?)(?![./-]\d)`],
  ] as const
).map(([parts, source]) => ({ parts, pattern: new RegExp(`\\b${source}(?!\\d)`) }));

function parseMonthAndDay(month = '', day = ''): string | undefined {
  const inLeapYear = `${parseMonth(`${month} 2000`)}-${day.padStart(2, '0')}`;
  return isDay(inLeapYear) ? inLeapYear.slice(5) : undefined;
}

function createUnambiguousDate(day: string, time?: string): WrittenDate {
  return { year: day.slice(0, 4), dayFirst: day.slice(5), monthFirst: day.slice(5), time };
}

function parseInstant(cell: string): WrittenDate | undefined {
  const [, day, time = '', zone = ''] = INSTANT.exec(cell) ?? [];
  // Programs write a plain day as its midnight, which no time zone should move.
  if (!/[1-9]/.test(time)) return undefined;
  const moment = parseISO(`${day}T${time}${/\d/.test(zone) ? zone : 'Z'}`);
  if (Number.isNaN(moment.getTime())) return undefined;
  return createUnambiguousDate(dayOf(moment), moment.toTimeString().slice(0, 5));
}

function parseSpelling(cell: string): WrittenDate | undefined {
  const folded = fold(cell)
    .replace(/[\u2010-\u2015]/g, '-')
    .replace(
      CONTINENTAL_TIME,
      (_, hour: string, french?: string, german?: string) => `${hour}:${french ?? german ?? '00'}`,
    );
  const [clock = '', digits = '', half = ''] = TIME.exec(folded) ?? [];
  const text = folded.replace(clock, '').replace(FILLER, '').trim();

  for (const { parts, pattern } of SPELLINGS) {
    const [whole, ...found] = pattern.exec(text) ?? [];
    if (!whole) continue;
    const [year, month, day, a, b] = [...'ymdab'].map((part) => found[parts.indexOf(part)]);
    const dayFirst = parseMonthAndDay(month ?? b, day ?? a);
    const monthFirst = month ? dayFirst : parseMonthAndDay(a, b);
    if (!dayFirst && !monthFirst) continue;
    return {
      year: year?.padStart(4, '20'),
      dayFirst,
      monthFirst,
      time: /[1-9]/.test(digits) ? parseClockTime(digits + half) : undefined,
      saysMore: /[\p{L}\p{N}]/u.test(text.replace(whole, '').replace(/z$/, '')),
    };
  }
  return undefined;
}

export function parseWrittenDate(cell: string): WrittenDate | undefined {
  if (cell.length > LONGEST_DATE) return undefined;
  if (SERIAL_NUMBER.test(cell))
    return createUnambiguousDate(daysAfter(SPREADSHEET_EPOCH, parseInt(cell)));
  return parseInstant(cell) ?? parseSpelling(cell);
}

/** True for a date with its year and no other words. Most bare numbers are amounts or ids. */
export function isFullDate(cell: string): boolean {
  const date =
    /\D/.test(cell) || LIKELY_SERIAL_NUMBER.test(cell) ? parseWrittenDate(cell) : undefined;
  return date?.year !== undefined && !date.saysMore;
}

export function isAmbiguousDate({ dayFirst, monthFirst }: WrittenDate): boolean {
  return dayFirst !== undefined && monthFirst !== undefined && dayFirst !== monthFirst;
}

/** The day meant, unless that rests on an answer that has not been given. */
export function resolveDay(
  date: WrittenDate,
  { dayOrder, yearEnd }: DateAnswers,
): string | undefined {
  const monthDay = isAmbiguousDate(date)
    ? dayOrder && date[dayOrder]
    : (date.dayFirst ?? date.monthFirst);
  if (!monthDay) return undefined;
  const year = date.year ?? (yearEnd && parseInt(yearEnd) - Number(monthDay > yearEnd.slice(5)));
  const day = `${year}-${monthDay}`;
  return isDay(day) ? day : undefined;
}
