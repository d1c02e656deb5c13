// The app migrates a format 1 record when it reads it. This does the rest: it adds the CV
// summaries, and rewrites the records of which the rules let the owner change only a few fields.
import { insertRecord } from '@/domain/records/changes';
import { collections, listDependentCollections } from '@/domain/records/collections';
import { SCHEMA_VERSION } from '@/domain/records/storedFormat';
import type { CollectionDefinition } from '@/types/records.types';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import type { UserRecords } from '../userRecords';
import { openCallerRecords } from './openCallerRecords';

/** Keeps a transaction under Firestore's 10 MiB even if every record is near its own limit. */
const CHUNK_SIZE = 8;

async function rewriteRecords(
  records: UserRecords,
  collection: CollectionDefinition,
  ids: string[],
): Promise<void> {
  await records.transact(async (current) => {
    const changeLists = ids.map(async (id) => {
      const record = await current.readRecord(collection, id);
      const dependents = listDependentCollections(collection, id).map(async (dependent) =>
        (await current.readCollection(dependent)).map((item) => insertRecord(dependent, item)),
      );
      return [
        ...(record ? [insertRecord(collection, record)] : []),
        ...(await Promise.all(dependents)).flat(),
      ];
    });
    return { changes: (await Promise.all(changeLists)).flat(), result: undefined };
  });
}

async function upgradeCollection(
  records: UserRecords,
  collection: CollectionDefinition,
): Promise<void> {
  const reference = records.getReference({ path: collection.path, id: 'any' }).parent;
  const { docs } = await reference.select('schemaVersion').get();
  const ids = docs
    .filter((document) => document.get('schemaVersion') === undefined)
    .map(({ id }) => id);
  for (let start = 0; start < ids.length; start += CHUNK_SIZE) {
    await rewriteRecords(records, collection, ids.slice(start, start + CHUNK_SIZE));
  }
}

/** Idempotent. A call that is cut off leaves less for the next. */
export async function handleUpgradeAccount(
  db: Firestore,
  userId: string | undefined,
): Promise<void> {
  const records = await openCallerRecords(db, userId);
  await Promise.all(
    [collections.cvs, collections.tailorRuns].map((collection) =>
      upgradeCollection(records, collection),
    ),
  );
  const account = { path: collections.account(records.userId).path, id: records.userId };
  await records
    .getReference(account)
    .update({ dataVersion: SCHEMA_VERSION, revision: FieldValue.increment(1) });
}
