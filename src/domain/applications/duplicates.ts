import type { Role } from '../../types/application.types';
import { completeLink, isWebLink } from '../../utils/links';
import { fold } from '../../utils/text';

type RoleIdentity = Pick<Role, 'title' | 'employer' | 'url'>;

const LEGAL_FORMS = new Set(
  'ab ag bv co corp corporation gmbh inc incorporated limited llc llp ltd nv oy plc pty sa sarl sas sl spa srl'.split(
    ' ',
  ),
);

const FULL_SPELLINGS = new Map([
  ['&', 'and'],
  ['asst', 'assistant'],
  ['jnr', 'junior'],
  ['jr', 'junior'],
  ['mgr', 'manager'],
  ['snr', 'senior'],
  ['sr', 'senior'],
]);

const TRACKING_PARAMETER = /^(utm_\w+|ref|refid|src|source|trk|trackingid|gclid|fbclid|gh_src)=/i;

const LISTING_PAGE =
  /^(?:[a-z]{2}(?:-[a-z]{2})?|careers?|jobs?|vacancies|openings|positions|search|join-us|work-with-us|karriere|stellen(?:angebote)?|carrieres?|emplois?|recrutement|empleos?|ofertas|vacantes)(?:\.\w{3,4})?$/i;

/** `+` and `#` count as letters, which keeps C, C++ and C# apart. */
function listNormalizedWords(text: string): string[] {
  const words = fold(text).match(/[\p{L}\p{M}\p{N}+#]+|&/gu) ?? [text.trim()];
  return words.map((word) => FULL_SPELLINGS.get(word) ?? word);
}

export function getTitleKey(title: string): string {
  return listNormalizedWords(title).join('');
}

/** Returns the words of `employer` without its article and legal form. */
export function listEmployerWords(
  employer: string,
  isLegalForm: (word: string) => boolean,
): string[] {
  return listNormalizedWords(employer.replaceAll('.', '')).filter((word, index) =>
    index === 0 ? word !== 'the' : !isLegalForm(word),
  );
}

export function getEmployerKey(employer: string): string {
  return listEmployerWords(employer, (word) => LEGAL_FORMS.has(word)).join('');
}

/** The same for one job title at one employer, however either was typed. */
export function getRoleKey({ title, employer }: RoleIdentity): string {
  return `${getTitleKey(title)}\n${getEmployerKey(employer)}`;
}

/** The same for two links to one posting. A home or careers page has no key. */
export function getLinkKey(url: string | undefined): string | undefined {
  const link = completeLink(url ?? '');
  if (!isWebLink(link)) return undefined;
  const [, host = '', path = '', query = '', fragment = ''] =
    /^\w+:\/\/(?:www\.)?([^/?#]+)([^?#]*)\??([^#]*)(.*)$/i.exec(link) ?? [];
  const parameters = query.split('&').filter((pair) => !TRACKING_PARAMETER.test(pair));
  const page = [...path.split('/'), ...parameters.sort(), fragment].filter(Boolean);
  return page.some((part) => !LISTING_PAGE.test(part))
    ? [host.toLowerCase(), ...page].join('/')
    : undefined;
}

/** A saved application with this role's title and employer, or with its link. */
export function findLookalike<Saved extends RoleIdentity>(
  role: RoleIdentity,
  index: ReadonlyMap<string, Saved>,
): Saved | undefined {
  return index.get(getLinkKey(role.url) ?? '') ?? index.get(getRoleKey(role));
}

export function indexRoles<Saved extends RoleIdentity>(
  saved: readonly Saved[],
): Map<string, Saved> {
  const index = new Map<string, Saved>();
  for (const role of saved) {
    index.set(getRoleKey(role), role);
    const link = getLinkKey(role.url);
    if (link) index.set(link, role);
  }
  return index;
}
