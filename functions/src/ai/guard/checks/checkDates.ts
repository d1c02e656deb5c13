import { groupConsecutiveItems } from '@/utils/arrays';
import { findDates, type DateMention } from '../mentions/findDates';
import { findStatedWords, hasKey, hasWord, joinKeys, sharesWord, splitClauses } from '../phrases';
import { holdsTerm } from '../records';
import { findSharedFigures, getJobId, isJob, isQualification, type Source } from '../sources';
import { PLACE, ROLE_NOUN } from '../vocabulary/names';
import * as cues from '../vocabulary/relations';
import { isQualificationWord, type Word } from '../words';
import { createFinding, type Check, type Comparison } from './check';

/** `since` is a start that lasts until today. */
type DateRole = 'since' | 'start' | 'end' | 'point';

const RANGE_START = /^ ?(?:[-–—/]|to|and|until|bis|und|à|a|et|y) ?(?:\p{L}+\.? (?:de )?)?\d\d/u;
const RANGE_END = /\d{4} ?(?:[-–—/]|to|and|und|à|a|et|y) ?$/;
const OPEN_END = /^ ?(?:[-–—]|to|bis|à) ?(?:present|date|now|heute|aujourd|actual)/i;

function findRole({ start, end }: DateMention, phrase: Word[], text: string): DateRole {
  const [before, after] = [text.slice(0, start), text.slice(end)];
  if (/\b(?:since|seit|depuis|desde) $/i.test(before) || OPEN_END.test(after)) return 'since';
  if (RANGE_END.test(before)) return 'end';
  if (RANGE_START.test(after) || /\b(?:from|ab) $/i.test(before)) return 'start';
  for (const word of phrase.filter((other) => other.end < start).reverse()) {
    if (hasKey(word, cues.START_WORD)) return 'start';
    if (hasKey(word, cues.END_WORD)) return 'end';
  }
  return 'point';
}

function getRecordDates({ item }: Source, role: DateRole): (string | undefined)[] {
  if (item?.kind === 'course') return [item.completedDate];
  if (item?.kind !== 'education' && item?.kind !== 'experience') return [];
  // A degree is dated by its end, and "qualified since 2019" dates its end too.
  if (role === (item.kind === 'education' ? 'since' : 'point'))
    return [item.startDate, item.endDate];
  return [role === 'start' || role === 'since' ? item.startDate : item.endDate];
}

function findOrganisationWords(phrase: Word[], { organisation }: Source): Word[] {
  const names = phrase.filter((word) => word.isCapitalised && !hasKey(word, PLACE));
  return findStatedWords(names, organisation);
}

/** Returns the words of `phrase` that name the record `source`, if they are enough to identify it. */
function findNamingWords(phrase: Word[], source: Source): Word[] {
  const title = findStatedWords(phrase, source.title);
  const terms = phrase.filter(({ term }) => term && !isJob(source) && holdsTerm(source, term));
  const names = [...findOrganisationWords(phrase, source), ...terms];
  const namesCourse = title.some((word) => word.isName) || title.length * 3 >= source.title.length;
  const hasNoun = isJob(source) ? hasWord(title, ROLE_NOUN) : namesCourse;
  return names.length > 0 || title.length > 1 || hasNoun ? [...new Set([...names, ...title])] : [];
}

/** Returns the records that `phrase` names, less those that another record explains more fully. */
function findNamedRecords(phrase: Word[], records: Source[]): Source[] {
  const namings = records.map((source) => findNamingWords(phrase, source));
  const isPartOf = (part: Word[], whole: Word[]): boolean =>
    part.length < whole.length && part.every((word) => whole.includes(word));
  const isBest = (naming: Word[] = []): boolean =>
    naming.length > 0 && !namings.some((other) => isPartOf(naming, other));
  return records.filter((_, index) => isBest(namings[index]));
}

