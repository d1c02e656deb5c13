import { stemmer } from 'stemmer';
import { fold } from '@/utils/text';
import { wordSet } from '../../fit/stopWords';
import { SYNONYMS } from '../vocabulary/synonyms';

export interface Word {
  text: string;
  /** Folded, without full stops or a possessive: `B.Sc` is `bsc`, `Tesco's` is `tesco`. */
  key: string;
  stem: string;
  /** `KPMG`, `PwC`, `B.Sc`, `KPIs`: short, and at least half capitals. */
  isAbbreviation: boolean;
  /** Whatever stands between the word before and this one. */
  gap: string;
  start: number;
  end: number;
}

export interface Sentence {
  words: Word[];
  /** From the first word up to the next sentence or line. */
  text: string;
  start: number;
}

const WORD = new RegExp(
  [
    // The letters of `R2.4m` or `ISO9001`, so that the number is a separate word.
    String.raw`\p{Lu}{1,3}(?=\d{3}|\d{1,2}(?:[.,]\d|[kKmM]\b|bn\b| million))`,
    // `C#` and `C++` are different words from `C`.
    String.raw`[CF](?:#|\+\+)`,
    // Grouped digits: `12,000`, and the Indian `1,20,000`.
    String.raw`\d{1,3}(?:,\d{2,3}){0,5},\d{3}(?:\.\d+)?(?!\d)`,
    String.raw`[\p{L}\p{N}][\p{L}\p{M}\p{N}]*(?:[.'’&][\p{L}\p{N}]+|:\d+)*`,
  ].join('|'),
  'gu',
);
const LINE_BREAK = /[\n\r\v\f\u2028\u2029•]/;
const DOTTED_ABBREVIATIONS = wordSet(`
  st mt rs pvt dr mr mrs prof sr jr eg ie no vs approx jan feb mar apr jun jul aug sep sept oct nov dec`);
const LONGEST_STEMMED = 40;
/** Longer sentences are split, which bounds the cost of every per-sentence check. */
const MAX_SENTENCE_WORDS = 200;

type Forms = Pick<Word, 'key' | 'stem' | 'isAbbreviation'>;

// Memoized because stemming is the slowest step and evidence repeats a few thousand words.
const formsCache = new Map<string, Forms>();
const MAX_CACHE_SIZE = 30_000;

/** Returns the same stem for British and American spellings, and for `Müller` and `Mueller`. */
export function computeStem(key: string): string {
  if (key.length > LONGEST_STEMMED) return key;
  const spelling = (SYNONYMS.get(key) ?? key)
    .replace(/([iy])s(e[ds]?|ing|ations?)$/, '$1z$2')
    .replace(/([tb])re(s?)$/, '$1er$2')
    .replace(/(?<=...)our/, 'or')
    .replace(/([phn])ae([dmsc])(?=...)/, '$1e$2')
    .replace(/(ap|og|ac)ist$/, '$1y');
  return stemmer(spelling).replace(/([aou])e(?=..)/g, '$1');
}

function computeForms(text: string): Forms {
  const folded = fold(text).replace(/’/g, "'").replace(/'s$/, '');
  const key = /^\d/.test(folded) ? folded : folded.replace(/\./g, '');
  const capitalCount = text.match(/\p{Lu}/gu)?.length ?? 0;
  const forms = {
    key,
    stem: computeStem(key),
    isAbbreviation: capitalCount >= 2 && key.length <= Math.min(6, capitalCount * 2),
  };
  if (formsCache.size === MAX_CACHE_SIZE) formsCache.clear();
  formsCache.set(text, forms);
  return forms;
}

function toWord(text: string, start: number, gap: string): Word {
  const { key, stem, isAbbreviation } = formsCache.get(text) ?? computeForms(text);
  return { text, key, stem, isAbbreviation, gap, start, end: start + text.length };
}

function startsSentence(word: Word, previous: Word): boolean {
  if (word.gap === ' ') return false;
  if (LINE_BREAK.test(word.gap)) return true;
  if (!/[.!?]["”’)]?\s/.test(word.gap) || /^\p{Ll}/u.test(word.text)) return false;
  const isDotted = /^\p{L}{1,2}\.\p{L}/u.test(previous.text) || previous.key === 'hons';
  return !isDotted && !DOTTED_ABBREVIATIONS.has(previous.key) && !/[,(|–—]/.test(word.gap);
}

export function readSentences(text: string): Sentence[] {
  const groups: Word[][] = [];
  let previous: Word | undefined;
  for (const match of text.matchAll(WORD)) {
    const word = toWord(match[0], match.index, text.slice(previous?.end ?? 0, match.index));
    const isFull = groups.at(-1)?.length === MAX_SENTENCE_WORDS;
    if (!previous || isFull || startsSentence(word, previous)) groups.push([]);
    groups.at(-1)?.push(word);
    previous = word;
  }
  return groups.map((words, index) => {
    const start = words[0]?.start ?? 0;
    const [line = ''] = text.slice(start, groups[index + 1]?.[0]?.start).split(LINE_BREAK, 1);
    return { words, start, text: line.trimEnd() };
  });
}

export function wordsIn(...texts: readonly (string | undefined)[]): Word[] {
  return readSentences(texts.join('\n')).flatMap((sentence) => sentence.words);
}
