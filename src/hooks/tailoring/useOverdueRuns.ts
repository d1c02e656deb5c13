import { useEffect } from 'react';
import { followUpRun } from '../../services/ai/aiCalls';
import { AI_TIMEOUTS_MS } from '../../types/ai.types';
import type { TailorRun } from '../../types/tailoring.types';
import { useOffline } from '../useOffline';

const ASK_AGAIN_MS = 15_000;

/** Has the server end a run that a crash left pending. The server's clock decides, not this one. */
export function useOverdueRuns(runs: readonly TailorRun[] | undefined): void {
  const offline = useOffline();
  const { id, createdAt } = runs?.find(({ state }) => state === 'pending') ?? {};

  useEffect(() => {
    if (!id || !createdAt || offline) return undefined;
    const ask = (): void => {
      void followUpRun('check', id);
      timer = setTimeout(ask, ASK_AGAIN_MS);
    };
    const age = Math.max(0, Date.now() - Date.parse(createdAt));
    let timer = setTimeout(ask, Math.max(0, AI_TIMEOUTS_MS.app - age));
    return () => clearTimeout(timer);
  }, [id, createdAt, offline]);
}
