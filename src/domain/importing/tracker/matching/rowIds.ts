import type { Field } from '../fields';
import { hasRoleHeading, type TrackerColumn } from '../tracker';

const HASH_MULTIPLIERS = [0x9e3779b1, 0x85ebca6b, 0xc2b2ae35];
const HASHED_LENGTH = 200;
const IDENTIFYING_FIELDS = new Set<Field | undefined>([
  'title',
  'employer',
  'location',
  'url',
  'jobId',
  'appliedDate',
]);

/** The same for the same cells, in whichever order the columns stand. */
function hashCells(cells: readonly string[]): string {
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

/**
 * Returns `<identity hash>_<content hash>`. A row's id starts with this and becomes its
 * application's id, so a later import finds the application whatever the user has edited in it.
 */
export function hashRow(cells: readonly string[], columns: readonly TrackerColumn[]): string {
  const identifying = cells.filter((_, index) => IDENTIFYING_FIELDS.has(columns[index]?.field));
  // Only the start of a cell is hashed, so its length shows what was added to a long one.
  const lengths = cells.flatMap(({ length }) => (length > HASHED_LENGTH ? String(length) : []));
  return `${hashCells(hasRoleHeading({ columns }) ? identifying : cells)}_${hashCells([...cells, ...lengths])}`;
}

/** Stays the same when a row's status, notes or other details change. */
export function getIdentityHash(id: string): string {
  return id.split('_', 1)[0] ?? id;
}

/** Format 1 used this part alone as the id. */
export function getContentHash(id: string): string {
  return id.slice(id.indexOf('_') + 1);
}
