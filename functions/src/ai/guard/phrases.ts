import { groupConsecutiveItems } from '@/utils/arrays';
import { CONJUNCTION, DEFINITE_ARTICLE } from './vocabulary/grammar';
import { isRelatedWord, statesWord, type Word } from './words';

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

/** Returns the text that lead-in and lead-out patterns read. */
export function joinKeys(words: Phrase): string {
  const keys = words.map(({ key }) => key);
  return keys.filter((key) => !DEFINITE_ARTICLE.test(key)).join(' ');
}

/** Splits at punctuation and conjunctions, which gives clauses and list items. */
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

/** Returns the words of `words` that spell out an acronym of `source`. */
export function findExpandedWords(words: Phrase, source: Phrase): Word[] {
  // Initials also match by chance, as is likely if the acronym itself is used in running text.
  const isUsed = (acronym: Word): boolean =>
    words.some((word) => word.key === acronym.key && word.previous && word.next);
  const acronyms = source.filter((word) => word.isAcronym && !isUsed(word));
  return acronyms.length === 0 ? [] : acronyms.flatMap((acronym) => findExpansion(acronym, words));
}

/** Returns the content words of `words` that `source` has, in full or as an acronym. */
export function findStatedWords(words: Phrase, source: Phrase): Word[] {
  const expandedWords = findExpandedWords(words, source);
  const isStated: Predicate = (word) =>
    source.some((sourceWord) => statesWord(sourceWord, word)) ||
    expandedWords.includes(word) ||
    (word.isAcronym && findExpansion(word, source).length > 0);
  return words.filter((word) => word.isContent && isStated(word));
}

export function getStatedShare(words: Phrase, source: Phrase): number {
  return findStatedWords(words, source).length / words.filter(({ isContent }) => isContent).length;
}

export function hasRelatedWord(word: Word, source: Phrase): boolean {
  return source.some((sourceWord) => isRelatedWord(word, sourceWord));
}

/** Whether `source` has one of the content words of `words`, or a word that is related to one. */
export function sharesWord(words: Phrase, source: Phrase): boolean {
  const isRelated: Predicate = (word) => word.isContent && hasRelatedWord(word, source);
  return findStatedWords(words, source).length > 0 || words.some(isRelated);
}

/** Whether `sentence` has more in common with `source` than its `part`. */
export function restatesSource(sentence: Phrase, part: Phrase, source: Phrase): boolean {
  const rest = sentence.filter((word) => !word.isGeneric && !part.includes(word));
  return sharesWord(rest, source);
}
