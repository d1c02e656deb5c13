import { describe, expect, it } from 'vitest';
import { groupCvsByKind, listCvs, searchCvs } from '@/domain/cv/listing';
import { cv, getKeys } from '../../fixtures/smallCareer';

const cards = listCvs(
  [
    { ...cv, id: 'older', updatedAt: '2026-01-01T00:00:00.000Z' },
    { ...cv, id: 'newer', updatedAt: '2026-02-01T00:00:00.000Z' },
    {
      ...cv,
      id: 'linked',
      updatedAt: '2026-03-01T00:00:00.000Z',
      kind: 'tailored',
      applicationId: 'role',
    },
  ],
  [{ id: 'role', title: 'Analyst', employer: 'Fabrikam' }],
);

describe('the CV list', () => {
  it('groups by kind, with the most recently updated CV first', () => {
    expect(getKeys(groupCvsByKind(cards))).toEqual([
      'heading:base',
      'newer',
      'older',
      'heading:tailored',
      'linked',
    ]);
  });

  it('omits the heading of an empty group', () => {
    expect(groupCvsByKind([])).toEqual([]);
  });

  it('finds a CV by the employer of its application', () => {
    expect(getKeys(searchCvs(cards, 'fabri'))).toEqual(['linked']);
  });
});
