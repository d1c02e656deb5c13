import type { CollectionDefinition, StoredRecord } from '../../types/records.types';

// Android's AsyncStorage holds 6 MB, in rows of about 2 MB; a browser holds about 5 MB.
// What is left over is for drafts, waiting writes and the sign-in.
export const CACHE_BYTES = 4_400_000;
const ROW_BYTES = 500_000;
/** Leaves room for the records that were opened last. */
const MAX_SHARE = 0.8;

const PRIORITIES = { opened: 0, otherList: 1, applications: 2, career: 3 };
const CAREER_COLLECTIONS = ['accounts', 'plans', 'profile', 'evidence'];

export interface CacheUsage {
  bytes: number;
  priority: number;
  /** Higher for a collection that was written later. */
  sequence: number;
}

interface PackedRecords {
  /** Each a JSON array of records. */
  rows: string[];
  bytes: number;
  omittedCount: number;
}

export function getCachePriority({ name, parent, isReadById }: CollectionDefinition): number {
  if (CAREER_COLLECTIONS.includes(name)) return PRIORITIES.career;
  if (name === 'applications') return PRIORITIES.applications;
  return parent || isReadById ? PRIORITIES.opened : PRIORITIES.otherList;
}

/** Part of a list of cards is still of use. Part of anything else would mislead. */
export function allowsPartialCache({ name }: CollectionDefinition): boolean {
  return name === 'applications' || name === 'cvSummaries';
}

function sumBytes(usages: readonly CacheUsage[]): number {
  return usages.reduce((sum, { bytes }) => sum + bytes, 0);
}

/** The bytes that a collection of `priority` can have, once it has evicted all that it may. */
export function getAvailableBytes(
  others: ReadonlyMap<string, CacheUsage>,
  priority: number,
  budget: number,
): number {
  const retained = [...others.values()].filter((other) => other.priority > priority);
  return Math.min(budget * MAX_SHARE, budget - sumBytes(retained));
}

/** The keys of `usages`, lowest priority first and then least recently written first. */
export function getEvictionOrder(usages: ReadonlyMap<string, CacheUsage>): string[] {
  return [...usages]
    .sort(
      ([, first], [, second]) =>
        first.priority - second.priority || first.sequence - second.sequence,
    )
    .map(([key]) => key);
}

/** The keys to evict so that `bytes` more stay within `budget`. */
export function selectEvictions(
  others: ReadonlyMap<string, CacheUsage>,
  bytes: number,
  budget: number,
): string[] {
  let excess = sumBytes([...others.values()]) + bytes - budget;
  const evictedKeys: string[] = [];
  for (const key of getEvictionOrder(others)) {
    if (excess <= 0) break;
    evictedKeys.push(key);
    excess -= others.get(key)?.bytes ?? 0;
  }
  return evictedKeys;
}

function getUpdatedAt({ record }: StoredRecord): string {
  return record && 'updatedAt' in record ? String(record.updatedAt) : '';
}

/** Serialises the most recently changed records that fit in `maxBytes`. */
export function packRecords(records: readonly StoredRecord[], maxBytes: number): PackedRecords {
  const newestFirst = [...records].sort((first, second) =>
    getUpdatedAt(first) < getUpdatedAt(second) ? 1 : -1,
  );
  const encoder = new TextEncoder();
  const rows: string[][] = [];
  let bytes = 0;
  for (const record of newestFirst) {
    const json = JSON.stringify(record);
    const size = encoder.encode(json).length + 1;
    if (bytes + size > maxBytes) break;
    if (bytes >= rows.length * ROW_BYTES) rows.push([]);
    rows.at(-1)?.push(json);
    bytes += size;
  }
  return {
    rows: rows.map((row) => `[${row.join()}]`),
    bytes,
    omittedCount: records.length - rows.flat().length,
  };
}
