import type { Change } from '../../types/records.types';
import { getCollectionAt } from './collections';

function invertChange({ action, path, id, base, record }: Change): Change {
  switch (action) {
    case 'insert':
      return { action: 'delete', path, id, base: record };
    case 'update':
      return { action: 'update', path, id, base: record, record: base };
    case 'delete':
      return { action: 'insert', path, id, record: base };
  }
}

/** The changes that undo `changes`. Only the server could write its own records back. */
export function invertChanges(changes: readonly Change[]): Change[] {
  return changes.filter(({ path }) => getCollectionAt(path).writer === 'owner').map(invertChange);
}
