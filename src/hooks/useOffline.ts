import { isOffline, useConnectionStore } from '../store/connectionStore';

export function useOffline(): boolean {
  return useConnectionStore(isOffline);
}
