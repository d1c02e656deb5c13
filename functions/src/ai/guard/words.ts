import dictionary from 'an-array-of-english-words';
import { stemmer } from 'stemmer';
import { findFigures } from '@/domain/figures/findFigures';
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

export function isAcronym({ text }: Word): boolean {
  return /^\p{Lu}[\p{Lu}\d&/]+s?$/u.test(text);
}

export function isCapitalised({ text }: Word): boolean {
  return /\p{Lu}/u.test(text);
}

const analyseKey = memoizeByText(
  (key) => ({
    stem: getStem(key),
    synonymGroups: SYNONYM_GROUPS.flatMap((group, index) => (group.test(key) ? [index] : [])),
  }),
  
);

export function splitWords(text: string): Word[] {
  const figures = findFigures(text);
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
    };
  });
}

/** Splits `words` into consecutive groups. `startsGroup` is not called for the first word. */
export function groupWords<Item extends Word>(
  words: readonly Item[],
  startsGroup: (word: Item, previous: Item) => boolean,
): Item[][] {
  const groups: Item[][] = [];
  words.forEach((word, index) => {
    const previous = words[index - 1];
    if (!previous || startsGroup(word, previous)) groups.push([]);
    groups.at(-1)?.push(word);
  });
  return groups;
}

/** Splits at punctuation and conjunctions, which gives clauses and list items. */
export function splitClauses<Item extends Word>(words: readonly Item[]): Item[][] {
  return groupWords(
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
  return groupWords(
    words,
    (word, previous) => !predicate(word) || !predicate(previous) || /[^\s&-]/.test(word.separator),
  ).filter((run) => run.every(predicate));
}

/** The stemmer knows only English, so a long common prefix also counts. */
export function isSameWord(first: Word, second: Word): boolean {
  if (first.stem === second.stem) return true;
  if (isAcronym(first) || isAcronym(second)) return false;
  let prefixLength = 0;
  while (prefixLength < first.key.length && first.key[prefixLength] === second.key[prefixLength])
    prefixLength += 1;
  const [shorter = 0, longer = 0] = [first, second]
    .map(({ key }) => key.length - prefixLength)
    .sort((a, b) => a - b);
  if (prefixLength < 4) return false;
  return prefixLength === 4 ? longer <= 1 : shorter <= prefixLength - 4 && longer <= 5;
}

/** Whether two words are synonyms, or share a part as "Kundendaten" and "Datensatz" do. */
export function isRelatedWord(first: Word, second: Word): boolean {
  const contains = (whole: Word, part: Word): boolean =>
    part.stem.length >= MIN_COMPOUND_PART_LENGTH && whole.key.includes(part.stem.slice(0, 7));
  return (
    first.synonymGroups.some((group) => second.synonymGroups.includes(group)) ||
    contains(first, second) ||
    contains(second, first)
  );
}

/** Returns the words of `words` whose initials spell `acronym`, or an empty array. */
export function findExpansion<Item extends Word>(acronym: Word, words: readonly Item[]): Item[] {
  const letters = fold(acronym.text.replace(/[^\p{Lu}]/gu, ''));
  const contentWords = words.filter((word) => word.isContent && !isAcronym(word));
  const index = contentWords
    .map(({ key }) => key.charAt(0))
    .join('')
    .indexOf(letters);
  return index < 0 || letters.length < 2 ? [] : contentWords.slice(index, index + letters.length);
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
