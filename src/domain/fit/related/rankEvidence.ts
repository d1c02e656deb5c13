import type { Evidence, EvidenceKind } from '@/types/evidence.types';
import { findDemands, type Demands } from '../requirementDemands';
import type { EvidenceIndex } from './evidenceIndex';
import { extractTopics, type Topic } from './topics';

export interface RankedItem {
  item: Evidence;
  /** It shows enough of the requirement to be used before the user has confirmed it. */
  isStrong: boolean;
}

/** A topic with, by item position, how well each item shows it. */
interface ScoredTopic {
  weight: number;
  strengths: Float32Array;
}

interface Candidate {
  item: Evidence;
  position: number;
  /** Scales the score by how well the item's kind suits the requirement. */
  factor: number;
  score: number;
}

const MAX_SUGGESTIONS = 5;
const MAX_CANDIDATES = 16;
const SECONDARY_FACTOR = 0.7;
/** How much a further sign of one topic adds to an item's strongest. */
const SECOND_SIGN_FACTOR = 0.4;
/** A job shows what its achievements show, a little less directly. */
const INHERITED_FACTOR = 0.7;
/** Scales a topic that an earlier suggestion shows, so that the first few differ. */
const REPEATED_TOPIC_FACTOR = 0.7;
const LEVEL_WEIGHT = 1;
const MIN_SCORE = 0.25;
const MIN_FRACTION_OF_BEST = 0.35;
const STRONG_FRACTION_OF_REQUIREMENT = 0.3;
const STRONG_FRACTION_OF_BEST = 0.6;
/** A strong item also shows one of the weightier topics directly, and not by a chain of examples. */
const MAIN_TOPIC_FRACTION = 0.52;
const MIN_DIRECT_STRENGTH = 0.7;

/** Returns the strength with which each item shows `topic`, by position. */
function measureTopic(index: EvidenceIndex, topic: Topic): Float32Array {
  const strengths = new Float32Array(index.items.length);
  const raise = (positions: readonly number[] | undefined, strength: number): void => {
    if (!positions) return;
    for (const position of positions) {
      const previous = strengths[position] ?? 0;
      const stronger = Math.max(previous, strength);
      strengths[position] = stronger + (1 - stronger) * Math.min(previous, strength) * SECOND_SIGN_FACTOR;
    }
  };
  topic.strengths.forEach((strength, feature) => {
    raise(index.primary.get(feature), strength);
    raise(index.secondary.get(feature), strength * SECONDARY_FACTOR);
  });
  return strengths;
}

function scoreTopic(index: EvidenceIndex, topic: Topic, demands: Demands): ScoredTopic {
  const strengths = measureTopic(index, topic);
  if (demands.asksForDuration) {
    index.jobPositions.forEach((jobPosition, position) => {
      const inherited = (strengths[position] ?? 0) * INHERITED_FACTOR;
      if (inherited > (strengths[jobPosition] ?? 0)) strengths[jobPosition] = inherited;
    });
  }
  // A topic that much of the career shows, as "patient" for a nurse, tells its items apart less.
  const share = strengths.reduce((sum, strength) => sum + strength, 0) / (strengths.length + 10);
  return { weight: topic.weight / (1 + 3 * share), strengths };
}

/** Treats "a degree of this level" as one more topic, which any education that reaches it shows. */
function scoreLevel(index: EvidenceIndex, { requiredLevel }: Demands): ScoredTopic {
  const strengths = new Float32Array(index.items.length);
  index.educationLevels.forEach((level, position) => {
    if (level === undefined || requiredLevel === undefined) strengths[position] = 0.3;
    else if (level >= requiredLevel) strengths[position] = level === requiredLevel ? 1 : 0.8;
  });
  return { weight: LEVEL_WEIGHT, strengths };
}

/** Treats time served as one more topic, which every job shows a little. */
function scoreDuration({ items }: EvidenceIndex): ScoredTopic {
  const strengths = Float32Array.from(items, (item) => {
    if (item.kind !== 'experience' || item.category === 'project') return 0;
    return item.current ? 1 : 0.9;
  });
  return { weight: 0.15, strengths };
}

