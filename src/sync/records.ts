// Keeps the records store filled: from the mirror at once, then from the server's listeners.
import { applyChanges } from '../domain/records/changes';
import { isNested, getCollectionKey, collections } from '../domain/records/collections';
import { loadDatabase } from '../services/firebase/loadDatabase';
import { readMirror, writeMirror } from '../services/storage/mirror';
import { isOffline } from '../store/connectionStore';
import { getCollectionState, updateCollection, useRecordsStore } from '../store/recordsStore';
import { getUserId } from '../store/sessionStore';
import type { Change, Identified, CollectionDefinition } from '../types/records.types';
import { reportServer, unlessSilent } from './connection';

/** A listener outlives its screen by this long, so that going back and forth costs no reads. */
const LINGER_MS = 60_000;
const RELOAD_CODE_MS = 3000;

interface Watch {
  userId: string;
  collection: CollectionDefinition;
  readers: number;
  stopListening?: () => void;
  closing?: ReturnType<typeof setTimeout>;
  mirroring?: ReturnType<typeof setTimeout>;
}

const watches = new Map<string, Watch>();

function isOpen(watch: Watch): boolean {
  return watches.get(getCollectionKey(watch.collection)) === watch;
}

function publish(watch: Watch, records: Identified[]): void {
  updateCollection(getCollectionKey(watch.collection), { records, live: true, omitted: 0 });
  // A store subscriber signs out synchronously when the account record is deleted.
  if (!isOpen(watch)) return;
  clearTimeout(watch.mirroring);
  // Storing a long list takes a while, so the longer it is, the longer it waits for a lull.
  const wait = Math.min(records.length, 500);
  watch.mirroring = setTimeout(
    () => void writeMirror(watch.userId, watch.collection, records),
    wait,
  );
}

async function listen(watch: Watch): Promise<void> {
  const database = await loadDatabase().catch(() => undefined);
  if (!isOpen(watch)) return;
  if (!database) {
    reportServer(false);
    setTimeout(() => void listen(watch), RELOAD_CODE_MS);
    return;
  }
  const key = getCollectionKey(watch.collection);
  // The account's listener is always on, so it speaks for the connection.
  const isAccount = key === getCollectionKey(collections.account(watch.userId));
  watch.stopListening = database.listen(watch.userId, watch.collection, {
    onRecords: (records) => publish(watch, records),
    onContact: (inTouch) => isAccount && reportServer(inTouch),
    onRefused: () => updateCollection(key, { failed: true, live: false }),
  });
}

async function open(watch: Watch): Promise<void> {
  const key = getCollectionKey(watch.collection);
  void listen(watch);
  const mirrored = getCollectionState(key).records
    ? undefined
    : await readMirror(watch.userId, watch.collection);
  if (isOpen(watch))
    updateCollection(key, {
      ...(getCollectionState(key).records ? {} : mirrored),
      mirrorRead: true,
    });
}

function close(watch: Watch): void {
  watch.stopListening?.();
  clearTimeout(watch.closing);
  clearTimeout(watch.mirroring);
  watches.delete(getCollectionKey(watch.collection));
  updateCollection(getCollectionKey(watch.collection), { live: false, failed: false });
}

/** Keeps a collection current until the returned function is called. The account's own lists stay on. */
export function watchCollection(collection: CollectionDefinition): () => void {
  const userId = getUserId();
  if (!userId) return () => undefined;
  const watch = watches.get(getCollectionKey(collection)) ?? { userId, collection, readers: 0 };
  if (!isOpen(watch)) {
    watches.set(getCollectionKey(collection), watch);
    void open(watch);
  }
  watch.readers += 1;
  clearTimeout(watch.closing);
  return () => {
    watch.readers -= 1;
    if (watch.readers === 0 && isNested(collection) && isOpen(watch)) {
      watch.closing = setTimeout(() => close(watch), LINGER_MS);
    }
  };
}

/**
 * Stops the live listeners of the collections in `paths`, and returns a function that restarts
 * them. Confirmed writes still reach the store through `showConfirmed`.
 */
export function pauseListeners(paths: ReadonlySet<string>): () => void {
  const pausedWatches = [...watches.values()].filter(
    ({ collection, stopListening }) =>
      paths.has(collection.path) &&
      stopListening &&
      getCollectionState(getCollectionKey(collection)).live,
  );
  for (const watch of pausedWatches) {
    watch.stopListening?.();
    watch.stopListening = undefined;
  }
  return () => pausedWatches.forEach((watch) => void listen(watch));
}

export function retryFailedCollections(): void {
  for (const [key, watch] of watches) {
    if (!getCollectionState(key).failed) continue;
    updateCollection(key, { failed: false });
    void listen(watch);
  }
}

/** A collection as the server has it now. It rejects, and never gives an empty list, when offline. */
export async function readCollection<Item extends Identified>(
  collection: CollectionDefinition<Item>,
): Promise<Item[]> {
  const userId = getUserId();
  const records =
    userId &&
    !isOffline() &&
    (await unlessSilent(loadDatabase().then((database) => database.read(userId, collection))));
  if (!records) throw new Error('The server cannot be reached.');
  return records;
}

/** Shows a confirmed write at once. Its listeners report it a moment later. */
export function showConfirmed(changes: readonly Change[]): void {
  for (const [key, watch] of watches) {
    const { records, live } = getCollectionState(key);
    const own = changes.filter(({ path }) => path === watch.collection.path);
    if (!records || own.length === 0) continue;
    if (live) publish(watch, applyChanges(records, own));
    else updateCollection(key, { records: applyChanges(records, own) });
  }
}

export function closeCollections(): void {
  for (const watch of watches.values()) close(watch);
  useRecordsStore.setState({}, true);
}
