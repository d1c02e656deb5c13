import {
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { describe, expect, test } from 'vitest';
import { collections } from '../../src/domain/records/collections';
import { COLLECTIONS, OPERATIONS, getDocumentPath } from './collections';
import { addSyncFields, isAllowed, PEOPLE, setUpDatabase, TOMBSTONE } from './database';
import { ACCOUNT, PLAN } from './samples';

const { store, clientOf } = setUpDatabase('access');

async function listAllowedOperations(person, path: string, { data, edit }) {
  const target = doc(clientOf(person), path);
  const create = await isAllowed(setDoc(target, addSyncFields(data)));
  await store(path, data);
  const allowed = {
    create,
    get: await isAllowed(getDoc(target)),
    list: await isAllowed(getDocs(target.parent)),
    update: await isAllowed(updateDoc(target, addSyncFields(edit, 2))),
    delete: await store(path, data).then(() =>
      isAllowed(setDoc(target, addSyncFields(TOMBSTONE, 2))),
    ),
  };
  expect(await isAllowed(deleteDoc(target)), 'a delete without a tombstone').toBe(false);
  return OPERATIONS.filter((operation) => allowed[operation]);
}

test('the table has every collection that the app uses under an account', () => {
  const used = Object.values(collections)
    .map(
      (collection) => (typeof collection === 'function' ? collection('parent') : collection).path,
    )
    .filter((path) => !path.startsWith('/'));
  expect(COLLECTIONS.map(({ collection }) => collection.path)).toEqual(
    expect.arrayContaining(used),
  );
});

describe.each(COLLECTIONS)('$name', (row) => {
  test.each(PEOPLE)('as the %s', async (person) => {
    // A sign-in without an account record tries its own id, where an owner check alone would pass.
    const path = getDocumentPath(
      row.collection,
      row.id,
      person === 'accountless' ? person : 'owner',
    );
    const expected = person === 'owner' ? row.ownerMay : [];
    expect(await listAllowedOperations(person, path, row)).toEqual(expected);
  });
});

describe('account', () => {
  const consent = { data: { ...ACCOUNT, email: 'new@example.com' }, edit: { aiConsent: true } };

  test.each(PEOPLE)('as the %s', async (person) => {
    const expected = person === 'owner' ? ['get', 'update'] : [];
    expect(await listAllowedOperations(person, 'accounts/owner', consent)).toEqual(expected);
  });

  test('a sign-in can learn that it has none, and cannot make one', async () => {
    const own = doc(clientOf('accountless'), 'accounts/accountless');
    expect((await getDoc(own)).exists()).toBe(false);
    expect(await isAllowed(setDoc(own, ACCOUNT))).toBe(false);
    expect(await isAllowed(setDoc(own, { aiConsent: true }, { merge: true }))).toBe(false);
  });
});

describe('plan', () => {
  test.each(PEOPLE)('as the %s', async (person) => {
    const raise = { data: PLAN, edit: { monthlyAiRuns: 500 } };
    const expected = person === 'owner' ? ['get'] : [];
    expect(await listAllowedOperations(person, `plans/${ACCOUNT.planId}`, raise)).toEqual(expected);
  });
});

describe.each(['pendingDeletions', 'roles'])('the root collection %s', (collectionName) => {
  test.each(PEOPLE)('is closed to the %s', async (person) => {
    const sample = { data: { admin: false }, edit: { admin: true } };
    expect(await listAllowedOperations(person, `${collectionName}/${person}`, sample)).toEqual([]);
  });
});

test('no query reaches across accounts', async () => {
  for (const { collection } of COLLECTIONS) {
    const crossAccountQuery = collectionGroup(clientOf('owner'), collection.path.split('/').at(-1));
    expect(await isAllowed(getDocs(crossAccountQuery)), collection.path).toBe(false);
  }
});
