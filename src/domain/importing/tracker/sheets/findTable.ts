import { matchOwnCsvHeadings } from '@/domain/backup/csvColumns';
import { unguardFormula } from '@/domain/backup/formulaGuard';
import type { TrackerColumn } from '../tracker';
import { findHeaderIndex } from './findHeader';
import { guessColumns } from './guessColumns';
import { realignRow } from './realignRow';
import { recogniseColumns } from './recogniseColumns';
import { checkColumnCount, type LinkedRow, type Sheet } from './sheet';
import { tidyCell } from './tidyCell';

export interface Table extends Sheet {
  columns: TrackerColumn[];
}

const SAMPLE_SIZE = 50;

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
  const headerIndex = findHeaderIndex(cropped);
  const header = cropped[headerIndex]?.cells ?? [];
  const headings = Array.from({ length: width }, (_, column) => tidyCell(header[column] ?? ''));

  // Our own download holds exactly what the user wrote, so nothing in it is tidied away.
  const ownFields = matchOwnCsvHeadings(headings);
  const readCell = ownFields ? unguardFormula : tidyCell;
  const rows = cropped
    .slice(headerIndex + 1)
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
  if (ownFields || headerIndex < 0) return { name, columns, rows };
  const headedFields = columns
    .slice(0, headings.findLastIndex(Boolean) + 1)
    .map(({ field }) => field);
  return { name, columns, rows: rows.map((row) => realignRow(row, headedFields)) };
}
