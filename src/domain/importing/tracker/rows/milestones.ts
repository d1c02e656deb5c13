import type { Status } from '@/types/application.types';
import type { CellDate } from '../dateColumns';
import type { Field } from '../fields';
import { toPlainWords } from '../plainWords';
import { detectStatus } from '../statuses/guessStatus';
import { splitEvents } from '../statuses/statusClauses';
import { INTERVIEW_REACHED, STAGE_REACHED } from '../vocabulary/cellWords';
import { isNo, isYes } from './cellValues';
import type { Cell, RowCells } from './rowCells';

export interface Milestone extends CellDate {
  /** The heading of the column that records it. */
  heading: string;
}

function takeDate(cells: RowCells, cell: Cell): CellDate | undefined {
  const { date, text } = cell;
  if (date ? !date.saysMore : isNo(text)) cells.place(cell);
  else if (!date && /\d/.test(text)) cells.remark(cell, 'isn’t a date');
  return date;
}

function saysReached({ field, text }: Cell): boolean {
  const words = toPlainWords(text);
  return STAGE_REACHED.test(words) || (field === 'interviewDate' && INTERVIEW_REACHED.test(words));
}

export function takeDay(cells: RowCells, field: Field): string | undefined {
  const [cell] = cells.of(field);
  return cell && takeDate(cells, cell)?.day;
}

/** Dates each status in a diary, where an event that names none has `rowStatus`. */
export function findDiaryDays(
  cells: RowCells,
  rowStatus: Status,
  today: string,
): Map<Status, string> {
  const days = new Map<Status, string>();
  for (const { text, columnDates } of cells.of('status'))
    for (const event of splitEvents(text)) {
      const day = columnDates?.get(event)?.day;
      if (!day) continue;
      const status = detectStatus(event)?.status ?? rowStatus;
      // The earliest day wins, and a future one is only an appointment.
      if (day <= (days.get(status) ?? today)) days.set(status, day);
    }
  return days;
}

/** A column such as "Interview" holds a date, a tick or a word. Each says that it happened. */
export function takeMilestones(cells: RowCells, field: Field, maxCount = Infinity): Milestone[] {
  return cells
    .of(field)
    .slice(0, maxCount)
    .flatMap((cell) => {
      const { heading, text } = cell;
      if (isYes(text)) {
        cells.place(cell);
        return { heading };
      }
      const date = takeDate(cells, cell);
      return date || saysReached(cell) ? { ...date, heading } : [];
    });
}
