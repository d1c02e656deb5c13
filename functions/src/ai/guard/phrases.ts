import { groupConsecutiveItems } from '@/utils/arrays';
import { CONJUNCTION, DEFINITE_ARTICLE } from './vocabulary/grammar';
import type { Word } from './words';

export type Phrase = readonly Word[];
type Predicate = (word: Word) => boolean;

export const hasKey = (word: Word | undefined, pattern: RegExp): boolean =>
  word !== undefined && pattern.test(word.key);

export const hasWord = (words: Phrase, pattern: RegExp): boolean =>
  words.some(({ key }) => pattern.test(key));

/** Returns the words before `phrase`, as far as punctuation or a word that fails `predicate`. */
export function readBefore([first]: Phrase, predicate: Predicate = () => true): Word[] {
  const words: Word[] = [];
  for (let word = first?.previous; word && predicate(word); word = word.previous) words.push(word);
  return words.reverse();
}

export function readAfter(phrase: Phrase, predicate: Predicate = () => true): Word[] {
  const words: Word[] = [];
  for (let word = phrase.at(-1)?.next; word && predicate(word); word = word.next) words.push(word);
  return words;
}

/** Returns the text that phrase patterns read: the keys of `words`, less definite articles. */
export function joinKeys(words: Phrase): string {
  const keys = words.map(({ key }) => key);
  return keys.filter((key) => !DEFINITE_ARTICLE.test(key)).join(' ');
}

export const getLeadIn = (phrase: Phrase): string => joinKeys(readBefore(phrase).slice(-10));
export const getLeadOut = (phrase: Phrase): string => joinKeys(readAfter(phrase).slice(0, 7));

export function splitClauses(words: Phrase): Word[][] {
  const isConjunction: Predicate = (word) => !word.isContent && CONJUNCTION.test(word.key);
  return groupConsecutiveItems(words, (word) => !word.previous || isConjunction(word));
}

/** Returns each run of adjacent words that satisfy `predicate`. A possessive ends a run. */
export function findRuns(words: Phrase, predicate: Predicate): Word[][] {
  const startsRun = (word: Word, previous: Word): boolean =>
    word.previous !== previous || /['’]s? $|\//.test(previous.text + word.separator);
  return groupConsecutiveItems(words.filter(predicate), startsRun);
}
