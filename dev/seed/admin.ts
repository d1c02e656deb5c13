// Writes to the emulators as the server would, for sample accounts, tests and the benchmark.
import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { FieldValue, getFirestore } from 'firebase-admin/firestore';
import { UserRecords } from '../../functions/src/userRecords';
import { deleteRecord, updateRecord } from '../../src/domain/records/changes';
import type { Change, CollectionDefinition, Identified } from '../../src/types/records.types';
import { LOOPBACK, PROJECT_ID, type Ports } from '../stack';
import { buildAccountChanges, type AccountOptions } from './plans';

export const PASSWORD = 'meritfolio-dev';

export function connectAdmin(ports: Ports): void {
  Object.assign(process.env, {
    METADATA_SERVER_DETECTION: 'none',
    GCLOUD_PROJECT: PROJECT_ID,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${ports.firestore}`,
  });
  if (getApps().length === 0) initializeApp({ projectId: PROJECT_ID });
}

const BATCH_SIZE = 250;

/** `syncedAt` backdates the writes. A later change to a record replaces an earlier one. */
export async function writeAsServer(
  userId: string,
  changes: readonly Change[],
  syncedAt?: Date,
): Promise<void> {
  const database = getFirestore();
  const records = new UserRecords(database, userId);
  for (let start = 0; start < changes.length; start += BATCH_SIZE) {
    const batch = database.batch();
    for (const write of await records.planWrites(changes.slice(start, start + BATCH_SIZE))) {
      batch.set(records.getReference(write), {
        ...write.fields,
        syncedAt: syncedAt ?? FieldValue.serverTimestamp(),
      });
    }
    await batch.commit();
  }
}

export async function readAsServer<Item extends Identified>(
  userId: string,
  collection: CollectionDefinition<Item>,
): Promise<Item[]> {
  const records = new UserRecords(getFirestore(), userId);
  if (!collection.onlyId) return records.readCollection(collection);
  const record = await records.readRecord(collection, collection.onlyId);
  return record ? [record] : [];
}

/** Changes `fields` of a stored record or, without `fields`, deletes it. */
export async function changeAsServer<Item extends Identified>(
  userId: string,
  collection: CollectionDefinition<Item>,
  id: string,
  fields?: NoInfer<Partial<Item>>,
): Promise<void> {
  const [record] = await readAsServer(userId, { ...collection, onlyId: id });
  if (!record) throw new Error(`No record has the path ${collection.path}/${id}.`);
  await writeAsServer(userId, [
    fields ? updateRecord(collection, record, fields) : deleteRecord(collection, record),
  ]);
}

/** Makes a sign-in with its account record, and gives its user id. */
export async function createMember(options: AccountOptions): Promise<string> {
  const { uid } = await getAuth().createUser({ email: options.email, password: PASSWORD });
  await writeAsServer(uid, buildAccountChanges(uid, options));
  return uid;
}
