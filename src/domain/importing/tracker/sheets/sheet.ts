import type { SheetRow } from '../../files/csv';
import { ImportError } from '../../files/importError';

export interface LinkedRow extends SheetRow {
  /** By column: the address that a workbook's cell opens, which its text need not show. */
  links?: ReadonlyMap<number, string>;
  /** Its cells were not under their headings, and have been moved. */
  isRealigned?: boolean;
}

/** A CSV file, or one sheet of a workbook. */
export interface Sheet {
  name: string;
  rows: LinkedRow[];
}

const MOST_COLUMNS = 200;

export function checkColumnCount(name: string, count: number): void {
  if (count <= MOST_COLUMNS) return;
  throw new ImportError(
    `“${name}” has more than ${MOST_COLUMNS} columns, the most that can be imported. ` +
      'Save a copy with one application to a row, and only the columns that you need.',
  );
}
