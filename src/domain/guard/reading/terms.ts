import { STANDINGS } from '../vocabulary/credentials';

import { LEGAL_SUFFIXES } from '../vocabulary/organisations';
import { computeStem, wordsIn } from './sentences';
import type { Word } from './sentences';
import { hasCapital, initialsOf, isContent, isFunctionWord, splitAtPunctuation } from './words';

/** The words of one name or record, in the forms that a rewrite may give them. */
export interface Terms {
  words: readonly Word[];
  stems: ReadonlySet<string>;
  /** Abbreviations that it uses, which a rewrite may spell out. */
  abbreviations: readonly string[];
  /** For each phrase between punctuation marks, the first letters of its capitalised words. */
  initials: readonly string[];
}

export function buildTerms(words: readonly Word[]): Terms {
  const abbreviations = words.filter((word) => word.isAbbreviation).map(({ key }) => key);
  const implied = wordsIn(abbreviations.flatMap((key) => STANDINGS.get(key) ?? []).join(' '));
  const capitalised = words.filter(hasCapital);
  // `Power BI` is also written `PowerBI`.
  const joined = capitalised
    .slice(1)
    .map((word, index) => computeStem(`${capitalised[index]?.key}${word.key}`));
  return {
    words,
    stems: new Set([...[...words, ...implied].map(({ stem }) => stem), ...joined]),
    abbreviations: [...new Set(abbreviations)],
    initials: splitAtPunctuation(words).map((phrase) => initialsOf(phrase.filter(hasCapital))),
  };
}

/** Returns `rd` for `R&D` and `ga` for `GA4`. */
export function getLetters(abbreviation: Word): string {
  return abbreviation.key.replace(/[&\d]/g, '');
}

function hasWord(terms: Terms, word: Word, isSingleWord: boolean): boolean {
  if (terms.stems.has(word.stem)) return true;
  if (!word.isAbbreviation) return false;
  // Two letters often match part of the initials by chance, so they must match in full.
  if (isSingleWord && word.key.length <= 2) return terms.initials.includes(word.key);
  return terms.initials.some((initials) => initials.includes(getLetters(word)));
}

/** The words that spell out one of the abbreviations, as `Basic Life Support` does `BLS`. */
function findExpansionWords({ abbreviations }: Terms, words: readonly Word[]): Word[] {
  const content = words.filter(isContent);
  const initials = initialsOf(content);
  return abbreviations.flatMap((letters) => {
    const from = initials.indexOf(letters);

    return from >= 0 ? content.slice(from, from + letters.length) : [];
  });
}

/** Returns `phrase` without function words and legal suffixes. */
export function getRequiredWords(phrase: readonly Word[]): Word[] {
  return phrase.filter(
    (word, index) => !isFunctionWord(word) && (index === 0 || !LEGAL_SUFFIXES.has(word.key)),
  );
}

/** Whether `terms` contains every required word of `phrase`, directly or as an abbreviation. */
export function coversPhrase(terms: Terms, phrase: readonly Word[]): boolean {
  const missingWords = getRequiredWords(phrase).filter(
    (word) => !hasWord(terms, word, phrase.length === 1),
  );
  if (missingWords.length === 0) return true;
  if (terms.abbreviations.length === 0) return false;
  const expansionWords = findExpansionWords(terms, phrase);
  return missingWords.every((word) => expansionWords.includes(word));
}

export function anyCovers(sources: readonly Terms[], phrase: readonly Word[]): boolean {
  return sources.some((terms) => coversPhrase(terms, phrase));
}
