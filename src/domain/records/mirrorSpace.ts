import type { Identified } from '../../types/records.types';

// Android's AsyncStorage holds 6 MB, in rows of about 2 MB; a browser holds about 5 MB.
// What is left over is for drafts and the sign-in.
export const MIRROR_BYTES = 4_400_000;
const ROW_BYTES = 500_000;
/** No list may crowd the others out. */
const LARGEST_SHARE = 0.8;

export interface Packed {
  /** Each a JSON array of records. */
  rows: string[];
  bytes: number;
  omitted: number;
}

export interface Mirrored {
  bytes: number;
  savedAt: number;
  /** Stored under an application or a run, and so the first to go when space is short. */
  nested: boolean;
}

function totalBytes(collections: readonly Mirrored[]): number {
  return collections.reduce((sum, { bytes }) => sum + bytes, 0);
}

export function roomBeside(others: ReadonlyMap<string, Mirrored>, budget: number): number {
  const staying = totalBytes([...others.values()].filter(({ nested }) => !nested));
  return Math.min(budget * LARGEST_SHARE, budget - staying);
}

/** The most recently changed records that fit the room. */
export function packRecords(
  records: readonly (Identified & { updatedAt?: string })[],
  room: number,
): Packed {
  const newestFirst = [...records].sort((a, b) =>
    (a.updatedAt ?? '') < (b.updatedAt ?? '') ? 1 : -1,
  );
  const encoder = new TextEncoder();
  const rows: string[][] = [];
  let bytes = 0;
  for (const record of newestFirst) {
    const json = JSON.stringify(record);
    const size = encoder.encode(json).length + 1;
    if (bytes + size > room) break;
    if (bytes >= rows.length * ROW_BYTES) rows.push([]);
    rows.at(-1)?.push(json);
    bytes += size;
  }
  return {
    rows: rows.map((row) => `[${row.join()}]`),
    bytes,
    omitted: records.length - rows.flat().length,
  };
}

/** The nested collections to drop, longest unseen first, so that `bytes` more stay within the budget. */
export function collectionsToEvict(
  others: ReadonlyMap<string, Mirrored>,
  bytes: number,
  budget: number,
): string[] {
  let excess = totalBytes([...others.values()]) + bytes - budget;
  const evicted: string[] = [];
  for (const [key, collection] of [...others].sort(([, a], [, b]) => a.savedAt - b.savedAt)) {
    if (excess <= 0) break;
    if (!collection.nested) continue;
    evicted.push(key);
    excess -= collection.bytes;
  }
  return evicted;
}
