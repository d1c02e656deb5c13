import { FUNCTION_WORDS, isEnglishWord } from '../vocabulary/english';
import { WORDLIKE_NAMES } from '../vocabulary/organisations';
import { isRoleNoun, LEARNERS } from '../vocabulary/roles';
import type { Word } from './sentences';

export interface Span {
  start: number;
  end: number;
}

export function spanOf(words: readonly Span[]): Span {
  return { start: words[0]?.start ?? 0, end: words.at(-1)?.end ?? 0 };
}

export function hasCapital(word: Word | undefined): boolean {
  return word !== undefined && /^\p{L}/u.test(word.text) && /\p{Lu}/u.test(word.text);
}

export function isPossessive(word: Word | undefined): boolean {
  return word !== undefined && /['’]s$/i.test(word.text);
}

/** The abbreviations `US`, `IT` and `WHO` are not pronouns. */
export function isFunctionWord({ key, isAbbreviation }: Word): boolean {
  return FUNCTION_WORDS.has(key) && !(isAbbreviation && /^(?:us|it|who)$/.test(key));
}

export function isContent(word: Word | undefined): boolean {
  return word !== undefined && /^\p{L}/u.test(word.key) && !isFunctionWord(word);
}

/** Whether `word` denotes several people: `staff`, `nurses`, `students`. */
export function isPeopleNoun(word: Word | undefined): boolean {
  if (!word?.key.endsWith('s')) return word?.stem === 'staff';
  const singular = word.key.slice(0, -1);
  return word.stem === 'staff' || isRoleNoun(singular) || LEARNERS.has(singular);
}

export function isCommonWord(word: Word): boolean {
  const hasEnglishSuffix = /^[a-z]{5,}(?:ing|ed|tion|ally|i[sz]e)$/.test(word.key);
  return hasEnglishSuffix || FUNCTION_WORDS.has(word.key) || isEnglishWord(word.key);
}

/** Whether a word with a capital can only be a name. */
export function isProperName(word: Word): boolean {
  const hasInnerCapital = word.isAbbreviation || /\p{Ll}\p{Lu}/u.test(word.text);
  return hasInnerCapital || !isCommonWord(word) || WORDLIKE_NAMES.has(word.key);
}

/** Whether only a space or a hyphen parts the word from the one before. */
export function runsOn(word: Word | undefined): boolean {
  return word !== undefined && /^(?:\.?\s+|[-‑])$/.test(word.gap);
}

export function isHyphenated(word: Word | undefined): boolean {
  return word !== undefined && /^[-‑]$/.test(word.gap);
}

export function stemsOf(words: readonly Word[]): string[] {
  return words.filter(isContent).map((word) => word.stem);
}

export function initialsOf(words: readonly Word[]): string {
  return words
    .filter(isContent)
    .map((word) => word.key[0])
    .join('');
}

const LONGEST_PHRASE = 8;
type Belongs = (word: Word, place: number) => boolean;

/** The words from `from` onwards, for as long as they belong. */
export function phraseFrom(words: readonly Word[], from: number, belongs: Belongs): Word[] {
  const ahead = words.slice(from, from + LONGEST_PHRASE);
  const stop = ahead.findIndex((word, step) => !belongs(word, from + step));
  return stop < 0 ? ahead : ahead.slice(0, stop);
}

/** The words just before `until`, as far back as they belong. */
export function phraseBefore(words: readonly Word[], until: number, belongs: Belongs): Word[] {
  const behind = words.slice(Math.max(0, until - LONGEST_PHRASE), until).reverse();
  const stop = behind.findIndex((word, step) => !belongs(word, until - 1 - step));
  return (stop < 0 ? behind : behind.slice(0, stop)).reverse();
}

/** Whether the dictionary has most of the lower-case `words`. */
export function isEnglishText(words: readonly Word[]): boolean {
  const lowerCaseWords = words.filter((word) => /^\p{Ll}{3,}$/u.test(word.text));
  const unlistedCount = lowerCaseWords.filter((word) => !isCommonWord(word)).length;
  return unlistedCount < 3 || unlistedCount * 3 < lowerCaseWords.length;
}

export function splitAtPunctuation(words: readonly Word[]): Word[][] {
  const phrases: Word[][] = [];
  words.forEach((word, index) => {
    if (index === 0 || !/^(?:\.? +|[-‑]| & )$/.test(word.gap)) phrases.push([]);
    phrases.at(-1)?.push(word);
  });
  return phrases;
}
