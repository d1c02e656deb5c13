import { useState } from 'react';
import { shelves } from '../../domain/records/shelves';
import { exportChanges } from '../../domain/sent/recordExport';
import { readShelf } from '../../sync/records';
import type { SentCopy } from '../../types/manuscript.types';
import type { Change } from '../../types/records.types';
import { useSave } from '../useSave';

export interface ExportOwners {
  cvId?: string;
  applicationId?: string;
}

interface ExportRecord {
  record: (copy: SentCopy) => Promise<void>;
  /** Offline, or the last export is still being recorded. */
  blocked: boolean;
  /** Set while the user has a file that our records do not show. */
  retry?: () => void;
}

async function changesFor(
  copy: SentCopy,
  { cvId, applicationId }: ExportOwners,
): Promise<Change[]> {
  const [[cv], [application], copies] = await Promise.all([
    cvId ? readShelf({ ...shelves.cvs, onlyId: cvId }) : [],
    applicationId ? readShelf({ ...shelves.applications, onlyId: applicationId }) : [],
    applicationId ? readShelf(shelves.sent(applicationId)) : [],
  ]);
  return exportChanges({ ...copy, cv, application: application && { id: application.id, copies } });
}

export function useExportRecord(owners: ExportOwners): ExportRecord {
  const { save, blocked } = useSave({ inline: true });
  const [unrecorded, setUnrecorded] = useState<SentCopy>();

  const record = async (copy: SentCopy): Promise<void> => {
    const attempt = (): Promise<boolean> => save(() => changesFor(copy, owners));
    // The first try loses to the editor if that saves the CV at the same moment.
    const saved = (await attempt()) || (await attempt());
    setUnrecorded(saved ? undefined : copy);
  };

  return { record, blocked, retry: unrecorded && (() => void record(unrecorded)) };
}
