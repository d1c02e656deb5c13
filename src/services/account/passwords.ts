import {
  EmailAuthProvider,
  reauthenticateWithCredential,
  updatePassword,
  type User,
} from 'firebase/auth';
import { getBackend } from '../firebase/backend';

/** Verifies `password` and renews the ID token's `auth_time`. Rejects with an `auth/…` code. */
export async function reauthenticateUser(password: string): Promise<User> {
  const { auth } = getBackend();
  // The app opens on the offline cache before Firebase has restored the user.
  await auth.authStateReady();
  const user = auth.currentUser;
  if (!user?.email) throw new Error('auth.currentUser is null or has no email.');
  await reauthenticateWithCredential(user, EmailAuthProvider.credential(user.email, password));
  return user;
}

export async function changePassword(currentPassword: string, newPassword: string): Promise<void> {
  await updatePassword(await reauthenticateUser(currentPassword), newPassword);
}
