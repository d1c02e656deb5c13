import type { Phrase } from './phrases';
import { impliesTerm } from './terms';
import { isContent, type Word } from './words';

const MIN_PREFIX_LENGTH = 4;
const MAX_ENDING_LENGTH = 5;
const MIN_COMPOUND_PART_LENGTH = 5;

/** The stemmer knows only English. The longer a common prefix is, the longer the endings may be. */
function differsOnlyInEnding(first: string, second: string): boolean {
  let prefixLength = 0;
  while (prefixLength < first.length && first[prefixLength] === second[prefixLength])
    prefixLength += 1;
  const shorterEnding = Math.min(first.length, second.length) - prefixLength;
  const longerEnding = Math.max(first.length, second.length) - prefixLength;
  if (prefixLength === MIN_PREFIX_LENGTH) return longerEnding <= 1;
  return shorterEnding <= prefixLength - MIN_PREFIX_LENGTH && longerEnding <= MAX_ENDING_LENGTH;
}

function statesWord(source: Word, word: Word): boolean {
  if (source.term && word.term && impliesTerm(source.term.name, word.term.name)) return true;
  if (source.key[0] !== word.key[0]) return false;
  if (source.stem === word.stem) return true;
  // "Tables" does not state "Tableau".
  const isOtherName = word.isName && !source.isCapitalised;
  if (source.isAcronym || word.isAcronym || isOtherName) return false;
  return differsOnlyInEnding(source.key, word.key);
}

function containsWord(whole: Word, { stem }: Word): boolean {
  return stem.length >= MIN_COMPOUND_PART_LENGTH && whole.key.includes(stem.slice(0, 6));
}

/** Whether two words are synonyms, or one is part of the other, as "Daten" is of "Kundendaten". */
function isRelatedWord(first: Word, second: Word): boolean {
  const areSynonyms = first.synonymGroups.some((group) => second.synonymGroups.includes(group));
  return areSynonyms || containsWord(first, second) || containsWord(second, first);
}

/** Returns the words from `word` on whose initials spell `letters`. A function word may be skipped. */
function matchInitials(letters: string, word: Word | undefined): Word[] {
  if (!word || word.isAcronym) return [];
  if (word.key[0] === letters && word.isContent) return [word];
  let rest = word.key[0] === letters[0] ? matchInitials(letters.slice(1), word.next) : [];
  if (rest.length === 0 && !word.isContent) rest = matchInitials(letters, word.next);
  return rest.length > 0 ? [word, ...rest] : [];
}

function findExpansion(acronym: Word, words: Phrase): Word[] {
  const letters = acronym.text.replace(/[&.]|s$/g, '').toLowerCase();
  // "BA" does not stand for "Business Administration".
  if (acronym.term?.kind === 'award' && letters.length === 2) return [];
  const starts = words.filter((word) => word.isContent && word.key[0] === letters[0]);
  return starts.map((word) => matchInitials(letters, word)).find(({ length }) => length > 0) ?? [];
}

export function findExpandedWords(words: Phrase, source: Phrase): Word[] {
  const acronyms = source.filter((word) => word.isAcronym);
  return acronyms.flatMap((acronym) => findExpansion(acronym, words));
}

/** Returns the content words of `words` that `source` has, in full or as an acronym. */
export function findStatedWords(words: Phrase, source: Phrase): Word[] {
  const expandedWords = findExpandedWords(words, source);
  const isStated = (word: Word): boolean =>
    source.some((sourceWord) => statesWord(sourceWord, word)) ||
    expandedWords.includes(word) ||
    (word.isAcronym && findExpansion(word, source).length > 0);
  return words.filter((word) => word.isContent && isStated(word));
}

export function hasStatedWord(words: Phrase, source: Phrase): boolean {
  return findStatedWords(words, source).length > 0;
}

export function getStatedShare(words: Phrase, source: Phrase): number {
  return findStatedWords(words, source).length / words.filter(isContent).length;
}

export function hasRelatedWord(word: Word, source: Phrase): boolean {
  return source.some((sourceWord) => isRelatedWord(word, sourceWord));
}

export function sharesWord(words: Phrase, source: Phrase): boolean {
  if (hasStatedWord(words, source)) return true;
  return words.some((word) => word.isContent && hasRelatedWord(word, source));
}

/** Whether `sentence` has more in common with `source` than its `part`. */
export function restatesSource(sentence: Phrase, part: Phrase, source: Phrase): boolean {
  const rest = sentence.filter((word) => !word.isGeneric && !part.includes(word));
  return sharesWord(rest, source);
}
