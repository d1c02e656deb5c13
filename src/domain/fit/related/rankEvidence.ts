import type { Evidence, EvidenceKind } from '@/types/evidence.types';
import { memoizeByText } from '@/utils/memoize';
import { LEVELS } from '../degreeLevels';
import { isEverydayUse } from '../everydayWords';
import { isSpecificWord } from '../generalWords';
import { listKeywords, parseWords } from '../keywords';
import { findDemands, type Demands } from '../requirementDemands';
import { parseAcronym } from './acronyms';
import type { EvidenceIndex } from './evidenceIndex';
import { scoreTopics, type TopicScores } from './topicScores';

export interface RankedItem {
  item: Evidence;
  /** It shows enough of the requirement to be used before the user has confirmed it. */
  isStrong: boolean;
}

interface Candidate {
  item: Evidence;
  position: number;
  /** Scales the score by how well the item's kind suits the requirement. */
  factor: number;
  score: number;
}

const MAX_SUGGESTIONS = 5;
const MAX_CANDIDATES = 10;
/** Scales a topic that an earlier suggestion shows, so that the first few differ. */
const REPEATED_TOPIC_FACTOR = 0.7;
const MIN_SCORE = 0.25;
const MIN_FRACTION_OF_BEST = 0.35;
const STRONG_FRACTION_OF_REQUIREMENT = 0.35;
const STRONG_FRACTION_OF_NEAR_MISS = 0.5;
const STRONG_FRACTION_OF_BEST = 0.75;
/** No one item shows all of a long requirement. */
const MAX_EXPECTED_WEIGHT = 3;
const MAIN_TOPIC_FRACTION = 0.52;
/** One example is enough in a title. In prose it may be chance, so a second sign is needed. */
const MIN_DIRECT_STRENGTH = { title: 0.62, prose: 0.77 };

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

function sumScores(topics: readonly TopicScores[], position: number): number {
  let score = 0;
  for (const { weight, strengths } of topics) score += weight * (strengths[position] ?? 0);
  return score;
}

function findCandidates(
  index: EvidenceIndex,
  topics: readonly TopicScores[],
  demands: Demands,
): Candidate[] {
  const topicSums = new Float32Array(index.items.length);
  for (const { weight, strengths, positions } of topics) {
    for (const position of positions) {
      topicSums[position] = (topicSums[position] ?? 0) + weight * (strengths[position] ?? 0);
    }
  }
  index.educationLevels.forEach((level = Infinity, position) => {
    if (level < (demands.requiredLevel ?? 0)) topicSums[position] = 0;
  });

  // Kept sorted and short, so that a word which hundreds of items share costs no large sort.
  const candidates: Candidate[] = [];
  index.items.forEach((item, position) => {
    const topicSum = topicSums[position] ?? 0;
    if (topicSum === 0) return;
    const factor = getKindFactor(item.kind, demands);
    const score = topicSum * factor;
    if (score <= (candidates[MAX_CANDIDATES - 1]?.score ?? MIN_SCORE)) return;
    const rank = candidates.filter((candidate) => candidate.score >= score).length;
    candidates.splice(rank, 0, { item, position, factor, score });
    if (candidates.length > MAX_CANDIDATES) candidates.pop();
  });
  const minScore = (candidates[0]?.score ?? 0) * MIN_FRACTION_OF_BEST;
  return candidates.filter(({ score }) => score >= minScore);
}

/** Picks greedily, discounting the topics that the items already picked show. */
function selectDiverseCandidates(
  candidates: readonly Candidate[],
  topics: readonly TopicScores[],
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

/** Returns the topics of which a strong item must show one. */
function listMainTopics(
  { kind }: Evidence,
  topics: readonly TopicScores[],
): readonly TopicScores[] {
  // One certificate does not stand for another, though both come from the same body.
  const acronyms = topics.filter(({ words }) => words.some(parseAcronym));
  if (kind === 'course' && acronyms.length > 0) return acronyms;
  const subjects = topics.filter(({ words }) => words.length > 1 || words.some(isSpecificWord));
  const eligible = subjects.length > 0 ? subjects : topics;
  const maxWeight = Math.max(...eligible.map(({ weight }) => weight));
  return eligible.filter(({ weight }) => weight > maxWeight * MAIN_TOPIC_FRACTION);
}

/** Checks that the item shows enough of the requirement, and one of its main topics directly. */
function showsRequirement(
  { item, position, factor }: Candidate,
  topics: readonly TopicScores[],
  demands: Demands,
): boolean {
  const asksOnlyForDegree =
    (demands.requiredLevel ?? 0) >= LEVELS.bachelor &&
    !demands.asksForLicence &&
    !demands.asksForDuration;
  if (asksOnlyForDegree && item.kind !== 'education') return false;
  const mainTopics = listMainTopics(item, topics);
  const mainWeight = mainTopics.reduce((sum, { weight }) => sum + weight, 0);
  // "Caring for neonatal patients" is not shown by caring for patients.
  const isNearMiss =
    !demands.hasAlternatives && mainTopics.some(({ positions }) => positions.length === 0);
  const minScore =
    Math.min(mainWeight, MAX_EXPECTED_WEIGHT) *
    (isNearMiss ? STRONG_FRACTION_OF_NEAR_MISS : STRONG_FRACTION_OF_REQUIREMENT);
  const isProse = item.kind === 'achievement' || (item.kind === 'experience' && factor <= 1);
  const minStrength = isProse ? MIN_DIRECT_STRENGTH.prose : MIN_DIRECT_STRENGTH.title;
  return (
    sumScores(topics, position) * Math.min(factor, 1) >= minScore &&
    mainTopics.some(({ strengths }) => (strengths[position] ?? 0) >= minStrength)
  );
}

const listEverydayKeys = memoizeByText(
  (requirement) =>
    parseWords(requirement)
      .filter((_, index, words) => isEverydayUse(requirement, words, index))
      .map(({ key }) => key),
  5000,
);

/** "Able to drive" is about driving, which the tool Google Drive does not show. */
function isToolHomonym(item: Evidence, requirement: string): boolean {
  if (item.kind !== 'tool') return false;
  return listEverydayKeys(requirement).includes(listKeywords(item.name).at(-1) ?? '');
}

/** Returns the few items that may support `requirement`, the most likely first. */
export function rankEvidence(index: EvidenceIndex, requirement: string): RankedItem[] {
  const topics = scoreTopics(index, requirement);
  const demands = findDemands(requirement);
  const candidates = findCandidates(index, topics, demands).filter(
    ({ item }) => !isToolHomonym(item, requirement),
  );
  const minStrongScore = (candidates[0]?.score ?? 0) * STRONG_FRACTION_OF_BEST;
  return selectDiverseCandidates(candidates, topics).map((candidate) => ({
    item: candidate.item,
    isStrong: candidate.score >= minStrongScore && showsRequirement(candidate, topics, demands),
  }));
}
