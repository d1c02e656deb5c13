import type { CellDate } from '../dateColumns';
import type { Field } from '../fields';
import { isNo, isYes } from './cellValues';
import type { Cell, RowCells } from './rowCells';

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
export function takeMilestones(cells: RowCells, field: Field, most = 1): CellDate[] {
  return cells
    .of(field)
    .slice(0, most)
    .flatMap((cell) => {
      if (!isYes(cell.text)) return takeDate(cells, cell) ?? [];
      cells.place(cell);
      return [{}];
    });
}
