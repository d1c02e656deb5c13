import type { Tracker, TrackerColumn } from '../tracker';
import type { Table } from './findTable';
import { headingKey } from './headings';
import { checkColumnCount } from './sheet';

const HASH_MULTIPLIERS = [0x9e3779b1, 0x85ebca6b, 0xc2b2ae35];
const HASHED_LENGTH = 200;

/** The same for the same cells, in whichever order the columns stand. */
function fingerprint(cells: readonly string[]): string {
  const text = cells
    .filter(Boolean)
    .map((cell) => cell.slice(0, HASHED_LENGTH))
    .sort()
    .join('\n');
  return HASH_MULTIPLIERS.map((multiplier) => {
    let hash = multiplier;
    for (let index = 0; index < text.length; index += 1)
      hash = Math.imul(hash ^ (hash >>> 15) ^ text.charCodeAt(index), multiplier);
    return (hash >>> 0).toString(36).padStart(7, '0');
  }).join('');
}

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
      const key = numbered(`${column.field} ${headingKey(column.heading)}`);
      if (!columns.has(key)) columns.set(key, column);
      return key;
    });
    checkColumnCount(table.name, columns.size);
    return { ...table, keys };
  });

  const numbered = createNumberer();
  const rows = keyed.flatMap(({ name, keys, rows: ownRows }) => {
    const sources = [...columns.keys()].map((key) => keys.indexOf(key));
    return ownRows.map(({ number, cells, hasStrayQuote }) => ({
      id: numbered(fingerprint(cells)),
      place: tables.length > 1 ? `Row ${number} of “${name}”` : `Row ${number}`,
      cells: sources.map((source) => (source < 0 ? '' : (cells[source] ?? ''))),
      hasStrayQuote,
    }));
  });
  return { columns: [...columns.values()], rows };
}
