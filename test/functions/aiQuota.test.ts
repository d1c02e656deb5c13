import { describe, expect, it, vi } from 'vitest';
import { changeAsServer } from '../../dev/seed/admin';
import { handleAiCall } from '../../functions/src/ai/handleAiCall';
import { collections } from '../../src/domain/records/collections';
import {
  createAiUser,
  createStubModel,
  createDelayedModel,
  db,
  NOW,
  RESET_DATE,
  REWRITE,
} from './aiUser';
import { createCompletion, startModelServer } from './modelServer';

vi.mock('firebase-functions/logger');

const runIds = (count) => Array.from({ length: count }, (_, index) => `run${index}`);

describe('a refusal', () => {
  it.each([
    [{ aiConsent: false }, 'failed-precondition', 'noConsent'],
    [{ aiFeatures: ['light', 'assess'] }, 'permission-denied', 'notInPlan'],
    [{ used: 5 }, 'resource-exhausted', 'quota'],
  ])('for %j is typed, has the reset date and asks no model', async (account, code, reason) => {
    const user = await createAiUser(account);
    const asked = vi.fn();
    await expect(user.tailor('run', { model: createDelayedModel(asked) })).rejects.toMatchObject({
      code,
      details: { reason, resetDate: RESET_DATE },
    });
    expect(asked).not.toHaveBeenCalled();
    expect(await user.run('run')).toBeUndefined();
  });

  it('says that AI is not available when no model is set', async () => {
    const user = await createAiUser();
    await expect(user.tailor('run', { model: undefined })).rejects.toMatchObject({
      details: { reason: 'notAvailable' },
    });
    expect(await user.used()).toBe(0);
  });

  it.each([
    { action: 'tailor', runId: 'run', cvId: 'cv', mode: 'light' },
    { action: 'cancel', runId: 'run' },
  ])('meets $action from a visitor, or a sign-in with no account', async (request) => {
    const server = { db, model: createStubModel({}) };
    await expect(handleAiCall(server, undefined, request)).rejects.toMatchObject({
      code: 'unauthenticated',
    });
    await expect(handleAiCall(server, 'stranger', request)).rejects.toMatchObject({
      details: { reason: 'noAccount' },
    });
    expect(await db.doc('accounts/stranger').listCollections()).toEqual([]);
  });

  it.each([
    null,
    { action: 'tailor', runId: 'run', cvId: 'cv/with/slashes', mode: 'guided' },
    { action: 'tailor', runId: 'run', cvId: 'cv', mode: 'assess' },
  ])('meets the malformed request %j', async (request) => {
    const user = await createAiUser();
    await expect(user.call(request)).rejects.toMatchObject({ code: 'invalid-argument' });
  });
});

describe('the quota', () => {
  it('lets one of 20 concurrent calls have the last run', async () => {
    const user = await createAiUser({ used: 4 });
    const asked = vi.fn();
    const calls = await Promise.allSettled(
      runIds(20).map((runId) => user.tailor(runId, { model: createDelayedModel(asked) })),
    );
    expect(calls.filter(({ value }) => value?.state === 'ready')).toHaveLength(1);
    expect(calls.filter(({ reason }) => reason?.code === 'resource-exhausted')).toHaveLength(19);
    expect(asked).toHaveBeenCalledTimes(1);
    expect(await user.used()).toBe(5);
  });

  it('counts each of several runs that overlap', async () => {
    const user = await createAiUser();
    await Promise.all(runIds(3).map((runId) => user.tailor(runId)));
    expect(await user.used()).toBe(3);
  });

  it('takes a repeated request as one run, during it and after it', async () => {
    const user = await createAiUser({ used: 4 });
    const repeat = vi.fn(() => user.tailor('run'));
    expect(await user.tailor('run', { model: createDelayedModel(repeat) })).toEqual({
      state: 'ready',
    });
    expect(await user.tailor('run', { model: createDelayedModel(repeat) })).toEqual({
      state: 'ready',
    });
    expect(repeat).toHaveBeenCalledTimes(1);
    expect(repeat).toHaveResolvedWith({ state: 'pending' });
    expect(await user.used()).toBe(5);
  });

  it('starts again on the reset date', async () => {
    const user = await createAiUser({ used: 5 });
    expect(await user.tailor('run', { clock: () => Date.parse(RESET_DATE) })).toEqual({
      state: 'ready',
    });
    expect([await user.used(), await user.used(RESET_DATE)]).toEqual([5, 1]);
  });

  it('is still used up a millisecond before the reset', async () => {
    const user = await createAiUser({ used: 5 });
    await expect(
      user.tailor('run', { clock: () => Date.parse(RESET_DATE) - 1 }),
    ).rejects.toMatchObject({
      details: { reason: 'quota', resetDate: RESET_DATE },
    });
  });

  it('charges a run that spans the reset once, to the new period', async () => {
    const user = await createAiUser({ used: 4 });
    let time = Date.parse(RESET_DATE) - 1000;
    const { model } = await startModelServer((response) => {
      time += 2000;
      response.end(createCompletion(JSON.stringify(REWRITE)));
    });
    await user.tailor('run', { model, clock: () => time });
    expect([await user.used(), await user.used(RESET_DATE)]).toEqual([4, 1]);
  });

  it('does not count a provider’s outage towards the uncharged attempts', async () => {
    const user = await createAiUser();
    const statuses = [500, 503, 402];
    const { model } = await startModelServer((response, { length }) =>
      response.writeHead(statuses[length % statuses.length], { 'retry-after': '60' }).end(),
    );
    let time = NOW;
    const clock = () => time;
    for (const runId of runIds(21)) {
      expect(await user.tailor(runId, { model, clock })).toMatchObject({ state: 'failed' });
      time += 5 * 60_000;
    }
    expect(await user.tailor('next', { clock })).toEqual({ state: 'ready' });
  });

  it('refuses runs for 15 minutes after 5 outages', async () => {
    const user = await createAiUser();
    const { model } = await startModelServer((response) => response.writeHead(500).end());
    for (const runId of runIds(5)) await user.tailor(runId, { model });
    await expect(user.tailor('next')).rejects.toMatchObject({
      details: { reason: 'tooManyOutages' },
    });
    expect(await user.tailor('next', { clock: () => NOW + 15 * 60_000 })).toEqual({
      state: 'ready',
    });
  });

  it('allows 20 uncharged attempts a day, cancels included, though their runs are deleted', async () => {
    const user = await createAiUser();
    for (const [index, runId] of runIds(20).entries()) {
      const cancelling = createDelayedModel(() => user.call({ action: 'cancel', runId }));
      const { state } = await user.tailor(runId, {
        model: index % 2 ? createStubModel('nonsense') : cancelling,
      });
      expect(state).toBe('failed');
      await changeAsServer(user.id, collections.tailorRuns, runId);
    }
    await expect(user.tailor('next')).rejects.toMatchObject({
      details: { reason: 'tooManyAttempts' },
    });
    expect(await user.tailor('next', { clock: () => NOW + 24 * 3_600_000 })).toEqual({
      state: 'ready',
    });
    expect(await user.used()).toBe(1);
  });
});
