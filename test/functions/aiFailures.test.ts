import { describe, expect, it, vi } from 'vitest';
import { changeAsServer } from '../../dev/seed/admin';
import { insertRecord } from '../../src/domain/records/changes';
import { collections } from '../../src/domain/records/collections';
import { AI_TIMEOUTS_MS } from '../../src/types/ai.types';
import { createAiUser, createStubModel, createDelayedModel, db, NOW } from './aiUser';

vi.mock('firebase-functions/logger');

const waitForever = () => new Promise(() => undefined);
const afterHold = { clock: () => NOW + AI_TIMEOUTS_MS.hold };

async function expectFreeFailure(user, outcome, failure) {
  expect(outcome).toEqual({ state: 'failed', failure });
  expect(await user.run('run')).toMatchObject({ state: 'failed', failure });
  expect(await user.suggestions('run')).toEqual([]);
  expect(await user.used()).toBe(0);
}

describe('a run costs nothing and stores no suggestion', () => {
  it.each([
    [
      'the model throws',
      'serverError',
      () => createDelayedModel(() => Promise.reject(new Error('Broken'))),
    ],
    [
      'the answer is misshapen',
      'unusable',
      () => createStubModel({ sections: [{ ref: 's1', body: ['A list'] }] }),
    ],
    [
      'the answer names no section of the CV',
      'unusable',
      () => createStubModel({ sections: [{ ref: 's9', body: 'Text' }] }),
    ],
    ['the answer changes nothing', 'nothingToSuggest', () => createStubModel({ sections: [] })],
    [
      'it is cancelled',
      'cancelled',
      (user) => createDelayedModel(() => user.call({ action: 'cancel', runId: 'run' })),
    ],
    [
      'consent is withdrawn meanwhile',
      'noConsent',
      ({ id }) =>
        createDelayedModel(() =>
          changeAsServer(id, collections.account(id), id, { aiConsent: false }),
        ),
    ],
    [
      'the plan loses the feature meanwhile',
      'notInPlan',
      ({ id }) =>
        createDelayedModel(() => changeAsServer(id, collections.plan(id), id, { aiFeatures: [] })),
    ],
  ])('when %s', async (_, failure, modelFor) => {
    const user = await createAiUser();
    await expectFreeFailure(user, await user.tailor('run', { model: modelFor(user) }), failure);
  });

  it('when the model never answers', async () => {
    const user = await createAiUser();
    await expectFreeFailure(
      user,
      await user.tailor('run', { model: createDelayedModel(waitForever), modelTimeoutMs: 50 }),
      'timeout',
    );
  });

  it('when the answer comes after the hold has lapsed', async () => {
    const user = await createAiUser();
    const clock = vi.fn(afterHold.clock).mockReturnValueOnce(NOW);
    await expectFreeFailure(user, await user.tailor('run', { clock }), 'timeout');
  });

  it('when every suggestion is dropped, and the run says why', async () => {
    const user = await createAiUser();
    const inventingModel = createStubModel({
      sections: [{ ref: 's1', body: 'Analyst with a PhD.' }],
    });
    await expectFreeFailure(user, await user.tailor('run', { model: inventingModel }), 'unusable');
    expect((await user.run('run')).leftOut).toEqual([
      { sectionKey: 'summary', reasons: ['qualification'], quotes: ['PhD'] },
    ]);
  });

  it('when there is too much text to send', async () => {
    const user = await createAiUser();
    const job = await user.records.readRecord(collections.evidence, 'job');
    const longJobs = Array.from({ length: 200 }, (_, index) =>
      insertRecord(collections.evidence, {
        ...job,
        id: `job${index}`,
        summary: 'word '.repeat(400),
      }),
    );
    await user.write(...longJobs);
    await expectFreeFailure(user, await user.tailor('run'), 'tooLong');
  });
});

describe('after a crash', () => {
  async function createCrashedUser() {
    const user = await createAiUser({ limit: 1 });
    const clock = vi
      .fn(() => {
        throw new Error('Crashed');
      })
      .mockReturnValueOnce(NOW);
    await expect(user.tailor('run', { clock })).rejects.toThrow('Crashed');
    return user;
  }

  it('the run is pending until its hold lapses, and then failed', async () => {
    const user = await createCrashedUser();
    const check = { action: 'check', runId: 'run' };
    expect(await user.call(check)).toEqual({ state: 'pending' });
    await expectFreeFailure(user, await user.call(check, afterHold), 'timeout');
  });

  it('a run that nobody looked at for a week is failed too', async () => {
    const user = await createCrashedUser();
    const outcome = await user.call(
      { action: 'check', runId: 'run' },
      { clock: () => NOW + 7 * 86_400_000 },
    );
    await expectFreeFailure(user, outcome, 'timeout');
  });

  it('the held run comes back', async () => {
    const user = await createCrashedUser();
    await expect(user.tailor('again')).rejects.toMatchObject({
      details: { reason: 'lastRunInUse' },
    });
    expect(await user.tailor('again', afterHold)).toEqual({ state: 'ready' });
    expect(await user.used()).toBe(1);
  });
});

describe('a cancel', () => {
  it('that overtakes its request stops the request', async () => {
    const user = await createAiUser();
    await user.call({ action: 'cancel', runId: 'run' });
    expect(await user.tailor('run')).toEqual({ state: 'failed', failure: 'cancelled' });
    expect(await user.used()).toBe(0);
  });

  it('that comes too late is told that the run is ready', async () => {
    const user = await createAiUser();
    await user.tailor('run');
    expect(await user.call({ action: 'cancel', runId: 'run' })).toEqual({ state: 'ready' });
    expect(await user.suggestions('run')).toHaveLength(1);
    expect(await user.used()).toBe(1);
  });
});

describe('deleting in mid-run', () => {
  it('the CV leaves no run and no charge', async () => {
    const user = await createAiUser();
    const model = createDelayedModel(() => changeAsServer(user.id, collections.cvs, 'cv'));
    expect(await user.tailor('run', { model })).toEqual({ state: 'failed', failure: 'missing' });
    expect([await user.run('run'), await user.used()]).toEqual([undefined, 0]);
  });

  it('the account leaves nothing at all', async () => {
    const user = await createAiUser();
    const account = db.doc(`accounts/${user.id}`);
    await user.tailor('run', { model: createDelayedModel(() => db.recursiveDelete(account)) });
    expect(await account.listCollections()).toEqual([]);
  });
});
