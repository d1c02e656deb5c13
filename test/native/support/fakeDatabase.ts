import * as v from 'valibot';
import { applyChanges } from '@/domain/records/changes';
import type { Observer } from '@/services/firebase/database';
import type { Change, Identified, CollectionDefinition } from '@/types/records.types';

const collections = new Map<string, Identified[]>();
const listeners = new Map<Observer<Identified>, CollectionDefinition>();

/** What the server holds. */
export function stored<Item extends Identified>(collection: CollectionDefinition<Item>): Item[] {
  return (collections.get(collection.path) ?? [])
    .filter(({ id }) => !collection.onlyId || id === collection.onlyId)
    .map((record) => v.parse(collection.schema, record));
}

export const emptyDatabase = () => collections.clear();

export function listen(
  _userId: string,
  collection: CollectionDefinition,
  observer: Observer<Identified>,
) {
  listeners.set(observer, collection);
  observer.onRecords(stored(collection));
  observer.onContact(true);
  return () => listeners.delete(observer);
}

export const read = async (_userId: string, collection: CollectionDefinition) => stored(collection);

export async function write(_userId: string, changes: readonly Change[]) {
  for (const change of changes) {
    collections.set(change.path, applyChanges(collections.get(change.path) ?? [], [change]));
  }
  for (const [observer, collection] of listeners) {
    if (changes.some(({ path }) => path === collection.path))
      observer.onRecords(stored(collection));
  }
}

export async function reconnect() {
  for (const observer of listeners.keys()) observer.onContact(true);
}

export const close = async () => listeners.clear();
