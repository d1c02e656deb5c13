import { fold } from '../../utils/text';
import { singular } from './singular';
import { isStopWord, PAIRS } from './stopWords';

export interface Word {
  /** As it was typed, from `start` in its text. */
  text: string;
  start: number;
  /** What it compares by: no case, accent, possessive or plural. */
  key: string;
  isKeyword: boolean;
}

// Hiragana, katakana, Han and Hangul stand against other words with no space between.
const CLOSE_SET_SCRIPTS = [
  '\u3041-\u309f',
  '\u30a1-\u30fa\u30fc',
  '\u3400-\u9fff々',
  '\uac00-\ud7af',
];
const LETTER = `[^\\p{P}\\p{S}\\p{Z}\\p{C}${CLOSE_SET_SCRIPTS.join('')}]`;
const END = `(?!${LETTER}|[+#])`;

const WORD_SHAPES = [
  // R&D, FP&A, A/B, CI/CD. "C/R" and "Python/Bash" are lists, and fall apart.
  `(?![cr] ?[&/] ?[cr]${END})(?:[a-z]{1,3}&[a-z]s?|[a-z]&[a-z]{2}|[a-z] & [a-z]|[a-z]/[a-z])${END}`,
  `(?:ci ?[/-] ?cd|tcp/ip)${END}`,
  // B.Sc, Ph.D, e.g., .NET, 30,000
  `(?:ph|[a-z])(?:\\.[a-z]{1,3}){1,4}${END}`,
  `\\.net(?![a-z])`,
  `\\d{1,3}(?:,\\d{3}){1,4}(?!\\d)`,
  // Any other word, and e-mail, Node.js, C++, C# and Security+.
  `(?:[ex]-)?(?!\\p{M})${LETTER}+(?:\u00ad${LETTER}+)*` +
    `(?:\\.(?:js|net|io)${END}|\\+\\+|(?<=\\b[a-z])[#♯]|(?<=[a-z]{4}|\\ba)\\+(?! ?\\d)${END})?`,
  ...CLOSE_SET_SCRIPTS.map((script) => `[${script}]+`),
];
const CLITIC = `['’‘´\`](?:s|t|d|m|ll|re|ve)`;
const WORD = new RegExp(`(?:${WORD_SHAPES.join('|')})(?:${CLITIC}${END})?`, 'giu');

/** Keywords only with their capitals. Without them they are ordinary words, or just letters. */
const CAPITALISED = /^(?:C|R|G[Oo]|IT|ALS)$/;

/** Where even a capital C, R or Go is not a programming language. */
const NOT_A_LANGUAGE = new RegExp(
  [
    `\\b(?:grades?|class|cat|category|hep|hepatitis|vitamin|series|objective|usb)[ -]c\\b`,
    `\\ba\\*? ?[-–] ?c\\b`,
    `\\bc(?:[ -](?:suite|level|section|arm)|['’]e)`,
    `\\bgo(?:-to|[ -](?:live|getter|above|beyond|the extra|to market))`,
    `\\w\\([rc]\\)`,
  ].join('|'),
  'gi',
);

type Reading = Pick<Word, 'key' | 'isKeyword'>;

// A career uses a few thousand distinct words many times over.
const readings = new Map<string, Reading>();
const MAX_READINGS = 50_000;

function read(text: string): Reading {
  const known = readings.get(text);
  if (known) return known;
  const bare = text.replace(/['’‘´`](?:s|d|m|ll|re|ve)?/i, '');
  const folded = fold(bare)
    .replace('♯', '#')
    .replace(/(?!^)[ .,\u00ad-]|(?<=..)\//g, '');
  const reading = {
    key: singular(folded),
    isKeyword: CAPITALISED.test(bare) || !isStopWord(folded),
  };
  if (readings.size >= MAX_READINGS) readings.clear();
  readings.set(text, reading);
  return reading;
}

export function needsCapitals(key: string): boolean {
  return CAPITALISED.test(key.toUpperCase());
}

/** Every word of the text, stop words too, in order. */
export function wordsOf(text: string): Word[] {
  const source = text.replace(NOT_A_LANGUAGE, (phrase) => phrase.toLowerCase());
  const words: Word[] = [];
  let previous: Word | undefined;
  let end = 0;
  for (const found of source.match(WORD) ?? []) {
    const start = source.indexOf(found, end);
    end = start + found.length;
    const { key, isKeyword } = read(found);
    const word = { text: text.slice(start, end), start, key, isKeyword };
    const pair = previous && PAIRS.get(previous.key);
    if (previous && pair?.next === key) previous.isKeyword = word.isKeyword = pair.areKeywords;
    words.push(word);
    previous = word;
  }
  return words;
}

/** The distinct keywords of a text, in the form that they compare by. */
export function keywordsOf(text: string): string[] {
  const keys = new Set<string>();
  for (const word of wordsOf(text)) if (word.isKeyword) keys.add(word.key);
  return [...keys];
}

/** The first use of each word. */
export function distinctWords(words: readonly Word[]): Word[] {
  const seen = new Set<string>();
  return words.filter(({ key }) => !seen.has(key) && seen.add(key));
}
