const SENTENCE_END = / (?<=[.!?]["”)]? )(?=[¿¡"“(]?[\p{Lu}\d])/u;
const ENDS_SHORTENED =
  /(?:^|[ (.])(?:\p{L}|St|Dr|Mrs?|Sr|Jr|No|vs|incl|approx|[Mm]ind?|bzw|ca|inkl|ggf|ex|ej|Ph)\.$/u;

export function splitSentences(text: string): string[] {
  const sentences: string[] = [];
  let isOpen = false;
  for (const piece of text.split(SENTENCE_END)) {
    sentences.push(isOpen ? `${sentences.pop()} ${piece}` : piece);
    isOpen = ENDS_SHORTENED.test(piece);
  }
  return sentences;
}

/** The last pause in the second half of the text, or else the last whole character. */
function lastPause(text: string): number {
  const pauses = ['; ', ', ', ' '].map((pause) => text.lastIndexOf(pause) + pause.length);
  const lastWhole = text.length - (/[\ud800-\udbff]$/.test(text) ? 1 : 0);
  return pauses.find((place) => place > text.length / 2) ?? lastWhole;
}

/** Pieces of at most `limit` characters that together hold every word of the sentence. */
export function splitToFit(sentence: string, limit: number): string[] {
  const pieces: string[] = [];
  let from = 0;
  while (sentence.length - from > limit) {
    const to = from + lastPause(sentence.slice(from, from + limit));
    pieces.push(sentence.slice(from, to).trim());
    from = to;
  }
  return [...pieces, sentence.slice(from).trim()];
}
