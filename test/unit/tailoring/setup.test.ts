import { describe, expect, it } from 'vitest';
import { getModeAvailability, resolveMethod } from '@/domain/tailoring/methods';
import { listCvSources } from '@/domain/tailoring/sources';

const createAllowance = (aiFeatures, left = 1) => ({ plan: { aiFeatures }, left });

describe('getModeAvailability', () => {
  it.each([
    ['no plan', undefined, false, ['notInPlan', 'notInPlan']],
    ['a light-only plan', createAllowance(['light']), false, ['notInPlan', undefined]],
    ['no runs left', createAllowance(['guided', 'light'], 0), false, ['quota', 'quota']],
    ['an empty source', createAllowance(['guided']), true, ['emptySource', 'notInPlan']],
  ])('gives the disabled reasons for %s', (_, allowance, isSourceEmpty, expected) => {
    const modes = getModeAvailability(allowance, isSourceEmpty);
    expect(modes.map(({ disabledReason }) => disabledReason)).toEqual(expected);
  });
});

describe('resolveMethod', () => {
  const modes = [{ mode: 'guided', disabledReason: 'notInPlan' }, { mode: 'light' }];

  it.each([
    ['defaults to the first enabled mode with consent', undefined, true, 'light'],
    ['defaults to manual without consent', undefined, false, 'manual'],
    ['keeps a selected mode without consent', 'light', false, 'light'],
    ['falls back to manual when the selected mode is disabled', 'guided', true, 'manual'],
  ])('%s', (_, selectedMethod, hasConsent, expected) => {
    expect(resolveMethod(modes, selectedMethod, hasConsent)).toBe(expected);
  });
});

it('lists the application’s own CV, base CVs by last update, then other roles’ CVs', () => {
  const cvs = [
    { id: 'old', kind: 'base', updatedAt: '2026-01-01T12:00:00.000Z' },
    { id: 'new', kind: 'base', updatedAt: '2026-06-01T12:00:00.000Z' },
    {
      id: 'other',
      kind: 'tailored',
      applicationId: 'otherRole',
      updatedAt: '2026-09-01T12:00:00.000Z',
    },
    { id: 'own', kind: 'tailored', applicationId: 'role' },
  ];
  expect(listCvSources('role', cvs).map(({ cv }) => cv.id)).toEqual(['own', 'new', 'old', 'other']);
});
