import { combineEdits, getRootKey } from '../../domain/records/pendingChanges';
import type { DocumentAddress } from '../../types/database.types';
import type { Change } from '../../types/records.types';
import type { PendingWrite, WriteOutcome } from '../../types/writes.types';
import type { WriteLog } from './writeLog';

const EDIT_PAUSE_MS = 700;
/** Someone who never pauses is still saved. */
const MAX_EDIT_DELAY_MS = 5000;
/** Longer than `EDIT_PAUSE_MS`, so that no tab sends an edit that its own tab may still replace. */
const ADOPTION_DELAY_MS = 2000;

export interface QueueEntry {
  write: PendingWrite;
  /** The `performance.now()` from which it may be sent. */
  sendAt: number;
  /** The latest `sendAt` that further keystrokes can cause. */
  deadline?: number;
  /** Read from the device: another tab wrote it, or an earlier run. */
  isAdopted?: boolean;
  /** Its form is still open, so the records do not show it yet. */
  isHidden?: boolean;
  isOverdue?: boolean;
  isSending?: boolean;
  retryCount?: number;
  /** A request may have reached the server, so its content must not change. */
  wasSent?: boolean;
  isMemoryOnly?: boolean;
  /** Resolves when the device has stored it, or failed to. */
  storing?: Promise<void>;
  /** Edits that it replaces, whose rows stay until its own is stored. */
  replacedIds?: string[];
  /** Refused edits that were removed with the records that it deleted. */
  discardedEdits?: Change[];
  onOutcome?: (outcome: WriteOutcome) => void;
}

function writesRecord({ write }: QueueEntry, { path, id }: DocumentAddress): boolean {
  return write.changes.some((change) => change.path === path && change.id === id);
}

/** The writes that the server has not confirmed, in order, in memory and on the device. */
export class WriteQueue {
  entries: readonly QueueEntry[] = [];

  constructor(
    private readonly log: WriteLog,
    private readonly createId: () => string,
    private readonly onChange: (write: PendingWrite) => void,
  ) {}

  async loadEntries(): Promise<void> {
    const writes = await this.log.readWrites();
    const replacedIds = new Set(writes.flatMap((write) => write.replacedIds ?? []));
    for (const write of writes) {
      if (replacedIds.has(write.id)) void this.log.removeWrite(write.id);
      else this.adoptWrite(write);
    }
  }

  /** Follows what another tab did to the write `id`. */
  async reloadEntry(id: string): Promise<void> {
    const write = await this.log.readWrite(id);
    const entry = this.findEntry(id);
    if (!entry) {
      if (write) this.adoptWrite(write);
    } else if (write) {
      entry.write = write;
      this.onChange(write);
      if (write.refusal && !entry.isHidden)
        entry.onOutcome?.({ status: 'refused', refusal: write.refusal });
    } else if (entry.isAdopted || entry.write.refusal) {
      // This tab's own waiting write stays until its receipt shows what became of it.
      this.removeEntry(entry);
    }
  }

  findEntry(id: string): QueueEntry | undefined {
    return this.entries.find(({ write }) => write.id === id);
  }

  findLastEntry(address: DocumentAddress): QueueEntry | undefined {
    return this.entries.findLast((entry) => writesRecord(entry, address));
  }

  addWrite(
    changes: readonly Change[],
    options: Pick<QueueEntry, 'isHidden' | 'onOutcome'>,
  ): QueueEntry {
    const write = { id: this.createId(), sequence: this.getNextSequence(), changes: [...changes] };
    return this.insertEntry({ write, sendAt: 0, ...options });
  }

  /** Queues a keystroke. It joins the record's last edit, unless that may have reached the server. */
  addEdit(change: Change): QueueEntry {
    const now = performance.now();
    const previous = this.findLastEntry(change);
    const isUnsent = previous && !previous.isAdopted && !previous.wasSent && now < previous.sendAt;
    const deadline = (isUnsent ? previous.deadline : undefined) ?? now + MAX_EDIT_DELAY_MS;
    const timing = { sendAt: Math.min(now + EDIT_PAUSE_MS, deadline), deadline };
    if (previous?.write.isEdit && (isUnsent || previous.write.refusal)) {
      return this.replaceEdits([previous], [change], timing);
    }
    const write = {
      id: this.createId(),
      sequence: this.getNextSequence(),
      changes: [change],
      isEdit: true,
    };
    return this.insertEntry({ write, ...timing });
  }

