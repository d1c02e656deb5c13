import { collections } from '../../domain/records/collections';
import { buildExportChanges } from '../../domain/sent/recordExport';
import { getVersionChanges } from '../../sync/cvVersions';
import { getLoadedRecords } from '../../sync/records';
import { enqueueChanges, undoChanges } from '../../sync/writes';
import type { SentCopy } from '../../types/snapshot.types';
import { useRecord, useRecords } from '../useRecords';

export interface ExportOwners {
  cvId?: string;
  applicationId?: string;
}

/** Resolves once the device holds the export's record, with a function that takes the record back. */
type ExportRecorder = (copy: SentCopy) => Promise<() => void>;

/**
 * Queues the CV's export date and version, and the application's copy. It makes no request first,
 * because a phone may cut the app's network as soon as the share sheet opens.
 */
export function useExportRecord({ cvId, applicationId }: ExportOwners): ExportRecorder {
  const application = useRecord(collections.applications, applicationId);
  useRecord(collections.cvs, cvId);
  useRecords(applicationId ? collections.sent(applicationId) : undefined);
  const isApplicationDeleted = application.state === 'ready' && !application.value;

  return async (copy) => {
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
}
