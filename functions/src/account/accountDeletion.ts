import { now } from '@/utils/days';
import { getAccountReference, ignoreUserNotFound, type AdminServices } from './adminServices';

/** One marker for each unfinished deletion, keyed by user id. No rule exposes it to clients. */
const PENDING_DELETIONS_PATH = 'pendingDeletions';

/**
 * Replaces the account record with a marker, atomically. The security rules and the AI handler
 * both require that record, so no write under the account succeeds after this commit.
 */
async function beginDeletion({ db }: AdminServices, userId: string): Promise<void> {
  await db
    .batch()
    .delete(getAccountReference(db, userId))
    .set(db.collection(PENDING_DELETIONS_PATH).doc(userId), { requestedAt: now() })
    .commit();
}

/** Idempotent. The marker is deleted last, so an interruption leaves the deletion pending. */
async function finishDeletion({ db, auth }: AdminServices, userId: string): Promise<void> {
  await db.recursiveDelete(getAccountReference(db, userId));
  await auth.deleteUser(userId).catch(ignoreUserNotFound);
  await db.collection(PENDING_DELETIONS_PATH).doc(userId).delete();
}

/** Deletes the account record, every document under it and the Auth user. */
export async function deleteAccount(services: AdminServices, userId: string): Promise<void> {
  await beginDeletion(services, userId);
  await finishDeletion(services, userId);
}

/** Finishes every interrupted deletion. One that fails does not stop the others. */
export async function finishPendingDeletions(services: AdminServices): Promise<void> {
  const markers = await services.db.collection(PENDING_DELETIONS_PATH).get();
  const errors: unknown[] = [];
  for (const { id: userId } of markers.docs) {
    await finishDeletion(services, userId).catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) {
    // onSchedule logs only the message of a thrown error.
    throw new Error(`${errors.length} of ${markers.size} deletions failed: ${errors.join('; ')}`);
  }
}
