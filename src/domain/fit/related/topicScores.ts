import { findDemands } from '../requirementDemands';
import type { EvidenceIndex } from './evidenceIndex';
import { extractTopics, type Topic } from './topics';

/** How well each item shows one topic. */
export interface TopicScores extends Pick<Topic, 'words' | 'weight'> {
  /** From 0 to 1, by item position. */
  strengths: Float32Array;
  /** The positions whose strength is not 0. */
  positions: number[];
}

const SECONDARY_FACTOR = 0.6;
/** How much a further sign of one topic adds to an item's strongest. */
const SECOND_SIGN_FACTOR = 0.4;
/** A job shows what its achievements show, a little less directly. */
const INHERITED_FACTOR = 0.7;
const LEVEL_WEIGHT = 1.5;
const LEVEL_STRENGTHS = { same: 1, higher: 0.9, unknown: 0.25 };
const DURATION_WEIGHT = 0.15;
/** A topic that a third of the items show has half its weight. The padding steadies a short career. */
const COMMONNESS = { slope: 3, paddingCount: 10 };

function createScores(
  { items }: EvidenceIndex,
  weight: number,
  words: Topic['words'] = [],
): TopicScores {
  return { words, weight, strengths: new Float32Array(items.length), positions: [] };
}

function addSign({ strengths, positions }: TopicScores, position: number, strength: number): void {
  const previous = strengths[position] ?? 0;
  if (previous === 0) positions.push(position);
  const stronger = Math.max(previous, strength);
  strengths[position] =
    stronger + (1 - stronger) * Math.min(previous, strength) * SECOND_SIGN_FACTOR;
}

function scoreTopic(index: EvidenceIndex, topic: Topic, jobsInherit: boolean): TopicScores {
  const scores = createScores(index, topic.weight, topic.words);
  for (const [feature, strength] of topic.strengths) {
    const postings = index.postings.get(feature);
    if (!postings) continue;
    for (const position of postings.primary) addSign(scores, position, strength);
    for (const position of postings.secondary)
      addSign(scores, position, strength * SECONDARY_FACTOR);
  }

  let totalStrength = 0;
  for (const position of scores.positions) {
    const strength = scores.strengths[position] ?? 0;
    totalStrength += strength;
    const jobPosition = jobsInherit ? index.jobPositions.get(position) : undefined;
    if (jobPosition !== undefined) addSign(scores, jobPosition, strength * INHERITED_FACTOR);
  }
  // A topic that much of the career shows, as "patient" for a nurse, tells its items apart less.
  scores.weight /=
    1 + (COMMONNESS.slope * totalStrength) / (index.items.length + COMMONNESS.paddingCount);
  return scores;
}

/** Treats "a degree of this level" as one more topic, which any education that reaches it shows. */
function scoreLevel(index: EvidenceIndex, requiredLevel: number | undefined): TopicScores {
  const scores = createScores(index, LEVEL_WEIGHT);
  index.educationLevels.forEach((level, position) => {
    if (level === undefined || requiredLevel === undefined) {
      addSign(scores, position, LEVEL_STRENGTHS.unknown);
    } else if (level >= requiredLevel) {
      addSign(
        scores,
        position,
        level === requiredLevel ? LEVEL_STRENGTHS.same : LEVEL_STRENGTHS.higher,
      );
    }
  });
  return scores;
}

/** Treats time served as one more topic, which every job shows a little. */
function scoreDuration(index: EvidenceIndex): TopicScores {
  const scores = createScores(index, DURATION_WEIGHT);
  index.items.forEach((item, position) => {
    const isJob = item.kind === 'experience' && item.category !== 'project';
    if (isJob) addSign(scores, position, item.current ? 1 : 0.9);
  });
  return scores;
}

export function scoreTopics(index: EvidenceIndex, requirement: string): TopicScores[] {
  const { asksForDuration, asksForQualification, requiredLevel } = findDemands(requirement);
  const topics = extractTopics(requirement).map((topic) =>
    scoreTopic(index, topic, asksForDuration),
  );
  if (asksForQualification) topics.push(scoreLevel(index, requiredLevel));
  if (asksForDuration) topics.push(scoreDuration(index));
  return topics;
}
