import { today } from '@/utils/days';
import { parseMonth } from '@/utils/months';
import { fold } from '@/utils/text';
import { findAmbiguousDates, inferDateOrder, type DateOrder } from './numericDates';

export interface Period {
  /** A date that stands alone is both the start and the end. */
  start?: string;
  end?: string;
  current: boolean;
  isRange: boolean;
}

export interface FoundPeriod extends Period {
  before: string;
  after: string;
}

// Dates are found in a text's shape, where each letter is replaced by its word's part in a date:
// month, season, present, to, from, expected, ordinal, or x for none.
const WORD_PARTS: [string, RegExp][] = [
  ['s', /^(spring|summers?|autumn|fall|winter|early|mid|late)$/],
  [
    'p',
    /^(present(ly|e)?|current(ly)?|now|today|date|ongoing|running|continuing|onwards?|heute|aktuell|actual(idad)?|actuel)$/,
  ],
  ['t', /^(to|till?|until|through|thru|bis|hasta|au?)$/],
  ['f', /^(from|since|seit|depuis|desde)$/],
  ['e', /^(expected|anticipated|graduat(ed|ing|ion)|completed|issued|awarded|obtained)$/],
  ['o', /^(st|nd|rd|th|de)$/],
];

const YEAR = '(?:19|20)\\d\\d(?!\\d)';
const DAY = '\\d\\d?(?:oo|\\.)?';
const DATE = [
  `(?:${DAY}[ -]?)?m{3,10}\\.?(?: ${DAY}(?=[, ]{1,2}${YEAR})| oo)?[\\s,./'’‘-]{0,3}(?:${YEAR}|\\d\\d(?![\\d%a-z]))`,
  `s{3,7}(?:/s{3,7})?[ ,-]{1,2}(?:${YEAR}|['’]\\d\\d)`,
  `${YEAR}(?:[/.-]| / )(?:0?[1-9]|1[0-2])(?:[/.-]\\d\\d?(?![\\d/.]))?(?![\\d/])`,
  `(?:\\d\\d?(?:[/.-]| ?/ ?)){0,2}${YEAR}`,
  '(?:\\d\\d?/\\d\\d?|0?[1-9]|1[0-2])/\\d\\d(?![\\d/])',
].join('|');
const MONTH_WITHOUT_YEAR = `(?:${DAY} )?m{3,10}\\.?(?: ${DAY})?`;
const TO = '(?:\\s?(?:[-–—−‒―~→]{1,3}|\\|(?= [mp])|t{1,7}\\b)){1,2}\\s?';
const PERIOD = new RegExp(
  `(?<![a-z\\d/#$£€])(?:(f{4,6}):?\\s|e{6,11}:? ){0,2}(?:` +
    `(${DATE}|${MONTH_WITHOUT_YEAR}|s{3,7})(?:${TO}|(?<=s \\d{4})(?:,| xxx| &) |(?<=\\d)\\s(?=[pm]|\\d\\d?/))(${DATE}|p{3,10}|\\d\\d(?![\\d%a-z]))` +
    `|(${DATE})(\\s?[-–—](?=\\t|\\)|$))?)(?: \\(e{6,11}\\))?(?![a-z\\d%+])`,
  'g',
);
const LONGEST_DATED_LINE = 400;

function partOf(word: string): string {
  if (word.length > 11) return 'x';
  const folded = fold(word);
  const part = WORD_PARTS.find(([, pattern]) => pattern.test(folded))?.[0];
  return part ?? (parseMonth(`${word} 2000`) ? 'm' : 'x');
}

/** Two digits mean the latest such year, short of ten years from now. */
function fullYear(digits: string): number {
  const year = 2000 + Number(digits);
  return year < Number(today().slice(0, 4)) + 10 ? year : year - 100;
}

/** Returns the month of a numeric date, or undefined if it can be either of two numbers. */
function findNumericMonth(
  text: string,
  numbers: readonly string[],
  dateOrder: DateOrder | undefined,
): string | undefined {
  const [first, second] = numbers;
  if (!second || /^\d{4}/.test(text) || Number(first) === Number(second)) return first;
  const order = inferDateOrder(text) ?? dateOrder;
  return order && { dayFirst: second, monthFirst: first }[order];
}

