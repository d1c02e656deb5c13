import type { ProfileFields } from '@/types/profile.types';
import { deduplicateLinks } from '../career';

export const PROFILE_TEXT_FIELDS = [
  'name',
  'headline',
  'email',
  'phone',
  'location',
  'extraLine',
  'summary',
] as const;
const MAX_LINK_COUNT = 10;

/** Fills the gaps in `stored` from `found`, and overwrites nothing. */
export function getProfileAfterImport(
  stored: ProfileFields | undefined,
  found: Partial<ProfileFields>,
): { fields: ProfileFields; hasChanges: boolean; extraLinks: string[] } {
  const storedLinks = stored?.links ?? [];
  const newLinks = deduplicateLinks([...storedLinks, ...(found.links ?? [])]).filter(
    (link) => !storedLinks.includes(link),
  );
  const links = [...storedLinks, ...newLinks];
  const fields: ProfileFields = { name: '', links: links.slice(0, MAX_LINK_COUNT) };
  let hasChanges = fields.links.length > storedLinks.length;
  for (const field of PROFILE_TEXT_FIELDS) {
    const [storedText, foundText] = [stored?.[field], found[field]];
    const text = storedText ?? foundText;
    if (text) fields[field] = text;
    if (foundText && !storedText) hasChanges = true;
  }
  return { fields, hasChanges, extraLinks: links.slice(MAX_LINK_COUNT) };
}
