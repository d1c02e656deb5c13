import {
  deleteField,
  doc,
  getDoc,
  serverTimestamp,
  setDoc,
  updateDoc,
  writeBatch,
} from 'firebase/firestore';
import { describe, expect, test } from 'vitest';
import { collections, MAIN } from '../../src/domain/records/collections';
import { RECEIPTS_PATH } from '../../src/domain/records/retention';
import { CV_LIMITS } from '../../src/types/cv.types';
import { allowsWrite } from '../support/fakeRules';
import { COLLECTIONS, getDocumentPath, USER_WRITTEN } from './collections';
import { addSyncFields, isAllowed, setUpDatabase, TOMBSTONE } from './database';
import { APPLICATION, EVENT, INSTANT, POSTING, RUN, SUGGESTION } from './samples';

const { store, storeFormat1, clientOf } = setUpDatabase('writes');
const getOwnDocument = (collection, id = 'one') =>
  doc(clientOf('owner'), getDocumentPath(collection, id));

const REVISED = USER_WRITTEN.filter(({ collection }) => collection.writer === 'owner');

test.each(REVISED)('$name takes only its next revision', async ({ collection, id, data }) => {
  const isWriteAllowed = (fields: object, revision: number) =>
    isAllowed(setDoc(getOwnDocument(collection, id), addSyncFields(fields, revision)));

  expect(await isWriteAllowed(data, 2), 'an edit to a record that does not exist').toBe(false);
  expect(await isWriteAllowed(data, 1)).toBe(true);
  expect(await isWriteAllowed(data, 1), 'a second first revision').toBe(false);
  expect(await isWriteAllowed(TOMBSTONE, 1), 'a stale delete').toBe(false);
  expect(await isWriteAllowed(TOMBSTONE, 3), 'a skipped revision').toBe(false);
  expect(await isWriteAllowed(TOMBSTONE, 2)).toBe(true);
  expect(await isWriteAllowed(data, 2), 'an edit that missed the delete').toBe(false);
  expect(await isWriteAllowed(data, 3), 'an undo').toBe(true);
});

describe.each(USER_WRITTEN)('$name', ({ collection, id, data }) => {
  test.each([
    ['the device’s time', { ...addSyncFields(data), syncedAt: new Date() }],
    ['format 1', { ...data, revision: 1 }],
    ['a later format', { ...addSyncFields(data), schemaVersion: 3 }],
    ['content in its tombstone', addSyncFields({ ...data, ...TOMBSTONE })],
  ])('is denied with %s', async (_name, fields) => {
    expect(await isAllowed(setDoc(getOwnDocument(collection, id), fields))).toBe(false);
  });
});

test('a format 1 document without a revision takes revision 1', async () => {
  await storeFormat1(getDocumentPath(collections.events('one'), 'one'), EVENT);
  expect(
    await isAllowed(setDoc(getOwnDocument(collections.events('one')), addSyncFields(TOMBSTONE))),
  ).toBe(true);
});

describe('a receipt', () => {
  const getReceipt = () => getOwnDocument({ path: RECEIPTS_PATH });

  test('can be created only once', async () => {
    const isCreateAllowed = () => isAllowed(setDoc(getReceipt(), { syncedAt: serverTimestamp() }));
    expect([await isCreateAllowed(), await isCreateAllowed()]).toEqual([true, false]);
  });

  test('holds nothing but the server’s time', async () => {
    expect(await isAllowed(setDoc(getReceipt(), { syncedAt: serverTimestamp(), text: 'a' }))).toBe(
      false,
    );
  });

  test.each([
    ['stored', APPLICATION, true],
    ['deleted', TOMBSTONE, false],
  ])(
    'that names a %s parent is allowed only if that is stored',
    async (_state, parentFields, expected) => {
      await store(getDocumentPath(collections.applications, 'one'), parentFields);
      const fields = { syncedAt: serverTimestamp(), parent: { path: 'applications', id: 'one' } };
      expect(await isAllowed(setDoc(getReceipt(), fields))).toBe(expected);
    },
  );

  test('is closed to other users', async () => {
    const others = doc(clientOf('neighbour'), getReceipt().path);
    expect(await isAllowed(getDoc(others))).toBe(false);
    expect(await isAllowed(setDoc(others, { syncedAt: serverTimestamp() }))).toBe(false);
  });
});

test.each(COLLECTIONS)(
  'the fake database treats writes of a $name as the rules do',
  async ({ collection, id, data, edit }) => {
    const attempts = [data, { ...data, ...edit }, { ...data, admin: true }, TOMBSTONE].flatMap(
      (fields) => [1, 2].map((revision) => ({ ...fields, schemaVersion: 2, revision })),
    );
    for (const [index, fields] of attempts.entries()) {
      await store(getDocumentPath(collection, id), data);
      const expected = await isAllowed(
        setDoc(getOwnDocument(collection, id), addSyncFields(fields, fields.revision)),
      );
      expect(
        allowsWrite({ path: collection.path, id, fields }, { ...data, revision: 1 }),
        `attempt ${index}`,
      ).toBe(expected);
    }
  },
);

