import { initializeApp, type FirebaseApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth } from 'firebase/auth';
import type { Settings } from 'firebase/firestore/lite';
import type { ErrorLogger } from '../../types/database.types';
import { signInPersistence } from './signInPersistence';

export interface Backend {
  app: FirebaseApp;
  auth: Auth;
  /** The Functions and Firestore SDKs load later, and only for someone who signs in. */
  functionsRegionOrUrl: string;
  firestoreSettings?: Settings;
  logError: ErrorLogger;
}

let provided: Backend | undefined;

export function connectFirebase(options: FirebaseOptions): Pick<Backend, 'app' | 'auth'> {
  const app = initializeApp(options);
  return { app, auth: initializeAuth(app, { persistence: signInPersistence }) };
}

export function provideBackend(connected: Backend): void {
  provided = connected;
}

export function getBackend(): Backend {
  if (!provided) throw new Error('Firebase was used before startApp.');
  return provided;
}
