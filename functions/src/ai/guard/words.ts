import dictionary from 'an-array-of-english-words';
import { stemmer } from 'stemmer';
import { findFigures } from '@/domain/figures/findFigures';
import { groupConsecutiveItems } from '@/utils/arrays';
import { memoizeByText } from '@/utils/memoize';
import { fold } from '@/utils/text';
import { SYNONYM_GROUPS } from './vocabulary/claims';
import { CONJUNCTION, FUNCTION_WORD } from './vocabulary/grammar';

export interface Word {
  text: string;
  start: number;
  end: number;
  /** Folded, without dots, apostrophes or a possessive ending. */
  key: string;
  stem: string;
  /** The characters between the previous word and this one. */
  separator: string;
  /** Neither a function word nor part of a figure. */
  isContent: boolean;
  isAcronym: boolean;
  /** Indexes into `SYNONYM_GROUPS`. */
  synonymGroups: number[];
}

// A dotted abbreviation, a French elision, one Chinese or Japanese character, or any other word.
const WORD =
  /(?:\p{Lu}\p{Ll}?\.){1,3}\p{Lu}\p{Ll}{0,2}(?!\p{L})\.?|(?:[dljDLJ]|[Qq]u|jusqu)(?=['’])|[\u3040-\u30ff\u3400-\u9fff]|[\p{L}\p{M}\d]+(?:(?:['’&]|\.(?=js\b)|(?<=\b\p{Lu})\/(?=\p{Lu}\b))\p{L}+)*(?:\+\+|#)?/gu;

const MIN_COMPOUND_PART_LENGTH = 5;

function toKey(text: string): string {
  const folded = fold(text).replace(/(?<!master|bachelor)['’]s$/, '');
  return folded.replace(/['’.]/g, '');
}

/** Unifies British and American spelling, and the two spellings of an umlaut. */
function getStem(key: string): string {
  const spelling = key
    .replace(/^saint$/, 'st')
    .replace(/([iy])z(?=[eai])/, '$1s')
    .replace(/(?<=..)our(?=s?$)/, 'or')
    .replace(/tre(?=s?$)/, 'ter')
    .replace(/(?<=[aou])e(?=[^aeiou]{2})/, '');
  return stemmer(spelling);
}

export function isCapitalised({ text }: Word): boolean {
  return /\p{Lu}/u.test(text);
}

const analyseKey = memoizeByText((key) => ({
  stem: getStem(key),
  synonymGroups: SYNONYM_GROUPS.flatMap((group, index) => (group.test(key) ? [index] : [])),
}));

export function splitWords(text: string, figures = findFigures(text)): Word[] {
  let previousEnd = 0;
  return Array.from(text.matchAll(WORD), ({ 0: wordText, index: start }) => {
    const key = toKey(wordText);
    const separator = text.slice(previousEnd, start);
    previousEnd = start + wordText.length;
    const isFigure = figures.some((figure) => figure.start <= start && start < figure.end);
    const isFunctionWord = FUNCTION_WORD.test(key) && !/^\p{Lu}{2,}$/u.test(wordText);
    return {
      text: wordText,
      start,
      end: previousEnd,
      key,
      ...analyseKey(key),
      separator,
      isContent: !isFigure && !isFunctionWord,
      isAcronym: /^\p{Lu}[\p{Lu}\d&/]+s?$/u.test(wordText),
    };
  });
}

/** Splits at punctuation and conjunctions, which gives clauses and list items. */
export function splitClauses<Item extends Word>(words: readonly Item[]): Item[][] {
  return groupConsecutiveItems(
    words,
    (word) =>
      /[,;:()–—|]| - /.test(word.separator) || (!word.isContent && CONJUNCTION.test(word.key)),
  );
}

/** Returns each run of adjacent words that satisfy `predicate`, with no punctuation inside it. */
export function findRuns<Item extends Word>(
  words: readonly Item[],
  predicate: (word: Item) => boolean,
): Item[][] {
  return groupConsecutiveItems(
    words,
    (word, previous) => !predicate(word) || !predicate(previous) || /[^\s&-]/.test(word.separator),
  ).filter((run) => run.every(predicate));
}

/** The stemmer knows only English, so a long common prefix also counts. */
export function isSameWord(first: Word, second: Word): boolean {
  if (first.key[0] !== second.key[0]) return false;
  if (first.stem === second.stem) return true;
  const minLength = Math.min(first.key.length, second.key.length);
  let prefixLength = 0;
  while (prefixLength < minLength && first.key[prefixLength] === second.key[prefixLength])
    prefixLength += 1;
  if (prefixLength < 4 || first.isAcronym || second.isAcronym) return false;
  const shorterEnding = minLength - prefixLength;
  const longerEnding = Math.max(first.key.length, second.key.length) - prefixLength;
  return prefixLength === 4
    ? longerEnding <= 1
    : shorterEnding <= prefixLength - 4 && longerEnding <= 5;
}

function containsWord(whole: Word, { stem }: Word): boolean {
  return stem.length >= MIN_COMPOUND_PART_LENGTH && whole.key.includes(stem.slice(0, 7));
}

/** Whether two words are synonyms, or one is part of the other, as "Daten" is of "Kundendaten". */
export function isRelatedWord(first: Word, second: Word): boolean {
  return (
    first.synonymGroups.some((group) => second.synonymGroups.includes(group)) ||
    containsWord(first, second) ||
    containsWord(second, first)
  );
}

/** Returns the words of `words` whose initials spell `acronym`, or an empty array. */
export function findExpansion<Item extends Word>(acronym: Word, words: readonly Item[]): Item[] {
  const letters = [...acronym.text.replace(/&|s$/g, '').toLowerCase()];
  const contentWords = words.filter((word) => word.isContent && !word.isAcronym);
  const index = contentWords.findIndex((_, start) =>
    letters.every((letter, offset) => contentWords[start + offset]?.key[0] === letter),
  );
  const expansion = index < 0 ? [] : contentWords.slice(index, index + letters.length);
  return expansion.slice(1).every(({ separator }) => /^[ &-]+$/.test(separator)) ? expansion : [];
}

/** Uses a binary search, which spares each cold start from indexing 275,000 words. */
export function isEnglishWord({ key }: Word): boolean {
  let low = 0;
  let high = dictionary.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((dictionary[middle] ?? '') < key) low = middle + 1;
    else high = middle;
  }
  return dictionary[low] === key;
}
