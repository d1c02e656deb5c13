import type { Word } from './keywords';
import { areAdjacent } from './phrases';
import { wordSet } from './stopWords';

// Every list holds keys: folded and singular.

/** Tools that are otherwise only intransitive verbs, so they are the tool unless used as a verb. */
const VERB_NAMES = wordSet('excel react zoom');

/** Tools that are also nouns, adjectives or transitive verbs, so the context must show the tool. */
const OTHER_NAMES = wordSet(`
  access box buffer canvas chef drive express form glue greenhouse lever make meet monday
  notion number office outlook outreach page pivotal project publisher resolve sheet sketch slack
  slide spark spring square swift team unity window word workday`);

/** Like `OTHER_NAMES`, but they seldom start a sentence, so a capital shows the tool there too. */
const CAPITALISED_NAMES = wordSet('dynamic epic harvest helm intercom opera rail rust sage');

/** In their everyday sense, these still say what is required: "able to drive", "window cleaning". */
const SUBJECT_WORDS = wordSet(`
  chef drive dynamic form greenhouse harvest intercom meet number opera outreach page rail resolve
  sheet slide window`);

/** As a preposition's object these are still everyday words: "works well with teams". */
const COMMON_NOUNS =
  /^(?:words|teams?|projects?|office|box(?:es)?|outreach|chefs?|drive|forms|meet|numbers|opera|resolve|unity)$/;

const BEFORE_VERB = wordSet('you we they who that to will would can could must should shall');
const AFTER_VERB = wordSet('at in under to when as on well fast within');
/** After these, "to" is a preposition: "exposure to excel". */
const BEFORE_PREPOSITION_TO = wordSet('exposure introduction migration migrating new data');

const BEFORE_NAME = wordSet(`
  microsoft ms adobe apache google advanced intermediate basic expert using including`);
const PREPOSITIONS = wordSet('in with of on mit avec sur de con en');
const CONJUNCTIONS = wordSet('and or und oder et ou y o');
const AFTER_NAME = wordSet(`
  skill experience knowledge proficiency expertise developer development programming code app user
  certification training document spreadsheet database formula macro pivot template script scripting
  framework boot component hook native software is essential required desirable preferred`);

const isCapitalised = ({ text }: Word): boolean => /^\p{Lu}/u.test(text);

function isAmbiguousName(word: Word): boolean {
  if (CAPITALISED_NAMES.has(word.key)) return !isCapitalised(word);
  return VERB_NAMES.has(word.key) || OTHER_NAMES.has(word.key);
}

interface Neighbours {
  /** The words that only a space separates from it, so none is in another clause. */
  previous?: Word;
  beforePrevious?: Word;
  next?: Word;
}

function getNeighbours(text: string, words: readonly Word[], index: number): Neighbours {
  const isJoined = (leftIndex: number): boolean => {
    const [left, right] = [words[leftIndex], words[leftIndex + 1]];
    return left !== undefined && right !== undefined && areAdjacent(text, left, right);
  };
  return {
    previous: isJoined(index - 1) ? words[index - 1] : undefined,
    beforePrevious: isJoined(index - 1) && isJoined(index - 2) ? words[index - 2] : undefined,
    next: isJoined(index) ? words[index + 1] : undefined,
  };
}

const hasWord = (keys: ReadonlySet<string>, word?: Word): boolean => keys.has(word?.key ?? '');

function isVerbUse(text: string, { previous, beforePrevious, next }: Neighbours): boolean {
  if (hasWord(BEFORE_VERB, previous)) return !hasWord(BEFORE_PREPOSITION_TO, beforePrevious);
  if (previous && !hasWord(CONJUNCTIONS, previous) && !previous.key.endsWith('ly')) return false;
  const isBeforeAdverb = next !== undefined && next.isKeyword && /(?<!dai)ly$/.test(next.key);
  // "Excel to an advanced level", "React in production" and "Word and Excel to write reports".
  const hasToolContext =
    /\b(?:level|standard|production|commercial)/i.test(text) ||
    hasWord(OTHER_NAMES, beforePrevious);
  return isBeforeAdverb || (hasWord(AFTER_VERB, next) && !hasToolContext);
}

/** True for an entry of a list, as in "word, excel and outlook", or the object of "with". */
function isStandaloneNoun(word: Word, { previous, next }: Neighbours): boolean {
  if (previous && COMMON_NOUNS.test(word.text)) return false;
  const opensPhrase =
    !previous || hasWord(PREPOSITIONS, previous) || hasWord(CONJUNCTIONS, previous);
  const closesPhrase =
    !next ||
    hasWord(CONJUNCTIONS, next) ||
    ['for', 'with', 'on'].includes(next.key) ||
    /^\d/.test(next.key);
  return opensPhrase && closesPhrase;
}

/** Checks whether `words[index]` is spelt like a tool but used as an ordinary word: "you excel". */
export function isEverydayUse(text: string, words: readonly Word[], index: number): boolean {
  const word = words[index];
  if (!word || !isAmbiguousName(word)) return false;
  const neighbours = getNeighbours(text, words, index);
  const { previous, next } = neighbours;
  if (hasWord(BEFORE_NAME, previous) || hasWord(AFTER_NAME, next)) return false;

  // A capital means nothing at the start of a sentence, or where every keyword has one.
  const isSentenceCase = words.some((each) => each.text.length > 3 && !isCapitalised(each));
  const startsSentence = /(?:^|[.!?:;•-])\s*$/.test(text.slice(0, word.start));
  if (isCapitalised(word) && isSentenceCase && !startsSentence) return false;

  if (isVerbUse(text, neighbours)) return true;
  if (VERB_NAMES.has(word.key)) return false;
  const startsLongerName =
    isCapitalised(word) &&
    next?.isKeyword === true &&
    isCapitalised(next) &&
    (isSentenceCase || words.length === 2);
  return !startsLongerName && !isStandaloneNoun(word, neighbours);
}

/** Checks whether `words[index]` is an everyday use that names nothing required: "a creative spark". */
export function isIncidentalUse(text: string, words: readonly Word[], index: number): boolean {
  return !hasWord(SUBJECT_WORDS, words[index]) && isEverydayUse(text, words, index);
}
