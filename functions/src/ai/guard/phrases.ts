import { groupConsecutiveItems } from '@/utils/arrays';
import type { Tag } from './tagging/tags';
import { ARTICLE } from './vocabulary/grammar';
import { isConjunction, type Word } from './words';

export type Phrase = readonly Word[];
export type Range = { start: number; end: number };

export const isInRanges = ({ start }: Range, ranges: readonly Range[]): boolean =>
  ranges.some((range) => range.start <= start && start < range.end);

export const hasKey = (word: Word | undefined, pattern: RegExp): boolean =>
  word !== undefined && pattern.test(word.key);

export const hasWord = (words: Phrase, pattern: RegExp): boolean =>
  words.some(({ key }) => pattern.test(key));

export const hasTag = ({ tag }: Word, tags: readonly Tag[]): boolean => tags.includes(tag);

export const splitClauses = (words: Phrase): Word[][] =>
  groupConsecutiveItems(words, (word) => !word.previous || isConjunction(word));

/** Returns each run of adjacent words that satisfy `predicate`. A possessive ends a run. */
export function findRuns(words: Phrase, predicate: (word: Word) => boolean): Word[][] {
  const startsRun = (word: Word, previous: Word): boolean =>
    word.previous !== previous || /['’]s? $|\//.test(previous.text + word.separator);
  return groupConsecutiveItems(words.filter(predicate), startsRun);
}

/** Returns the word before `word`, not counting an article. */
export const getLink = (word?: Word): Word | undefined =>
  hasKey(word?.previous, ARTICLE) ? word?.previous?.previous : word?.previous;

/** Returns the link of the list that `word` is in, as "with" in "with Litware and Adatum". */
export const getListLink = (word?: Word): Word | undefined =>
  getLink(word?.previous && isConjunction(word.previous) ? word.previous.previous : word);

/** Whether `words` are a name without any context, as in a list of skills. */
export const isBareName = (words: Phrase): boolean =>
  words.length <= 3 && words.every((word) => word.isCapitalised && /^[ &]*$/.test(word.separator));
