import type { Period } from '../facts';
import { monthNamed, readDates } from '../reading/dateMentions';
import type { DateMention } from '../reading/dateMentions';
import type { Sentence, Word } from '../reading/sentences';
import { coversPhrase } from '../reading/terms';
import { hasCapital, isContent, phraseBefore, spanOf } from '../reading/words';
import { isOfficeWord } from '../reading/nameRuns';
import { isIn } from '../vocabulary/isIn';
import { ONGOING_WORDS } from '../vocabulary/quantities';
import type { Doubt, Knowledge } from './check';

function isKnown({ year, month }: DateMention, known: Knowledge): boolean {
  return known.dates.some((date) => date.year === year && (!month || date.month === month));
}

function isDateWord(word: Word): boolean {
  return /^(?:\d[\d.]*|in|since|from|to|until|between|and)$/.test(word.key) || !!monthNamed(word);
}

/** The periods of the record that is named just before a date, as in `Contoso, 2019 to 2021`. */
function periodsDatedBy(words: readonly Word[], date: DateMention, known: Knowledge): Period[] {
  const nameEnd = date.first - phraseBefore(words, date.first, isDateWord).length;
  if (words[nameEnd]?.key === 'and' || words[nameEnd]?.gap.includes(';')) return [];
  const heading = phraseBefore(words, nameEnd, (word) => hasCapital(word) && isContent(word));
  const name = heading.filter((word) => !isOfficeWord(word));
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

/** Dates that the evidence lacks, or that it gives to something else. */
export function checkDates({ words }: Sentence, known: Knowledge): Doubt[] {
  return readDates(words).flatMap((date): Doubt[] => {
    const periods = periodsDatedBy(words, date, known);
    const isMisplaced = periods.length > 0 && !periods.some((period) => falls(date, period));
    if (isMisplaced || !isKnown(date, known))
      return [{ kind: 'date', ...spanOf(words.slice(date.first, date.last + 1)) }];
    const present = openEnd(words, date);
    const hasEnded = periods.length > 0 && periods.every((period) => period.end);
    return present && hasEnded ? [{ kind: 'date', ...spanOf([present]) }] : [];
  });
}
