export interface Span {
  start: number;
  end: number;
}

export interface Line extends Span {
  index: number;
  words: (Span & { text: string })[];
}

// Scripts that are written without spaces compare a character at a time.
const UNSPACED = String.raw`\u0e00-\u0e7f\u3040-\u30ff\u3400-\u9fff`;
const LETTERS = String.raw`(?:(?![${UNSPACED}])[\p{L}\p{M}\p{N}])+`;
const WORD = new RegExp(String.raw`${LETTERS}(?:['’]${LETTERS}|[.,]\d+)*|\S\p{M}*`, 'gu');

/** Each line with its words and punctuation marks, placed within the whole text. */
export function linesOf(text: string): Line[] {
  let next = 0;
  return text.split('\n').map((line, index) => {
    const start = next;
    next += line.length + 1;
    const words = Array.from(line.matchAll(WORD), ({ 0: word, index: at }) => ({
      text: word,
      start: start + at,
      end: start + at + word.length,
    }));
    return { index, start, end: start + line.length, words };
  });
}
