import { collections, getDerivedRecord } from '../../domain/records/collections';
import { listDeletedIds } from '../../domain/records/deletions';
import { expandChanges } from '../../domain/records/expandChanges';
import { isAutomaticWrite } from '../../domain/records/pendingChanges';
import { SCHEMA_VERSION } from '../../domain/records/storedFormat';
import type { KeyValueStorage } from '../../services/storage/deviceRows';
import { OfflineCache } from '../../services/storage/offlineCache';
import type { Database, ErrorLogger } from '../../types/database.types';
import type {
  CollectionDefinition,
  CollectionState,
  Identified,
  StoredRecord,
} from '../../types/records.types';
import type { PendingWrite, UnsavedWrite } from '../../types/writes.types';
import { BatchSaver } from './batchSaver';
import { ConnectionMonitor } from './connectionMonitor';
import { DraftStore } from './draftStore';
import { LocalStore } from './localStore';
import { migrateDevice } from './migrateDevice';
import { RecordWriter } from './recordWriter';
import { RemoteStore } from './remoteStore';
import { sendWrite } from './sendWrite';
import { SubscriptionPool } from './subscriptionPool';
import { WriteLog } from './writeLog';
import { WriteQueue } from './writeQueue';
import { WriteSender } from './writeSender';

export interface EngineOptions {
  userId: string;
  database: Database;
  storage: KeyValueStorage;
  createId: () => string;
  logError: ErrorLogger;
  onOfflineChange: (isOffline: boolean) => void;
  onCollectionChange: (collection: CollectionDefinition, state: CollectionState) => void;
  onWritesChange: (writes: UnsavedWrite[]) => void;
  onUnfinishedImportChange: (hasUnfinishedImport: boolean) => void;
}

/** One user's records in one app process or browser tab. Every read and write passes through it. */
export class SyncEngine {
  readonly connection: ConnectionMonitor;
  readonly local: LocalStore;
  readonly subscriptions: SubscriptionPool;
  readonly queue: WriteQueue;
  readonly sender: WriteSender;
  readonly writer: RecordWriter;
  readonly batchSaver: BatchSaver;
  readonly drafts: DraftStore;
  private readonly remote: RemoteStore;
  private readonly cache: OfflineCache;
  private readonly log: WriteLog;
  private isClosed = false;

  constructor(private readonly options: EngineOptions) {
    const { userId, database, storage, createId, logError } = options;
    this.connection = new ConnectionMonitor({
      sendProbe: () =>
        database.readDocument({ path: collections.account(userId).path, id: userId }),
      onChange: (isOffline) => this.handleConnectionChange(isOffline),
    });
    this.remote = new RemoteStore(database, this.connection, createId);
    this.cache = new OfflineCache(storage, userId, createId);
    this.log = new WriteLog(storage, this.cache, userId);
    this.drafts = new DraftStore(storage, this.cache, userId, createId());
    this.queue = new WriteQueue(this.log, createId, (write) => this.handleQueueChange(write));
    this.local = new LocalStore({
      getVisibleWrites: () => this.listUnsavedWrites(),
      onChange: (path, changed) => this.handleStoredChange(path, changed),
    });

    const { connection, remote, local, cache, queue } = this;
    this.sender = new WriteSender({
      queue,
      connection,
      logError,
      expandChanges: (changes) =>
        expandChanges(changes, (collection) => this.readConfirmedRecords(collection)),
      sendWrite: (write, isRetry) => sendWrite({ local, remote, logError }, write, isRetry),
    });
    this.subscriptions = new SubscriptionPool({
      database,
      connection,
      remote,
      local,
      cache,
      logError,
      refreshRecords: (collection) => this.refreshRecords(collection),
      onStateChange: (collection, state) => {
        if (!this.isClosed) options.onCollectionChange(collection, state);
      },
    });
    this.writer = new RecordWriter(queue, local, this.subscriptions);
    this.batchSaver = new BatchSaver({
      ...options,
      cache,
      subscriptions: this.subscriptions,
      saveChanges: (changes) => this.writer.saveChanges(changes),
    });
  }

  /** Loads the drafts and the waiting writes, which are then sent. */
  async start(): Promise<void> {
    const { cache, drafts, log, options } = this;
    const logFailure = (error: unknown): void =>
      options.logError('Reading the device storage failed.', error);
    await migrateDevice({ ...options, cache, drafts, log }).catch(logFailure);
    await Promise.all([
      drafts.loadDrafts(),
      this.queue.loadEntries(),
      this.batchSaver.loadMarker(),
    ]).catch(logFailure);
  }

