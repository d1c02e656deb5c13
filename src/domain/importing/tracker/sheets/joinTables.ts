import { hashRow } from '../matching/rowIds';
import type { Tracker, TrackerColumn } from '../tracker';
import type { Table } from './findTable';
import { getHeadingKey } from './headings';
import { checkColumnCount } from './sheet';

/** Gives `a-1`, `b-1`, `a-2` for `a`, `b`, `a`. */
function createNumberer(): (key: string) => string {
  const counts = new Map<string, number>();
  return (key) => {
    const count = (counts.get(key) ?? 0) + 1;
    counts.set(key, count);
    return `${key}-${count}`;
  };
}

/** One table from several. Columns with the same heading and meaning become one. */
export function joinTables(tables: readonly Table[]): Omit<Tracker, 'problems'> {
  const columns = new Map<string, TrackerColumn>();
  const keyed = tables.map((table) => {
    const numbered = createNumberer();
    const keys = table.columns.map((column) => {
      const key = numbered(`${column.field} ${getHeadingKey(column.heading)}`);
      if (!columns.has(key)) columns.set(key, column);
      return key;
    });
    checkColumnCount(table.name, columns.size);
    return { ...table, keys };
  });

  const numbered = createNumberer();
  const rows = keyed.flatMap(({ name, keys, columns: ownColumns, rows: ownRows }) => {
    const sources = [...columns.keys()].map((key) => keys.indexOf(key));
    return ownRows.map(({ number, cells, hasStrayQuote, isRealigned }) => ({
      id: numbered(hashRow(cells, ownColumns)),
      place: tables.length > 1 ? `Row ${number} of “${name}”` : `Row ${number}`,
      cells: sources.map((source) => (source < 0 ? '' : (cells[source] ?? ''))),
      hasStrayQuote,
      isRealigned,
    }));
  });
  return { columns: [...columns.values()], rows };
}
