import { STANDINGS } from '../vocabulary/credentials';
import { FUNCTION_WORDS } from '../vocabulary/english';
import { LEGAL_SUFFIXES } from '../vocabulary/organisations';
import { wordsIn } from './sentences';
import type { Word } from './sentences';
import { hasCapital, initialsOf, isAbbreviation, isContent } from './words';

/** The words of one name or record, in the forms that a rewrite may give them. */
export interface Terms {
  stems: ReadonlySet<string>;
  /** Abbreviations that it uses, which a rewrite may spell out. */
  abbreviations: readonly string[];
  /** The first letters of its capitalised words, which a rewrite may abbreviate it to. */
  initials: string;
}

export function termsOf(words: readonly Word[]): Terms {
  const abbreviations = words.filter(isAbbreviation).map(({ key }) => key);
  const implied = wordsIn(abbreviations.flatMap((key) => STANDINGS.get(key) ?? []).join(' '));
  const capitalised = words.filter(hasCapital);
  // `Power BI` is also written `PowerBI`.
  const joined = capitalised
    .slice(1)
    .map((word, place) => `${capitalised[place]?.key}${word.stem}`);
  return {
    stems: new Set([...[...words, ...implied].map(({ stem }) => stem), ...joined]),
    abbreviations: [...new Set(abbreviations)],
    initials: initialsOf(capitalised),
  };
}

function hasWord(terms: Terms, word: Word, standsAlone: boolean): boolean {
  if (terms.stems.has(word.stem)) return true;
  // Two letters match some initials by chance.
  if (standsAlone && word.key.length <= 2) return terms.initials === word.key;
  return terms.initials.includes(word.key.replace(/[&\d]/g, '')) && isAbbreviation(word);
}

/** The words that spell out one of the abbreviations, as `Basic Life Support` does `BLS`. */
function spelledOut({ abbreviations }: Terms, words: readonly Word[]): Word[] {
  return abbreviations.flatMap((letters) => {
    const content = words.filter(isContent);
    const from = initialsOf(content).indexOf(letters);
    const isTelling = letters.length > 2 || content.length === 2;
    return from >= 0 && isTelling ? content.slice(from, from + letters.length) : [];
  });
}

/** Whether every word of the phrase that matters is among the terms. */
export function covers(terms: Terms, phrase: readonly Word[]): boolean {
  return phrase.every(
    (word) =>
      FUNCTION_WORDS.has(word.key) ||
      (word !== phrase[0] && LEGAL_SUFFIXES.has(word.key)) ||
      hasWord(terms, word, phrase.length === 1) ||
      (phrase.length > 1 && spelledOut(terms, phrase).includes(word)),
  );
}

export function anyCovers(sources: readonly Terms[], phrase: readonly Word[]): boolean {
  return sources.some((terms) => covers(terms, phrase));
}
