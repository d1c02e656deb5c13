import type { Application } from '../../types/application.types';
import type { Evidence } from '../../types/evidence.types';
import type { FitAnswers, RequirementAnswer } from '../../types/fit.types';
import { memoizeByText } from '../../utils/memoize';
import { appendToList } from '../../utils/multimap';
import { compareText } from '../../utils/text';
import { findAnswer, getAnswerState, listDecidedItems } from './answers';
import { getEvidenceSearch, type EvidenceSearch } from './evidenceSearch';
import { BROAD_WORDS, isSpecificWord } from './generalWords';
import type { Word } from './keywords';
import { findMissingTerms } from './missingTerms';
import { getPhraseText } from './phrases';
import { rankEvidence } from './related/rankEvidence';
import { extractTerms, isHyphenatedToPrevious } from './terms';

export interface GapSource {
  application: Application;
  requirement: string;
  /** The user answered that this requirement is a real gap. */
  isMarked: boolean;
  answer: RequirementAnswer | undefined;
}

export interface Gap {
  /** A word or a phrase, as a posting wrote it. */
  term: string;
  /** Each application that asks for it, with the first requirement that does. */
  askedBy: GapSource[];
}

/** A name under which a term can be counted: the whole term, or a part that others may share. */
interface GapName {
  key: string;
  text: string;
}

/** The names of one term, the whole term first. */
type TermNames = [GapName, ...GapName[]];

const MAX_PART_WORDS = 3;
const MAX_GAP_SUGGESTIONS = 3;

/** Returns the shorter runs of `term` that split no hyphenated compound, the longest first. */
function listParts(requirement: string, term: readonly Word[]): Word[][] {
  const isBoundary = (index: number): boolean => {
    const [previous, word] = [term[index - 1], term[index]];
    if (!previous || !word) return true;
    return previous.isKeyword && word.isKeyword && !isHyphenatedToPrevious(requirement, word);
  };
  const parts: Word[][] = [];
  for (let length = Math.min(term.length - 1, MAX_PART_WORDS); length > 0; length -= 1) {
    for (let start = 0; start + length <= term.length; start += 1) {
      if (isBoundary(start) && isBoundary(start + length))
        parts.push(term.slice(start, start + length));
    }
  }
  return parts;
}

/** Returns the terms that the requirement's row lacks. A row without evidence lacks them all. */
function listGapTerms({ matcher, index }: EvidenceSearch, requirement: string): TermNames[] {
  const toName = (words: readonly Word[]): GapName => ({
    key: words.map(({ stem }) => stem).join(' '),
    text: getPhraseText(requirement, words),
  });
  const isMissing = (word: Word): boolean =>
    isSpecificWord(word) && !BROAD_WORDS.has(word.key) && !index.postings.has(word.stem);
  // One word of a term stands for it only if it is a name, such as "Tableau".
  const isMeaningful = (part: readonly Word[]): boolean =>
    part.some(isMissing) &&
    (part.length > 1 || part.some(({ text }) => text !== text.toLowerCase()));

  const terms =
    matcher.getCoverage(requirement) === 'none'
      ? extractTerms(requirement)
      : findMissingTerms(index, requirement);
  return terms.map((term) => [
    toName(term),
    ...listParts(requirement, term).filter(isMeaningful).map(toName),
  ]);
}

/** Returns the requirements of open applications that have no answer, or are marked as gaps. */
function listSources(
  applications: readonly Application[],
  { itemsById }: EvidenceSearch,
  answerRecords: readonly FitAnswers[],
): GapSource[] {
  const recordsById = new Map(answerRecords.map((record) => [record.id, record]));
  // The store's order differs between sessions, and a gap is spelt as in its first application.
  const openApplications = applications
    .filter(({ status }) => status !== 'closed')
    .sort((first, second) => compareText(first.id, second.id));
  const sources: GapSource[] = [];
  for (const application of openApplications) {
    for (const requirement of application.requirements) {
      const answer = findAnswer(recordsById.get(application.id), requirement);
      const state = answer && getAnswerState(answer, itemsById);
      if (!state || state === 'gap')
        sources.push({ application, requirement, answer, isMarked: state === 'gap' });
    }
  }
  return sources;
}

export function isMarkedGap({ askedBy }: Gap): boolean {
  return askedBy.some(({ isMarked }) => isMarked);
}

/** Returns every gap of the open applications: the most requested first, then those marked as gaps. */
export function findCommonGaps(
  applications: readonly Application[],
  evidence: readonly Evidence[],
  answerRecords: readonly FitAnswers[],
): Gap[] {
  const search = getEvidenceSearch(evidence);
  const getGapTerms = memoizeByText((requirement) => listGapTerms(search, requirement));
  const mentions: { source: GapSource; names: TermNames }[] = [];
  const applicationsByKey = new Map<string, Application[]>();
  for (const source of listSources(applications, search, answerRecords)) {
    const { application, requirement, isMarked } = source;
    const terms = getGapTerms(requirement);
    const wholeRequirement: TermNames = [{ key: requirement, text: requirement }];
    for (const names of isMarked && terms.length === 0 ? [wholeRequirement] : terms) {
      mentions.push({ source, names });
      for (const { key } of names) appendToList(applicationsByKey, key, application);
    }
  }

  const countApplications = ({ key }: GapName): number => applicationsByKey.get(key)?.length ?? 0;
  const gapsByKey = new Map<string, Gap>();
  for (const { source, names } of mentions) {
    const { key, text } = names.reduce((best, name) =>
      countApplications(name) > countApplications(best) ? name : best,
    );
    const gap = gapsByKey.get(key) ?? { term: text, askedBy: [] };
    gapsByKey.set(key, gap);
    if (gap.askedBy.at(-1)?.application !== source.application) gap.askedBy.push(source);
  }
  return [...gapsByKey.values()].sort(
    (first, second) =>
      second.askedBy.length - first.askedBy.length ||
      Number(isMarkedGap(second)) - Number(isMarkedGap(first)),
  );
}

/** Returns the items that may show a gap's term in other words, less any that the user dismissed. */
export function findGapSuggestions(
  { term, askedBy }: Gap,
  evidence: readonly Evidence[],
): Evidence[] {
  const { index, itemsById } = getEvidenceSearch(evidence);
  const dismissed = askedBy.flatMap(({ answer }) =>
    listDecidedItems(answer, 'dismissed', itemsById),
  );
  return rankEvidence(index, term)
    .filter(({ item, isStrong }) => isStrong && !dismissed.includes(item))
    .slice(0, MAX_GAP_SUGGESTIONS)
    .map(({ item }) => item);
}