describe('a batch', () => {
  function commitWrites(writes: [ReturnType<typeof getOwnDocument>, object?][], revision = 1) {
    const batch = writeBatch(clientOf('owner'));
    for (const [target, data = TOMBSTONE] of writes)
      batch.set(target, addSyncFields(data, revision));
    return isAllowed(batch.commit());
  }

  test('may delete what is already gone', async () => {
    const deletable = COLLECTIONS.filter(({ ownerMay }) => ownerMay.includes('delete'));
    expect(
      await commitWrites(deletable.map(({ collection, id }) => [getOwnDocument(collection, id)])),
    ).toBe(true);
  });

  test('may create, and delete, hundreds of documents', async () => {
    const small = {
      ...APPLICATION,
      requirements: [],
      desirableRequirements: [],
      offer: {},
      interviews: [],
      contacts: [],
    };
    const writes = Array.from({ length: 200 }, (_, index) => `role-${index}`).flatMap((id) => [
      [getOwnDocument(collections.applications, id), small],
      [getOwnDocument(collections.posting(id), MAIN), { ...POSTING, postingText: '' }],
      [getOwnDocument(collections.events(id)), EVENT],
    ]);
    expect(await commitWrites(writes)).toBe(true);
    expect(
      await commitWrites(
        writes.map(([target]) => [target]),
        2,
      ),
    ).toBe(true);
  });

  test('with a stale status change leaves no event behind', async () => {
    await store(getDocumentPath(collections.applications, 'one'), APPLICATION);
    const event = getOwnDocument(collections.events('one'));
    const stale = { ...APPLICATION, status: 'offer' };
    const writes = [
      [event, EVENT],
      [getOwnDocument(collections.applications), stale],
    ];
    expect(await commitWrites(writes)).toBe(false);
    expect((await getDoc(event)).exists()).toBe(false);
  });
});

test.each([
  ['give consent', { aiConsent: true, aiConsentAt: INSTANT }, true],
  ['withdraw consent', { aiConsent: false, aiConsentAt: INSTANT }, true],
  ['give consent in words', { aiConsent: 'yes' }, false],
  ['remove the consent field', { aiConsent: deleteField() }, false],
  ['date consent in words', { aiConsentAt: 'today' }, false],
  ['change plan', { planId: 'unlimited' }, false],
  ['change plan along with consent', { aiConsent: true, planId: 'unlimited' }, false],
  ['change the e-mail', { email: 'other@example.com' }, false],
  ['take a role', { role: 'admin' }, false],
])('on their account, the owner tries to %s', async (_name, fields, expected) => {
  const account = doc(clientOf('owner'), 'accounts/owner');
  expect(await isAllowed(updateDoc(account, addSyncFields(fields, 2)))).toBe(expected);
});

describe('a run', () => {
  const STATES = ['pending', 'ready', 'failed', 'reviewed'];
  const storeRun = (state: string) =>
    store(getDocumentPath(collections.tailorRuns, 'one'), { ...RUN, state });

  test('moves only from ready to reviewed', async () => {
    const moves = [];
    for (const from of STATES)
      for (const state of STATES.filter((other) => other !== from)) {
        await storeRun(from);
        if (
          await isAllowed(
            updateDoc(getOwnDocument(collections.tailorRuns), addSyncFields({ state }, 2)),
          )
        )
          moves.push([from, state]);
      }
    expect(moves).toEqual([['ready', 'reviewed']]);
  });

  test('can be marked reviewed only with nothing else changed', async () => {
    await storeRun('ready');
    const mark = (more = {}) =>
      isAllowed(
        updateDoc(
          getOwnDocument(collections.tailorRuns),
          addSyncFields({ state: 'reviewed', ...more }, 2),
        ),
      );
    expect([await mark({ cvId: 'other' }), await mark()]).toEqual([false, true]);
  });

  test.each(STATES)('that is %s can be deleted unless it is pending', async (state) => {
    await storeRun(state);
    expect(
      await isAllowed(setDoc(getOwnDocument(collections.tailorRuns), addSyncFields(TOMBSTONE, 2))),
    ).toBe(state !== 'pending');
  });
});

test.each([
  ['accept it', { decision: 'accepted' }, true],
  ['leave it undecided', { decision: 'undecided' }, true],
  ['write their own', { decision: 'custom', customText: 'a'.repeat(CV_LIMITS.body) }, true],
  ['write too much', { decision: 'custom', customText: 'a'.repeat(CV_LIMITS.body + 1) }, false],
  ['make up a decision', { decision: 'approved' }, false],
  ['change its wording', { decision: 'accepted', suggested: 'Has a PhD' }, false],
  ['change its original', { original: '' }, false],
  ['leave out lines', { decision: 'accepted', excludedEditIds: ['e0', 'r12'] }, true],
  ['leave out something that is no list', { decision: 'accepted', excludedEditIds: 'e0' }, false],
  ['leave out something that is no id', { decision: 'accepted', excludedEditIds: ['a b'] }, false],
  ['remove its warnings', { edits: deleteField() }, false],
])('on a suggestion, the owner tries to %s', async (_name, fields, expected) => {
  const collection = collections.suggestions('run');
  await store(getDocumentPath(collection, 'one'), SUGGESTION);
  expect(await isAllowed(updateDoc(getOwnDocument(collection), addSyncFields(fields, 2)))).toBe(
    expected,
  );
});
