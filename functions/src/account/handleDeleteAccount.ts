import type { DecodedIdToken } from 'firebase-admin/auth';
import { HttpsError } from 'firebase-functions/https';
import { deleteAccount } from './accountDeletion';
import type { AdminServices } from './adminServices';

const MAX_SIGN_IN_AGE_SECONDS = 300;

/** Deletes the caller's own account. Reauthentication advances `auth_time`; a refresh does not. */
export async function handleDeleteAccount(
  services: AdminServices,
  token: Pick<DecodedIdToken, 'uid' | 'auth_time'> | undefined,
): Promise<void> {
  if (!token) throw new HttpsError('unauthenticated', 'The request has no ID token.');
  const isRecentSignIn = Date.now() / 1000 - token.auth_time <= MAX_SIGN_IN_AGE_SECONDS;
  if (!isRecentSignIn) {
    throw new HttpsError(
      'failed-precondition',
      `auth_time must be within the last ${MAX_SIGN_IN_AGE_SECONDS} seconds.`,
    );
  }
  await deleteAccount(services, token.uid);
}
