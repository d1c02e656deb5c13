import type { ProfileFields } from '../../../../types/profile.types';
import { completeLink, isWebLink } from '../../../../utils/links';
import type { Career } from '../career';
import { sentenceOf, type CvLine } from '../lines/cvLine';
import { topicOf } from './headings';
import { isOnlyPeriod } from './periods';
import { isProse, piecesOf } from './pieces';
import { splitPlace } from './places';
import { namesJob, namesOrganisation } from './vocabulary';

const EMAIL = /[\p{L}\d._%+-]{1,64}@[\p{L}\d-]{1,63}(?:\.[\p{L}\d-]{1,63}){1,5}/gu;
const LINK =
  /(?:https?:\/\/|www\.)[^\s|,;()]+|\b(?:[a-z\d-]{1,63}\.){1,3}(?:com|org|io|dev|me|app|page|uk|de|fr)\b(?:\/[^\s|,;()]*)?/gi;
const PHONE = /(?<![\w#])(?:\(?\+ ?|\()?\d(?:[ ().–-]{0,3}\d){7,14}(?!\d)/g;
const LABEL =
  /^(?:(?:full )?name|e-?mail(?: address| id)?|(?:tele)?phone|tel|mobile|cell|contact|web(?:site)?|linkedin|github|portfolio|address|location|[emtpw])(?: no| number)?(?:\.?\s?:\s?|\.?$)/i;
const DOCUMENT_NAME = /\b(?:curriculum vitae|r[eé]sum[eé]|cv|lebenslauf)(?: of)?(?!\p{L})/giu;
const NAME =
  /^[\p{Lu}\p{Lo}][\p{L}\p{M}.'’-]*(?: (?:[\p{Lu}\p{Lo}][\p{L}\p{M}.'’-]*|\p{Ll}{2,3})){0,4}$/u;
const LONGEST_CONTACT_LINE = 400;

function nameOn(line: CvLine): string | undefined {
  const text = line.text
    .slice(0, LONGEST_CONTACT_LINE)
    .replace(LABEL, '')
    .replace(DOCUMENT_NAME, '');
  const [name = ''] = piecesOf(text.replace(/,| [-–—] /, '\t'));
  return NAME.test(name) && !topicOf(name) && !namesOrganisation(name) && splitPlace(name).name
    ? name
    : undefined;
}

/** The line with the person's name: the largest that could be one, or else the first. */
export function findNameLine(lines: readonly CvLine[]): CvLine | undefined {
  const rank = (line: CvLine): number =>
    (/^(full )?name\s?:/i.test(line.text) ? 100 : (line.size ?? 11)) -
    5 * Number(namesJob(nameOn(line) ?? ''));
  return lines.filter(nameOn).sort((a, b) => rank(b) - rank(a))[0];
}

/** The top of a CV: who it is about, and how to reach them. */
export function readContact(lines: readonly CvLine[]): Partial<Career> & { prose: string[] } {
  const nameLine = findNameLine(lines);
  const profile: Partial<ProfileFields> = { name: nameLine && nameOn(nameLine) };
  const links = lines.flatMap((line) => line.links ?? []);
  const unplaced: string[] = [];
  const prose: string[] = [];

  function keep(field: 'email' | 'phone' | 'location' | 'headline', text: string): string {
    profile[field] ??= text;
    if (profile[field] !== text) unplaced.push(text);
    return '\t';
  }

  lines.forEach((line, index) => {
    if (line.text.length > LONGEST_CONTACT_LINE) return void prose.push(sentenceOf(line));
    const rest = line.text
      .replace(/\s?:\s/g, ': ')
      .replace(EMAIL, (email) => keep('email', email))
      .replace(LINK, (link) => {
        links.push(link.replace(/\.$/, ''));
        return '\t';
      })
      .replace(PHONE, (phone) => (isOnlyPeriod(phone) ? phone : keep('phone', phone)));
    const pieces = piecesOf(rest.replace(profile.name ?? '', '').replace(DOCUMENT_NAME, ''))
      .map((piece) => piece.replace(LABEL, ''))
      .filter(Boolean);
    const followsName = lines[index - 1] === nameLine && rest === line.text;
    if (pieces.some(isProse) && (line.text.length > 100 || line.text.endsWith('.')))
      return void prose.push(sentenceOf(line));

    const others = pieces.flatMap((piece) => {
      const { name, place } = splitPlace(piece);
      if (place) keep('location', place);
      return name || [];
    });
    const said = others.join(' | ');
    const isBesideContacts =
      line !== nameLine &&
      rest !== line.text &&
      others.length === 1 &&
      /^\p{Lu}[\p{L} ,.-]+$/u.test(said);
    if (!/[:\d]/.test(said) && (namesJob(said) || (said && followsName))) keep('headline', said);
    else if (isBesideContacts) keep('location', said);
    else unplaced.push(said);
  });
  return {
    profile: { ...profile, links: links.map(completeLink).filter(isWebLink) },
    unplaced,
    prose,
  };
}
