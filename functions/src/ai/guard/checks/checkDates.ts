import { isSameFigure } from '@/domain/figures/findFigures';
import type { Evidence } from '@/types/evidence.types';
import { parseMonth } from '@/utils/months';
import { findStatedWords } from '../sources';
import { DEGREE_WORD, END_LEAD_IN, START_LEAD_IN } from '../vocabulary/records';
import { splitClauses, type Word } from '../words';
import { createFinding, type Check, type Comparison } from './check';

interface DateMention {
  start: number;
  end: number;
  /** `yyyy-mm` or `yyyy`. */
  month: string;
}

const YEAR =
  /(?<![\p{L}\p{Sc}\d]|\d[.,](?=\d{3}\b))(?:19[5-9]|20[0-4])\d(?:-[01]\d(?!\d))?(?![\p{L}\d%+]| ?\p{Sc})/gu;
const MONTH_PREFIX = /(?:\p{L}{3,}\.?(?: de)? |\b[01]?\d[./])$/u;
const DATE_LEAD_IN = /\b(?:a|the|in|since|from|until|seit|im|en|depuis|desde) $/i;

export function findDates(text: string): DateMention[] {
  return Array.from(text.matchAll(YEAR)).flatMap(({ 0: year, index }) => {
    const [before, end] = [text.slice(0, index), index + year.length];
    const [prefix = ''] = MONTH_PREFIX.exec(before) ?? [];
    const month = prefix && parseMonth(prefix + year);
    if (month) return [{ start: index - prefix.length, end, month }];
    const countsPlural = /^ \p{Ll}{3,}s\b/u.test(text.slice(end)) && !DATE_LEAD_IN.test(before);
    return countsPlural ? [] : [{ start: index, end, month: parseMonth(year) ?? year }];
  });
}

/** Returns the dates of `item` that can follow `leadIn`: "since" takes a start, "until" an end. */
function getRecordDates(item: Evidence, leadIn: readonly Word[]): (string | undefined)[] {
  if (item.kind === 'course') return [item.completedDate];
  if (item.kind !== 'experience' && item.kind !== 'education') return [];
  const { key = '' } =
    leadIn.findLast((word) => START_LEAD_IN.test(word.key) || END_LEAD_IN.test(word.key)) ?? {};
  if (START_LEAD_IN.test(key)) return [item.startDate];
  return END_LEAD_IN.test(key) ? [item.endDate] : [item.startDate, item.endDate];
}

/** Returns the dated records that `words` name best. */
function findNamedRecords(words: readonly Word[], { candidates }: Comparison): Evidence[] {
  const mentionsDegree = words.some(({ key }) => DEGREE_WORD.test(key));
  const matches = candidates.flatMap(({ item, isHeading, ...source }) => {
    if (!item || !isHeading || item.kind === 'skill' || item.kind === 'tool') return [];
    const degreeScore = mentionsDegree && item.kind === 'education' ? 2 : 0;
    return [{ item, score: findStatedWords(words, source).length + degreeScore }];
  });
  const bestScore = Math.max(1, ...matches.map(({ score }) => score));
  return matches.filter(({ score }) => score === bestScore).map(({ item }) => item);
}

/** Returns the records that the date's own clause names, or else the nearest clause that names any. */
function findDatedRecords(date: DateMention, comparison: Comparison): Evidence[] {
  if (comparison.job) return [comparison.job];
  const clauses = splitClauses(comparison.words);
  const index = clauses.findLastIndex(([first]) => first && first.start <= date.start);
  const nearestFirst = [...clauses.slice(0, index + 1).reverse(), ...clauses.slice(index + 1)];
  const records = nearestFirst.map((clause) => findNamedRecords(clause, comparison));
  return records.find(({ length }) => length > 0) ?? [];
}

function isInSourceText(date: DateMention, { sources, figures }: Comparison): boolean {
  const figure = figures.find(({ start, end }) => start === date.start && end === date.end);
  return sources.some(
    (source) =>
      findDates(source.text).some(({ month }) => month.startsWith(date.month)) ||
      (figure && source.figures.some((other) => isSameFigure(figure, other))),
  );
}

/** Finds dates that belong neither to the sentence's sources nor to the record that it names. */
export const checkDates: Check = (comparison) =>
  findDates(comparison.text)
    .filter((date, index, dates) => {
      const leadIn = comparison.words.filter(
        ({ start }) => start >= (dates[index - 1]?.end ?? 0) && start < date.start,
      );
      const isRecordDate = findDatedRecords(date, comparison)
        .flatMap((item) => getRecordDates(item, leadIn))
        .some((month) => month?.startsWith(date.month));
      return !isRecordDate && !isInSourceText(date, comparison);
    })
    .flatMap((date) => createFinding(comparison, 'date', [date]));
