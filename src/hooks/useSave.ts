import { useCallback, useEffect, useRef, useState } from 'react';
import { describeSaveResult } from '../domain/records/syncMessages';
import { getBackend } from '../services/firebase/backend';
import { isOffline } from '../store/connectionStore';
import { getUserId } from '../store/sessionStore';
import { saveChanges } from '../sync/writes';
import type { Change } from '../types/records.types';
import type { SaveResult } from '../types/writes.types';
import { notify } from './feedback';
import { createUndoAction } from './undo';
import { useOffline } from './useOffline';

/** How long a form waits for the server before it closes and leaves the write to the queue. */
export const CONFIRMATION_TIMEOUT_MS = 4000;

/** The changes, or a function that first reads what it needs to build them. */
export type Writes = readonly Change[] | (() => readonly Change[] | Promise<readonly Change[]>);

interface SaveOptions {
  /** Called when `save` resolves true, unless the user has left the screen by then. */
  onSaved?: () => void;
  /** Called once the queue holds the changes, before the server has answered. */
  onQueued?: () => void;
  /** Shown in the snackbar, with an Undo that reverses the changes. */
  undoMessage?: string;
  /** For one-tap changes: shows them at once, and leaves a refusal to the list of unsaved changes. */
  isOptimistic?: boolean;
}

export interface Saver {
  /** Resolves true once the server has the changes, or the queue has taken them over. */
  save: (writes: Writes, options?: SaveOptions) => Promise<boolean>;
  saving: boolean;
  /** Offline, or saving. */
  blocked: boolean;
  /** Why the last save changed nothing. */
  problem?: string;
}

export function toFailedResult(error: unknown): SaveResult {
  if (isOffline()) return { status: 'offline' };
  // The domain throws a RangeError, with a message for the user, when a limit is exceeded.
  if (error instanceof RangeError)
    return { status: 'refused', refusal: { reason: 'invalid', message: error.message } };
  getBackend().logError('Building the changes of a save failed.', error);
  return { status: 'refused', refusal: { reason: 'error' } };
}

/** Saves one thing at a time. Problems go to the snackbar, unless the caller shows them `inline`. */
export function useSave({ inline = false } = {}): Saver {
  const offline = useOffline();
  const [saving, setSaving] = useState(false);
  const [problem, setProblem] = useState<string>();
  const isBusy = useRef(false);
  const unmountSignal = useRef<AbortSignal>(undefined);
  useEffect(() => {
    const controller = new AbortController();
    unmountSignal.current = controller.signal;
    return () => controller.abort();
  }, []);

  const save = useCallback<Saver['save']>(
    async (writes, { onSaved, onQueued, undoMessage, isOptimistic = false } = {}) => {
      if (isBusy.current) return false;
      isBusy.current = !isOptimistic;
      setSaving(!isOptimistic);
      setProblem(undefined);
      const userId = getUserId();
      const signal = unmountSignal.current;

      let undoAction: ReturnType<typeof createUndoAction> | undefined;
      const buildAndSaveChanges = async (): Promise<SaveResult> => {
        const changes = typeof writes === 'function' ? await writes() : writes;
        if (getUserId() !== userId) throw new Error('The user id changed while writes() ran.');
        if (undoMessage) undoAction = createUndoAction(changes);
        const timeoutMs = isOptimistic ? 0 : CONFIRMATION_TIMEOUT_MS;
        return saveChanges(changes, { timeoutMs, signal, onQueued });
      };
      const [attempt] = await Promise.allSettled([buildAndSaveChanges()]);
      isBusy.current = false;
      setSaving(false);
      // After a sign-out, nothing is shown or logged.
      if (getUserId() !== userId) return false;

      const result =
        attempt.status === 'fulfilled' ? attempt.value : toFailedResult(attempt.reason);
      const message = describeSaveResult(result);
      if (result.status === 'offline' || result.status === 'refused') {
        setProblem(message);
        if (message && (!inline || signal?.aborted)) notify(message);
        return false;
      }
      const hasUserLeft = result.status === 'waiting' && !isOptimistic && signal?.aborted;
      if (!hasUserLeft) onSaved?.();
      // After `onSaved`, so that it replaces any message that calls a waiting write saved.
      const toastText = (isOptimistic || hasUserLeft ? undefined : message) ?? undoMessage;
      if (toastText) notify(toastText, undoAction);
      return true;
    },
    [inline],
  );

  return { save, saving, blocked: offline || saving, problem };
}
