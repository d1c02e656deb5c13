import { today } from '@/utils/days';
import { memoizeByText } from '@/utils/memoize';
import { parseMonth } from '@/utils/months';
import { fold } from '@/utils/text';
import { hasContent } from '../lines/cvLine';
import { CACHE_SIZE } from '../words/wordTable';
import { classifyWord, findMonthNumber, getShape } from './dateShapes';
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

// These patterns match the shape of a text, which `getShape` returns.
const YEAR = '(?:19|20)\\d\\d(?!\\d)';
const DAY = '\\d\\d?(?: ?oo|\\.)?';
const MONTH_NUMBER = '(?:0?[1-9]|1[0-2])';
const DATE = [
  `(?:${DAY}(?: oo | ?[/-]? ?))?m{3,12}\\.?(?:,? ?['’]?${DAY}(?=(?:[, ('’]{1,2}| ?-)${YEAR})| ooo?(?: ooo)?)?[\\s,./'’‘”(-]{0,3}(?:${YEAR}|\\d\\d(?![\\d%a-z]))`,
  `(?:s{3,14}(?:/s{3,14})?|q[1-4])[ ,/-]{1,2}(?:${YEAR}|['’]\\d\\d)`,
  `${YEAR}(?:[/.-]| / )${MONTH_NUMBER}(?:[/.-]\\d\\d?(?![\\d/.]))?(?![\\d/]|\\.\\d)`,
  `${YEAR} ?,? ?(?:m{3,10}(?!m|\\.?,? ?\\d)|\\(m{3,10}\\.?\\))`,
  `(?<![\\d/.x] ?)(?:0\\d|1[0-2])(?:[| '’]| -)${YEAR}`,
  `\\d\\d?(?: ?- ?\\d\\d? ?-| ?\\. ?\\d\\d? ?\\.|/${MONTH_NUMBER} ?-) ?${YEAR}`,
  `(?:\\d\\d?(?:-|\\. ?| ?/ ?)){0,2}${YEAR}`,
  `(?:\\d\\d?/\\d\\d?|${MONTH_NUMBER})/\\d\\d(?![\\d/])`,
  `(?:\\d\\d\\.)?(?:0\\d|1[0-2])\\.\\d\\d(?!\\.?\\d)`,
  `(?<![\\d-])[0-3]\\d-[01]\\d-\\d\\d(?![\\d-])`,
].join('|');
const MONTH_WITHOUT_YEAR = `(?:${DAY} )?m{3,10}\\.?(?: ${DAY})?`;
/** The 18/02 of "18/02 - 17/05/2019". */
const DAY_WITHOUT_YEAR = `\\d\\d?[/.]\\d\\d?\\.?(?= ?(?:[-–]|t+) ?\\d\\d?[/.]\\d\\d?[/.]${YEAR})`;
/** The 4 of "4 - 9/2021". */
const NUMBER_WITHOUT_YEAR = `(?<![a-z] )${MONTH_NUMBER}\\.?(?= ?[-–] ?\\d\\d?[/.]${YEAR})`;
const TO =
  '[.,’\\]]?(?:\\s?(?:[-–—−‒―~→>]{1,3}|…\\.*|\\?(?= m| \\d{4})|[|·•](?= [mp]| \\d{4}-\\d\\d-| \\d\\d ?[-/.]\\d{4}(?! ?[-–]))|/(?= ?t+ p)|t{1,8}(?![a-z]):?)){1,3}\\s?(?:e+\\.? |oo |\\[|\\((?=p))?';
