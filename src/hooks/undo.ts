import { captureRecordDrafts } from '../sync/drafts';
import { undoChanges } from '../sync/writes';
import type { Change } from '../types/records.types';

/** The snackbar action that reverses `batches` from memory. Create it before they are saved. */
export function createUndoAction(...batches: (readonly Change[])[]): {
  label: string;
  onPress: () => void;
} {
  const deletedIds = batches.flat().flatMap(({ action, id }) => (action === 'delete' ? id : []));
  const restoreDrafts = captureRecordDrafts(new Set(deletedIds));
  return {
    label: 'Undo',
    onPress: () => {
      // Drafts first: another tab reopens its form as soon as the record is back.
      restoreDrafts();
      for (const changes of batches) undoChanges(changes);
    },
  };
}
