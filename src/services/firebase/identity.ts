import {
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';
import { getBackend } from './backend';

export function watchSignIn(onChange: (userId: string | undefined) => void): () => void {
  return onAuthStateChanged(getBackend().auth, (user) => onChange(user?.uid));
}

export async function beginSignIn(email: string, password: string): Promise<void> {
  await signInWithEmailAndPassword(getBackend().auth, email, password);
}

export function endSignIn(): Promise<void> {
  return signOut(getBackend().auth);
}

export function mailResetLink(email: string): Promise<void> {
  return sendPasswordResetEmail(getBackend().auth, email);
}
