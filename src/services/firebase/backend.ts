import { initializeApp, type FirebaseApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth } from 'firebase/auth';
import type { Settings } from 'firebase/firestore/lite';
import { getFunctions, type Functions } from 'firebase/functions';
import type { ErrorLogger } from '../../types/database.types';
import { signInPersistence } from './signInPersistence';

export interface Backend {
  app: FirebaseApp;
  auth: Auth;
  functions: Functions;
  /** Firestore itself loads later, and only for someone who is signed in. */
  firestoreSettings?: Settings;
  logError: ErrorLogger;
}

let provided: Backend | undefined;

export function connectFirebase(
  options: FirebaseOptions,
  functionsRegion?: string,
): Pick<Backend, 'app' | 'auth' | 'functions'> {
  const app = initializeApp(options);
  return {
    app,
    auth: initializeAuth(app, { persistence: signInPersistence }),
    functions: getFunctions(app, functionsRegion),
  };
}

export function provideBackend(connected: Backend): void {
  provided = connected;
}

export function backend(): Backend {
  if (!provided) throw new Error('Firebase was used before startApp.');
  return provided;
}
