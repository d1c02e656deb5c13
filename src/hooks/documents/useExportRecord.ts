import { collections } from '../../domain/records/collections';
import { buildExportChanges } from '../../domain/sent/recordExport';
import { getVersionChanges } from '../../sync/cvVersions';
import { getLoadedRecords } from '../../sync/records';
import { enqueueChanges, undoChanges } from '../../sync/writes';
import type { SentCopy } from '../../types/snapshot.types';
import { useIsSyncing, useRecord } from '../useRecords';

export interface ExportOwners {
  cvId?: string;
  applicationId?: string;
}

interface ExportRecorder {
  /** Resolves once the device holds the export's record, with a function that takes the record back. */
  recordExport: (copy: SentCopy) => Promise<() => void>;
  /** While this is true, an unchanged export could add a second copy. */
  areCopiesSyncing: boolean;
}

/**
 * Queues the CV's export date and version, and the application's copy. It makes no request first,
 * because a phone may cut the app's network as soon as the share sheet opens.
 */
export function useExportRecord({ cvId, applicationId }: ExportOwners): ExportRecorder {
  const application = useRecord(collections.applications, applicationId);
  useRecord(collections.cvs, cvId);
  const areCopiesSyncing = useIsSyncing(
    applicationId ? collections.sent(applicationId) : undefined,
  );
  const isApplicationDeleted = application.state === 'ready' && !application.value;

  const recordExport: ExportRecorder['recordExport'] = async (copy) => {
    const [cv] = cvId ? getLoadedRecords({ ...collections.cvs, onlyId: cvId }) : [];
    const owner =
      applicationId && !isApplicationDeleted
        ? { id: applicationId, copies: getLoadedRecords(collections.sent(applicationId)) }
        : undefined;
    const changes = [
      ...buildExportChanges({ ...copy, cv, application: owner }),
      ...(cv ? getVersionChanges(cv, 'export') : []),
    ];
    await enqueueChanges(changes);
    return () => undoChanges(changes);
  };
  return { recordExport, areCopiesSyncing };
}
