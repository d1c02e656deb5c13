// The one way to write. Everything here goes through the sync engine's queue.
import { isOffline } from '../store/connectionStore';
import { useUnsavedStore } from '../store/unsavedStore';
import type { Change } from '../types/records.types';
import type { ConflictAnswer, SaveResult } from '../types/writes.types';
import { getEngine } from './currentEngine';
import type { SaveOptions } from './engine/recordWriter';

/** Starts a new save, which the spec disables while offline. */
export async function saveChanges(
  changes: readonly Change[],
  options?: SaveOptions,
): Promise<SaveResult> {
  return isOffline() ? { status: 'offline' } : enqueueChanges(changes, options);
}

/** Queues changes even while offline, for the rest of an action that began online. */
export async function enqueueChanges(
  changes: readonly Change[],
  options?: SaveOptions,
): Promise<SaveResult> {
  return getEngine()?.writer.saveChanges(changes, options) ?? { status: 'offline' };
}

/** Reverses a save, even while offline. `changes` must be the very list that was saved. */
export function undoChanges(changes: readonly Change[]): void {
  getEngine()?.writer.undoChanges(changes);
}

/** Queues a keystroke in an autosaving editor. It is sent after a pause. */
export function saveEdit(change: Change): void {
  getEngine()?.writer.saveEdit(change);
}

export function flushEdits(): void {
  getEngine()?.sender.flushEdits();
}

/** Stops the listeners of the collections in `changes`, and returns the function that restarts them. */
export function pauseListeners(changes: readonly Change[]): () => void {
  return getEngine()?.subscriptions.pauseListeners(changes) ?? (() => undefined);
}

/** Saves `batches`, each atomically, and resolves with how many were saved. */
export async function saveBatches(
  batches: readonly (readonly Change[])[],
  onProgress: (savedCount: number) => void,
): Promise<number> {
  const engine = getEngine();
  if (!engine || isOffline()) return 0;
  useUnsavedStore.setState({ isSavingBatches: true });
  return engine.batchSaver
    .saveBatches(batches, onProgress)
    .finally(() => useUnsavedStore.setState({ isSavingBatches: false }));
}

export function dismissUnfinishedImport(): void {
  getEngine()?.batchSaver.clearMarker();
}

/** Sends a refused write again, with the user's answer to a conflict or their choice to override. */
export function retryWrite(
  writeId: string,
  { answer, isForced }: { answer?: ConflictAnswer; isForced?: boolean } = {},
): void {
  const queue = getEngine()?.queue;
  const entry = queue?.findEntry(writeId);
  if (!queue || !entry) return;
  const answers = [...(entry.write.answers ?? []), ...(answer ? [answer] : [])];
  queue.updateEntry(entry, { refusal: undefined, answers, isForced });
}

/** Only a refused write can be discarded: a waiting one may have reached the server. */
export function discardWrite(writeId: string): void {
  const queue = getEngine()?.queue;
  const entry = queue?.findEntry(writeId);
  if (entry?.write.refusal) queue?.removeEntry(entry);
}
