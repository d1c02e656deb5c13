import { create } from 'zustand';

interface ConnectionState {
  hasNetwork: boolean;
  /** False once the server has failed to answer, until it answers again. */
  serverAnswers: boolean;
}

export const useConnectionStore = create<ConnectionState>(() => ({
  hasNetwork: true,
  serverAnswers: true,
}));

export function isOffline({ hasNetwork, serverAnswers } = useConnectionStore.getState()): boolean {
  return !hasNetwork || !serverAnswers;
}
