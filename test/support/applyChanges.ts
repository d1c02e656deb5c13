import type { Change, Identified } from '../../src/types/records.types';

/** The `records` of one collection after `changes`, as they read back from storage. */
export function applyChanges(records: readonly Identified[], changes: readonly Change[]) {
  const recordsById = new Map(records.map((record) => [record.id, record]));
  for (const { id, record } of changes) {
    if (record) recordsById.set(id, JSON.parse(JSON.stringify(record)));
    else recordsById.delete(id);
  }
  return [...recordsById.values()];
}
