import { collections, getCollectionPath } from '@/domain/records/collections';
import { createDocumentWrites, parseDocument } from '@/domain/records/storedFormat';
import type { Account } from '@/types/account.types';
import type { DocumentAddress, DocumentWrite, RawDocument } from '@/types/database.types';
import type { Change, CollectionDefinition, Identified } from '@/types/records.types';
import type {
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  Timestamp,
  Transaction,
} from 'firebase-admin/firestore';
import { FieldValue } from 'firebase-admin/firestore';

export function toRawDocument(snapshot: DocumentSnapshot): RawDocument {
  const { syncedAt, ...fields } = snapshot.data() ?? {};
  return { id: snapshot.id, fields, syncedAt: (syncedAt as Timestamp | undefined)?.toMillis() };
}

type Readable<Item extends Identified> = Pick<
  CollectionDefinition<Item>,
  'path' | 'schema' | 'migrate'
>;

/** One user's collections, as the server reads them. A deleted or unreadable record is left out. */
export class UserRecords {
  constructor(
    private readonly db: Firestore,
    readonly userId: string,
    private readonly transaction?: Transaction,
  ) {}

  async readRecord<Item extends Identified>(
    collection: Readable<Item>,
    id: string,
  ): Promise<Item | undefined> {
    const reference = this.getReference({ path: collection.path, id });
    const snapshot = await (this.transaction?.get(reference) ?? reference.get());
    return snapshot.exists ? parseDocument(collection, toRawDocument(snapshot)).record : undefined;
  }

  readAccount(): Promise<Account | undefined> {
    return this.readRecord(collections.account(this.userId), this.userId);
  }

  async readCollection<Item extends Identified>(collection: Readable<Item>): Promise<Item[]> {
    const reference = this.db.collection(getCollectionPath(this.userId, collection));
    const { docs } = await (this.transaction?.get(reference) ?? reference.get());
    return docs.flatMap(
      (snapshot) => parseDocument(collection, toRawDocument(snapshot)).record ?? [],
    );
  }

  /**
   * Writes the changes only if nothing that `decide` read has changed; otherwise calls it again.
   * The transaction makes a merge unnecessary, so each change replaces its record.
   */
  transact<Result>(
    decide: (records: UserRecords) => Promise<{ changes: Change[]; result: Result }>,
  ): Promise<Result> {
    return this.db.runTransaction(async (transaction) => {
      const records = new UserRecords(this.db, this.userId, transaction);
      const { changes, result } = await decide(records);
      for (const write of await records.planWrites(changes)) {
        transaction.set(this.getReference(write), {
          ...write.fields,
          syncedAt: FieldValue.serverTimestamp(),
        });
      }
      return result;
    });
  }

  getReference({ path, id }: DocumentAddress): DocumentReference {
    return this.db.collection(getCollectionPath(this.userId, { path })).doc(id);
  }

  /** The documents that store `changes`, each with its next revision. */
  async planWrites(changes: readonly Change[]): Promise<DocumentWrite[]> {
    if (changes.length === 0) return [];
    const references = changes.map((change) => this.getReference(change));
    const snapshots = await (this.transaction ?? this.db).getAll(...references, {
      fieldMask: ['revision'],
    });
    return changes.flatMap((change, index) =>
      createDocumentWrites(
        change,
        change.record,
        Number(snapshots[index]?.get('revision') ?? 0) + 1,
      ),
    );
  }
}
