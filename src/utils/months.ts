import { isDay, MONTH_ABBREVIATIONS } from './days';
import { compareText, countOf, fold } from './text';

// English, German, French and Spanish, folded.
const MONTH_NAMES = [
  'january januar janvier enero',
  'february februar fevrier febrero',
  'march marz mars marzo',
  'april avril abril',
  'may mai mayo',
  'june juni juin junio',
  'july juli juillet julio',
  'august aout agosto',
  'september septembre septiembre',
  'october oktober octobre octubre',
  'november novembre noviembre',
  'december dezember decembre diciembre',
].map((names) => names.split(' '));

const YEAR = /^(19|20)\d\d$/;

function parseMonthNumber(part: string): number | undefined {
  if (/^(0?[1-9]|1[0-2])$/.test(part)) return Number(part);
  const numbers = MONTH_NAMES.flatMap((names, index) =>
    part.length >= 3 && names.some((name) => name.startsWith(part)) ? [index + 1] : [],
  );
  return numbers.length === 1 ? numbers[0] : undefined;
}

/** `2022-05`, `5/2022` or `May 2022` as `2022-05`. A lone year stays a year. */
export function parseMonth(typed: string): string | undefined {
  const text = fold(typed).trim();
  const parts = (isDay(text) ? text.slice(0, 7) : text)
    .replace(/([a-z])(\d)/, '$1 $2')
    .split(/[\s,./\u2010-\u2015-]+/)
    .filter((part) => part && part !== 'de');
  const year = parts.find((part) => YEAR.test(part));
  if (!year || parts.length > 2) return undefined;
  if (parts.length === 1) return year;
  const month = parseMonthNumber(parts.find((part) => part !== year) ?? '');
  return month === undefined ? undefined : `${year}-${String(month).padStart(2, '0')}`;
}

/** `2023-02` as `Feb 2023`, and `2014` as it is. */
export function formatMonth(month: string): string {
  const name = MONTH_ABBREVIATIONS[Number(month.slice(5)) - 1];
  return name ? `${name} ${month.slice(0, 4)}` : month;
}

/** `Feb 2023 - May 2023`, `2014 - Present`, or the one date that there is. */
export function formatMonthRange(
  start?: string,
  end?: string,
  current = false,
  wording = { formatMonth, present: 'Present' },
): string {
  const from = start && wording.formatMonth(start);
  const until = current ? wording.present : end && wording.formatMonth(end);
  return [from, until !== from && until].filter(Boolean).join(' - ');
}

/** Negative when the first is earlier. Beside a lone year, only the years are compared. */
export function compareMonths(first: string, second: string): number {
  const length = Math.min(first.length, second.length);
  return compareText(first.slice(0, length), second.slice(0, length));
}

/** Counts months from year 0. A lone year counts as its July, which halves the possible error. */
function toMonthIndex(month: string): number {
  return Number(month.slice(0, 4)) * 12 + Number(month.slice(5, 7) || 7);
}

/** `2 years 3 months`, counting both ends. With a lone year at either end, `about 2 years`. */
export function formatMonthSpan(start: string, end: string): string {
  const monthCount = Math.max(1, toMonthIndex(end) - toMonthIndex(start) + 1);
  if (start.length === 4 || end.length === 4) {
    return monthCount < 12
      ? 'up to a year'
      : `about ${countOf(Math.round(monthCount / 12), 'year')}`;
  }
  const [years, months] = [Math.floor(monthCount / 12), monthCount % 12];
  return [years > 0 && countOf(years, 'year'), months > 0 && countOf(months, 'month')]
    .filter(Boolean)
    .join(' ');
}
