// Reads and writes use the Lite SDK: each is one HTTP request that succeeds or fails. The full SDK
// would hold a write in memory while offline, and make a small read wait behind a large one.
import {
  collection,
  doc,
  documentId,
  getDoc,
  getDocs,
  initializeFirestore,
  limit,
  orderBy,
  query,
  serverTimestamp,
  setLogLevel,
  startAfter,
  writeBatch,
} from 'firebase/firestore/lite';
import type {
  DocumentAddress,
  DocumentWrite,
  PageRequest,
  RawDocument,
} from '../../types/database.types';
import { getBackend } from './backend';
import { toRawDocument } from './rawDocument';

// The SDK logs every failed request. The sync engine reports those that matter.
setLogLevel('silent');

const firestore = initializeFirestore(getBackend().app, getBackend().firestoreSettings ?? {});

export async function readDocument({
  path,
  id,
}: DocumentAddress): Promise<RawDocument | undefined> {
  const snapshot = await getDoc(doc(firestore, path, id));
  return snapshot.exists() ? toRawDocument(snapshot) : undefined;
}

export async function readPage({ path, afterId, pageSize }: PageRequest): Promise<RawDocument[]> {
  const firstPage = query(collection(firestore, path), orderBy(documentId()), limit(pageSize));
  const { docs } = await getDocs(afterId ? query(firstPage, startAfter(afterId)) : firstPage);
  return docs.map(toRawDocument);
}

export function commitWrites(writes: readonly DocumentWrite[]): Promise<void> {
  const batch = writeBatch(firestore);
  for (const { path, id, fields } of writes) {
    batch.set(doc(firestore, path, id), { ...fields, syncedAt: serverTimestamp() });
  }
  return batch.commit();
}
