import { fold } from '@/utils/text';
import type { CvLine } from '../lines/cvLine';
import type { ParsedEntry } from '../structure/selectFields';
import type { Choice } from '../structure/types';
import { CONTACT_LABELS, DOCUMENT_NAMES, NAME_LABEL_WORDS } from '../words/labelWords';
import { createAlternation, createMatcher, splitWords } from '../words/wordTable';
import { getFieldText } from './entryText';

export interface PersonName {
  text: string;
  /** Its text on each line that it is written on. */
  parts: { text: string; line: CvLine }[];
  isCertain: boolean;
}

export const DOCUMENT_NAME = new RegExp(
  `\\b${createAlternation(DOCUMENT_NAMES)}(?: of| de| von)?(?!\\p{L})`,
  'giu',
);
export const isContactLabel = createMatcher(CONTACT_LABELS);

const NAME_LABEL = new RegExp(
  `^(?:${createAlternation(NAME_LABEL_WORDS)}(?:s|\\(s\\))?(?: und | et | y |[ ,/&]{0,3})){1,2}$`,
);
const MIN_PROBABILITY = 0.08;
const MIN_CERTAIN_PROBABILITY = 0.8;
const ATYPICAL_NAME_WEIGHT = 0.1;

export function isNameLabel(text: string): boolean {
  return NAME_LABEL.test(fold(text).trim());
}

/** True for "Ada Byron AB", whose last word is a monogram. */
function endsInInitials(words: readonly string[]): boolean {
  return (
    words.length > 2 &&
    words.at(-1) ===
      words
        .slice(0, -1)
        .map((word) => word.charAt(0))
        .join('')
  );
}

/** Nearly every CV states a name, which has several words and none of them twice. */
function scoreName(choice: Choice): number {
  const words = splitWords(getFieldText(choice));
  const isTypical =
    words.length > 1 &&
    !endsInInitials(words) &&
    (choice.ranges.length === 1 || new Set(words).size === words.length);
  return (
    choice.probability *
    (isTypical ? 1 : ATYPICAL_NAME_WEIGHT) *
    (words.length > 0 ? 1 : ATYPICAL_NAME_WEIGHT)
  );
}

export function readPersonName(person: ParsedEntry | undefined): PersonName | undefined {
  const [name] = (person?.alternatives.name ?? [])
    .filter(({ probability }) => probability > MIN_PROBABILITY)
    .sort((a, b) => scoreName(b) - scoreName(a));
  const text = getFieldText(name);
  if (!name || !text) return undefined;
  return {
    text,
    parts: name.ranges.map((range) => ({
      text: getFieldText({ ranges: [range] }),
      line: range.line,
    })),
    isCertain: name.probability >= MIN_CERTAIN_PROBABILITY && text.includes(' '),
  };
}
