// The one way to write. Everything here goes through the sync engine's queue.
import { isOffline } from '../store/connectionStore';
import type { Change } from '../types/records.types';
import type { ConflictAnswer, SaveResult } from '../types/writes.types';
import { getEngine } from './currentEngine';
import type { SaveOptions } from './engine/syncEngine';
import { MAX_CONCURRENT_WRITES } from './engine/writeSender';

/** Starts a new save, which the spec disables while offline. */
export async function saveChanges(
  changes: readonly Change[],
  options?: SaveOptions,
): Promise<SaveResult> {
  return isOffline() ? { status: 'offline' } : enqueueChanges(changes, options);
}

/** Queues changes even while offline, for the rest of an action that began online, or its undo. */
export async function enqueueChanges(
  changes: readonly Change[],
  options?: SaveOptions,
): Promise<SaveResult> {
  return getEngine()?.saveChanges(changes, options) ?? { status: 'offline' };
}

/** Queues a keystroke in an autosaving editor. It is sent after a pause. */
export function saveEdit(change: Change): void {
  getEngine()?.saveEdit(change);
}

export function flushEdits(): void {
  getEngine()?.sender.flushEdits();
}

/**
 * Stops the listeners of the collections in `changes`, and returns the function that restarts them.
 * A listener reprocesses its whole result after every batch, which makes a long save quadratic.
 */
export function pauseListeners(changes: readonly Change[]): () => void {
  const paths = new Set(changes.map(({ path }) => path));
  const paused = (getEngine()?.subscriptions.listActive() ?? []).filter(
    ({ collection, state }) => paths.has(collection.path) && state.isLive,
  );
  for (const subscription of paused) subscription.stop();
  return () => {
    const active = getEngine()?.subscriptions.listActive() ?? [];
    for (const subscription of paused) if (active.includes(subscription)) subscription.start();
  };
}

/**
 * Saves `batches`, each atomically, and resolves with how many were saved. Only a few are queued at
 * a time, since the device cannot hold a large import. After a refusal no more are started.
 */
export async function saveBatches(
  batches: readonly (readonly Change[])[],
  onProgress: (savedCount: number) => void,
): Promise<number> {
  const engine = getEngine();
  if (!engine || isOffline()) return 0;
  const resumeListeners = pauseListeners(
    batches.length > MAX_CONCURRENT_WRITES ? batches.flat() : [],
  );

  const remaining = [...batches];
  let savedCount = 0;
  const saveRemaining = async (): Promise<void> => {
    for (let batch = remaining.shift(); batch; batch = remaining.shift()) {
      const result = await engine.saveChanges(batch);
      const { status } = result.status === 'waiting' ? await result.outcome : result;
      if (status === 'saved') savedCount += 1;
      else remaining.length = 0;
      onProgress(savedCount);
    }
  };
  await Promise.all(Array.from({ length: MAX_CONCURRENT_WRITES }, saveRemaining));
  resumeListeners();
  return savedCount;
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
