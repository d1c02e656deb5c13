// Finds what another device wrote under an application while its delete was waiting.
import type {
  Change,
  CollectionDefinition,
  Identified,
  StoredRecord,
} from '../../types/records.types';
import { now } from '../../utils/days';
import { deleteRecord } from './changes';
import { collections } from './collections';

/** A delete that is sent sooner is not checked, so an ordinary one needs no further requests. */
const MIN_WAIT_MS = 5000;

function listWritingCollections(applicationId: string): CollectionDefinition[] {
  return [
    collections.notes(applicationId),
    collections.letter(applicationId),
    { ...collections.formAnswers, onlyId: applicationId },
  ];
}

/** A time after `end` comes from a wrong clock, and says nothing about the order of events. */
function wasUpdatedBetween(record: Identified, start: string, end: string): boolean {
  const updatedAt = 'updatedAt' in record ? String(record.updatedAt) : '';
  return start < updatedAt && updatedAt <= end;
}

/** Returns a deletion for each note, letter or set of answers that is newer than its delete in `changes`. */
export async function readLaterWritingDeletions(
  changes: readonly Change[],
  readCollection: (collection: CollectionDefinition) => Promise<StoredRecord[]>,
): Promise<Change[]> {
  const deletions = changes.flatMap(({ id, requestedAt }) => {
    if (!requestedAt || Date.now() - Date.parse(requestedAt) < MIN_WAIT_MS) return [];
    return listWritingCollections(id).map(async (collection) =>
      (await readCollection(collection)).flatMap(({ record }) =>
        record && wasUpdatedBetween(record, requestedAt, now())
          ? deleteRecord(collection, record)
          : [],
      ),
    );
  });
  return (await Promise.all(deletions)).flat();
}