  /**
   * Joins a refused edit with the unsent edits that were typed on top of it, which may have mended
   * it and cannot be applied without it. Returns false if there are none.
   */
  joinLaterEdits(refused: QueueEntry): boolean {
    const [change] = refused.write.changes;
    if (!refused.write.isEdit || !change) return false;
    const laterEdits = this.entries
      .slice(this.entries.indexOf(refused) + 1)
      .filter((entry) => entry.write.isEdit && writesRecord(entry, change));
    if (laterEdits.length > 0) this.replaceEdits([refused, ...laterEdits], [], { sendAt: 0 });
    return laterEdits.length > 0;
  }

  /** The refused edits of the record that `change` writes, and of the records under it. */
  findRefusedEdits({ path, id }: Change): QueueEntry[] {
    const isAffected = (edit: Change): boolean =>
      `${edit.path}/${edit.id}/`.startsWith(`${path}/${id}/`);
    return this.entries.filter(
      ({ write }) => write.isEdit && write.refusal && write.changes.some(isAffected),
    );
  }

  /** The waiting entries that no earlier waiting entry shares a record with. */
  listUnblocked(): QueueEntry[] {
    const usedKeys = new Set<string>();
    return this.entries.filter(({ write }) => {
      if (write.refusal) return false;
      const keys = write.changes.map(getRootKey);
      const isBlocked = keys.some((key) => usedKeys.has(key));
      for (const key of keys) usedKeys.add(key);
      return !isBlocked;
    });
  }

  updateEntry(entry: QueueEntry, fields: Partial<PendingWrite>): void {
    entry.write = { ...entry.write, ...fields };
    entry.storing = this.storeEntry(entry);
    this.onChange(entry.write);
  }

  revealEntry(entry: QueueEntry): void {
    entry.isHidden = false;
    entry.isOverdue = true;
    this.onChange(entry.write);
  }

  removeEntry(entry: QueueEntry): void {
    this.entries = this.entries.filter((other) => other !== entry);
    for (const id of [...(entry.replacedIds ?? []), entry.write.id]) void this.log.removeWrite(id);
    this.onChange(entry.write);
  }

  /** Removes a saved entry, and the refused edits of the records that it deleted. */
  confirmEntry(entry: QueueEntry): void {
    const deletions = entry.write.changes.filter(({ action }) => action === 'delete');
    const edits = [...new Set(deletions.flatMap((change) => this.findRefusedEdits(change)))];
    entry.discardedEdits = edits.flatMap(({ write }) => write.changes);
    for (const removed of [...edits, entry]) this.removeEntry(removed);
  }

  private getNextSequence(): number {
    return (this.entries.at(-1)?.write.sequence ?? 0) + 1;
  }

  private adoptWrite(write: PendingWrite): void {
    if (this.findEntry(write.id)) return;
    this.insertEntry({ write, sendAt: performance.now() + ADOPTION_DELAY_MS, isAdopted: true });
  }

  // The result has a new id, because a receipt must stand for one content.
  private replaceEdits(
    [first, ...rest]: [QueueEntry, ...QueueEntry[]],
    newChanges: Change[],
    timing: Pick<QueueEntry, 'sendAt' | 'deadline'>,
  ): QueueEntry {
    const replaced = [first, ...rest];
    const change = [...replaced.flatMap(({ write }) => write.changes), ...newChanges].reduce(
      combineEdits,
    );
    const replacedIds = replaced.flatMap((entry) => [...(entry.replacedIds ?? []), entry.write.id]);
    this.entries = this.entries.filter((entry) => !replaced.includes(entry));
    const write = {
      ...first.write,
      id: this.createId(),
      changes: [change],
      replacedIds: [...replacedIds],
      refusal: undefined,
    };
    return this.insertEntry({ write, replacedIds, isMemoryOnly: first.isMemoryOnly, ...timing });
  }

  private insertEntry(entry: QueueEntry): QueueEntry {
    // The id breaks a tie, so that every tab sends in the same order.
    this.entries = [...this.entries, entry].sort(
      ({ write: first }, { write: second }) =>
        first.sequence - second.sequence || (first.id < second.id ? -1 : 1),
    );
    if (!entry.isAdopted) entry.storing = this.storeEntry(entry);
    this.onChange(entry.write);
    return entry;
  }

  private async storeEntry(entry: QueueEntry): Promise<void> {
    const isMemoryOnly = !(await this.log.storeWrite(entry.write));
    if (!isMemoryOnly)
      for (const id of entry.replacedIds?.splice(0) ?? []) void this.log.removeWrite(id);
    if (isMemoryOnly === Boolean(entry.isMemoryOnly)) return;
    entry.isMemoryOnly = isMemoryOnly;
    this.onChange(entry.write);
  }
}
