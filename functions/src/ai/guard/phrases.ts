import { groupConsecutiveItems } from '@/utils/arrays';
import type { Tag } from './tagging/tags';
import { isConjunction, type Word } from './words';

export type Phrase = readonly Word[];

export const hasKey = (word: Word | undefined, pattern: RegExp): boolean =>
  word !== undefined && pattern.test(word.key);

export const hasWord = (words: Phrase, pattern: RegExp): boolean =>
  words.some(({ key }) => pattern.test(key));

export const hasTag = ({ tag }: Word, tags: readonly Tag[]): boolean => tags.includes(tag);
export const joinKeys = (words: Phrase): string => words.map(({ key }) => key).join(' ');

export function splitClauses(words: Phrase): Word[][] {
  return groupConsecutiveItems(words, (word) => !word.previous || isConjunction(word));
}

/** Returns each run of adjacent words that satisfy `predicate`. A possessive ends a run. */
export function findRuns(words: Phrase, predicate: (word: Word) => boolean): Word[][] {
  const startsRun = (word: Word, previous: Word): boolean =>
    word.previous !== previous || /['’]s? $|\//.test(previous.text + word.separator);
  return groupConsecutiveItems(words.filter(predicate), startsRun);
}
