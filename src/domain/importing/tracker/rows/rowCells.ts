import type { CellDate } from '../dateColumns';
import type { Field } from '../fields';
import { quoteText } from '../quoteText';
import type { TrackerColumn, TrackerRow } from '../tracker';

export interface Cell extends TrackerColumn {
  text: string;
  date?: CellDate;
  /** The dates in its column, by their text. */
  columnDates?: ReadonlyMap<string, CellDate>;
}

/** A row's filled cells. Whatever no field takes is left over for a note, so nothing is dropped. */
export class RowCells {
  readonly remarks: string[] = [];
  readonly doubts: string[] = [];
  private readonly cells: Cell[] = [];
  private readonly cellsByField = new Map<Field, Cell[]>();
  private readonly placed = new Set<Cell>();

  constructor(
    row: TrackerRow,
    columns: readonly TrackerColumn[],
    dates: readonly ReadonlyMap<string, CellDate>[],
  ) {
    columns.forEach(({ heading, field }, index) => {
      const text = row.cells[index];
      if (!text?.trim() || field === 'skip') return;
      const columnDates = dates[index];
      const cell = { heading, field, text, date: columnDates?.get(text), columnDates };
      this.cells.push(cell);
      this.cellsByField.set(field, [...this.of(field), cell]);
    });
  }

  of(field: Field): readonly Cell[] {
    return this.cellsByField.get(field) ?? [];
  }

  place(cell: Cell): void {
    this.placed.add(cell);
  }

  remark({ heading, text }: Cell, fault: string): void {
    this.remarks.push(`${heading} ${quoteText(text)} ${fault}, so it goes into a note.`);
  }

  /** The first of a field's cells that `read` accepts. `fault` words the remark on one it doesn't. */
  take<Value>(
    field: Field,
    read: (text: string) => Value | undefined,
    fault?: string,
  ): Value | undefined {
    for (const cell of this.of(field)) {
      const value = read(cell.text);
      if (value !== undefined) {
        this.place(cell);
        return value;
      }
      if (fault) this.remark(cell, fault);
    }
    return undefined;
  }

  leftOver(): Cell[] {
    return this.cells.filter((cell) => !this.placed.has(cell));
  }
}
