import { matchOwnCsvHeadings } from '@/domain/backup/csvColumns';
import { unguardFormula } from '@/domain/backup/formulaGuard';
import type { TrackerColumn } from '../tracker';
import { countTitleRows, findHeaderIndex } from './findHeader';
import { guessColumns } from './guessColumns';
import { realignRow } from './realignRow';
import { recogniseColumns } from './recogniseColumns';
import { checkColumnCount, type LinkedRow, type Sheet } from './sheet';
import { addSectionColumn } from './statusGroups';
import { tidyCell } from './tidyCell';

export interface Table extends Sheet {
  columns: TrackerColumn[];
}

const SAMPLE_SIZE = 50;

/** Spread over the whole column, as a sheet may be sorted by date or by status. */
function sampleColumn(rows: readonly LinkedRow[], column: number): string[] {
  const filled = rows.map(({ cells }) => cells[column] ?? '').filter(Boolean);
  const step = Math.ceil(filled.length / SAMPLE_SIZE);
  return filled.filter((_, index) => index % step === 0);
}

/** The table on a sheet, without the titles above it or the repeats of its header. */
export function findTable({ name, rows: allRows }: Sheet): Table {
  const width = allRows.reduce(
    (widest, { cells }) => Math.max(widest, cells.findLastIndex((cell) => cell.trim()) + 1),
    0,
  );
  checkColumnCount(name, width);
  const cropped = allRows.map((row) => ({ ...row, cells: row.cells.slice(0, width) }));
  const headerIndex = findHeaderIndex(cropped);
  const header = cropped[headerIndex]?.cells ?? [];
  const headings = Array.from({ length: width }, (_, column) => tidyCell(header[column] ?? ''));

  // Our own download holds exactly what the user wrote, so nothing in it is tidied away.
  const ownFields = matchOwnCsvHeadings(headings);
  const readCell = ownFields ? unguardFormula : tidyCell;
  const dataIndex = headerIndex < 0 ? countTitleRows(cropped, width) : headerIndex + 1;
  const rows = cropped
    .slice(dataIndex)
    .filter(({ cells }) => cells.some((cell, column) => cell !== header[column]))
    .map((row) => ({ ...row, cells: headings.map((_, at) => readCell(row.cells[at] ?? '')) }));

  const sampled = headings.map((heading, at) => ({ heading, sample: sampleColumn(rows, at) }));
  const fields = ownFields ?? recogniseColumns(sampled);
  const guesses = guessColumns(sampled, fields);
  const columns = sampled.map((column, at): TrackerColumn => {
    const heading = column.heading.replace(/\s+/g, ' ') || `Column ${at + 1}`;
    const guessedField = guesses.get(column);
    if (guessedField) return { heading, field: guessedField, isGuessed: true };
    return { heading, field: fields[at] ?? 'extra' };
  });
  if (ownFields) return { name, columns, rows };
  const headedFields = columns
    .slice(0, headings.findLastIndex(Boolean) + 1)
    .map(({ field }) => field);
  const alignedRows = rows.map((row) => realignRow(row, headedFields));
  return addSectionColumn({ name, columns, rows: alignedRows }, cropped.slice(0, dataIndex));
}
