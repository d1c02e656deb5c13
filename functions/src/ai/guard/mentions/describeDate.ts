import { groupConsecutiveItems } from '@/utils/arrays';
import type { Sentence } from '../compareSentence';
import { findStatedWords } from '../matching';
import { hasKey, hasWord, splitClauses } from '../phrases';
import { holdsTerm } from '../records';
import { isJob, isQualification, type Source } from '../sources';
import { PLACE, ROLE_NOUN } from '../vocabulary/names';
import * as cues from '../vocabulary/relations';
import type { Word } from '../words';
import type { DateMention } from './findDates';

/** `since` is a start that lasts until today. */
export type DateRole = 'since' | 'start' | 'end' | 'point';

export interface DateClaim extends DateMention {
  role: DateRole;
  /** The phrase that holds the date, and then those that it may refer to, nearest first. */
  phrases: Word[][];
  /** The nearest phrase that says what is dated, and the records that it names. */
  subject: Word[];
  records: Source[];
  /** Those of `records` that are jobs named by their employer. */
  employers: Source[];
}

function findPhrases(date: DateMention, words: Word[]): Word[][] {
  const startsEvent = (word: Word): boolean => hasKey(word, cues.EVENT_BOUNDARY);
  const phrases = splitClauses(words).flatMap((part) => groupConsecutiveItems(part, startsEvent));
  const index = phrases.findLastIndex(([first]) => first && first.start <= date.start);
  const isEarlier = (word: Word): boolean =>
    word.end < date.start && (word.isContent || /\d/.test(word.key));
  const refersBack = [phrases[index - 1], phrases[index]].some((phrase) => phrase?.some(isEarlier));
  return refersBack ? phrases.slice(0, index + 1).reverse() : phrases.slice(index);
}

function findRole({ start, end }: DateMention, phrase: Word[], text: string): DateRole {
  const [before, after] = [text.slice(0, start), text.slice(end)];
  if (cues.BEFORE_DATE.since.test(before) || cues.AFTER_DATE.since.test(after)) return 'since';
  if (cues.BEFORE_DATE.end.test(before)) return 'end';
  if (cues.BEFORE_DATE.start.test(before) || cues.AFTER_DATE.start.test(after)) return 'start';
  for (const word of phrase.filter((other) => other.end < start).reverse()) {
    if (hasKey(word, cues.START_WORD)) return 'start';
    if (hasKey(word, cues.END_WORD)) return 'end';
  }
  return 'point';
}

function findOrganisationWords(phrase: Word[], { organisation }: Source): Word[] {
  const names = phrase.filter((word) => word.isCapitalised && !hasKey(word, PLACE));
  return findStatedWords(names, organisation);
}

function findNamingWords(phrase: Word[], record: Source): Word[] {
  const title = findStatedWords(phrase, record.title);
  const terms = phrase.filter(({ term }) => term && !isJob(record) && holdsTerm(record, term));
  const names = [...findOrganisationWords(phrase, record), ...terms];
  const namesCourse = title.some((word) => word.isName) || title.length >= record.title.length / 3;
  const namesTitle = title.length > 1 || (isJob(record) ? hasWord(title, ROLE_NOUN) : namesCourse);
  return names.length > 0 || namesTitle ? [...new Set([...names, ...title])] : [];
}

/** Returns the records that `phrase` names, less those that another record explains more fully. */
function findNamedRecords(phrase: Word[], { career }: Sentence): Source[] {
  const matches = career
    .filter((source) => isJob(source) || isQualification(source))
    .map((record) => ({ record, words: findNamingWords(phrase, record) }))
    .filter(({ words }) => words.length > 0);
  const isProperSubset = (part: Word[], whole: Word[]): boolean =>
    part.length < whole.length && part.every((word) => whole.includes(word));
  return matches
    .filter(({ words }) => !matches.some((other) => isProperSubset(words, other.words)))
    .map(({ record }) => record);
}

export function describeDate(date: DateMention, sentence: Sentence): DateClaim {
  const phrases = findPhrases(date, sentence.words);
  const role = findRole(date, phrases[0] ?? [], sentence.text);
  // "Cooking since 2015" has a subject of its own, whereas "gained in 2015" refers back.
  const hasSubject = (phrase: Word[]): boolean =>
    (role === 'since' && phrase.some((word) => word.isContent && !word.isCapitalised)) ||
    (role === 'start' && phrase.some((word) => word.isContent && !word.isGeneric)) ||
    findNamedRecords(phrase, sentence).length > 0;
  const subject = phrases.find(hasSubject) ?? [];
  const records = findNamedRecords(subject, sentence);
  const employers = records
    .filter(isJob)
    .filter((job) => findOrganisationWords(subject, job).length > 0);
  return { ...date, role, phrases, subject, records, employers };
}
