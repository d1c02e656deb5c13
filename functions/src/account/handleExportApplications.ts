// A client needs seven queries per application to read its subcollections. The server can read a
// whole page with seven collection-group queries, which the rules deny to clients.
import { FieldPath, type Firestore, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import * as v from 'valibot';
import { exportRequestSchema, type ExportResponse } from '@/domain/backup/exportPage';
import {
  applicationCollections,
  getCollectionPath,
  collections,
} from '@/domain/records/collections';
import { UserRecords } from '../userRecords';

/** Leaves an average of 640 KB per application within a function's 32 MB response. */
export const EXPORT_PAGE_SIZE = 50;

const SUBCOLLECTION_NAMES = Object.keys(applicationCollections);

function toRecord(document: QueryDocumentSnapshot): object {
  return { ...document.data(), id: document.id };
}

/** `applications` must be consecutive documents of one collection, in id order. */
async function readDescendants(
  db: Firestore,
  applications: QueryDocumentSnapshot[],
): Promise<QueryDocumentSnapshot[]> {
  const [first, last] = [applications[0], applications.at(-1)];
  if (!first || !last) return [];
  // `~` sorts after every character of an id, so the range includes the descendants of `last`.
  const rangeEnd = last.ref.parent.doc(`${last.id}~`);
  const snapshots = await Promise.all(
    SUBCOLLECTION_NAMES.map((name) =>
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

function buildEntry(
  application: QueryDocumentSnapshot,
  descendants: QueryDocumentSnapshot[],
): ExportResponse['entries'][number] {
  const subcollections = SUBCOLLECTION_NAMES.map((name) => {
    const pathPrefix = `${application.ref.path}/${name}/`;
    return [
      name,
      descendants.filter(({ ref }) => ref.path.startsWith(pathPrefix)).map(toRecord),
    ] as const;
  });
  return { application: toRecord(application), ...Object.fromEntries(subcollections) };
}

/** Returns one page of the caller's own applications, each with all of its subcollections. */
export async function handleExportApplications(
  db: Firestore,
  userId: string | undefined,
  data: unknown,
): Promise<ExportResponse> {
  if (!userId) throw new HttpsError('unauthenticated', 'The request has no ID token.');
  if (!v.is(exportRequestSchema, data)) {
    throw new HttpsError('invalid-argument', 'cursor must be null or an application id.');
  }
  const account = await new UserRecords(db, userId).one(collections.account(userId), userId);
  if (!account) throw new HttpsError('permission-denied', 'The caller has no account record.');

  const query = db
    .collection(getCollectionPath(userId, collections.applications))
    .orderBy(FieldPath.documentId())
    .limit(EXPORT_PAGE_SIZE);
  const { docs: applications } = await (data.cursor ? query.startAfter(data.cursor) : query).get();
  const descendants = await readDescendants(db, applications);
  return {
    entries: applications.map((application) => buildEntry(application, descendants)),
    nextCursor: applications[EXPORT_PAGE_SIZE - 1]?.id ?? null,
  };
}
