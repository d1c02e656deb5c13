import { LANGUAGE_TABLE } from '@/domain/documents/languages';
import { memoizeByText } from '@/utils/memoize';
import { fold } from '@/utils/text';
import {
  DATE_PARTICLES,
  DATE_QUALIFIERS,
  MONTH_VARIANTS,
  PRESENT_WORDS,
  SEASON_WORDS,
  SINCE_WORDS,
  UNTIL_WORDS,
} from '../words/dateWords';
import { CACHE_SIZE, createAlternation } from '../words/wordTable';

// Dates are found in a text's shape, where each letter is replaced by its word's part in a date:
// month, season, quarter, present, to, from, expected, ordinal, or x for none.
const WORD_PARTS = Object.entries({
  s: SEASON_WORDS,
  q: { en: 'q' },
  p: PRESENT_WORDS,
  t: UNTIL_WORDS,
  f: SINCE_WORDS,
  e: DATE_QUALIFIERS,
  o: DATE_PARTICLES,
});
/** Has one capture group for each entry of `WORD_PARTS`. */
const DATE_WORD = new RegExp(
  `^(?:${WORD_PARTS.map(([, words]) => `(${createAlternation(words)})`).join('|')})$`,
);
/** Covers every language that the app writes CVs in, and any prefix of three or more letters. */
const MONTH_NUMBERS = new Map(
  Object.values(LANGUAGE_TABLE).flatMap(({ monthNames, monthAbbreviations }) =>
    [...monthNames, ...monthAbbreviations].flatMap((name, index) =>
      [3, 4, 5, 6, 7, Infinity].map((length): [string, string] => [
        fold(name).replace('.', '').slice(0, length),
        String((index % 12) + 1),
      ]),
    ),
  ),
);
// French "juin" and "juillet" share it.
MONTH_NUMBERS.delete('jui');
for (const [name, month] of Object.entries(MONTH_VARIANTS)) MONTH_NUMBERS.set(name, String(month));
const MONTH_NAMES = [...MONTH_NUMBERS.keys()];
const LONGEST_DATE_WORD = 20;

/** Allows for letters that are swapped, doubled, left out or mistyped, as in "Febraury". */
function isMisspelling(word: string, name: string): boolean {
  if (name.length <= 5 || name[0] !== word[0] || Math.abs(name.length - word.length) > 1)
    return false;
  const letters = [...word];
  if (name.startsWith(word.slice(0, 3)) && letters.every((letter) => name.includes(letter)))
    return true;
  return name.length > 7 && letters.filter((letter, index) => letter !== name[index]).length === 1;
}

export function findMonthNumber(word: string): string | undefined {
  // An ordinal ending can run into the month, as in "1stJuly".
  const number = MONTH_NUMBERS.get(word.replace(/^(?:st|nd|rd|th)/, ''));
  if (number || word.length < 5) return number;
  return MONTH_NUMBERS.get(MONTH_NAMES.find((name) => isMisspelling(word, name)) ?? '');
}

export const classifyWord = memoizeByText((word): string => {
  if (word.length > LONGEST_DATE_WORD) return 'x';
  const folded = fold(word).replace('’', "'");
  const match = DATE_WORD.exec(folded);
  const [part] = (match && WORD_PARTS.find((_entry, index) => match[index + 1])) ?? [];
  return part ?? (findMonthNumber(folded) ? 'm' : 'x');
}, CACHE_SIZE);

/** A date word can run into the word beside it, as in "AnalystMarch 2020". That word's shape is "_". */
function getWordShape(word: string): string {
  const index = word.search(/[a-z]{3}[A-Z]/) + 3;
  const part = classifyWord(word);
  if (part === 'x' && index > 2) {
    if (classifyWord(word.slice(index)) === 'm') return '_'.repeat(index).padEnd(word.length, 'm');
    if (classifyWord(word.slice(0, index)) === 'p')
      return 'p'.repeat(index).padEnd(word.length, '_');
  }
  return part.repeat(word.length);
}

export const getShape = memoizeByText((text): string => {
  let phraseEnd = 0;
  let phrasePart = '';
  return text
    .replace(/\p{L}+(?=([ '’]\p{L}+)?)/gu, (word, nextWord: string | undefined, index: number) => {
      // Two words can form one part, as in "en cours" and "jusqu'au".
      const pairPart = nextWord ? classifyWord(word + nextWord) : 'x';
      if (nextWord && /[ptef]/.test(pairPart))
        [phrasePart, phraseEnd] = [pairPart, index + word.length + nextWord.length];
      // The "Mar" of "Viña del Mar" is the sea.
      if (/^mar$/i.test(word) && /del $/i.test(text.slice(0, index))) return 'xxx';
      return index < phraseEnd ? phrasePart.repeat(word.length) : getWordShape(word);
    })
    .replace(/([pef])[ '’](?=\1)/g, '$1$1')
    .replace(/(?<=t)['’](?=t)/g, 't');
}, CACHE_SIZE);
