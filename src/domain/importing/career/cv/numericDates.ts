export type DateOrder = 'dayFirst' | 'monthFirst';

/** Captures the first number, the separator and the second number of a date such as 03/04/2021. */
const NUMERIC_DATE =
  /(?<![\d/.]|\d{4}-)(\d\d?) ?([/.-]) ?(\d\d?) ?\2 ?(?:(?:19|20)\d\d|\d\d)(?![\d/]|[.-]\d)/g;

const MIN_MONTH_START_COUNT = 2;

/** 01/04/2019 and 01/09/2021 are the first days of two months, not two days in January. */
function inferOrderFromMonthStarts(dates: readonly RegExpMatchArray[]): DateOrder | undefined {
  const orders = new Map<string, DateOrder>();
  for (const [date, first, , second] of dates)
    if (Number(first) === 1 && Number(second) > 1) orders.set(date, 'dayFirst');
    else if (Number(second) === 1 && Number(first) > 1) orders.set(date, 'monthFirst');
  const [order, otherOrder] = new Set(orders.values());
  const minCount = Math.max(MIN_MONTH_START_COUNT, dates.length / 3);
  return orders.size >= minCount && !otherOrder ? order : undefined;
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
