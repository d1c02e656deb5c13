import { isDateField } from './fields';
import { splitEvents } from './statuses/statusClauses';
import type { DateAnswers, DayOrder, TrackerChoices, TrackerRow } from './tracker';
import { resolveDay, parseWrittenDate, isAmbiguousDate, type WrittenDate } from './writtenDate';

export interface CellDate extends Pick<WrittenDate, 'time' | 'saysMore'> {
  /** Absent while it waits for the user's answer. */
  day?: string;
}

/** For each answer that the dates need, a cell that shows why. */
export type DateQuestions = Partial<Record<keyof DateAnswers, string>>;

interface DateColumns {
  /** For each column, its dates by their text: a cell, or an event in a status cell. */
  dates: Map<string, CellDate>[];
  questions: DateQuestions;
}

type WrittenDates = [cell: string, date: WrittenDate][];

/** LinkedIn's form, `11/3/24, 11:39 PM`, which puts the month first in every country. */
const AMERICAN_STAMP = /^\d\d?\/\d\d?\/\d\d, \d\d?:\d\d [AP]M$/;

function writtenDatesIn(cells: readonly string[]): WrittenDates {
  return [...new Set(cells)].flatMap((cell): WrittenDates => {
    const date = parseWrittenDate(cell);
    return date ? [[cell, date]] : [];
  });
}

function ordersShownBy(dates: WrittenDates): DayOrder[] {
  const orders: DayOrder[] = [];
  if (dates.some(([, date]) => !date.monthFirst)) orders.push('dayFirst');
  if (dates.some(([, date]) => !date.dayFirst)) orders.push('monthFirst');
  const isAmerican = orders.length === 0 && dates.some(([cell]) => AMERICAN_STAMP.test(cell));
  return isAmerican ? ['monthFirst'] : orders;
}

/** A column's own dates decide its order. Where they show none, the other columns' dates do. */
function settledOrder(own: DayOrder[], wholeSheet: DayOrder[]): DayOrder | undefined {
  const orders = own.length > 0 ? own : wholeSheet;
  return orders.length === 1 ? orders[0] : undefined;
}

export function readDateColumns(rows: readonly TrackerRow[], choices: TrackerChoices): DateColumns {
  const columns = choices.columns.map(({ field }, column) => {
    if (field !== 'status' && !isDateField(field)) return [];
    const cells = rows.map((row) => row.cells[column] ?? '');
    if (field !== 'status') return writtenDatesIn(cells);
    // Without a year, the numbers in a status may be a round, as in `1/3`.
    return writtenDatesIn([...new Set(cells)].flatMap(splitEvents)).filter(([, { year }]) => year);
  });
  const sheetOrders = ordersShownBy(columns.flat());
  const questions: DateQuestions = {};

  const dates = columns.map((written) => {
    const settled = settledOrder(ordersShownBy(written), sheetOrders);
    const answers = { dayOrder: settled ?? choices.dayOrder, yearEnd: choices.yearEnd };
    const byCell = new Map<string, CellDate>();
    for (const [cell, date] of written) {
      const asksOrder = !settled && isAmbiguousDate(date);
      if (asksOrder) questions.dayOrder ??= cell;
      if (!date.year) questions.yearEnd ??= cell;
      const day = resolveDay(date, answers);
      const waits = (asksOrder && !answers.dayOrder) || (!date.year && !answers.yearEnd);
      if (day || waits) byCell.set(cell, { day, time: date.time, saysMore: date.saysMore });
    }
    return byCell;
  });
  return { dates, questions };
}
