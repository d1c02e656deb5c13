import { signInWithEmailAndPassword } from 'firebase/auth';
import { deleteDoc, doc, serverTimestamp, setDoc } from 'firebase/firestore/lite';
import { httpsCallable } from 'firebase/functions';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { createMember, PASSWORD } from '../../dev/seed/admin';
import { finishPendingDeletions } from '../../functions/src/account/accountDeletion';
import { ignoreUserNotFound } from '../../functions/src/account/adminServices';
import { handleDeleteAccount } from '../../functions/src/account/handleDeleteAccount';
import { createRecord } from '../../src/domain/records/changes';
import { collections } from '../../src/domain/records/collections';
import { getStoredFields } from '../../src/domain/records/storedFormat';
import { adminServices, connectClient, createEmail } from './emulatorClients';

const { db, auth } = adminServices;

/** Every collection under an account. The parent `deleted-parent` has no document of its own. */
const COLLECTION_PATHS = Object.values(collections)
  .flatMap((collection) =>
    typeof collection === 'function' ? ['id', 'deleted-parent'].map(collection) : collection,
  )
  .map(({ path }) => path)
  .filter((path) => !path.startsWith('/'))
  .concat('aiLedger');

const DELETED_STATE = { hasUser: false, hasAccount: false, hasMarker: false, documentCount: 0 };
const INTACT_STATE = {
  hasUser: true,
  hasAccount: true,
  hasMarker: false,
  documentCount: COLLECTION_PATHS.length,
};

const listDocuments = (userId: string) =>
  COLLECTION_PATHS.map((path) => db.doc(`accounts/${userId}/${path}/id`));

const createToken = (uid: string, ageSeconds = 0) => ({
  uid,
  auth_time: Date.now() / 1000 - ageSeconds,
});

/** An account with a document in every collection, and a client that is signed in to it. */
async function createUser() {
  const email = createEmail();
  const userId = await createMember({ email });
  await Promise.all(listDocuments(userId).map((document) => document.set({})));
  const client = connectClient();
  await signInWithEmailAndPassword(client.auth, email, PASSWORD);
  return { userId, client };
}

async function readState(userId: string) {
  const [account, marker, ...documents] = await db.getAll(
    db.doc(`accounts/${userId}`),
    db.doc(`pendingDeletions/${userId}`),
    ...listDocuments(userId),
  );
  return {
    hasUser: Boolean(await auth.getUser(userId).catch(ignoreUserNotFound)),
    hasAccount: account.exists,
    hasMarker: marker.exists,
    documentCount: documents.filter(({ exists }) => exists).length,
  };
}

function failOnce(step: 'recursiveDelete' | 'deleteUser') {
  const spy = step === 'deleteUser' ? vi.spyOn(auth, step) : vi.spyOn(db, step);
  spy.mockRejectedValueOnce(new Error('Interrupted'));
}

async function interruptDeletion(step: Parameters<typeof failOnce>[0] = 'recursiveDelete') {
  const user = await createUser();
  failOnce(step);
  const deletion = handleDeleteAccount(adminServices, createToken(user.userId));
  await expect(deletion).rejects.toThrow('Interrupted');
  return user;
}

afterEach(async () => {
  vi.restoreAllMocks();
  await finishPendingDeletions(adminServices);
});

describe('the callable', () => {
  test('deletes every document and the Auth user', async () => {
    const { userId, client } = await createUser();
    await httpsCallable(client.functions, 'deleteAccount')({});
    expect(await readState(userId)).toEqual(DELETED_STATE);
  });

  test('leaves other accounts intact', async () => {
    const [caller, other] = await Promise.all([createUser(), createUser()]);
    await httpsCallable(caller.client.functions, 'deleteAccount')({ userId: other.userId });
    expect(await readState(other.userId)).toEqual(INTACT_STATE);
  });

  test('rejects a visitor', async () => {
    const call = httpsCallable(connectClient().functions, 'deleteAccount')({});
    await expect(call).rejects.toMatchObject({ code: 'functions/unauthenticated' });
  });

  test('deletes nothing for a sign-in older than five minutes', async () => {
    const { userId } = await createUser();
    const deletion = handleDeleteAccount(adminServices, createToken(userId, 301));
    await expect(deletion).rejects.toMatchObject({ code: 'failed-precondition' });
    expect(await readState(userId)).toEqual(INTACT_STATE);
  });

  test('succeeds when it is called twice at once', async () => {
    const { userId } = await createUser();
    await Promise.all([1, 2].map(() => handleDeleteAccount(adminServices, createToken(userId))));
    expect(await readState(userId)).toEqual(DELETED_STATE);
  });
});

describe('while a deletion is pending', () => {
  test('a write from a signed-in client is denied', async () => {
    const { userId, client } = await createUser();
    const skill = getStoredFields(createRecord('sql', { kind: 'skill', name: 'SQL' }));
    const saveSkill = (id: string) =>
      setDoc(doc(client.db, `accounts/${userId}/evidence/${id}`), {
        ...skill,
        schemaVersion: 2,
        revision: 1,
        syncedAt: serverTimestamp(),
      });
    await saveSkill('before');
    failOnce('recursiveDelete');
    await handleDeleteAccount(adminServices, createToken(userId)).catch(() => undefined);
    await expect(saveSkill('during')).rejects.toMatchObject({ code: 'permission-denied' });
  });

  test('an AI call that would write is refused', async () => {
    const { client } = await interruptDeletion();
    const call = httpsCallable(client.functions, 'runAi')({ action: 'cancel', runId: 'run' });
    await expect(call).rejects.toMatchObject({ details: { reason: 'noAccount' } });
  });

  test('the client cannot remove the marker', async () => {
    const { userId, client } = await interruptDeletion();
    const removal = deleteDoc(doc(client.db, `pendingDeletions/${userId}`));
    await expect(removal).rejects.toMatchObject({ code: 'permission-denied' });
  });
});

describe('the scheduled job', () => {
  test.each(['recursiveDelete', 'deleteUser'] as const)(
    'finishes a deletion that was interrupted at %s',
    async (step) => {
      const { userId } = await interruptDeletion(step);
      await finishPendingDeletions(adminServices);
      expect(await readState(userId)).toEqual(DELETED_STATE);
    },
  );

  test('continues after one deletion fails', async () => {
    const users = [await interruptDeletion(), await interruptDeletion()];
    failOnce('recursiveDelete');
    await expect(finishPendingDeletions(adminServices)).rejects.toThrow('1 of 2 deletions failed');
    const states = await Promise.all(users.map(({ userId }) => readState(userId)));
    expect(states).toContainEqual(DELETED_STATE);
  });
});
