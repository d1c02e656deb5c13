// A date must be stated by a source of the same work, or be that of the record that its phrase names.
import { groupConsecutiveItems } from '@/utils/arrays';
import { findDates, type DateMention } from '../claims/findDates';
import type { Sentence } from '../compareSentence';
import { findStatedWords, getStatedShare, hasStatedWord, sharesWord } from '../matching';
import { hasKey, hasTag, hasWord, isInRanges, type Range } from '../phrases';
import { getDate, holdsTerm } from '../records';
import { getJobId, isCourse, isJob, isQualification, type Source } from '../sources';
import { DATE_TAGS, findLikeliestTag, QUALIFICATION_TAGS, type Tag } from '../tagging/tags';
import * as cues from '../vocabulary/records';
import { isConjunction, isContentOrNumber, type Word } from '../words';

type FindWords = (record: Source) => Word[];

const isCurrent = (job: Source): boolean => getDate(job, 'endDate') === '';
const isStudyWord = (word: Word): boolean => hasTag(word, ['issuer', ...QUALIFICATION_TAGS]);
const isSpecific = (word: Word): boolean => word.isContent && !word.isGeneric;
const isWorkWord = (word: Word): boolean =>
  isSpecific(word) && hasTag(word, ['other', 'tool', 'client']);
const isNameWord = (word: Word): boolean => word.isCapitalised && !hasTag(word, ['place', 'title']);

/** Returns the phrase that holds `date`, and then those that it may refer to, nearest first. */
function findPhrases(date: Range, { text, words }: Sentence): Word[][] {
  const isEarlier = (word: Word): boolean => word.end < date.start && isContentOrNumber(word);
  const startsEvent = (word: Word): boolean =>
    hasKey(word, cues.EVENT_BOUNDARY) || cues.MOVE.test(text.slice(0, word.end));
  const startsPhrase = (word: Word): boolean =>
    !word.previous || isConjunction(word) || startsEvent(word);
  const phrases = groupConsecutiveItems(words, startsPhrase);
  const index = phrases.findLastIndex(([first]) => first && first.start <= date.start);
  const refersBack = [phrases[index - 1], phrases[index]].some((phrase) => phrase?.some(isEarlier));
  return refersBack ? phrases.slice(0, index + 1).reverse() : phrases.slice(index);
}

/** Returns the records that match at least `minShare` as many words as the best one does. */
function selectRecords(records: Source[], findWords: FindWords, minShare = 1): Source[] {
  const counts = records.map((record) => findWords(record).length);
  const minCount = Math.max(1, Math.max(...counts) * minShare);
  return records.filter((_, index) => (counts[index] ?? 0) >= minCount);
}

const findEmployers = (words: Word[], jobs: Source[]): Source[] =>
  selectRecords(jobs, (job) => findStatedWords(words.filter(isNameWord), job.organisation), 0.6);

/** One word, as in "in fundraising since 2012", names a field, which includes jobs of a similar title. */
function findJobsOfWork(workWords: Word[], jobs: Source[], { career, words }: Sentence): Source[] {
  const listWords: FindWords = (job) =>
    career.flatMap((source) => (getJobId(source) === getJobId(job) ? source.words : []));
  const findWorkWords: FindWords = (job) => findStatedWords(workWords, listWords(job));
  const matches = selectRecords(jobs, findWorkWords, 0.6);
  const titles = matches.flatMap((job) => (findWorkWords(job).length === 1 ? job.title : []));
  const similarJobs = jobs.filter(({ title }) => hasStatedWord(titles, title));
  return matches[0] ? matches.concat(similarJobs, findEmployers(words, jobs)) : jobs;
}