/** A range of years can run into the word before it. */
const PERIOD_START = `(?:(?<![a-z\\d#$£€]|\\d/)|(?=${YEAR} ?[-–] ?(?:${YEAR}|p))(?<=x{2}))`;
/** Only a space, unless a range starts after it, as in "Expo 2015  May 2015 - June 2015". */
const SPACE_BETWEEN_DATES = '(?<=\\d)\\s(?=[pm]|\\d\\d?/)(?![m\\d/. ]{3,12}\\d{4} ?[-–] ?[\\dmp])';
const PERIOD = new RegExp(
  `${PERIOD_START}(?:(f{2,10})(?: o{2,3}){0,2}(?::?\\s|-|(?=\\d))|e+:? |(?<![a-z\\d] ?)o{2,3}(?: |(?=\\d))|o['’]|(?<=x )oo (?=\\d\\d?/)){0,2}(?:` +
    `(${DATE}|${MONTH_WITHOUT_YEAR}(?! ?[-–] ?${YEAR})|${DAY_WITHOUT_YEAR}|${NUMBER_WITHOUT_YEAR}|s{3,14})` +
    `(?:${TO}|(?<=s \\d{4})(?:, ?\\d{4})*(?:, ?| x{1,3} | & | ?; (?=\\d))|${SPACE_BETWEEN_DATES}|(?<=\\d) \\((?=p+\\))|(?<=\\d{4}) ?[/_] ?(?=(?:\\d\\d[-./]){0,2}\\d{4}|[mp]|(?:1[3-9]|2\\d)\\b)|(?<=m\\.?)(?:(?:/m+)* ?[/&] ?| x{1,3} )(?=m))` +
    `(${DATE}|p{2,24}|(?<!-\\d\\d-)\\d\\d(?![\\d%a-z]| ?[-/.] ?[\\dm]| m)|(?<=\\d,? m+ ?[-–] ?)m{3,10})` +
    `|(${DATE})(\\s?(?:[-–—] ?(?:[?…→>]|\\.{3})|[-–—…→]|\\.{3}|tt tttt)(?=\\t| ?\\)| [:|]| ?\\.?$))?)(?: \\(e+\\))?(?:(?![a-z\\d%+])|(?=x)(?<=m \\d{4}))`,
  'g',
);
const SECOND_YEAR = /^(?:[\s,|·•&+]{1,3}| (?:and|und|et|y) )\d{4}(?!\W{1,3}\d)/;
const MAX_SEARCHED_LENGTH = 400;
/** Enough for a label such as "Finishing date:". */
const MAX_DATE_GAP = 24;
const MAX_DATE_LENGTH = 40;

/** Two digits mean the latest such year, short of ten years from now. */
function expandYear(digits: string): number {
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
  const numbers: string[] = text.replace(/^Q\d/, '').match(/\d+/g) ?? [];
  const yearDigits = numbers.find((number) => number.length === 4) ?? numbers.pop();
  const year = yearDigits?.length === 2 ? expandYear(yearDigits) : (yearDigits ?? defaultYear);
  const monthName = text.match(/\p{L}+/gu)?.find((word) => classifyWord(word) === 'm');
  const shortNumbers = numbers.filter((number) => number.length < 3);
  const month = monthName
    ? findMonthNumber(fold(monthName))
    : findNumericMonth(text, shortNumbers, dateOrder);
  return parseMonth(`${month} ${year}`) ?? parseMonth(`${year}`);
}

/** Rewrites a start date without a year, so that none of its numbers is read as a two-digit year. */
function completeStartDate(from: string, until: string): string {
  const hasDayAndYear = /(?<!\d)\d\d?\D+\d{4}$/.test(until);
  if (!hasDayAndYear) return from;
  // "4 - 9/2021" and "18/02 - 17/05/2013" share the year.
  const countNumbers = (text: string): number => text.split(/[/.](?=\d)/).length;
  if (/^[\d/.]+$/.test(from) && !/\d{4}/.test(from) && countNumbers(from) < countNumbers(until))
    return `${from.replace(/\.$/, '')}${until.slice(-5)}`;
  // "May 23 - August 2, 2018".
  return /^\D*\d\d?\D*$/.test(from) ? from.replace(/\d+/, '') : from;
}

function parseRange(from: string, until: string, dateOrder?: DateOrder): Period | undefined {
  if (getShape(until).startsWith('p')) {
    const start = /\d$|\d{4}/.test(from) && parseDate(from, dateOrder);
    return start ? { start, current: true, isRange: true } : undefined;
  }
  const startText = completeStartDate(from, until);
  const end = parseDate(until, dateOrder, /\d{4}/.exec(from)?.[0]);
  if (!end || (!/\d/.test(startText) && /^\d\d$/.test(until))) return undefined;
  const start = parseDate(startText, dateOrder, end.slice(0, 4));
  // "2021-06" is a month, and "2005-06" is two years.
  const month = /^\d{4}$/.test(from) && end < from ? parseMonth(`${from}-${until}`) : undefined;
  if (month) return { start: month, end: month, current: false, isRange: false };
  const range = { start, end, current: false, isRange: true };
  if (!start || end.length === 4 || start <= end) return range;
  // "Nov - Feb 2020" starts in 2019, and "Nov 2019 - Feb" ends in 2020.
  return {
    ...range,
    start: parseDate(startText, dateOrder, `${parseInt(end) - 1}`),
    end: parseDate(until, dateOrder, `${parseInt(end) + 1}`),
  };
}

function parseSingleDate(text: string, isOpen: boolean, dateOrder?: DateOrder): Period | undefined {
  if (/^\d+[/.]\d\d$/.test(text) && !isOpen) return undefined;
  const start = parseDate(text, dateOrder);
  return { start, end: isOpen ? undefined : start, current: isOpen, isRange: isOpen };
}

