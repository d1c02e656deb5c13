import type { Evidence } from '../../types/evidence.types';
import type { FitAnswers, RequirementAnswer } from '../../types/fit.types';
import { compareByLastUpdate } from '../../utils/instants';
import { memoizeByIdentity, memoizeByText } from '../../utils/memoize';
import { appendToList } from '../../utils/multimap';
import { getEvidenceTitle } from '../evidence/describe';
import { isNamedKind } from '../evidence/evidenceForm';
import { listDecidedItems } from './answers';
import type { Word } from './keywords';
import type { Feature } from './related/evidenceIndex';
import { extractTopics, STRENGTHS, type Topic } from './related/topics';
import { findDemands } from './requirementDemands';

/** Bounds the work for a large account. The most recently answered applications come first. */
const MAX_LEARNED_ANSWERS = 500;
const MAX_LEARNED_ITEMS = 3;
const MIN_SIMILARITY = 0.5;

/** Returns the features that mean the same as `topic`: its stem and its synonyms. */
const listEquivalents = memoizeByIdentity((topic: Topic): Feature[] =>
  [...topic.strengths]
    .filter(([, strength]) => strength >= STRENGTHS.synonym)
    .map(([feature]) => feature),
);

/** Returns the features that the topic's own words have. */
const listOwnFeatures = memoizeByIdentity((topic: Topic): Feature[] =>
  listEquivalents(topic).filter((feature) => topic.strengths.get(feature) === STRENGTHS.sameWord),
);

const getFeatureSet = memoizeByText(
  (requirement): ReadonlySet<Feature> =>
    new Set(extractTopics(requirement).flatMap(listEquivalents)),
  5000,
);

const indexAnswers = memoizeByIdentity((records: readonly FitAnswers[]) => {
  const answers = [...records]
    .sort(compareByLastUpdate)
    .flatMap((record) => record.answers)
    .filter(({ items }) => items.some(({ decision }) => decision === 'confirmed'))
    .slice(0, MAX_LEARNED_ANSWERS);
  const answersByFeature = new Map<Feature, RequirementAnswer[]>();
  for (const answer of answers) {
    for (const feature of [answer.key, ...extractTopics(answer.key).flatMap(listOwnFeatures)]) {
      appendToList(answersByFeature, feature, answer);
    }
  }
  return answersByFeature;
});

const sumWeights = (topics: readonly Topic[]): number =>
  topics.reduce((sum, { weight }) => sum + weight, 0);

/** Returns the weight of the topics that `other` has too, alone or within a phrase. */
function sumSharedWeights(requirement: string, other: string): number {
  const topics = extractTopics(requirement);
  const otherFeatures = getFeatureSet(other);
  const sharedTopics = topics.filter((topic) =>
    listOwnFeatures(topic).some((feature) => otherFeatures.has(feature)),
  );
  const isShared = (word: Word): boolean => sharedTopics.some(({ words }) => words.includes(word));
  return sumWeights(topics.filter(({ words }) => words.every(isShared)));
}

/** Returns the weighted Dice coefficient of two requirements' topics, from 0 to 1. */
function measureSimilarity(first: string, second: string): number {
  if (first === second) return 1;
  const totalWeight = sumWeights(extractTopics(first)) + sumWeights(extractTopics(second));
  return (sumSharedWeights(first, second) + sumSharedWeights(second, first)) / totalWeight;
}

/** Cached by pair, because every answer runs the same comparisons again. */
const getSimilarityMeasure = memoizeByText(
  (requirement) => memoizeByText((other) => measureSimilarity(requirement, other)),
  200,
);

function mentionsItem(requirement: string, item: Evidence): boolean {
  const requirementFeatures = getFeatureSet(requirement);
  return extractTopics(getEvidenceTitle(item))
    .flatMap(listOwnFeatures)
    .some((feature) => requirementFeatures.has(feature));
}

/** The tool Python, confirmed for "Python and SQL", says nothing about "SQL and Tableau". */
function answersOtherPart(item: Evidence, answered: string, requirement: string): boolean {
  return isNamedKind(item.kind) && mentionsItem(answered, item) && !mentionsItem(requirement, item);
}

function asksForHigherLevel(requirement: string, answered: string): boolean {
  const { requiredLevel = 0 } = findDemands(requirement);
  return requiredLevel > (findDemands(answered).requiredLevel ?? Infinity);
}

/** Returns the items that the user confirmed for requirements like `requirement`, the closest first. */
export function findLearnedItems(
  requirement: string,
  answerRecords: readonly FitAnswers[],
  itemsById: ReadonlyMap<string, Evidence>,
): Evidence[] {
  const answersByFeature = indexAnswers(answerRecords);
  if (answersByFeature.size === 0) return [];
  const features = [requirement, ...getFeatureSet(requirement)];
  const candidates = new Set(features.flatMap((feature) => answersByFeature.get(feature) ?? []));
  const items = [...candidates]
    .map((answer) => ({ answer, similarity: getSimilarityMeasure(requirement)(answer.key) }))
    .filter(
      ({ answer, similarity }) =>
        similarity >= MIN_SIMILARITY && !asksForHigherLevel(requirement, answer.key),
    )
    .sort((first, second) => second.similarity - first.similarity)
    .flatMap(({ answer }) =>
      listDecidedItems(answer, 'confirmed', itemsById).filter(
        (item) => !answersOtherPart(item, answer.key, requirement),
      ),
    );
  return [...new Set(items)].slice(0, MAX_LEARNED_ITEMS);
}
