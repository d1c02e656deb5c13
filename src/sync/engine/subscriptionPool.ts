import { getCollectionKey } from '../../domain/records/collections';
import type { Change, CollectionDefinition, CollectionState } from '../../types/records.types';
import { Subscription, type SubscriptionContext } from './subscription';

/** A listener outlives its screen by this long, so that going back and forth costs no reads. */
const IDLE_TIMEOUT_MS = 60_000;

interface PoolEntry {
  subscription: Subscription;
  readerCount: number;
  isActive: boolean;
  idleTimer?: ReturnType<typeof setTimeout>;
}

/** One subscription for each collection, shared by its readers. */
export class SubscriptionPool {
  private readonly entries = new Map<string, PoolEntry>();

  constructor(private readonly context: SubscriptionContext) {}

  /** Keeps `collection` current until the returned function is called. Top-level lists stay on. */
  subscribe(collection: CollectionDefinition): () => void {
    const key = getCollectionKey(collection);
    const entry = this.entries.get(key) ?? {
      subscription: new Subscription(collection, this.context),
      readerCount: 0,
      isActive: false,
    };
    this.entries.set(key, entry);
    entry.readerCount += 1;
    clearTimeout(entry.idleTimer);
    if (!entry.isActive) {
      entry.isActive = true;
      entry.subscription.start();
    }
    return () => {
      entry.readerCount -= 1;
      if (entry.readerCount > 0 || !(collection.parent ?? collection.isReadById)) return;
      entry.idleTimer = setTimeout(() => {
        entry.isActive = false;
        entry.subscription.stop();
        entry.subscription.publishState({ isLive: false, hasFailed: false });
      }, IDLE_TIMEOUT_MS);
    };
  }

  getState(collection: CollectionDefinition): CollectionState {
    return this.entries.get(getCollectionKey(collection))?.subscription.state ?? {};
  }

  getCursor(collection: CollectionDefinition): number | undefined {
    return this.entries.get(getCollectionKey(collection))?.subscription.cursor;
  }

  /** The subscriptions, active or not, that hold any of the records `ids` at `path`. */
  findAffected(path: string, ids: readonly string[]): Subscription[] {
    const keys = [path, ...ids.map((id) => `${path}/${id}`)];
    return keys.flatMap((key) => this.entries.get(key)?.subscription ?? []);
  }

  /**
   * Returns the function that restarts them. A listener reprocesses its whole result after every
   * batch, which makes a long save quadratic.
   */
  pauseListeners(changes: readonly Change[]): () => void {
    const paths = new Set(changes.map(({ path }) => path));
    const paused = this.listActive().filter(
      ({ collection, state }) => paths.has(collection.path) && state.isLive,
    );
    for (const subscription of paused) subscription.stop();
    return () => {
      for (const subscription of this.listActive())
        if (paused.includes(subscription)) subscription.start();
    };
  }

  listActive(): Subscription[] {
    return [...this.entries.values()]
      .filter(({ isActive }) => isActive)
      .map(({ subscription }) => subscription);
  }
}
