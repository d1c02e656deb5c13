import { describe, expect, it } from 'vitest';
import { findAdjacentId, groupByStatus } from '@/domain/applications/groups';
import { buildListRows } from '@/domain/applications/listRows';
import { STATUSES } from '@/types/application.types';
import { createApplication } from './builders';

const GROUPS = groupByStatus([
  createApplication({ id: 'offer1', status: 'offer' }),
  createApplication({ id: 'saved1' }),
  createApplication({ id: 'saved2' }),
]);

describe('buildListRows', () => {
  it('emits a heading and cards for each non-empty group, in status order', () => {
    const keys = buildListRows(GROUPS, STATUSES, false).map(({ key }) => key);
    expect(keys).toEqual([':saved', 'saved1', 'saved2', ':offer', 'offer1']);
  });

  it('puts Up next before the first heading', () => {
    expect(buildListRows(GROUPS, STATUSES, true)[0].type).toBe('upNext');
  });
});

describe('findAdjacentId', () => {
  it('returns the next application in the group', () => {
    expect(findAdjacentId(GROUPS, 'saved1')).toBe('saved2');
  });

  it('returns the previous application at the end of the group', () => {
    expect(findAdjacentId(GROUPS, 'saved2')).toBe('saved1');
  });

  it('returns undefined for the only application in a group', () => {
    expect(findAdjacentId(GROUPS, 'offer1')).toBeUndefined();
  });
});
