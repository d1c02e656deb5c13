import type {
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  Transaction,
} from 'firebase-admin/firestore';
import * as v from 'valibot';
import { storedFields } from '../../src/domain/records/changes';
import { getCollectionPath } from '../../src/domain/records/collections';
import type { Change, Identified, CollectionDefinition } from '../../src/types/records.types';

function recordOf<Item extends Identified>(
  collection: CollectionDefinition<Item>,
  snapshot: DocumentSnapshot,
): Item[] {
  if (!snapshot.exists) return [];
  const parsed = v.safeParse(collection.schema, { ...snapshot.data(), id: snapshot.id });
  return parsed.success ? [parsed.output] : [];
}

/** One user's collections, as the server reads them. A document that fails its schema is left out. */
export class UserRecords {
  constructor(
    private readonly db: Firestore,
    readonly userId: string,
    private readonly transaction?: Transaction,
  ) {}

  async one<Item extends Identified>(
    collection: CollectionDefinition<Item>,
    id: string,
  ): Promise<Item | undefined> {
    const document = this.document(collection, id);
    return recordOf(collection, await (this.transaction?.get(document) ?? document.get()))[0];
  }

  async all<Item extends Identified>(collection: CollectionDefinition<Item>): Promise<Item[]> {
    const reference = this.db.collection(getCollectionPath(this.userId, collection));
    const { docs } = await (this.transaction?.get(reference) ?? reference.get());
    return docs.flatMap((snapshot) => recordOf(collection, snapshot));
  }

  /** Writes the changes only if nothing that `decide` read has changed; otherwise asks again. */
  transact<Result>(
    decide: (records: UserRecords) => Promise<{ changes: Change[]; result: Result }>,
  ): Promise<Result> {
    return this.db.runTransaction(async (transaction) => {
      const { changes, result } = await decide(new UserRecords(this.db, this.userId, transaction));
      for (const change of changes) this.write(transaction, change);
      return result;
    });
  }

  private write(transaction: Transaction, change: Change): void {
    const document = this.document(change, change.id);
    if (change.action === 'remove') transaction.delete(document);
    else if (change.action === 'patch') transaction.update(document, change.fields);
    else transaction.set(document, storedFields(change.record));
  }

  private document(collection: { path: string }, id: string): DocumentReference {
    return this.db.collection(getCollectionPath(this.userId, collection)).doc(id);
  }
}
