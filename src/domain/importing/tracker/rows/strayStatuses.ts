import type { Field } from '../fields';
import { toPlainWords } from '../plainWords';
import { detectStatus } from '../statuses/guessStatus';
import type { StatusWord } from '../statuses/statusColumn';
import { readStatusPhrase } from '../statusWords';
import type { StatusFields } from '../tracker';
import { CROSS, STAGE_NOT_REACHED } from '../vocabulary/cellWords';
import { isTick, isYes } from './cellValues';
import type { Cell, RowCells } from './rowCells';

/** A status that is written outside the status column, such as `Rejected` under `Interview`. */
export interface StrayStatus {
  cell: Cell;
  statusFields: StatusFields;
}

const STAGE_FIELDS: Field[] = [
  'offerDate',
  'rejectedDate',
  'interviewDate',
  'statusDate',
  'appliedDate',
];
const MAX_CELL_LENGTH = 40;
const SHORT_FIRST_CLAUSE = /^(?:[^\s,;:.(]{1,20} ){0,2}[^\s,;:.(]{1,20}(?= ?[,;:.(\n]| [-–—] )/;

/** Under `Interview`, `Accepted` and `Cancelled` are said of the interview. */
function isAboutApplication({ status, outcome }: StatusFields, field: Field): boolean {
  // A row with shifted cells has its status in any column, but only a rejection is unmistakable there.
  if (field === 'extra') return outcome === 'rejected';
  if (field === 'appliedDate') return true;
  if (field === 'interviewDate' && (status === 'offer' || outcome === 'accepted')) return false;
  return status === 'interviewing' || status === 'offer' || outcome !== undefined;
}

function readStrayStatus(cell: Cell): StrayStatus | undefined {
  const { field, date } = cell;
  const isLongNote = field === 'notes' && cell.text.length > MAX_CELL_LENGTH;
  const text = isLongNote ? (SHORT_FIRST_CLAUSE.exec(cell.text)?.[0] ?? '') : cell.text;
  if (text.length > MAX_CELL_LENGTH || isTick(text) || (date && !date.saysMore)) return undefined;
  const mayBeStatus =
    field === 'notes' || field === 'extra'
      ? readStatusPhrase(text).isUnderstood
      : !STAGE_NOT_REACHED.test(toPlainWords(text));
  const statusFields = mayBeStatus ? detectStatus(text) : undefined;
  if (!statusFields || !isAboutApplication(statusFields, field)) return undefined;
  return { cell, statusFields };
}

/** In a grid of stages, ticks that end in one cross show where the application failed. */
function findFailedStage(cells: RowCells): StrayStatus | undefined {
  const [cell, previous] = [...cells.of('interviewDate'), ...cells.of('offerDate')].reverse();
  if (!cell || !CROSS.test(cell.text) || !isYes(previous?.text ?? '')) return undefined;
  return { cell, statusFields: { status: 'closed', outcome: 'rejected' } };
}

/** Returns an ending, else the first stage. The less that `words` say, the more cells are searched. */
export function findStrayStatus(
  cells: RowCells,
  words: readonly StatusWord[],
  hasStatusColumn: boolean,
): StrayStatus | undefined {
  const fields = [...STAGE_FIELDS];
  if (words.every(({ isVague }) => isVague)) fields.push('notes');
  if (words.length === 0 && hasStatusColumn) fields.push('extra');
  const found = fields
    .flatMap((field) => cells.of(field))
    .flatMap((cell) => readStrayStatus(cell) ?? []);
  const ending = found.find(({ statusFields }) => statusFields.status === 'closed');
  return ending ?? findFailedStage(cells) ?? found[0];
}
