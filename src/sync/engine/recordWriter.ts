import { collections, getCollectionAt } from '../../domain/records/collections';
import { needsExpansion } from '../../domain/records/expandChanges';
import { invertChanges } from '../../domain/records/invertChanges';
import { addKnownState } from '../../domain/records/laterWriting';
import { planWrite } from '../../domain/records/planWrite';
import type { Change } from '../../types/records.types';
import type { SaveResult, WriteOutcome } from '../../types/writes.types';
import type { LocalStore } from './localStore';
import type { SubscriptionPool } from './subscriptionPool';
import type { QueueEntry, WriteQueue } from './writeQueue';

export interface SaveOptions {
  /** How long to wait for the server before the records show the changes as waiting. */
  timeoutMs?: number;
  /** Ends that wait early. It never withdraws the write. */
  signal?: AbortSignal;
  onQueued?: () => void;
}

/** Turns saves, keystrokes and Undo into queue entries. */
export class RecordWriter {
  /** An entry is kept for as long as an Undo action holds the list that it was made from. */
  private readonly entriesByChanges = new WeakMap<readonly Change[], QueueEntry>();

  constructor(
    private readonly queue: WriteQueue,
    private readonly local: LocalStore,
    private readonly subscriptions: SubscriptionPool,
  ) {}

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
    const cursor = this.subscriptions.getCursor(collections.applications);
    const entry = this.queue.addWrite(
      changes.map((change) =>
        addKnownState(this.rebaseDeletion(change), cursor, (collection) =>
          this.local.listRecords(collection),
        ),
      ),
      { isHidden: timeoutMs > 0, onOutcome },
    );
    this.entriesByChanges.set(changes, entry);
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

  /** Reverses the call of `saveChanges` that was given `changes`, with all that they expanded to. */
  undoChanges(changes: readonly Change[]): void {
    const entry = this.entriesByChanges.get(changes);
    if (!entry) return;
    this.entriesByChanges.delete(changes);
    const { write, discardedEdits = [] } = entry;
    if (write.refusal || needsExpansion(write.changes)) {
      // The server has none of it, so withdrawing it has the same result as saving and undoing it.
      this.queue.removeEntry(entry);
      return entry.onOutcome?.({ status: 'saved' });
    }
    void this.saveChanges(invertChanges(write.changes));
    for (const edit of discardedEdits) this.saveEdit(edit);
  }

  /** The server will have a record's waiting edits by the time of its delete, and never its refused ones. */
  private rebaseDeletion(change: Change): Change {
    if (change.action !== 'delete') return change;
    const lastWrite = this.queue.findLastEntry(change)?.write;
    if (!lastWrite?.isEdit) return change;
    const scope = { ...getCollectionAt(change.path), onlyId: change.id };
    const [base = change.base] = this.local.listRecords(scope, lastWrite.refusal ? [] : undefined);
    return { ...change, base };
  }
}
