// Some people group their rows by status, under section rows or on separate sheets.
import { recogniseLabel, recogniseStatus } from '../statusWords';
import type { Table } from './findTable';
import type { LinkedRow } from './sheet';

const SECTION_COLUMN = { heading: 'Section', field: 'status', isGuessed: true } as const;

/** `Rejected` for the lone cell `Rejected (12)`. Any other lone cell ends a section, and gives ''. */
function getSectionLabel({ cells }: LinkedRow): string | undefined {
  const index = cells.findIndex(Boolean);
  if (index < 0 || index !== cells.findLastIndex(Boolean)) return undefined;
  const label = (cells[index] ?? '').replace(/\(\d+\)/, '').trim();
  return recogniseLabel(label) ? label : '';
}

/** Replaces section rows with a status column. The first section may be in `rowsAbove` the header. */
export function addSectionColumn(table: Table, rowsAbove: readonly LinkedRow[]): Table {
  const { columns } = table;
  const labels = table.rows.map(getSectionLabel);
  let section = rowsAbove.map(getSectionLabel).findLast(Boolean);
  // An employer such as `Target` also reads as a status, so one label shows nothing.
  if (new Set([section, ...labels].filter(Boolean)).size < 2) return table;

  const rows = table.rows.flatMap((row, rowIndex) => {
    section = labels[rowIndex] ?? section;
    if (labels[rowIndex]) return [];
    const hasStatus = columns.some(({ field }, index) => field === 'status' && row.cells[index]);
    return { ...row, cells: [...row.cells, hasStatus ? '' : (section ?? '')] };
  });
  return { ...table, rows, columns: [...columns, SECTION_COLUMN] };
}

export function addSheetNameColumn(table: Table): Table {
  const name = table.name.replace(/(?:_\d+)?\.\w{3}$/, '');
  if (!recogniseStatus(name) || table.columns.some(({ field }) => field === 'status')) return table;
  return {
    ...table,
    columns: [{ heading: 'Sheet name', field: 'status' }, ...table.columns],
    rows: table.rows.map((row) => ({ ...row, cells: [name, ...row.cells] })),
  };
}
