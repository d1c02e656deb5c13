import type { ProfileFields } from '@/types/profile.types';
import { completeLink, isWebLink } from '@/utils/links';
import type { Career } from '../career';
import { sentenceOf, type CvLine } from '../lines/cvLine';
import { ADDRESS_LABELS } from '../words/labelWords';
import { createMatcher } from '../words/wordTable';
import { isOnlyPeriod } from './periods';
import { DOCUMENT_NAME, isContactLabel, isNameLabel, type PersonName } from './personName';
import { isProse, piecesOf } from './pieces';
import { isPlace, splitPlace } from './places';
import { namesJob } from './vocabulary';

const EMAIL = /[\p{L}\d._%+-]{1,64}@[\p{L}\d-]{1,63}(?:\.[\p{L}\d-]{1,63}){1,5}/gu;
const LINK =
  /(?:https?:\/\/|www\.)[^\s|,;()]+|\b(?:[a-z\d-]{1,63}\.){1,3}(?:com|org|io|dev|me|app|page|uk|de|fr)\b(?:\/[^\s|,;()]*)?/gi;
const PHONE = /(?<![\w#])(?:\(?\+ ?|\()?\d(?:[ ().–-]{0,3}\d){7,14}(?!\d)/g;
/** A one-word label whose value was extracted and replaced by a tab, such as "Home: ". */
const EMPTY_LABEL = /[\p{L}-]{1,20}: ?(?=\t)/gu;
const LONGEST_CONTACT_LINE = 400;

const isAddressLabel = createMatcher(ADDRESS_LABELS);

/** Splits "Phone: 0113" into its label and value. A label alone, as in "(Home)", has no value. */
function splitLabel(piece: string): { label: string; value: string } {
  const [label = '', ...rest] = piece.split(/\.?: ?|\.$/);
  const isLabel = isContactLabel(label) || isAddressLabel(label) || isNameLabel(label);
  return isLabel ? { label, value: rest.join(': ') } : { label: '', value: piece };
}

/** Reads the headline and contact details. `prose` holds the sentences among them. */
export function readContact(
  lines: readonly CvLine[],
  name: PersonName | undefined,
): Partial<Career> & { prose: string[] } {
  const nameLines = name?.lines ?? [];
  const profile: Partial<ProfileFields> = { name: name?.text };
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
    const namePart = name?.parts[nameLines.indexOf(line)] ?? '';
    const fields = piecesOf(rest.replace(namePart, '').replace(DOCUMENT_NAME, '')).map(splitLabel);
    const pieces = fields.flatMap(({ value }) => value || []);
    const firstLabel = fields[0]?.label ?? '';
    if (namePart && isNameLabel(firstLabel) && pieces.length === 1) return;
    if (isAddressLabel(firstLabel) && pieces.length === 1 && rest === line.text)
      return void extractField('location', pieces.join());
    const followsName = lines[index - 1] === nameLines.at(-1) && rest === line.text;
    if (pieces.some(isProse) && (line.text.length > 100 || line.text.endsWith('.')))
      return void prose.push(sentenceOf(line));

    const others = pieces.flatMap((piece) => {
      const { name: text, place } = splitPlace(piece);
      if (place) extractField('location', place);
      return text || [];
    });
    const remainingText = others.join(' | ');
    const isBesideContacts =
      !namePart &&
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
