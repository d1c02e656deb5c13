import { EVERYDAY_ABBREVIATIONS, FUNCTION_WORDS, OFFICE_WORDS } from '../vocabulary/english';
import { isIn } from '../vocabulary/isIn';
import {
  FORMER_WORDS,
  HIRING_VERBS,
  JOINING_VERBS,
  ORGANISATION_WORDS,
  WORDLIKE_NAMES,
} from '../vocabulary/organisations';
import { isRoleNoun, RANK_PREFIXES } from '../vocabulary/roles';
import { monthNamed } from './dateMentions';
import type { Word } from './sentences';
import { hasCapital, isCoined, isContent, isOrdinary, isPossessive, runsOn } from './words';

/** Words that may be a name, and the place of the first in its sentence. */
export interface NameRun {
  words: Word[];
  first: number;
}

/** Whether a capital on this word is only habit: a department, a job title, `KPIs`. */
export function isOfficeWord(word: Word): boolean {
  if (isIn(WORDLIKE_NAMES, word)) return false;
  const singular = word.key.replace(/s$/, '');
  if (isIn(EVERYDAY_ABBREVIATIONS, word) || /^(?:[qh]\d|\p{L})$/u.test(word.key)) return true;
  if (word.text.endsWith('s') && EVERYDAY_ABBREVIATIONS.has(singular)) return true;
  if (isIn(OFFICE_WORDS, word) || isIn(RANK_PREFIXES, word) || isRoleNoun(singular)) return true;
  return (
    /...(?:ing|[st]ion|ment|ship|ic|[ae]nce|ity|ness|ed|ology|al|ly)$/.test(singular) &&
    isOrdinary(word)
  );
}

/** Every sentence opens with a capital, so there an ordinary word needs more to be a name. */
function opensWithName(words: readonly Word[], word: Word): boolean {
  const next = words[1];
  if (isCoined(word) || isPossessive(word)) return true;
  if (/(?:ed|ing|ly)$/.test(word.key) || !next) return false;
  if (isIn(HIRING_VERBS, next) && words[2]?.key === 'me') return true;
  if (isIn(ORGANISATION_WORDS, word) && next.key === 'of') return true;
  if (words.slice(1, 3).some(({ key }) => key.startsWith('alumn'))) return true;
  if (runsOn(next)) return hasCapital(next) && isIn(ORGANISATION_WORDS, next);
  const title = words.slice(1, 4).filter(hasCapital);
  return /[-–—|,]/.test(next.gap) && hasCapital(next) && title.some(({ key }) => isRoleNoun(key));
}

function mayBeName(words: readonly Word[], place: number, word: Word): boolean {
  const isCue = isIn(FORMER_WORDS, word) || isIn(JOINING_VERBS, word);
  if (isCue || isIn(FUNCTION_WORDS, word) || monthNamed(word)) return false;
  return hasCapital(word) && (place > 0 || opensWithName(words, word));
}

/** The words that join a name to its next word: none, or the `of the` in `University of the Arts`. */
function bridge(words: readonly Word[], run: NameRun, place: number): Word[] | undefined {
  const beyond = run.first + run.words.length;
  const last = run.words.at(-1);
  const word = words[place];
  if (place === beyond) return runsOn(word) || word?.gap === ' & ' ? [] : undefined;
  if (place - beyond > 2 || !run.words.slice(-4).some((part) => isIn(ORGANISATION_WORDS, part)))
    return undefined;
  const between = words.slice(beyond, place);
  const isLink = /^of(?: the)?$/.test(between.map(({ key }) => key).join(' '));
  return isLink && !isPossessive(last) ? between : undefined;
}

/** Each run of capitalised words, then each other word alone, since `ex-contoso` names one too. */
export function readNameRuns(words: readonly Word[]): NameRun[] {
  const capitalised: NameRun[] = [];
  const lowerCase: NameRun[] = [];
  words.forEach((word, place) => {
    if (mayBeName(words, place, word)) {
      const open = capitalised.at(-1);
      const link = open && bridge(words, open, place);
      if (link) open.words.push(...link, word);
      else capitalised.push({ words: [word], first: place });
    } else if (isContent(word) && !hasCapital(word))
      lowerCase.push({ words: [word], first: place });
  });
  return [...capitalised, ...lowerCase];
}
