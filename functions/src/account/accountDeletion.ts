import type { Auth } from 'firebase-admin/auth';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { collectionPath, shelves } from '../../../src/domain/records/shelves';
import { now } from '../../../src/utils/days';
import { codeOf } from '../../../src/utils/errors';

export interface AdminServices {
  db: Firestore;
  auth: Auth;
}

/** One marker for each unfinished deletion, keyed by user id. No rule exposes it to clients. */
const PENDING_DELETIONS_PATH = 'pendingDeletions';

function getAccountReference(db: Firestore, userId: string): DocumentReference {
  return db.collection(collectionPath(userId, shelves.account(userId))).doc(userId);
}

/** A rejection handler that maps `auth/user-not-found` to `undefined` and rethrows other errors. */
export function ignoreUserNotFound(error: unknown): undefined {
  if (codeOf(error) !== 'auth/user-not-found') throw error;
}

/**
 * Replaces the account record with a marker, atomically. The security rules and the AI handler
 * both require that record, so no write under the account succeeds after this commit.
 */
export async function beginDeletion({ db }: AdminServices, userId: string): Promise<void> {
  await db
    .batch()
    .delete(getAccountReference(db, userId))
    .set(db.collection(PENDING_DELETIONS_PATH).doc(userId), { requestedAt: now() })
    .commit();
}

/** Idempotent. The marker is deleted last, so an interruption leaves the deletion pending. */
export async function finishDeletion({ db, auth }: AdminServices, userId: string): Promise<void> {
  await auth.deleteUser(userId).catch(ignoreUserNotFound);
  await db.recursiveDelete(getAccountReference(db, userId));
  await db.collection(PENDING_DELETIONS_PATH).doc(userId).delete();
}

/** Finishes every interrupted deletion. One that fails does not stop the others. */
export async function finishPendingDeletions(services: AdminServices): Promise<void> {
  const markers = await services.db.collection(PENDING_DELETIONS_PATH).get();
  const errors: unknown[] = [];
  for (const { id: userId } of markers.docs) {
    await finishDeletion(services, userId).catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) {
    throw new AggregateError(errors, `${errors.length} of ${markers.size} deletions failed.`);
  }
}