/** Returns the phrase that holds `date`, and then the phrases that it may refer to, nearest first. */
function findPhrases(date: DateMention, words: Word[]): Word[][] {
  const startsEvent = (word: Word): boolean => hasKey(word, cues.EVENT_BOUNDARY);
  const phrases = splitClauses(words).flatMap((part) => groupConsecutiveItems(part, startsEvent));
  const index = phrases.findLastIndex(([first]) => first && first.start <= date.start);
  const isEarlier = (word: Word): boolean =>
    word.end < date.start && (word.isContent || /\d/.test(word.key));
  const refersBack = [phrases[index - 1], phrases[index]].some((phrase) => phrase?.some(isEarlier));
  return refersBack ? phrases.slice(0, index + 1).reverse() : phrases.slice(index);
}

function statesDate(source: Source, date: DateMention, comparison: Comparison): boolean {
  const isCount = findSharedFigures(comparison, source).some(({ text }) => text === date.month);
  return isCount || findDates(source.text).some(({ month }) => month.startsWith(date.month));
}

function isSupported(date: DateMention, comparison: Comparison): boolean {
  const { text, words, sources, career, entry } = comparison;
  const phrases = findPhrases(date, words);
  const role = findRole(date, phrases[0] ?? [], text);
  const isDate = (month?: string): boolean => !!month?.startsWith(date.month);
  const hasDate = (record: Source): boolean => getRecordDates(record, role).some(isDate);
  const records = career.filter((source) => isJob(source) || isQualification(source));
  // "Cooking since 2015" has a subject of its own, whereas "gained in 2015" refers back.
  const hasSubject = (part: Word[]): boolean =>
    (role === 'since' && part.some((word) => word.isContent && !word.isCapitalised)) ||
    (hasWord(part, cues.START_WORD) && role === 'start') ||
    findNamedRecords(part, records).length > 0;
  const phrase = phrases.find(hasSubject) ?? [];
  const named = findNamedRecords(phrase, records);
  const isAbout = (source: Source): boolean =>
    !!entry || named.length === 0 || sharesWord([...(phrases[0] ?? []), ...phrase], source.words);
  if (sources.some((source) => statesDate(source, date, comparison) && isAbout(source)))
    return true;

  const jobs = records.filter(isJob);
  const isCurrent = (job: Source): boolean => !getRecordDates(job, 'end')[0];
  const employers = named.filter((job) => isJob(job) && findOrganisationWords(phrase, job)[0]);
  if (role === 'since' && employers[0]) return employers.some(hasDate) && employers.some(isCurrent);
  if (role === 'since' && cues.CURRENT_JOB.test(joinKeys(phrase)))
    return jobs.filter(isCurrent).some(hasDate);
  // A job's dates do not date what was done in it, unless it lay within that one year.
  const datesWork = (job: Source): boolean =>
    role === 'point' ? getRecordDates(job, role).every(isDate) : hasDate(job);
  if (entry && records.some((record) => record.item === entry && datesWork(record))) return true;
  if (entry) return phrase.some(isQualificationWord) && named.filter(isQualification).some(hasDate);

  const datesCareer = role !== 'point' && !employers[0] && cues.CAREER_WORD.test(joinKeys(phrase));
  if (named[0] || datesCareer) return [...named, ...(datesCareer ? jobs : [])].some(hasDate);
  const nearWords = phrases.slice(0, 2).flat();
  const work = sources.filter(
    (source) => findStatedWords(nearWords, source.words).length + findDates(source.text).length > 1,
  );
  const jobIds = work.filter(({ item, isHeading }) => item && !isHeading).map(getJobId);
  if (jobIds.length === 0) return jobs.some(hasDate);
  return jobs.some((job) => jobIds.includes(job.item?.id) && datesWork(job));
}

/** Finds dates that belong neither to the sentence's sources nor to the record that it names. */
export const checkDates: Check = (comparison) =>
  comparison.dates
    .filter((date) => !isSupported(date, comparison))
    .flatMap((date) => createFinding(comparison.text, 'date', [date]));
