import {
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  setDoc,
  updateDoc,
  writeBatch,
} from 'firebase/firestore';
import { describe, expect, test } from 'vitest';
import { MAIN, collections } from '../../src/domain/records/collections';
import { CV_LIMITS } from '../../src/types/cv.types';
import { COLLECTIONS, pathOf, USER_WRITTEN } from './collections';
import { isAllowed, setUpDatabase } from './database';
import { APPLICATION, EVENT, INSTANT, POSTING, RUN, SUGGESTION } from './samples';

const { store, clientOf } = setUpDatabase('writes');
const own = (collection, id = 'one') => doc(clientOf('owner'), pathOf(collection, id));

test.each(USER_WRITTEN.filter(({ data }) => 'revision' in data))(
  '$name takes only its next revision',
  async ({ collection, id, data }) => {
    const save = (revision: number, updatedAt = INSTANT) =>
      isAllowed(setDoc(own(collection, id), { ...data, revision, updatedAt }));
    const elsewhere = '2027-03-02T00:00:00.000Z';

    expect(await save(2), 'an edit to a record that was deleted').toBe(false);
    expect(await save(1)).toBe(true);
    expect(await save(1, elsewhere), 'a second first revision').toBe(false);
    expect(await save(3), 'a skipped revision').toBe(false);
    expect(await save(2)).toBe(true);
    expect(await save(2), 'the same edit, sent again').toBe(true);
    expect(await save(2, elsewhere), 'a stale edit').toBe(false);
    expect(await save(1), 'a late write').toBe(false);
  },
);

describe('a batch', () => {
  function commit(writes: [ReturnType<typeof own>, object?][]) {
    const batch = writeBatch(clientOf('owner'));
    for (const [target, data] of writes) {
      if (data) batch.set(target, data);
      else batch.delete(target);
    }
    return isAllowed(batch.commit());
  }

  test('is accepted again when its acknowledgement was lost', async () => {
    const writes = USER_WRITTEN.map(({ collection, id, data }, index) => [
      own(collection, id === MAIN ? id : `item-${index}`),
      data,
    ]);
    expect([await commit(writes), await commit(writes)]).toEqual([true, true]);
  });

  test('may delete what is already gone', async () => {
    const deletable = COLLECTIONS.filter(({ ownerMay }) => ownerMay.includes('delete'));
    expect(await commit(deletable.map(({ collection, id }) => [own(collection, id)]))).toBe(true);
  });

  test('may create, and delete, hundreds of documents', async () => {
    const small = { ...APPLICATION, requirements: [], interviews: [], contacts: [] };
    const writes = Array.from({ length: 200 }, (_, index) => `role-${index}`).flatMap((id) => [
      [own(collections.applications, id), small],
      [own(collections.posting(id), MAIN), { ...POSTING, postingText: '' }],
      [own(collections.events(id)), EVENT],
    ]);
    expect(await commit(writes)).toBe(true);
    expect(await commit(writes.map(([target]) => [target]))).toBe(true);
  });

  test('with a stale status change leaves no event behind', async () => {
    await store(pathOf(collections.applications, 'one'), { ...APPLICATION, revision: 2 });
    const event = own(collections.events('one'));
    const stale = { ...APPLICATION, revision: 2, status: 'offer' };
    const writes = [
      [event, EVENT],
      [own(collections.applications), stale],
    ];
    expect(await commit(writes)).toBe(false);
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
  expect(await isAllowed(updateDoc(account, fields))).toBe(expected);
});

describe('a run', () => {
  const STATES = ['pending', 'ready', 'failed', 'reviewed'];
  const storeRun = (state: string) =>
    store(pathOf(collections.tailorRuns, 'one'), { ...RUN, state });

  test('moves only from ready to reviewed', async () => {
    const moves = [];
    for (const from of STATES)
      for (const state of STATES.filter((other) => other !== from)) {
        await storeRun(from);
        if (await isAllowed(updateDoc(own(collections.tailorRuns), { state })))
          moves.push([from, state]);
      }
    expect(moves).toEqual([['ready', 'reviewed']]);
  });

  test('can be marked reviewed twice, with nothing else changed', async () => {
    await storeRun('ready');
    const mark = (more = {}) =>
      isAllowed(updateDoc(own(collections.tailorRuns), { state: 'reviewed', ...more }));
    expect([await mark({ cvId: 'other' }), await mark(), await mark()]).toEqual([
      false,
      true,
      true,
    ]);
  });

  test.each(STATES)('that is %s can be deleted unless it is pending', async (state) => {
    await storeRun(state);
    expect(await isAllowed(deleteDoc(own(collections.tailorRuns)))).toBe(state !== 'pending');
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
  ['remove its flags', { flags: deleteField() }, false],
])('on a suggestion, the owner tries to %s', async (_name, fields, expected) => {
  const collection = collections.suggestions('run');
  await store(pathOf(collection, 'one'), SUGGESTION);
  expect(await isAllowed(updateDoc(own(collection), fields))).toBe(expected);
});
