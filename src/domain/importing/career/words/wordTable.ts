import { fold } from '@/utils/text';

/** Space-separated words by language, folded: in lower case and without accents. */
export type WordTable = Partial<
  Record<'en' | 'de' | 'fr' | 'es' | 'it' | 'nl' | 'pt' | 'sv', string>
>;

/** The number of texts whose classification is cached: enough for one CV. */
export const CACHE_SIZE = 2000;

/** An underscore in `table` stands for a space within a phrase. */
function listWords(table: WordTable): string[] {
  return Object.values(table)
    .flatMap((words) => words.trim().split(/\s+/))
    .map((word) => word.replaceAll('_', ' '));
}

export function createWordSet(table: WordTable): ReadonlySet<string> {
  return new Set(listWords(table));
}

/** Returns the source of a group that matches any entry of `table`. Entries may be patterns. */
export function createAlternation(table: WordTable): string {
  return `(?:${listWords(table)
    .sort((a, b) => b.length - a.length)
    .join('|')})`;
}

/** Returns a predicate for one folded entry of `table`. */
export function createWordTest(table: WordTable): (word: string) => boolean {
  // A set needs no compiling, which is most of the time that one import takes.
  const words = createWordSet(table);
  const patterns = [...words].filter((word) => /[?*+([\\]/.test(word));
  const pattern = patterns.length > 0 ? new RegExp(`^(?:${patterns.join('|')})$`) : undefined;
  return (word) => words.has(word) || pattern?.test(word) === true;
}

/** Returns a predicate for text that consists of one entry of `table`. */
export function createMatcher(table: WordTable): (text: string) => boolean {
  const isEntry = createWordTest(table);
  return (text) => isEntry(fold(text).replaceAll('’', "'").trim());
}

export function getLastWord(text: string): string {
  return text.slice(text.lastIndexOf(' ') + 1);
}

/** Returns the folded words of `text`. An abbreviation such as "S.L." is one word. */
export function splitWords(text: string): string[] {
  return (
    fold(text)
      .replace(/\.(?<=\b[a-z]\.)(?=[a-z]\b)/g, '')
      .match(/\p{L}+/gu) ?? []
  );
}
