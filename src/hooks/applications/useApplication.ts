import { collections } from '../../domain/records/collections';
import type { Application } from '../../types/application.types';
import type { Loadable } from '../../types/records.types';
import { useRecord, useRecords } from '../useRecords';

export function useApplication(id: string | undefined): Loadable<Application | undefined> {
  return useRecord(collections.applications, id);
}

export function useApplications(): Loadable<Application[]> {
  return useRecords(collections.applications);
}
