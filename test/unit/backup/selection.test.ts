import type { Novelty } from '@/domain/backup/backupItems';
import { getSelectedKeys, setItemsSelected } from '@/domain/backup/backupSelection';
import { expect, test } from 'vitest';

const createItems = (novelty: Novelty) => [{ key: 'item', novelty }];

test.each([
  ['lookalike', true, 'lookalike', true],
  ['lookalike', true, 'new', true],
  ['new', true, 'lookalike', false],
  ['new', true, 'replacement', false],
  ['new', true, 'present', false],
  ['lookalike', false, 'new', false],
])(
  'a %s item with isSelected %s that is now %s is selected: %s',
  (before, isSelected, after, expected) => {
    const selection = setItemsSelected(new Map(), createItems(before), isSelected);
    expect(getSelectedKeys(createItems(after), selection).has('item')).toBe(expected);
  },
);
