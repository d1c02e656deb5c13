import { GENERAL_MODIFIERS, GENERAL_WORDS } from './generalWords';
import { wordsOf, type Word } from './keywords';
import { phrasesOf } from './phrases';

/** Set phrases that stay one term although they contain a stop word. */
const SET_PHRASE =
  /\b(?:attention to detail|eye for detail|health and safety|code of conduct|duty of care|end of life|point of sale|city and guilds|profit and loss|moving and handling)\b/gi;

/** Checks whether a keyword's `key` can name a skill: it is neither a general word nor a number. */
export function isSpecificKey(key: string): boolean {
  return !GENERAL_WORDS.has(key) && /\D/.test(key);
}

export function isSpecificWord({ key, isKeyword }: Word): boolean {
  return isKeyword && isSpecificKey(key);
}

/** Checks whether a hyphen joins `word` to the word before it in `text`. */
export function isHyphenatedToPrevious(text: string, word: Word): boolean {
  return text.charAt(word.start - 1) === '-' && /\S/.test(text.charAt(word.start - 2));
}

function isInCompound(text: string, word: Word): boolean {
  const end = word.start + word.text.length;
  return isHyphenatedToPrevious(text, word) || /^-\S/.test(text.slice(end, end + 2));
}

/**
 * Splits `requirement` into the terms that it asks for: runs of adjacent keywords without their
 * modifiers. "Advanced SQL and back-end testing" gives "SQL" and "back-end testing". Terms are used
 * in hints and gaps only, and never affect a coverage label.
 */
export function extractTerms(requirement: string): Word[][] {
  const setPhrases = [...requirement.matchAll(SET_PHRASE)];
  const isInSetPhrase = ({ start }: Word): boolean =>
    setPhrases.some((match) => start >= match.index && start < match.index + match[0].length);

  const termWords = wordsOf(requirement).filter(
    (word) =>
      (word.isKeyword && !GENERAL_MODIFIERS.has(word.key)) ||
      isInCompound(requirement, word) ||
      isInSetPhrase(word),
  );
  return phrasesOf(requirement, termWords).filter((words) => words.some(isSpecificWord));
}
