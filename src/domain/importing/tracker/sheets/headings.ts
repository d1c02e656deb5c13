import type { Field } from '../fields';
import { toPlainWords } from '../plainWords';
import { ENGLISH_HEADINGS } from '../vocabulary/englishHeadings';
import { TRANSLATED_HEADINGS } from '../vocabulary/translatedHeadings';

const FILLER =
  /\b(?:the|of|der|des|de|du|del|d|la|le|l|my|your|if|any|optional|y n|yes no|(?:dd|mm|yy|yyyy)\b)\b/g;

/** The last word of `Company/Job address` belongs to both parts. */
const EMPLOYER_DETAIL = /\w (?:address|location|website|link|url)$/i;

export interface HeadingMatch {
  field: Field;
  /** Lower is likelier. */
  rank: number;
}

/** The same for `Date of Application`, `date_application` and `DATEAPPLICATION`. */
export function getHeadingKey(heading: string): string {
  return toPlainWords(heading.replace(/\b([dl])['’]/gi, '$1 '))
    .replace(FILLER, '')
    .replaceAll(' ', '');
}

const MATCHES = new Map(
  ENGLISH_HEADINGS.flatMap(([field, ...lists]) =>
    [...lists, ...(TRANSLATED_HEADINGS[field] ?? [])]
      .flatMap((list) => list.split(/,\s+/))
      .map((heading, rank): [string, HeadingMatch] => [getHeadingKey(heading), { field, rank }]),
  ),
);

/** `Role / Team` and `Salary (£)` go by their first part, and give way to a whole match. */
export function matchHeading(heading: string): HeadingMatch | undefined {
  const whole = MATCHES.get(getHeadingKey(heading));
  if (whole) return whole;
  const [firstPart = ''] = heading.split(/[/([&+,|\n]| - | or /i, 1);
  const partial = MATCHES.get(getHeadingKey(firstPart));
  if (partial?.field === 'employer' && EMPLOYER_DETAIL.test(heading)) return undefined;
  return partial && { ...partial, rank: partial.rank + MATCHES.size };
}
