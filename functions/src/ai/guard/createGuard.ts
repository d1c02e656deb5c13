import type { Evidence } from '@/types/evidence.types';
import type { Finding } from '@/types/guard.types';
import { splitSentences } from '@/utils/sentences';
import { createFinding, isUnstated } from './checks/check';
import type { Check, ComparedWord, Comparison } from './checks/check';
import { checkCourses } from './checks/checkCourses';
import { checkDates } from './checks/checkDates';
import { checkEmployers } from './checks/checkEmployers';
import { checkFigures } from './checks/checkFigures';
import { checkQualifications } from './checks/checkQualifications';
import { checkSeniority } from './checks/checkSeniority';
import {
  checkClauses,
  checkNamedJob,
  checkNames,
  checkOtherJobs,
  markNewWords,
} from './checks/checkWording';
import { compareSentence, type ScopeContext } from './compareSentence';
import { maskApplication } from './maskApplication';
import { countSharedFigures, createItemSources, createSentenceSources } from './sources';
import { findStatedWords, parseText, type Source } from './sources';
import { findRuns } from './words';

export interface Posting {
  title: string;
  employer: string;
  requirements?: readonly string[];
}

/** Where a text stands, which decides what it may rest on. */
export interface GuardScope {
  /**
   * `entry`: under one job or degree. `courses`: in the list of courses. `application`: in a letter
   * or a hint, which may speak of the advertiser and the role. `general`: anywhere else.
   */
  kind: Comparison['scopeKind'];
  /** For an entry: its job or degree first, then any other item that the user put under it. */
  evidenceIds?: readonly string[];
  /** What the user typed there. Text accepted from an earlier run must not be included. */
  ownTexts: readonly string[];
}

/** One statement of the evidence that a text rests on. */
export interface Citation {
  item: Evidence;
  text: string;
}

/** Returns the findings in text order. They never overlap. */
export type CheckText = (text: string) => { findings: Finding[]; citations: Citation[] };
export type Guard = (scope: GuardScope) => CheckText;

/** Where two findings overlap, that of the earlier check is kept. */
const CHECKS: Check[] = [
  checkEmployers,
  checkDates,
  checkQualifications,
  checkCourses,
  checkOtherJobs,
  checkNamedJob,
  checkFigures,
  checkSeniority,
  checkClauses,
  checkNames,
  markNewWords,
];

/** The checks take more than linear time, so a sentence of over 600 characters is checked in parts. */
const SENTENCE_PART = /.{1,600}(?: |$)|.{1,600}/gs;

function isInScope({ item }: Source, { kind, evidenceIds = [] }: GuardScope): boolean {
  if (kind === 'courses') return item?.kind === 'course' || item?.kind === 'education';
  if (kind !== 'entry') return true;
  const jobId = item?.kind === 'achievement' ? item.experienceId : undefined;
  return evidenceIds.some((id, index) => id === item?.id || (index === 0 && id === jobId));
}

/** Cuts out of each finding what earlier ones cover, and keeps the words that remain. */
function removeOverlaps(findings: readonly Finding[], { text, words }: Comparison): Finding[] {
  const kept: Finding[] = [];
  const isFree = (range: { start: number; end: number }): boolean =>
    kept.every(({ start, end }) => range.end <= start || end <= range.start);
  for (const finding of findings) {
    const isRemaining = (word: ComparedWord): boolean =>
      finding.start <= word.start && word.end <= finding.end && isUnstated(word) && isFree(word);
    const parts = isFree(finding)
      ? [finding]
      : findRuns(words, isRemaining).flatMap((run) => createFinding({ text }, finding.kind, run));
    kept.push(...parts);
  }
  return kept.sort((a, b) => a.start - b.start);
}

/** Omits an item that only shares a word or two with what the user's own wording already says. */
function selectCitedSources({ words, figures, sources }: Comparison): Source[] {
  const ownWords = sources.flatMap((source) => (source.item ? [] : findStatedWords(words, source)));
  return sources.filter((source) => {
    const statedWords = findStatedWords(words, source);
    return (
      statedWords.some((word) => !ownWords.includes(word)) ||
      statedWords.length * 2 > source.words.filter(({ isContent }) => isContent).length ||
      countSharedFigures({ figures }, source) > 0
    );
  });
}

/** Creates the guard, which compares each suggested sentence with the evidence that it rests on. */
export function createGuard(evidence: readonly Evidence[], advert: Posting): Guard {
  const career = evidence.flatMap(createItemSources);
  const posting = {
    employer: parseText(advert.employer),
    requirements: (advert.requirements ?? []).map(parseText),
  };

  return (scope) => {
    const isApplication = scope.kind === 'application';
    const mask = (text: string): string =>
      maskApplication(text, advert, isApplication ? 'discussed' : 'cued');
    // That the user writes about the advertiser is no evidence that they worked there.
    const ownSources = scope.ownTexts
      .flatMap(splitSentences)
      .flatMap((text) =>
        createSentenceSources(maskApplication(text, advert, isApplication ? 'all' : 'cued')),
      );
    const context: ScopeContext = {
      career,
      posting,
      candidates: [...career.filter((source) => isInScope(source, scope)), ...ownSources],
      entry: evidence.find(({ id }) => id === scope.evidenceIds?.[0]),
      scopeKind: scope.kind,
    };

    return (text) => {
      const findings: Finding[] = [];
      const sources = new Set<Source>();
      const sentences = splitSentences(text).flatMap((whole) => whole.match(SENTENCE_PART) ?? []);
      let offset = 0;
      for (const sentence of sentences) {
        offset = text.indexOf(sentence, offset);
        const comparison = compareSentence(mask(sentence), context);
        const allFindings = CHECKS.flatMap((check) => check(comparison));
        for (const { kind, start, end } of removeOverlaps(allFindings, comparison))
          findings.push(
            ...createFinding({ text }, kind, [{ start: start + offset, end: end + offset }]),
          );
        for (const source of selectCitedSources(comparison)) sources.add(source);
        offset += sentence.length;
      }
      const citations = [...sources].flatMap(({ item, text }) => (item ? { item, text } : []));
      return { findings, citations };
    };
  };
}
