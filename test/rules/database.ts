import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setDoc, setLogLevel } from 'firebase/firestore';
import { readFileSync } from 'node:fs';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { ACCOUNT } from './samples';

export const PEOPLE = ['owner', 'neighbour', 'accountless', 'visitor'] as const;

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
    environment.withSecurityRulesDisabled((server) => setDoc(doc(server.firestore(), path), data));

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

  return { store, clientOf: (person: (typeof PEOPLE)[number]) => clients.get(person) };
}
