import { createRecord, insertRecord, updateRecord } from '@/domain/records/changes';
import { collections, MAIN } from '@/domain/records/collections';
import { getEditedFields } from '@/domain/records/formDraft';
import type { Change } from '@/types/records.types';
import type { CareerPreview, StoredCareer } from './careerPreview';

/** Writes only the fields that the import changes, which preserves a concurrent edit. */
function buildProfileChanges({ profile }: CareerPreview, stored: StoredCareer): Change[] {
  if (!profile?.selected) return [];
  if (!stored.profile)
    return [insertRecord(collections.profile, createRecord(MAIN, profile.fields))];
  const changedFields = getEditedFields(profile.fields, profile.base ?? {});
  return [updateRecord(collections.profile, stored.profile, changedFields)];
}

/** Builds the writes for the selected items. Skips those that an interrupted attempt has stored. */
export function buildCareerChanges(
  preview: CareerPreview,
  stored: StoredCareer,
  importTime: Date,
): Change[] {
  const storedIds = new Set(stored.evidence.map(({ id }) => id));
  const documentIds = new Map<string | undefined, string | undefined>(
    preview.items.map(({ id, selected, duplicateId }) => [id, selected ? id : duplicateId]),
  );
  const evidenceChanges = preview.items.flatMap(({ id, fields, selected }, index) => {
    if (!selected || storedIds.has(id)) return [];
    const linkedFields =
      fields.kind === 'achievement'
        ? { ...fields, experienceId: documentIds.get(fields.experienceId) }
        : fields;
    // A CV sorts items by `createdAt`, so a 1 ms offset per item preserves the file's order.
    const createdAt = new Date(importTime.getTime() + index).toISOString();
    return insertRecord(collections.evidence, createRecord(id, linkedFields, createdAt));
  });
  return [...buildProfileChanges(preview, stored), ...evidenceChanges];
}
