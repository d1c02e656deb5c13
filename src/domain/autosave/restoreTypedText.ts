import type { CollectionDefinition, Identified } from '../../types/records.types';
import { sameJson } from '../../utils/sameJson';
import { mergeRecords } from '../records/merge';
import { normalizeRecord } from '../records/planWrite';

/**
 * Returns `current` with the parts of `typed` that it differs from only by being stored. A trailing
 * space then stays under the cursor, and unchanged sections keep their identity.
 */
export function restoreTypedText<Item extends Identified>(
  collection: CollectionDefinition<Item>,
  typed: Item | undefined,
  current: Item,
): Item {
  if (!typed) return current;
  if (sameJson(typed, current)) return typed;
  return mergeRecords(
    { base: normalizeRecord(collection, typed), mine: typed, theirs: current },
    () => 'theirs',
  );
}
