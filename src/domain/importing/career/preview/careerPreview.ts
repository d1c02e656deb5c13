import * as v from 'valibot';
import { evidenceFieldsSchema, type Evidence, type EvidenceFields } from '@/types/evidence.types';
import type { Profile, ProfileFields } from '@/types/profile.types';
import type { Career } from '../career';
import { importedId, likenessKey } from './identity';
import { itemNeeds, profileNeeds } from './needs';
import { profileAfterImport } from './profileAfterImport';

export interface PreviewItem {
  /** The document id to write. An achievement's `experienceId` refers to its job's preview id. */
  id: string;
  fields: EvidenceFields;
  selected: boolean;
  /** Names the missing or invalid fields. An item that has one cannot be selected. */
  validationMessage?: string;
  /** The id of the stored item that this one probably duplicates. */
  duplicateId?: string;
}

export interface ProfilePreview {
  fields: ProfileFields;
  /** The stored profile that `fields` was merged into. */
  base?: ProfileFields;
  selected: boolean;
  validationMessage?: string;
}

export interface CareerPreview {
  /** Undefined when the file adds nothing to the stored profile. */
  profile?: ProfilePreview;
  items: PreviewItem[];
  /** Source text that was not mapped to any field. */
  unplaced: string[];
  problems: string[];
}

export interface StoredCareer {
  profile?: Profile;
  evidence: readonly Evidence[];
}

type ItemFactory = (fields: EvidenceFields, job?: PreviewItem) => PreviewItem;

/** Stricter than `likenessKey`, so that two periods in one job within a year get distinct ids. */
function getSourceKey(fields: EvidenceFields): string {
  const dates = 'startDate' in fields ? `${fields.startDate}/${fields.endDate ?? ''}` : '';
  const provider = fields.kind === 'course' ? `${fields.provider}/${fields.completedDate}` : '';
  return likenessKey(fields) + dates + provider;
}

/** Returns a function that validates parsed fields and checks them for duplicates in `evidence`. */
export function createItemFactory(evidence: readonly Evidence[]): ItemFactory {
  const storedIds = new Set(evidence.map(({ id }) => id));
  const storedIdsByKey = new Map<string, string>();
  for (const item of evidence) {
    storedIdsByKey.set(likenessKey(item), item.id);
    if (item.kind === 'achievement')
      storedIdsByKey.set(likenessKey({ ...item, metric: undefined }), item.id);
  }

  return (parsedFields, job) => {
    const result = v.safeParse(evidenceFieldsSchema, parsedFields);
    const fields = result.success ? result.output : parsedFields;
    // Achievements of a duplicate job are compared with those of the stored job.
    const comparedFields =
      fields.kind === 'achievement'
        ? { ...fields, experienceId: job?.duplicateId ?? job?.id }
        : fields;
    const contentId = importedId(getSourceKey(comparedFields));
    const duplicateId = storedIds.has(contentId)
      ? contentId
      : storedIdsByKey.get(likenessKey(comparedFields));

    // A duplicate that the user selects must not overwrite the stored item.
    let id = contentId;
    while (storedIds.has(id)) id = importedId(id);

    const validationMessage = itemNeeds(fields);
    const selected = !validationMessage && !duplicateId && !(job && isIncomplete(job));
    return { id, fields, selected, validationMessage, duplicateId };
  };
}

/** True for an item that is not stored yet and cannot be saved until the user corrects it. */
export function isIncomplete({ validationMessage, duplicateId }: PreviewItem): boolean {
  return validationMessage !== undefined && duplicateId === undefined;
}

export function getJobId(fields: EvidenceFields): string | undefined {
  return fields.kind === 'achievement' ? fields.experienceId : undefined;
}

export function createProfilePreview(fields: ProfileFields, base?: ProfileFields): ProfilePreview {
  const validationMessage = profileNeeds(fields);
  return { fields, base, validationMessage, selected: !validationMessage };
}

/** Selects every item except probable duplicates and items that fail validation. */
export function createCareerPreview(career: Career, stored: StoredCareer): CareerPreview {
  const createItem = createItemFactory(stored.evidence);
  const itemsById = new Map<string, PreviewItem>();
  for (const { bullets = [], sourceLines: _lines, doubts: _doubts, ...fields } of career.findings) {
    const parsedItem = createItem(fields);
    // An item that the source repeats is merged into its first occurrence.
    const parent = itemsById.get(parsedItem.id) ?? parsedItem;
    const achievements = bullets.map((text) =>
      createItem({ kind: 'achievement', experienceId: parent.id, text }, parent),
    );
    for (const item of [parent, ...achievements]) {
      if (!itemsById.has(item.id)) itemsById.set(item.id, item);
    }
  }
  const { fields, passedOver } = profileAfterImport(stored.profile, career.profile);
  return {
    profile: fields && createProfilePreview(fields, stored.profile),
    items: [...itemsById.values()],
    unplaced: [...new Set([...passedOver, ...career.unplaced])],
    problems: [...career.problems, ...career.findings.flatMap(({ doubts = [] }) => doubts)],
  };
}
