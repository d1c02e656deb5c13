import { useEffect } from 'react';
import { collections, getCollectionKey } from '../../domain/records/collections';
import { getBackend } from '../../services/firebase/backend';
import { registerServiceWorker } from '../../services/website/serviceWorker';
import { useRecordsStore } from '../../store/recordsStore';
import { useSession } from '../useSession';

/** Leaves the connection to the first screen's own fonts, chunks and records. */
const REGISTRATION_DELAY_MS = 5000;

/** Caches the app for offline use, but only after sign-in and the first sync have had the network. */
export function useServiceWorker(): void {
  const { userId } = useSession();
  const isSynced = useRecordsStore(
    (statesByKey) =>
      userId !== undefined &&
      [collections.account(userId), collections.applications].every(
        (collection) => statesByKey[getCollectionKey(collection)]?.isLive,
      ),
  );

  useEffect(() => {
    // Only an exported site has a worker.
    if (__DEV__ || !isSynced) return;
    const timer = setTimeout(() => {
      registerServiceWorker().catch((error: unknown) =>
        getBackend().logError('Registering the service worker failed.', error),
      );
    }, REGISTRATION_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isSynced]);
}
