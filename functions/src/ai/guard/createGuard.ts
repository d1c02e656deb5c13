import type { Evidence } from '@/types/evidence.types';
import type { Finding } from '@/types/guard.types';
import { splitSentences } from '@/utils/sentences';
import { createFinding, type Check, type Comparison, type Range } from './checks/check';
import { checkCourses } from './checks/checkCourses';
import { checkDates } from './checks/checkDates';
import { checkEmployers } from './checks/checkEmployers';
import { checkFigures } from './checks/checkFigures';
import { checkQualifications } from './checks/checkQualifications';
import { checkSeniority } from './checks/checkSeniority';
import { checkClauses, checkNamedJob, checkNames, checkOtherJobs } from './checks/checkWording';
import { compareSentence } from './compareSentence';
import { maskApplication } from './maskApplication';
import { findRuns, findStatedWords, getStatedShare } from './phrases';
import { createItemSources, createSentenceSources, findSharedFigures } from './sources';
import { getJobId, indexByStem, isQualification, parseText, type Source } from './sources';
import { isUnstated, type Word } from './words';

export type Posting = { title: string; employer: string; requirements?: readonly string[] };

/** Where a text stands, which decides what it may rest on. */
export interface GuardScope {
  kind: Comparison['scopeKind'];
  /** For an entry: its job or degree first, then any other item that the user put under it. */
  evidenceIds?: readonly string[];
  /** What the user typed there. Text accepted from an earlier run must not be included. */
  ownTexts: readonly string[];
}

/** One statement of the evidence that a text rests on. */
export type Citation = { item: Evidence; text: string };

/** Returns the findings in text order. They never overlap. */
export type CheckText = (text: string) => { findings: Finding[]; citations: Citation[] };
export type Guard = (scope: GuardScope) => CheckText;

const markNewWords: Check = ({ text, words }) =>
  findRuns(words, isUnstated).flatMap((run) => createFinding(text, 'word', run));

const DROPPING_CHECKS = [checkDates, checkQualifications, checkCourses, checkEmployers];
const SPECIFIC_CHECKS = [checkOtherJobs, checkNamedJob, checkFigures, checkSeniority];
/** Where two findings overlap, that of the earlier check is kept. */
const CHECKS = [...DROPPING_CHECKS, ...SPECIFIC_CHECKS, checkClauses, checkNames, markNewWords];

/** The checks take more than linear time, so a sentence of over 600 characters is checked in parts. */
const SENTENCE_PART = /.{1,600}(?: |$)|.{1,600}/gs;

function isInScope(source: Source, { kind, evidenceIds = [] }: GuardScope): boolean {
  if (kind !== 'entry') return kind !== 'courses' || isQualification(source);
  return evidenceIds.includes(source.item?.id ?? '') || evidenceIds[0] === getJobId(source);
}

/** Runs every check. Of a finding that earlier ones overlap, only the uncovered words are kept. */
function runChecks(comparison: Comparison): Finding[] {
  const { text, words } = comparison;
  const kept: Finding[] = [];
  const isFree = (range: Range): boolean =>
    kept.every(({ start, end }) => range.end <= start || end <= range.start);
  for (const finding of CHECKS.flatMap((check) => check(comparison))) {
    const isRemaining = (word: Word): boolean =>
      finding.start <= word.start && word.end <= finding.end && isUnstated(word) && isFree(word);
    const parts = isFree(finding)
      ? [finding]
      : findRuns(words, isRemaining).flatMap((run) => createFinding(text, finding.kind, run));
    kept.push(...parts);
  }
  return kept.sort((a, b) => a.start - b.start);
}

/** Omits an item that only shares a word or two with what the user's own wording already says. */
function selectCitedSources(comparison: Comparison): Source[] {
  const { words, sources } = comparison;
  const ownWords = sources.flatMap((source) => (source.item ? [] : source.words));
  const otherWords = words.filter((word) => !findStatedWords([word], ownWords)[0]);
  const isCited = (source: Source): boolean =>
    findStatedWords(otherWords, source.words).length > 0 ||
    getStatedShare(source.words, words) > 0.5 ||
    findSharedFigures(comparison, source).length > 0;
  return sources.filter(isCited);
}

/** Creates the guard, which compares each suggested sentence with the evidence that it rests on. */
export function createGuard(evidence: readonly Evidence[], advert: Posting): Guard {
  const career = evidence.flatMap(createItemSources);
  const careerByStem = indexByStem(career);
  const requirements = (advert.requirements ?? []).map(parseText);
  const posting = { employer: parseText(advert.employer), requirements };

  return (scope) => {
    const isApplication = scope.kind === 'application';
    // That the user writes about the advertiser is no evidence that they worked there.
    const ownSources = scope.ownTexts
      .flatMap(splitSentences)
      .map((text) => maskApplication(text, advert, isApplication ? 'all' : 'cued'))
      .flatMap((text) => createSentenceSources(text));
    const candidates = [...career.filter((source) => isInScope(source, scope)), ...ownSources];
    const entry = evidence.find(({ id }) => id === scope.evidenceIds?.[0]);
    const context = { career, careerByStem, posting, candidates, entry, scopeKind: scope.kind };

    return (text) => {
      const findings: Finding[] = [];
      const sources = new Set<Source>();
      const sentences = splitSentences(text).flatMap((whole) => whole.match(SENTENCE_PART) ?? []);
      let offset = 0;
      for (const sentence of sentences) {
        offset = text.indexOf(sentence, offset);
        const masked = maskApplication(sentence, advert, isApplication ? 'discussed' : 'cued');
        const comparison = compareSentence(masked, context);
        for (const finding of runChecks(comparison)) {
          const [start, end] = [finding.start + offset, finding.end + offset];
          findings.push({ ...finding, text: text.slice(start, end), start, end });
        }
        for (const source of selectCitedSources(comparison)) sources.add(source);
        offset += sentence.length;
      }
      const citations = [...sources].flatMap(({ item, text }) => (item ? { item, text } : []));
      return { findings, citations };
    };
  };
}
