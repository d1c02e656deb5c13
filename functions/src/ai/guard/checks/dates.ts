import { groupConsecutiveItems } from '@/utils/arrays';
import type { Sentence } from '../compareSentence';
import { findDates, type DateMention } from '../findDates';
import { findStatedWords, getStatedShare, hasStatedWord, sharesWord } from '../matching';
import { hasKey, hasTag, hasWord, joinKeys } from '../phrases';
import { isInRanges, type Range } from '../ranges';
import { getDate, holdsTerm } from '../records';
import { getJobId, isJob, isQualification, type Source } from '../sources';
import { DATE_TAGS, QUALIFICATION_TAGS, type Tag } from '../tagging/tags';
import { findLikeliestTag, getProbability } from '../tagging/tagWords';
import * as cues from '../vocabulary/records';
import { isConjunction, isContentOrNumber, isUnstated, type Word } from '../words';

/** `role` is what the date would be to a job. */
type DateClaim = DateMention & { sentence: Sentence; words: Word[]; role: Tag };
type FindWords = (record: Source) => Word[];

const isCurrent = (job: Source): boolean => getDate(job, 'endDate') === '';
const isStudyWord = (word: Word): boolean => hasTag(word, ['issuer', ...QUALIFICATION_TAGS]);
const isSpecific = (word: Word): boolean => word.isContent && !word.isGeneric;
const isWorkWord = (word: Word): boolean =>
  isSpecific(word) && hasTag(word, ['other', 'tool', 'client']);
const isNameWord = (word: Word): boolean =>
  word.isCapitalised && !hasTag(word, ['place', 'title']) && !hasKey(word, cues.LEGAL_FORM);

/** Returns the phrase that holds the date, and then those that it may refer to, nearest first. */
function findPhrases({ start, end, sentence: { words } }: DateClaim): Word[][] {
  const isEarlier = (word: Word): boolean => word.end < start && isContentOrNumber(word);
  const hasLaterDate = words.some((word) => word.start > end && hasTag(word, DATE_TAGS));
  // A lone date that opens the sentence covers "designed apps and websites at Litware".
  const coversLists = !hasLaterDate && !words.some(isEarlier);
  const phrases = groupConsecutiveItems(
    words,
    (word) =>
      !word.previous || hasKey(word, cues.EVENT_BOUNDARY) || (isConjunction(word) && !coversLists),
  );
  const index = phrases.findLastIndex(([first]) => first && first.start <= start);
  const refersBack = [phrases[index - 1], phrases[index]].some((phrase) => phrase?.some(isEarlier));
  return refersBack ? phrases.slice(0, index + 1).reverse() : phrases.slice(index);
}

/** Returns the records that match at least `minShare` as many words as the best one does. */
function selectRecords(records: Source[], findWords: FindWords, minShare = 1): Source[] {
  const counts = records.map((record) => new Set(findWords(record)).size);
  const minCount = Math.max(1, Math.max(...counts) * minShare);
  return records.filter((_, index) => (counts[index] ?? 0) >= minCount);
}

const findEmployers = (words: Word[], jobs: Source[]): Source[] =>
  selectRecords(jobs, (job) => findStatedWords(words.filter(isNameWord), job.organisation), 0.6);

/** "In fundraising since 2012" dates a job whose evidence speaks of fundraising, or one titled like it. */
function findJobsOfWork(workWords: Word[], jobs: Source[], { career, words }: Sentence): Source[] {
  const listWords: FindWords = (job) =>
    career.flatMap((source) => (getJobId(source) === getJobId(job) ? source.words : []));
  const matches = selectRecords(jobs, (job) => findStatedWords(workWords, listWords(job)), 0.5);
  const titleWords = matches.flatMap(({ title }) => title);
  const similarJobs = jobs.filter(({ title }) => hasStatedWord(titleWords, title));
  return matches.length > 0 ? [...similarJobs, ...findEmployers(words, jobs)] : jobs;
}

