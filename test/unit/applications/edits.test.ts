import { describe, expect, it } from 'vitest';
import { upsertItem } from '@/utils/arrays';

const TOM = { id: 'tom', name: 'Tom' };
const ANA = { id: 'ana', name: 'Ana' };

describe('upsertItem', () => {
  it('appends an item with a new id', () => {
    expect(upsertItem([TOM], ANA)).toEqual([TOM, ANA]);
  });

  it('replaces an item with an existing id at the same index', () => {
    const renamed = { ...TOM, name: 'Thomas' };
    expect(upsertItem([TOM, ANA], renamed)).toEqual([renamed, ANA]);
  });
});
