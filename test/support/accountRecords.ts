import { readAsServer } from '../../dev/seed/admin';
import {
  ACCOUNT_COLLECTIONS,
  listDependentCollections,
} from '../../src/domain/records/collections';
import type { CollectionDefinition } from '../../src/types/records.types';

/** Everything that the user wrote, by path and id. */
export async function readOwnRecords(userId: string) {
  const recordsByKey = {};
  async function readCollection(collection: CollectionDefinition) {
    if (collection.writer !== 'owner') return;
    const reads = (await readAsServer(userId, collection)).flatMap((record) => {
      recordsByKey[`${collection.path}/${record.id}`] = record;
      return listDependentCollections(collection, record.id).map(readCollection);
    });
    await Promise.all(reads);
  }
  await Promise.all(ACCOUNT_COLLECTIONS.filter(({ parent }) => !parent).map(readCollection));
  return recordsByKey;
}
