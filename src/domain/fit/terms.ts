import { memoizeByText } from '../../utils/memoize';
import { fold } from '../../utils/text';
import { isIncidentalUse } from './everydayWords';
import { BROAD_WORDS, GENERAL_MODIFIERS, isSpecificWord } from './generalWords';
import { parseWords, type Word } from './keywords';
import { getPhraseSpan, groupPhrases } from './phrases';
import { findPhrases, type PhraseMatch } from './related/concepts';
import { wordSet } from './stopWords';

const MAX_TERM_WORDS = 5;

const ADVERB =
  /(?<!assemb|supp|fami|anoma|elder|ita|ear)ly$|(?:[ae]mment|(?:ive|aite|ide|ale|ile|cace|ecte|euse)ment|amente|weise)$/;
const TRAIT_SUFFIX =
  /(?:ous|ful|(?<!pay|receiv|renew|\bc|\bt)[ai]ble|(?:ig|lich|isch|iert)(?:e[mnr]?)?|eu[sx]e?)$/;
const TRAITS = wordSet(`
  articulate calm creative diligent energetic honest independent innovative pleasant polite proactive
  punctual resilient versatile belastbar flexibel attentif autonome dynamique organise comprometido
  organizado proactivo proactiva responsable`);

/** Folded text after which a posting names what it asks for: "experience of", "such as". */
const TERM_INTRODUCTION =
  /\b(?:(?:experienced?|knowledge|understanding|familiar(?:ity)?|proficien(?:t|cy)|competent|confident|skilled|skills|background|expertise|exposure|awareness|degree|qualifications?|certificates?|trained|erfahrung(?:en)?|kenntnisse|umgang|connaissances?|maitrise|experiencia|conocimientos?|manejo|dominio) (?:of|in|with|to|as|using|mit|im|en|de|des|du|sur|con|del)|experience|such as|including|like|using|use|have|hold|possess|e\.?g\.?,?)(?: (?:an?|the|der|la|le|les))? $/;
/** In a sentence, "and" joins verbs as often as things. */
const SENTENCE_MARKER =
  /\b(?:you|we|who|able|ability|willing(?:ness)?|will|must be|sie|du|vous|que)\b/i;
const BEFORE_VERB = /\b(?:to|you|who|will|can|must|sie|du|vous) (?:\w+ly )?$/i;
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

/** A capital shows a name, except where it only starts a sentence. */
function isName(requirement: string, { text, start }: Word): boolean {
  if (text === text.toLowerCase()) return /[#+]/.test(text);
  return /[\p{Lu}\d]/u.test(text.slice(1)) || !/(?:^|[.!?•])\s*$/.test(requirement.slice(0, start));
}

function isVerb(sentence: string, { text, start }: Word): boolean {
  return text === text.toLowerCase() && BEFORE_VERB.test(sentence.slice(0, start));
}

/** Returns the words of each known phrase, such as "attention to detail", stop words included. */
function findSetPhraseWords(
  requirement: string,
  words: Word[],
  matches: PhraseMatch<Word>[],
): Set<Word> {
  const spans = matches
    .filter((match) => match.words.length > 1 && match.words.some(isSpecificWord))
    .map((match) => {
      const [start, end] = getPhraseSpan(match.words);
      return words.filter((word) => word.start >= start && word.start < end);
    });
  const isSetPhrase = (span: Word[]): boolean =>
    groupPhrases(requirement, span).length === 1 &&
    [span[0], span.at(-1)].every((word) => word?.isKeyword);
  return new Set(spans.filter(isSetPhrase).flat());
}

/** Returns the text before `term`, less the modifiers that stand directly before it. */
function getLeadIn(requirement: string, words: readonly Word[], term: readonly Word[]): string {
  let index = words.findIndex((word) => word === term[0]);
  while (GENERAL_MODIFIERS.has(words[index - 1]?.key ?? '')) index -= 1;
  return requirement.slice(0, words[index]?.start);
}

/**
 * Returns the things that `requirement` asks for: "Advanced SQL and back-end testing" gives "SQL"
 * and "back-end testing". A run of keywords counts only if something shows that it names a thing:
 * the vocabulary, a capital, the words that introduce it, or its position in a list. Terms are used
 * in hints and gaps, and never affect a coverage label.
 */
export const extractTerms = memoizeByText((requirement): readonly Word[][] => {
  const words = parseWords(requirement);
  const matches = findPhrases(words);
  const setPhraseWords = findSetPhraseWords(requirement, words, matches);
  const isSentence = SENTENCE_MARKER.test(requirement);

  const isTermWord = (word: Word, index: number): boolean => {
    if (setPhraseWords.has(word) || isInCompound(requirement, word)) return true;
    if (!word.isKeyword || GENERAL_MODIFIERS.has(word.key) || ADVERB.test(word.key)) return false;
    if (isSentence && isVerb(requirement, word)) return false;
    return !isSpecificWord(word) || !isIncidentalUse(requirement, words, index);
  };

  const isNounPhrase = (term: Word[]): boolean => {
    if (term.some((word) => setPhraseWords.has(word))) return true;
    const specificWords = term.filter((word) => isSpecificWord(word) && !BROAD_WORDS.has(word.key));
    if (specificWords.length === 0) return false;
    if (term.some((word) => isName(requirement, word))) return true;

    const leadIn = getLeadIn(requirement, words, term);
    if (TERM_INTRODUCTION.test(fold(leadIn))) return true;
    if (isSentence || !LIST_ITEM_END.test(requirement.slice(getPhraseSpan(term)[1]))) return false;
    const isKnown = matches.some((match) =>
      match.words.some((word) => specificWords.includes(word)),
    );
    return isKnown || LIST_ITEM_START.test(leadIn);
  };

  return groupPhrases(requirement, words.filter(isTermWord)).filter(
    (term) => term.length <= MAX_TERM_WORDS && endsInNoun(term) && isNounPhrase(term),
  );
});
