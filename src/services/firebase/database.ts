// Firestore behind the `Database` interface. Its two SDKs load only when they are first used.
import { getCollectionPath } from '../../domain/records/collections';
import type { Database } from '../../types/database.types';
import { callServer } from './callServer';
import type * as listeners from './firestoreListeners';

let loadedListeners: typeof listeners | undefined;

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
    closeStream: () => loadedListeners?.closeStream(),

    addListener: (target, observer) => {
      const controller = new AbortController();
      const { signal } = controller;
      import('./firestoreListeners').then(
        (module) => {
          loadedListeners = module;
          if (!signal.aborted)
            signal.addEventListener('abort', module.addListener(resolvePath(target), observer));
        },
        () => signal.aborted || observer.onInterrupted(),
      );
      return () => controller.abort();
    },
  };
}
