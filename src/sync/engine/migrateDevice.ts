// Converts what format 1 left on the device: the offline cache, form drafts and editor drafts.
import * as v from 'valibot';
import { getCollectionAt, getDerivedRecord } from '../../domain/records/collections';
import { parseDocument } from '../../domain/records/storedFormat';
import {
  getUserPrefix,
  readRows,
  removeRows,
  type KeyValueStorage,
} from '../../services/storage/deviceRows';
import type { OfflineCache } from '../../services/storage/offlineCache';
import type { Change, StoredRecord } from '../../types/records.types';
import type { DraftStore } from './draftStore';
import type { WriteLog } from './writeLog';

const recordSchema = v.looseObject({ id: v.string(), revision: v.optional(v.number()) });
type Format1Record = v.InferOutput<typeof recordSchema>;

const labelSchema = v.object({ omitted: v.number() });
const editorDraftSchema = v.object({
  base: recordSchema,
  mine: recordSchema,
  sent: v.array(recordSchema),
});

interface Context {
  userId: string;
  storage: KeyValueStorage;
  cache: OfflineCache;
  drafts: DraftStore;
  log: WriteLog;
  createId: () => string;
}

/** `key` is the record's path and id. A draft may be over a limit, so it is not validated. */
function createEditChange(key: string, draft: v.InferOutput<typeof editorDraftSchema>): Change {
  const { id } = draft.mine;
  const path = key.slice(0, -id.length - 1);
  const migrateRecord = (fields: Format1Record): Format1Record =>
    v.parse(recordSchema, getCollectionAt(path).migrate?.(fields) ?? fields);
  const edit = {
    path,
    id,
    record: migrateRecord(draft.mine),
    unconfirmedBases: draft.sent.map(migrateRecord),
  };
  // Revision 0 stood for a letter that had never been stored.
  if (draft.base.revision === 0) return { ...edit, action: 'insert' };
  return { ...edit, action: 'update', base: migrateRecord(draft.base) };
}

async function migrateDrafts({ userId, storage, drafts, log, createId }: Context): Promise<void> {
  const prefix = `${getUserPrefix(userId)}draft:1:`;
  for (const [key, draft] of await readRows(storage, prefix, v.unknown())) {
    const isStored = v.is(editorDraftSchema, draft)
      ? await log.storeWrite({
          id: createId(),
          sequence: 0,
          isEdit: true,
          changes: [createEditChange(key, draft)],
        })
      : await drafts.writeDraft(key, draft);
    if (isStored) await storage.removeItem(prefix + key);
  }
}

async function cacheRecords(
  cache: OfflineCache,
  path: string,
  records: StoredRecord[],
  omittedCount: number,
): Promise<void> {
  const collection = getCollectionAt(path);
  if (collection.isReadById || path.startsWith('/')) {
    for (const stored of records)
      await cache.writeCollection({ ...collection, onlyId: stored.id }, { records: [stored] });
  } else {
    await cache.writeCollection(collection, { records, omittedCount });
  }
  const derivedPath = getDerivedRecord(path)?.path;
  if (!derivedPath) return;
  const derivedRecords = records.map((stored) => ({
    ...stored,
    record: getDerivedRecord(path, stored.record)?.record,
  }));
  await cacheRecords(cache, derivedPath, derivedRecords, omittedCount);
}

export async function migrateDevice(context: Context): Promise<void> {
  const { userId, storage, cache } = context;
  const prefix = `${getUserPrefix(userId)}mirror:1:`;
  const labels = await readRows(storage, `${prefix}label:`, labelSchema);
  const rows = [...(await readRows(storage, `${prefix}rows:`, v.array(recordSchema)))];
  // Removed first, to make room for the drafts.
  if (rows.length + labels.size > 0) await removeRows(storage, prefix);
  await migrateDrafts(context);

  for (const [key, { omitted }] of labels) {
    // The key of a root collection ends with its one document's id.
    const path = key.startsWith('/') ? key.slice(0, key.lastIndexOf('/')) : key;
    const records = rows
      .flatMap(([rowKey, row]) => (rowKey.startsWith(`${key}:`) ? row : []))
      .map((fields) => parseDocument(getCollectionAt(path), { id: fields.id, fields }));
    await cacheRecords(cache, path, records, omitted);
  }
}
