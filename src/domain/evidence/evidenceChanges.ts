import type { Evidence, EvidenceFields, EvidenceOf } from '../../types/evidence.types';
import type { Change } from '../../types/records.types';
import { created, put, remove, revised } from '../records/changes';
import { shelves } from '../records/shelves';
import { itemsOfKind } from './ordering';

export function achievementsOf(
  experienceId: string,
  evidence: readonly Evidence[],
): EvidenceOf<'achievement'>[] {
  return itemsOfKind('achievement', evidence).filter((item) => item.experienceId === experienceId);
}

/** The first item takes the id, and the rest derive theirs. A millisecond each keeps their order. */
export function additionChanges(id: string, items: readonly EvidenceFields[]): Change[] {
  const start = Date.now();
  return items.map((fields, index) =>
    put(
      shelves.evidence,
      created(index === 0 ? id : `${id}-${index}`, fields, new Date(start + index).toISOString()),
    ),
  );
}

/** The fields replace the item's own, so one that was emptied is gone. */
export function editChange(item: Evidence, fields: EvidenceFields): Change {
  const { id, revision, createdAt, updatedAt } = revised(item, {});
  return put(shelves.evidence, { ...fields, id, revision, createdAt, updatedAt });
}

/** An experience's achievements outlive it, unlinked. */
export function deletionChanges(item: Evidence, evidence: readonly Evidence[]): Change[] {
  const unlinked = achievementsOf(item.id, evidence).map((achievement) =>
    put(shelves.evidence, revised(achievement, { experienceId: undefined })),
  );
  return [remove(shelves.evidence, item.id), ...unlinked];
}
