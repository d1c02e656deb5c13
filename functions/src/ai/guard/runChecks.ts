import type { Finding } from '@/types/guard.types';
import { findUnsupportedDates } from './checks/dates';
import { findAddedEmployers } from './checks/employers';
import { findChangedPeriods, findNewFigures, findPlaceholders } from './checks/figures';
import { findAddedQualifications } from './checks/qualifications';
import { findMovedAchievement, findWrongEmployer } from './checks/otherJobs';
import { findInflatedWords } from './checks/seniority';
import { findAddedClaims, findAddedOutcomes, findAddedSkills } from './checks/wording';
import type { Sentence } from './compareSentence';
import { findRuns, isInRanges, type Range } from './phrases';
import { isUnstated } from './words';

/** Returns the words or other ranges of each finding. An empty list is no finding. */
type Check = (sentence: Sentence) => Range[][];

/** Where two findings overlap, that of the earlier check is kept. */
const CHECKS: [Finding['kind'], Check][] = [
  ['placeholder', findPlaceholders],
  ['date', findUnsupportedDates],
  ['qualification', findAddedQualifications],
  ['employer', findAddedEmployers],
  ['otherJob', findMovedAchievement],
  ['otherJob', findWrongEmployer],
  ['number', findNewFigures],
  ['number', findChangedPeriods],
  ['seniority', findInflatedWords],
  ['outcome', findAddedOutcomes],
  ['claim', findAddedClaims],
  ['skill', findAddedSkills],
  ['word', ({ words }) => findRuns(words, isUnstated)],
];

const OPEN_BRACKET = /\([^)]*$/;

/** Of a finding that earlier ones overlap, only the uncovered words are kept. */
export function runChecks(sentence: Sentence): Omit<Finding, 'text'>[] {
  const { text, words } = sentence;
  const findings: Omit<Finding, 'text'>[] = [];
  const isUncovered = (range: Range): boolean =>
    findings.every(({ start, end }) => range.end <= start || end <= range.start);
  function addFinding(kind: Finding['kind'], parts: Range[]): void {
    const [start, end] = [parts[0]?.start, parts.at(-1)?.end];
    if (start === undefined || end === undefined) return;
    if (isUncovered({ start, end })) {
      const closesBracket = text[end] === ')' && OPEN_BRACKET.test(text.slice(start, end));
      findings.push({ kind, start, end: closesBracket ? end + 1 : end });
    }
    const rest = words.filter((word) => isUnstated(word) && isInRanges(word, [{ start, end }]));
    for (const run of findRuns(rest, isUncovered)) addFinding(kind, run);
  }
  for (const [kind, check] of CHECKS) for (const parts of check(sentence)) addFinding(kind, parts);
  return findings.sort((a, b) => a.start - b.start);
}
