import { useRef, useState } from 'react';
import { collections } from '../../domain/records/collections';
import { exportChanges } from '../../domain/sent/recordExport';
import { readCollection } from '../../sync/records';
import type { SentCopy } from '../../types/snapshot.types';
import type { Change } from '../../types/records.types';
import { useSave } from '../useSave';

export interface ExportOwners {
  cvId?: string;
  applicationId?: string;
}

interface ExportRecorder {
  /** Stores the CV's export date and the application's copy. */
  recordExport: (copy: SentCopy) => void;
  /** Set while the last export could not be stored. */
  retryRecord?: () => void;
}

async function changesFor(
  copy: SentCopy,
  { cvId, applicationId }: ExportOwners,
): Promise<Change[]> {
  const [[cv], [application], copies] = await Promise.all([
    cvId ? readCollection({ ...collections.cvs, onlyId: cvId }) : [],
    applicationId ? readCollection({ ...collections.applications, onlyId: applicationId }) : [],
    applicationId ? readCollection(collections.sent(applicationId)) : [],
  ]);
  return exportChanges({ ...copy, cv, application: application && { id: application.id, copies } });
}

export function useExportRecord(owners: ExportOwners): ExportRecorder {
  const { save } = useSave({ inline: true });
  const [unsavedCopy, setUnsavedCopy] = useState<SentCopy>();
  const writeQueue = useRef(Promise.resolve());

  const saveCopy = async (copy: SentCopy): Promise<void> => {
    const attemptSave = (): Promise<boolean> => save(() => changesFor(copy, owners));
    // The first attempt is rejected if an autosave writes the CV's next revision concurrently.
    const isSaved = (await attemptSave()) || (await attemptSave());
    setUnsavedCopy(isSaved ? undefined : copy);
  };

  // Serialised, so that a Word export directly after a PDF export finds the first one's copy.
  const recordExport = (copy: SentCopy): void => {
    writeQueue.current = writeQueue.current.then(() => saveCopy(copy));
  };

  return { recordExport, retryRecord: unsavedCopy && (() => recordExport(unsavedCopy)) };
}
