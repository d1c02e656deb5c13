const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** Returns the 32-bit FNV-1a hash of `text`. */
export function computeHash(text: string): number {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  }
  return hash >>> 0;
}

/** The last `length` base-36 digits (at most 6) of the hash of `text`. */
export function hashText(text: string, length: number): string {
  return computeHash(text).toString(36).padStart(length, '0').slice(-length);
}
