import { useSessionStore, type SessionState } from '../store/sessionStore';

export function useSession(): SessionState {
  return useSessionStore();
}
