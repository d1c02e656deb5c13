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
import type { Sentence, Word } from './sentences';
import { subjectFrom } from './subjects';
import { hasCapital, isContent, isPossessive, phraseBefore, runsOn, spanOf } from './words';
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
}

const BY_ABBREVIATION = new Map(
  DEGREES.flatMap(([level, name]) => name.split(' ').map((key) => [key, { level, name }] as const)),
);

function readsAsDegree(words: readonly Word[], place: number): boolean {
  const next = words[place + 1];
  if (/^(?:degree|hons|graduate|qualified)$/.test(next?.key ?? '')) return true;
  const subject = subjectFrom(words, place + (next?.key === 'in' ? 2 : 1));
  if (subject.some((word) => isSubject(word.key) && (hasCapital(word) || next?.key === 'in')))
    return true;
  const isIntroduced = place === 0 || isIn(DETERMINERS, words[place - 1]);
  return isIntroduced && /^(?:in|from)$/.test(next?.key ?? '');
}

function abbreviated(words: readonly Word[], place: number, word: Word): Award | undefined {
  const degree = BY_ABBREVIATION.get(word.key);
  if (!degree) return undefined;
  const isClear = !AMBIGUOUS_DEGREES.has(word.key);
  const isMeant =
    isClear || (/^\p{Lu}\.?\p{L}?\.?\p{Lu}/u.test(word.text) && readsAsDegree(words, place));
  return isMeant ? { ...degree, length: 1 } : undefined;
}

function writtenOut(words: readonly Word[], place: number, word: Word): Award | undefined {
  const level = LEVEL_WORDS.get(word.key);
  if (!level) return undefined;
  const rest = `${words
    .slice(place + 1, place + 4)
    .map(({ key }) => key)
    .join(' ')} `;
  const [, name, title] =
    DEGREES.find(([its, , full]) => its === level && full && rest.startsWith(`of ${full} `)) ?? [];
  if (title) return { level, name, length: 2 + title.split(' ').length };
  if (rest.startsWith('degree ')) return { level, length: 2 };
  const isAward =
    PLAIN_LEVEL_WORDS.has(word.key) ||
    (level === 'master' &&
      (isPossessive(word) || /^masters (?:in|from|level) /.test(`${word.key} ${rest}`))) ||
    (level === 'associate' && isPossessive(word) && rest.startsWith('in ')) ||
    (word.key === 'postgraduate' && /^(?:diploma|certificate|qualification|stud)/.test(rest)) ||
    (level !== 'postgraduate' &&
      hasCapital(word) &&
      /^(?:of|in) /.test(rest) &&
      subjectFrom(words, place + 2).some((part) => hasCapital(part) && isSubject(part.key)));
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

function subjectOf(words: readonly Word[], first: number, beyond: number): Word[] {
  let place = beyond;
  while (/^(?:hons|honou?rs|degree)$/.test(words[place]?.key ?? '') && place < beyond + 3)
    place += 1;
  const next = words[place];
  if (next?.key === 'in' || next?.key === 'of') return subjectFrom(words, place + 1);
  const direct =
    hasCapital(next) && !/[,;|]/.test(next?.gap ?? '') ? subjectFrom(words, place) : [];
  if (direct.some((word) => isSubject(word.key))) return direct;
  return phraseBefore(
    words,
    first,
    (word, at) => runsOn(words[at + 1]) && isContent(word) && isSubject(word.key),
  );
}

export function readDegrees(words: readonly Word[]): DegreeMention[] {
  const mentions: DegreeMention[] = [];
  let beyond = 0;
  words.forEach((word, place) => {
    if (place < beyond) return;
    const award =
      abbreviated(words, place, word) ??
      writtenOut(words, place, word) ??
      unnamed(words, place, word);
    if (!award) return;
    beyond = place + award.length;
    const subject = subjectOf(words, place, beyond);
    const inOrder = [...words.slice(place, beyond), ...subject].sort((a, b) => a.start - b.start);
    mentions.push({ level: award.level, name: award.name, subject, ...spanOf(inOrder) });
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
