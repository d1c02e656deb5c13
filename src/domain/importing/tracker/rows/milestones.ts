import type { CellDate } from '../dateColumns';
import type { Field } from '../fields';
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

export function takeDay(cells: RowCells, field: Field): string | undefined {
  const [cell] = cells.of(field);
  return cell && takeDate(cells, cell)?.day;
}

/** A column such as "Interview" holds a date, or only a tick. Either says that it happened. */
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
      return date ? { ...date, heading } : [];
    });
}
