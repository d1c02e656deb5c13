import type { Letterhead, Manuscript } from '../../types/manuscript.types';
import { layOut } from './layOut';

export function whyEmpty(manuscript: Manuscript): string | undefined {
  if (manuscript.kind === 'letter') {
    return manuscript.body.trim() ? undefined : 'Write the letter before you export it.';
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
