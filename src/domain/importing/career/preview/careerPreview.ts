import * as v from 'valibot';
import { createRecord } from '@/domain/records/changes';
import { evidenceFieldsSchema, type Evidence, type EvidenceFields } from '@/types/evidence.types';
import type { Profile, ProfileFields } from '@/types/profile.types';
import type { Career, Finding, Outline, Provenance } from '../career';
import { getSourceKey, createImportedId } from './identity';
import { getItemError, getProfileError } from './validationMessages';
import { getProfileAfterImport } from './profileAfterImport';
import { findStoredMatches } from './storedMatches';

export interface PreviewItem extends Provenance {
  /** The document id to write. An achievement's `experienceId` refers to its job's preview id. */
  id: string;
  /** The id that an earlier import of the same text gave its record. */
  sourceId?: string;
  fields: EvidenceFields;
  selected: boolean;
  /** Only the user can select such an item again. */
  isDeselectedByUser?: boolean;
  /** Names the missing or invalid fields. An item that has one cannot be selected. */
  validationMessage?: string;
  /** The id of the stored item that this one probably duplicates. */
  duplicateId?: string;
}

export interface ProfilePreview extends Provenance {
  fields: ProfileFields;
  /** The stored profile that `fields` was merged into. */
  base?: ProfileFields;
  selected: boolean;
  validationMessage?: string;
}

export interface CareerPreview {
  /** Undefined when the file adds nothing to the stored profile. */
  profile?: ProfilePreview;
  /** The profile as the file gives it, which may differ from the stored one. */
  foundProfile?: Career['profile'];
  items: PreviewItem[];
  /** Whether to apply each update that the user has ticked or unticked, by its key. */
  updateChoices?: Record<string, boolean>;
  outline?: Outline;
  skipsFirstCv?: boolean;
  /** Source text that was not mapped to any field. */
  unplaced: string[];
  problems: string[];
}

export interface CareerImportDraft {
  /** The file names, or the label for pasted text. */
  sourceName: string;
  preview: CareerPreview;
  isEdited: boolean;
}

export interface StoredCareer {
  profile?: Profile;
  evidence: readonly Evidence[];
}

/** True for an item that is not stored yet and cannot be saved until the user corrects it. */
export function isIncomplete({ validationMessage, duplicateId }: PreviewItem): boolean {
  return validationMessage !== undefined && duplicateId === undefined;
}

/** True for an item that is about to be saved although a question about it is open. */
export function isDoubtful({ selected, doubts = [] }: PreviewItem | ProfilePreview): boolean {
  return selected && doubts.length > 0;
}

export function getJobId(fields: EvidenceFields): string | undefined {
  return fields.kind === 'achievement' ? fields.experienceId : undefined;
}

export function validateFields(
  parsedFields: EvidenceFields,
): Pick<PreviewItem, 'fields' | 'validationMessage'> {
  const result = v.safeParse(evidenceFieldsSchema, parsedFields);
  const fields = result.success ? result.output : parsedFields;
  return { fields, validationMessage: getItemError(fields) };
}

/** Derives the id from the content, and avoids `takenIds`: a new item must overwrite no other. */
export function createItem(
  { bullets: _bullets, sourceLines, doubts, ...parsedFields }: Finding,
  takenIds: ReadonlySet<string>,
  storedJobId?: string,
): PreviewItem {
  const { fields, validationMessage } = validateFields(parsedFields);
  const isRelinked = fields.kind === 'achievement' && storedJobId !== undefined;
  const sourceId = createImportedId(
    getSourceKey(isRelinked ? { ...fields, experienceId: storedJobId } : fields),
  );
  let id = sourceId;
  while (takenIds.has(id)) id = createImportedId(id);
  return { id, sourceId, fields, validationMessage, selected: false, sourceLines, doubts };
}

