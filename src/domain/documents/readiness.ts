import type { Letterhead, Manuscript } from '../../types/manuscript.types';
import { countContentWords } from '../letter/letterText';
import { layOut } from './layOut';

/** Returns the message for a `manuscript` with no content to export, otherwise `undefined`. */
export function getEmptyMessage(manuscript: Manuscript): string | undefined {
  if (manuscript.kind === 'letter') {
    return countContentWords(manuscript.body) > 0
      ? undefined
      : 'Write the letter before you export it.';
  }
  return layOut(manuscript).blocks.length > 0
    ? undefined
    : 'This CV is empty. Add something to it first.';
}

/** What an employer would look for at the top of the page and not find. */
export function letterheadGap({ name, email, phone, links }: Letterhead): string | undefined {
  const reachable = Boolean(email) || Boolean(phone) || links.length > 0;
  if (name.trim()) return reachable ? undefined : 'Your contact details are missing.';
  return reachable ? 'Your name is missing.' : 'Your name and contact details are missing.';
}
