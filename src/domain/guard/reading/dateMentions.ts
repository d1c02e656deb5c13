import { isIn } from '../vocabulary/isIn';
import { MONTHS, NON_ENGLISH_MONTHS, YEAR_LEADS } from '../vocabulary/quantities';
import type { Word } from './sentences';
import { hasCapital, isContent, isHyphenated, phraseFrom, runsOn } from './words';

export interface DateMention {
  year: number;
  month?: number;
  /** The places of its first and last words in the sentence. */
  first: number;
  last: number;
}

export function monthNamed(word: Word | undefined): number | undefined {
  if (word?.key === 'may' && !hasCapital(word)) return undefined;
  return MONTHS.findIndex((names) => isIn(names, word)) + 1 || undefined;
}

function parseNonEnglishMonth(words: readonly Word[], index: number): number | undefined {
  if (!runsOn(words[index + 1])) return undefined;
  return NON_ENGLISH_MONTHS.findIndex((names) => isIn(names, words[index])) + 1 || undefined;
}

function monthNumbered(digits: string | undefined): number | undefined {
  return digits && /^(?:0?[1-9]|1[0-2])$/.test(digits) ? Number(digits) : undefined;
}

function fullYear(twoDigits: string): number {
  return Number(twoDigits) + (Number(twoDigits) < 50 ? 2000 : 1900);
}

/** `2000 users`, `£1999` and the shift `1900 to 0730` only look like years. */
function isCount(words: readonly Word[], place: number): boolean {
  const next = words[place + 1];
  if (/[$£€]$/.test(words[place]?.gap ?? '') || /^[+%]/.test(next?.gap ?? '')) return true;
  const nearby = words.slice(Math.max(0, place - 2), place + 3);
  if (nearby.some((word) => /^0\d{3}$/.test(word.key))) return true;
  if (isHyphenated(next) && isContent(next) && !/^(?:present|current)$/.test(next?.key ?? ''))
    return true;
  if (isIn(YEAR_LEADS, words[place - 1])) return false;
  return phraseFrom(words, place + 1, (word) => runsOn(word) && isContent(word))
    .slice(0, 3)
    .some((word) => !hasCapital(word) && /[^s]s$|^(?:staff|people|children)$/.test(word.key));
}

function readDatesAtYear(words: readonly Word[], index: number, year: number): DateMention[] {
  const [before, word, after] = [words[index - 1], words[index], words[index + 1]];
  const skipsDay = /^(?:\d\d?(?:st|nd|rd|th)?|of|de)$/.test(before?.key ?? '');
  const monthIndex = index - (skipsDay ? 2 : 1);
  const namedMonth = monthNamed(words[monthIndex]) ?? parseNonEnglishMonth(words, monthIndex);
  if (namedMonth) {
    const date = { year, month: namedMonth, first: monthIndex, last: index };
    // Both months of `Jan–Dec 2021` share the year.
    const startMonth = monthNamed(words[monthIndex - 1]);
    if (!startMonth || startMonth > namedMonth) return [date];
    return [{ year, month: startMonth, first: monthIndex - 1, last: monthIndex - 1 }, date];
  }

  const leadingMonth = /^[/-]$/.test(word?.gap ?? '') ? monthNumbered(before?.key) : undefined;
  const hasTwoDigitSuffix =
    after !== undefined && /^[-/–]$/.test(after.gap) && /^\d\d$/.test(after.key);
  const suffixStartsNextDate = words[index + 2]?.gap === '/' && words[index + 2]?.key.length === 4;
  if (leadingMonth && (!hasTwoDigitSuffix || suffixStartsNextDate))
    return [{ year, month: leadingMonth, first: index - 1, last: index }];

  const yearOnly = { year, first: index, last: index };
  if (!hasTwoDigitSuffix || suffixStartsNextDate) return isCount(words, index) ? [] : [yearOnly];
  const trailingMonth = after.gap === '–' ? undefined : monthNumbered(after.key);
  return trailingMonth
    ? [{ ...yearOnly, month: trailingMonth, last: index + 1 }]
    : [yearOnly, { year: fullYear(after.key), first: index + 1, last: index + 1 }];
}

/** Every year, or month and year, in a sentence, however it is written. */
export function readDates(words: readonly Word[]): DateMention[] {
  if (!words.some(({ key }) => /\d\d/.test(key))) return [];
  return words.flatMap((word, index): DateMention[] => {
    if (/^(?:19[5-9]|20[0-4])\d$/.test(word.key))
      return readDatesAtYear(words, index, Number(word.key));
    const span = { first: index, last: index };

    const [, dottedMonth, dottedYear] =
      /^(?:\d\d?\.)?(\d\d?)\.((?:19|20)\d\d)$/.exec(word.key) ?? [];
    if (dottedYear)
      return [{ ...span, year: Number(dottedYear), month: monthNumbered(dottedMonth) }];

    const [, leadingYear, trailingMonth] =
      /^((?:19|20)\d\d)\.(0[1-9]|1[0-2])$/.exec(word.key) ?? [];
    if (leadingYear) return [{ ...span, year: Number(leadingYear), month: Number(trailingMonth) }];

    const [, financialYear] = /^fy(?:20)?(\d\d)$/.exec(word.key) ?? [];
    if (financialYear) return [{ ...span, year: fullYear(financialYear) }];

    if (!/^\d\d$/.test(word.key) || !/\s['’‘]$/.test(word.gap)) return [];
    const month = monthNamed(words[index - 1]);
    return [{ year: fullYear(word.key), month, first: month ? index - 1 : index, last: index }];
  });
}
