import dictionary from 'an-array-of-english-words';
import { stemmer } from 'stemmer';
import { findFigures } from '@/domain/figures/findFigures';
import { memoizeByText } from '@/utils/memoize';
import { fold } from '@/utils/text';
import { findSpelling, impliesTerm, type Term } from './terms';
import { SYNONYM_GROUPS } from './vocabulary/claims';
import { FUNCTION_WORD, GENERIC_WORD } from './vocabulary/grammar';

// A degree class, a dotted abbreviation, a French elision, one CJK character, or any other word.
const WORD =
  /2:[12]\b|(?:\p{Lu}\p{Ll}?\.){1,3}\p{Lu}\p{Ll}{0,3}(?!\p{L})\.?|(?:[dljDLJ]|[Qq]u|jusqu)(?=['’])|[\u3040-\u30ff\u3400-\u9fff]|[\p{L}\p{M}\d]+(?:(?:['’&]|\.(?=js\b)|(?<=\b\p{Lu})\/(?=\p{Lu}\b))\p{L}+)*(?:\+\+|#|(?<=[a-z]{4})\+)?/gu;
const PUNCTUATION = /[,;:()–—|]| - /;
const MIN_COMPOUND_PART_LENGTH = 5;

/** Unifies British and American spelling, German participles, and the spellings of an umlaut. */
function getStem(key: string): string {
  const spelling = key
    .replace(/^saint$/, 'st')
    .replace(/([iy])z(?=[eai])/, '$1s')
    .replace(/(?<=..)our(?=s?$)/, 'or')
    .replace(/tre(?=s?$)/, 'ter')
    .replace(/^(ab|an|auf|aus|ein|mit|vor|um|zu|durch)?ge(\w{4,}?)e?t$/, '$1$2en')
    .replace(/(?<=[aou])e(?=[^aeiou]{2})/, '');
  return stemmer(spelling);
}

const analyseWord = memoizeByText((text) => {
  const key = fold(text).replace(/(?<!master|bachelor)['’]s$|['’.]/g, '');
  return {
    key,
    stem: getStem(key),
    isContent: !FUNCTION_WORD.test(key) || /^\p{Lu}{2,}$/u.test(text),
    isGeneric: GENERIC_WORD.test(key),
    isAcronym: /^\p{Lu}[\p{Lu}\d&/.]+s?$/u.test(text),
    isCapitalised: /\p{Lu}/u.test(text),
    synonymGroups: SYNONYM_GROUPS.filter((group) => group.test(key)),
  };
});

/** A class, because objects of one shape are read several times faster. */
export class Word {
  text = '';
  start = 0;
  end = 0;
  /** Folded, without dots, apostrophes or a possessive ending. */
  key = '';
  stem = '';
  /** The characters between the previous word and this one. */
  separator = '';
  /** The neighbours, unless punctuation comes between. */
  previous?: Word;
  next?: Word;
  /** Neither a function word nor part of a figure. */
  isContent = false;
  isGeneric = false;
  isAcronym = false;
  isCapitalised = false;
  synonymGroups: RegExp[] = [];
  /** The term that the word spells, alone or with its neighbours. */
  term?: Term;
  /** In a suggestion. `stated`: a source has it. `related`: it adds no claim. `new`: it may add one. */
  support: 'stated' | 'related' | 'new' = 'stated';
  /** In a suggestion: spelt as a proper name. */
  isName = false;
}

export function splitWords(sentence: string, figures = findFigures(sentence)): Word[] {
  const words: Word[] = [];
  for (const { 0: text, index: start } of sentence.matchAll(WORD)) {
    const previous = words.at(-1);
    const separator = sentence.slice(previous?.end ?? 0, start);
    const position = { text, start, end: start + text.length, separator };
    const word = Object.assign(new Word(), analyseWord(text), position);
    word.isContent &&= !figures.some((figure) => figure.start <= start && start < figure.end);
    // The brackets in "BA (Hons) History" do not end its phrase.
    if (previous && (!PUNCTUATION.test(separator) || [previous.key, word.key].includes('hons')))
      [previous.next, word.previous] = [word, previous];
    words.push(word);
  }
  words.forEach((word, index) => {
    const spelling = word.term ? undefined : findSpelling(word);
    if (!spelling) return;
    for (const part of words.slice(index, index + spelling.parts.length)) part.term = spelling.term;
  });
  return words;
}

/** The stemmer knows only English, so a long common prefix also counts. So does a narrower term. */
export function statesWord(source: Word, word: Word): boolean {
  if (source.term && word.term && impliesTerm(source.term.name, word.term.name)) return true;
  if (source.key[0] !== word.key[0]) return false;
  if (source.stem === word.stem) return true;
  const minLength = Math.min(source.key.length, word.key.length);
  let prefixLength = 0;
  while (prefixLength < minLength && source.key[prefixLength] === word.key[prefixLength])
    prefixLength += 1;
  // "Tables" does not state "Tableau".
  const isOtherName = word.isName && !source.isCapitalised;
  if (prefixLength < 4 || source.isAcronym || word.isAcronym || isOtherName) return false;
  const longerEnding = Math.max(source.key.length, word.key.length) - prefixLength;
  if (prefixLength === 4) return longerEnding <= 1;
  return minLength - prefixLength <= prefixLength - 4 && longerEnding <= 5;
}

function containsWord(whole: Word, { stem }: Word): boolean {
  return stem.length >= MIN_COMPOUND_PART_LENGTH && whole.key.includes(stem.slice(0, 6));
}

/** Whether two words are synonyms, or one is part of the other, as "Daten" is of "Kundendaten". */
export function isRelatedWord(first: Word, second: Word): boolean {
  const areSynonyms = first.synonymGroups.some((group) => second.synonymGroups.includes(group));
  return areSynonyms || containsWord(first, second) || containsWord(second, first);
}

export const isContent = (word: Word): boolean => word.isContent;
export const isNew = ({ support }: Word): boolean => support === 'new';
export const isUnstated = ({ support }: Word): boolean => support !== 'stated';
export const isQualificationWord = ({ term }: Word): boolean =>
  term !== undefined && term.kind !== 'alias' && term.kind !== 'idiom';

/** Uses a binary search, which spares each cold start from indexing 275,000 words. */
export function isEnglishWord({ key }: Word): boolean {
  let [low, high] = [0, dictionary.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((dictionary[middle] ?? '') < key) low = middle + 1;
    else high = middle;
  }
  return dictionary[low] === key;
}
