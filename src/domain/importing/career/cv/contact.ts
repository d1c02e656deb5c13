import type { ProfileFields } from '@/types/profile.types';
import { completeLink, isWebLink } from '@/utils/links';
import type { Career } from '../career';
import { sentenceOf, type CvLine } from '../lines/cvLine';
import { topicOf } from './headings';
import { isOnlyPeriod } from './periods';
import { isProse, piecesOf } from './pieces';
import { isPlace, splitPlace } from './places';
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
/** The visible text of hyperlinks, such as "LinkedIn Profile". */
const LINK_LABELS =
  /^(?:(?:linked-?in|git-?hub|portfolio|twitter|blog|website|homepage|profile)\b[ /]{0,3}){1,5}$/i;
/** A one-word label whose value was extracted and replaced by a tab, such as "Home: ". */
const EMPTY_LABEL = /[\p{L}-]{1,20}: ?(?=\t)/gu;
const INITIALS = /^\p{Lu}{1,3}$/u;
const LONGEST_CONTACT_LINE = 400;

function isPersonName(text: string): boolean {
  if (!NAME.test(text) || LINK_LABELS.test(text)) return false;
  return !topicOf(text) && !namesOrganisation(text) && !isPlace(text);
}

/** A single word counts as a name only when the line holds nothing else. */
function findName(line: CvLine): string | undefined {
  const text = line.text
    .slice(0, LONGEST_CONTACT_LINE)
    .replace(LABEL, '')
    .replace(DOCUMENT_NAME, '');
  const pieces = piecesOf(text.replace(/,| [-–—] /, '\t'));
  const [name = ''] = pieces.filter((piece) => !LINK_LABELS.test(piece) && !INITIALS.test(piece));
  const isSingleWord = /^\p{Lu}\S*$/u.test(name);
  return isPersonName(name) && !(isSingleWord && pieces.length > 1) ? name : undefined;
}

/** The line with the person's name: the largest that could be one, or else the first. */
export function findNameLine(lines: readonly CvLine[]): CvLine | undefined {
  const rank = (line: CvLine): number =>
    (/^(full )?name\s?:/i.test(line.text) ? 100 : (line.size ?? 11)) -
    5 * Number(namesJob(findName(line) ?? ''));
  return lines.filter(findName).sort((a, b) => rank(b) - rank(a))[0];
}

/** Reads the name, headline and contact details. `prose` holds the sentences among them. */
export function readContact(lines: readonly CvLine[]): Partial<Career> & { prose: string[] } {
  const nameLine = findNameLine(lines);
  const profile: Partial<ProfileFields> = { name: nameLine && findName(nameLine) };
  const links = lines.flatMap((line) => line.links ?? []);
  const unplaced: string[] = [];
  const prose: string[] = [];

  function extractField(field: 'email' | 'phone' | 'location' | 'headline', text: string): string {
    profile[field] ??= text;
    if (profile[field] !== text) unplaced.push(text);
    return '\t';
  }

  lines.forEach((line, index) => {
    if (line.text.length > LONGEST_CONTACT_LINE) return void prose.push(sentenceOf(line));
    const rest = line.text
      .replace(/\s?:\s/g, ': ')
      .replace(EMAIL, (email) => extractField('email', email))
      .replace(LINK, (link) => {
        links.push(link.replace(/\.$/, ''));
        return '\t';
      })
      .replace(PHONE, (phone) => (isOnlyPeriod(phone) ? phone : extractField('phone', phone)))
      .replace(EMPTY_LABEL, '');
    const pieces = piecesOf(rest.replace(profile.name ?? '', '').replace(DOCUMENT_NAME, ''))
      .map((piece) => piece.replace(LABEL, ''))
      .filter(Boolean);
    const followsName = lines[index - 1] === nameLine && rest === line.text;
    if (pieces.some(isProse) && (line.text.length > 100 || line.text.endsWith('.')))
      return void prose.push(sentenceOf(line));

    const others = pieces.flatMap((piece) => {
      const { name, place } = splitPlace(piece);
      if (place) extractField('location', place);
      return name || [];
    });
    const remainingText = others.join(' | ');
    const isBesideContacts =
      line !== nameLine &&
      rest !== line.text &&
      others.length === 1 &&
      /^\p{Lu}[\p{L} ,.-]+$/u.test(remainingText);
    if (!/[:\d]/.test(remainingText) && (namesJob(remainingText) || (remainingText && followsName)))
      extractField('headline', remainingText);
    else if (isBesideContacts) extractField('location', remainingText);
    else unplaced.push(remainingText);
  });
  return {
    profile: { ...profile, links: links.map(completeLink).filter(isWebLink) },
    unplaced,
    prose,
  };
}
