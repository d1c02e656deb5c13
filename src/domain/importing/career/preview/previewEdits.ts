import type { Evidence, EvidenceFields } from '@/types/evidence.types';
import {
  createItem,
  getJobId,
  reconcileItems,
  validateFields,
  type CareerPreview,
  type PreviewItem,
} from './careerPreview';
import { getSourceKey } from './identity';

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
    const followsParent = parentIds.has(getJobId(item.fields)) && !(selected && item.duplicateId);
    const isTarget = targetIds.has(item.id) || followsParent;
    return isTarget && !item.validationMessage
      ? { ...item, selected, isDeselectedByUser: !selected }
      : item;
  });
  return { ...preview, items };
}

function createNewItems(
  preview: CareerPreview,
  fieldsList: readonly EvidenceFields[],
  sourceLines: string[] | undefined,
  evidence: readonly Evidence[],
): PreviewItem[] {
  const takenIds = new Set([...preview.items, ...evidence].map(({ id }) => id));
  return fieldsList.map((fields) => {
    const item = createItem({ ...fields, sourceLines }, takenIds);
    takenIds.add(item.id);
    return item;
  });
}

/** Returns the summary or grade of the item `id` if `newFields` is of a kind that cannot hold it. */
function listDroppedTexts(
  { items }: CareerPreview,
  id: string,
  newFields: EvidenceFields | undefined,
): string[] {
  const fields = items.find((item) => item.id === id)?.fields;
  if (!fields || fields.kind === newFields?.kind) return [];
  if (fields.kind === 'experience' && fields.summary) return [fields.summary];
  return fields.kind === 'education' && fields.grade ? [fields.grade] : [];
}

/**
 * Gives the item `id` the first of `fieldsList`, which answers its doubts, and inserts the others
 * after it. An empty list removes the item. A job that becomes another job's achievement takes its
 * own achievements there.
 */
export function replaceItem(
  preview: CareerPreview,
  id: string,
  [fields, ...laterFields]: readonly EvidenceFields[],
  evidence: readonly Evidence[],
): CareerPreview {
  const items = preview.items.flatMap((item): PreviewItem[] => {
    if (item.id !== id) {
      const losesJob = getJobId(item.fields) === id && fields?.kind !== 'experience';
      return losesJob && item.fields.kind === 'achievement'
        ? [{ ...item, fields: { ...item.fields, experienceId: fields && getJobId(fields) } }]
        : [item];
    }
    if (!fields) return [];
    // The id stays, so that a second import of the same file recognises the edited item.
    const sourceId = getSourceKey(fields) === getSourceKey(item.fields) ? item.sourceId : undefined;
    return [
      { ...item, ...validateFields(fields), sourceId, doubts: undefined },
      ...createNewItems(preview, laterFields, item.sourceLines, evidence),
    ];
  });
  const unplaced = [...new Set([...preview.unplaced, ...listDroppedTexts(preview, id, fields)])];
  return { ...preview, items: reconcileItems(items, preview.items, evidence), unplaced };
}

/** Removes `text` from `preview.unplaced` and adds the items that the user made from it. */
export function convertUnplacedText(
  preview: CareerPreview,
  text: string,
  fieldsList: readonly EvidenceFields[],
  evidence: readonly Evidence[],
): CareerPreview {
  const listedKeys = new Set(preview.items.map(({ fields }) => getSourceKey(fields)));
  const newFields = fieldsList.filter((fields) => !listedKeys.has(getSourceKey(fields)));
  const items = [...preview.items, ...createNewItems(preview, newFields, [text], evidence)];
  return {
    ...preview,
    items: reconcileItems(items, preview.items, evidence),
    unplaced: preview.unplaced.filter((unplacedText) => unplacedText !== text),
  };
}

/** Validates a restored draft by today's rules, and deselects the items stored in the meantime. */
export function restorePreview(
  preview: CareerPreview,
  evidence: readonly Evidence[],
): CareerPreview {
  const items = preview.items.map((item) => ({
    ...item,
    ...validateFields(item.fields),
    // A draft in format 1 has no `sourceId`.
    sourceId: item.sourceId ?? item.duplicateId,
  }));
  return { ...preview, items: reconcileItems(items, preview.items, evidence) };
}
