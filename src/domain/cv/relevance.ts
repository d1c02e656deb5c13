import type { CvSection } from '../../types/cv.types';
import type { Line } from '../../types/line.types';
import { groupItems } from '../../utils/arrays';
import type { FitRow } from '../fit/assessFit';
import { getMainSources } from '../lines/lineSources';
import { getPrintedLines } from '../lines/lineText';

/** How the lines of a CV relate to a role, through the evidence that they rest on. */
export interface Relevance {
  /** The requirements that `line` answers, essentials first. */
  getRequirements: (line: Line) => string[];
  /** Orders lines. It is never shown. */
  getWeight: (line: Line) => number;
}

const PRIORITY_WEIGHTS = { essential: 2, desirable: 1 };
/** An item that the fit screen lists as only possibly related ranks above an unrelated one. */
const RELATED_ITEM_WEIGHT = 0.05;

export function createRelevance(rows: readonly FitRow[]): Relevance {
  const matches = rows.flatMap(({ requirement, priority, answer, support, evidence }) => {
    const weight = PRIORITY_WEIGHTS[priority];
    const relatedItems = answer ? [] : evidence.map(({ item }) => item);
    return [
      ...support.map(({ id }, rank) => ({
        id,
        requirements: [requirement],
        weight: weight * (1 + 1 / (rank + 2)),
      })),
      ...relatedItems.map(({ id }) => ({
        id,
        requirements: [],
        weight: weight * RELATED_ITEM_WEIGHT,
      })),
    ];
  });
  const matchesByItem = groupItems(matches, ({ id }) => id);
  const getMatches = (line: Line): typeof matches =>
    getMainSources(line).flatMap(({ evidenceId }) => matchesByItem.get(evidenceId) ?? []);
  return {
    getRequirements: (line) => [
      ...new Set(getMatches(line).flatMap(({ requirements }) => requirements)),
    ],
    getWeight: (line) => getMatches(line).reduce((sum, { weight }) => sum + weight, 0),
  };
}

/** The printed bullets, least relevant first. Each section's most relevant one is not listed. */
export function listLeastRelevantLines(
  sections: readonly CvSection[],
  rows: readonly FitRow[],
): Line[] {
  const { getWeight } = createRelevance(rows);
  const compareWeights = (first: Line, second: Line): number =>
    getWeight(second) - getWeight(first);
  return sections
    .filter(({ hidden }) => !hidden)
    .flatMap(({ lines }) =>
      getPrintedLines(lines)
        .filter(({ kind }) => kind === 'bullet')
        .sort(compareWeights)
        .slice(1),
    )
    .sort(compareWeights)
    .reverse();
}
