import { expect, test } from 'vitest';
import { createBloomFilter } from '@/domain/models/bloomFilter';
import { filterFeatures } from '@/domain/postings/featureFilter';

const FEATURE_COUNT = 1000;
const listNumberedFeatures = (name: string) =>
  Array.from({ length: FEATURE_COUNT }, (_, index) => `${name}=${index}`);
const KNOWN_FEATURES = listNumberedFeatures('known');
const FILTER = createBloomFilter(KNOWN_FEATURES, 1200);

test('a filter keeps every feature that it was created from', () => {
  expect(filterFeatures(FILTER, KNOWN_FEATURES)).toEqual(KNOWN_FEATURES);
});

test('a filter drops at least nine in ten other features', () => {
  const kept = filterFeatures(FILTER, listNumberedFeatures('unknown'));
  expect(kept.length).toBeLessThan(FEATURE_COUNT / 10);
});
