const WORD_CHARACTER = /[\p{L}\p{N}]/u;

function joinsWord(text: string, gap: number): boolean {
  return WORD_CHARACTER.test(text.charAt(gap - 1)) && WORD_CHARACTER.test(text.charAt(gap));
}

/** Where the phrase first stands as whole words, so that `5%` is not found in `25%`; else -1. */
export function findPhrase(text: string, phrase: string, from = 0): number {
  if (phrase === '') return -1;
  let at = text.indexOf(phrase, from);
  while (at >= 0 && (joinsWord(text, at) || joinsWord(text, at + phrase.length))) {
    at = text.indexOf(phrase, at + 1);
  }
  return at;
}
