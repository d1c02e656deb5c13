import type { Evidence } from '@/types/evidence.types';
import type { Finding } from '@/types/guard.types';
import { createFinding, isUnstated } from './checks/check';
import type { Check, ComparedWord, Comparison } from './checks/check';
import { checkDates, findDates } from './checks/checkDates';
import { checkEmployers } from './checks/checkEmployers';
import { checkFigures } from './checks/checkFigures';
import { checkQualifications } from './checks/checkQualifications';
import { checkSeniority } from './checks/checkSeniority';
import { checkClauses, checkNames, checkOtherJobs, markNewWords } from './checks/checkWording';
import { createItemSources, createSentenceSources, findStatedWords } from './sources';
import { hasRelatedWord, parseText, selectSources, type ParsedText, type Source } from './sources';
import { GENERIC_WORD, GERMAN_WORD, NON_GERMAN_WORD } from './vocabulary/grammar';
import { findRuns, isAcronym, isCapitalised, isEnglishWord, type Word } from './words';

export interface Posting {
  title: string;
  employer: string;
  requirements?: readonly string[];
}

/** Where a sentence stands, which decides what it may rest on. */
export interface GuardScope {
  /** The kind of its section. Any kind but `job`, `education` and `courses` may rest on all evidence. */
  kind: string;
  /** The job or degree that the section describes. */
  evidenceId?: string;
  /** What the user wrote there. Text accepted from an earlier run must not be included. */
  ownTexts: readonly string[];
}

export interface SentenceResult {
  /** In text order, and never overlapping. */
  findings: Finding[];
  /** The evidence that the sentence rests on, best first. */
  items: Evidence[];
}

export type CheckSentence = (text: string) => SentenceResult;
export type Guard = (scope: GuardScope) => CheckSentence;

/** Where two findings overlap, that of the earlier check is kept. */
const CHECKS: Check[] = [
  checkEmployers,
  checkDates,
  checkQualifications,
  checkOtherJobs,
  checkFigures,
  checkSeniority,
  checkClauses,
  checkNames,
  markNewWords,
];

function isInScope({ item }: Source, { kind, evidenceId }: GuardScope): boolean {
  if (kind === 'courses') return item?.kind === 'course';
  if (kind === 'education' && !evidenceId) return item?.kind === 'education';
  if (kind !== 'job' && kind !== 'education') return true;
  const ownerId = item?.kind === 'achievement' ? item.experienceId : item?.id;
  return evidenceId !== undefined && ownerId === evidenceId;
}

function isGermanText(texts: readonly ParsedText[]): boolean {
  const countWords = (pattern: RegExp): number =>
    texts.flatMap(({ words }) => words).filter(({ key }) => pattern.test(key)).length;
  return countWords(GERMAN_WORD) > countWords(NON_GERMAN_WORD);
}

/** An initial capital proves nothing at the start of a sentence, or in German. */
function isSpeltAsName(word: Word, { words }: ParsedText, isGerman: boolean): boolean {
  if (isAcronym(word) || /.[\p{Lu}\d+#]/u.test(word.text)) return true;
  return isCapitalised(word) && word !== words[0] && (!isGerman || isEnglishWord(word));
}

function compareWords(
  sentence: ParsedText,
  { sources, candidates, job, isGerman }: Omit<Comparison, keyof ParsedText>,
): ComparedWord[] {
  const findStatedIn = (texts: readonly Source[]): Set<Word> =>
    new Set(texts.flatMap((source) => findStatedWords(sentence.words, source)));
  const statedWords = findStatedIn(sources);
  // Under a job, only its title and description are context for every line.
  const contextWords = findStatedIn(candidates.filter(({ item }) => !job || item === job));
  const dates = findDates(sentence.text);

  return sentence.words.map((word) => {
    const isName = word.isContent && isSpeltAsName(word, sentence, isGerman);
    const isInDate = dates.some(({ start, end }) => start <= word.start && word.start < end);
    if (!word.isContent || isInDate || statedWords.has(word))
      return {
        ...word,
        isName: isName && !isInDate,
        isContent: word.isContent && !isInDate,
        support: 'stated',
      };
    const isRelated =
      contextWords.has(word) ||
      (!isName && GENERIC_WORD.test(word.key)) ||
      sources.some((source) => hasRelatedWord(word, source));
    return { ...word, isName, support: isRelated ? 'related' : 'new' };
  });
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

/** Creates the guard, which compares each suggested sentence with the evidence that it rests on. */
export function createGuard(evidence: readonly Evidence[], advert: Posting): Guard {
  const career = evidence.flatMap(createItemSources);
  const posting = {
    employer: parseText(advert.employer),
    requirements: (advert.requirements ?? []).map(parseText),
  };

  return (scope) => {
    const ownSources = scope.ownTexts.flatMap((text) => createSentenceSources(text));
    const candidates = [...career.filter((source) => isInScope(source, scope)), ...ownSources];
    const job = evidence
      .filter((item) => item.kind === 'experience')
      .find(({ id }) => id === scope.evidenceId);
    const listsQualifications = scope.kind === 'courses';

    return (text) => {
      const sentence = parseText(text);
      const sources = selectSources(sentence, candidates);
      const isGerman = isGermanText([sentence, ...sources, ...ownSources]);
      const context = { sources, candidates, career, job, listsQualifications, isGerman, posting };
      const comparison = { ...sentence, ...context, words: compareWords(sentence, context) };
      return {
        findings: removeOverlaps(
          CHECKS.flatMap((check) => check(comparison)),
          comparison,
        ),
        items: [...new Set(sources.flatMap(({ item }) => item ?? []))],
      };
    };
  };
}