function findJobs(phrase: Word[], sentence: Sentence): Source[] {
  const jobs = sentence.career.filter(isJob);
  const employers = findEmployers(phrase, jobs);
  const taggedWords = phrase.filter(({ tag }) => tag !== 'other');
  const findTitleWords: FindWords = ({ title }) => findStatedWords(taggedWords, title);
  const titled = selectRecords(employers[0] ? employers : jobs, findTitleWords);
  if (employers[0]) return titled[0] ? titled : employers;
  if (cues.CURRENT_JOB.test(phrase.map(({ key }) => key).join(' '))) return jobs.filter(isCurrent);
  const namesWork = hasWord(phrase, /^into$/) || phrase.some(isWorkWord);
  return titled.concat(namesWork ? findJobsOfWork(phrase.filter(isWorkWord), jobs, sentence) : []);
}

function findStudies(phrase: Word[], role: Tag, { career }: Sentence): Source[] {
  // Work done with a tool does not take the date of a course on that tool.
  const names = phrase.filter(({ tag }) => role !== 'event' || tag !== 'tool');
  const isNamed = (record: Source): boolean =>
    phrase.some(isStudyWord) || (isCourse(record) && getStatedShare(record.title, names) > 0.5);
  return selectRecords(career.filter(isQualification).filter(isNamed), (record) => [
    ...findStatedWords(phrase, record.words).filter(({ term }) => !term),
    ...phrase.filter(
      ({ term }) => term && holdsTerm(record, term === 'certificate' ? 'course' : term),
    ),
  ]);
}

function findDatedRecords(phrase: Word[], date: Range, role: Tag, sentence: Sentence): Source[] {
  // In "graduate working in finance since 2016", the date is that of the work.
  const last = phrase.findLast(
    (word) => word.end < date.start && word.isContent && word.tag !== 'title',
  );
  const studies =
    role === 'since' && last && !isStudyWord(last) ? [] : findStudies(phrase, role, sentence);
  const isAward =
    hasWord(phrase, cues.ACQUISITION) ||
    (role === 'award' && !phrase.some(({ tag }) => tag === 'title'));
  if ((isAward || studies[0]) && !phrase.some(({ tag }) => tag === 'employer')) return studies;
  const heading = sentence.entry && sentence.career.find(({ item }) => item === sentence.entry);
  return studies.concat(heading ?? findJobs(phrase, sentence));
}

function isSupportedDate(date: DateMention, sentence: Sentence): boolean {
  const { text, words, sources, career, entry } = sentence;
  const phrases = findPhrases(date, sentence);
  const datedWords = phrases.find((phrase) => phrase.some(isSpecific)) ?? [];
  const statesDate = ({ text }: Source): boolean =>
    text.includes(date.month) || findDates(text).some(({ month }) => month.startsWith(date.month));
  if (sources.filter(statesDate).some((source) => entry ?? sharesWord(datedWords, source.words)))
    return true;

  const dateWord = words.find((word) => isInRanges(word, [date]));
  const role = dateWord ? findLikeliestTag(dateWord, DATE_TAGS) : 'event';
  const records = phrases
    .map((phrase) => findDatedRecords(phrase, date, role, sentence))
    .find(([first]) => first);
  return (records ?? career.filter(isJob)).some((record) => {
    const isStart = getDate(record, 'startDate').startsWith(date.month);
    const isEnd = getDate(record, 'endDate').startsWith(date.month);
    if (!isJob(record))
      return cues.RANGE_END.test(text.slice(date.end)) || hasWord(datedWords, cues.BEGINNING)
        ? isStart
        : isEnd;
    // Work at an employer that the writer has left does not last until today.
    const employers = findEmployers(datedWords, career.filter(isJob));
    if (role === 'since' && employers[0] && !employers.some(isCurrent)) return false;
    // A job's dates do not date what was done in it, unless it lay within that one year.
    if (role === 'event' && (entry ?? !employers[0])) return isStart && isEnd;
    return role === 'end' ? isEnd : isStart;
  });
}

export const findUnsupportedDates = (sentence: Sentence): Range[][] =>
  sentence.dates.map((date) => (isSupportedDate(date, sentence) ? [] : [date]));
