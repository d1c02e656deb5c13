import { STANDINGS } from '../vocabulary/credentials';
import { FUNCTION_WORDS } from '../vocabulary/english';
import { LEGAL_SUFFIXES } from '../vocabulary/organisations';
import { wordsIn } from './sentences';
import type { Word } from './sentences';
import { hasCapital, initialsOf, isContent } from './words';

/** The words of one name or record, in the forms that a rewrite may give them. */
export interface Terms {
  stems: ReadonlySet<string>;
  /** Abbreviations that it uses, which a rewrite may spell out. */
  abbreviations: readonly string[];
  /** The first letters of its capitalised words, which a rewrite may abbreviate it to. */
  initials: string;
}

export function buildTerms(words: readonly Word[]): Terms {
  const abbreviations = words.filter((word) => word.isAbbreviation).map(({ key }) => key);
  const implied = wordsIn(abbreviations.flatMap((key) => STANDINGS.get(key) ?? []).join(' '));
  const capitalised = words.filter(hasCapital);
  // `Power BI` is also written `PowerBI`.
  const joined = capitalised
    .slice(1)
    .map((word, index) => `${capitalised[index]?.key}${word.stem}`);
  return {
    stems: new Set([...[...words, ...implied].map(({ stem }) => stem), ...joined]),
    abbreviations: [...new Set(abbreviations)],
    initials: initialsOf(capitalised),
  };
}

function hasWord(terms: Terms, word: Word, isSingleWord: boolean): boolean {
  if (terms.stems.has(word.stem)) return true;
  // Two letters match some initials by chance.
  if (isSingleWord && word.key.length <= 2) return terms.initials === word.key;
  return word.isAbbreviation && terms.initials.includes(word.key.replace(/[&\d]/g, ''));
}

/** The words that spell out one of the abbreviations, as `Basic Life Support` does `BLS`. */
function findExpansionWords({ abbreviations }: Terms, words: readonly Word[]): Word[] {
  const content = words.filter(isContent);
  const initials = initialsOf(content);
  return abbreviations.flatMap((letters) => {
    const from = initials.indexOf(letters);
    const isDistinctive = letters.length > 2 || content.length === 2;
    return from >= 0 && isDistinctive ? content.slice(from, from + letters.length) : [];
  });
}

/** Whether `terms` contains every word of `phrase`, ignoring function words and legal suffixes. */
export function coversPhrase(terms: Terms, phrase: readonly Word[]): boolean {
  return phrase.every(
    (word) =>
      FUNCTION_WORDS.has(word.key) ||
      (word !== phrase[0] && LEGAL_SUFFIXES.has(word.key)) ||
      hasWord(terms, word, phrase.length === 1) ||
      (phrase.length > 1 &&
        terms.abbreviations.some((letters) => letters.includes(word.key.charAt(0))) &&
        findExpansionWords(terms, phrase).includes(word)),
  );
}

export function anyCovers(sources: readonly Terms[], phrase: readonly Word[]): boolean {
  return sources.some((terms) => coversPhrase(terms, phrase));
}
