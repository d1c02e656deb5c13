import { allLoaded } from '../../domain/records/loadables';
import { collections } from '../../domain/records/collections';
import type { Application } from '../../types/application.types';
import type { SentCopy } from '../../types/snapshot.types';
import type { Loadable } from '../../types/records.types';
import { useApplication } from '../applications/useApplication';
import { useRecord } from '../useRecords';

export interface SentCopyRecords {
  application: Application;
  copy: SentCopy;
}

/** Loads a copy with its application. The value is `undefined` if either does not exist. */
export function useSentCopy(
  applicationId: string,
  copyId: string,
): Loadable<SentCopyRecords | undefined> {
  const applicationRecord = useApplication(applicationId);
  const copyRecord = useRecord(applicationRecord.value && collections.sent(applicationId), copyId);
  const records = allLoaded({ application: applicationRecord, copy: copyRecord });
  if (records.state !== 'ready') return records;

  const { application, copy } = records.value;
  return { state: 'ready', value: application && copy && { application, copy } };
}
