import { stemmer } from 'stemmer';
import { fold } from '../../../utils/text';
import { wordSet } from '../../fit/stopWords';
import { SYNONYMS } from '../vocabulary/synonyms';

export interface Word {
  text: string;
  /** Folded, without full stops or a possessive: `B.Sc` is `bsc`, `Tesco's` is `tesco`. */
  key: string;
  stem: string;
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

const WORD =
  /\d{1,3}(?:,\d{3}){1,6}(?:\.\d+)?(?!\d)|[\p{L}\p{N}][\p{L}\p{M}\p{N}]*(?:[.'’&][\p{L}\p{N}]+|:\d+)*/gu;
const LINE_BREAK = /[\n\r\v\f\u2028\u2029•]/;
const SHORTENED = wordSet(`
  st mt dr mr mrs prof sr jr eg ie no vs approx jan feb mar apr jun jul aug sep sept oct nov dec`);
const LONGEST_STEMMED = 40;

function toWord(text: string, start: number, gap: string): Word {
  const folded = fold(text).replace(/’/g, "'").replace(/'s$/, '');
  const key = /^\d/.test(folded) ? folded : folded.replace(/\./g, '');
  const spelling = (SYNONYMS.get(key) ?? key)
    .replace(/is(ed?|ing|ation)$/, 'iz$1')
    .replace(/(ap|og|ac)ist$/, '$1y');
  const stem = key.length > LONGEST_STEMMED ? key : stemmer(spelling);
  return { text, key, stem, gap, start, end: start + text.length };
}

function opensSentence(word: Word, previous: Word): boolean {
  if (LINE_BREAK.test(word.gap)) return true;
  if (!/[.!?]["”’)]?\s/.test(word.gap) || /^\p{Ll}/u.test(word.text)) return false;
  const isDotted = /^\p{L}{1,2}\.\p{L}/u.test(previous.text) || previous.key === 'hons';
  return !isDotted && !SHORTENED.has(previous.key) && !/[,(|–—]/.test(word.gap);
}

export function readSentences(text: string): Sentence[] {
  const groups: Word[][] = [];
  let previous: Word | undefined;
  for (const match of text.matchAll(WORD)) {
    const word = toWord(match[0], match.index, text.slice(previous?.end ?? 0, match.index));
    if (!previous || opensSentence(word, previous)) groups.push([]);
    groups.at(-1)?.push(word);
    previous = word;
  }
  return groups.map((words, place) => {
    const start = words[0]?.start ?? 0;
    const [line = ''] = text.slice(start, groups[place + 1]?.[0]?.start).split(LINE_BREAK, 1);
    return { words, start, text: line.trimEnd() };
  });
}

export function wordsIn(...texts: readonly (string | undefined)[]): Word[] {
  return readSentences(texts.join('\n')).flatMap((sentence) => sentence.words);
}
