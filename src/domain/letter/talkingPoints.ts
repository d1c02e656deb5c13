import type { Evidence, EvidenceOf } from '../../types/evidence.types';
import { itemsOfKind } from '../evidence/ordering';
import type { FitRow } from '../fit/assessFit';
import { passageOf } from '../fit/evidencePassages';
import { createRelevanceRanker } from '../fit/relevance';

type Achievement = EvidenceOf<'achievement'>;

export interface TalkingPoints {
  /** Each requirement in the posting's order, with its most relevant achievements. */
  points: { row: FitRow; achievements: Achievement[] }[];
  /** The achievements that no requirement lists. */
  others: Achievement[];
}

const MAX_ACHIEVEMENTS_PER_REQUIREMENT = 2;

export function getTalkingPoints(
  rows: readonly FitRow[],
  evidence: readonly Evidence[],
): TalkingPoints {
  const achievements = itemsOfKind('achievement', evidence);
  const rankAchievements = createRelevanceRanker(achievements.map(passageOf));
  const points = rows.map((row) => ({
    row,
    achievements: rankAchievements(row.requirement)
      .slice(0, MAX_ACHIEVEMENTS_PER_REQUIREMENT)
      .map(({ passage }) => passage.item),
  }));
  const listedItems = new Set(points.flatMap((point) => point.achievements));
  return { points, others: achievements.filter((item) => !listedItems.has(item)) };
}
