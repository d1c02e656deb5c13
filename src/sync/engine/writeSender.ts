import { needsExpansion } from '../../domain/records/expandChanges';
import { isAutomaticWrite } from '../../domain/records/pendingChanges';
import type { ErrorLogger } from '../../types/database.types';
import type { Change } from '../../types/records.types';
import type { PendingWrite, WriteOutcome } from '../../types/writes.types';
import type { ConnectionMonitor } from './connectionMonitor';
import { getRetryDelayMs } from './retryDelay';
import type { QueueEntry, WriteQueue } from './writeQueue';

export const MAX_CONCURRENT_WRITES = 4;

interface Options {
  queue: WriteQueue;
  connection: ConnectionMonitor;
  expandChanges: (changes: readonly Change[]) => Promise<Change[]>;
  sendWrite: (write: PendingWrite, isRetry: boolean) => Promise<WriteOutcome>;
  logError: ErrorLogger;
}

/** Sends the queue's entries, whichever screen is open, until each is saved or refused. */
export class WriteSender {
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: Options) {}

  /** Call whenever the queue or the connection changes. */
  sendDueEntries(): void {
    const { queue, connection } = this.options;
    clearTimeout(this.timer);
    if (connection.isOffline) return;

    const now = performance.now();
    const idleEntries = queue.listUnblocked().filter(({ isSending }) => !isSending);
    const freeCount =
      MAX_CONCURRENT_WRITES - queue.entries.filter(({ isSending }) => isSending).length;
    const dueEntries = idleEntries.filter(({ sendAt }) => sendAt <= now);
    for (const entry of dueEntries.slice(0, freeCount)) void this.sendEntry(entry);

    const delays = idleEntries.map(({ sendAt }) => sendAt - now).filter((delayMs) => delayMs > 0);
    if (delays.length > 0)
      this.timer = setTimeout(() => this.sendDueEntries(), Math.ceil(Math.min(...delays)));
  }

  /** Ends the pause that this tab's edits wait for. */
  flushEdits(): void {
    for (const entry of this.options.queue.entries) if (!entry.isAdopted) entry.sendAt = 0;
    this.sendDueEntries();
  }

  private async sendEntry(entry: QueueEntry): Promise<void> {
    const { connection, sendWrite } = this.options;
    entry.isSending = true;
    entry.wasSent = true;
    try {
      await entry.storing;
      if (await this.isStillWaiting(entry)) {
        // An expanded entry is sent on the next pass, since its new records may have earlier writes.
        if (needsExpansion(entry.write.changes)) await this.expandEntry(entry);
        else this.handleOutcome(entry, await sendWrite(entry.write, Boolean(entry.retryCount)));
      }
    } catch (error) {
      if (!connection.isOffline) this.scheduleRetry(entry, error);
    }
    entry.isSending = false;
    this.sendDueEntries();
  }

  private async isStillWaiting(entry: QueueEntry): Promise<boolean> {
    const { queue } = this.options;
    // A tab that was frozen may not have heard that the entry was replaced.
    if (entry.isAdopted) await queue.reloadEntry(entry.write.id);
    return queue.entries.includes(entry) && !entry.write.refusal;
  }

  private async expandEntry(entry: QueueEntry): Promise<void> {
    const changes = await this.options.expandChanges(entry.write.changes);
    // Meanwhile the user may have undone it, or another tab expanded it.
    if ((await this.isStillWaiting(entry)) && needsExpansion(entry.write.changes))
      this.options.queue.updateEntry(entry, { changes });
  }

  private scheduleRetry(entry: QueueEntry, error: unknown): void {
    const { retryCount = 0, write } = entry;
    const delayMs = getRetryDelayMs(retryCount);
    this.options.logError(`The write ${write.id} failed, and is retried in ${delayMs} ms.`, error);
    entry.retryCount = retryCount + 1;
    entry.sendAt = performance.now() + delayMs;
    if (!entry.isHidden) this.options.queue.revealEntry(entry);
  }

  private handleOutcome(entry: QueueEntry, outcome: WriteOutcome): void {
    const { queue } = this.options;
    if (!queue.entries.includes(entry)) return;
    if (outcome.status === 'saved') queue.confirmEntry(entry);
    // The open form of a hidden entry still has its text, and shows the refusal itself.
    else if (entry.isHidden || isAutomaticWrite(entry.write)) queue.removeEntry(entry);
    else if (!queue.joinLaterEdits(entry)) queue.updateEntry(entry, { refusal: outcome.refusal });
    entry.onOutcome?.(outcome);
  }
}
