import * as v from 'valibot';
import type { CvEntry, CvSection } from '../../types/cv.types';
import { getEndDateError, monthSchema } from '../../types/evidence.types';
import { orAbsent } from '../../types/fields.types';
import { formatMonth, parseMonth } from '../../utils/months';
import { isOngoingWord } from '../evidence/typedDates';

export const DATE_FIELDS = ['startDate', 'endDate'] as const;
export type DateField = (typeof DATE_FIELDS)[number];
type TypedPeriod = Record<DateField, string>;
export type Period = Pick<CvEntry, DateField | 'current'>;

interface PeriodReading {
  /** The dates that can be printed. One with an error keeps its value from `fallback`. */
  period: Period;
  errors: Partial<TypedPeriod>;
}

const typedMonthSchema = orAbsent(monthSchema);

/** What the date fields of a job or a degree show. */
export function getTypedPeriod(
  entry: CvEntry,
  unreadableDates: CvSection['unreadableDates'],
): TypedPeriod {
  return (
    unreadableDates ?? {
      startDate: formatMonth(entry.startDate ?? ''),
      endDate: entry.current ? 'Present' : formatMonth(entry.endDate ?? ''),
    }
  );
}

/** A current period retains its end date, so that the date returns when "Present" is taken back. */
export function readPeriod(typed: TypedPeriod, fallback: Period): PeriodReading {
  const isCurrent = isOngoingWord(typed.endDate);
  const start = v.safeParse(typedMonthSchema, typed.startDate);
  const end = v.safeParse(typedMonthSchema, isCurrent ? '' : typed.endDate);
  const orderError =
    start.success && end.success
      ? getEndDateError({ kind: 'experience', startDate: start.output, endDate: end.output })
      : undefined;
  const isEndValid = end.success && !orderError;
  return {
    period: {
      startDate: start.success && !orderError ? start.output : fallback.startDate,
      endDate: isEndValid && !isCurrent ? end.output : fallback.endDate,
      current: isEndValid ? isCurrent : fallback.current,
    },
    errors: {
      startDate: start.issues?.[0].message,
      endDate: end.issues?.[0].message ?? orderError,
    },
  };
}

/** Takes the readable dates of `typed`. If one has an error, the section keeps what was typed. */
export function applyTypedPeriod(
  section: CvSection,
  typed: TypedPeriod,
  fallback: Period,
): CvSection {
  const { period, errors } = readPeriod(typed, fallback);
  return {
    ...section,
    entry: section.entry && { ...section.entry, ...period },
    unreadableDates: (errors.startDate ?? errors.endDate) ? typed : undefined,
  };
}

/** Reads a month with a two-digit year, such as `Sept 19`, as the latest one up to `maxYear`. */
export function guessMonth(typed: string, maxYear: number): string | undefined {
  const [, month, shortYear] = /^(.+?)[\s'’/.-]+(\d\d)$/.exec(typed.trim()) ?? [];
  if (!month) return undefined;
  const year = maxYear - ((maxYear - Number(shortYear)) % 100);
  return parseMonth(`${month} ${year}`);
}

/** Whether `printed` says nothing against `known`. It may leave out a date, or give only its year. */
export function agreesWithPeriod(printed: Period, known: Period): boolean {
  const agreesOn = (field: DateField): boolean => {
    const [printedDate = '', knownDate = ''] = [printed[field], known[field]];
    return knownDate.startsWith(printedDate) || printedDate.startsWith(knownDate);
  };
  if (!agreesOn('startDate')) return false;
  if (printed.current) return known.current || !known.endDate;
  return agreesOn('endDate');
}
