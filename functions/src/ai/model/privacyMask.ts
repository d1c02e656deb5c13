import type { Profile } from '../../../../src/types/profile.types';

interface PrivacyMask {
  hide: <Value>(value: Value) => Value;
  restore: <Value>(value: Value) => Value;
}

const MARK = String.raw`\[\[\d{1,6}\]\]`;
const LABEL_FIELDS = new Set(['task', 'kind', 'ref', 'coverage']);
/** The end of a number, which stays the same with or without a country code or a leading zero. */
const SUBSCRIBER_DIGITS = 9;
const SHORTEST_PHONE = 6;

function wholeWords(text: string): string {
  const literal = text.replace(/[$()*+.?[\\\]^{|}]/g, String.raw`\$&`).replace(/\s+/g, '\\s+');
  // Scripts without case, such as Chinese, put no space around a name.
  return String.raw`(?<![\p{LC}\d])${literal}(?![\p{LC}\d])`;
}

function phonePatterns(phone: string): string[] {
  const digits = phone.match(/\d/g) ?? [];
  if (digits.length < SHORTEST_PHONE) return [];
  const gap = '[ ().-]{0,3}';
  return [String.raw`[+(]{0,2}(?:\d${gap}){0,6}${digits.slice(-SUBSCRIBER_DIGITS).join(gap)}`];
}

function privatePatterns({ name, email, phone, links }: Profile): string[] {
  const addresses = links.map((link) => link.replace(/^https?:\/\/(www\.)?|\/$/g, ''));
  const literals = [email, ...addresses, name].filter((text) => text !== undefined);
  return [...literals.map(wholeWords), ...phonePatterns(phone ?? '')];
}

function mapTexts<Value>(value: Value, change: (text: string) => string): Value {
  return JSON.parse(JSON.stringify(value ?? null), (field, text: unknown) =>
    typeof text === 'string' && !LABEL_FIELDS.has(field) ? change(text) : text,
  ) as Value;
}

/**
 * The profile is never sent, but people also type their name or number into a summary.
 * Those travel as numbered marks, and are put back into the answer.
 */
export function privacyMask(profile: Profile | undefined): PrivacyMask {
  // Text that already looks like a mark is masked too, so that it comes back as it was.
  const details = new RegExp([MARK, ...(profile ? privatePatterns(profile) : [])].join('|'), 'giu');
  const hidden = new Map<string, string>();

  function markFor(detail: string): string {
    const mark = `[[${hidden.size + 1}]]`;
    hidden.set(mark, detail);
    return mark;
  }

  return {
    hide: (value) => mapTexts(value, (text) => text.replace(details, markFor)),
    restore: (value) =>
      mapTexts(value, (text) =>
        text.replace(new RegExp(MARK, 'g'), (mark) => hidden.get(mark) ?? ''),
      ),
  };
}
