import { expect, test } from 'vitest';
import {
  MIRROR_BYTES,
  packRecords,
  roomBeside,
  collectionsToEvict,
} from '@/domain/records/mirrorSpace';

const ANDROID_ROW_LIMIT_BYTES = 2_000_000;
const availableBytes = roomBeside(new Map(), MIRROR_BYTES);

function createRecords(count: number, text = 'x'.repeat(1000)) {
  return Array.from({ length: count }, (_, index) => ({
    id: `record-${index}`,
    updatedAt: new Date(index * 1000).toISOString(),
    text,
  }));
}

test('3,000 records of 1 KB fit', () => {
  const { rows } = packRecords(createRecords(3000), availableBytes);
  expect(rows.flatMap((row) => JSON.parse(row))).toHaveLength(3000);
});

test('rows of multi-byte text stay within the Android row limit', () => {
  const { rows } = packRecords(createRecords(3000, '東'.repeat(1000)), availableBytes);
  const rowSizes = rows.map((row) => Buffer.byteLength(row));
  expect(Math.max(...rowSizes)).toBeLessThan(ANDROID_ROW_LIMIT_BYTES);
});

test('the least recently updated records are omitted when space runs out', () => {
  const { rows, omitted } = packRecords(createRecords(5), 2500);
  expect(JSON.parse(rows[0]).map(({ id }) => id)).toEqual(['record-4', 'record-3']);
  expect(omitted).toBe(3);
});

test('eviction takes the oldest subcollection and never a top-level collection', () => {
  const entries = new Map([
    ['applications', { bytes: 400, savedAt: 1, nested: false }],
    ['newer-notes', { bytes: 200, savedAt: 3, nested: true }],
    ['older-notes', { bytes: 200, savedAt: 2, nested: true }],
  ]);
  expect(collectionsToEvict(entries, 300, 1000)).toEqual(['older-notes']);
});
