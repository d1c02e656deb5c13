import type { Evidence, EvidenceOf } from '../../types/evidence.types';
import { fold } from '../../utils/text';
import { formatAchievement } from '../cv/wording';
import { listItemsOfKind } from '../evidence/ordering';
import { findFigures } from '../figures/findFigures';
import { assessFit, type FitRow } from '../fit/assessFit';
import { isPaidWork } from './evidenceParagraphs';

type Achievement = EvidenceOf<'achievement'>;

const MIN_COUNT = 2;
const MAX_COUNT = 3;
const RECENT_JOB_COUNT = 2;

/** Paid work first, and the most recent first. */
export function listJobs(evidence: readonly Evidence[]): EvidenceOf<'experience'>[] {
  return listItemsOfKind('experience', evidence).sort(
    (first, second) => Number(isPaidWork(second)) - Number(isPaidWork(first)),
  );
}

function getRowWeight({ priority, answer }: FitRow): number {
  return (priority === 'essential' ? 3 : 1) + Number(answer === 'confirmed');
}

function isRelevantToRow(achievement: Achievement, { answer, support, evidence }: FitRow): boolean {
  if (answer) return support.includes(achievement);
  return evidence.some(({ item, source }) => item === achievement && source !== 'keyword');
}

/** The sum of the reciprocal ranks of `item` in `lists`. */
function sumRanks(item: Evidence, lists: readonly Evidence[][]): number {
  return lists
    .filter((list) => list.includes(item))
    .reduce((sum, list) => sum + 1 / (list.indexOf(item) + 1), 0);
}

/** Orders by the first score that differs, the highest first. */
function compareScores(first: readonly number[], second: readonly number[]): number {
  return first.map((score, index) => (second[index] ?? 0) - score).find(Boolean) ?? 0;
}

/**
 * Selects the achievements for a letter: those confirmed for an essential, then those suggested for
 * one, then those for a desirable. If too few support a requirement, the nearest to the requirements
 * or to `jobTitle` are added, and then recent ones with a figure.
 */
export function selectAchievements(
  jobTitle: string,
  rows: readonly FitRow[],
  evidence: readonly Evidence[],
): Achievement[] {
  const jobIds = listJobs(evidence).map(({ id }) => id);
  const titleRows = assessFit({ id: '', requirements: [jobTitle] }, evidence, []);
  const relatedLists = [...rows.filter(({ answer }) => !answer), ...titleRows].map((row) =>
    row.evidence.map(({ item }) => item),
  );
  const listSupportedRows = (item: Achievement): FitRow[] =>
    rows.filter(({ support }) => support.includes(item));

  const getScores = (item: Achievement, selected: readonly Achievement[]): number[] => {
    const supportedRows = listSupportedRows(item);
    const unansweredLists = supportedRows
      .map(({ support }) => support)
      .filter((support) => !selected.some((other) => support.includes(other)));
    const jobIndex = jobIds.indexOf(item.experienceId ?? '');
    const hasFigure = findFigures(formatAchievement(item)).length > 0;
    return [
      Math.max(0, ...supportedRows.map(getRowWeight)),
      sumRanks(item, unansweredLists),
      -rows.filter(({ dismissed }) => dismissed.includes(item)).length,
      sumRanks(item, relatedLists),
      Number(hasFigure && jobIndex < RECENT_JOB_COUNT),
      jobIndex < 0 ? -jobIds.length : -jobIndex,
    ];
  };

  const selected: Achievement[] = [];
  let candidates = listItemsOfKind('achievement', evidence);
  while (selected.length < MAX_COUNT) {
    const [best] = candidates
      .map((item) => ({ item, scores: getScores(item, selected) }))
      .sort((first, second) => compareScores(first.scores, second.scores));
    if (!best) break;
    selected.push(best.item);
    candidates = candidates.filter(({ text }) => fold(text) !== fold(best.item.text));
  }

  // Two achievements that bear on the role are not padded with a third that does not.
  const relevantCount = selected.filter((item) =>
    rows.some((row) => isRelevantToRow(item, row)),
  ).length;
  return relevantCount === 0 ? selected : selected.slice(0, Math.max(relevantCount, MIN_COUNT));
}
