import type { Phrase } from './phrases';
import { impliesTerm } from './terms';
import { COMPOUND_HEAD } from './vocabulary/terms';
import { isContent, type Word } from './words';

const MIN_PREFIX_LENGTH = 4;
const MAX_ENDING_LENGTH = 5;

function countCommonLetters(first: string, second: string): number {
  let count = 0;
  while (count < first.length && first[count] === second[count]) count += 1;
  return count;
}

function statesWord(source: Word, word: Word): boolean {
  const isImplied = source.term && word.term && impliesTerm(source.term, word.term);
  if (isImplied && !COMPOUND_HEAD.test(word.key)) return true;
  if (source.key[0] !== word.key[0]) return false;
  if (source.stem === word.stem) return true;
  // "Tableau" is not a form of "tables", nor "PharmD" of "Pharmacy".
  if (
    source.isAcronym ||
    word.isAcronym ||
    impliesTerm(word.term ?? '', 'degree') ||
    (word.isName && !source.isCapitalised)
  )
    return false;
  // The stemmer knows only English. The longer a common prefix is, the longer the endings may be.
  const count = countCommonLetters(source.key, word.key);
  const endings = [source.key.length - count, word.key.length - count];
  const isStrict = count === MIN_PREFIX_LENGTH || word.tag === 'employer' || word.tag === 'client';
  if (isStrict) return count >= MIN_PREFIX_LENGTH && Math.max(...endings) <= 1;
  return (
    Math.min(...endings) <= count - MIN_PREFIX_LENGTH && Math.max(...endings) <= MAX_ENDING_LENGTH
  );
}

const containsWord = (whole: Word, { stem }: Word): boolean =>
  stem.length > MIN_PREFIX_LENGTH && whole.key.includes(stem.slice(0, 6));

/** Whether `source` has a synonym of `word`, or a part or compound of it, as "Daten" of "Kundendaten". */
export const hasRelatedWord = (word: Word, source: Phrase): boolean =>
  source.some(
    (other) =>
      word.synonymGroups.some((group) => other.synonymGroups.includes(group)) ||
      containsWord(word, other) ||
      containsWord(other, word),
  );

/** Whether `key` consists of words of `source`, as "Speditionskauffrau" of "Kauffrau für Spedition". */
export const isCompoundOf = (key: string, source: Phrase): boolean =>
  source.some((word) => {
    if (word.key.length > 10 && key.length >= MIN_PREFIX_LENGTH && word.key.includes(key))
      return true;
    const count = countCommonLetters(key, word.key);
    if (count < Math.max(MIN_PREFIX_LENGTH, word.key.length - 3)) return false;
    return (
      key.length <= count + 2 || [0, 1].some((gap) => isCompoundOf(key.slice(count + gap), source))
    );
  });

/**
 * Returns the words from `word` on that `letters` abbreviate. A function word may give no letter. If
 * `isLoose`, one word may give several, as "cardiopulmonary" does in "CPR" and "Science" in "BASc".
 */
function matchInitials(letters: string, isLoose: boolean, word?: Word): Word[] | undefined {
  if (letters === '' || !word || word.isAcronym) return letters === '' ? [] : undefined;
  const counts = word.isContent ? [] : [0];
  if (word.key[0] === letters[0] && (word.isContent || letters.length > 1)) {
    const innerLetters =
      isLoose && word.next?.isContent && (word.isCapitalised || word.key.length > 9)
        ? word.text.toUpperCase()
        : word.text;
    counts.unshift(1, isLoose ? countCommonLetters(letters, word.key) : 1);
    if (innerLetters.includes(letters.charAt(1).toUpperCase(), 1)) counts.push(2);
  }
  const rest = [...new Set(counts)]
    .map((count) => matchInitials(letters.slice(count), isLoose && count < 2, word.next))
    .find(Boolean);
  return rest && [word, ...rest];
}

function findExpansion({ text, term = '', tag }: Word, words: Phrase): Word[] {
  const letters = text.replace(/[&./'’]|s$/g, '').toLowerCase();
  // One more letter makes another credential: "LISW" is not "Licensed Social Worker".
  const isLoose = letters.length > 2 && !['credential', 'subject', 'employer'].includes(tag);
  return words
    .filter(({ key, isContent }) => isContent && key[0] === letters[0])
    .flatMap((word) => {
      const expansion = matchInitials(letters, isLoose, word) ?? [];
      // "MSc" does not stand for "Materials Science", nor the employer "DPD" for "daily parcel drops".
      if (impliesTerm(term, 'degree') && !word.term) return [];
      return expansion.length < 2 ||
        (tag === 'employer' && !expansion.some((part) => part.isCapitalised && part.start > 0))
        ? []
        : expansion;
    });
}

/** Returns the content words of `words` that `source` has, in full or as an acronym. */
export function findStatedWords(words: Phrase, source: Phrase): Word[] {
  const expandedWords = source
    .filter((word) => word.isAcronym)
    .flatMap((word) => findExpansion(word, words));
  const isStated = (word: Word): boolean =>
    source.some((sourceWord) => statesWord(sourceWord, word)) ||
    expandedWords.includes(word) ||
    (word.isAcronym && findExpansion(word, source).length > 0);
  return words.filter((word) => word.isContent && isStated(word));
}

export const hasStatedWord = (words: Phrase, source: Phrase): boolean =>
  findStatedWords(words, source).length > 0;

export const getStatedShare = (words: Phrase, source: Phrase): number =>
  findStatedWords(words, source).length / words.filter(isContent).length;

export const sharesWord = (words: Phrase, source: Phrase): boolean =>
  hasStatedWord(words, source) ||
  words.some((word) => word.isContent && hasRelatedWord(word, source));
