import { isWebLink } from '@/utils/links';
import { isDateField, type Field } from '../fields';
import { isTick } from '../rows/cellValues';
import { recogniseStatus } from '../statusWords';
import { parseWrittenDate } from '../writtenDate';
import type { LinkedRow } from './sheet';

/** An unquoted comma moves the later cells to the right, and a missing cell moves them to the left. */
const OFFSETS = [1, -1, 2, -2, 3, -3];
/** One stray status word gains at most 2, so a second cell has to agree with it. */
const MIN_SCORE_GAIN = 3;
const MAX_STATUS_LENGTH = 40;

function hasCheckableType(field: Field): boolean {
  return field === 'status' || field === 'url' || isDateField(field);
}

function fitsField(cell: string, field: Field): boolean {
  if (field === 'status') return recogniseStatus(cell) !== undefined;
  if (field === 'url') return isWebLink(cell);
  const date = parseWrittenDate(cell);
  return date ? !date.saysMore : isTick(cell);
}

/** 1 for a cell of its column's type, -1 for another type or a cell beyond the header, else 0. */
function scoreCell(cell: string | undefined, field: Field | undefined): number {
  if (!cell || (field && !hasCheckableType(field))) return 0;
  return field && fitsField(cell, field) ? 1 : -1;
}

function scoreCells(cells: readonly string[], fields: readonly Field[]): number {
  return cells.reduce((sum, cell, index) => sum + scoreCell(cell, fields[index]), 0);
}

/** Undoes a shift that starts at `index`, by joining cells or by inserting empty ones. */
function undoShift(cells: readonly string[], index: number, offset: number): string[] {
  const head = cells.slice(0, index);
  const padding = Array.from({ length: Math.abs(offset) }, () => '');
  if (offset < 0) return [...head, ...padding, ...cells.slice(index, offset)];
  const end = index + offset + 1;
  const joined = cells.slice(index, end).filter(Boolean).join(', ');
  return [...head, joined, ...cells.slice(end), ...padding];
}

/** The offsets from `statusIndex` of the cells that hold a status and can move there without loss. */
function findStatusOffsets(cells: readonly string[], statusIndex: number): number[] {
  return OFFSETS.filter((offset) => {
    const cell = cells[statusIndex + offset] ?? '';
    const losesCells = offset < 0 && cells.slice(offset).some(Boolean);
    return !losesCells && cell.length <= MAX_STATUS_LENGTH && fitsField(cell, 'status');
  });
}

/**
 * Moves the cells of a row back under their headings, if its status is in a neighbouring column.
 * `fields` ends at the last heading.
 */
export function realignRow(row: LinkedRow, fields: readonly Field[]): LinkedRow {
  const { cells } = row;
  const statusIndex = fields.indexOf('status');
  if (statusIndex < 0 || row.links || scoreCell(cells[statusIndex], 'status') > 0) return row;
  if (cells.every((cell, index) => scoreCell(cell, fields[index]) >= 0)) return row;

  // The last index comes first and so wins a tie, which leaves the names in the first columns alone.
  const candidates = findStatusOffsets(cells, statusIndex).flatMap((offset) => {
    const count = Math.min(statusIndex, statusIndex + offset + 1);
    return Array.from({ length: count }, (_, index) => undoShift(cells, index, offset)).reverse();
  });
  const scores = candidates.map((candidate) => scoreCells(candidate, fields));
  const bestScore = Math.max(...scores);
  const best = candidates[scores.indexOf(bestScore)];
  if (!best || bestScore - scoreCells(cells, fields) < MIN_SCORE_GAIN) return row;
  return { ...row, cells: best, isRealigned: true };
}
