import { computeHash } from '../../utils/hash';

// A filter is stored as text, in the characters "0" to "o".
const BITS_PER_CHARACTER = 6;
const FIRST_CODE = 48;
const HASH_MULTIPLIERS = [1, 0x9e3779b1, 0x85ebca6b, 0xc2b2ae35];

function getBit(hash: number, multiplier: number, length: number): number {
  return (Math.imul(hash, multiplier) >>> 8) % (length * BITS_PER_CHARACTER);
}

/** `length` counts characters. About 1.2 for each key give 4% of false positives. */
export function createBloomFilter(keys: readonly string[], length: number): string {
  const masks = new Uint8Array(length);
  for (const hash of keys.map(computeHash)) {
    for (const multiplier of HASH_MULTIPLIERS) {
      const bit = getBit(hash, multiplier, length);
      masks[bit % length] = (masks[bit % length] ?? 0) | (1 << Math.floor(bit / length));
    }
  }
  return Array.from(masks, (mask) => String.fromCharCode(FIRST_CODE + mask)).join('');
}

export function mayContainKey(filter: string, key: string): boolean {
  const hash = computeHash(key);
  for (const multiplier of HASH_MULTIPLIERS) {
    const bit = getBit(hash, multiplier, filter.length);
    const mask = filter.charCodeAt(bit % filter.length) - FIRST_CODE;
    if ((mask & (1 << Math.floor(bit / filter.length))) === 0) return false;
  }
  return true;
}
