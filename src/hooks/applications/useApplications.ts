import { collections } from '../../domain/records/collections';
import type { Application } from '../../types/application.types';
import type { Loadable } from '../../types/records.types';
import { useRecords } from '../useRecords';

export function useApplications(): Loadable<Application[]> {
  return useRecords(collections.applications);
}
