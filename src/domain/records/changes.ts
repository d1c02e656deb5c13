import type { Timestamped } from '../../types/fields.types';
import type { Change, CollectionDefinition, Identified } from '../../types/records.types';
import { now } from '../../utils/days';

export function createRecord<Values extends object>(
  id: string,
  values: Values,
  createdAt = now(),
): Values & Timestamped {
  return { ...values, id, createdAt, updatedAt: createdAt };
}

/** A field that is `undefined` is not stored. */
export function insertRecord<Item extends Identified>(
  { path }: CollectionDefinition<Item>,
  record: NoInfer<Item>,
): Change {
  return { action: 'insert', path, id: record.id, record };
}

/** Only what differs from `base` is applied, so edits that were stored since then are kept. */
export function replaceRecord<Item extends Identified>(
  { path }: CollectionDefinition<Item>,
  base: NoInfer<Item>,
  record: NoInfer<Item>,
): Change {
  return { action: 'update', path, id: base.id, base, record };
}

/** Changes `fields`, and `updatedAt` if the record has it. */
export function updateRecord<Item extends Identified>(
  collection: CollectionDefinition<Item>,
  base: NoInfer<Item>,
  fields: NoInfer<Partial<Item>>,
): Change {
  return replaceRecord(collection, base, {
    ...base,
    ...fields,
    ...('updatedAt' in base && { updatedAt: now() }),
  });
}

export function upsertRecord<Item extends Timestamped>(
  collection: CollectionDefinition<Item>,
  base: NoInfer<Item> | undefined,
  id: string,
  fields: NoInfer<Omit<Item, keyof Timestamped>>,
): Change {
  if (base) return updateRecord(collection, base, { ...base, ...fields });
  return { action: 'insert', path: collection.path, id, record: createRecord(id, fields) };
}

/** Refused if the stored record no longer equals `base`. */
export function deleteRecord<Item extends Identified>(
  { path }: CollectionDefinition<Item>,
  base: NoInfer<Item>,
): Change {
  return { action: 'delete', path, id: base.id, base };
}
