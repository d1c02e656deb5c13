import * as v from 'valibot';
import {
  allowsPartialCache,
  CACHE_BYTES,
  getAvailableBytes,
  getCachePriority,
  getEvictionOrder,
  packRecords,
  selectEvictions,
} from '../../domain/records/cacheSpace';
import { getCollectionKey } from '../../domain/records/collections';
import type { CollectionDefinition, StoredRecord } from '../../types/records.types';
import {
  getKeyPrefix,
  isOversized,
  readRow,
  readRows,
  removeRows,
  writeRow,
  type KeyValueStorage,
} from './deviceRows';

/** What a collection's keys and index row take, beside its records. */
const OVERHEAD_BYTES = 400;

const indexSchema = v.object({
  /** Part of each row's key, so that the rows of two tabs' writes are never read as one list. */
  generation: v.string(),
  rowCount: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(100)),
  omittedCount: v.number(),
  cursor: v.optional(v.number()),
  bytes: v.number(),
  priority: v.number(),
  sequence: v.number(),
});
type CacheIndex = v.InferOutput<typeof indexSchema>;

export interface CachedCollection {
  records: StoredRecord[];
  /** The server time up to which `records` is complete. */
  cursor?: number;
  omittedCount?: number;
}

/** The last records that the server confirmed. The app works on when the cache cannot be written. */
export class OfflineCache {
  private readonly prefix: string;
  /** By collection key, the generation that this process last read or wrote. */
  private readonly generations = new Map<string, string>();
  private readonly latestContents = new Map<string, unknown>();
  private lastTask = Promise.resolve();
  private isClosed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
    private readonly createId: () => string,
  ) {
    this.prefix = getKeyPrefix(userId, 'cache');
  }

  /** Resolves undefined if any row is missing or malformed. */
  async readCollection(collection: CollectionDefinition): Promise<CachedCollection | undefined> {
    const key = getCollectionKey(collection);
    const index = await readRow(this.storage, this.getIndexKey(key), indexSchema);
    if (!index) return undefined;
    const rowSchema = v.array(
      v.object({
        id: v.string(),
        revision: v.number(),
        record: v.optional(collection.schema),
        problem: v.optional(v.picklist(['newerFormat', 'malformed'])),
      }),
    );
    const rows = await Promise.all(
      Array.from({ length: index.rowCount }, (_, rowIndex) =>
        readRow(
          this.storage,
          `${this.getRowPrefix(key)}${index.generation}:${rowIndex}`,
          rowSchema,
        ),
      ),
    );
    if (!rows.every((row) => row !== undefined)) return undefined;
    this.generations.set(key, index.generation);
    return { records: rows.flat(), cursor: index.cursor, omittedCount: index.omittedCount };
  }

  /** If `hasChanged` is false and the rows are still this process's own, only the index is written. */
  writeCollection(
    collection: CollectionDefinition,
    content: CachedCollection,
    hasChanged = true,
  ): Promise<void> {
    const key = getCollectionKey(collection);
    return this.enqueueTask(async () => {
      if (!hasChanged && (await this.updateIndex(key, content.cursor))) return;
      await this.replaceRows(collection, content, CACHE_BYTES)
        // Safari counts two bytes for a character.
        .catch(() => this.replaceRows(collection, content, CACHE_BYTES / 2))
        .catch(() => this.removeCollection(key));
    });
  }

  /** Removes what is cached of the deleted records `ids`, and of all under them. */
  removeRecordContents(ids: ReadonlySet<string>): Promise<void> {
    return this.enqueueTask(async () => {
      for (const key of (await this.readIndexes()).keys()) {
        const [, id = ''] = key.split('/');
        if (ids.has(id)) await this.removeCollection(key);
      }
    });
  }

  /** Writes a draft or a waiting write, evicting the cache as needed. Resolves false if it did not fit. */
  async writePriorityRow(key: string, content: unknown): Promise<boolean> {
    if (this.isClosed) return false;
    this.latestContents.set(key, content);
    const isLatest = (): boolean => !this.isClosed && this.latestContents.get(key) === content;
    let isWritten = await writeRow(this.storage, key, content);
    if (!isWritten && !isOversized(JSON.stringify(content))) {
      await this.enqueueTask(async () => {
        for (const evictedKey of getEvictionOrder(await this.readIndexes())) {
          await this.removeCollection(evictedKey);
          isWritten = !isLatest() || (await writeRow(this.storage, key, content));
          if (isWritten) return;
        }
      });
    }
    if (isLatest()) this.latestContents.delete(key);
    return isWritten;
  }

  /** Resolves once nothing more will be written. */
  close(): Promise<void> {
    this.isClosed = true;
    return this.lastTask;
  }

  // One task at a time keeps the byte counts right.
  private enqueueTask(task: () => Promise<void>): Promise<void> {
    this.lastTask = this.lastTask
      .then(() => (this.isClosed ? undefined : task()))
      .catch(() => undefined);
    return this.lastTask;
  }

  private getIndexKey(key: string): string {
    return `${this.prefix}index:${key}`;
  }

  private getRowPrefix(key: string): string {
    return `${this.prefix}rows:${key}:`;
  }

  private readIndexes(): Promise<Map<string, CacheIndex>> {
    return readRows(this.storage, this.getIndexKey(''), indexSchema);
  }

  private async writeIndex(
    key: string,
    index: Omit<CacheIndex, 'sequence'>,
    others: Map<string, CacheIndex>,
  ): Promise<void> {
    const sequence = Math.max(0, ...Array.from(others.values(), (other) => other.sequence)) + 1;
    await this.storage.setItem(this.getIndexKey(key), JSON.stringify({ ...index, sequence }));
    this.generations.set(key, index.generation);
  }

  private async updateIndex(key: string, cursor: number | undefined): Promise<boolean> {
    const indexes = await this.readIndexes();
    const index = indexes.get(key);
    if (!index || index.omittedCount > 0 || index.generation !== this.generations.get(key))
      return false;
    await this.writeIndex(key, { ...index, cursor }, indexes);
    return true;
  }

  private async removeCollection(key: string): Promise<void> {
    await this.storage.removeItem(this.getIndexKey(key));
    await removeRows(this.storage, this.getRowPrefix(key));
  }

  private async replaceRows(
    collection: CollectionDefinition,
    content: CachedCollection,
    budget: number,
  ): Promise<void> {
    const key = getCollectionKey(collection);
    await this.removeCollection(key);
    const others = await this.readIndexes();
    const priority = getCachePriority(collection);
    const packed = packRecords(
      content.records,
      getAvailableBytes(others, priority, budget) - OVERHEAD_BYTES,
    );
    const omittedCount = packed.omittedCount + (content.omittedCount ?? 0);
    if (omittedCount > 0 && (packed.rows.length === 0 || !allowsPartialCache(collection))) return;

    const bytes = packed.bytes + OVERHEAD_BYTES;
    if (bytes > getAvailableBytes(others, priority, budget)) return;
    for (const evictedKey of selectEvictions(others, bytes, budget))
      await this.removeCollection(evictedKey);

    const generation = this.createId();
    for (const [rowIndex, row] of packed.rows.entries()) {
      await this.storage.setItem(`${this.getRowPrefix(key)}${generation}:${rowIndex}`, row);
    }
    // The index goes last, so an interrupted write is never read.
    const cursor = omittedCount > 0 ? undefined : content.cursor;
    const rowCount = packed.rows.length;
    await this.writeIndex(
      key,
      { generation, rowCount, omittedCount, cursor, bytes, priority },
      others,
    );
  }
}
