import type { Evidence, EvidenceFields, EvidenceOf } from '../../types/evidence.types';
import type { Change } from '../../types/records.types';
import {
  createRecord,
  deleteRecord,
  insertRecord,
  replaceRecord,
  updateRecord,
} from '../records/changes';
import { collections } from '../records/collections';
import { isNamedKind, type EvidenceEntry } from './evidenceForm';
import { listItemsOfKind } from './ordering';

export function listAchievements(
  experienceId: string,
  evidence: readonly Evidence[],
): EvidenceOf<'achievement'>[] {
  return listItemsOfKind('achievement', evidence).filter(
    (item) => item.experienceId === experienceId,
  );
}

interface Target {
  /** The item being edited, if it is not new. */
  editedId?: string;
  /** New items derive their ids from this one, so that a second try doubles none. */
  newId: string;
  evidence: readonly Evidence[];
}

/** What saving a form writes. */
export function buildEntryChanges(
  { items, achievements }: EvidenceEntry,
  { editedId, newId, evidence }: Target,
): Change[] {
  const mainId = editedId ?? newId;
  // Names that an earlier try saved have left the list by now, so the rest must not take their ids.
  const createItemId = ({ kind }: EvidenceFields, index: number): string =>
    isNamedKind(kind) && !editedId ? `${newId}-${evidence.length + index}` : mainId;
  const writes = [
    ...items.map((fields, index) => ({ id: createItemId(fields, index), fields })),
    ...achievements.map((row, index) => ({
      id: `${newId}-a${index}`,
      fields: { ...row, experienceId: mainId },
    })),
  ];

  const stored = new Map(evidence.map((item) => [item.id, item]));
  const start = Date.now();
  return writes.map(({ id, fields }, index) => {
    // A millisecond each keeps the order in which they were typed.
    const record = createRecord(id, fields, new Date(start + index).toISOString());
    const before = stored.get(id);
    if (!before) return insertRecord(collections.evidence, record);
    return replaceRecord(collections.evidence, before, { ...record, createdAt: before.createdAt });
  });
}

/** An experience's achievements outlive it, unlinked. */
export function buildEvidenceDeletion(item: Evidence, evidence: readonly Evidence[]): Change[] {
  const unlinked = listAchievements(item.id, evidence).map((achievement) =>
    updateRecord(collections.evidence, achievement, { experienceId: undefined }),
  );
  return [deleteRecord(collections.evidence, item), ...unlinked];
}
