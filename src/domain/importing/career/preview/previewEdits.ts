import type { Evidence, EvidenceFields } from '@/types/evidence.types';
import { createItemFactory, getJobId, type CareerPreview, type PreviewItem } from './careerPreview';

function findJob(items: readonly PreviewItem[], fields: EvidenceFields): PreviewItem | undefined {
  const jobId = getJobId(fields);
  return jobId === undefined ? undefined : items.find(({ id }) => id === jobId);
}

/**
 * Selects or deselects `ids`. A new job's achievements follow it. Those of a duplicate job do not,
 * because they can be linked to the stored job.
 */
export function setItemsSelected(
  preview: CareerPreview,
  ids: readonly string[],
  selected: boolean,
): CareerPreview {
  const targetIds = new Set(ids);
  const parentIds = new Set<string | undefined>(
    preview.items
      .filter((item) => targetIds.has(item.id) && !item.duplicateId && !item.validationMessage)
      .map(({ id }) => id),
  );
  const items = preview.items.map((item) => {
    const followsParent = parentIds.has(getJobId(item.fields)) && !item.duplicateId;
    const isTarget = targetIds.has(item.id) || followsParent;
    return isTarget && !item.validationMessage ? { ...item, selected } : item;
  });
  return { ...preview, items };
}

/** Replaces the fields of `original`, then repeats validation and duplicate detection. */
export function updateItem(
  preview: CareerPreview,
  original: PreviewItem,
  fields: EvidenceFields,
  evidence: readonly Evidence[],
): CareerPreview {
  const createItem = createItemFactory(evidence);
  const checked = createItem(fields, findJob(preview.items, fields));
  // The id stays, so that a second import of the same file recognises the edited item.
  const updated = {
    ...checked,
    id: original.id,
    selected: checked.selected || (original.selected && !checked.validationMessage),
  };
  const affectsAchievements =
    fields.kind !== original.fields.kind ||
    updated.validationMessage !== original.validationMessage ||
    updated.duplicateId !== original.duplicateId;
  const job = fields.kind === 'experience' ? updated : undefined;

  const items = preview.items.map((item) => {
    if (item.id === updated.id) return updated;
    if (item.fields.kind !== 'achievement' || item.fields.experienceId !== updated.id) return item;
    if (!affectsAchievements) return item;
    return { ...createItem({ ...item.fields, experienceId: job?.id }, job), id: item.id };
  });
  return { ...preview, items };
}

/** Removes `text` from `preview.unplaced` and adds the items that the user made from it. */
export function convertUnplacedText(
  preview: CareerPreview,
  text: string,
  fieldsList: readonly EvidenceFields[],
  evidence: readonly Evidence[],
): CareerPreview {
  const createItem = createItemFactory(evidence);
  const newItems = fieldsList.map((fields) => createItem(fields, findJob(preview.items, fields)));
  const itemsById = new Map([...preview.items, ...newItems].map((item) => [item.id, item]));
  return {
    ...preview,
    items: [...itemsById.values()],
    unplaced: preview.unplaced.filter((unplacedText) => unplacedText !== text),
  };
}

/** Repeats duplicate detection for a restored draft, and deselects items stored in the meantime. */
export function refreshDuplicates(
  preview: CareerPreview,
  evidence: readonly Evidence[],
): CareerPreview {
  const createItem = createItemFactory(evidence);
  const storedIds = new Set<string | undefined>(evidence.map(({ id }) => id));
  const items: PreviewItem[] = [];
  for (const item of preview.items) {
    const duplicateId =
      [item.id, item.duplicateId].find((id) => storedIds.has(id)) ??
      createItem(item.fields, findJob(items, item.fields)).duplicateId;
    const isNewDuplicate = duplicateId !== undefined && duplicateId !== item.duplicateId;
    items.push({ ...item, duplicateId, selected: item.selected && !isNewDuplicate });
  }
  return { ...preview, items };
}
