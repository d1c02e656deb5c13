import type { Evidence, EvidenceFields } from '../../../../types/evidence.types';
import { itemMaker, type CareerPreview, type PreviewItem } from './careerPreview';

export function jobIdOf({ fields }: PreviewItem): string | undefined {
  return fields.kind === 'achievement' ? fields.experienceId : undefined;
}

/** A job takes its achievements with it, unless they can join the same job as already saved. */
export function withTicks(
  preview: CareerPreview,
  ids: readonly string[],
  ticked: boolean,
): CareerPreview {
  const chosen = new Set(ids);
  const leaders = new Set(
    preview.items.filter(({ id, twinId }) => chosen.has(id) && !twinId).map(({ id }) => id),
  );
  const items = preview.items.map((item) => {
    const follows = leaders.has(jobIdOf(item) ?? '');
    const isChanged = (chosen.has(item.id) || follows) && !item.needs && item.ticked !== ticked;
    return isChanged ? { ...item, ticked } : item;
  });
  return { ...preview, items };
}

/** An item that the user took the trouble to edit is ticked, unless it turns out to be saved already. */
export function withEdit(
  preview: CareerPreview,
  id: string,
  fields: EvidenceFields,
  held: readonly Evidence[],
): CareerPreview {
  const makeItem = itemMaker(held);
  const remade = (item: PreviewItem, changed: EvidenceFields, job?: PreviewItem): PreviewItem => {
    const fresh = makeItem(changed, job);
    return {
      ...fresh,
      id: item.id,
      ticked: fresh.ticked || (item.ticked && item.twinId !== undefined),
    };
  };
  const before = preview.items.find((item) => item.id === id);
  if (!before) return preview;
  const jobId = jobIdOf({ ...before, fields });
  const edited = remade(
    before,
    fields,
    preview.items.find((item) => item.id === jobId),
  );
  const changesStanding = edited.needs !== before.needs || edited.twinId !== before.twinId;
  const items = preview.items.map((item) => {
    if (item === before) return edited;
    return changesStanding && jobIdOf(item) === id ? remade(item, item.fields, edited) : item;
  });
  return { ...preview, items };
}

/** Turns text that couldn't be placed into an item. */
export function withPlaced(
  preview: CareerPreview,
  text: string,
  fields: EvidenceFields,
  held: readonly Evidence[],
): CareerPreview {
  const jobId = fields.kind === 'achievement' ? fields.experienceId : undefined;
  const item = itemMaker(held)(
    fields,
    preview.items.find(({ id }) => id === jobId),
  );
  return {
    ...preview,
    items: [...preview.items.filter(({ id }) => id !== item.id), item],
    unplaced: preview.unplaced.filter((other) => other !== text),
  };
}
