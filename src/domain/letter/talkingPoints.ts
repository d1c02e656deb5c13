import type { Evidence, EvidenceOf } from '../../types/evidence.types';
import { itemsOfKind } from '../evidence/ordering';
import type { FitRow } from '../fit/assessFit';

type Achievement = EvidenceOf<'achievement'>;

export interface TalkingPoints {
  /** Each requirement in the posting's order, with the achievements that share most with it. */
  points: { row: FitRow; achievements: Achievement[] }[];
  /** The achievements that no requirement lists. */
  others: Achievement[];
}

const MOST_PER_REQUIREMENT = 2;

export function talkingPoints(
  rows: readonly FitRow[],
  evidence: readonly Evidence[],
): TalkingPoints {
  const points = rows.map((row) => ({
    row,
    achievements: row.hits
      .flatMap(({ passage: { item } }) => (item.kind === 'achievement' ? [item] : []))
      .slice(0, MOST_PER_REQUIREMENT),
  }));
  const listed = new Set(points.flatMap(({ achievements }) => achievements));
  return {
    points,
    others: itemsOfKind('achievement', evidence).filter((item) => !listed.has(item)),
  };
}
