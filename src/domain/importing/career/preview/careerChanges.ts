import { createRecord, insertRecord, updateRecord } from '@/domain/records/changes';
import { collections, MAIN } from '@/domain/records/collections';
import { getEditedFields } from '@/domain/records/formDraft';
import type { Evidence } from '@/types/evidence.types';
import type { Profile } from '@/types/profile.types';
import type { Change } from '@/types/records.types';
import type { CareerPreview, StoredCareer } from './careerPreview';
import { findUpdates } from './updates';

interface ImportPlan {
  changes: Change[];
  /** The profile and the evidence once `changes` are saved. The file's items come first, in its order. */
  career: StoredCareer;
}

/** Skips the items that an interrupted attempt has stored. */
function createNewEvidence(
  preview: CareerPreview,
  stored: StoredCareer,
  importTime: Date,
): Evidence[] {
  const storedIds = new Set(stored.evidence.map(({ id }) => id));
  const documentIds = new Map<string | undefined, string | undefined>(
    preview.items.map(({ id, selected, duplicateId }) => [id, selected ? id : duplicateId]),
  );
  return preview.items.flatMap(({ id, fields, selected }, index) => {
    if (!selected || storedIds.has(id)) return [];
    const linkedFields =
      fields.kind === 'achievement'
        ? { ...fields, experienceId: documentIds.get(fields.experienceId) }
        : fields;
    // A CV sorts items by `createdAt`, so a 1 ms offset per item preserves the file's order.
    return createRecord(id, linkedFields, new Date(importTime.getTime() + index).toISOString());
  });
}

/** Returns the fields to change by record id. Writing only these preserves a concurrent edit. */
function collectChangedFields(preview: CareerPreview, stored: StoredCareer): Map<string, object> {
  const fieldsById = new Map<string, object>();
  for (const { record, values, selected } of findUpdates(preview, stored)) {
    if (selected) fieldsById.set(record.id, { ...fieldsById.get(record.id), ...values });
  }
  if (preview.profile?.selected) {
    const { fields, base = {} } = preview.profile;
    fieldsById.set(MAIN, { ...fieldsById.get(MAIN), ...getEditedFields(fields, base) });
  }
  return fieldsById;
}

/** Builds the writes for the selected items and updates. */
export function planImport(
  preview: CareerPreview,
  stored: StoredCareer,
  importTime: Date,
): ImportPlan {
  const changes: Change[] = [];
  const changedFields = collectChangedFields(preview, stored);

  let profile: Profile | undefined = stored.profile;
  const profileFields = changedFields.get(MAIN);
  if (profile && profileFields) {
    changes.push(updateRecord(collections.profile, profile, profileFields));
    profile = { ...profile, ...profileFields };
  } else if (preview.profile?.selected) {
    profile = createRecord(MAIN, preview.profile.fields);
    changes.push(insertRecord(collections.profile, profile));
  }

  const recordsById = new Map<string | undefined, Evidence>();
  for (const record of createNewEvidence(preview, stored, importTime)) {
    changes.push(insertRecord(collections.evidence, record));
    recordsById.set(record.id, record);
  }
  for (const record of stored.evidence) {
    const fields = changedFields.get(record.id);
    if (fields) changes.push(updateRecord(collections.evidence, record, fields));
    recordsById.set(record.id, { ...record, ...fields });
  }

  const listedRecords = preview.items.flatMap(
    ({ id, duplicateId }) => recordsById.get(id) ?? recordsById.get(duplicateId) ?? [],
  );
  return {
    changes,
    career: { profile, evidence: [...new Set([...listedRecords, ...recordsById.values()])] },
  };
}
