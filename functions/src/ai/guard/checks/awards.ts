import type { ParsedText, Source } from '../sources';
import { AWARD_CLASSES } from '../vocabulary/records';
import type { Word } from '../words';

/** Spellings of an award that one word does not identify, each with a word of the same class. */
const AWARD_PHRASES: [RegExp, string][] = [
  [/^M[aá]ster (?:of|in|en|de|degree|[12])\b|^M\.?A\.? in\b|^M\.S\./, 'masters'],
  [/^A[- ][Ll]evels\b/, 'alevels'],
  [/^mention (?:très |assez )?bien/i, 'distinction'],
  [/^first in \p{Lu}/u, 'distinction'],
  [/^licence (?:en|de|d|pro)/i, 'bachelors'],
  [/^first[- ]class (?:hono|degree|graduate|[BM](?:A|Sc|Eng)\b)/i, 'distinction'],
];

/** Words that name an award only in the record of a degree. */
const RECORD_AWARDS = new Map([
  ['master', 'masters'],
  ['ma', 'masters'],
  ['ms', 'masters'],
  ['level', 'alevels'],
  ['licence', 'bachelors'],
  ['first', 'distinction'],
  ['1st', 'distinction'],
]);

const ABBREVIATION = /^[bm](?!acc|aster)\w{1,3}$/;

export function getAwardClass(word: Word, { text }: Pick<ParsedText, 'text'>): RegExp | undefined {
  const [, key = word.key] =
    AWARD_PHRASES.find(([phrase]) => phrase.test(text.slice(word.start))) ?? [];
  // "MS" is a degree only after an article, since it is also an illness and a software maker.
  const isMasters = /\b(?:[Aa]n MS|(?:un|einen?|einem) [Mm][aá]ster)$/.test(
    text.slice(0, word.end),
  );
  return AWARD_CLASSES.find((awardClass) => awardClass.test(isMasters ? 'masters' : key));
}

/** Whether `source` holds the award. A BSc is a bachelor's degree and a BS, but it is not a BA. */
export function hasAward(source: Source, { key }: Word, awardClass: RegExp): boolean {
  return source.words.some((word) => {
    const recordKey = source.item?.kind === 'education' ? RECORD_AWARDS.get(word.key) : undefined;
    const isSameClass =
      getAwardClass(word, source) === awardClass || awardClass.test(recordKey ?? '');
    const areAbbreviations = ABBREVIATION.test(key) && ABBREVIATION.test(word.key);
    return isSameClass && (!areAbbreviations || key.slice(0, 2) === word.key.slice(0, 2));
  });
}
