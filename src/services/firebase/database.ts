// Firestore behind the `Database` interface. Its two SDKs load only when they are first used.
import { getCollectionPath } from '../../domain/records/collections';
import type { Database } from '../../types/database.types';
import { callServer } from './callServer';

/** Undefined until the listeners' SDK has loaded. */
let closeLoadedStream: (() => void) | undefined;

export function createDatabase(userId: string): Database {
  const resolvePath = <Target extends { path: string }>(target: Target): Target => ({
    ...target,
    path: getCollectionPath(userId, target),
  });

  return {
    readDocument: async (address) =>
      (await import('./firestoreRequests')).readDocument(resolvePath(address)),
    readPage: async (request) =>
      (await import('./firestoreRequests')).readPage(resolvePath(request)),
    commitWrites: async (writes) =>
      (await import('./firestoreRequests')).commitWrites(writes.map(resolvePath)),
    upgradeAccount: async () => void (await callServer('upgradeAccount', {})),
    closeStream: () => closeLoadedStream?.(),

    addListener: (target, observer) => {
      const controller = new AbortController();
      const { signal } = controller;
      import('./firestoreListeners').then(
        ({ addListener, closeStream }) => {
          closeLoadedStream = closeStream;
          if (!signal.aborted)
            signal.addEventListener('abort', addListener(resolvePath(target), observer));
        },
        () => signal.aborted || observer.onInterrupted(),
      );
      return () => controller.abort();
    },
  };
}
