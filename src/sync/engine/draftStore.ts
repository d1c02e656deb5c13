import * as v from 'valibot';
import {
  getKeyPrefix,
  readRow,
  readRows,
  type KeyValueStorage,
} from '../../services/storage/deviceRows';
import type { OfflineCache } from '../../services/storage/offlineCache';
import { sameJson } from '../../utils/sameJson';

const draftRowSchema = v.object({ key: v.string(), sequence: v.number(), content: v.unknown() });
type DraftRow = v.InferOutput<typeof draftRowSchema>;

/** Text that was typed and not submitted. Each tab writes its own rows, so none erases another's. */
export class DraftStore {
  private readonly prefix: string;
  private rows = new Map<string, DraftRow>();
  /** By draft key, the row of another tab or an earlier run that this tab has read. */
  private readonly adoptedRows = new Map<string, [name: string, row: DraftRow]>();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly cache: OfflineCache,
    userId: string,
    private readonly tabId: string,
  ) {
    this.prefix = getKeyPrefix(userId, 'draft');
  }

  async loadDrafts(): Promise<void> {
    this.rows = await readRows(this.storage, this.prefix, draftRowSchema);
  }

  async handleStorageChange(storageKey: string): Promise<void> {
    if (!storageKey.startsWith(this.prefix)) return;
    const name = storageKey.slice(this.prefix.length);
    const row = await readRow(this.storage, storageKey, draftRowSchema);
    if (row) this.rows.set(name, row);
    else this.rows.delete(name);
  }

  hasDrafts(): boolean {
    return this.rows.size > 0;
  }

  /** This tab's draft for `key`, or else the latest of any tab. */
  readDraft(key: string): unknown {
    const ownRow = this.rows.get(this.getOwnName(key));
    if (ownRow) return ownRow.content;
    const [latest] = [...this.rows]
      .filter(([, row]) => row.key === key)
      .sort(([, first], [, second]) => second.sequence - first.sequence);
    if (latest) this.adoptedRows.set(key, latest);
    return latest?.[1].content;
  }

  /** Resolves false if the device had no room. */
  async writeDraft(key: string, content: unknown): Promise<boolean> {
    // A copy of another tab's unchanged draft would be offered again after that tab has saved it.
    const [adoptedName = ''] = this.adoptedRows.get(key) ?? [];
    if (sameJson(this.rows.get(adoptedName)?.content, content)) return true;
    const sequence = Math.max(0, ...Array.from(this.rows.values(), (row) => row.sequence)) + 1;
    const isStored = await this.setRow(this.getOwnName(key), { key, sequence, content });
    if (isStored) this.removeAdoptedRow(key);
    return isStored;
  }

  removeDraft(key: string): void {
    const name = this.getOwnName(key);
    if (this.rows.has(name)) void this.setRow(name, undefined);
    this.removeAdoptedRow(key);
  }

  /** Every tab's drafts whose key has one of `recordIds` as a segment, such as `note:ID:new`. */
  findRecordDrafts(recordIds: ReadonlySet<string>): Map<string, DraftRow> {
    return new Map(
      [...this.rows].filter(([, { key }]) => key.split(/[:/]/).some((part) => recordIds.has(part))),
    );
  }

  removeRecordDrafts(recordIds: ReadonlySet<string>): void {
    for (const name of this.findRecordDrafts(recordIds).keys()) void this.setRow(name, undefined);
  }

  private getOwnName(key: string): string {
    return `${key}:${this.tabId}`;
  }

  // A row that its tab has changed since holds text that this tab never saw.
  private removeAdoptedRow(key: string): void {
    const [name, row] = this.adoptedRows.get(key) ?? [];
    this.adoptedRows.delete(key);
    if (name && this.rows.get(name)?.sequence === row?.sequence) void this.setRow(name, undefined);
  }

  private setRow(name: string, row: DraftRow | undefined): Promise<boolean> {
    if (row) this.rows.set(name, row);
    else this.rows.delete(name);
    return this.cache.writePriorityRow(this.prefix + name, row);
  }
}
