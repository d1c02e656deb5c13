import { computeHash } from '@/utils/hash';

// A Bloom filter is stored as text, with six bits in each character.
const BITS_PER_CHARACTER = 6;
const FIRST_CHARACTER_CODE = 48;
const BITS_PER_KEY = 7;
const HASH_COUNT = 4;

function listBits(key: string, characterCount: number): { index: number; mask: number }[] {
  const [hash, step] = [computeHash(key), computeHash(` ${key}`)];
  const bits = [];
  for (let count = 0; count < HASH_COUNT; count += 1) {
    const bit = (hash + count * step) % (characterCount * BITS_PER_CHARACTER - 1);
    bits.push({
      index: Math.floor(bit / BITS_PER_CHARACTER),
      mask: 1 << (bit % BITS_PER_CHARACTER),
    });
  }
  return bits;
}

export function createBloomFilter(keys: readonly string[]): string {
  const values = new Uint8Array(Math.ceil((keys.length * BITS_PER_KEY) / BITS_PER_CHARACTER));
  for (const { index, mask } of keys.flatMap((key) => listBits(key, values.length)))
    values[index] = (values[index] ?? 0) | mask;
  return Array.from(values, (value) => String.fromCharCode(FIRST_CHARACTER_CODE + value)).join('');
}

/** True for every key of `filter`, and for about four in a hundred others. */
export function mayContainKey(filter: string, key: string): boolean {
  return listBits(key, filter.length).every(
    ({ index, mask }) => (filter.charCodeAt(index) - FIRST_CHARACTER_CODE) & mask,
  );
}
