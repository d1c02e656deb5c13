import { useCallback, useMemo } from 'react';
import type { Backup, LostRecords } from '../../domain/backup/backup';
import { createLostRecordsReader } from '../../domain/backup/lostRecords';
import { readCollection } from '../../sync/records';
import type { Application } from '../../types/application.types';
import type { Loadable } from '../../types/records.types';
import { useServerRead } from '../useServerRead';

/** By application id, what `backup` can bring back to those of `applications` that have lost something. */
export function useLostRecords(
  backup: Backup,
  applications: readonly Application[],
): Loadable<Map<string, LostRecords>> {
  const readLostById = useMemo(() => createLostRecordsReader(backup, readCollection), [backup]);
  return useServerRead(useCallback(() => readLostById(applications), [readLostById, applications]));
}
