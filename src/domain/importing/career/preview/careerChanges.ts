import type { Change } from '../../../../types/records.types';
import { created, put, revised } from '../../../records/changes';
import { MAIN, shelves } from '../../../records/shelves';
import type { CareerPreview, HeldCareer } from './careerPreview';

function profileChanges({ profile }: CareerPreview, held: HeldCareer): Change[] {
  if (!profile?.ticked) return [];
  const record = held.profile
    ? revised(held.profile, profile.fields)
    : created(MAIN, profile.fields);
  return [put(shelves.profile, record)];
}

/** The writes for what is ticked. What an interrupted attempt has already saved is left out. */
export function careerChanges(preview: CareerPreview, held: HeldCareer, at: Date): Change[] {
  const heldIds = new Set(held.evidence.map(({ id }) => id));
  const savedIds = new Map(
    preview.items.map(({ id, ticked, twinId }) => [id, ticked ? id : twinId]),
  );
  const items = preview.items.flatMap(({ id, fields, ticked }, index) => {
    if (!ticked || heldIds.has(id)) return [];
    const linked =
      fields.kind === 'achievement'
        ? { ...fields, experienceId: savedIds.get(fields.experienceId ?? '') }
        : fields;
    // A CV lists items in the order they were made, so a millisecond each keeps the file's order.
    return put(shelves.evidence, created(id, linked, new Date(at.getTime() + index).toISOString()));
  });
  return [...profileChanges(preview, held), ...items];
}
