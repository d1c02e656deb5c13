import { expect, it } from 'vitest';
import { getRunProgress } from '@/domain/tailoring/runProgress';

const DAY = '2027-03-20';
const request = { action: 'tailor', runId: 'run', cvId: 'cv', mode: 'light' };

const getProblem = (problem, allRuns = []) =>
  getRunProgress({ runs: [], allRuns }, { request, problem }, DAY)?.problem;

it('tells the user to wait while another run is pending', () => {
  expect(getProblem({ reason: 'lastRunInUse' }, [{ state: 'pending' }])).toEqual({
    reason: 'lastRunInUse',
  });
});

it('stops telling the user to wait once that run has ended', () => {
  expect(getProblem({ reason: 'lastRunInUse' }, [{ state: 'failed' }])).toEqual({
    reason: 'notStarted',
  });
});

it.each([
  ['2027-03-21', 'quota'],
  [DAY, 'notStarted'],
])('reports a quota refusal with the reset date %s as %s', (resetDate, reason) => {
  expect(getProblem({ reason: 'quota', resetDate }).reason).toBe(reason);
});

it('prefers a stored ready run to a request whose response was lost', () => {
  const runs = [{ id: 'run', state: 'ready' }];
  expect(
    getRunProgress({ runs, allRuns: runs }, { request, problem: { reason: 'unreachable' } }, DAY),
  ).toBeUndefined();
});

it('rebuilds the request of a stored run, so that it can be retried after a reload', () => {
  const runs = [
    { id: 'run', job: 'tailor', cvId: 'cv', mode: 'light', state: 'failed', failure: 'timeout' },
  ];
  expect(getRunProgress({ runs, allRuns: runs }, undefined, DAY)).toEqual({
    request,
    problem: { reason: 'timeout' },
  });
});
