import { getCollectionKey } from '../domain/records/collections';
import { isOffline, useConnectionStore } from '../store/connectionStore';
import { getCollectionState, useRecordsStore } from '../store/recordsStore';
import type { CollectionDefinition } from '../types/records.types';

function isCacheOnly(collection: CollectionDefinition): boolean {
  const { records, live, failed } = getCollectionState(getCollectionKey(collection));
  return records !== undefined && !live && !failed;
}

/**
 * Resolves once no watched collection in `collections` shows only cached records, or the app is
 * offline. The rules deny a write that is built on a stale cached revision.
 */
export function waitForServerRecords(collections: CollectionDefinition[]): Promise<void> {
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
