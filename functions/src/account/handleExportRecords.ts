// A client needs a query for each nested collection of each record. The server can read those of a
// whole page with one collection-group query each, which the rules deny to clients.
import { listExportedCollections } from '@/domain/backup/backup';
import { type ExportResponse } from '@/domain/backup/exportPage';
import { ACCOUNT_COLLECTIONS, getCollectionPath } from '@/domain/records/collections';
import { idSchema } from '@/types/fields.types';
import type { CollectionDefinition } from '@/types/records.types';
import { FieldPath, type Firestore, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import * as v from 'valibot';
import { toRawDocument } from '../userRecords';
import { openCallerRecords } from './openCallerRecords';

/** A function's response holds 32 MB: on average 3 MB for a CV with its versions, 640 KB for an application. */
export const EXPORT_PAGE_SIZES = { large: 10, withNested: 50, small: 1000 };

const requestSchema = v.object({
  collectionName: v.string(),
  /** The `nextCursor` of the previous page. */
  cursor: v.nullable(idSchema),
});

function listNestedNames({ name }: CollectionDefinition): string[] {
  return ACCOUNT_COLLECTIONS.filter(({ parent }) => parent === name).map((nested) => nested.name);
}

function getPageSize(collection: CollectionDefinition): number {
  if (collection.isReadById) return EXPORT_PAGE_SIZES.large;
  return listNestedNames(collection).length > 0
    ? EXPORT_PAGE_SIZES.withNested
    : EXPORT_PAGE_SIZES.small;
}

/** `parents` must be consecutive documents of one collection, in id order. */
async function readDescendants(
  db: Firestore,
  parents: QueryDocumentSnapshot[],
  names: string[],
): Promise<QueryDocumentSnapshot[]> {
  const [first, last] = [parents[0], parents.at(-1)];
  if (!first || !last) return [];
  // A space sorts before every character of an id, so the range ends after the descendants of `last`.
  const rangeEnd = last.ref.parent.doc(`${last.id} `);
  const snapshots = await Promise.all(
    names.map((name) =>
      db
        .collectionGroup(name)
        .orderBy(FieldPath.documentId())
        .startAt(first.ref)
        .endBefore(rangeEnd)
        .get(),
    ),
  );
  return snapshots.flatMap(({ docs }) => docs);
}

/** Returns one page of one of the caller's own collections, with all that is nested under it. */
export async function handleExportRecords(
  db: Firestore,
  callerId: string | undefined,
  data: unknown,
): Promise<ExportResponse> {
  const { userId } = await openCallerRecords(db, callerId);
  const request = v.is(requestSchema, data) ? data : undefined;
  const collection = listExportedCollections().find(({ name }) => name === request?.collectionName);
  if (!request || !collection) {
    throw new HttpsError(
      'invalid-argument',
      'collectionName must name a top-level collection, and cursor must be null or an id.',
    );
  }

  const pageSize = getPageSize(collection);
  const query = db
    .collection(getCollectionPath(userId, collection))
    .orderBy(FieldPath.documentId())
    .limit(pageSize);
  const { docs: parents } = await (request.cursor ? query.startAfter(request.cursor) : query).get();
  const descendants = await readDescendants(db, parents, listNestedNames(collection));
  const accountPrefix = getCollectionPath(userId, { path: '' });
  return {
    documents: [...parents, ...descendants]
      .filter((document) => document.get('deleted') !== true)
      .map((document) => ({
        ...toRawDocument(document),
        path: document.ref.parent.path.slice(accountPrefix.length),
      })),
    nextCursor: parents[pageSize - 1]?.id ?? null,
  };
}
