import { createDocumentWrites, parseDocument } from '../../src/domain/records/storedFormat';
import type {
  Database,
  DocumentObserver,
  DocumentWrite,
  ListenTarget,
  RawDocument,
} from '../../src/types/database.types';
import type { Change, CollectionDefinition, Identified } from '../../src/types/records.types';
import { allowsWrite } from './fakeRules';

export function createFirestoreError(code: string) {
  return Object.assign(new Error(code), { code });
}

function matchesTarget(target: ListenTarget, { id, syncedAt }: RawDocument) {
  return 'id' in target ? id === target.id : syncedAt > target.syncedAfter;
}

/** One account's documents in memory. It denies what the security rules deny. */
export class FakeServer {
  /** Documents delivered, as Firestore bills them: a request or a listener counts at least one. */
  readCount = 0;
  private readonly documentsByPath = new Map<string, Map<string, RawDocument>>();
  private readonly listeners = new Map<DocumentObserver, ListenTarget>();

  constructor(private readonly getTime = () => Date.now()) {}

  listDocuments(path: string): RawDocument[] {
    return [...(this.documentsByPath.get(path)?.values() ?? [])];
  }

  findDocument({ path, id }: { path: string; id: string }) {
    return this.documentsByPath.get(path)?.get(id);
  }

  listRecords<Item extends Identified>(collection: CollectionDefinition<Item>): Item[] {
    return this.listDocuments(collection.path)
      .filter(({ id }) => !collection.onlyId || id === collection.onlyId)
      .flatMap((document) => parseDocument(collection, document).record ?? []);
  }

  /** Writes as the server does, which the rules do not limit. */
  seedRecords(changes: readonly Change[]) {
    const getNextRevision = (change: Change) =>
      Number(this.findDocument(change)?.fields.revision ?? 0) + 1;
    this.storeDocuments(
      changes.flatMap((change) =>
        createDocumentWrites(change, change.record, getNextRevision(change)),
      ),
    );
  }

  storeDocuments(
    writes: readonly DocumentWrite[],
    { syncedAt }: { syncedAt?: number } = { syncedAt: this.getTime() },
  ) {
    for (const { path, id, fields } of writes) {
      if (!this.documentsByPath.has(path)) this.documentsByPath.set(path, new Map());
      this.documentsByPath.get(path).set(id, { id, fields, syncedAt });
    }
    for (const [observer, target] of [...this.listeners]) {
      const changed = writes
        .filter(({ path }) => path === target.path)
        .map((write) => this.findDocument(write));
      const matching = changed.filter((document) => matchesTarget(target, document));
      if (matching.length > 0) observer.onDocuments(matching);
    }
  }

  /** Removes a document without a tombstone, and without telling a listener. */
  purgeDocument({ path, id }: { path: string; id: string }) {
    this.documentsByPath.get(path)?.delete(id);
  }

  clearDocuments() {
    this.documentsByPath.clear();
  }

  createDatabase(): Database {
    const countReads = (documents: RawDocument[]) => {
      this.readCount += Math.max(1, documents.length);
      return documents;
    };
    return {
      readDocument: async (address) => countReads([this.findDocument(address)])[0],
      readPage: async ({ path, afterId = '', pageSize }) => {
        const following = this.listDocuments(path).filter(({ id }) => id > afterId);
        return countReads(
          following.sort((first, second) => (first.id < second.id ? -1 : 1)).slice(0, pageSize),
        );
      },
      commitWrites: async (writes) => {
        const hasDeletedParent = writes.some(
          ({ fields: { parent } }) =>
            parent && (this.findDocument(parent)?.fields ?? { deleted: true }).deleted,
        );
        if (
          hasDeletedParent ||
          !writes.every((write) => allowsWrite(write, this.findDocument(write)?.fields))
        ) {
          throw createFirestoreError('permission-denied');
        }
        this.storeDocuments(writes);
      },
      addListener: (target, observer) => {
        this.listeners.set(observer, target);
        void Promise.resolve().then(() => {
          const documents = this.listDocuments(target.path).filter((document) =>
            matchesTarget(target, document),
          );
          if (this.listeners.has(observer)) observer.onDocuments(countReads(documents));
        });
        return () => this.listeners.delete(observer);
      },
      closeStream: () => undefined,
      upgradeAccount: async () => undefined,
    };
  }
}
