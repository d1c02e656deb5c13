import type { Field } from '../fields';
import { toPlainWords } from '../plainWords';
import { readStatusPhrase } from '../statusWords';
import type { StatusFields } from '../tracker';
import { STAGE_NOT_REACHED } from '../vocabulary/cellWords';
import { isTick } from './cellValues';
import type { Cell, RowCells } from './rowCells';

/** A status that is written outside the status column, such as `Rejected` under `Interview`. */
export interface StrayStatus {
  cell: Cell;
  statusFields: StatusFields;
}

const SEARCHED_FIELDS: Field[] = [
  'offerDate',
  'rejectedDate',
  'interviewDate',
  'statusDate',
  'notes',
];
const MAX_CELL_LENGTH = 40;

/** Under `Interview`, `Accepted` and `Cancelled` are said of the interview. */
function isAboutApplication({ status, outcome }: StatusFields, field: Field): boolean {
  // A row with shifted cells has its status in any column, but only a rejection is unmistakable there.
  if (field === 'extra') return outcome === 'rejected';
  if (field === 'interviewDate' && (status === 'offer' || outcome === 'accepted')) return false;
  return status === 'interviewing' || status === 'offer' || outcome !== undefined;
}

function readStrayStatus(cell: Cell): StrayStatus | undefined {
  const { text, field, date } = cell;
  if (text.length > MAX_CELL_LENGTH || isTick(text) || (date && !date.saysMore)) return undefined;
  const { statusFields, isUnderstood } = readStatusPhrase(text);
  const isStatus =
    field === 'notes' || field === 'extra'
      ? isUnderstood
      : !STAGE_NOT_REACHED.test(toPlainWords(text));
  if (!isStatus || !statusFields || !isAboutApplication(statusFields, field)) return undefined;
  return { cell, statusFields };
}

/** Returns an ending if a cell has one, else the first stage past applying. */
export function findStrayStatus(
  cells: RowCells,
  hasStatusColumn: boolean,
): StrayStatus | undefined {
  const fields = SEARCHED_FIELDS.concat(hasStatusColumn ? 'extra' : []);
  const found = fields
    .flatMap((field) => cells.of(field))
    .flatMap((cell) => readStrayStatus(cell) ?? []);
  return found.find(({ statusFields }) => statusFields.status === 'closed') ?? found[0];
}
