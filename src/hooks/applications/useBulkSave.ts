import { useRef, useState } from 'react';
import type { BulkWrite } from '../../domain/applications/bulkActions';
import { describeSaveResult } from '../../domain/records/syncMessages';
import { getUserId } from '../../store/sessionStore';
import { notify } from '../feedback';
import { useOffline } from '../useOffline';
import { toFailedResult, type Saver } from '../useSave';
import { queueBulkWrite } from './queueBulkWrite';

type BuildWrite = () => BulkWrite | Promise<BulkWrite>;

interface BulkSaver extends Pick<Saver, 'saving' | 'blocked'> {
  /** Calls `onQueued` once the write queue holds all changes. The snackbar reports the result. */
  saveBulk: (buildWrite: BuildWrite, onQueued: () => void) => void;
}

export function useBulkSave(): BulkSaver {
  const offline = useOffline();
  const [saving, setSaving] = useState(false);
  // A ref as well as state, because two taps can arrive before the next render.
  const isBusy = useRef(false);

  const saveBulk = async (buildWrite: BuildWrite, onQueued: () => void): Promise<void> => {
    if (isBusy.current || offline) return;
    isBusy.current = true;
    setSaving(true);
    const userId = getUserId();
    try {
      const write = await buildWrite();
      if (getUserId() === userId) {
        void queueBulkWrite(write);
        onQueued();
      }
    } catch (error) {
      const message = describeSaveResult(toFailedResult(error));
      if (message && getUserId() === userId) notify(message);
    }
    isBusy.current = false;
    setSaving(false);
  };

  return {
    saving,
    blocked: offline || saving,
    saveBulk: (buildWrite, onQueued) => void saveBulk(buildWrite, onQueued),
  };
}
