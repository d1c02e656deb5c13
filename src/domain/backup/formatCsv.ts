import Papa from 'papaparse';
import { guardFormula } from './formulaGuard';

/** Without it, Excel reads UTF-8 as its local encoding. */
const BYTE_ORDER_MARK = '\ufeff';

/** No cell can be evaluated as a formula. */
export function formatCsv(rows: readonly (readonly string[])[]): string {
  const guardedRows = rows.map((cells) => cells.map(guardFormula));
  // Quoting every cell keeps a semicolon or a tab in it from starting a cell of its own.
  return BYTE_ORDER_MARK + Papa.unparse(guardedRows, { quotes: true });
}
