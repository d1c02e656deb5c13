import type { Period } from '../facts';
import { monthNamed, readDates } from '../reading/dateMentions';
import type { DateMention } from '../reading/dateMentions';
import type { Sentence, Word } from '../reading/sentences';
import { coversPhrase } from '../reading/terms';
import { hasCapital, isContent, phraseBefore, spanOf } from '../reading/words';
import { isGenericWord } from '../reading/nameRuns';
import { isIn } from '../vocabulary/isIn';
import { ONGOING_WORDS } from '../vocabulary/quantities';
import type { FindingSpan, Knowledge } from './check';
import { isQuoted } from './organisations';

function isKnown({ year, month }: DateMention, known: Knowledge): boolean {
  return known.dates.some((date) => date.year === year && (!month || date.month === month));
}

function isDateWord(word: Word): boolean {
  return (
    /^(?:\d[\d.]*(?:st|nd|rd|th)?|in|on|since|from|to|until|between|and)$/.test(word.key) ||
    !!monthNamed(word)
  );
}

/** The periods of the record that is named just before a date, as in `Contoso, 2019 to 2021`. */
function periodsDatedBy(words: readonly Word[], date: DateMention, known: Knowledge): Period[] {
  const nameEnd = date.first - phraseBefore(words, date.first, isDateWord).length;
  if (words[nameEnd]?.key === 'and' || words[nameEnd]?.gap.includes(';')) return [];
  const heading = phraseBefore(words, nameEnd, (word) => hasCapital(word) && isContent(word));
  const name = heading.filter((word) => !isGenericWord(word));
  return known.periods.filter(
    ({ names, record }) =>
      coversPhrase(record, heading.slice(-2)) &&
      name.some((word) => names.some((terms) => terms.stems.has(word.stem))),
  );
}

function falls({ year, month }: DateMention, { start, end = '9999' }: Period): boolean {
  const date = month ? `${year}-${String(month).padStart(2, '0')}` : String(year);
  return date >= start.slice(0, date.length) && date.slice(0, end.length) <= end;
}

/** The `Present` of `2019 - Present`. */
function openEnd(words: readonly Word[], date: DateMention): Word | undefined {
  const hasLink = /^(?:to|until)$/.test(words[date.last + 1]?.key ?? '');
  const word = words[date.last + (hasLink ? 2 : 1)];
  return isIn(ONGOING_WORDS, word) && (hasLink || /[-–—]/.test(word?.gap ?? '')) ? word : undefined;
}

/** Whether the year is part of a name in the evidence: `Windows Server 2016`. */
function isVersionNumber(words: readonly Word[], date: DateMention, known: Knowledge): boolean {
  const [name, year] = [words[date.first - 1], words[date.first]];
  if (date.month || !name || year?.gap !== ' ') return false;
  return hasCapital(name) && isContent(name) && isQuoted([name, year], known);
}

function isPeriodBoundary(date: DateMention, period: Period): boolean {
  return [period.start, period.end].some(
    (boundary) => boundary && falls(date, { ...period, start: boundary, end: boundary }),
  );
}

function isRange(words: readonly Word[], start?: DateMention, end?: DateMention): boolean {
  if (!start || !end) return false;
  const distance = end.first - start.last;
  if (distance === 1) return /[-–—]/.test(words[end.first]?.gap ?? '');
  return distance === 2 && /^(?:to|until)$/.test(words[start.last + 1]?.key ?? '');
}

/** Finds dates that the evidence lacks, or that it has only for another record. */
export function checkDates({ words }: Sentence, known: Knowledge): FindingSpan[] {
  return readDates(words).flatMap((date, index, dates): FindingSpan[] => {
    if (isVersionNumber(words, date, known)) return [];
    const periods = periodsDatedBy(words, date, known);
    const ongoingWord = openEnd(words, date);
    const isInRange =
      ongoingWord ||
      isRange(words, dates[index - 1], date) ||
      isRange(words, date, dates[index + 1]);
    const matchesPeriod = isInRange ? isPeriodBoundary : falls;
    const contradictsRecord =
      periods.length > 0 && !periods.some((period) => matchesPeriod(date, period));
    if (contradictsRecord || !isKnown(date, known))
      return [{ kind: 'date', ...spanOf(words.slice(date.first, date.last + 1)) }];
    const hasEnded = periods.length > 0 && periods.every((period) => period.end);
    return ongoingWord && hasEnded ? [{ kind: 'date', ...spanOf([ongoingWord]) }] : [];
  });
}
