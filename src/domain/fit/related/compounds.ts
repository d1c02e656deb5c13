import { memoizeByText } from '@/utils/memoize';
import { fold } from '@/utils/text';
import type { Term } from '../keywords';
import { getStem } from '../stem';
import { wordSet } from '../stopWords';

const MIN_COMPOUND_LENGTH = 10;
const MIN_PART_LENGTH = 4;
const NO_PARTS: readonly string[] = [];

/** Spellings that are common in German and rare in English, French and Spanish. */
const GERMAN_SPELLING =
  /^daten|[äöüß]|sch(?!ed|ool|ol|em)|ung(?:en|s|$)|[hk]eit|ei[btlnsc]|[^aeiouc]z[^a]|z[uw]|pf|k[tuaor]|ik|cht|[aeo]h[lmnr]|[a-z]{4}(?:management|manager|system|software|technik|analyse|service|marketing|prozess|team)/i;

/** Parts that many unrelated compounds share. */
const GENERIC_PARTS = new Set(
  [
    ...wordSet(`abteilung arbeit bereich bereitschaft entwicklung erfahrung fahigkeit kenntnis kenntnisse
  management prozess starke system weise`),
  ].map(getStem),
);

const listParts = memoizeByText((text): readonly string[] => {
  if (!GERMAN_SPELLING.test(text)) return NO_PARTS;
  const key = fold(text);
  const parts = new Set<string>();
  for (let index = MIN_PART_LENGTH; index <= key.length - MIN_PART_LENGTH; index += 1) {
    parts.add(getStem(key.slice(0, index))).add(getStem(key.slice(index)));
  }
  parts.delete(getStem(key));
  return [...parts].filter((part) => !GENERIC_PARTS.has(part));
});

/**
 * Returns the stems of every possible first and last part of a German compound. Most are not words,
 * and match nothing; "Kundenbetreuung" gives those of "Kunden" and "Betreuung" among them.
 */
export function splitCompound({ text }: Term): readonly string[] {
  return text.length >= MIN_COMPOUND_LENGTH ? listParts(text) : NO_PARTS;
}
