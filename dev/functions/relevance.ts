import { GENERAL_WORDS } from '../../src/domain/fit/generalWords';
import { listKeywordTerms } from '../../src/domain/fit/keywords';

export interface RelevanceRanker {
  /** A stable sort by the number of keyword stems shared with the query, descending. */
  sortTexts: (texts: readonly string[]) => string[];
  /** As `sortTexts`, without the texts that share no stem. */
  findMatches: (texts: readonly string[]) => string[];
}

function getStems(text: string): Set<string> {
  const terms = listKeywordTerms(text).filter(({ key }) => !GENERAL_WORDS.has(key));
  return new Set(terms.map(({ stem }) => stem));
}

export function createRelevanceRanker(query: string): RelevanceRanker {
  const queryStems = getStems(query);
  const getScore = (text: string): number =>
    [...getStems(text)].filter((stem) => queryStems.has(stem)).length;
  const rankTexts = (minScore: number, texts: readonly string[]): string[] =>
    texts
      .map((text) => ({ text, score: getScore(text) }))
      .filter(({ score }) => score >= minScore)
      .sort((a, b) => b.score - a.score)
      .map(({ text }) => text);
  return {
    sortTexts: (texts) => rankTexts(0, texts),
    findMatches: (texts) => rankTexts(1, texts),
  };
}
