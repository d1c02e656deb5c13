import type { Phrase } from './phrases';
import { impliesTerm } from './terms';
import { COMPOUND_HEAD } from './vocabulary/terms';
import { isContent, isEnglishWord, type Word } from './words';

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

/** "Tableau" is not a form of "tables", nor the employer "Securitas" of "Security". */
function isOtherName(source: Word, word: Word): boolean {
  if (!word.isName) return false;
  if (!source.isCapitalised) return true;
  return word.tag === 'employer' && isEnglishWord(source) && !isEnglishWord(word);
}

function statesWord(source: Word, word: Word): boolean {
  const isImplied = source.term && word.term && impliesTerm(source.term, word.term);
  if (isImplied && !COMPOUND_HEAD.test(word.key)) return true;
  if (source.key[0] !== word.key[0]) return false;
  if (source.stem === word.stem) return true;
  if (source.isAcronym || word.isAcronym || isOtherName(source, word)) return false;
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

/**
 * Returns the words from `word` on that `letters` abbreviate. A function word may give no letter. If
 * `isLoose`, one word may give a second, as "Highway" does in "FHWA".
 */
function matchInitials(letters: string, isLoose: boolean, word?: Word): Word[] | undefined {
  if (letters === '') return [];
  if (!word || word.isAcronym) return undefined;
  const [first, second = ' '] = letters;
  const hasInitial = word.key[0] === first && (word.isContent || letters.length > 1);
  const innerLetters = isLoose && word.isCapitalised ? word.text.toUpperCase() : word.text;
  let rest = hasInitial ? matchInitials(letters.slice(1), isLoose, word.next) : undefined;
  if (!word.isContent) rest ??= matchInitials(letters, isLoose, word.next);
  if (hasInitial && innerLetters.includes(second.toUpperCase(), 1))
    rest ??= matchInitials(letters.slice(2), false, word.next);
  return rest && [word, ...rest];
}

function findExpansion(acronym: Word, words: Phrase): Word[] {
  const letters = acronym.text.replace(/[&./'’]|s$/g, '').toLowerCase();
  // "MSc" does not stand for "Materials Science".
  const isDegree = impliesTerm(acronym.term ?? '', 'degree');
  // One more letter makes another credential: "LISW" is not "Licensed Social Worker".
  const isLoose = letters.length > 3 && acronym.tag !== 'credential';
  return words
    .filter((word) => word.key[0] === letters[0] && (isDegree ? word.term : word.isContent))
    .flatMap((word) => matchInitials(letters, isLoose, word) ?? []);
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
