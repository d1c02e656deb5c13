import { afterEach, describe, expect, it, vi } from 'vitest';
import { getAllowance, getPlanPeriod } from '@/domain/plan/allowance';

const plan = {
  id: 'plus',
  name: 'Plus',
  aiFeatures: [],
  monthlyAiRuns: 5,
  periodStart: '2027-01-31',
};

afterEach(() => vi.unstubAllEnvs());

describe.each(['UTC', 'America/Los_Angeles', 'Pacific/Auckland'])('plan periods in %s', (zone) => {
  it.each([
    ['2027-01-31T00:00:00.000Z', '2027-01-31', '2027-02-28'],
    ['2027-02-27T23:59:59.999Z', '2027-01-31', '2027-02-28'],
    ['2027-02-28T00:00:00.000Z', '2027-02-28', '2027-03-31'],
    ['2027-03-30T12:00:00.000Z', '2027-02-28', '2027-03-31'],
    ['2028-02-29T12:00:00.000Z', '2028-02-29', '2028-03-31'],
    ['2027-01-05T12:00:00.000Z', '2026-12-31', '2027-01-31'],
  ])('%s lies between %s and %s', (now, periodStart, resetDate) => {
    vi.stubEnv('TZ', zone);
    expect(getPlanPeriod(plan, now)).toEqual({ periodStart, resetDate });
  });
});

describe('the allowance', () => {
  const createUsage = (runs) => [{ id: '2027-01-31', periodStart: '2027-01-31', runs }];

  it('counts this period’s runs', () => {
    expect(getAllowance(plan, createUsage(2), '2027-02-10T09:00:00.000Z')).toEqual({
      used: 2,
      limit: 5,
      left: 3,
      resetDate: '2027-02-28',
    });
  });

  it('starts again with a new period', () => {
    expect(getAllowance(plan, createUsage(5), '2027-02-28T00:00:00.000Z')).toMatchObject({
      used: 0,
      left: 5,
    });
  });

  it('is never negative after a move to a smaller plan', () => {
    expect(getAllowance(plan, createUsage(9), '2027-02-10T09:00:00.000Z').left).toBe(0);
  });
});
