export type DateOrder = 'dayFirst' | 'monthFirst';

/** Captures the first number, the separator and the second number of a date such as 03/04/2021. */
const NUMERIC_DATE =
  /(?<![\d/.]|\d{4}-)(\d\d?) ?([/.-]) ?(\d\d?) ?\2 ?(?:(?:19|20)\d\d|\d\d)(?![\d/]|[.-]\d)/g;

/** 01/04/2019 and 01/09/2021 are the first days of two months, not two days in January. */
function inferOrderFromMonthStarts(dates: readonly RegExpMatchArray[]): DateOrder | undefined {
  const starts = dates.filter(([, a, , b]) => (Number(a) === 1) !== (Number(b) === 1));
  if (new Set(starts.map(([date]) => date)).size < Math.max(2, dates.length / 3)) return undefined;
  if (starts.every(([, first]) => Number(first) === 1)) return 'dayFirst';
  return starts.every(([, first]) => Number(first) > 1) ? 'monthFirst' : undefined;
}

/** Returns the order that the numeric dates in `text` show, unless they show none or both. */
export function inferDateOrder(text: string): DateOrder | undefined {
  const dates = [...text.matchAll(NUMERIC_DATE)];
  const hasDayFirst = dates.some(
    ([, first, separator, second]) =>
      Number(second) <= 12 && (Number(first) > 12 || separator === '.'),
  );
  const hasMonthFirst = dates.some(
    ([, first, , second]) => Number(first) <= 12 && Number(second) > 12,
  );
  if (hasDayFirst && hasMonthFirst) return undefined;
  if (!hasDayFirst && !hasMonthFirst) return inferOrderFromMonthStarts(dates);
  return hasDayFirst ? 'dayFirst' : 'monthFirst';
}

/** Returns the dates in `text` whose month can be either of their first two numbers. */
export function findAmbiguousDates(text: string): string[] {
  return [...text.matchAll(NUMERIC_DATE)]
    .filter(([date, first, , second]) => Number(first) !== Number(second) && !inferDateOrder(date))
    .map(([date]) => date);
}
