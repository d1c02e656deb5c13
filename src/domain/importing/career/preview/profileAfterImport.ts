import type { ProfileFields } from '@/types/profile.types';
import { deduplicateLinks } from '../career';

const TEXT_FIELDS = [
  'name',
  'headline',
  'email',
  'phone',
  'location',
  'extraLine',
  'summary',
] as const;
const MOST_LINKS = 10;

/** Fills the profile's gaps, and writes over nothing. There are no `fields` when none would change. */
export function getProfileAfterImport(
  held: ProfileFields | undefined,
  found: Partial<ProfileFields>,
): { fields?: ProfileFields; extraLinks: string[] } {
  const heldLinks = held?.links ?? [];
  const newLinks = deduplicateLinks([...heldLinks, ...(found.links ?? [])]).filter(
    (link) => !heldLinks.includes(link),
  );
  const links = [...heldLinks, ...newLinks];
  const fields: ProfileFields = { name: '', links: links.slice(0, MOST_LINKS) };
  const extraLinks = links.slice(MOST_LINKS);
  let addsSomething = fields.links.length > heldLinks.length;
  for (const field of TEXT_FIELDS) {
    const [kept, brought] = [held?.[field], found[field]];
    const text = kept ?? brought;
    if (text) fields[field] = text;
    if (brought && !kept) addsSomething = true;
  }
  return { fields: addsSomething ? fields : undefined, extraLinks };
}
