import { readLine } from '../cv/body';

export interface Span {
  start: number;
  end: number;
}

export interface Word extends Span {
  text: string;
}

export interface Line extends Span {
  index: number;
  bullet: boolean;
  words: Word[];
}

// Scripts that are written without spaces compare a character at a time.
const UNSPACED = String.raw`\u0e00-\u0e7f\u3040-\u30ff\u3400-\u9fff`;
const LETTERS = String.raw`(?:(?![${UNSPACED}])[\p{L}\p{M}\p{N}])+`;
const WORD = new RegExp(String.raw`${LETTERS}(?:['’]${LETTERS}|[.,]\d+)*|\S\p{M}*`, 'gu');

/** Each filled line, past its bullet mark, with its words and punctuation placed in the text. */
export function parseLines(whole: string): Line[] {
  return Array.from(whole.matchAll(/.+/g), ({ 0: typed, index: lineStart }, index) => {
    const { bullet, text } = readLine(typed);
    const end = lineStart + typed.trimEnd().length;
    const start = end - text.length;
    const words = Array.from(text.matchAll(WORD), ({ 0: word, index: at }) => ({
      text: word,
      start: start + at,
      end: start + at + word.length,
    }));
    return { index, bullet, start, end, words };
  }).filter(({ words }) => words.length > 0);
}
