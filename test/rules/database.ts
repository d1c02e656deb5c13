import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, serverTimestamp, setDoc, setLogLevel } from 'firebase/firestore';
import { readFileSync } from 'node:fs';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { ACCOUNT } from './samples';

export const PEOPLE = ['owner', 'neighbour', 'accountless', 'visitor'] as const;

export const TOMBSTONE = { deleted: true };

/** Adds what the sync layer stores beside a record's own fields. */
export function addSyncFields(fields: object, revision = 1) {
  return { ...fields, schemaVersion: 2, revision, syncedAt: serverTimestamp() };
}

/** Tells a refusal by the rules from any other failure. */
export async function isAllowed(request: Promise<unknown>) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') return false;
    throw error;
  }
}

/** A project of the file's own, which before each test holds only two accounts. */
export function setUpDatabase(name: string) {
  let environment: RulesTestEnvironment;
  const clients = new Map();

  const store = (path: string, data: object) =>
    environment.withSecurityRulesDisabled((server) =>
      setDoc(doc(server.firestore(), path), addSyncFields(data)),
    );

  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-rules-${name}`,
      firestore: { rules: readFileSync('firestore.rules', 'utf8') },
    });
    for (const person of PEOPLE) {
      const context =
        person === 'visitor'
          ? environment.unauthenticatedContext()
          : environment.authenticatedContext(person);
      clients.set(person, context.firestore());
    }
  });

  beforeEach(async () => {
    await environment.clearFirestore();
    await store('accounts/owner', ACCOUNT);
    await store('accounts/neighbour', { ...ACCOUNT, planId: 'basic' });
  });

  afterAll(() => environment.cleanup());

  const storeFormat1 = (path: string, data: object) =>
    environment.withSecurityRulesDisabled((server) => setDoc(doc(server.firestore(), path), data));

  return {
    store,
    storeFormat1,
    clientOf: (person: (typeof PEOPLE)[number]) => clients.get(person),
  };
}
