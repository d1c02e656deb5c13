/** Whether a word, which may lie past either end of its sentence, is in a list. */
export function isIn(list: ReadonlySet<string>, word: { key: string } | undefined): boolean {
  return word !== undefined && list.has(word.key);
}
