import { endOfMonth } from 'date-fns/endOfMonth';
import { subMonths } from 'date-fns/subMonths';
import { dateOf, dayOf, daysAfter } from '@/utils/days';
import { formatMonth } from '@/utils/months';
import { countOf, joinWithConjunction } from '@/utils/text';
import type { DateQuestions } from './dateColumns';
import { FIELD_LABELS } from './fields';
import { quoteText } from './quoteText';
import type { TrackerReading } from './rows/readRows';
import { namesRoles, type TrackerChoices, type TrackerColumn } from './tracker';

export const NO_ROLE_COLUMNS =
  'No column is headed Job title, Company or the like. Say which columns hold the job title and ' +
  'the employer, or choose another file.';

const MAX_NAMED_STATUSES = 3;
/** Deadlines and interviews lie ahead, so the default twelve months end after today. */
const LOOKAHEAD_DAYS = 60;
const RECENT_YEAR_COUNT = 6;

export function formatDateQuestions({ dayOrder, yearEnd }: DateQuestions): DateQuestions {
  return {
    dayOrder: dayOrder && `In dates such as ${quoteText(dayOrder)}, is the day or the month first?`,
    yearEnd: yearEnd && `Dates such as ${quoteText(yearEnd)} have no year. When are they from?`,
  };
}

/** Returns `undefined` if every row indicates its status. */
export function formatStatusQuestion({ rows }: TrackerReading): string | undefined {
  const rowCount = rows.filter(({ isStatusMissing }) => isStatusMissing).length;
  if (rowCount === 0) return undefined;
  const pronoun = rowCount === 1 ? 'it' : 'them';
  return `${countOf(rowCount, 'row has', 'rows have')} no status. Have you applied for ${pronoun}, or only saved ${pronoun}?`;
}

/** In a sheet that gives other rows a status, a row without one defaults to Saved. */
export function isStatusAnswerRequired({ rows }: TrackerReading): boolean {
  return rows.every(({ isStatusMissing }) => isStatusMissing);
}

/** The questions that block the import until they are answered. */
export function getOpenQuestions(
  reading: TrackerReading,
  answers: Omit<TrackerChoices, 'statusesByWord'>,
): string[] {
  if (!namesRoles(answers)) return [NO_ROLE_COLUMNS];
  const texts = {
    ...formatDateQuestions(reading.questions),
    defaultStatus: isStatusAnswerRequired(reading) ? formatStatusQuestion(reading) : undefined,
  };
  return (['dayOrder', 'yearEnd', 'defaultStatus'] as const).flatMap((name) =>
    answers[name] ? [] : (texts[name] ?? []),
  );
}

/** The answers for `yearEnd`: twelve months around `today`, recent years, and the years of `rows`. */
export function getYearEndOptions(
  today: string,
  rows: TrackerReading['rows'],
): { value: string; label: string }[] {
  const rangeEnd = dayOf(endOfMonth(dateOf(daysAfter(today, LOOKAHEAD_DAYS))));
  const rangeStart = dayOf(subMonths(dateOf(rangeEnd), 11));
  const [firstMonth, lastMonth] = [rangeStart, rangeEnd].map((day) => formatMonth(day.slice(0, 7)));

  const recentYears = Array.from({ length: RECENT_YEAR_COUNT }, (_, age) => parseInt(today) - age);
  const rowYears = rows.map(({ application }) => parseInt(application.statusDate ?? today));
  const yearOptions = [...new Set([...recentYears, ...rowYears])]
    .sort((a, b) => b - a)
    .map((year) => ({ value: `${year}-12-31`, label: String(year) }));
  return [
    { value: rangeEnd, label: `${firstMonth} to ${lastMonth}` },
    ...yearOptions.filter(({ value }) => value !== rangeEnd),
  ];
}

export function describeUnknownStatuses({ statusWords }: TrackerReading): string | undefined {
  const unknown = statusWords
    .filter(({ isDoubtful }) => isDoubtful)
    .map(({ text }) => quoteText(text));
  if (unknown.length === 0) return undefined;
  const named = unknown.slice(0, MAX_NAMED_STATUSES).join(', ');
  return `What do you mean by ${named}${unknown.length > MAX_NAMED_STATUSES ? ' and others' : ''}?`;
}

export function describeGuessedColumns(columns: readonly TrackerColumn[]): string | undefined {
  const guesses = columns
    .filter(({ isGuessed }) => isGuessed)
    .map(
      ({ heading, field }) => `${quoteText(heading)} as the ${FIELD_LABELS[field].toLowerCase()}`,
    );
  if (guesses.length === 0) return undefined;
  return `Going by the cells, we read ${joinWithConjunction(guesses, 'and')}.`;
}
