import type { Sentence } from '../compareSentence';
import { findStatedWords, sharesWord } from '../matching';
import { describeDate, type DateClaim, type DateRole } from '../mentions/describeDate';
import { findDates } from '../mentions/findDates';
import { joinKeys } from '../phrases';
import type { Range } from '../ranges';
import { getJobId, isJob, isStatement, type Source } from '../sources';
import { CAREER_WORD, CURRENT_JOB } from '../vocabulary/relations';

function getRecordDates({ item }: Source, role: DateRole): (string | undefined)[] {
  if (item?.kind === 'course') return [item.completedDate];
  if (item?.kind !== 'education' && item?.kind !== 'experience') return [];
  const { startDate, endDate } = item;
  if (role === 'start') return [startDate];
  if (role === 'end') return [endDate];
  // A degree is dated by its end, and "qualified since 2019" dates its end too.
  if (item.kind === 'education') return role === 'since' ? [startDate, endDate] : [endDate];
  return role === 'since' ? [startDate] : [startDate, endDate];
}

const isCurrentJob = (job: Source): boolean => !getRecordDates(job, 'end')[0];

function matchesAnyRecord({ role, month }: DateClaim, records: Source[]): boolean {
  const dates = records.flatMap((record) => getRecordDates(record, role));
  return dates.some((date) => date?.startsWith(month));
}

/** A job's dates do not date what was done in it, unless it lay within that one year. */
function matchesWorkPeriod(claim: DateClaim, jobs: Source[]): boolean {
  if (claim.role !== 'point') return matchesAnyRecord(claim, jobs);
  return jobs.some((job) =>
    getRecordDates(job, 'point').every((date) => date?.startsWith(claim.month)),
  );
}

function isStatedDate(claim: DateClaim, { sources }: Sentence): boolean {
  const { month, phrases, subject, records } = claim;
  const datedWords = [...(phrases[0] ?? []), ...subject];
  return sources
    .filter((source) => records.length === 0 || sharesWord(datedWords, source.words))
    .some(
      ({ text }) =>
        text.includes(month) || findDates(text).some((date) => date.month.startsWith(month)),
    );
}

function findJobsOfWork({ phrases }: DateClaim, { sources, career }: Sentence): Source[] {
  const nearWords = phrases.slice(0, 2).flat();
  const isNear = ({ words, text }: Source): boolean =>
    findStatedWords(nearWords, words).length + findDates(text).length > 1;
  const jobIds = sources.filter(isStatement).filter(isNear).map(getJobId);
  return career.filter((job) => isJob(job) && jobIds.includes(getJobId(job)));
}

function isSupportedDate(claim: DateClaim, sentence: Sentence): boolean {
  const { role, subject, records, employers } = claim;
  const jobs = sentence.career.filter(isJob);
  if (isStatedDate(claim, sentence)) return true;
  if (role === 'since' && employers.length > 0)
    return employers.some(isCurrentJob) && matchesAnyRecord(claim, employers);
  const entry = sentence.career.find(({ item }) => item === sentence.entry);
  if (entry) return matchesWorkPeriod(claim, [entry]);
  if (CURRENT_JOB.test(joinKeys(subject)))
    return matchesAnyRecord(claim, jobs.filter(isCurrentJob));
  const datesCareer = role !== 'point' && CAREER_WORD.test(joinKeys(subject));
  if (datesCareer && employers.length === 0) return matchesAnyRecord(claim, [...records, ...jobs]);
  if (records.length > 0) return matchesAnyRecord(claim, records);
  const jobsOfWork = findJobsOfWork(claim, sentence);
  if (jobsOfWork.length > 0) return matchesWorkPeriod(claim, jobsOfWork);
  return matchesAnyRecord(claim, jobs);
}

export function findUnsupportedDates(sentence: Sentence): Range[][] {
  return sentence.dates
    .filter((date) => !isSupportedDate(describeDate(date, sentence), sentence))
    .map((date) => [date]);
}
