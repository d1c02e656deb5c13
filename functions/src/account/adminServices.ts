import type { App } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type DocumentReference, type Firestore } from 'firebase-admin/firestore';
import { collections } from '@/domain/records/collections';
import { codeOf } from '@/utils/errors';

export interface AdminServices {
  db: Firestore;
  auth: Auth;
}

export function getAdminServices(app: App): AdminServices {
  return { db: getFirestore(app), auth: getAuth(app) };
}

export function getAccountReference(db: Firestore, userId: string): DocumentReference {
  return db.collection(collections.account(userId).path).doc(userId);
}

/** A rejection handler that maps `auth/user-not-found` to `undefined` and rethrows other errors. */
export function ignoreUserNotFound(error: unknown): undefined {
  if (codeOf(error) !== 'auth/user-not-found') throw error;
}
