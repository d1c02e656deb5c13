import type { Profile } from '@/types/profile.types';
import { escapePattern } from '@/utils/text';

interface PrivacyMask {
  hide: <Value>(value: Value) => Value;
  restore: <Value>(value: Value) => Value;
}

const MARK = String.raw`\[\[\d{1,6}\]\]`;
const LABEL_FIELDS = new Set(['task', 'kind', 'ref', 'coverage', 'status']);
/** The end of a number, which stays the same with or without a country code or a leading zero. */
const SUBSCRIBER_DIGITS = 9;
const SHORTEST_PHONE = 6;

function buildWholeWordPattern(text: string): string {
  const literal = escapePattern(text).replace(/\s+/g, '\\s+');
  // Scripts without case, such as Chinese, put no space around a name.
  return String.raw`(?<![\p{LC}\d])${literal}(?![\p{LC}\d])`;
}

function buildPhonePatterns(phone: string): string[] {
  const digits = phone.match(/\d/g) ?? [];
  if (digits.length < SHORTEST_PHONE) return [];
  const gap = '[ ().-]{0,3}';
  return [String.raw`[+(]{0,2}(?:\d${gap}){0,6}${digits.slice(-SUBSCRIBER_DIGITS).join(gap)}`];
}

function buildPrivatePatterns({ name, email, phone, links }: Profile): string[] {
  const addresses = links.map((link) => link.replace(/^https?:\/\/(www\.)?|\/$/g, ''));
  const literals = [email, ...addresses, name].filter((text) => text !== undefined);
  return [...literals.map(buildWholeWordPattern), ...buildPhonePatterns(phone ?? '')];
}

function mapTexts<Value>(value: Value, change: (text: string) => string): Value {
  return JSON.parse(JSON.stringify(value ?? null), (field, text: unknown) =>
    typeof text === 'string' && !LABEL_FIELDS.has(field) ? change(text) : text,
  ) as Value;
}

function toTitleCase(word: string): string {
  return word.toLowerCase().replace(/(?<=^|['’])\p{L}/gu, (letter) => letter.toUpperCase());
}

/**
 * Matches each word of `name` as stored, in title case and in upper case, since an imported name is
 * often in capitals. No pattern is all lower case, so "Will" does not match "will".
 */
function getNamePartPatterns(name: string): string[] {
  const parts = name.match(/\p{LC}[\p{L}\p{M}'’]+/gu) ?? [];
  const spellings = parts.flatMap((part) => [part, toTitleCase(part), part.toUpperCase()]);
  return [...new Set(spellings)]
    .filter((text) => text !== text.toLowerCase())
    .map(buildWholeWordPattern);
}

/**
 * The profile is never sent, but a CV section or an evidence item may repeat its name or contact
 * details. `hide` replaces those with numbered placeholders, and `restore` reverses it.
 */
export function createPrivacyMask(profile: Profile | undefined): PrivacyMask {
  const patterns = [
    // Text that already looks like a placeholder is masked too, so that it is restored unchanged.
    new RegExp([MARK, ...(profile ? buildPrivatePatterns(profile) : [])].join('|'), 'giu'),
    ...getNamePartPatterns(profile?.name ?? '').map((pattern) => new RegExp(pattern, 'gu')),
  ];
  const maskedTexts: string[] = [];

  function getPlaceholder(text: string): string {
    if (!maskedTexts.includes(text)) maskedTexts.push(text);
    return `[[${maskedTexts.indexOf(text) + 1}]]`;
  }

  function getMaskedText(placeholder: string): string {
    return maskedTexts[Number(placeholder.slice(2, -2)) - 1] ?? '';
  }

  return {
    hide: (value) =>
      mapTexts(value, (text) =>
        patterns.reduce((result, pattern) => result.replace(pattern, getPlaceholder), text),
      ),
    restore: (value) =>
      mapTexts(value, (text) => text.replace(new RegExp(MARK, 'g'), getMaskedText)),
  };
}
