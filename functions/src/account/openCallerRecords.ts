import type { Firestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { UserRecords } from '../userRecords';

/** Throws unless the caller is signed in and has an account record. */
export async function openCallerRecords(
  db: Firestore,
  userId: string | undefined,
): Promise<UserRecords> {
  if (!userId) throw new HttpsError('unauthenticated', 'The request has no ID token.');
  const records = new UserRecords(db, userId);
  if (!(await records.readAccount())) {
    throw new HttpsError('permission-denied', 'The caller has no account record.');
  }
  return records;
}
