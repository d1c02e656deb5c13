import type { CollectionDefinition, Identified } from '../types/records.types';
import { getEngine } from './currentEngine';
import type { SyncEngine } from './engine/syncEngine';

function requireEngine(): SyncEngine {
  const engine = getEngine();
  if (!engine) throw new Error('Records were read while no user is signed in.');
  return engine;
}

/** Keeps `collection` current in the records store until the returned function is called. */
export function watchCollection(collection: CollectionDefinition): () => void {
  return getEngine()?.subscriptions.subscribe(collection) ?? (() => undefined);
}

export function retryFailedCollections(): void {
  const subscriptions = getEngine()?.subscriptions.listActive() ?? [];
  for (const subscription of subscriptions) if (subscription.state.hasFailed) subscription.start();
}

/**
 * The current records with the waiting writes applied: from a listener if one is open, else from
 * the server. If the server cannot be reached it rejects, and never gives an empty list.
 */
export async function readCollection<Item extends Identified>(
  collection: CollectionDefinition<Item>,
): Promise<Item[]> {
  return requireEngine().readRecords(collection);
}

export async function readRecord<Item extends Identified>(
  collection: CollectionDefinition<Item>,
  id: string,
): Promise<Item | undefined> {
  const [record] = await readCollection({ ...collection, onlyId: id });
  return record;
}

/** Reads what the server has just written, without waiting for a listener to report it. */
export async function refreshCollection(collection: CollectionDefinition): Promise<void> {
  await requireEngine().refreshRecords(collection);
}

/** The records that the screens show now, without a request. The list may be incomplete. */
export function getLoadedRecords<Item extends Identified>(
  collection: CollectionDefinition<Item>,
): Item[] {
  return getEngine()?.local.listRecords(collection) ?? [];
}
