export type DateOrder = 'dayFirst' | 'monthFirst';

/** Captures the first number, the separator and the second number of a date such as 03/04/2021. */
const NUMERIC_DATE =
  /(?<![\d/.]|\d{4}-)(\d\d?) ?([/.-]) ?(\d\d?) ?\2 ?(?:(?:19|20)\d\d|\d\d)(?![\d/]|[.-]\d)/g;

/** Returns the order that the numeric dates in `text` prove, unless they prove none or both. */
export function inferDateOrder(text: string): DateOrder | undefined {
  const dates = [...text.matchAll(NUMERIC_DATE)];
  const hasDayFirst = dates.some(
    ([, first, separator, second]) =>
      Number(second) <= 12 && (Number(first) > 12 || separator === '.'),
  );
  const hasMonthFirst = dates.some(
    ([, first, , second]) => Number(first) <= 12 && Number(second) > 12,
  );
  if (hasDayFirst === hasMonthFirst) return undefined;
  return hasDayFirst ? 'dayFirst' : 'monthFirst';
}

/** Returns the dates in `text` whose month can be either of their first two numbers. */
export function findAmbiguousDates(text: string): string[] {
  return [...text.matchAll(NUMERIC_DATE)]
    .filter(([date, first, , second]) => Number(first) !== Number(second) && !inferDateOrder(date))
    .map(([date]) => date);
}
