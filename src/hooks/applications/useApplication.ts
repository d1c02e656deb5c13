import { shelves } from '../../domain/records/shelves';
import type { Application } from '../../types/application.types';
import type { Loadable } from '../../types/records.types';
import { useRecord } from '../useRecords';

export function useApplication(id: string | undefined): Loadable<Application | undefined> {
  return useRecord(shelves.applications, id);
}
