import { groupConsecutiveItems } from '../../utils/arrays';
import type { Word } from './keywords';

const getWordEnd = (word: Word): number => word.start + word.text.length;

/** Whether `left` and `right` are separated by exactly one space or hyphen in `text`. */
export function areAdjacent(text: string, left: Word, right: Word): boolean {
  return right.start === getWordEnd(left) + 1 && ' -'.includes(text.charAt(getWordEnd(left)));
}

/** Some words of a text, with those that adjoin gathered into phrases. */
export function groupPhrases(text: string, words: readonly Word[]): Word[][] {
  return groupConsecutiveItems(words, (word, previous) => !areAdjacent(text, previous, word));
}

export function getPhraseSpan(phrase: readonly Word[]): [start: number, end: number] {
  return [Math.min(...phrase.map(({ start }) => start)), Math.max(...phrase.map(getWordEnd))];
}

export function getPhraseText(text: string, phrase: readonly Word[]): string {
  return text.slice(...getPhraseSpan(phrase));
}

/** The whole text in pieces, of which every second one is a phrase of these words. */
export function splitAtPhrases(text: string, words: readonly Word[]): string[] {
  const cuts = [0, ...groupPhrases(text, words).flatMap(getPhraseSpan)];
  return cuts.map((cut, index) => text.slice(cut, cuts[index + 1]));
}
