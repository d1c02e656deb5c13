import type { Finding } from '@/types/guard.types';
import { findUnsupportedDates } from './checks/dates';
import { findUnknownEmployers } from './checks/employers';
import { findChangedPeriods, findNewFigures, findPlaceholders } from './checks/figures';
import {
  findInventions,
  findPossibleInventions,
  findUnrecordedCertificates,
  findUnrecordedCourse,
} from './checks/inventions';
import { findChangedLevels } from './checks/levels';
import { findMovedAchievement, findWrongEmployer } from './checks/otherJobs';
import { findInflatedWords } from './checks/seniority';
import { findAddedClaims, findAddedOutcomes, findAddedSkills } from './checks/wording';
import type { Sentence } from './compareSentence';
import { findRuns } from './phrases';
import { isInRanges, type Range } from './ranges';
import { isUnstated } from './words';

/** Returns the words or other ranges of each finding. An empty list is no finding. */
type Check = (sentence: Sentence) => Range[][];

/** Where two findings overlap, that of the earlier check is kept. */
const CHECKS: [Finding['kind'], Check][] = [
  ['placeholder', findPlaceholders],
  ['date', findUnsupportedDates],
  ['qualification', findUnrecordedCourse],
  ['qualification', (sentence) => findInventions(sentence, 'qualification')],
  ['employer', (sentence) => findInventions(sentence, 'employer')],
  ['qualification', findChangedLevels],
  ['employer', findUnknownEmployers],
  ['otherJob', findMovedAchievement],
  ['otherJob', findWrongEmployer],
  ['number', findNewFigures],
  ['number', findChangedPeriods],
  ['seniority', findInflatedWords],
  ['outcome', findAddedOutcomes],
  ['claim', findAddedClaims],
  ['skill', findAddedSkills],
  ['claim', findPossibleInventions],
  ['claim', findUnrecordedCertificates],
  ['word', ({ words }) => findRuns(words, isUnstated)],
];

const OPEN_BRACKET = /\([^)]*$/;

function mergeRanges(parts: Range[], text: string): Range[] {
  const [start, end] = [parts[0]?.start, parts.at(-1)?.end];
  if (start === undefined || end === undefined) return [];
  const closesBracket = text[end] === ')' && OPEN_BRACKET.test(text.slice(start, end));
  return [{ start, end: closesBracket ? end + 1 : end }];
}

/** Of a finding that earlier ones overlap, only the uncovered words are kept. */
export function runChecks(sentence: Sentence): Omit<Finding, 'text'>[] {
  const { text, words } = sentence;
  const findings: Omit<Finding, 'text'>[] = [];
  const isUncovered = (range: Range): boolean =>
    findings.every(({ start, end }) => range.end <= start || end <= range.start);
  const findUncoveredRanges = (range: Range): Range[] => {
    if (isUncovered(range)) return [range];
    const unstatedWords = words.filter((word) => isUnstated(word) && isInRanges(word, [range]));
    return findRuns(unstatedWords, isUncovered).flatMap((run) => mergeRanges(run, text));
  };
  for (const [kind, check] of CHECKS)
    for (const range of check(sentence).flatMap((parts) => mergeRanges(parts, text)))
      findings.push(...findUncoveredRanges(range).map((part) => ({ kind, ...part })));
  return findings.sort((a, b) => a.start - b.start);
}
