// One autosaver per record, shared by its editors, and retained after they close until it has saved.
import * as v from 'valibot';
import { Autosaver, type AutosaveSetup } from '../../domain/autosave/autosaver';
import { draftSchema } from '../../domain/autosave/draftSchema';
import type { Merge } from '../../domain/autosave/merge';
import { isOffline, useConnectionStore } from '../../store/connectionStore';
import { useSessionStore } from '../../store/sessionStore';
import { dropDraft, keepDraft, readDraft } from '../../sync/drafts';
import { commit } from '../../sync/writeGate';
import type { Revised } from '../../types/fields.types';
import type { CollectionDefinition } from '../../types/records.types';
import { notify } from '../feedback';

/** The members of an autosaver that do not depend on its record type. */
type AutosaverHandle = Pick<Autosaver<Revised>, 'flush' | 'getState' | 'isWatched'>;

const autosavers = new Map<string, AutosaverHandle>();
const draftListeners = new Set<() => void>();

useSessionStore.subscribe((session, before) => {
  if (session.userId !== before.userId) autosavers.clear();
});

function hasDraft(key: string): boolean {
  return readDraft(key, v.unknown()) !== undefined;
}

// On reconnection, saves the edits of editors that were closed while offline.
useConnectionStore.subscribe((connection, previousConnection) => {
  if (isOffline(connection) || !isOffline(previousConnection)) return;
  for (const [key, autosaver] of autosavers) {
    if (!autosaver.isWatched() && hasDraft(key)) void closeAutosaver(key);
  }
});

export function autosaveKey(collection: CollectionDefinition, id: string): string {
  return `${collection.path}/${id}`;
}

export function openAutosaver<Item extends Revised>(
  collection: CollectionDefinition<Item>,
  stored: Item,
  merge: Merge<Item>,
): Autosaver<Item> {
  const key = autosaveKey(collection, stored.id);
  const existing = autosavers.get(key);
  // The key contains the collection's path, which determines the record type.
  if (existing) return existing as Autosaver<Item>;

  // A response that arrives after sign-out or deletion must write neither a draft nor a record.
  const isCurrent = (): boolean => autosavers.get(key) === autosaver;
  const setup: AutosaveSetup<Item> = {
    collection: collection,
    merge,
    save: async (changes) => (isCurrent() ? commit(changes) : { status: 'refused' }),
    keepDraft: (unsaved) => {
      if (!isCurrent()) return;
      if (unsaved) keepDraft(key, unsaved);
      else dropDraft(key);
      for (const listener of draftListeners) listener();
    },
  };
  const autosaver = new Autosaver(setup, stored, readDraft(key, draftSchema(collection)));
  autosavers.set(key, autosaver);
  return autosaver;
}

export async function closeAutosaver(key: string): Promise<void> {
  const autosaver = autosavers.get(key);
  if (!autosaver) return;
  const saved = await autosaver.flush();
  if (autosaver.isWatched() || autosavers.get(key) !== autosaver) return;
  if (saved) autosavers.delete(key);
  else notify('Not saved yet. Your changes are kept on this device until you open it again.');
}

export function subscribeToDrafts(listener: () => void): () => void {
  draftListeners.add(listener);
  return () => draftListeners.delete(listener);
}

/** Whether the record has a local draft and no save in progress. */
export function hasUnsavedEdits(collection: CollectionDefinition, id: string): boolean {
  const key = autosaveKey(collection, id);
  const isSaving = autosavers.get(key)?.getState().status === 'saving';
  return !isSaving && hasDraft(key);
}

/** For a record that has been deleted. */
export function forgetEdits(collection: CollectionDefinition, id: string): void {
  autosavers.delete(autosaveKey(collection, id));
  dropDraft(autosaveKey(collection, id));
}
