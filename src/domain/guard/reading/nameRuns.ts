import { EVERYDAY_ABBREVIATIONS, UNLISTED_WORDS, OFFICE_WORDS } from '../vocabulary/english';
import { isIn } from '../vocabulary/isIn';
import {
  FORMER_WORDS,
  JOINING_VERBS,
  LEGAL_SUFFIXES,
  ORGANISATION_WORDS,
  PROCESS_NOUNS,
  WORDLIKE_NAMES,
} from '../vocabulary/organisations';
import { CURRENCY_PREFIXES } from '../vocabulary/quantities';
import { isRoleNoun, RANK_PREFIXES } from '../vocabulary/roles';
import { monthNamed } from './dateMentions';
import type { Word } from './sentences';
import {
  hasCapital,
  isProperName,
  isContent,
  isFunctionWord,
  isCommonWord,
  isPossessive,
  runsOn,
  splitAtPunctuation,
} from './words';

/** Words that may be a name, and the place of the first in its sentence. */
export interface NameRun {
  words: Word[];
  first: number;
}

const GENERIC_WORD_LISTS = [OFFICE_WORDS, UNLISTED_WORDS, RANK_PREFIXES, CURRENCY_PREFIXES];

/** Whether `word` is often capitalised without being a name: a department, a job title, `KPIs`. */
export function isGenericWord(word: Word): boolean {
  if (isIn(WORDLIKE_NAMES, word)) return false;
  const singular = word.key.replace(/s$/, '');
  if (isIn(EVERYDAY_ABBREVIATIONS, word) || /^(?:[qh]\d|\p{L})$/u.test(word.key)) return true;
  if (word.text.endsWith('s') && EVERYDAY_ABBREVIATIONS.has(singular)) return true;
  if (GENERIC_WORD_LISTS.some((list) => isIn(list, word)) || isRoleNoun(singular)) return true;
  return (
    /...(?:ing|[st]ion|ment|ship|ic|[ae]nce|ity|ness|ed|ology|al|ly)$/.test(singular) &&
    isCommonWord(word)
  );
}

/** Whether `name` is a capitalised common phrase: `Case Management`, `Quarterly Reviews`. */
export function isProcessName(name: readonly Word[]): boolean {
  const headNoun = name.at(-1)?.key.replace(/(?<![si])s$/, '') ?? '';
  return PROCESS_NOUNS.has(headNoun) && !name.some(isProperName);
}

/** Matches capitalised words, a separator and a job title: `Apex Solutions | Data Analyst`. */
function startsWithJobHeading(words: readonly Word[]): boolean {
  const [name = [], title = []] = splitAtPunctuation(words);
  const isJobTitle = (phrase: readonly Word[]): boolean =>
    phrase.slice(0, 3).some((word) => hasCapital(word) && isRoleNoun(word.key));
  const hasSeparator = /[-–—|,]/.test(title[0]?.gap ?? '');
  return hasSeparator && name.every(hasCapital) && !isJobTitle(name) && isJobTitle(title);
}

/** Whether `word`, the first of `words`, is a name. Its capital letter is no evidence of that. */
function startsWithName(words: readonly Word[], word: Word): boolean {
  const next = words[1];
  // The word before `at` is a job title, even one that the dictionary lacks.
  if (next?.key === 'at') return false;
  if (isProperName(word) || isPossessive(word)) return true;
  if (/(?:ed|ing|ly)$/.test(word.key) || !next) return false;
  if (isIn(ORGANISATION_WORDS, word) && next.key === 'of') return true;
  if (runsOn(next) && hasCapital(next) && isIn(ORGANISATION_WORDS, next)) return true;
  return startsWithJobHeading(words);
}

function mayBeName(words: readonly Word[], index: number, word: Word): boolean {
  const isCue = isIn(FORMER_WORDS, word) || isIn(JOINING_VERBS, word);
  if (isCue || isFunctionWord(word) || monthNamed(word)) return false;
  if (isIn(LEGAL_SUFFIXES, word) && word.gap === ', ') return false;
  return index > 0 || startsWithName(words, word);
}

function mayBeLowerCaseName(words: readonly Word[], index: number, word: Word): boolean {
  return (
    isContent(word) &&
    !hasCapital(word) &&
    (/^(?:ex|at|for|by)$/.test(words[index - 1]?.key ?? '') || isProperName(word))
  );
}

/**
 * The words that join a name to its next word: none, or the `of the` in `University of the Arts`.
 */
function findConnectingWords(
  words: readonly Word[],
  run: NameRun,
  index: number,
): Word[] | undefined {
  const endIndex = run.first + run.words.length;
  const last = run.words.at(-1);
  const word = words[index];
  if (index === endIndex) return runsOn(word) || word?.gap === ' & ' ? [] : undefined;
  if (
    index - endIndex > 2 ||
    !run.words.slice(-4).some((part) => isIn(ORGANISATION_WORDS, part) || part.key === 'department')
  )
    return undefined;
  const between = words.slice(endIndex, index);
  const isLink = /^of(?: the)?$/.test(between.map(({ key }) => key).join(' '));
  return isLink && !isPossessive(last) ? between : undefined;
}

/** Each run of capitalised words. */
export function readNameRuns(words: readonly Word[]): NameRun[] {
  const runs: NameRun[] = [];
  words.forEach((word, index) => {
    if (!hasCapital(word) || !mayBeName(words, index, word)) return;
    const current = runs.at(-1);
    const link = current && findConnectingWords(words, current, index);
    if (link) current.words.push(...link, word);
    else runs.push({ words: [word], first: index });
  });
  return runs;
}

/** Words that may be a name without its capital, as in `ex-contoso`. */
export function readLowerCaseNames(words: readonly Word[]): NameRun[] {
  return words.flatMap((word, first) =>
    mayBeLowerCaseName(words, first, word) ? [{ words: [word], first }] : [],
  );
}

/**
 * A run excludes a common word that starts the sentence. Restores the `Basic` of
 * `Basic Life Support`.
 */
export function includeFirstWord(words: readonly Word[], run: NameRun): readonly Word[] {
  return run.first === 1 && runsOn(run.words[0]) ? words.slice(0, run.words.length + 1) : run.words;
}
