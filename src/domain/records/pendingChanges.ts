import type { Change, Identified } from '../../types/records.types';
import type { PendingWrite } from '../../types/writes.types';
import { getCollectionAt, getDerivedRecord, getParentAddress } from './collections';
import { mergeWithAnswers } from './merge';
import { findBase } from './planWrite';

function applyChange(
  theirs: Identified | undefined,
  change: Change,
  answers?: PendingWrite['answers'],
): Identified | undefined {
  const { path, record: mine } = change;
  const base = findBase(change, theirs);
  if (!mine) return undefined;
  if (!theirs) return base ? undefined : mine;
  return mergeWithAnswers({ base, mine, theirs }, answers, getCollectionAt(path)).merged;
}

/** Changes `recordsById`, the records at `path`, to what they will be once `write` is applied. */
export function applyPendingWrite(
  recordsById: Map<string, Identified | undefined>,
  path: string,
  write: PendingWrite,
): void {
  if (write.refusal && !write.isEdit) return;
  for (const change of write.changes) {
    if (change.path === path) {
      recordsById.set(change.id, applyChange(recordsById.get(change.id), change, write.answers));
    } else if (!write.isEdit && getDerivedRecord(change.path)?.path === path) {
      // A keystroke leaves the derived list alone, so that the list is not rendered again.
      recordsById.set(change.id, getDerivedRecord(change.path, change.record)?.record);
    }
  }
}

/** One change with the effect of two successive edits to a record. */
export function combineEdits(first: Change, second: Change): Change {
  const record = applyChange(first.record, second);
  return record && first.action !== 'delete' ? { ...first, record } : second;
}

/** The top-level record that a change writes, or writes under. Writes that share one keep their order. */
export function getRootKey(change: Change): string {
  const { path, id } = getParentAddress(change) ?? change;
  return `${path}/${id}`;
}

export function isAutomaticWrite({ changes }: PendingWrite): boolean {
  return changes.every(({ path }) => getCollectionAt(path).isAutomatic);
}
