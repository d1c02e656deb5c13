import { shelfKey } from '../domain/records/shelves';
import { isOffline, useConnectionStore } from '../store/connectionStore';
import { shelfState, useRecordsStore } from '../store/recordsStore';
import type { Shelf } from '../types/records.types';

function isCacheOnly(collection: Shelf): boolean {
  const { records, live, failed } = shelfState(shelfKey(collection));
  return records !== undefined && !live && !failed;
}

/**
 * Resolves once no watched collection in `collections` shows only cached records, or the app is
 * offline. The rules deny a write that is built on a stale cached revision.
 */
export function waitForServerRecords(collections: Shelf[]): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribeFromRecords = useRecordsStore.subscribe(resolveIfReady);
    const unsubscribeFromConnection = useConnectionStore.subscribe(resolveIfReady);
    resolveIfReady();

    function resolveIfReady(): void {
      if (!isOffline() && collections.some(isCacheOnly)) return;
      unsubscribeFromRecords();
      unsubscribeFromConnection();
      resolve();
    }
  });
}