  /** Resolves once the engine will write no more to the device. */
  close(): Promise<void> {
    this.isClosed = true;
    this.connection.close();
    this.restartSubscriptions();
    return this.cache.close();
  }

  /** The current records, read from the server unless a listener has them. Rejects while offline. */
  async readRecords<Item extends Identified>(
    collection: CollectionDefinition<Item>,
  ): Promise<Item[]> {
    await this.refreshUnlessLive(collection);
    return this.local.listRecords(collection);
  }

  async refreshRecords(collection: CollectionDefinition): Promise<void> {
    // The server adds or rewrites these records for a format 1 account.
    if (collection.writer !== 'owner' && !collection.path.startsWith('/'))
      await this.ensureAccountUpgraded();
    await this.local.replaceRecords(collection, () => this.remote.readCollection(collection));
  }

  async handleStorageChange(key: string): Promise<void> {
    this.batchSaver.handleStorageChange(key);
    const writeId = this.log.getWriteId(key);
    await (writeId ? this.queue.reloadEntry(writeId) : this.drafts.handleStorageChange(key));
  }

  /** Replaces the listeners' stream, which can die unnoticed in the background or with its network. */
  restartSubscriptions(): void {
    const subscriptions = this.subscriptions.listActive();
    for (const subscription of subscriptions) subscription.stop();
    this.options.database.closeStream();
    this.remote.resetClock();
    for (const subscription of subscriptions) subscription.start();
  }

  private listUnsavedWrites(): UnsavedWrite[] {
    return this.queue.entries
      .filter(({ isHidden }) => !isHidden)
      .map(({ write, isMemoryOnly = false, isOverdue = false }) => ({
        ...write,
        isMemoryOnly,
        isOverdue,
      }));
  }

  private async refreshUnlessLive(collection: CollectionDefinition): Promise<void> {
    const scopes = [collection, { ...collection, onlyId: undefined }];
    if (!scopes.some((scope) => this.subscriptions.getState(scope).isLive))
      await this.refreshRecords(collection);
  }

  private async readConfirmedRecords<Item extends Identified>(
    collection: CollectionDefinition<Item>,
  ): Promise<Item[]> {
    await this.refreshUnlessLive(collection);
    return this.local.listRecords(collection, []);
  }

  private async ensureAccountUpgraded(): Promise<void> {
    const [account] = await this.readRecords(collections.account(this.options.userId));
    if ((account?.dataVersion ?? 1) < SCHEMA_VERSION) await this.remote.upgradeAccount();
  }

  private handleConnectionChange(isOffline: boolean): void {
    this.options.onOfflineChange(isOffline);
    this.restartSubscriptions();
    this.sender.sendDueEntries();
  }

  private handleQueueChange({ changes, isEdit }: PendingWrite): void {
    if (this.isClosed) return;
    const affected = changes.flatMap(({ path, id }) => {
      const derivedPath = isEdit ? undefined : getDerivedRecord(path)?.path;
      return [path, derivedPath].flatMap((each) =>
        each ? this.subscriptions.findAffected(each, [id]) : [],
      );
    });
    for (const subscription of new Set(affected)) subscription.publishState();
    this.options.onWritesChange(
      this.listUnsavedWrites().filter((write) => !isAutomaticWrite(write)),
    );
    this.sender.sendDueEntries();
  }

  /** Erases the drafts and the cache of the records `ids`, unless a waiting Undo brings them back. */
  private eraseDeletedRecords(ids: Set<string>): void {
    if (ids.size === 0) return;
    for (const { action, id } of this.queue.entries.flatMap(({ write }) => write.changes))
      if (action === 'insert') ids.delete(id);
    this.drafts.removeRecordDrafts(ids);
    void this.cache.removeRecordContents(ids);
  }

  private handleStoredChange(path: string, changed: readonly StoredRecord[]): void {
    this.eraseDeletedRecords(new Set(listDeletedIds(path, changed)));
    const affected = this.subscriptions.findAffected(
      path,
      changed.map(({ id }) => id),
    );
    for (const subscription of affected) subscription.handleStoredChange();
  }
}