/** Returns `undefined` if `phrase` says nothing of a job. */
function findJobs(phrase: Word[], { role, sentence }: DateClaim): Source[] | undefined {
  const heading = sentence.career.find(({ item }) => item === sentence.entry);
  if (heading) return [heading];
  const jobs = sentence.career.filter(isJob);
  const isMove = hasWord(phrase, /^into$/);
  const employers = isMove && hasWord(phrase, /^from$/) ? [] : findEmployers(phrase, jobs);
  const taggedWords = phrase.filter(({ tag }) => tag !== 'other');
  const findTitleWords: FindWords = ({ title }) => findStatedWords(taggedWords, title);
  const titled = selectRecords(employers.length > 0 ? employers : jobs, findTitleWords);
  if (employers.length > 0) {
    if (role === 'since' && !employers.some(isCurrent)) return [];
    return titled.length > 0 ? titled : employers;
  }
  if (cues.CURRENT_JOB.test(joinKeys(phrase))) return jobs.filter(isCurrent);
  if (isMove || phrase.some(isWorkWord))
    return [...titled, ...findJobsOfWork(phrase.filter(isWorkWord), jobs, sentence)];
  return titled.length > 0 ? titled : undefined;
}

function findStudies(phrase: Word[], { words, start, sentence }: DateClaim): Source[] {
  // In "graduate working in finance since 2016", the date is that of the work.
  const last = phrase.findLast(
    ({ end, isContent, tag }) => end < start && isContent && tag !== 'title',
  );
  if (getProbability(words, ['since']) > 0.5 && last && !isStudyWord(last)) return [];
  const isNamed = ({ item, title }: Source): boolean =>
    phrase.some(isStudyWord) || (item?.kind === 'course' && getStatedShare(title, phrase) > 0.5);
  return selectRecords(sentence.career.filter(isQualification).filter(isNamed), (record) => [
    ...findStatedWords(phrase, record.words),
    ...phrase.filter(({ term }) => term && holdsTerm(record, term)),
  ]);
}

function datesRecord({ month, role, words }: DateClaim, record: Source, isWork: boolean): boolean {
  const isStart = getDate(record, 'startDate').startsWith(month);
  const isEnd = getDate(record, 'endDate').startsWith(month);
  if (!isJob(record)) return getProbability(words, ['start']) > 0.6 ? isStart : isEnd;
  // A job's dates do not date what was done in it, unless it lay within that one year.
  if (role === 'event') return isWork ? isStart && isEnd : isStart || isEnd;
  return role === 'end' ? isEnd : isStart;
}

function isSupportedDate(claim: DateClaim): boolean {
  const { words, sources, career, entry } = claim.sentence;
  const phrases = findPhrases(claim);
  const datedWords = phrases.find((phrase) => phrase.some(isSpecific)) ?? [];
  const statesDate = ({ text }: Source): boolean =>
    text.includes(claim.month) ||
    findDates(text).some((date) => date.month.startsWith(claim.month));
  if (sources.filter(statesDate).some((source) => entry ?? sharesWord(datedWords, source.words)))
    return true;

  const namesStudy = findStudies(words, claim).length > 0;
  const isAward = namesStudy && getProbability(claim.words, ['award']) > 0.3;
  for (const phrase of phrases) {
    const studies = findStudies(phrase, claim);
    const namesJob = phrase.some((word) => hasTag(word, ['employer', 'since']));
    const jobs =
      namesJob || (!isAward && studies.length === 0) ? findJobs(phrase, claim) : undefined;
    const isWork = !!entry || phrase.some((word) => isWorkWord(word) && !isUnstated(word));
    if (jobs ?? studies[0])
      return studies.concat(jobs ?? []).some((record) => datesRecord(claim, record, isWork));
  }
  return career.some((record) => isJob(record) && datesRecord(claim, record, true));
}

export function findUnsupportedDates(sentence: Sentence): Range[][] {
  return sentence.dates.map((date) => {
    const words = sentence.words.filter((word) => isInRanges(word, [date]));
    const role = findLikeliestTag(words, ['since', 'start', 'end', 'event']);
    return isSupportedDate({ ...date, sentence, words, role }) ? [] : [date];
  });
}
