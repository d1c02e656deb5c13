import type { Evidence, EvidenceOf } from '../../types/evidence.types';
import { listItemsOfKind } from '../evidence/ordering';
import type { FitRow } from '../fit/assessFit';

type Achievement = EvidenceOf<'achievement'>;

export interface TalkingPoints {
  /** Each requirement that applies, essentials first, with the achievements that support it. */
  points: { row: FitRow; achievements: Achievement[] }[];
  /** The achievements that no requirement lists. */
  others: Achievement[];
}

const MAX_SUGGESTED_ACHIEVEMENTS = 2;

export function getTalkingPoints(
  rows: readonly FitRow[],
  evidence: readonly Evidence[],
): TalkingPoints {
  const achievements = listItemsOfKind('achievement', evidence);
  const points = rows
    .filter(({ answer }) => answer !== 'notApplicable')
    .map((row) => {
      const supporting = row.support.filter((item) => item.kind === 'achievement');
      return {
        row,
        achievements: row.answer ? supporting : supporting.slice(0, MAX_SUGGESTED_ACHIEVEMENTS),
      };
    });
  const listedItems = new Set(points.flatMap((point) => point.achievements));
  return { points, others: achievements.filter((item) => !listedItems.has(item)) };
}
