// The emulator allows every request when it cannot find its rules file. test/rules loads the file
// into separate projects, so these tests check that the app's own project enforces it.
import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, signInWithEmailAndPassword } from 'firebase/auth';
import {
  doc,
  initializeFirestore,
  serverTimestamp,
  setLogLevel,
  updateDoc,
  type DocumentReference,
} from 'firebase/firestore/lite';
import { PASSWORD } from '../../dev/seed/admin';
import { API_KEY, PROJECT_ID } from '../../dev/stack';
import { test as base, expect } from './support/fixtures';

// The SDK logs the whole request for every denial.
setLogLevel('silent');

const test = base.extend<{ accountDocument: DocumentReference }>({
  accountDocument: async ({ member }, provide) => {
    const { FIREBASE_AUTH_EMULATOR_HOST: authHost, FIRESTORE_EMULATOR_HOST: host } = process.env;
    const app = initializeApp({ apiKey: API_KEY, projectId: PROJECT_ID }, member.userId);
    const auth = initializeAuth(app);
    connectAuthEmulator(auth, `http://${authHost}`, { disableWarnings: true });
    await signInWithEmailAndPassword(auth, member.email, PASSWORD);
    await provide(doc(initializeFirestore(app, { host, ssl: false }), 'accounts', member.userId));
    await deleteApp(app);
  },
});

function updateAccount(accountDocument: DocumentReference, fields: object) {
  return updateDoc(accountDocument, { ...fields, revision: 2, syncedAt: serverTimestamp() });
}

test('the app’s project denies a user a change of plan', async ({ accountDocument }) => {
  await expect(updateAccount(accountDocument, { planId: 'unlimited' })).rejects.toMatchObject({
    code: 'permission-denied',
  });
});

test('the app’s project allows a user to withdraw consent', async ({ accountDocument }) => {
  await expect(updateAccount(accountDocument, { aiConsent: false })).resolves.toBeUndefined();
});
