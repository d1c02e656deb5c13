import type { Evidence } from '@/types/evidence.types';
import type { Finding } from '@/types/guard.types';
import { splitSentences } from '@/utils/sentences';
import { createFinding, isUnstated } from './checks/check';
import type { Check, ComparedWord, Comparison } from './checks/check';
import { checkDates, findDates } from './checks/checkDates';
import { checkEmployers } from './checks/checkEmployers';
import { checkFigures } from './checks/checkFigures';
import { checkQualifications } from './checks/checkQualifications';
import { checkSeniority } from './checks/checkSeniority';
import { checkClauses, checkNames, checkOtherJobs, markNewWords } from './checks/checkWording';
import { maskApplication } from './maskApplication';
import { createItemSources, createSentenceSources, findStatedWords } from './sources';
import { hasRelatedWord, parseText, selectSources, type ParsedText, type Source } from './sources';
import { GENERIC_WORD, LANGUAGE_WORDS, type GuardLanguage } from './vocabulary/grammar';
import {
  AWARD_CLASSES,
  CREDENTIAL_WORD,
  DEGREE_WORD,
  OPTIONAL_NAME_PART,
} from './vocabulary/records';
import { findRuns, isCapitalised, isEnglishWord, type Word } from './words';

export interface Posting {
  title: string;
  employer: string;
  requirements?: readonly string[];
}

/** Where a text stands, which decides what it may rest on. */
export interface GuardScope {
  /**
   * `entry`: under one job or degree. `courses`: in the list of courses. `application`: in a letter or a hint, which may
   * name the advertiser and the role as what is applied for. `general`: anywhere else.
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

type ScopeContext = Omit<Comparison, keyof ParsedText | 'sources' | 'language'>;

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

/** Words that claim nothing, or whose claim `checkEmployers` or `checkQualifications` verifies. */
const NO_CLAIM_WORDS = [
  GENERIC_WORD,
  OPTIONAL_NAME_PART,
  DEGREE_WORD,
  CREDENTIAL_WORD,
  ...AWARD_CLASSES,
];

/** In detecting a sentence's language, its whole context counts as this many words. */
const CONTEXT_WEIGHT = 5;

/** The checks take more than linear time, so a sentence of over 600 characters is checked in parts. */
const SENTENCE_PART = /.{1,600}(?: |$)|.{1,600}/gs;

function isInScope({ item }: Source, { kind, evidenceIds = [] }: GuardScope): boolean {
  if (kind === 'courses') return item?.kind === 'course' || item?.kind === 'education';
  if (kind !== 'entry') return true;
  const jobId = item?.kind === 'achievement' ? item.experienceId : undefined;
  return evidenceIds.some((id, index) => id === item?.id || (index === 0 && id === jobId));
}

/** A short sentence may have no telling word, so its context counts too, though for little. */
function detectLanguage(sentence: ParsedText, context: readonly ParsedText[]): GuardLanguage {
  const contextWords = context.flatMap(({ words }) => words);
  const getScore = (language: GuardLanguage): number => {
    const countWords = (words: readonly Word[]): number =>
      words.filter(({ key }) => LANGUAGE_WORDS[language].test(key)).length;
    return (
      countWords(sentence.words) +
      (CONTEXT_WEIGHT * countWords(contextWords)) / (contextWords.length + 1)
    );
  };
  const languages: GuardLanguage[] = ['en', 'de', 'other'];
  return languages.reduce((best, next) => (getScore(next) > getScore(best) ? next : best));
}

/** An initial capital proves little at the start of a sentence, or in German. */
function isSpeltAsName(word: Word, { words }: ParsedText, language: GuardLanguage): boolean {
  if (/.[\p{Lu}\d+#]/u.test(word.text)) return true;
  if (!isCapitalised(word)) return false;
  if (word === words[0])
    return language === 'en' && !isEnglishWord(word) && !/(?:ed|ing)$/.test(word.key);
  return language !== 'de' || isEnglishWord(word);
}

function compareWords(
  sentence: ParsedText,
  { sources, candidates, entry, language }: Omit<Comparison, keyof ParsedText>,
): ComparedWord[] {
  const findStatedIn = (texts: readonly Source[]): Set<Word> =>
    new Set(texts.flatMap((source) => findStatedWords(sentence.words, source)));
  const statedWords = findStatedIn(sources);
  // Under a job, only its title and description are context for every line.
  const contextWords = findStatedIn(candidates.filter(({ item }) => !entry || item === entry));
  const dates = findDates(sentence.text);

  return sentence.words.map((word) => {
    const isName = word.isContent && isSpeltAsName(word, sentence, language);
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
      NO_CLAIM_WORDS.some((pattern) => pattern.test(word.key)) ||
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

function compareSentence(text: string, scopeContext: ScopeContext): Comparison {
  const sentence = parseText(text);
  const evidenceSources = scopeContext.candidates.filter(({ item }) => item);
  const ownSources = scopeContext.candidates.filter(({ item }) => !item);
  // Selected apart, so that the user's own copy of an achievement does not displace the item itself.
  const sources = [evidenceSources, ownSources].flatMap((group) => selectSources(sentence, group));
  const language = detectLanguage(sentence, [...sources, ...ownSources]);
  const context = { ...scopeContext, sources, language };
  return { ...sentence, ...context, words: compareWords(sentence, context) };
}

/** Creates the guard, which compares each suggested sentence with the evidence that it rests on. */
export function createGuard(evidence: readonly Evidence[], advert: Posting): Guard {
  const career = evidence.flatMap(createItemSources);
  const posting = {
    employer: parseText(advert.employer),
    requirements: (advert.requirements ?? []).map(parseText),
  };

  return (scope) => {
    const mask = (text: string): string =>
      maskApplication(text, advert, scope.kind === 'application');
    const ownSources = scope.ownTexts
      .flatMap(splitSentences)
      .flatMap((text) => createSentenceSources(mask(text)));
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
      let offset = 0;
      for (const sentence of splitSentences(text).flatMap(
        (whole) => whole.match(SENTENCE_PART) ?? [],
      )) {
        offset = text.indexOf(sentence, offset);
        const comparison = compareSentence(mask(sentence), context);
        const allFindings = CHECKS.flatMap((check) => check(comparison));
        for (const { kind, start, end } of removeOverlaps(allFindings, comparison))
          findings.push(
            ...createFinding({ text }, kind, [{ start: start + offset, end: end + offset }]),
          );
        for (const source of comparison.sources) sources.add(source);
        offset += sentence.length;
      }
      const citations = [...sources].flatMap(({ item, text }) => (item ? { item, text } : []));
      return { findings, citations };
    };
  };
}
