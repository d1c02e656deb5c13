import { getKeyPrefix, type KeyValueStorage } from '../../services/storage/deviceRows';
import type { OfflineCache } from '../../services/storage/offlineCache';
import type { Change } from '../../types/records.types';
import type { SaveResult } from '../../types/writes.types';
import type { SubscriptionPool } from './subscriptionPool';
import { MAX_CONCURRENT_WRITES } from './writeSender';

type Batches = readonly (readonly Change[])[];

interface Options {
  userId: string;
  storage: KeyValueStorage;
  cache: OfflineCache;
  subscriptions: SubscriptionPool;
  saveChanges: (changes: readonly Change[]) => Promise<SaveResult>;
  onUnfinishedImportChange: (hasUnfinishedImport: boolean) => void;
}

/**
 * Saves an import. The device cannot hold a large one, so only a few batches are queued at a time,
 * and a marker row counts the rest. A marker that is there at start-up shows an unfinished import.
 */
export class BatchSaver {
  private readonly markerKey: string;

  constructor(private readonly options: Options) {
    this.markerKey = `${getKeyPrefix(options.userId, 'import')}remaining`;
  }

  async loadMarker(): Promise<void> {
    const marker = await this.options.storage.getItem(this.markerKey);
    this.options.onUnfinishedImportChange(marker !== null);
  }

  /** The tab that changes the marker is still importing, or has dismissed it. */
  handleStorageChange(key: string): void {
    if (key === this.markerKey) this.options.onUnfinishedImportChange(false);
  }

  clearMarker(): void {
    this.writeMarker(0);
  }

  /** Resolves with how many batches were saved. After a refusal no more are started. */
  async saveBatches(batches: Batches, onProgress: (savedCount: number) => void): Promise<number> {
    const resumeListeners = this.options.subscriptions.pauseListeners(
      batches.length > MAX_CONCURRENT_WRITES ? batches.flat() : [],
    );
    const remaining = [...batches];
    let savedCount = 0;
    const saveRemaining = async (): Promise<void> => {
      for (let batch = remaining.shift(); batch; batch = remaining.shift()) {
        this.writeMarker(remaining.length);
        const result = await this.options.saveChanges(batch);
        const { status } = result.status === 'waiting' ? await result.outcome : result;
        if (status === 'saved') savedCount += 1;
        else remaining.length = 0;
        onProgress(savedCount);
      }
    };
    await Promise.all(Array.from({ length: MAX_CONCURRENT_WRITES }, saveRemaining));
    this.clearMarker();
    resumeListeners();
    return savedCount;
  }

  private writeMarker(remainingCount: number): void {
    void this.options.cache.writePriorityRow(this.markerKey, remainingCount || undefined);
    this.options.onUnfinishedImportChange(false);
  }
}
