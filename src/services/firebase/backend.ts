import { initializeApp, type FirebaseApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth } from 'firebase/auth';
import type { FirestoreSettings } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';
import { signInPersistence } from './signInPersistence';

export interface Backend {
  app: FirebaseApp;
  auth: Auth;
  functions: Functions;
  /** Firestore itself loads later, and only for someone who is signed in. */
  firestoreSettings?: FirestoreSettings;
}

let provided: Backend | undefined;

export function connectFirebase(options: FirebaseOptions): Backend {
  const app = initializeApp(options);
  return {
    app,
    auth: initializeAuth(app, { persistence: signInPersistence }),
    functions: getFunctions(app),
  };
}

export function provideBackend(connected: Backend): void {
  provided = connected;
}

export function backend(): Backend {
  if (!provided) throw new Error('Firebase was used before startApp.');
  return provided;
}