/** True for two months a label apart, and for two years as in "2019 • 2021" but not "Word 2010, 2013". */
function areAdjacentDates(first: FoundPeriod, second: FoundPeriod): boolean {
  const monthCount = [first, second].filter(({ start }) => start?.includes('-')).length;
  const distance = first.after.length - second.after.length;
  if (monthCount > 0) return monthCount === 2 && distance <= MAX_DATE_GAP + MAX_DATE_LENGTH / 2;
  return !/(?:[a-z\d] ?|\d[,:])$/i.test(first.before) && SECOND_YEAR.test(first.after);
}

/** Reads two close dates in order as a range, as in "Start: May 2019  End: June 2020". */
function joinDates(first?: FoundPeriod, second?: FoundPeriod): FoundPeriod | undefined {
  if (!first?.start || !second?.start) return undefined;
  return first.start <= second.start && areAdjacentDates(first, second)
    ? { ...first, end: second.end, isRange: true, after: second.after }
    : undefined;
}

const matchPeriods = memoizeByText((text) => {
  // `matchAll` would copy the long pattern on every call.
  const shape = getShape(text);
  const matches: RegExpExecArray[] = [];
  for (let match; (match = PERIOD.exec(shape));) matches.push(match);
  return matches;
}, CACHE_SIZE);

/** Returns the first date range in `text` or, if it has none, its last date. */
export function findPeriod(text: string, dateOrder?: DateOrder): FoundPeriod | undefined {
  const searchedText = text.slice(0, MAX_SEARCHED_LENGTH);
  if (!/(?<![\d$£€])(?:19|20)?\d\d(?![\d%+])/.test(searchedText)) return undefined;
  const periods = matchPeriods(searchedText).flatMap((match) => {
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
  return (
    periods.find((period) => period.isRange) ?? joinDates(periods[0], periods[1]) ?? periods.at(-1)
  );
}

/** True for text such as "Current" or "Expected", which is left over from a date. */
export function isDateWord(text: string): boolean {
  return text.length <= MAX_DATE_LENGTH && /^[pe .]+$/.test(getShape(text));
}

/** True if a cell or a bracket of `text` says only "Present", or "May - Present" without a year. */
export function hasUndatedPresent(text: string): boolean {
  return /(?:^|[\t(]|[|,–-] |m+ ?(?:[-–]|t+) ?)p{5,} ?(?:$|[)|]|\t(?!:))/.test(
    getShape(text.slice(0, MAX_SEARCHED_LENGTH)),
  );
}

/** True if `text` has a year, or starts or ends like a part of a date. */
export function hasDateWord(text: string): boolean {
  return /^[tp]+ p+\b|^[mp]+$|^[\d/.]{1,5}(?: o+)?$|m[-'’ ]+\d\d\b|\b(?:19|20)\d\d\b/.test(
    getShape(text),
  );
}

export function isOnlyPeriod(text: string): boolean {
  const period = text.length > 2 * MAX_DATE_LENGTH ? undefined : findPeriod(text);
  return period !== undefined && !hasContent(period.before + period.after);
}

/** True if one date or range of dates starts at the end of `above` and ends in `below`. */
export function isSplitPeriod(above: string, below: string): boolean {
  const [head, tail] = [
    above.trim().slice(-MAX_DATE_LENGTH),
    below.trim().slice(0, MAX_DATE_LENGTH),
  ];
  const period = /\d\d/.test(head + tail) ? findPeriod(`${head} ${tail}`) : undefined;
  if (!period || period.before.length >= head.length || period.after.length >= tail.length)
    return false;
  if (tail.startsWith('•') || getShape(head).endsWith('p')) return false;
  const ownPeriod = findPeriod(tail);
  if (ownPeriod?.isRange && ownPeriod.end && /\d{4}\W*$/.test(head)) return false;
  if (ownPeriod?.before !== '') return true;
  // `below` has a date of its own, which can start the next entry of a list.
  const isIncomplete = /\D$|[a-z](?: [-–] ?|[-–] )\d\d?$/.test(head);
  return isIncomplete && !(findPeriod(head) && /^ ?:? ?\w/.test(period.after));
}

/** True for two texts that are only a month and its year each, the earlier first. */
export function isStartAndEnd(from: string, until: string): boolean {
  const [start = '', end = ''] = [from, until].map((text) => {
    const period = isOnlyPeriod(text) ? findPeriod(text, 'dayFirst') : undefined;
    return period?.isRange ? undefined : period?.start;
  });
  return start.includes('-') && end.includes('-') && start < end;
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
export function parseJobDates(
  start: string,
  end: string,
): { startDate: string; endDate?: string; current: boolean } {
  const current = end ? classifyWord(end) === 'p' : start !== '';
  return {
    startDate: parseDateField(start),
    endDate: current ? undefined : parseDateField(end) || undefined,
    current,
  };
}
