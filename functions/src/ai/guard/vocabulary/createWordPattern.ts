/** Matches a whole folded word against a whitespace-separated list. `*` stands for any letters. */
export function createWordPattern(words: string): RegExp {
  const alternatives = words.trim().replaceAll('*', '.*').split(/\s+/);
  return new RegExp(`^(?:${alternatives.join('|')})$`);
}
