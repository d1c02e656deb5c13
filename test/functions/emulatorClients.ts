import { getApp } from 'firebase-admin/app';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { onTestFinished } from 'vitest';
import { connectAdmin } from '../../dev/seed/admin';
import { API_KEY, LOOPBACK, portsFor, PROJECT_ID } from '../../dev/stack';
import { getAdminServices } from '../../functions/src/account/adminServices';

if (!process.env.SITE_URL) throw new Error('SITE_URL is not set. Run: npm test -- functions');
const ports = portsFor(Number(new URL(process.env.SITE_URL).port));

connectAdmin(ports);
// The SDK logs each denied request, and some tests expect a denial.
setLogLevel('silent');

export const adminServices = getAdminServices(getApp());

export const createEmail = () => `${crypto.randomUUID()}@example.test`;

/** Signed-out client SDKs on the emulators, released when the current test ends. */
export function connectClient() {
  const app = initializeApp({ apiKey: API_KEY, projectId: PROJECT_ID }, crypto.randomUUID());
  const client = { auth: initializeAuth(app), db: getFirestore(app), functions: getFunctions(app) };
  connectAuthEmulator(client.auth, `http://${LOOPBACK}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(client.db, LOOPBACK, ports.firestore);
  connectFunctionsEmulator(client.functions, LOOPBACK, ports.functions);
  onTestFinished(() => deleteApp(app));
  return client;
}
