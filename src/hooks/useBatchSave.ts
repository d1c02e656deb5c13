import { useEffect, useRef, useState } from 'react';
import { saveBatches } from '../sync/writes';
import type { Change, CollectionDefinition } from '../types/records.types';
import { notify } from './feedback';
import { useOffline } from './useOffline';
import { useIsCatchingUp } from './useRecords';

/** The batches, or a function that first reads what it needs to build them. */
type BatchSource = readonly Change[][] | (() => Promise<Change[][]>);

export interface BatchSaver {
  /** To try again, the caller leaves out what is stored by then. */
  save: (source: BatchSource, onSaved: () => void) => void;
  /** From 0 to 1, while saving. */
  progress?: number;
  /** Offline, catching up or saving. */
  blocked: boolean;
  isCatchingUp: boolean;
  problem?: string;
}

/**
 * Saves a long list of batches, with progress. `taskName` is what users call it, such as `import`.
 * It is blocked while `comparedCollections` are stale, because a record could then be added twice.
 */
export function useBatchSave(
  taskName: string,
  comparedCollections: readonly CollectionDefinition[],
): BatchSaver {
  const isOffline = useOffline();
  const isCatchingUp = useIsCatchingUp(comparedCollections);
  const [progress, setProgress] = useState<number>();
  const [hasStopped, setHasStopped] = useState(false);
  const isBusy = useRef(false);
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => void (isMounted.current = false);
  }, []);

  const stoppedMessage = `The ${taskName} stopped before the end. Try again: what was saved won’t be added twice.`;

  const saveAllBatches = async (source: BatchSource): Promise<boolean> => {
    const batches = typeof source === 'function' ? await source() : source;
    const savedCount = await saveBatches(batches, (count) => setProgress(count / batches.length));
    return savedCount === batches.length;
  };

  const save = async (source: BatchSource, onSaved: () => void): Promise<void> => {
    if (isBusy.current) return;
    isBusy.current = true;
    setHasStopped(false);
    setProgress(0);
    const isSaved = await saveAllBatches(source).catch(() => false);
    isBusy.current = false;
    setProgress(undefined);
    if (!isMounted.current) notify(isSaved ? `Your ${taskName} has finished.` : stoppedMessage);
    else if (isSaved) onSaved();
    else setHasStopped(true);
  };

  const isSaving = progress !== undefined;
  let problem: string | undefined;
  if (hasStopped) problem = stoppedMessage;
  if (isSaving && isOffline)
    problem = `Waiting for the connection. Leave the app open, and the ${taskName} carries on when it returns.`;
  return {
    save: (source, onSaved) => void save(source, onSaved),
    progress,
    blocked: isOffline || isCatchingUp || isSaving,
    isCatchingUp,
    problem,
  };
}
