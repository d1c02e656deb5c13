import { ACCOUNT_COLLECTIONS } from '@/domain/records/collections';
import { RECEIPTS_PATH, RETENTION_MS } from '@/domain/records/retention';
import { Timestamp, type Firestore } from 'firebase-admin/firestore';

/** Deletes the tombstones and receipts that no device can still need. */
export async function purgeExpired(db: Firestore, nowMs: number): Promise<void> {
  const cutoff = Timestamp.fromMillis(nowMs - RETENTION_MS);
  const writer = db.bulkWriter();
  for (const { name } of ACCOUNT_COLLECTIONS) {
    const tombstones = await db
      .collectionGroup(name)
      .where('deleted', '==', true)
      .where('syncedAt', '<', cutoff)
      .get();
    // Recursive, because a device that had not heard of the deletion may have written under it.
    for (const { ref } of tombstones.docs) await db.recursiveDelete(ref, writer);
  }

  const receipts = db
    .collectionGroup(RECEIPTS_PATH)
    .where('syncedAt', '<', cutoff)
    .select()
    .limit(5000);
  for (let page = await receipts.get(); !page.empty; page = await receipts.get()) {
    const deletions = page.docs.map(({ ref }) => writer.delete(ref));
    await Promise.all([...deletions, writer.flush()]);
  }
  await writer.close();
}
