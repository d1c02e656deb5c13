import { isSubject } from '../vocabulary/credentials';
import {
  AMBIGUOUS_DEGREES,
  DEGREE_CLASSES,
  DEGREES,
  LEVEL_WORDS,
  PLAIN_LEVEL_WORDS,
} from '../vocabulary/degrees';
import type { DegreeLevel } from '../vocabulary/degrees';
import { DETERMINERS } from '../vocabulary/english';
import { isIn } from '../vocabulary/isIn';
import { ORGANISATION_WORDS } from '../vocabulary/organisations';
import type { Sentence, Word } from './sentences';
import { readSubject } from './subjects';
import {
  hasCapital,
  initialsOf,
  isContent,
  isPeopleNoun,
  isPossessive,
  phraseBefore,
  runsOn,
  spanOf,
} from './words';
import type { Span } from './words';

interface Award {
  /** Absent from a bare `degree` or `graduate`. */
  level?: DegreeLevel;
  /** The same for every spelling of one degree, and absent from a bare `master's`. */
  name?: string;
  length: number;
}

export interface DegreeMention extends Span, Omit<Award, 'length'> {
  subject: Word[];
  /** `bsw` for both `BSW` and `Bachelor of Social Work`. */
  abbreviation: string;
}

const BY_ABBREVIATION = new Map(
  DEGREES.flatMap(([level, name]) => name.split(' ').map((key) => [key, { level, name }] as const)),
);

const MASTERS_CONTINUATION =
  /^(?:in|of|from|at|and|with|level|graduate|student|thesis|qualification|\w+ed) /;

function hasDegreeContext(words: readonly Word[], index: number): boolean {
  const next = words[index + 1];
  if (words[index]?.text.includes('.')) return true;
  if (/^(?:degree|hons|graduate|qualified|candidate|holder|educated)$/.test(next?.key ?? ''))
    return true;
  const subject = readSubject(words, index + (next?.key === 'in' ? 2 : 1));
  if (subject.some((word) => isSubject(word.key) && (hasCapital(word) || next?.key === 'in')))
    return true;
  const isIntroduced = index === 0 || isIn(DETERMINERS, words[index - 1]);
  return isIntroduced && /^(?:in|from)$/.test(next?.key ?? '');
}

function abbreviated(words: readonly Word[], place: number, word: Word): Award | undefined {
  const degree = BY_ABBREVIATION.get(word.key);
  if (!degree) return undefined;
  const isClear = !AMBIGUOUS_DEGREES.has(word.key);
  const isMeant =
    isClear || (/^\p{Lu}\.?\p{L}?\.?\p{Lu}/u.test(word.text) && hasDegreeContext(words, place));
  return isMeant ? { ...degree, length: 1 } : undefined;
}

function readSpelledOutDegree(
  words: readonly Word[],
  index: number,
  word: Word,
): Award | undefined {
  const level = LEVEL_WORDS.get(word.key);
  if (!level) return undefined;
  const rest = `${words
    .slice(index + 1, index + 4)
    .map(({ key }) => key)
    .join(' ')} `;
  const [, name, title] =
    DEGREES.find(([its, , full]) => its === level && full && rest.startsWith(`of ${full} `)) ?? [];
  if (title) return { level, name, length: 2 + title.split(' ').length };
  if (rest.startsWith('degree ')) return { level, length: 2 };
  // `a master’s eye` and `masters new tools` are not degrees.
  const next = words[index + 1];
  const modifiesOtherNoun = runsOn(next) && !hasCapital(next) && !MASTERS_CONTINUATION.test(rest);
  const isAward =
    PLAIN_LEVEL_WORDS.has(word.key) ||
    (level === 'master' && (isPossessive(word) || word.key === 'masters') && !modifiesOtherNoun) ||
    (level === 'master' && /^e[nm] /.test(rest)) ||
    (level === 'associate' && isPossessive(word) && rest.startsWith('in ')) ||
    (word.key === 'postgraduate' &&
      /^(?:diploma|certificate|qualification|stud|training)/.test(rest)) ||
    (level !== 'postgraduate' &&
      hasCapital(word) &&
      /^(?:of|in) /.test(rest) &&
      readSubject(words, index + 2).some((part) => hasCapital(part) && isSubject(part.key)));
  return isAward ? { level, length: 1 } : undefined;
}

/** `A degree` and `a law graduate`, but not `a high degree of care` or `360-degree feedback`. */
function unnamed(words: readonly Word[], place: number, word: Word): Award | undefined {
  const [before = '', after = ''] = [words[place - 1]?.key, words[place + 1]?.key];
  if (word.key === 'graduate')
    return isSubject(before) || after === 'in' ? { length: 1 } : undefined;
  if (/^(?:major(?:ed|ing)?|minor)$/.test(word.key))
    return after === 'in' ? { length: 1 } : undefined;
  const isMeasure = after === 'of' || /^(?:\d+|some|high|large|great|certain|lesser)$/.test(before);
  return /^degrees?$/.test(word.key) && !isMeasure ? { length: 1 } : undefined;
}

function readDegreeSubject(words: readonly Word[], startIndex: number, endIndex: number): Word[] {
  let index = endIndex;
  while (/^(?:hons|honou?rs|degree)$/.test(words[index]?.key ?? '') && index < endIndex + 3)
    index += 1;
  const next = words[index];
  // `graduate of` introduces the institution.
  if (next?.key === 'in' || (next?.key === 'of' && words[startIndex]?.key !== 'graduate'))
    return readSubject(words, index + 1);
  const adjacent =
    hasCapital(next) && !/[;|]/.test(next?.gap ?? '') ? readSubject(words, index) : [];
  const isInstitution = adjacent.some((word) => isIn(ORGANISATION_WORDS, word));
  if (!isInstitution && adjacent.some((word) => isSubject(word.key))) return adjacent;
  return phraseBefore(
    words,
    startIndex,
    (word, wordIndex) => runsOn(words[wordIndex + 1]) && isContent(word) && isSubject(word.key),
  );
}

/** Returns the degrees that `words` claim for their author; `trained PhD students` claims none. */
export function readDegrees(words: readonly Word[]): DegreeMention[] {
  const mentions: DegreeMention[] = [];
  let endIndex = 0;
  words.forEach((word, index) => {
    if (index < endIndex) return;
    const award =
      abbreviated(words, index, word) ??
      readSpelledOutDegree(words, index, word) ??
      unnamed(words, index, word);
    if (!award) return;
    endIndex = index + award.length;
    if (runsOn(words[endIndex]) && isPeopleNoun(words[endIndex])) return;
    const subject = readDegreeSubject(words, index, endIndex);
    const phrase = [...words.slice(index, endIndex), ...subject].sort((a, b) => a.start - b.start);
    const abbreviation = word.isAbbreviation ? word.key : initialsOf(phrase);
    mentions.push({
      level: award.level,
      name: award.name,
      subject,
      abbreviation,
      ...spanOf(phrase),
    });
  });
  return mentions;
}

export function readDegreeClasses({ text, start }: Sentence): (Span & { name: string })[] {
  return Object.entries(DEGREE_CLASSES).flatMap(([name, pattern]) =>
    [...text.matchAll(pattern)].map(({ 0: found, index }) => ({
      name,
      start: start + index + found.search(/\w/),
      end: start + index + found.length,
    })),
  );
}