const KIND_FACTORS = {
  duration: { experience: 2.5, achievement: 1, education: 0.5, course: 0.5, skill: 0.8, tool: 1 },
  qualification: {
    experience: 0.5,
    achievement: 0.4,
    education: 1.6,
    course: 1,
    skill: 0.4,
    tool: 0.4,
  },
  licence: {
    experience: 0.8,
    achievement: 0.7,
    education: 1.2,
    course: 1.6,
    skill: 0.9,
    tool: 0.7,
  },
  other: { experience: 1, achievement: 1.05, education: 0.8, course: 0.9, skill: 1, tool: 1 },
} satisfies Record<string, Record<EvidenceKind, number>>;

function getKindFactor(kind: EvidenceKind, demands: Demands): number {
  const factor = Math.max(
    demands.asksForDuration ? KIND_FACTORS.duration[kind] : 0,
    demands.asksForQualification ? KIND_FACTORS.qualification[kind] : 0,
    demands.asksForLicence ? KIND_FACTORS.licence[kind] : 0,
  );
  return factor || KIND_FACTORS.other[kind];
}

function sumScores(topics: readonly ScoredTopic[], position: number): number {
  let score = 0;
  for (const { weight, strengths } of topics) score += weight * (strengths[position] ?? 0);
  return score;
}

function findCandidates(
  index: EvidenceIndex,
  topics: readonly ScoredTopic[],
  demands: Demands,
): Candidate[] {
  const candidates: Candidate[] = [];
  index.items.forEach((item, position) => {
    const topicScore = sumScores(topics, position);
    if (topicScore === 0) return;
    const isBelowLevel =
      (index.educationLevels.get(position) ?? Infinity) < (demands.requiredLevel ?? 0);
    const factor = getKindFactor(item.kind, demands);
    const score = topicScore * factor;
    if (score >= MIN_SCORE && !isBelowLevel) candidates.push({ item, position, factor, score });
  });
  candidates.sort((first, second) => second.score - first.score);
  const minScore = (candidates[0]?.score ?? 0) * MIN_FRACTION_OF_BEST;
  return candidates.slice(0, MAX_CANDIDATES).filter(({ score }) => score >= minScore);
}

/** Picks greedily, discounting the topics that the items already picked show. */
function pickDiverse(
  candidates: readonly Candidate[],
  topics: readonly ScoredTopic[],
): Candidate[] {
  const remaining = new Set(candidates);
  const discountedTopics = topics.map((topic) => ({ ...topic }));
  const getGain = ({ position, factor }: Candidate): number =>
    sumScores(discountedTopics, position) * factor;
  const picked: Candidate[] = [];
  while (remaining.size > 0 && picked.length < MAX_SUGGESTIONS) {
    const best = [...remaining].reduce((left, right) =>
      getGain(right) > getGain(left) ? right : left,
    );
    remaining.delete(best);
    picked.push(best);
    for (const topic of discountedTopics) {
      topic.weight *= 1 - (topic.strengths[best.position] ?? 0) * (1 - REPEATED_TOPIC_FACTOR);
    }
  }
  return picked;
}

/** Returns the few items that may support `requirement`, the most likely first. */
export function rankEvidence(index: EvidenceIndex, requirement: string): RankedItem[] {
  const demands = findDemands(requirement);
  const topics = extractTopics(requirement).map((topic) => scoreTopic(index, topic, demands));
  if (demands.asksForQualification) topics.push(scoreLevel(index, demands));
  if (demands.asksForDuration) topics.push(scoreDuration(index));

  const candidates = findCandidates(index, topics, demands);
  const totalWeight = topics.reduce((sum, { weight }) => sum + weight, 0);
  const minStrongScore = Math.max(
    totalWeight * STRONG_FRACTION_OF_REQUIREMENT,
    (candidates[0]?.score ?? 0) * STRONG_FRACTION_OF_BEST,
  );
  const maxWeight = Math.max(...topics.map(({ weight }) => weight));
  const hasDirectSign = (position: number): boolean =>
    topics.some(({ weight, strengths }) => weight > maxWeight * MAIN_TOPIC_FRACTION && (strengths[position] ?? 0) >= MIN_DIRECT_STRENGTH);
  return pickDiverse(candidates, topics).map(({ item, position, score }) => ({
    item,
    isStrong: score >= minStrongScore && hasDirectSign(position),
  }));
}
