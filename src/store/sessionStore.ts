import { create } from 'zustand';
import type { SignInProblem } from '../domain/auth/signInProblems';

export type SessionState =
  /** `verifying`: the password was right, and the account record is being looked up. */
  | { phase: 'starting' | 'verifying'; userId?: undefined; problem?: undefined }
  | { phase: 'visitor'; userId?: undefined; problem?: SignInProblem }
  /** `hasLoadFailed`: the code of the signed-in screens has not been downloaded yet. */
  | { phase: 'member'; userId: string; problem?: undefined; hasLoadFailed?: boolean };

export const useSessionStore = create<SessionState>(() => ({ phase: 'starting' }));

export function setSession(session: SessionState): void {
  useSessionStore.setState(session, true);
}

export function getUserId(): string | undefined {
  return useSessionStore.getState().userId;
}
