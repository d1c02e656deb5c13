import { buildQueuedMoveChanges } from '@/domain/applications/statusMoves';
import { expandChanges } from '@/domain/records/expandChanges';
import type { Application } from '@/types/application.types';
import type { Change } from '@/types/records.types';

export function createApplication(fields: Partial<Application> = {}): Application {
  return {
    id: 'a1',

    createdAt: '2027-01-04T09:00:00.000Z',
    updatedAt: '2027-01-04T09:00:00.000Z',
    title: 'Data Analyst',
    employer: 'Northwind',
    requirements: [],
    status: 'saved',
    statusDate: '2027-01-04',
    ...fields,
  };
}

/** The records that the changes put on one collection, as they would be stored. */
export function getWrittenRecords(changes: Change[], path: string) {
  return changes.flatMap((change) =>
    change.record && change.path === path ? [JSON.parse(JSON.stringify(change.record))] : [],
  );
}

/** The changes that the write queue sends for `move`, when the server holds `copies`. */
export function expandMoveChanges(application, move, copies) {
  return expandChanges(buildQueuedMoveChanges(application, move, 'e1'), async () => copies);
}
