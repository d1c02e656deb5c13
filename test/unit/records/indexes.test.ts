import { ACCOUNT_COLLECTIONS } from '@/domain/records/collections';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

// The emulator runs any query, but Firestore refuses one that has no index.
test('every collection has the index that purging its tombstones needs', () => {
  const { indexes } = JSON.parse(readFileSync('firestore.indexes.json', 'utf8'));

  expect(indexes.map(({ collectionGroup }) => collectionGroup).sort()).toEqual(
    ACCOUNT_COLLECTIONS.map(({ name }) => name).sort(),
  );
});
