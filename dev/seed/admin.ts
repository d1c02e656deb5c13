// Writes to the emulators as the server would, for sample accounts, tests and the benchmark.
import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import * as v from 'valibot';
import { storedFields } from '../../src/domain/records/changes';
import { getCollectionPath } from '../../src/domain/records/collections';
import type { Change, Identified, CollectionDefinition } from '../../src/types/records.types';
import { LOOPBACK, PROJECT_ID, type Ports } from '../stack';
import { accountChanges, type AccountOptions } from './plans';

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

export async function writeAsServer(userId: string, changes: readonly Change[]): Promise<void> {
  const database = getFirestore();
  for (let first = 0; first < changes.length; first += 500) {
    const batch = database.batch();
    for (const change of changes.slice(first, first + 500)) {
      const document = database.collection(getCollectionPath(userId, change)).doc(change.id);
      if (change.action === 'put') batch.set(document, storedFields(change.record));
      else if (change.action === 'patch') batch.update(document, change.fields);
      else batch.delete(document);
    }
    await batch.commit();
  }
}

export async function readAsServer<Item extends Identified>(
  userId: string,
  collection: CollectionDefinition<Item>,
): Promise<Item[]> {
  const reference = getFirestore().collection(getCollectionPath(userId, collection));
  const documents = collection.onlyId
    ? [await reference.doc(collection.onlyId).get()]
    : (await reference.get()).docs;
  return documents
    .filter((document) => document.exists)
    .map((document) => v.parse(collection.schema, { ...document.data(), id: document.id }));
}

/** Makes a sign-in with its account record, and gives its user id. */
export async function createMember(options: AccountOptions): Promise<string> {
  const { uid } = await getAuth().createUser({ email: options.email, password: PASSWORD });
  await writeAsServer(uid, accountChanges(uid, options));
  return uid;
}
