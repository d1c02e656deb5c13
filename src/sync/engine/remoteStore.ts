import { RECEIPTS_PATH } from '../../domain/records/retention';
import { parseDocument } from '../../domain/records/storedFormat';
import type {
  Database,
  DocumentAddress,
  DocumentWrite,
  RawDocument,
} from '../../types/database.types';
import type { CollectionDefinition, StoredRecord } from '../../types/records.types';
import { isRejection, type ConnectionMonitor } from './connectionMonitor';

const PAGE_SIZE = 500;
const SERVER_TIMEOUT_MS = 10_000;
/** A commit's timeout allows for an upload at 40 kbit/s. */
const MIN_UPLOAD_BYTES_PER_MS = 5;

/** The requests that the sync engine makes, each under the connection monitor. */
export class RemoteStore {
  /** The server's time minus `performance.now()`, or slightly less. */
  private clockOffset: Promise<number | undefined> | undefined;
  private accountUpgrade: Promise<void> | undefined;

  constructor(
    private readonly database: Database,
    private readonly connection: ConnectionMonitor,
    private readonly createId: () => string,
  ) {}

  /** Includes tombstones. */
  async readDocuments({ path, onlyId }: CollectionDefinition): Promise<RawDocument[]> {
    if (onlyId) {
      const address = { path, id: onlyId };
      const document = await this.connection.sendRequest(() => this.database.readDocument(address));
      return document ? [document] : [];
    }
    const documents: RawDocument[] = [];
    for (;;) {
      const request = { path, afterId: documents.at(-1)?.id, pageSize: PAGE_SIZE };
      const page = await this.connection.sendRequest(() => this.database.readPage(request));
      documents.push(...page);
      if (page.length < PAGE_SIZE) return documents;
    }
  }

  /** Includes tombstones, and revision 0 for an `onlyId` that does not exist. */
  async readCollection(collection: CollectionDefinition): Promise<StoredRecord[]> {
    const documents = await this.readDocuments(collection);
    if (collection.onlyId && documents.length === 0)
      return [{ id: collection.onlyId, revision: 0 }];
    return documents.map((document) => parseDocument(collection, document));
  }

  /**
   * Commits `writes` with the receipt for `writeId`. The rules deny a second commit, and one whose
   * `parent` has been deleted.
   */
  commitOnce(
    writeId: string,
    writes: readonly DocumentWrite[],
    parent?: DocumentAddress,
  ): Promise<void> {
    const receipt = { path: RECEIPTS_PATH, id: writeId, fields: parent ? { parent } : {} };
    const timeoutMs = SERVER_TIMEOUT_MS + JSON.stringify(writes).length / MIN_UPLOAD_BYTES_PER_MS;
    return this.connection.sendRequest(
      () => this.database.commitWrites([...writes, receipt]),
      timeoutMs,
    );
  }

  /** Resolves with the server time at which the write was applied, or undefined if it was not. */
  async readReceipt(writeId: string): Promise<number | undefined> {
    const address = { path: RECEIPTS_PATH, id: writeId };
    const receipt = await this.connection.sendRequest(
      () => this.database.readDocument(address),
      SERVER_TIMEOUT_MS,
    );
    return receipt?.syncedAt;
  }

  /** A lower bound of the server's time at the call, or undefined if the server denies writes. */
  async getServerTime(): Promise<number | undefined> {
    const calledAt = performance.now();
    this.clockOffset ??= this.measureClockOffset().catch((error: unknown) => {
      this.resetClock();
      if (isRejection(error)) return undefined;
      throw error;
    });
    const offset = await this.clockOffset;
    return offset === undefined ? undefined : Math.floor(calledAt + offset);
  }

  /** Call after a pause: `performance.now()` may stand still while a device sleeps. */
  resetClock(): void {
    this.clockOffset = undefined;
  }

  upgradeAccount(): Promise<void> {
    this.accountUpgrade ??= this.connection
      .sendRequest(() => this.database.upgradeAccount())
      .finally(() => (this.accountUpgrade = undefined));
    return this.accountUpgrade;
  }

  // The SDK exposes the server's time only as a written timestamp.
  private async measureClockOffset(): Promise<number | undefined> {
    const writeId = this.createId();
    await this.commitOnce(writeId, []);
    const acknowledgedAt = performance.now();
    const serverTime = await this.readReceipt(writeId);
    return serverTime === undefined ? undefined : serverTime - acknowledgedAt;
  }
}
