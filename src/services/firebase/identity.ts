import {
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';
import { backend } from './backend';

export function watchSignIn(onChange: (userId: string | undefined) => void): () => void {
  return onAuthStateChanged(backend().auth, (user) => onChange(user?.uid));
}

export async function beginSignIn(email: string, password: string): Promise<void> {
  await signInWithEmailAndPassword(backend().auth, email, password);
}

export function endSignIn(): Promise<void> {
  return signOut(backend().auth);
}

export function mailResetLink(email: string): Promise<void> {
  return sendPasswordResetEmail(backend().auth, email);
}
