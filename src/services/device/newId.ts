import { getRandomValues } from 'expo-crypto';

const ALPHABET = 'abcdefghijkmnpqrstuvwxyz23456789';

/** 100 random bits. Browsers offer `randomUUID` only on https, and these bytes anywhere. */
export function newId(): string {
  return Array.from(
    getRandomValues(new Uint8Array(20)),
    (byte) => ALPHABET[byte % ALPHABET.length],
  ).join('');
}
