import type { Application } from '../../types/application.types';
import type { Evidence } from '../../types/evidence.types';
import { compareText } from '../applications/compareText';
import { evidencePassages } from './evidencePassages';
import { keywordTermsOf, type Word } from './keywords';
import { phraseText } from './phrases';
import { wordSet } from './stopWords';
import { extractTerms, isHyphenatedToPrevious, isSpecificWord } from './terms';

export interface Gap {
  /** A word or a phrase, as a posting wrote it. */
  term: string;
  /** Each application that asks for it, with the first requirement that does. */
  askedBy: { application: Application; requirement: string }[];
}

/** A phrase that occurs in the requirements of open applications. */
interface RequestedPhrase extends Gap {
  wordCount: number;
  /** The stems of its specific words. It is a gap if the evidence lacks any of them. */
  stems: string[];
  /** Some requirement has it as a whole term, and not only as part of a longer one. */
  isWholeTerm: boolean;
  isAlwaysCapitalised: boolean;
}

const MAX_GAPS = 6;
const MAX_PHRASE_WORDS = 3;

/** Too ambiguous to be a gap alone, but valid in a phrase such as "responsive design". */
const AMBIGUOUS_WORDS = wordSet(`
  adobe amazon apache certificate certification code data delivery department design development
  google management microsoft ms oral organisational organizational power software technical uk
  verbal written`);

/** Returns each run of up to MAX_PHRASE_WORDS words of `term` that splits no hyphenated compound. */
function getSubphrases(requirement: string, term: Word[]): Word[][] {
  const isBoundary = (index: number): boolean => {
    const [previous, word] = [term[index - 1], term[index]];
    if (!previous || !word) return true;
    return previous.isKeyword && word.isKeyword && !isHyphenatedToPrevious(requirement, word);
  };
  const subphrases: Word[][] = [];
  for (let start = 0; start < term.length; start += 1) {
    const maxEnd = Math.min(term.length, start + MAX_PHRASE_WORDS);
    for (let end = start + 1; end <= maxEnd; end += 1) {
      if (isBoundary(start) && isBoundary(end)) subphrases.push(term.slice(start, end));
    }
  }
  return subphrases;
}

function addRequirement(
  phrasesByKey: Map<string, RequestedPhrase>,
  application: Application,
  requirement: string,
): void {
  const source = { application, requirement };
  for (const term of extractTerms(requirement)) {
    for (const words of getSubphrases(requirement, term)) {
      const key = words.map((word) => word.key).join(' ');
      if (AMBIGUOUS_WORDS.has(key)) continue;
      const phrase: RequestedPhrase = phrasesByKey.get(key) ?? {
        term: phraseText(requirement, words),
        askedBy: [],
        wordCount: words.length,
        stems: words.filter(isSpecificWord).map(({ stem }) => stem),
        isWholeTerm: false,
        isAlwaysCapitalised: true,
      };
      phrasesByKey.set(key, phrase);
      phrase.isWholeTerm ||= words.length === term.length;
      phrase.isAlwaysCapitalised &&= words.every(({ text }) => text !== text.toLowerCase());
      if (phrase.askedBy.at(-1)?.application !== application) phrase.askedBy.push(source);
    }
  }
}

/** Part of a term counts only if it recurs, as a phrase or as a name such as "Tableau". */
function isMeaningful({
  isWholeTerm,
  askedBy,
  wordCount,
  isAlwaysCapitalised,
}: RequestedPhrase): boolean {
  return isWholeTerm || (askedBy.length > 1 && (wordCount > 1 || isAlwaysCapitalised));
}

/** Returns the fraction of its first requirement that `term` makes up. */
function getProminence({ term, askedBy }: Gap): number {
  return term.length / (askedBy[0]?.requirement ?? term).length;
}

/** Returns the phrases that open applications ask for, sorted by application count, descending. */
export function indexRequestedPhrases(applications: readonly Application[]): RequestedPhrase[] {
  const phrasesByKey = new Map<string, RequestedPhrase>();
  // The store's order differs between sessions, and a gap is spelt as in its first application.
  const openApplications = applications
    .filter(({ status }) => status !== 'closed')
    .sort((first, second) => compareText(first.id, second.id));
  for (const application of openApplications) {
    for (const requirement of application.requirements)
      addRequirement(phrasesByKey, application, requirement);
  }
  return [...phrasesByKey.values()]
    .filter(isMeaningful)
    .sort(
      (first, second) =>
        second.askedBy.length - first.askedBy.length ||
        getProminence(second) - getProminence(first),
    );
}

function isSubset(subset: readonly string[], superset: readonly string[]): boolean {
  return subset.every((value) => superset.includes(value));
}

/**
 * Returns the most requested `phrases` that have a word missing from `evidence`. A phrase from a
 * single application is returned only if no gap is shared by two.
 */
export function findCommonGaps(
  phrases: readonly RequestedPhrase[],
  evidence: readonly Evidence[],
): Gap[] {
  const evidenceStems = new Set(
    evidencePassages(evidence).flatMap(({ text }) => keywordTermsOf(text).map(({ stem }) => stem)),
  );
  const reportedStemLists: string[][] = [];
  const gaps: Gap[] = [];
  for (const { term, askedBy, stems } of phrases) {
    const missingStems = stems.filter((stem) => !evidenceStems.has(stem));
    // "Tableau Server" adds nothing after "Tableau", nor "BI" after "Power BI".
    const isRedundant = reportedStemLists.some(
      (reported) => isSubset(reported, missingStems) || isSubset(missingStems, reported),
    );
    if (missingStems.length === 0 || isRedundant) continue;
    reportedStemLists.push(missingStems);
    gaps.push({ term, askedBy });
    if (gaps.length === MAX_GAPS) break;
  }
  const sharedGaps = gaps.filter(({ askedBy }) => askedBy.length > 1);
  return sharedGaps.length > 0 ? sharedGaps : gaps;
}
