import { keywordsOf } from '../../src/domain/fit/keywords';

export interface Relevance {
  /** All the texts, with those that share most keywords first. */
  rank: (texts: readonly string[]) => string[];
  /** The same, without those that share none. */
  pick: (texts: readonly string[]) => string[];
}

export function relevanceTo(wanted: string): Relevance {
  const keywords = new Set(keywordsOf(wanted));
  const counted = (texts: readonly string[]): { text: string; shared: number }[] =>
    texts
      .map((text) => ({
        text,
        shared: keywordsOf(text).filter((word) => keywords.has(word)).length,
      }))
      .sort((a, b) => b.shared - a.shared);
  return {
    rank: (texts) => counted(texts).map(({ text }) => text),
    pick: (texts) => counted(texts).flatMap(({ text, shared }) => (shared > 0 ? [text] : [])),
  };
}
