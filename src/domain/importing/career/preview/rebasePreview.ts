import type { ProfileFields } from '@/types/profile.types';
import { sameJson } from '@/utils/sameJson';
import { deduplicateLinks } from '../career';
import {
  createProfilePreview,
  reconcileItems,
  type CareerPreview,
  type ProfilePreview,
  type StoredCareer,
} from './careerPreview';
import { getProfileAfterImport, PROFILE_TEXT_FIELDS } from './profileAfterImport';

/** Repeats on `target` the edits that turned `original` into `edited`. */
function repeatEdits(
  original: ProfileFields,
  edited: ProfileFields,
  target: ProfileFields,
): ProfileFields {
  const newLinks = target.links.filter((link) => !original.links.includes(link));
  const links = sameJson(edited.links, original.links)
    ? target.links
    : deduplicateLinks([...edited.links, ...newLinks]);
  const fields = { ...target, links };
  for (const name of PROFILE_TEXT_FIELDS) {
    const text = edited[name];
    if (text === original[name]) continue;
    if (text !== undefined) fields[name] = text;
    // Clearing a field must not remove a text that was stored afterwards.
    else if (target[name] === original[name]) Object.assign(fields, { [name]: undefined });
  }
  return fields;
}

function rebaseProfile(
  { profile, foundProfile = profile?.fields ?? {} }: CareerPreview,
  stored: ProfileFields | undefined,
): ProfilePreview | undefined {
  if (profile && sameJson(profile.base, stored)) return profile;
  const { fields, hasChanges } = getProfileAfterImport(stored, foundProfile);
  if (!profile) return hasChanges ? createProfilePreview(fields, stored) : undefined;

  const original = getProfileAfterImport(profile.base, foundProfile).fields;
  const editedFields = repeatEdits(original, profile.fields, fields);
  if (!hasChanges && sameJson(editedFields, fields)) return undefined;
  const rebased = createProfilePreview(editedFields, stored);
  const isDeselectedByUser = !profile.selected && !profile.validationMessage;
  return {
    ...rebased,
    sourceLines: profile.sourceLines,
    selected: rebased.selected && !isDeselectedByUser,
  };
}

/** Compares `preview` with the records that are stored now, and keeps the user's edits. */
export function rebasePreview(preview: CareerPreview, stored: StoredCareer): CareerPreview {
  return {
    ...preview,
    profile: rebaseProfile(preview, stored.profile),
    items: reconcileItems(preview.items, preview.items, stored.evidence),
  };
}
