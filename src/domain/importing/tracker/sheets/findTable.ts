import { matchOwnCsvHeadings } from '@/domain/backup/csvColumns';
import { unguardFormula } from '@/domain/backup/formulaGuard';
import type { TrackerColumn } from '../tracker';
import { isFullDate, parseWrittenDate } from '../writtenDate';
import { matchHeading } from './headings';
import { realignRow } from './realignRow';
import { recogniseColumns } from './recogniseColumns';
import { checkColumnCount, type LinkedRow, type Sheet } from './sheet';
import { tidyCell } from './tidyCell';

export interface Table extends Sheet {
  columns: TrackerColumn[];
}

const ROWS_TO_SEARCH = 20;
const SAMPLE_SIZE = 50;

function findBestRowIndex(rows: readonly LinkedRow[], score: (cells: string[]) => number): number {
  const scores = rows.slice(0, ROWS_TO_SEARCH).map(({ cells }) => score(cells));
  return scores.indexOf(Math.max(...scores));
}

/** A row of totals above the table may read `Applied, Interview, Offer`, but names no role. */
function scoreHeader(cells: readonly string[]): number {
  const fields = new Set(cells.flatMap((cell) => matchHeading(cell)?.field ?? []));
  if (fields.size < 2) return 0;
  if (fields.has('title') || fields.has('employer')) return fields.size * 10;
  // `Applied` and `Rejected` beside a date are an application's cells, not headings.
  return cells.some(isFullDate) ? 0 : fields.size;
}

/** The row with the most headings that we know, else the first full one. -1 if that is data. */
function findHeader(rows: readonly LinkedRow[]): number {
  const known = findBestRowIndex(rows, scoreHeader);
  if (scoreHeader(rows[known]?.cells ?? []) > 0) return known;
  const fullest = findBestRowIndex(rows, (cells) => cells.filter((cell) => cell.trim()).length);
  return rows[fullest]?.cells.some(parseWrittenDate) ? -1 : fullest;
}

function sampleColumn(rows: readonly LinkedRow[], column: number): string[] {
  const sample: string[] = [];
  for (const { cells } of rows) {
    const cell = cells[column];
    if (cell && sample.push(cell) === SAMPLE_SIZE) break;
  }
  return sample;
}

/** The table on a sheet, without the titles above it or the repeats of its header. */
export function findTable({ name, rows: allRows }: Sheet): Table {
  const width = allRows.reduce(
    (widest, { cells }) => Math.max(widest, cells.findLastIndex((cell) => cell.trim()) + 1),
    0,
  );
  checkColumnCount(name, width);
  const cropped = allRows.map((row) => ({ ...row, cells: row.cells.slice(0, width) }));
  const headerIndex = findHeader(cropped);
  const header = cropped[headerIndex]?.cells ?? [];
  const headings = Array.from({ length: width }, (_, column) => tidyCell(header[column] ?? ''));

  // Our own download holds exactly what the user wrote, so nothing in it is tidied away.
  const ownFields = matchOwnCsvHeadings(headings);
  const readCell = ownFields ? unguardFormula : tidyCell;
  const rows = cropped
    .slice(headerIndex + 1)
    .filter(({ cells }) => cells.some((cell, column) => cell !== header[column]))
    .map((row) => ({ ...row, cells: headings.map((_, at) => readCell(row.cells[at] ?? '')) }));

  const fields =
    ownFields ??
    recogniseColumns(headings.map((heading, at) => ({ heading, sample: sampleColumn(rows, at) })));
  const columns = fields.map((field, at) => ({
    heading: headings[at]?.replace(/\s+/g, ' ') || `Column ${at + 1}`,
    field,
  }));
  if (ownFields) return { name, columns, rows };
  const headedFields = fields.slice(0, headings.findLastIndex(Boolean) + 1);
  return { name, columns, rows: rows.map((row) => realignRow(row, headedFields)) };
}
