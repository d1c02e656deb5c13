import { applyPendingWrite } from '../../domain/records/pendingChanges';
import type { DocumentAddress } from '../../types/database.types';
import type { CollectionDefinition, Identified, StoredRecord } from '../../types/records.types';
import type { PendingWrite } from '../../types/writes.types';
import { sameJson } from '../../utils/sameJson';

interface Options {
  getVisibleWrites: () => PendingWrite[];
  onChange: (path: string, changed: StoredRecord[]) => void;
}

/** The newest confirmed revision of every record that this process has seen. */
export class LocalStore {
  private readonly recordsByPath = new Map<string, Map<string, StoredRecord>>();

  constructor(private readonly options: Options) {}

  findStored = ({ path, id }: DocumentAddress): StoredRecord | undefined =>
    this.recordsByPath.get(path)?.get(id);

  listStored({ path, onlyId }: CollectionDefinition): StoredRecord[] {
    if (!onlyId) return [...(this.recordsByPath.get(path)?.values() ?? [])];
    const stored = this.findStored({ path, id: onlyId });
    return stored ? [stored] : [];
  }

  /** The records as the user sees them: confirmed, with the waiting writes applied. */
  listRecords<Item extends Identified>(
    collection: CollectionDefinition<Item>,
    writes = this.options.getVisibleWrites(),
  ): Item[] {
    const { path, onlyId } = collection;
    const recordsById = new Map(this.listStored(collection).map(({ id, record }) => [id, record]));
    for (const write of writes) applyPendingWrite(recordsById, path, write);
    const records = onlyId ? [recordsById.get(onlyId)] : [...recordsById.values()];
    // Every record at a path was parsed by, or built for, that path's schema.
    return records.filter((record) => record !== undefined) as Item[];
  }

  /** Responses arrive in any order, so a lower revision never replaces a higher one. */
  mergeRecords(path: string, records: readonly StoredRecord[]): void {
    this.setRecords(
      path,
      records.filter(
        ({ id, revision }) => revision >= (this.findStored({ path, id })?.revision ?? 0),
      ),
    );
  }

  /** Replaces the collection with the result of `read`, except for records that changed meanwhile. */
  async replaceRecords(
    collection: CollectionDefinition,
    read: () => Promise<StoredRecord[]>,
  ): Promise<void> {
    const { path } = collection;
    const before = this.listStored(collection);
    const records = await read();
    const recordsById = new Map(records.map((record) => [record.id, record]));
    const replacements = before
      .filter((stored) => this.findStored({ path, id: stored.id }) === stored)
      .map(({ id }) => recordsById.get(id) ?? { id, revision: 0 });
    this.setRecords(path, replacements);
    this.mergeRecords(path, records);
  }

  private setRecords(path: string, records: readonly StoredRecord[]): void {
    const recordsById = this.recordsByPath.get(path) ?? new Map<string, StoredRecord>();
    this.recordsByPath.set(path, recordsById);
    // An unchanged record keeps its identity, so that nothing is rendered again.
    const changed = records.filter((record) => !sameJson(recordsById.get(record.id), record));
    for (const record of changed) recordsById.set(record.id, record);
    if (changed.length > 0) this.options.onChange(path, changed);
  }
}
