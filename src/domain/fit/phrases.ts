import { groupConsecutiveItems } from '../../utils/arrays';
import type { Word } from './keywords';

const endOf = (word: Word): number => word.start + word.text.length;

/** Whether `left` and `right` are separated by exactly one space or hyphen in `text`. */
export function areAdjacent(text: string, left: Word, right: Word): boolean {
  return right.start === endOf(left) + 1 && ' -'.includes(text.charAt(endOf(left)));
}

/** Some words of a text, with those that adjoin gathered into phrases. */
export function phrasesOf(text: string, words: readonly Word[]): Word[][] {
  return groupConsecutiveItems(words, (word, previous) => !areAdjacent(text, previous, word));
}

export function getPhraseSpan(phrase: readonly Word[]): [start: number, end: number] {
  return [Math.min(...phrase.map(({ start }) => start)), Math.max(...phrase.map(endOf))];
}

export function phraseText(text: string, phrase: readonly Word[]): string {
  return text.slice(...getPhraseSpan(phrase));
}

/** The whole text in pieces, of which every second one is a phrase of these words. */
export function splitAtPhrases(text: string, words: readonly Word[]): string[] {
  const cuts = [0, ...phrasesOf(text, words).flatMap(getPhraseSpan)];
  return cuts.map((cut, index) => text.slice(cut, cuts[index + 1]));
}
