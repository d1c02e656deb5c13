import {
  getKeyPrefix,
  readRow,
  readRows,
  type KeyValueStorage,
} from '../../services/storage/deviceRows';
import type { OfflineCache } from '../../services/storage/offlineCache';
import { pendingWriteSchema, type PendingWrite } from '../../types/writes.types';

/** The pending writes on the device. Each has its own row, so tabs never overwrite each other's. */
export class WriteLog {
  private readonly prefix: string;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly cache: OfflineCache,
    userId: string,
  ) {
    this.prefix = getKeyPrefix(userId, 'write');
  }

  /** The id of the write that the storage key `key` holds, if it holds one. */
  getWriteId(key: string): string | undefined {
    return key.startsWith(this.prefix) ? key.slice(this.prefix.length) : undefined;
  }

  async readWrites(): Promise<PendingWrite[]> {
    return [...(await readRows(this.storage, this.prefix, pendingWriteSchema)).values()];
  }

  readWrite(id: string): Promise<PendingWrite | undefined> {
    return readRow(this.storage, this.prefix + id, pendingWriteSchema);
  }

  /** Resolves false if the device has no room, even without its offline cache. */
  storeWrite(write: PendingWrite): Promise<boolean> {
    return this.cache.writePriorityRow(this.prefix + write.id, write);
  }

  async removeWrite(id: string): Promise<void> {
    await this.cache.writePriorityRow(this.prefix + id, undefined);
  }
}
