/**
 * Matches a whole folded word against a whitespace-separated list of regular expressions, in which
 * `*` stands for any letters and `~` for an English inflection.
 */
export function createWordPattern(words: string): RegExp {
  const source = words.trim().replaceAll('*', '.*').replaceAll('~', '(?:e|e?s|ed|ing|ly)?');
  return new RegExp(`^(?:${source.split(/\s+/).join('|')})$`);
}
