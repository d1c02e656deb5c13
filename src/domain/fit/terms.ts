import { memoizeByText } from '../../utils/memoize';
import { isEverydayUse } from './everydayWords';
import { BROAD_WORDS, GENERAL_MODIFIERS, isSpecificWord } from './generalWords';
import { wordsOf, type Word } from './keywords';
import { getPhraseSpan, phrasesOf } from './phrases';
import { findPhrases } from './related/concepts';
import { wordSet } from './stopWords';

const MAX_TERM_WORDS = 5;

const ADVERB = /(?<!assemb|supp|fami|anoma|elder|ita|ear)ly$|(?:[ae]mment|ivement|amente|weise)$/;
const TRAIT_SUFFIX =
  /(?:ous|ful|(?<!pay|receiv|renew|\bc|\bt)[ai]ble|(?:ig|lich|isch|iert)(?:e[mnr]?)?|eu[sx]e?)$/;
const TRAITS = wordSet(`
  articulate calm creative diligent energetic honest independent innovative pleasant polite proactive
  punctual resilient versatile belastbar flexibel attentif autonome dynamique organise comprometido
  organizado proactivo proactiva responsable`);

/** Folded text after which a posting names what it asks for: "experience of", "such as". */
const TERM_INTRODUCTION =
  /\b(?:(?:experienced?|knowledge|understanding|familiar(?:ity)?|proficien(?:t|cy)|competent|confident|skilled|skills|background|expertise|exposure|awareness|degree|qualifications?|certificates?|trained|erfahrung(?:en)?|kenntnisse|umgang|connaissances?|maitrise|experiencia|conocimientos?|manejo|dominio) (?:of|in|with|to|as|using|mit|im|en|de|des|du|sur|con|del)|experience|such as|including|like|using|use|have|hold|possess|e\.?g\.?,?)(?: (?:an?|the|der|la|le|les))? $/;
const LIST_ITEM_START = /(?:^|[,;:/(•+&]|\b(?:and|or|und|oder|et|ou|y|o))\s*(?:an? )?$/i;
const LIST_ITEM_END =
  /^\s*(?:$|[,;./()+&]|(?:and|or|und|oder|et|ou|y|o|for|in|is|experience|skills|knowledge|required|preferred|essential|desirable)\b)/i;

function isDescriptive({ text, key }: Word): boolean {
  const isLowercase = text === text.toLowerCase();
  return ADVERB.test(key) || TRAITS.has(key) || (isLowercase && TRAIT_SUFFIX.test(key));
}

/** Checks whether a hyphen joins `word` to the word before it in `text`. */
export function isHyphenatedToPrevious(text: string, word: Word): boolean {
  return text.charAt(word.start - 1) === '-' && /\S/.test(text.charAt(word.start - 2));
}

function isInCompound(text: string, word: Word): boolean {
  const end = word.start + word.text.length;
  return isHyphenatedToPrevious(text, word) || /^-\S/.test(text.slice(end, end + 2));
}

/** A term ends in a noun, so neither "solution-oriented" nor "Organised" is one. */
function endsInNoun(term: readonly Word[]): boolean {
  const last = term.at(-1);
  if (!last) return false;
  const asLowercase = last.start === 0 ? { ...last, text: last.key } : last;
  return !isDescriptive(asLowercase) && !/[^e]ed$/.test(last.key);
}

/** Returns the runs of adjacent keywords, less their modifiers. A known phrase stays whole. */
function findKeywordRuns(requirement: string, words: Word[], knownWords: Set<Word>): Word[][] {
  const termWords = words.filter((word, index) => {
    if (knownWords.has(word) || isInCompound(requirement, word)) return true;
    if (!word.isKeyword || GENERAL_MODIFIERS.has(word.key) || ADVERB.test(word.key)) return false;
    return !isSpecificWord(word) || !isEverydayUse(requirement, words, index);
  });
  return phrasesOf(requirement, termWords);
}

/**
 * Returns the things that `requirement` asks for: "Advanced SQL and back-end testing" gives "SQL"
 * and "back-end testing". A run of keywords counts only if something shows that it names a thing:
 * the vocabulary, a capital, the words that introduce it, or its position in a list. Terms are used
 * in hints and gaps, and never affect a coverage label.
 */
export const extractTerms = memoizeByText((requirement): readonly Word[][] => {
  const words = wordsOf(requirement);
  const matches = findPhrases(words);
  const knownWords = new Set(
    matches.flatMap(({ words: [first, ...rest] }) => {
      const last = rest.at(-1);
      return first?.isKeyword && last?.isKeyword
        ? words.slice(words.indexOf(first), words.indexOf(last) + 1)
        : [];
    }),
  );
  const isSentence = /\b(?:you|we|who|able|ability|will|must be|sie|du|vous|que)\b/i.test(requirement);

  const namesThing = (term: Word[]): boolean => {
    const [start, end] = getPhraseSpan(term);
    const before = words
      .filter((word) => word.start < start && GENERAL_MODIFIERS.has(word.key))
      .reduceRight(
        (text, word) => (text.slice(word.start).trim() === word.text ? text.slice(0, word.start) : text),
        requirement.slice(0, start),
      );
    const hasName = term.some((word) => isName(requirement, word));
    const isListItem = LIST_ITEM_START.test(before) && LIST_ITEM_END.test(requirement.slice(end));
    return (
      hasName ||
      term.some((word) => knownWords.has(word)) ||
      TERM_INTRODUCTION.test(before.toLowerCase()) ||
      (isListItem && !isSentence)
    );
  };

  return findKeywordRuns(requirement, words, knownWords).filter(
    (term) =>
      term.length <= MAX_TERM_WORDS &&
      term.some((word) => knownWords.has(word) || (isSpecificWord(word) && !BROAD_WORDS.has(word.key))) &&
      endsInNoun(term) &&
      namesThing(term),
  );
});

/** A capital shows a name, except where it only starts a sentence. */
function isName(requirement: string, { text, start }: Word): boolean {
  const startsSentence = /(?:^|[.!?•])\s*$/.test(requirement.slice(0, start));
  return /[\p{Lu}#+]/u.test(startsSentence ? text.slice(1) : text);
}