function parseDate(text: string, dateOrder?: DateOrder, defaultYear?: string): string | undefined {
  const numbers: string[] = text.match(/\d+/g) ?? [];
  const yearDigits = numbers.find((number) => number.length === 4) ?? numbers.pop();
  const year = yearDigits?.length === 2 ? fullYear(yearDigits) : (yearDigits ?? defaultYear);
  const monthName = text.match(/\p{L}+/gu)?.find((word) => partOf(word) === 'm');
  const shortNumbers = numbers.filter((number) => number.length < 3);
  const month = monthName ?? findNumericMonth(text, shortNumbers, dateOrder);
  return parseMonth(`${month} ${year}`) ?? parseMonth(`${year}`);
}

/** In "May 23 - August 2, 2018", 23 is a day and not a two-digit year. Returns `from` without it. */
function removeDayWithoutYear(from: string, until: string): string {
  const hasDayAndYear = /(?<!\d)\d\d?\D+\d{4}$/.test(until);
  return hasDayAndYear && /^\D*\d\d?\D*$/.test(from) ? from.replace(/\d+/, '') : from;
}

function parseRange(from: string, until: string, dateOrder?: DateOrder): Period | undefined {
  if (partOf(until) === 'p') {
    const start = /\d$/.test(from) && parseDate(from, dateOrder);
    return start ? { start, current: true, isRange: true } : undefined;
  }
  const startText = removeDayWithoutYear(from, until);
  const end = parseDate(until, dateOrder);
  if (!end || (!/\d/.test(startText) && /^\d\d$/.test(until))) return undefined;
  const startInEndYear = parseDate(startText, dateOrder, end.slice(0, 4));
  // "Nov - Feb 2020" starts in 2019.
  const start =
    startInEndYear && end.length > 4 && startInEndYear > end
      ? parseDate(startText, dateOrder, `${parseInt(end) - 1}`)
      : startInEndYear;
  return { start, end, current: false, isRange: true };
}

function parseSingleDate(text: string, isOpen: boolean, dateOrder?: DateOrder): Period | undefined {
  if (/^\d+\/\d\d$/.test(text)) return undefined;
  const start = parseDate(text, dateOrder);
  return { start, end: isOpen ? undefined : start, current: isOpen, isRange: isOpen };
}

/** Returns the first date range in `text` or, if it has none, its last date. */
export function findPeriod(text: string, dateOrder?: DateOrder): FoundPeriod | undefined {
  if (text.length > LONGEST_DATED_LINE || !/\d\d/.test(text)) return undefined;
  const shape = text.replace(/\p{L}+/gu, (word) => partOf(word).repeat(word.length));
  const periods = [...shape.matchAll(PERIOD)].flatMap((match) => {
    const [whole, since, from, until, single = '', openEnd] = match;
    const getSourceText = (part: string, offset = whole.indexOf(part)): string =>
      text.slice(match.index + offset, match.index + offset + part.length);
    const period =
      from && until
        ? parseRange(getSourceText(from), getSourceText(until, whole.lastIndexOf(until)), dateOrder)
        : parseSingleDate(getSourceText(single), Boolean(since ?? openEnd), dateOrder);
    const [before, after] = [text.slice(0, match.index), text.slice(match.index + whole.length)];
    return period ? { ...period, before, after } : [];
  });
  return periods.find((period) => period.isRange) ?? periods.at(-1);
}

export function isOnlyPeriod(text: string): boolean {
  const period = findPeriod(text);
  return period !== undefined && !/[\p{L}\p{N}]/u.test(period.before + period.after);
}

/** One range of dates, wrapped in a narrow margin. */
export function isSplitPeriod(above: string, below: string): boolean {
  if (above.length + below.length > 50 || !/[\p{L}\p{N}]/u.test(below)) return false;
  const isTwoWholeDates = /\d$/.test(above.trim()) && !/^\s*([-–—]|to\b)/i.test(below);
  return (
    !isTwoWholeDates &&
    /\d|[-–—]\s*$/.test(above) &&
    isOnlyPeriod(`${above.trim()} ${below.trim()}`)
  );
}

/** Parses a field that holds one date. Returns an invalid or ambiguous value unchanged. */
export function parseDateField(field: string): string {
  const date = field.replace(/[T ]\d\d?:\d\d.*/, '').trim();
  if (findAmbiguousDates(date).length > 0) return field;
  const period = findPeriod(date);
  const isSingleDate = period && !period.isRange && !period.before && !period.after;
  return parseMonth(date) ?? ((isSingleDate && period.start) || field);
}

/** A job's start and end fields. Forms leave the end empty while the job goes on. */
export function jobDates(
  start: string,
  end: string,
): { startDate: string; endDate?: string; current: boolean } {
  const current = end ? partOf(end) === 'p' : start !== '';
  return {
    startDate: parseDateField(start),
    endDate: current ? undefined : parseDateField(end) || undefined,
    current,
  };
}
