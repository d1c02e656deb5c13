import * as v from 'valibot';
import { applyChanges } from '../../../src/domain/records/changes';
import type { Observer } from '../../../src/services/firebase/database';
import type { Change, Identified, Shelf } from '../../../src/types/records.types';

const collections = new Map<string, Identified[]>();
const listeners = new Map<Observer<Identified>, Shelf>();

/** What the server holds. */
export function stored<Item extends Identified>(shelf: Shelf<Item>): Item[] {
  return (collections.get(shelf.path) ?? [])
    .filter(({ id }) => !shelf.onlyId || id === shelf.onlyId)
    .map((record) => v.parse(shelf.schema, record));
}

export const emptyDatabase = () => collections.clear();

export function listen(_userId: string, shelf: Shelf, observer: Observer<Identified>) {
  listeners.set(observer, shelf);
  observer.onRecords(stored(shelf));
  observer.onContact(true);
  return () => listeners.delete(observer);
}

export const read = async (_userId: string, shelf: Shelf) => stored(shelf);

export async function write(_userId: string, changes: readonly Change[]) {
  for (const change of changes) {
    collections.set(change.path, applyChanges(collections.get(change.path) ?? [], [change]));
  }
  for (const [observer, shelf] of listeners) {
    if (changes.some(({ path }) => path === shelf.path)) observer.onRecords(stored(shelf));
  }
}

export async function reconnect() {
  for (const observer of listeners.keys()) observer.onContact(true);
}

export const close = async () => listeners.clear();
