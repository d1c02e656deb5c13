// One autosaver to a record, shared by its editors, and kept after they close until it has saved.
import { Autosaver, type AutosaveSetup } from '../../domain/autosave/autosaver';
import { draftSchema } from '../../domain/autosave/draftSchema';
import type { Merge } from '../../domain/autosave/merge';
import { useSessionStore } from '../../store/sessionStore';
import { dropDraft, keepDraft, readDraft } from '../../sync/drafts';
import { commit } from '../../sync/writeGate';
import type { Revised } from '../../types/fields.types';
import type { Shelf } from '../../types/records.types';
import { notify } from '../feedback';

const autosavers = new Map<string, unknown>();

useSessionStore.subscribe((session, before) => {
  if (session.userId !== before.userId) autosavers.clear();
});

export function autosaveKey(shelf: Shelf, id: string): string {
  return `${shelf.path}/${id}`;
}

export function openAutosaver<Item extends Revised>(
  shelf: Shelf<Item>,
  stored: Item,
  merge: Merge<Item>,
): Autosaver<Item> {
  const key = autosaveKey(shelf, stored.id);
  const open = autosavers.get(key);
  if (open instanceof Autosaver) return open;

  // An answer that comes after a sign-out or a delete must write nothing, here or on the server.
  const isCurrent = (): boolean => autosavers.get(key) === autosaver;
  const setup: AutosaveSetup<Item> = {
    shelf,
    merge,
    save: async (changes) => (isCurrent() ? commit(changes) : { status: 'refused' }),
    keepDraft: (unsaved) => {
      if (!isCurrent()) return;
      if (unsaved) keepDraft(key, unsaved);
      else dropDraft(key);
    },
  };
  const autosaver = new Autosaver(setup, stored, readDraft(key, draftSchema(shelf)));
  autosavers.set(key, autosaver);
  return autosaver;
}

export async function closeAutosaver(key: string): Promise<void> {
  const autosaver = autosavers.get(key);
  if (!(autosaver instanceof Autosaver)) return;
  const saved = await autosaver.flush();
  if (autosaver.isWatched() || autosavers.get(key) !== autosaver) return;
  if (saved) autosavers.delete(key);
  else notify('Not saved yet. Your changes are kept on this device until you open it again.');
}

export function hasUnsavedEdits(shelf: Shelf, id: string): boolean {
  return readDraft(autosaveKey(shelf, id), draftSchema(shelf)) !== undefined;
}

/** For a record that has been deleted. */
export function forgetEdits(shelf: Shelf, id: string): void {
  autosavers.delete(autosaveKey(shelf, id));
  dropDraft(autosaveKey(shelf, id));
}
