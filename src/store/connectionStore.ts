import { create } from 'zustand';

export const useConnectionStore = create<{ isOffline: boolean }>(() => ({ isOffline: false }));

export function isOffline(state = useConnectionStore.getState()): boolean {
  return state.isOffline;
}
