import type { Revised } from '../../types/fields.types';
import type { Change, Identified, CollectionDefinition } from '../../types/records.types';
import { now } from '../../utils/days';

/** Writes the whole record. A field that is `undefined` is left out. */
export function insertRecord<Item extends Identified>(
  collection: CollectionDefinition<Item>,
  record: NoInfer<Item>,
): Change {
  return { action: 'put', path: collection.path, id: record.id, record };
}

/** Writes the few fields that the user owns in a record made by the server. */
export function patch<Item extends Identified>(
  collection: CollectionDefinition<Item>,
  id: string,
  fields: NoInfer<Partial<Item>>,
): Change {
  return { action: 'patch', path: collection.path, id, fields };
}

export function remove(collection: CollectionDefinition, id: string): Change {
  return { action: 'remove', path: collection.path, id };
}

export function createRecord<Fields extends object>(
  id: string,
  fields: Fields,
  at = now(),
): Fields & Revised {
  return { ...fields, id, revision: 1, createdAt: at, updatedAt: at };
}

/** The next revision. The rules refuse it if the stored record has moved on since. */
export function revised<Item extends Revised>(record: Item, fields: NoInfer<Partial<Item>>): Item {
  return { ...record, ...fields, revision: record.revision + 1, updatedAt: now() };
}

function getRevision(record: (Identified & Partial<Revised>) | undefined): number {
  return record?.revision ?? 0;
}

/**
 * Applies `changes` to the `records` of one collection. Untouched records keep their identity.
 * A put never replaces a higher revision: its acknowledgement can arrive after a later write.
 */
export function applyChanges(
  records: readonly Identified[],
  changes: readonly Change[],
): Identified[] {
  const recordsById = new Map(records.map((record) => [record.id, record]));
  for (const change of changes) {
    const current = recordsById.get(change.id);
    if (change.action === 'remove') {
      recordsById.delete(change.id);
    } else if (change.action === 'patch') {
      if (current) recordsById.set(change.id, { ...current, ...change.fields });
    } else if (getRevision(change.record) >= getRevision(current)) {
      recordsById.set(change.id, { ...storedFields(change.record), id: change.id });
    }
  }
  return [...recordsById.values()];
}

/** A record as its document holds it: no id, which names the document, and no `undefined`. */
export function storedFields(record: Identified): object {
  return JSON.parse(JSON.stringify({ ...record, id: undefined })) as object;
}

/** For a form that makes a record the first time, and edits it from then on. */
export function upserted<Fields extends object>(
  current: (NoInfer<Fields> & Revised) | undefined,
  id: string,
  fields: Fields,
): Fields & Revised {
  return current ? revised({ ...current, ...fields }, {}) : createRecord(id, fields);
}

export function updateRecord<Item extends Revised>(
  collection: CollectionDefinition<Item>,
  base: NoInfer<Item>,
  fields: NoInfer<Partial<Item>>,
): Change {
  return insertRecord(collection, revised(base, fields));
}

export function upsertRecord<Item extends Revised>(
  collection: CollectionDefinition<Item>,
  base: NoInfer<Item> | undefined,
  id: string,
  fields: Omit<NoInfer<Item>, keyof Revised>,
): Change {
  return insertRecord(collection, upserted(base, id, fields) as Item);
}
