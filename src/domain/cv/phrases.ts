const WORD_CHARACTER = /[\p{L}\p{N}]/u;
const DIGIT_SEPARATOR = /\d[.,]\d/;

/** Checks whether `offset` is inside a word, or inside a number such as 2.5 or 1,200. */
function isInsideWord(text: string, offset: number): boolean {
  return (
    (WORD_CHARACTER.test(text.charAt(offset - 1)) && WORD_CHARACTER.test(text.charAt(offset))) ||
    DIGIT_SEPARATOR.test(text.slice(Math.max(offset - 2, 0), offset + 2))
  );
}

/** Where the phrase first stands as whole words, so that `5%` is not found in `25%`; else -1. */
export function findPhrase(text: string, phrase: string, from = 0): number {
  if (phrase === '') return -1;
  let at = text.indexOf(phrase, from);
  while (at >= 0 && (isInsideWord(text, at) || isInsideWord(text, at + phrase.length))) {
    at = text.indexOf(phrase, at + 1);
  }
  return at;
}
