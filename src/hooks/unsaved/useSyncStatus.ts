import { useShallow } from 'zustand/react/shallow';
import { listStatusMessages, type SyncStatus } from '../../domain/records/syncMessages';
import { useRecordsStore } from '../../store/recordsStore';
import { useUnsavedStore } from '../../store/unsavedStore';
import { useOffline } from '../useOffline';

export function useSyncStatus(): SyncStatus {
  const isOffline = useOffline();
  const writeStatus = useUnsavedStore(
    useShallow(({ writes, isStorageFull, hasUnfinishedImport }) => {
      // An ordinary save is over in a moment, and needs no banner.
      const isDelayed = isOffline || writes.some(({ refusal, isOverdue }) => !refusal && isOverdue);
      const waiting = isDelayed ? writes.filter(({ refusal }) => !refusal) : [];
      return {
        hasUnfinishedImport,
        waitingCount: waiting.length,
        refusedCount: writes.filter(({ refusal }) => refusal).length,
        isStorageFull: isStorageFull || waiting.some(({ isMemoryOnly }) => isMemoryOnly),
      };
    }),
  );
  const readStatus = useRecordsStore(
    useShallow((statesByKey) => {
      const states = Object.values(statesByKey);
      const problems = states.flatMap((state) => Object.values(state?.problems ?? {}));
      return {
        omittedCount: states.reduce((sum, state) => sum + (state?.omittedCount ?? 0), 0),
        unreadableCount: problems.length,
        needsUpdate: problems.includes('newerFormat'),
      };
    }),
  );
  return { isOffline, ...writeStatus, ...readStatus };
}

export function useHasSyncBanner(): boolean {
  const status = useSyncStatus();
  return status.isOffline || listStatusMessages(status).length > 0;
}
