import type { ParsedEntry } from '../structure/selectFields';
import type { ClassifiedLine } from '../structure/types';
import { hasUndatedPresent, isDateWord, isOnlyPeriod, type Period } from './periods';

export interface EntryDates {
  period?: Period;
  /** The lines that `period` was read from. */
  dateLines: ClassifiedLine[];
}

function hasDateCell({ period, text }: ClassifiedLine): boolean {
  return period !== undefined && text.split(/[\t:]/).some(isOnlyPeriod);
}

/** True if `period` is the range of years `years`, with its months. */
function addsMonths(period: Period | undefined, years: Period | undefined): boolean {
  const hasSameEnd = period?.end?.slice(0, 4) === years?.end;
  return hasSameEnd && period?.start?.startsWith(`${years?.start}-`) === true;
}

/** True if the margin has "Present" on `line`, above or below the start date on `dateLine`. */
function isPresentBeside(line: ClassifiedLine, dateLine: ClassifiedLine): boolean {
  return (
    Math.abs(line.index - dateLine.index) <= 2 &&
    hasDateCell(dateLine) &&
    line.text.split('\t').some((cell) => isDateWord(cell) && hasUndatedPresent(cell))
  );
}

function findDateLine({ lines }: ParsedEntry): ClassifiedLine | undefined {
  const datedLines = lines.filter(({ period }) => period);
  const dateLine =
    datedLines.find(({ isDateLine }) => isDateLine) ??
    // A date in the margin can be level with any line of its entry.
    datedLines.find((line) => !line.role.endsWith('Text') || hasDateCell(line));
  return (
    datedLines.find(({ period, bullet }) => !bullet && addsMonths(period, dateLine?.period)) ??
    dateLine
  );
}

/** Returns the dates of `entry`. Its start and its end can stand on two lines. */
export function findEntryDates(entry: ParsedEntry): EntryDates {
  const line = findDateLine(entry);
  if (!line?.period) {
    const current = entry.lines.some(
      ({ role, text }) => !role.endsWith('Text') && hasUndatedPresent(text),
    );
    return { period: current ? { current, isRange: true } : undefined, dateLines: [] };
  }
  const { period } = line;
  const isOpen =
    !period.isRange ||
    (period.current && !/\p{L}$/u.test(line.text.slice(0, line.text.length - period.after.length)));
  const lineBelow = entry.lines.find(
    (other) =>
      isOpen &&
      other.index > line.index &&
      other.index <= line.index + 2 &&
      other.period &&
      (hasDateCell(other) || !other.role.endsWith('Text')),
  );
  if (!period.isRange && entry.lines.some((other) => isPresentBeside(other, line)))
    return { period: { start: period.start, current: true, isRange: true }, dateLines: [line] };
  if (!lineBelow?.period) return { period, dateLines: [line] };
  if (lineBelow.period.isRange)
    return period.isRange
      ? { period, dateLines: [line] }
      : { period: lineBelow.period, dateLines: [lineBelow] };
  const [start, end] = [period.start, lineBelow.period.start].sort();
  return start?.length === end?.length
    ? { period: { start, end, current: false, isRange: true }, dateLines: [line, lineBelow] }
    : { period, dateLines: [line] };
}
