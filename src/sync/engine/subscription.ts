import { MAX_CURSOR_AGE_MS } from '../../domain/records/retention';
import { parseDocument } from '../../domain/records/storedFormat';
import type { OfflineCache } from '../../services/storage/offlineCache';
import type { Database, ErrorLogger, ListenTarget, RawDocument } from '../../types/database.types';
import type { CollectionDefinition, CollectionState } from '../../types/records.types';
import { sameJson } from '../../utils/sameJson';
import { isRejection, type ConnectionMonitor } from './connectionMonitor';
import type { LocalStore } from './localStore';
import type { RemoteStore } from './remoteStore';
import { getRetryDelayMs } from './retryDelay';

/** `syncedAt` is the time of a request, which may commit after a later one. */
const CURSOR_OVERLAP_MS = 30_000;
const MAX_ATTEMPT_COUNT = 4;
const MAX_CACHE_DELAY_MS = 500;

export interface SubscriptionContext {
  database: Database;
  connection: ConnectionMonitor;
  remote: RemoteStore;
  local: LocalStore;
  cache: OfflineCache;
  logError: ErrorLogger;
  /** Replaces the collection in `local` with the server's. */
  refreshRecords: (collection: CollectionDefinition) => Promise<void>;
  onStateChange: (collection: CollectionDefinition, state: CollectionState) => void;
}

/** Keeps one collection current: from the offline cache at once, then with what changed since its cursor. */
export class Subscription {
  state: CollectionState = {};
  /** The server time up to which the local store has every change of this collection. */
  cursor: number | undefined;
  private isLoaded = false;
  private hasUncachedChanges = false;
  private failureCount = 0;
  /** Restarts since a listener last answered. */
  private retryCount = 0;
  /** Aborted when the subscription stops or restarts. */
  private run: AbortController | undefined;
  private cacheTimer: ReturnType<typeof setTimeout> | undefined;
  private readonly cacheLoad: Promise<void>;

  constructor(
    readonly collection: CollectionDefinition,
    private readonly context: SubscriptionContext,
  ) {
    this.cacheLoad = this.loadCache();
  }

  start(): void {
    this.stop();
    if (this.context.connection.isOffline) return;
    this.run = new AbortController();
    const { signal } = this.run;
    this.publishState({ hasFailed: false, isCaughtUp: false });
    this.synchronize(signal).catch((error: unknown) => this.handleError(error, signal));
  }

  stop(): void {
    this.run?.abort();
  }

  /** Call when a confirmed record of this collection has changed. */
  handleStoredChange(): void {
    this.hasUncachedChanges = true;
    // For one document, any confirmed revision is the whole collection.
    if (this.collection.onlyId) this.isLoaded = true;
    this.scheduleCacheWrite();
    this.publishState();
  }

  publishState(update: CollectionState = {}): void {
    const { local, onStateChange } = this.context;
    const records = local.listRecords(this.collection);
    const isKnown = this.isLoaded || (this.collection.onlyId !== undefined && records.length > 0);
    const previous = this.state.records;
    const isUnchanged =
      previous?.length === records.length &&
      records.every((record, index) => record === previous[index]);
    const problems = Object.fromEntries(
      local
        .listStored(this.collection)
        .flatMap(({ id, problem }) => (problem ? [[id, problem]] : [])),
    );
    const state: CollectionState = { ...this.state, ...update, problems };
    if (!isUnchanged) state.records = isKnown ? records : undefined;
    if (state.records === previous && sameJson(state, this.state)) return;
    this.state = state;
    onStateChange(this.collection, state);
  }

  private async loadCache(): Promise<void> {
    const { cache, local } = this.context;
    const cached = await cache.readCollection(this.collection);
    const hadRecords = local.listStored(this.collection).length > 0;
    if (cached) {
      local.mergeRecords(this.collection.path, cached.records);
      // A later release may be able to read what this one could not.
      this.cursor = cached.records.some(({ problem }) => problem) ? undefined : cached.cursor;
      this.isLoaded = true;
    }
    this.hasUncachedChanges = hadRecords;
    this.publishState({ isCacheRead: true, omittedCount: cached?.omittedCount });
  }

