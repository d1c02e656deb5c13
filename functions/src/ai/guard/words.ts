import dictionary from 'an-array-of-english-words';
import { stemmer } from 'stemmer';
import { findFigures } from '@/domain/figures/findFigures';
import { memoizeByText } from '@/utils/memoize';
import { fold } from '@/utils/text';
import type { Tag } from './tagging/tags';
import { assignTerm } from './terms';
import { SYNONYM_GROUPS } from './vocabulary/claims';
import * as grammar from './vocabulary/grammar';

// A degree class, a dotted abbreviation, a French elision, one CJK character, or any word.
const WORD =
  /2:[12]\b|(?:\p{Lu}\p{Ll}?\.){1,3}\p{Lu}\p{Ll}{0,3}(?!\p{L})\.?|(?:[dljDLJ]|[Qq]u|jusqu)(?=['’])|[\u3040-\u30ff\u3400-\u9fff]|[\p{L}\p{M}\d]+(?:(?:['’&]|\.(?=js\b)|(?<=\b\p{Lu})\/(?=\p{Lu}\b))\p{L}+)*(?:\+\+|#|(?<=[a-z]{4})\+)?/gu;
const PUNCTUATION = /[,;:()–—|]| - /;
const POSSESSIVE_OR_DOT = /(?<!master|bachelor)['’]s$|['’.]/g;
const ACRONYM = /^\p{Lu}(?:[a-z]?[\p{Lu}\d&/.])+(?:['’]?s)?$|^[BM]\.?[A-Z]{1,2}[a-z]{1,4}\.?$/u;

/** Unifies British and American spelling, German participles, and the spellings of an umlaut. */
function getStem(key: string): string {
  const spelling = key
    .replace(/([iy])z(?=[eai])/, '$1s')
    .replace(/(?<=..)our(?=s?$)/, 'or')
    .replace(/tre(?=s?$)/, 'ter')
    .replace(/^(ab|an|auf|aus|ein|mit|vor|um|zu|durch)?ge(\w{4,}?)e?t$/, '$1$2en')
    .replace(/(?<=[aou])e(?=[^aeiou]{2})/, '');
  return stemmer(spelling);
}

const analyseWord = memoizeByText((text) => {
  const key = fold(text).replace(POSSESSIVE_OR_DOT, '');
  const isAcronym = ACRONYM.test(text);
  return {
    key,
    stem: getStem(key),
    isContent: isAcronym || !grammar.FUNCTION_WORD.test(key),
    isGeneric: grammar.GENERIC_WORD.test(key),
    isAcronym,
    isCapitalised: /\p{Lu}/u.test(text),
    language: grammar.LANGUAGES.find((language) => grammar.LANGUAGE_WORDS[language].test(key)),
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
  language?: grammar.GuardLanguage;
  synonymGroups: RegExp[] = [];
  /** The term that the word spells, alone or with its neighbours. */
  term?: string;
  /** In a suggestion. `stated`: a source has it. `related`: it adds no claim. `new`: it may add one. */
  support: 'stated' | 'related' | 'new' = 'stated';
  isName = false;
  /** The probability of each of `TAGS`, and the tag that the guard acts on. */
  probabilities?: Float32Array;
  tag: Tag = 'other';
}

export function splitWords(sentence: string, figures = findFigures(sentence)): Word[] {
  const words: Word[] = [];
  for (const { 0: text, index: start } of sentence.matchAll(WORD)) {
    const previous = words.at(-1);
    const separator = sentence.slice(previous?.end ?? 0, start);
    const position = { text, start, end: start + text.length, separator };
    const word = Object.assign(new Word(), analyseWord(text), position);
    if (figures.some((figure) => figure.start <= start && start < figure.end))
      word.isContent = false;
    // The brackets in "BA (Hons) History" do not end its phrase.
    if (previous && (!PUNCTUATION.test(separator) || [previous.key, word.key].includes('hons')))
      [previous.next, word.previous] = [word, previous];
    words.push(word);
  }
  words.forEach(assignTerm);
  return words;
}

export const isContent = (word: Word): boolean => word.isContent;
/** Only its tag tells the level in "Grade A" from an article. */
export const isContentOrNumber = (word: Word): boolean =>
  word.isContent || (word.tag === 'credential' ? /\d|^[A-Z]$/ : /\d|^[B-E]$/).test(word.text);
export const isNew = ({ support }: Word): boolean => support === 'new';
export const isUnstated = ({ support }: Word): boolean => support !== 'stated';
export const isPossessive = ({ text }: Word): boolean => /['’]s$/.test(text);
export const isConjunction = (word: Word): boolean =>
  !word.isContent && grammar.CONJUNCTION.test(word.key);

/** A short sentence may have no distinctive word, so the mean count of some of `career` is added. */
export function detectLanguage(words: Word[], career: { words: Word[] }[]): grammar.GuardLanguage {
  const context = career.slice(0, 8);
  const scores = { en: 0, de: 0, romance: 0 };
  for (const { language } of words) if (language) scores[language] += 1;
  for (const text of context)
    for (const { language } of text.words) if (language) scores[language] += 1 / context.length;
  return grammar.LANGUAGES.reduce((best, other) => (scores[other] > scores[best] ? other : best));
}

/** Uses a binary search, which spares each cold start from indexing 275,000 words. */
const isInDictionary = memoizeByText((key) => {
  let [low, high] = [0, dictionary.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((dictionary[middle] ?? '') < key) low = middle + 1;
    else high = middle;
  }
  return dictionary[low] === key;
});

export const isEnglishWord = ({ key }: Word): boolean => isInDictionary(key);
