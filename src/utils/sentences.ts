const SENTENCE_BOUNDARY =
  /(?<=[.!?]\]?)(?<!(?:^|[\s.(])(?:\p{L}|\p{Lu}\p{Ll}|ca|vs|bzw|inkl|Mio|Mrs|Hons|approx|[Ee]idg|[Ss]taatl|[Gg]epr|[Dd]ipl|anerk|zert|Prof|Ing|Mag|Lic|Dipl\.-[A-Z][a-zä]{1,5})\.)\s+(?=[\p{Lu}¿¡[])/u;

/** Splits a paragraph after each full stop that does not end an abbreviation. */
export function splitSentences(paragraph: string): string[] {
  return paragraph.split(SENTENCE_BOUNDARY);
}
