import { memoizeByText } from '../../utils/memoize';
import { listKeywordTerms } from './keywords';

type Stems = ReadonlySet<string>;

export const getKeywordStems = memoizeByText(
  (text): Stems => new Set(listKeywordTerms(text).map(({ stem }) => stem)),
  5000,
);

export function countSharedStems(first: Stems, second: Stems): number {
  return [...first].filter((stem) => second.has(stem)).length;
}

/** The Dice coefficient, from 0 to 1. It is 0 for two empty sets. */
export function measureStemOverlap(first: Stems, second: Stems): number {
  return (2 * countSharedStems(first, second)) / Math.max(first.size + second.size, 1);
}
