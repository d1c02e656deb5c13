// Rebuilds a pending write on the current records.
import * as v from 'valibot';
import type { DocumentAddress, DocumentWrite } from '../../types/database.types';
import type {
  Change,
  CollectionDefinition,
  Fields,
  Identified,
  StoredRecord,
} from '../../types/records.types';
import type { PendingWrite, Refusal } from '../../types/writes.types';
import { sameJson } from '../../utils/sameJson';
import { getCollectionAt, getParentAddress } from './collections';
import { isLastWriteWins, mergeWithAnswers } from './merge';
import { createDocumentWrites } from './storedFormat';

/** Firestore's limit is 1 MiB, and it counts fewer bytes for a record than JSON does. */
const MAX_RECORD_BYTES = 1_000_000;
const TOO_LARGE: Refusal = {
  reason: 'invalid',
  message: 'This is too long to store: the limit is 1 MB. Shorten it, or delete a section.',
};

export type RecordLookup = (address: DocumentAddress) => StoredRecord | undefined;

type WritePlan = { writes: DocumentWrite[]; refusal?: undefined } | { refusal: Refusal };

/** The record as it reads back once stored: schemas trim text and rewrite dates. */
export function normalizeRecord<Item extends Identified>(
  { schema }: CollectionDefinition<Item>,
  record: Item,
): Item {
  const result = v.safeParse(schema, record);
  return result.success ? result.output : record;
}

/** The values that `after` has in the fields where it differs from `before`. */
function getChangedValues(
  collection: CollectionDefinition,
  before: object,
  after: object,
): unknown[] {
  const [oldFields, newFields] = [before, after] as [Fields, Fields];
  return Object.keys({ ...before, ...after })
    .filter((name) => !isLastWriteWins(name, collection))
    .filter((name) => !sameJson(oldFields[name], newFields[name]))
    .map((name) => newFields[name]);
}

/** The latest state that both `change` and `theirs` descend from. */
export function findBase(
  { path, base, unconfirmedBases }: Change,
  theirs: Identified | undefined,
): Identified | undefined {
  if (!unconfirmedBases || !theirs) return base;
  const collection = getCollectionAt(path);
  const wasStored = (record: Identified): boolean => {
    const mine = normalizeRecord(collection, record);
    const { merged } = mergeWithAnswers({ base, mine, theirs }, [], collection);
    return getChangedValues(collection, theirs, merged).length === 0;
  };
  return unconfirmedBases.findLast(wasStored) ?? base;
}

function planRecord(change: Change, record: Identified, revision: number): WritePlan {
  const result = v.safeParse(getCollectionAt(change.path).schema, record);
  if (!result.success) return { refusal: { reason: 'invalid', message: result.issues[0].message } };
  const byteCount = new TextEncoder().encode(JSON.stringify(result.output)).length;
  if (byteCount > MAX_RECORD_BYTES) return { refusal: TOO_LARGE };
  return { writes: createDocumentWrites(change, result.output, revision) };
}

function planChange(
  change: Change,
  write: PendingWrite,
  stored: StoredRecord | undefined,
): WritePlan {
  if (stored?.problem) return { refusal: { reason: 'unreadable' } };
  const collection = getCollectionAt(change.path);
  const theirs = stored?.record;
  const [base, mine] = [findBase(change, theirs), change.record].map(
    (record) => record && normalizeRecord(collection, record),
  );
  const revision = (stored?.revision ?? 0) + 1;

  if (!mine) {
    const hasChanged = base && theirs && getChangedValues(collection, base, theirs).length > 0;
    if (hasChanged && !write.isForced) return { refusal: { reason: 'changedSince' } };
    return { writes: createDocumentWrites(change, undefined, revision) };
  }
  if (theirs) {
    const { merged, conflicts } = mergeWithAnswers(
      { base, mine, theirs },
      write.answers,
      collection,
    );
    if (conflicts.length > 0) return { refusal: { reason: 'conflict', conflicts } };
    return planRecord(change, merged, revision);
  }
  if (!base || write.isForced) return planRecord(change, mine, revision);

  // An update that only clears fields, such as a link, loses nothing when its record is gone.
  const hasContent = getChangedValues(collection, base, mine).some((value) => value !== undefined);
  if (hasContent) return { refusal: { reason: 'deleted' } };
  return { writes: createDocumentWrites(change, undefined, revision) };
}

/** The records that must exist for the write's nested records to be reachable. */
export function getRequiredParents({ changes }: PendingWrite): DocumentAddress[] {
  const writtenKeys = new Set(changes.map(({ path, id }) => `${path}/${id}`));
  return changes
    .flatMap((change) => (change.record && getParentAddress(change)) ?? [])
    .filter(({ path, id }) => !writtenKeys.has(`${path}/${id}`));
}

/** Every write carries the next revision, so the rules deny a plan that was built on stale records. */
export function planWrite(write: PendingWrite, findStored: RecordLookup): WritePlan {
  const parents = getRequiredParents(write).map(findStored);
  if (parents.some((parent) => parent && !parent.record && !parent.problem)) {
    return { refusal: { reason: 'parentDeleted' } };
  }
  const writes: DocumentWrite[] = [];
  for (const change of write.changes) {
    const plan = planChange(change, write, findStored(change));
    if (plan.refusal) return plan;
    writes.push(...plan.writes);
  }
  return { writes };
}
