import { useCallback, useEffect, useRef, useState } from 'react';
import { isOffline } from '../store/connectionStore';
import { commit } from '../sync/writeGate';
import type { Change, SaveResult } from '../types/records.types';
import { notify } from './feedback';
import { useOffline } from './useOffline';

export const SAVE_PROBLEMS = {
  offline: 'You are offline, so nothing was changed.',
  refused: 'That could not be saved, and nothing was changed. Please try again.',
  unconfirmed: 'Not saved yet. Your change is kept, and goes through when the connection returns.',
} as const;

/** The changes, or a function that first reads from the server what it needs to make them. */
export type Writes = readonly Change[] | (() => readonly Change[] | Promise<readonly Change[]>);

export interface Saver {
  /**
   * Resolves true once the server has confirmed, which may be after the connection returns.
   * `onSaved` is skipped for such a late answer if the user has left the screen by then.
   */
  save: (writes: Writes, onSaved?: () => void) => Promise<boolean>;
  /** Show a spinner. It stops when the server stays silent. */
  saving: boolean;
  /** Offline, or the last save is still undecided. */
  blocked: boolean;
  problem?: string;
}

async function attempt(writes: Writes): Promise<SaveResult> {
  try {
    return await commit(typeof writes === 'function' ? await writes() : writes);
  } catch {
    return { status: isOffline() ? 'offline' : 'refused' };
  }
}

/** Saves one thing at a time. Problems go to the snackbar, unless the caller shows them `inline`. */
export function useSave({ inline = false } = {}): Saver {
  const offline = useOffline();
  const [status, setStatus] = useState<SaveResult['status'] | 'saving'>('saved');
  const busy = useRef(false);
  const mounted = useRef(false);
  useEffect(() => {
    mounted.current = true;
    return () => {
      mounted.current = false;
    };
  }, []);

  const save = useCallback<Saver['save']>(
    async (writes, onSaved) => {
      if (busy.current) return false;
      const report = (reached: SaveResult['status']): void => {
        setStatus(reached);
        if (reached !== 'saved' && !(inline && mounted.current)) notify(SAVE_PROBLEMS[reached]);
      };
      busy.current = true;
      setStatus('saving');
      const result = await attempt(writes);
      const late = result.status === 'unconfirmed';
      if (late) report(result.status);
      const outcome = late ? await result.outcome : result.status;
      busy.current = false;
      report(outcome);
      if (outcome === 'saved' && (!late || mounted.current)) onSaved?.();
      return outcome === 'saved';
    },
    [inline],
  );

  return {
    save,
    saving: status === 'saving',
    blocked: offline || status === 'saving' || status === 'unconfirmed',
    problem: status === 'saving' || status === 'saved' ? undefined : SAVE_PROBLEMS[status],
  };
}
