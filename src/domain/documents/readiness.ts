import type { Letterhead, DocumentSnapshot } from '../../types/snapshot.types';
import { countContentWords } from '../letter/letterParts';
import { layOut } from './layOut';

/** Returns the message for a `snapshot` with no content to export, otherwise `undefined`. */
export function getEmptyMessage(snapshot: DocumentSnapshot): string | undefined {
  if (snapshot.kind !== 'cv') {
    return countContentWords(snapshot.lines, snapshot.letterhead.name) > 0
      ? undefined
      : `Write the ${snapshot.kind} before you export it.`;
  }
  return layOut(snapshot).blocks.length > 0
    ? undefined
    : 'This CV is empty. Add something to it first.';
}

/** What an employer would look for at the top of the page and not find. */
export function getLetterheadWarning({
  name,
  email,
  phone,
  links,
}: Letterhead): string | undefined {
  const reachable = Boolean(email) || Boolean(phone) || links.length > 0;
  if (name.trim()) return reachable ? undefined : 'Your contact details are missing.';
  return reachable ? 'Your name is missing.' : 'Your name and contact details are missing.';
}
