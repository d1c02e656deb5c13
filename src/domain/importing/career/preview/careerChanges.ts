import { createRecord, insertRecord, updateRecord } from '@/domain/records/changes';
import { collections, MAIN } from '@/domain/records/collections';
import { getEditedFields } from '@/domain/records/formDraft';
import type { Evidence } from '@/types/evidence.types';
import type { Profile } from '@/types/profile.types';
import type { Change } from '@/types/records.types';
import { assignRecordIds, type CareerPreview, type StoredCareer } from './careerPreview';
import { findUpdates } from './updates';

interface ImportPlan {
  changes: Change[];
  /** The profile and the evidence once `changes` are saved. The file's items come first, in its order. */
  career: StoredCareer;
}

/** Returns the new records by item id. Skips the items that an interrupted attempt has stored. */
function createNewEvidence(
  preview: CareerPreview,
  stored: StoredCareer,
  importTime: Date,
): [string, Evidence][] {
  const storedIds = new Set(stored.evidence.map(({ id }) => id));
  const recordIds = assignRecordIds(preview.items, stored.evidence);
  return preview.items.flatMap(({ id, fields, selected }, index): [string, Evidence][] => {
    if (!selected || storedIds.has(id)) return [];
    const linkedFields =
      fields.kind === 'achievement'
        ? { ...fields, experienceId: recordIds.get(fields.experienceId) }
        : fields;
    // A CV sorts items by `createdAt`, so a 1 ms offset per item preserves the file's order.
    const createdAt = new Date(importTime.getTime() + index).toISOString();
    return [[id, createRecord(recordIds.get(id) ?? id, linkedFields, createdAt)]];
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
  for (const [itemId, record] of createNewEvidence(preview, stored, importTime)) {
    changes.push(insertRecord(collections.evidence, record));
    recordsById.set(itemId, record);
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
