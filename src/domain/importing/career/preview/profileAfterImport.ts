import type { ProfileFields } from '@/types/profile.types';
import { distinctLinks } from '../career';

const LABELS = {
  name: 'Name',
  headline: 'Headline',
  email: 'E-mail',
  phone: 'Phone',
  location: 'Location',
  summary: 'Summary',
} as const;
const TEXT_FIELDS = ['name', 'headline', 'email', 'phone', 'location', 'summary'] as const;
const MOST_LINKS = 10;

/**
 * An import fills the profile's gaps and never writes over what the user has. What the file says
 * differently is passed over, to be shown. There are no fields when nothing would change.
 */
export function profileAfterImport(
  held: ProfileFields | undefined,
  found: Partial<ProfileFields>,
): { fields?: ProfileFields; passedOver: string[] } {
  const heldLinks = held?.links ?? [];
  const newLinks = distinctLinks([...heldLinks, ...(found.links ?? [])]).filter(
    (link) => !heldLinks.includes(link),
  );
  const links = [...heldLinks, ...newLinks];
  const fields: ProfileFields = { name: '', links: links.slice(0, MOST_LINKS) };
  const passedOver = links.slice(MOST_LINKS);
  let addsSomething = fields.links.length > heldLinks.length;
  for (const field of TEXT_FIELDS) {
    const [kept, brought] = [held?.[field], found[field]];
    const text = kept ?? brought;
    if (text) fields[field] = text;
    if (brought && !kept) addsSomething = true;
    else if (brought && brought !== kept) passedOver.push(`${LABELS[field]}: ${brought}`);
  }
  return { fields: addsSomething ? fields : undefined, passedOver };
}
