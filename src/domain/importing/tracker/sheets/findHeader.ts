import { isWebLink } from '@/utils/links';
import { readStatusPhrase, recogniseStatus } from '../statusWords';
import { STATUS_HEADING } from '../vocabulary/headingWords';
import { parseWrittenDate } from '../writtenDate';
import { isJobTitle } from './guessColumns';
import { getHeadingKey, matchHeading } from './headings';
import type { LinkedRow } from './sheet';

const ROWS_TO_SEARCH = 20;
const MAX_TITLE_ROWS = 3;

function countFilledCells(cells: readonly string[]): number {
  return cells.filter((cell) => cell.trim()).length;
}

/** `Applied` is a heading over dates or ticks, and a cell over other statuses. */
function isStatusCell(cell: string, cellBelow = ''): boolean {
  return (
    readStatusPhrase(cell).isUnderstood &&
    recogniseStatus(cellBelow) !== undefined &&
    !STATUS_HEADING.test(getHeadingKey(cell))
  );
}

function isApplicationRow(cells: readonly string[], cellsBelow: readonly string[] = []): boolean {
  if (cells.some((cell) => matchHeading(cell)?.field === 'employer')) return false;
  return cells.some(
    (cell, index) =>
      parseWrittenDate(cell) !== undefined ||
      isWebLink(cell) ||
      (isJobTitle(cell) && !matchHeading(cell)) ||
      isStatusCell(cell, cellsBelow[index]),
  );
}

/** A row of totals above the table may read `Applied, Interview, Offer`, but names no role. */
function scoreHeader(cells: readonly string[], cellsBelow?: readonly string[]): number {
  const fields = new Set(cells.flatMap((cell) => matchHeading(cell)?.field ?? []));
  // `Internship`, `Applied` and `Rejected` are headings, and also an application's cells.
  if (fields.size < 2 || (fields.size < 4 && isApplicationRow(cells, cellsBelow))) return 0;
  return fields.has('title') || fields.has('employer') ? fields.size * 10 : fields.size;
}

/** The row with the most headings that we know, else the fullest above the data. -1 if there is no header. */
export function findHeaderIndex(allRows: readonly LinkedRow[]): number {
  const rows = allRows.slice(0, ROWS_TO_SEARCH).map(({ cells }) => cells);
  const scores = rows.map((cells, index) => scoreHeader(cells, rows[index + 1]));
  if (scores.some((score) => score > 0)) return scores.indexOf(Math.max(...scores));

  // A title above the table may hold a date too, but fills few cells.
  const minCellCount = Math.max(...rows.map(countFilledCells)) / 2;
  const dataIndex = rows.findIndex(
    (cells, index) =>
      countFilledCells(cells) > minCellCount && isApplicationRow(cells, rows[index + 1]),
  );
  const counts = rows.slice(0, dataIndex < 0 ? undefined : dataIndex).map(countFilledCells);
  return counts.indexOf(Math.max(minCellCount, ...counts));
}

/** For a sheet without a header. A title fills one cell, as may a row in a table of two columns. */
export function countTitleRows(rows: readonly LinkedRow[], width: number): number {
  const index = rows.findIndex(({ cells }) => countFilledCells(cells) > 1);
  return width > 2 && index <= MAX_TITLE_ROWS ? Math.max(index, 0) : 0;
}
