import { expect, it, vi } from 'vitest';
import { requestRun } from '@/services/ai/aiCalls';
import { callServer } from '@/services/firebase/callServer';

vi.mock('@/services/firebase/callServer', () => ({ callServer: vi.fn() }));

const REQUEST = { action: 'tailor', runId: 'run', cvId: 'cv', mode: 'guided' };
const TIMEOUT_ERROR = { code: 'functions/deadline-exceeded' };
const NETWORK_ERROR = { code: 'functions/internal' };
const CANCELLED = { state: 'failed', failure: 'cancelled' };

/** Responds by action. A response with a `code` is thrown, and a missing one is a network error. */
function mockResponses(responseByAction) {
  vi.mocked(callServer)
    .mockReset()
    .mockImplementation(async (_, { action }) => {
      const response = responseByAction[action] ?? NETWORK_ERROR;
      if (response.code) throw response;
      return response;
    });
}

it('calls the server with a 60 s timeout', async () => {
  mockResponses({ tailor: { state: 'ready' } });
  await requestRun(REQUEST);
  expect(callServer).toHaveBeenCalledExactlyOnceWith('runAi', REQUEST, 60_000);
});

it('returns a typed refusal with its reset date', async () => {
  const details = { reason: 'quota', resetDate: '2027-04-15' };
  mockResponses({ tailor: { code: 'functions/resource-exhausted', details } });
  expect(await requestRun(REQUEST)).toEqual(details);
});

it('reports a timeout once the server has cancelled the run', async () => {
  mockResponses({ tailor: TIMEOUT_ERROR, cancel: CANCELLED });
  expect(await requestRun(REQUEST)).toEqual({ reason: 'timeout' });
});

it('reports success if a timed-out run had completed on the server', async () => {
  mockResponses({ tailor: TIMEOUT_ERROR, cancel: { state: 'ready' } });
  expect(await requestRun(REQUEST)).toBeUndefined();
});

it('does not cancel a run that is still pending after a network error', async () => {
  mockResponses({ check: { state: 'pending' } });
  await requestRun(REQUEST);
  const actions = vi.mocked(callServer).mock.calls.map(([, { action }]) => action);
  expect(actions).toEqual(['tailor', 'check']);
});

it('reports an unknown outcome when every call fails', async () => {
  mockResponses({});
  expect(await requestRun(REQUEST)).toEqual({ reason: 'unreachable' });
});
