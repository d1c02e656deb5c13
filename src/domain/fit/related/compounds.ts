import { memoizeByText } from '@/utils/memoize';
import type { Term } from '../keywords';
import { getStem } from '../stem';

const MIN_COMPOUND_STEM_LENGTH = 8;
const MIN_PART_LENGTH = 4;
const NO_PARTS: readonly string[] = [];

/** Spellings that are common in German and rare in English, French and Spanish. */
const GERMAN_SPELLING =
  /[äöüß]|sch(?!ed|ool|ol|em)|ung(?:en|s|$)|[hk]eit|ei[btlnsc]|[^aeiouc]z[^a]|z[uw]|pf|k[tuaor]|ik|cht|[aeo]h[lmnr]|[a-z]{4}(?:management|manager|system|software|technik|analyse|service|marketing|prozess|team)/i;

const listParts = memoizeByText((key): readonly string[] => {
  const parts = new Set<string>();
  for (let index = MIN_PART_LENGTH; index <= key.length - MIN_PART_LENGTH; index += 1) {
    parts.add(getStem(key.slice(0, index))).add(getStem(key.slice(index)));
  }
  parts.delete(getStem(key));
  return [...parts];
});

/**
 * Returns the stems of every possible first and last part of a German compound. Most are not words,
 * and match nothing; "Kundenbetreuung" gives those of "Kunden" and "Betreuung" among them.
 */
export function splitCompound({ text, key, stem }: Term): readonly string[] {
  const isCandidate = stem.length >= MIN_COMPOUND_STEM_LENGTH && GERMAN_SPELLING.test(text);
  return isCandidate ? listParts(key) : NO_PARTS;
}
