import { collections, getDerivedRecord, MAIN } from '../../domain/records/collections';
import { planWrite } from '../../domain/records/planWrite';
import { SCHEMA_VERSION } from '../../domain/records/storedFormat';
import type { KeyValueStorage } from '../../services/storage/deviceRows';
import { OfflineCache } from '../../services/storage/offlineCache';
import type { Database, ErrorLogger } from '../../types/database.types';
import type {
  Change,
  CollectionDefinition,
  CollectionState,
  Identified,
  StoredRecord,
} from '../../types/records.types';
import type {
  PendingWrite,
  SaveResult,
  UnsavedWrite,
  WriteOutcome,
} from '../../types/writes.types';
import { ConnectionMonitor } from './connectionMonitor';
import { DraftStore } from './draftStore';
import { LocalStore } from './localStore';
import { migrateDevice } from './migrateDevice';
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
}

export interface SaveOptions {
  /** How long to wait for the server before the records show the changes as waiting. */
  timeoutMs?: number;
  /** Ends that wait early. It never withdraws the write. */
  signal?: AbortSignal;
  onQueued?: () => void;
}

/** One user's records in one app process or browser tab. Every read and write passes through it. */
export class SyncEngine {
  readonly connection: ConnectionMonitor;
  readonly local: LocalStore;
  readonly subscriptions: SubscriptionPool;
  readonly queue: WriteQueue;
  readonly sender: WriteSender;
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
      sendWrite: (write) => sendWrite({ local, remote, logError }, write),
    });
    this.subscriptions = new SubscriptionPool({
      database,
      connection,
      remote,
      local,
      cache,
      logError,
      ensureAccountUpgraded: () => this.ensureAccountUpgraded(),
      onStateChange: (collection, state) => {
        if (!this.isClosed) options.onCollectionChange(collection, state);
      },
    });
  }

  /** Loads the drafts and the waiting writes, which are then sent. */
  async start(): Promise<void> {
    const { cache, drafts, log, options } = this;
    const logFailure = (error: unknown): void =>
      options.logError('Reading the device storage failed.', error);
    await migrateDevice({ ...options, cache, drafts, log }).catch(logFailure);
    await Promise.all([drafts.loadDrafts(), this.queue.loadEntries()]).catch(logFailure);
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
    const scopes = [collection, { ...collection, onlyId: undefined }];
    if (!scopes.some((scope) => this.subscriptions.getState(scope).isLive))
      await this.refreshRecords(collection);
    return this.local.listRecords(collection);
  }

  refreshRecords(collection: CollectionDefinition): Promise<void> {
    return this.local.replaceRecords(collection, () => this.remote.readCollection(collection));
  }

  async saveChanges(
    changes: readonly Change[],
    { timeoutMs = 0, signal, onQueued }: SaveOptions = {},
  ): Promise<SaveResult> {
    if (changes.length === 0) return { status: 'saved' };
    const storedBefore = changes.map(this.local.findStored);
    const hasStoredChange = (): boolean =>
      changes.some((change, index) => this.local.findStored(change) !== storedBefore[index]);
    let onOutcome: (outcome: WriteOutcome) => void = () => undefined;
    const outcome = new Promise<WriteOutcome>((resolve) => (onOutcome = resolve));
    const entry = this.queue.addWrite(
      changes.map((change) => this.discardEditsOfDeleted(change)),
      { isHidden: timeoutMs > 0, onOutcome },
    );
    await entry.storing;
    onQueued?.();

    if (timeoutMs > 0) {
      const timeout = new Promise<void>((resolve) => {
        setTimeout(resolve, signal?.aborted ? 0 : timeoutMs);
        // A form also closes when a listener reports this write, just before its acknowledgement.
        signal?.addEventListener('abort', () => hasStoredChange() || resolve());
      });
      const promptOutcome = await Promise.race([outcome, timeout]);
      if (promptOutcome) return promptOutcome;
      this.queue.revealEntry(entry);
    }
    return { status: 'waiting', isMemoryOnly: entry.isMemoryOnly === true, outcome };
  }

  /** Queues a keystroke in an autosaving editor. */
  saveEdit(change: Change): void {
    const wasRefused = this.queue.findRefusedEdits(change).length > 0;
    const entry = this.queue.addEdit(change);
    // A refusal that still holds stays in view, and is not raised anew after each pause.
    const refusal = wasRefused ? planWrite(entry.write, this.local.findStored).refusal : undefined;
    if (refusal) this.queue.updateEntry(entry, { refusal });
  }

  async handleStorageChange(key: string): Promise<void> {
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

  /** A refused edit goes with its record, and is then no part of the delete's base. */
  private discardEditsOfDeleted(change: Change): Change {
    if (change.action !== 'delete') return change;
    const refusedEdits = this.queue.findRefusedEdits(change);
    for (const entry of refusedEdits) this.queue.removeEntry(entry);
    const stored = refusedEdits.length > 0 ? this.local.findStored(change)?.record : undefined;
    return { ...change, base: stored ?? change.base };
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
    this.options.onWritesChange(this.listUnsavedWrites());
    this.sender.sendDueEntries();
  }

  private handleStoredChange(path: string, changed: readonly StoredRecord[]): void {
    const deleted = changed.filter(
      ({ id, revision, record, problem }) => revision > 0 && !record && !problem && id !== MAIN,
    );
    if (deleted.length > 0) {
      const deletedIds = new Set(deleted.map(({ id }) => id));
      this.drafts.removeRecordDrafts(deletedIds);
      void this.cache.removeRecordContents(path, deletedIds);
    }
    const affected = this.subscriptions.findAffected(
      path,
      changed.map(({ id }) => id),
    );
    for (const subscription of affected) subscription.handleStoredChange();
  }
}