/** Returns the ids of the items that are valid and new, and whose job is not incomplete. */
function findAddableIds(items: readonly PreviewItem[]): Set<string> {
  const incompleteIds = new Set<string | undefined>(items.filter(isIncomplete).map(({ id }) => id));
  const addableItems = items.filter(
    ({ fields, validationMessage, duplicateId }) =>
      !validationMessage && !duplicateId && !incompleteIds.has(getJobId(fields)),
  );
  return new Set(addableItems.map(({ id }) => id));
}

/**
 * Matches `items` with the stored evidence. An item is selected when it becomes addable and
 * deselected when it stops being so, compared with `previousItems`. Other selections stay.
 */
export function reconcileItems(
  items: readonly PreviewItem[],
  previousItems: readonly PreviewItem[],
  evidence: readonly Evidence[],
): PreviewItem[] {
  const matches = findStoredMatches(items, evidence);
  const matchedItems = items.map((item) => {
    const duplicateId = matches.get(item.id)?.id;
    return duplicateId === item.duplicateId ? item : { ...item, duplicateId };
  });
  const [previousIds, addableIds] = [findAddableIds(previousItems), findAddableIds(matchedItems)];
  return matchedItems.map((item) => {
    const isAddable = addableIds.has(item.id);
    if (isAddable === previousIds.has(item.id) || item.isDeselectedByUser) return item;
    return { ...item, selected: isAddable };
  });
}

/**
 * Returns, by item id, the id of the record that holds the item after the import. If the record at
 * an item's `sourceId` was deleted while the preview was open, the item takes that id again.
 */
export function assignRecordIds(
  items: readonly PreviewItem[],
  evidence: readonly Evidence[],
): Map<string | undefined, string | undefined> {
  const takenIds = new Set([...items, ...evidence].map(({ id }) => id));
  return new Map(
    items.map(({ id, sourceId = id, selected, duplicateId }) => {
      if (!selected) return [id, duplicateId];
      const recordId = takenIds.has(sourceId) ? id : sourceId;
      takenIds.add(recordId);
      return [id, recordId];
    }),
  );
}

export function createProfilePreview(fields: ProfileFields, base?: ProfileFields): ProfilePreview {
  const validationMessage = getProfileError(fields);
  return { fields, base, validationMessage, selected: !validationMessage };
}

function createItems(findings: readonly Finding[], evidence: readonly Evidence[]): PreviewItem[] {
  const storedIds = new Set(evidence.map(({ id }) => id));
  const parents = findings.map((finding) => createItem(finding, storedIds));
  const storedParents = findStoredMatches(parents, evidence);
  const itemsById = new Map<string, PreviewItem>();
  parents.forEach((parent, index) => {
    const achievements = (findings[index]?.bullets ?? []).map((text) => {
      const sourceLines = parent.sourceLines?.filter((line) => line.includes(text));
      const finding: Finding = { kind: 'achievement', experienceId: parent.id, text, sourceLines };
      return createItem(finding, storedIds, storedParents.get(parent.id)?.id);
    });
    // An item that the source repeats is merged into its first occurrence.
    for (const item of [parent, ...achievements]) {
      if (!itemsById.has(item.id)) itemsById.set(item.id, item);
    }
  });
  return [...itemsById.values()];
}

/** Selects every item except probable duplicates and items that fail validation. */
export function createCareerPreview(career: Career, stored: StoredCareer): CareerPreview {
  const { fields, hasChanges, extraLinks } = getProfileAfterImport(stored.profile, career.profile);
  const provenance = { ...career.profileProvenance, ...(stored.profile && { doubts: undefined }) };
  return {
    profile: hasChanges
      ? { ...createProfilePreview(fields, stored.profile), ...provenance }
      : undefined,
    foundProfile: career.profile,
    items: reconcileItems(createItems(career.findings, stored.evidence), [], stored.evidence),
    outline: career.outline,
    unplaced: [...new Set([...extraLinks, ...career.unplaced])],
    problems: career.problems,
  };
}

/** The record that importing the item would create. */
export function convertToEvidence({ id, fields }: PreviewItem): Evidence {
  return createRecord(id, fields);
}
