// Finds what another device wrote under an application while its delete was waiting. It goes by the
// server's times and by content, because devices' clocks can be wrong.
import type { RawDocument } from '../../types/database.types';
import type { Change, CollectionDefinition, Identified } from '../../types/records.types';
import { now } from '../../utils/days';
import { hashText } from '../../utils/hash';
import { deleteRecord } from './changes';
import { collections, listDependentCollections } from './collections';
import { normalizeRecord } from './planWrite';
import { parseDocument } from './storedFormat';

/** A delete that is sent sooner is not checked, so an ordinary one needs no further requests. */
const MIN_WAIT_MS = 5000;
const HASH_LENGTH = 6;

function listWritingCollections(applicationId: string): CollectionDefinition[] {
  return listDependentCollections(collections.applications, applicationId).filter(
    ({ writer, isAutomatic }) => writer === 'owner' && !isAutomatic,
  );
}

/** The same before and after `record` is stored, which adds `recordedAt`. */
function hashRecord(collection: CollectionDefinition, record: Identified): string {
  const content = { ...normalizeRecord(collection, record), recordedAt: undefined };
  return hashText(JSON.stringify(content), HASH_LENGTH);
}

/**
 * Adds to an application's delete what the device knows now: its `cursor`, and the records that
 * `listRecords` gives, its own waiting writes included. Returns any other change as it is.
 */
export function addKnownState(
  change: Change,
  cursor: number | undefined,
  listRecords: (collection: CollectionDefinition) => Identified[],
): Change {
  if (change.action !== 'delete' || change.path !== collections.applications.path) return change;
  const knownHashes = listWritingCollections(change.id).flatMap((collection) =>
    listRecords(collection).map((record) => hashRecord(collection, record)),
  );
  return { ...change, requestedAt: now(), cursor, knownHashes };
}

/** Returns a deletion for each record that its application's delete in `changes` cannot have known. */
export async function readLaterWritingDeletions(
  changes: readonly Change[],
  readDocuments: (collection: CollectionDefinition) => Promise<RawDocument[]>,
): Promise<Change[]> {
  const deletions = changes.flatMap(({ id, requestedAt, cursor = 0, knownHashes = [] }) => {
    if (!requestedAt || Math.abs(Date.now() - Date.parse(requestedAt)) < MIN_WAIT_MS) return [];
    return listWritingCollections(id).map(async (collection) =>
      (await readDocuments(collection))
        .filter(({ syncedAt = 0 }) => syncedAt > cursor)
        .flatMap((document) => parseDocument(collection, document).record ?? [])
        .filter((record) => !knownHashes.includes(hashRecord(collection, record)))
        .map((record) => deleteRecord(collection, record)),
    );
  });
  return (await Promise.all(deletions)).flat();
}
