import { today } from '../../../../utils/days';
import { parseMonth } from '../../../../utils/months';
import { fold } from '../../../../utils/text';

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
    /^(present(ly|e)?|current(ly)?|now|today|date|ongoing|heute|aktuell|actual(idad)?|actuel)$/,
  ],
  ['t', /^(to|till?|until|through|thru|bis|hasta|au?)$/],
  ['f', /^(from|since|seit|depuis|desde)$/],
  ['e', /^(expected|anticipated|graduat(ed|ing|ion)|completed|issued|awarded|obtained)$/],
  ['o', /^(st|nd|rd|th|de)$/],
];

const YEAR = '(?:19|20)\\d\\d(?!\\d)';
const DAY = '\\d\\d?(?:oo|\\.)?';
const DATE = [
  `(?:${DAY}[ -]?)?m{3,10}\\.?(?: ${DAY}(?=,? ${YEAR})| oo)?[\\s,./'’‘-]{0,3}(?:${YEAR}|\\d\\d(?![\\d%a-z]))`,
  `s{3,7}(?:/s{3,7})?[ ,-]{1,2}(?:${YEAR}|['’]\\d\\d)`,
  `${YEAR}(?:[/.-]| / )(?:0?[1-9]|1[0-2])(?:[/.-]\\d\\d?(?![\\d/.]))?(?![\\d/])`,
  `(?:\\d\\d?(?:[/.-]| ?/ ?)){0,2}${YEAR}`,
  '(?:0?[1-9]|1[0-2])/\\d\\d(?![\\d/])',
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

/** In `3/4/2020` either number may be the month, so only the year is kept. */
function monthAmong(numbers: readonly string[], written: string): string | undefined {
  if (numbers.length === 1 || /^\d{4}/.test(written)) return numbers[0];
  const possible = new Set(numbers.map(Number).filter((number) => number <= 12));
  if (possible.size === 1) return String([...possible][0]);
  return written.includes('.') ? numbers[1] : undefined;
}

function readDate(written: string, yearIfNone?: string): string | undefined {
  const numbers: string[] = written.match(/\d+/g) ?? [];
  const writtenYear = numbers.find((number) => number.length === 4) ?? numbers.pop();
  const year = writtenYear?.length === 2 ? fullYear(writtenYear) : (writtenYear ?? yearIfNone);
  const name = written.match(/\p{L}+/gu)?.find((word) => partOf(word) === 'm');
  const month =
    name ??
    monthAmong(
      numbers.filter((number) => number.length < 3),
      written,
    );
  return parseMonth(`${month} ${year}`) ?? parseMonth(`${year}`);
}

/** In "01/06/2023 - 16/06/2024" the second date shows that the first has its day first too. */
function withoutDay(written: string, other: string): string {
  const [, first = 0, second = 0] = (/^(\d\d?)\D(\d\d?)\D\d{4}$/.exec(other) ?? []).map(Number);
  if (first <= 12 && second <= 12) return written;
  return written.replace(/^(\d\d?\D)(\d\d?\D)(?=\d{4}$)/, first > 12 ? '$2' : '$1');
}

/** In "May 23 - August 2, 2018", 23 is a day and not a two-digit year. Returns `from` without it. */
function removeDayWithoutYear(from: string, until: string): string {
  const hasDayAndYear = /(?<!\d)\d\d?\D+\d{4}$/.test(until);
  return hasDayAndYear && /^\D*\d\d?\D*$/.test(from) ? from.replace(/\d+/, '') : from;
}

function readRange(writtenFrom: string, until: string): Period | undefined {
  if (partOf(until) === 'p') {
    const start = /\d$/.test(writtenFrom) && readDate(writtenFrom);
    return start ? { start, current: true, isRange: true } : undefined;
  }
  const from = removeDayWithoutYear(writtenFrom, until);
  const end = readDate(withoutDay(until, from));
  if (!end || (!/\d/.test(from) && /^\d\d$/.test(until))) return undefined;
  const startInEndYear = readDate(withoutDay(from, until), end.slice(0, 4));
  // "Nov - Feb 2020" starts in 2019.
  const start =
    startInEndYear && end.length > 4 && startInEndYear > end
      ? readDate(from, `${parseInt(end) - 1}`)
      : startInEndYear;
  return { start, end, current: false, isRange: true };
}

function readLoneDate(written: string, isOpen: boolean): Period | undefined {
  if (/^\d+\/\d\d$/.test(written)) return undefined;
  const start = readDate(written);
  return { start, end: isOpen ? undefined : start, current: isOpen, isRange: isOpen };
}

/** The first range of dates in the text or, failing that, its last date. */
export function findPeriod(text: string): FoundPeriod | undefined {
  if (text.length > LONGEST_DATED_LINE || !/\d\d/.test(text)) return undefined;
  const shape = text.replace(/\p{L}+/gu, (word) => partOf(word).repeat(word.length));
  const periods = [...shape.matchAll(PERIOD)].flatMap((match) => {
    const [whole, since, from, until, lone = '', openEnd] = match;
    const written = (part: string, offset = whole.indexOf(part)): string =>
      text.slice(match.index + offset, match.index + offset + part.length);
    const period =
      from && until
        ? readRange(written(from), written(until, whole.lastIndexOf(until)))
        : readLoneDate(written(lone), Boolean(since ?? openEnd));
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

/** Parses a field that holds one date. Returns an invalid value unchanged, for the user to correct. */
export function parseDateField(field: string): string {
  const date = field.replace(/[T ]\d\d?:\d\d.*/, '').trim();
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
