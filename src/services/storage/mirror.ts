// The last records that the server confirmed, kept on the device for reading offline.
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';
import {
  MIRROR_BYTES,
  packRecords,
  roomBeside,
  collectionsToEvict,
} from '../../domain/records/mirrorSpace';
import { isNested, getCollectionKey } from '../../domain/records/collections';
import type { Identified, CollectionDefinition } from '../../types/records.types';
import { eraseUnder, readRow, rowsUnder, userPrefix } from './deviceRows';

/** What a collection's keys and label take, beside its records. */
const OVERHEAD_BYTES = 300;

const labelSchema = v.object({
  rows: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(100)),
  bytes: v.number(),
  omitted: v.number(),
  savedAt: v.number(),
  nested: v.boolean(),
});

function labelKey(userId: string, key: string): string {
  return `${userPrefix(userId, 'mirror')}label:${key}`;
}

function rowPrefix(userId: string, key: string): string {
  return `${userPrefix(userId, 'mirror')}rows:${key}:`;
}

/** Nothing, if any part of the collection is missing or damaged: half a list would mislead. */
export async function readMirror(
  userId: string,
  collection: CollectionDefinition,
): Promise<{ records: Identified[]; omitted: number } | undefined> {
  const key = getCollectionKey(collection);
  const label = await readRow(labelKey(userId, key), labelSchema);
  if (!label || (label.rows === 0 && label.omitted > 0)) return undefined;
  const rows = await Promise.all(
    Array.from({ length: label.rows }, (_, index) =>
      readRow(`${rowPrefix(userId, key)}${index}`, v.array(collection.schema)),
    ),
  );
  return rows.every((row) => row !== undefined)
    ? { records: rows.flat(), omitted: label.omitted }
    : undefined;
}

async function forget(userId: string, key: string): Promise<void> {
  await AsyncStorage.removeItem(labelKey(userId, key));
  await eraseUnder(rowPrefix(userId, key));
}

async function store(
  userId: string,
  collection: CollectionDefinition,
  records: readonly Identified[],
  budget: number,
): Promise<void> {
  const key = getCollectionKey(collection);
  await forget(userId, key);
  const others = await rowsUnder(labelKey(userId, ''), labelSchema);
  const packed = packRecords(records, roomBeside(others, budget));
  const bytes = packed.bytes + OVERHEAD_BYTES;
  for (const evicted of collectionsToEvict(others, bytes, budget)) await forget(userId, evicted);

  for (const [index, row] of packed.rows.entries()) {
    await AsyncStorage.setItem(`${rowPrefix(userId, key)}${index}`, row);
  }
  // The label goes last, so an interrupted write is never read.
  const label = {
    rows: packed.rows.length,
    bytes,
    omitted: packed.omitted,
    savedAt: Date.now(),
    nested: isNested(collection),
  };
  await AsyncStorage.setItem(labelKey(userId, key), JSON.stringify(label));
}

let queue: Promise<void> = Promise.resolve();

// One job at a time keeps the space accounts right. The app works on without a mirror.
function inTurn(job: () => Promise<void>): Promise<void> {
  queue = queue.then(job).catch(() => undefined);
  return queue;
}

export function writeMirror(
  userId: string,
  collection: CollectionDefinition,
  records: readonly Identified[],
): Promise<void> {
  return inTurn(() =>
    store(userId, collection, records, MIRROR_BYTES)
      // Safari counts two bytes for a character.
      .catch(() => store(userId, collection, records, MIRROR_BYTES / 2))
      .catch(() => forget(userId, getCollectionKey(collection))),
  );
}

export function eraseMirror(userId: string): Promise<void> {
  return inTurn(() => eraseUnder(userPrefix(userId, 'mirror')));
}
