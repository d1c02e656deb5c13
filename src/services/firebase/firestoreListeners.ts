// The only use of the full Firestore SDK: the Lite SDK has no listeners.
import {
  collection,
  doc,
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
  onSnapshot,
  query,
  setLogLevel,
  terminate,
  Timestamp,
  where,
  type DocumentSnapshot,
  type Firestore,
  type SnapshotMetadata,
} from 'firebase/firestore';
import type { DocumentObserver, ListenTarget } from '../../types/database.types';
import { getBackend } from './backend';
import { toRawDocument } from './rawDocument';

// The SDK logs every lost connection as an error. The banner says it instead.
setLogLevel('silent');

let firestore: Firestore | undefined;

export function addListener(target: ListenTarget, observer: DocumentObserver): () => void {
  firestore ??= initializeFirestore(getBackend().app, {
    ...getBackend().firestoreSettings,
    // The default cache outlives a listener, and would answer the next one as if it were offline.
    localCache: memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() }),
  });
  const options = { includeMetadataChanges: true };

  // No two listeners share a document, so the SDK answers from its cache only when it is offline.
  const notifyObserver = ({ fromCache }: SnapshotMetadata, changed: DocumentSnapshot[]): void => {
    if (fromCache) observer.onInterrupted();
    else observer.onDocuments(changed.map(toRawDocument));
  };

  if ('id' in target) {
    return onSnapshot(
      doc(firestore, target.path, target.id),
      options,
      (snapshot) => notifyObserver(snapshot.metadata, snapshot.exists() ? [snapshot] : []),
      observer.onError,
    );
  }
  let isFirstResult = true;
  const isChanged = where('syncedAt', '>', Timestamp.fromMillis(target.syncedAfter));
  return onSnapshot(
    query(collection(firestore, target.path), isChanged),
    options,
    (snapshot) => {
      // The first result can be raised in part, while the rest is still arriving.
      if (isFirstResult && snapshot.metadata.fromCache && !snapshot.empty) return;
      const changes = snapshot.docChanges().filter(({ type }) => type !== 'removed');
      notifyObserver(
        snapshot.metadata,
        isFirstResult ? snapshot.docs : changes.map((change) => change.doc),
      );
      isFirstResult = false;
    },
    observer.onError,
  );
}

/** Also discards the SDK's cache and its back-off. */
export function closeStream(): void {
  if (firestore) void terminate(firestore);
  firestore = undefined;
}
