import { useCallback } from 'react';
import type { Backup, LostRecords } from '../../domain/backup/backup';
import { readLostRecords } from '../../domain/backup/lostRecords';
import { readCollection } from '../../sync/records';
import type { Application } from '../../types/application.types';
import type { Loadable } from '../../types/records.types';
import { mapInChunks } from '../../utils/arrays';
import { useServerRead } from '../useServerRead';

const MAX_CONCURRENT_APPLICATIONS = 25;

/** By application id, what `backup` can bring back to those of `applications` that have lost something. */
export function useLostRecords(
  backup: Backup,
  applications: readonly Application[],
): Loadable<Map<string, LostRecords>> {
  const readLostById = useCallback(async () => {
    const lostById = new Map<string, LostRecords>();
    await mapInChunks(applications, MAX_CONCURRENT_APPLICATIONS, async (application) => {
      const lost = await readLostRecords(backup, application, readCollection);
      if (lost) lostById.set(application.id, lost);
    });
    return lostById;
  }, [backup, applications]);
  return useServerRead(readLostById);
}
