import type { CvEntry } from '../../types/cv.types';
import type { Language } from '../../types/documentSettings.types';
import { formatMonthRange } from '../../utils/months';
import { LANGUAGE_TABLE } from './languages';

/** Formats a `yyyy-mm-dd` day as a letter in `language` is dated. */
export function formatDocumentDay(day: string, language: Language): string {
  const { monthNames, formatLongDate } = LANGUAGE_TABLE[language];
  const monthName = monthNames[Number(day.slice(5, 7)) - 1] ?? '';
  return formatLongDate(Number(day.slice(8)), monthName, day.slice(0, 4));
}

/** Formats a `yyyy-mm` month as a CV in `language` writes it. A lone year is returned unchanged. */
export function formatDocumentMonth(month: string, language: Language): string {
  const { monthAbbreviations, usesNumericMonths } = LANGUAGE_TABLE[language];
  const [year, monthNumber] = month.split('-');
  const abbreviation = monthAbbreviations[Number(monthNumber) - 1];
  if (!abbreviation) return month;
  return usesNumericMonths ? `${monthNumber}/${year}` : `${abbreviation} ${year}`;
}

/** Formats the period of a job or a degree, such as `Feb 2023 - Present`, or its only date. */
export function formatDocumentPeriod(
  { startDate, endDate, current }: Pick<CvEntry, 'startDate' | 'endDate' | 'current'>,
  language: Language,
): string {
  return formatMonthRange(startDate, endDate, current, {
    formatMonth: (month) => formatDocumentMonth(month, language),
    present: LANGUAGE_TABLE[language].present,
  });
}
