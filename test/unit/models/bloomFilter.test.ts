import { describe, expect, it } from 'vitest';
import { createBloomFilter, mayContainKey } from '@/domain/models/bloomFilter';

const createKeys = (prefix) => Array.from({ length: 2000 }, (_, index) => `${prefix}${index}`);

describe('a Bloom filter', () => {
  const filter = createBloomFilter(createKeys('town'), 2400);
  const countMatches = (keys) => keys.filter((key) => mayContainKey(filter, key)).length;

  it('contains all of its keys', () => {
    expect(countMatches(createKeys('town'))).toBe(2000);
  });

  it('contains few other keys', () => {
    expect(countMatches(createKeys('word'))).toBeLessThan(120);
  });
});
