import type { ErrorLogger } from '../../types/database.types';
import type { PendingWrite, WriteOutcome } from '../../types/writes.types';
import type { ConnectionMonitor } from './connectionMonitor';
import type { QueueEntry, WriteQueue } from './writeQueue';

export const MAX_CONCURRENT_WRITES = 4;
const RETRY_DELAY_MS = 2000;

interface Options {
  queue: WriteQueue;
  connection: ConnectionMonitor;
  sendWrite: (write: PendingWrite) => Promise<WriteOutcome>;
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
    const { queue, connection, sendWrite, logError } = this.options;
    entry.isSending = true;
    entry.wasSent = true;
    try {
      await entry.storing;
      // A tab that was frozen may not have heard that the entry was replaced.
      if (entry.isAdopted) await queue.reloadEntry(entry.write.id);
      if (this.isWaiting(entry)) this.handleOutcome(entry, await sendWrite(entry.write));
    } catch (error) {
      if (!connection.isOffline) {
        logError(
          `The write ${entry.write.id} failed, and is retried in ${RETRY_DELAY_MS} ms.`,
          error,
        );
        entry.sendAt = performance.now() + RETRY_DELAY_MS;
      }
    }
    entry.isSending = false;
    this.sendDueEntries();
  }

  private isWaiting(entry: QueueEntry): boolean {
    return this.options.queue.entries.includes(entry) && !entry.write.refusal;
  }

  private handleOutcome(entry: QueueEntry, outcome: WriteOutcome): void {
    const { queue } = this.options;
    if (!queue.entries.includes(entry)) return;
    // The open form of a hidden entry still has its text, and shows the refusal itself.
    if (outcome.status === 'saved' || entry.isHidden) queue.removeEntry(entry);
    else if (!queue.joinLaterEdits(entry)) queue.updateEntry(entry, { refusal: outcome.refusal });
    entry.onOutcome?.(outcome);
  }
}
