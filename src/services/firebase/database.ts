// The only module that imports Firestore. Reach it through loadDatabase.
import {
  collection as getCollectionReference,
  disableNetwork,
  doc,
  enableNetwork,
  getDocFromServer,
  getDocsFromServer,
  initializeFirestore,
  onSnapshot,
  setLogLevel,
  terminate,
  writeBatch,
  type DocumentSnapshot,
  type Firestore,
  type SnapshotMetadata,
} from 'firebase/firestore';
import * as v from 'valibot';
import { storedFields } from '../../domain/records/changes';
import { getCollectionPath } from '../../domain/records/collections';
import type { Change, Identified, CollectionDefinition } from '../../types/records.types';
import { backend } from './backend';

// The SDK logs every lost connection as an error. The banner says it instead.
setLogLevel('silent');

let opened: Firestore | undefined;

/** The unacknowledged commit that deletes each document path. */
const pendingDeletes = new Map<string, Promise<void>>();

function firestore(): Firestore {
  opened ??= initializeFirestore(backend().app, backend().firestoreSettings ?? {});
  return opened;
}

function recordsIn<Item extends Identified>(
  collection: CollectionDefinition<Item>,
  document: DocumentSnapshot,
): Item[] {
  if (!document.exists()) return [];
  const read = v.safeParse(collection.schema, { ...document.data(), id: document.id });
  // One malformed document must not take its whole list down.
  if (!read.success) console.error(`${document.ref.path} does not match its schema.`);
  return read.success ? [read.output] : [];
}

export interface Observer<Item> {
  /** Gets only what the server has confirmed: offline, the SDK reports an empty list as a success. */
  onRecords: (records: Item[]) => void;
  onContact: (inTouch: boolean) => void;
  onRefused: () => void;
}

export function listen<Item extends Identified>(
  userId: string,
  collection: CollectionDefinition<Item>,
  observer: Observer<Item>,
): () => void {
  const source = getCollectionReference(firestore(), getCollectionPath(userId, collection));
  const options = { includeMetadataChanges: true };
  const recordsById = new Map<string, Item[]>();

  // A snapshot omits a locally deleted document without setting `hasPendingWrites`.
  const removeWhenConfirmed = ({ id, ref }: DocumentSnapshot): void => {
    const pendingDelete = pendingDeletes.get(ref.path);
    if (pendingDelete) pendingDelete.then(() => recordsById.delete(id)).catch(() => undefined);
    else recordsById.delete(id);
  };

  const notifyObserver = ({ fromCache, hasPendingWrites }: SnapshotMetadata): void => {
    if (!fromCache && !hasPendingWrites) observer.onRecords([...recordsById.values()].flat());
    observer.onContact(!fromCache);
  };

  if (collection.onlyId) {
    return onSnapshot(
      doc(source, collection.onlyId),
      options,
      (document) => {
        recordsById.set(document.id, recordsIn(collection, document));
        notifyObserver(document.metadata);
      },
      observer.onRefused,
    );
  }
  return onSnapshot(
    source,
    options,
    (snapshot) => {
      for (const { type, doc: document } of snapshot.docChanges()) {
        if (type === 'removed') removeWhenConfirmed(document);
        else recordsById.set(document.id, recordsIn(collection, document));
      }
      notifyObserver(snapshot.metadata);
    },
    observer.onRefused,
  );
}

export async function read<Item extends Identified>(
  userId: string,
  collection: CollectionDefinition<Item>,
): Promise<Item[]> {
  const source = getCollectionReference(firestore(), getCollectionPath(userId, collection));
  const documents = collection.onlyId
    ? [await getDocFromServer(doc(source, collection.onlyId))]
    : (await getDocsFromServer(source)).docs;
  return documents.flatMap((document) => recordsIn(collection, document));
}

/** Settles when the server has answered, however long the connection is down. */
export async function write(userId: string, changes: readonly Change[]): Promise<void> {
  const batch = writeBatch(firestore());
  const deletedPaths: string[] = [];
  for (const change of changes) {
    const target = doc(firestore(), getCollectionPath(userId, change), change.id);
    if (change.action === 'put') batch.set(target, storedFields(change.record));
    else if (change.action === 'patch') batch.update(target, change.fields);
    else {
      batch.delete(target);
      deletedPaths.push(target.path);
    }
  }
  const commit = batch.commit();
  for (const path of deletedPaths) pendingDeletes.set(path, commit);
  try {
    await commit;
  } finally {
    for (const path of deletedPaths) pendingDeletes.delete(path);
  }
}

/** Drops the connection and makes a new one, without waiting out the SDK's back-off. */
export async function reconnect(): Promise<void> {
  await disableNetwork(firestore());
  await enableNetwork(firestore());
}

/** Forgets the cache and any queued write, which belong to whoever was signed in. */
export async function close(): Promise<void> {
  const closing = opened;
  opened = undefined;
  if (closing) await terminate(closing);
}
