import type { ProfileFields } from '@/types/profile.types';
import { completeLink, isWebLink } from '@/utils/links';
import type { Career } from '../career';
import { getLineText, type CvLine } from '../lines/cvLine';
import { hasOpenEnding, joinWrapped } from '../lines/wrapping';
import { ADDRESS_LABELS } from '../words/labelWords';
import { createMatcher } from '../words/wordTable';
import { isOnlyPeriod } from './periods';
import { DOCUMENT_NAME, isContactLabel, isNameLabel, type PersonName } from './personName';
import { isProse, splitPieces } from './pieces';
import { splitPlace } from './places';
import { namesJob } from './vocabulary';

const EMAIL = /[\p{L}\d._%+-]{1,64}@[\p{L}\d-]{1,63}(?:\.[\p{L}\d-]{1,63}){1,5}/gu;
const LINK =
  /(?:https?:\/\/|www\.)[^\s|,;()]+|\b(?:[a-z\d-]{1,63}\.){1,3}(?:com|org|io|dev|me|app|page|uk|de|fr)\b(?:\/[^\s|,;()]*)?/gi;
const PHONE = /(?<![\w#])(?:\(?\+ ?|\()?\d(?:[ ().–-]{0,3}\d){7,14}(?!\d)/g;
/** A one-word label whose value was extracted and replaced by a tab, such as "Home: ". */
const EMPTY_LABEL = /[\p{L}-]{1,20}: ?(?=\t)/gu;
const POSTCODE_AND_TOWN = /\b\d{4,5},? \p{Lu}[\p{L} -]{2,30}$/u;
const MAX_STREET_WORD_COUNT = 5;
const LONGEST_CONTACT_LINE = 400;
const MAX_EXTRA_LINE_LENGTH = 100;

const isAddressLabel = createMatcher(ADDRESS_LABELS);

/** Splits "Phone: 0113" into its label and value. A label alone, as in "(Home)", has no value. */
function splitLabel(piece: string): { label: string; value: string } {
  const [label = '', ...rest] = piece.split(/\.?: ?|\.$/);
  const isLabel = isContactLabel(label) || isAddressLabel(label) || isNameLabel(label);
  return isLabel ? { label, value: rest.join(': ') } : { label: '', value: piece };
}

/** Returns the location in `piece`, with the town or street before it, and the text that is left. */
function splitLocation(piece: string): { text: string; location?: string } {
  const { name, place } = splitPlace(piece);
  if (!place && !POSTCODE_AND_TOWN.test(piece)) return { text: piece };
  const isAddress = !namesJob(name) && name.split(' ').length <= MAX_STREET_WORD_COUNT;
  return isAddress ? { text: '', location: piece } : { text: name, location: place };
}

/** True for a remark such as "Right to work in the UK" below a line of contact details. */
function isExtraLine({ text }: CvLine, previousLine: CvLine | undefined): boolean {
  const contacts = previousLine?.text ?? '';
  const followsContacts = contacts.search(EMAIL) >= 0 || contacts.search(LINK) >= 0;
  return (
    followsContacts &&
    text.length <= MAX_EXTRA_LINE_LENGTH &&
    /^\p{Lu}[^:\t]* \p{Ll}+ [^:\t]*\D$/u.test(text)
  );
}

/** True for a line that holds only email addresses, phone numbers and links. */
export function isContactLine({ text }: CvLine): boolean {
  if (text.length > MAX_EXTRA_LINE_LENGTH) return false;
  const rest = text.replace(EMAIL, '\t').replace(LINK, '\t').replace(PHONE, '\t');
  return rest !== text && !isOnlyPeriod(text) && splitPieces(rest).every(isContactLabel);
}

/** Reads the headline and contact details. `prose` holds the sentences among them. */
export function readContact(
  lines: readonly CvLine[],
  name: PersonName | undefined,
): Partial<Career> & { prose: string[] } {
  const profile: Partial<ProfileFields> = { name: name?.text };
  const links = lines.flatMap((line) => line.links ?? []);
  const unplaced: string[] = [];
  const prose: string[] = [];

  function extractField(field: 'email' | 'phone' | 'location' | 'headline', text: string): string {
    profile[field] ??= text;
    if (profile[field] !== text) unplaced.push(text);
    return '\t';
  }

  function extractContacts(text: string): string {
    return text
      .replace(/\s?:\s/g, ': ')
      .replace(EMAIL, (email) => extractField('email', email))
      .replace(LINK, (link) => {
        links.push(link.replace(/\.$/, ''));
        return '\t';
      })
      .replace(PHONE, (phone) => (isOnlyPeriod(phone) ? phone : extractField('phone', phone)))
      .replace(EMPTY_LABEL, '');
  }

  lines.forEach((line, index) => {
    if (line.text.length > LONGEST_CONTACT_LINE) return void prose.push(getLineText(line));
    const previousLine = lines[index - 1];
    const rest = extractContacts(line.text);
    const hasContacts = rest !== line.text.replace(/\s?:\s/g, ': ');
    const namePart = name?.parts
      .flatMap((part) => (part.line === line ? part.text : []))
      .join('\t');
    const fields = splitPieces(
      rest
        .replace(namePart || (name?.text ?? ''), '')
        .replace(DOCUMENT_NAME, '')
        .replace(/\p{So}/gu, ''),
    ).map(splitLabel);
    const pieces = fields.flatMap(({ value }) => value || []);
    const firstLabel = fields[0]?.label ?? '';
    if (pieces.length === 0 || (namePart && isNameLabel(firstLabel) && pieces.length === 1)) return;
    if (isAddressLabel(firstLabel) && pieces.length === 1 && !hasContacts)
      return void extractField('location', pieces.join());
    if (pieces.some(isProse) && (line.text.length > 100 || line.text.endsWith('.')))
      return void prose.push(getLineText(line));

    const others = pieces.flatMap((piece) => {
      // A place after another label is a birthplace or a nationality.
      const { text, location } = piece.includes(':') ? { text: piece } : splitLocation(piece);
      if (location) extractField('location', location);
      return text || [];
    });
    const text = others.join(' | ');
    const followsName = previousLine === name?.parts.at(-1)?.line && !hasContacts && text !== '';
    const continuesHeadline =
      previousLine?.size !== undefined &&
      previousLine.text === profile.headline &&
      previousLine.look === line.look &&
      line.text === line.text.toUpperCase();
    const isTown =
      hasContacts && !namePart && /^\p{Lu}[\p{L} ,.-]+$/u.test(text) && !hasOpenEnding(text);
    if (continuesHeadline && text === line.text)
      profile.headline = joinWrapped(previousLine.text, text);
    else if (!/[:\d]/.test(text) && (namesJob(text) || followsName)) extractField('headline', text);
    else if (isTown) extractField('location', text);
    else if (line === lines.at(-1) && text === line.text && isExtraLine(line, previousLine))
      profile.extraLine = text;
    else unplaced.push(text);
  });
  return {
    profile: { ...profile, links: links.map(completeLink).filter(isWebLink) },
    unplaced,
    prose,
  };
}
