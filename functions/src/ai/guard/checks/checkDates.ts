import { isSameFigure } from '@/domain/figures/findFigures';
import type { Evidence, EvidenceOf } from '@/types/evidence.types';
import { parseMonth } from '@/utils/months';
import { findStatedWords, type Source } from '../sources';
import { CREDENTIAL_WORD, DEGREE_WORD, END_LEAD_IN, START_LEAD_IN } from '../vocabulary/records';
import { splitClauses, splitWords, type Word } from '../words';
import { createFinding, type Check, type Comparison } from './check';

interface DateMention {
  start: number;
  end: number;
  /** `yyyy-mm` or `yyyy`. */
  month: string;
}

const YEAR =
  /(?<![\p{L}\p{Sc}\d])(?:19[5-9]|20[0-4])\d(?:-(?:0\d|1[0-2])(?![\d/]))?(?![\p{L}\d%+]| ?\p{Sc})/gu;
/** "FY24", "’17" and the end of "2017–21". */
const SHORT_YEAR = /(?:\bFY(?:20| |['’])?|(?<= )['’]|(?<=\b20\d\d–))([0-4]\d)\b(?!['’])/g;
const MONTH_PREFIX = /(?:\p{L}{3,}\.?(?: de)? |\b[01]?\d[./])$/u;
const DATE_LEAD_IN = /\b(?:a|the|in|since|from|to|until|seit|im|en|depuis|desde) $/i;
const SINCE = /^(?:since|seit|depuis|desde)$/;
const OPEN_END = /^ ?(?:[-–—]|to|bis) ?(?:present|date|now|heute)\b/i;

function findFullDates(text: string): DateMention[] {
  return Array.from(text.matchAll(YEAR)).flatMap(({ 0: year, index }) => {
    const [before, end] = [text.slice(0, index), index + year.length];
    const [prefix = ''] = MONTH_PREFIX.exec(before) ?? [];
    const month = prefix && parseMonth(prefix + year);
    if (month) return [{ start: index - prefix.length, end, month }];
    const countsPlural =
      /^(?: (?!with|from)\p{Ll}{4,})? (?!across)\p{Ll}{3,}s\b/u.test(text.slice(end)) &&
      !DATE_LEAD_IN.test(before);
    return countsPlural ? [] : [{ start: index, end, month: parseMonth(year) ?? year }];
  });
}

export function findDates(text: string): DateMention[] {
  const shortYears = Array.from(text.matchAll(SHORT_YEAR), ({ 0: match, 1: digits, index }) => ({
    start: index,
    end: index + match.length,
    month: `20${digits}`,
  }));
  return [...findFullDates(text), ...shortYears].sort((a, b) => a.start - b.start);
}

/** Returns the dates of `item` that can follow `leadIn`: "since" takes a start, "until" an end. */
function getRecordDates(item: Evidence, leadIn: readonly Word[]): (string | undefined)[] {
  if (item.kind === 'course') return [item.completedDate];
  if (item.kind !== 'experience' && item.kind !== 'education') return [];
  const { key = '' } =
    leadIn.findLast((word) => START_LEAD_IN.test(word.key) || END_LEAD_IN.test(word.key)) ?? {};
  // "Diplômée depuis 2019" dates the end of a degree.
  if (item.kind === 'education' && SINCE.test(key)) return [item.startDate, item.endDate];
  if (START_LEAD_IN.test(key)) return [item.startDate];
  return END_LEAD_IN.test(key) ? [item.endDate] : [item.startDate, item.endDate];
}

/** Scores how well the words near `date` name `source`. Those in its own clause count most. */
function scoreRecord(source: Source, date: DateMention, { words }: Comparison): number {
  const dateIndex = words.findLastIndex(({ start }) => start <= date.start);
  const clause = splitClauses(words).findLast(([first]) => first && first.start <= date.start);
  const isDegree = source.item?.kind === 'education';
  const degreeWords = words.filter(({ key }) => isDegree && DEGREE_WORD.test(key));
  return [...findStatedWords(words, source), ...degreeWords].reduce((score, word) => {
    const distance = dateIndex - words.indexOf(word);
    const weight = (clause?.includes(word) ? 100 : 1) * (distance > 0 ? 4 : 1);
    return score + weight / distance ** 2;
  }, 0);
}

/** Returns the record that the sentence stands under, or else the one that it names nearest to `date`. */
function findDatedRecords(date: DateMention, comparison: Comparison): Evidence[] {
  if (comparison.entry) return [comparison.entry];
  const records = comparison.candidates.flatMap((source) =>
    source.item && source.isHeading && source.item.kind !== 'skill' && source.item.kind !== 'tool'
      ? { item: source.item, score: scoreRecord(source, date, comparison) }
      : [],
  );
  const bestScore = Math.max(...records.map(({ score }) => score));
  return records.flatMap(({ item, score }) => (score > 0 && score === bestScore ? item : []));
}

/** Whether the sentence names the employer of `job`, the noun of its title, or work done in it. */
function refersToJob(
  job: EvidenceOf<'experience'>,
  { words, sources, language }: Comparison,
): boolean {
  const title = splitWords(job.title.replace(/[,(].*| I+$/, ''));
  const names = [
    title.at(language === 'other' ? 0 : -1),
    splitWords(job.employer).find(({ isContent }) => isContent),
  ].filter((word) => word !== undefined);
  const isWorkInJob = ({ item, isHeading }: Source): boolean =>
    !isHeading && (item?.kind === 'achievement' ? item.experienceId : item?.id) === job.id;
  return findStatedWords(words, { words: names }).length > 0 || sources.some(isWorkInJob);
}

/** Returns the start of the first job if the sentence dates a whole career, and not a later job. */
function getCareerStart(leadIn: readonly Word[], comparison: Comparison): string | undefined {
  const [firstJob, ...laterJobs] = comparison.candidates
    .flatMap(({ item, isHeading }) =>
      isHeading && item?.kind === 'experience' && item.startDate ? item : [],
    )
    .sort((a, b) => (a.startDate ?? '').localeCompare(b.startDate ?? ''));
  const isWholeCareer =
    leadIn.some(({ key }) => /^(?:experienc|career)|erfahrung$/.test(key)) ||
    (SINCE.test(leadIn.at(-1)?.key ?? '') &&
      !leadIn.some(({ key }) => DEGREE_WORD.test(key) || CREDENTIAL_WORD.test(key)) &&
      !laterJobs.some((job) => refersToJob(job, comparison)));
  return isWholeCareer ? firstJob?.startDate : undefined;
}

function isInSourceText(date: DateMention, { text, sources, figures }: Comparison): boolean {
  const couldBeCount = !DATE_LEAD_IN.test(text.slice(0, date.start));
  const count = figures.find(
    ({ start, end }) => couldBeCount && start === date.start && end === date.end,
  );
  return sources.some(
    (source) =>
      findDates(source.text).some(({ month }) => month.startsWith(date.month)) ||
      source.figures.some((figure) => count && isSameFigure(figure, count)),
  );
}

/** Finds dates that belong neither to the sentence's sources nor to the record that it names. */
export const checkDates: Check = (comparison) =>
  findDates(comparison.text)
    .filter((date, index, dates) => {
      const leadIn = comparison.words.filter(
        ({ start }) => start >= (dates[index - 1]?.end ?? 0) && start < date.start,
      );
      const records = findDatedRecords(date, comparison);
      const isOpenEnded = OPEN_END.test(comparison.text.slice(date.end));
      if (
        isOpenEnded &&
        records.length > 0 &&
        records.every((item) => 'endDate' in item && item.endDate)
      )
        return true;
      const months = [
        ...records.flatMap((item) => getRecordDates(item, leadIn)),
        records.some(({ kind }) => kind === 'course')
          ? undefined
          : getCareerStart(leadIn, comparison),
      ];
      return (
        !months.some((month) => month?.startsWith(date.month)) && !isInSourceText(date, comparison)
      );
    })
    .flatMap((date) => createFinding(comparison, 'date', [date]));