  private async synchronize(signal: AbortSignal): Promise<void> {
    const { path, onlyId } = this.collection;
    await this.cacheLoad;
    if (onlyId) return this.listen({ path, id: onlyId }, undefined, signal);

    // Without a cursor the read need not wait for the server's time.
    const [startTime] = await Promise.all([
      this.context.remote.getServerTime(),
      this.cursor === undefined && this.readAfresh(signal),
    ]);
    if (this.cursor !== undefined && (startTime ?? 0) - this.cursor > MAX_CURSOR_AGE_MS) {
      this.cursor = undefined;
      await this.readAfresh(signal);
    }
    if (signal.aborted) return;
    this.cursor ??= startTime;
    this.scheduleCacheWrite();
    this.listen(
      { path, syncedAfter: Math.max(0, (this.cursor ?? 0) - CURSOR_OVERLAP_MS) },
      startTime,
      signal,
    );
  }

  private async readAfresh(signal: AbortSignal): Promise<void> {
    await this.context.refreshRecords(this.collection);
    if (!signal.aborted) this.markLive();
  }

  private listen(target: ListenTarget, startTime: number | undefined, signal: AbortSignal): void {
    if (signal.aborted) return;
    const { database, connection, local } = this.context;
    const onError = (error: unknown): void => this.handleError(error, signal);

    const onDocuments = (documents: RawDocument[]): void => {
      this.retryCount = 0;
      // Only a tombstone or a direct read proves that a document is gone.
      if ('id' in target && documents.length === 0)
        return void this.readAfresh(signal).catch(onError);
      local.mergeRecords(
        target.path,
        documents.map((document) => parseDocument(this.collection, document)),
      );
      if (this.cursor !== undefined) {
        const times = [startTime, ...documents.map(({ syncedAt }) => syncedAt)];
        this.cursor = times.reduce<number>(
          (latest, time) => Math.max(latest, time ?? 0),
          this.cursor,
        );
      }
      this.markLive();
    };
    // A resumed stream may replay only part of what it missed, so the listener starts anew.
    const onInterrupted = (): void => {
      removeListener();
      void connection.verifyConnection().then(() => this.scheduleRestart(signal));
    };
    const removeListener = database.addListener(target, { onDocuments, onInterrupted, onError });
    signal.addEventListener('abort', removeListener);
  }

  private markLive(): void {
    this.isLoaded = true;
    this.failureCount = 0;
    this.scheduleCacheWrite();
    this.publishState({ isLive: true, isCaughtUp: true, omittedCount: 0 });
  }

  private handleError(error: unknown, signal: AbortSignal): void {
    if (signal.aborted) return;
    this.failureCount += 1;
    if (!isRejection(error) && this.failureCount < MAX_ATTEMPT_COUNT)
      return this.scheduleRestart(signal);
    this.failureCount = 0;
    this.context.logError(`Reading the collection ${this.collection.name} failed.`, error);
    this.publishState({ hasFailed: true, isLive: false });
  }

  private scheduleRestart(signal: AbortSignal): void {
    setTimeout(() => {
      if (!signal.aborted) this.start();
    }, getRetryDelayMs(this.retryCount));
    this.retryCount += 1;
  }

  private scheduleCacheWrite(): void {
    if (!this.isLoaded) return;
    clearTimeout(this.cacheTimer);
    // Storing a long list takes a while, so a longer one waits longer for further changes.
    const delayMs = Math.min(this.state.records?.length ?? 0, MAX_CACHE_DELAY_MS);
    this.cacheTimer = setTimeout(() => {
      const { cache, local } = this.context;
      const records = local
        .listStored(this.collection)
        .filter(({ record, problem }) => record ?? problem);
      const content = { records, cursor: this.cursor, omittedCount: this.state.omittedCount };
      void cache.writeCollection(this.collection, content, this.hasUncachedChanges);
      this.hasUncachedChanges = false;
    }, delayMs);
  }
}
