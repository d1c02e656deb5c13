import type { Evidence } from '../../types/evidence.types';
import { getLineSources } from '../cv/wording';
import { listItemsOfKind } from '../evidence/ordering';
import { assessFit, type FitRow } from '../fit/assessFit';
import { isSimilarQuestion } from './earlierAnswers';
import { getQuestionSubject } from './questionTopics';

const MAX_ITEM_COUNT = 5;

/** A skill's name or a degree's grade is not something to write an answer from. */
function hasSentences(item: Evidence): boolean {
  const isProse = ['achievement', 'experience', 'course'].includes(item.kind);
  return isProse && getLineSources(item).length > 0;
}

/** Returns what is confirmed for a requirement like `question`, then what the fit search finds for it. */
export function findSuitedEvidence(
  question: string,
  rows: readonly FitRow[],
  evidence: readonly Evidence[],
): Evidence[] {
  const confirmedItems = rows
    .filter((row) => row.answer === 'confirmed' && isSimilarQuestion(question, row.requirement))
    .flatMap(({ support }) => support);
  const requirements = [getQuestionSubject(question)];
  const foundItems = assessFit({ id: '', requirements }, evidence, [])
    .flatMap((row) => row.evidence)
    .map(({ item }) => item);
  return [...new Set([...confirmedItems, ...foundItems])]
    .filter(hasSentences)
    .slice(0, MAX_ITEM_COUNT);
}

/** The achievements that are not among `suitedItems`, those that support the role first. */
export function listOtherAchievements(
  suitedItems: readonly Evidence[],
  rows: readonly FitRow[],
  evidence: readonly Evidence[],
): Evidence[] {
  const items = new Set([
    ...rows.flatMap(({ support }) => support),
    ...listItemsOfKind('achievement', evidence),
  ]);
  return [...items].filter((item) => item.kind === 'achievement' && !suitedItems.includes(item));
}
