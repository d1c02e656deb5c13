import { useEffect, useRef, useState } from 'react';
import { getUserId } from '../../store/sessionStore';
import { pauseListeners } from '../../sync/records';
import type { Change } from '../../types/records.types';
import { notify } from '../feedback';
import { SAVE_PROBLEMS, useSave } from '../useSave';

export interface ImportSaver {
  /**
   * Saves batch after batch, and stops at the first that fails. To try again, the caller leaves
   * out what is stored by then. `onSaved` is skipped if the user has left the screen.
   */
  save: (batches: readonly Change[][], onSaved: () => void) => void;
  /** From 0 to 1, while saving. */
  progress?: number;
  blocked: boolean;
  problem?: string;
}

const WAITING = 'Waiting for the connection. The import carries on when it returns.';
const STOPPED =
  'The import stopped before the end. Try again: what was saved won’t be added twice.';

/**
 * A listener reprocesses its whole collection after every batch, which makes a long import
 * quadratic. Restarting it reads the collection once, which a short import does not repay.
 */
const MAX_BATCH_COUNT_WITH_LISTENERS = 3;

function getPathsToPause(batches: readonly Change[][]): Set<string> {
  if (batches.length <= MAX_BATCH_COUNT_WITH_LISTENERS) return new Set();
  return new Set(batches.flat().map(({ path }) => path));
}

export function useImportSave(): ImportSaver {
  const gate = useSave({ inline: true });
  const [progress, setProgress] = useState<number>();
  const busy = useRef(false);
  const inView = useRef(false);
  useEffect(() => {
    inView.current = true;
    return () => void (inView.current = false);
  }, []);

  const saveAll = async (batches: readonly Change[][]): Promise<boolean> => {
    const importer = getUserId();
    for (const [index, batch] of batches.entries()) {
      setProgress(index / batches.length);
      // Someone else may have signed in on this device meanwhile.
      if (getUserId() !== importer || !(await gate.save(batch))) return false;
    }
    return true;
  };

  const save = async (batches: readonly Change[][], onSaved: () => void): Promise<void> => {
    if (busy.current) return;
    busy.current = true;
    const resumeListeners = pauseListeners(getPathsToPause(batches));
    const saved = await saveAll(batches).finally(resumeListeners);
    busy.current = false;
    setProgress(undefined);
    if (saved && inView.current) onSaved();
    else if (saved) notify('Your import has finished.');
  };

  return {
    save: (batches, onSaved) => void save(batches, onSaved),
    progress,
    blocked: gate.blocked || progress !== undefined,
    problem: gate.problem && (gate.problem === SAVE_PROBLEMS.unconfirmed ? WAITING : STOPPED),
  };
}
