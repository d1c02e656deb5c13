import { isOffline, useConnectionStore } from '../store/connectionStore';
import { useRecordsStore } from '../store/recordsStore';

export function useOffline(): boolean {
  return useConnectionStore(isOffline);
}

/** How many records are missing from the screens because the mirror had no room for them. */
export function useOmittedCount(): number {
  return useRecordsStore((all) =>
    Object.values(all).reduce((sum, collection) => sum + (collection?.omitted ?? 0), 0),
  );
}
