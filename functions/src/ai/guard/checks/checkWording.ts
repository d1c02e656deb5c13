import { findPhrase } from '@/domain/cv/phrases';
import { groupConsecutiveItems } from '@/utils/arrays';
import { findStatedWords, hasRelatedWord, selectSources } from '../sources';
import { OUTCOME } from '../vocabulary/claims';
import { GENERIC_WORD } from '../vocabulary/grammar';
import { findRuns, isSameWord, splitClauses } from '../words';
import {
  createFinding,
  isNew,
  isUnstated,
  type Check,
  type ComparedWord,
  type Comparison,
} from './check';

/** This many new words in one clause are a new claim more often than a rewording. */
const NEW_CLAIM_WORD_COUNT = 2;

/** Finds a sentence that another job's item explains clearly better than this job's items do. */
export const checkOtherJobs: Check = (comparison) => {
  const { scopeKind, words, career, candidates } = comparison;
  if (scopeKind !== 'entry' || words.filter(isNew).length < NEW_CLAIM_WORD_COUNT) return [];
  const otherSources = career.filter((source) => !source.isHeading && !candidates.includes(source));
  const [best] = selectSources(comparison, otherSources);
  const borrowedWords = best ? findStatedWords(words, best) : [];
  const isMoved =
    borrowedWords.filter(isNew).length >= NEW_CLAIM_WORD_COUNT &&
    borrowedWords.length * 2 >= (best?.words.filter(({ isContent }) => isContent).length ?? 0);
  return isMoved ? createFinding(comparison, 'otherJob', borrowedWords) : [];
};

/** Finds a sentence of a letter that names one employer and states an achievement from another. */
export const checkNamedJob: Check = (comparison) => {
  const { scopeKind, text, sources, career } = comparison;
  if (scopeKind !== 'application') return [];
  const jobs = career.map(({ item }) => item).filter((item) => item?.kind === 'experience');
  const achievement = sources.map(({ item }) => item).find((item) => item?.kind === 'achievement');
  const actualJob = jobs.find(({ id }) => id === achievement?.experienceId);
  const namedJob = jobs.find(({ employer }) => findPhrase(text, employer) >= 0);
  if (!actualJob || !namedJob || findPhrase(text, actualJob.employer) >= 0) return [];
  const start = findPhrase(text, namedJob.employer);
  return createFinding(comparison, 'otherJob', [{ start, end: start + namedJob.employer.length }]);
};

/** Finds names, tools and the advert's own terms that the sources lack. */
export const checkNames: Check = (comparison) => {
  const { words, career, posting } = comparison;
  const toolWords = career.flatMap((source) => (source.item?.kind === 'tool' ? source.words : []));
  const requiredWords = posting.requirements.flatMap((requirement) => requirement.words);
  const isAddedName = (word: ComparedWord): boolean =>
    isNew(word) &&
    (word.isName ||
      toolWords.some(({ key }) => key === word.key) ||
      (word.start > 0 && requiredWords.some((other) => isSameWord(word, other))));
  return findRuns(words, isNew)
    .filter((run) => run.some(isAddedName))
    .flatMap((run) => createFinding(comparison, 'skill', run));
};

/** Whether the sentence replaces at least as many words of its best source as it adds. */
function isSubstitution({ words, sources }: Comparison): boolean {
  const sourceWords = sources.find(({ isHeading }) => !isHeading)?.words ?? [];
  const keptWords = findStatedWords(sourceWords, { words });
  const lostWords = sourceWords.filter(
    (word) => word.isContent && !keptWords.includes(word) && !hasRelatedWord(word, { words }),
  );
  return lostWords.length >= words.filter(isNew).length && lostWords.length <= keptWords.length;
}

/** Finds clauses and list items that add a result or a duty. */
export const checkClauses: Check = (comparison) => {
  const substitutesWords = isSubstitution(comparison);
  return splitClauses(comparison.words).flatMap((clause, index) => {
    const claimWords = clause.filter((word) => word.isContent && !GENERIC_WORD.test(word.key));
    const newWords = claimWords.filter(isNew);
    const hasFigure = comparison.figures.some((figure) =>
      clause.some(({ end }) => figure.start < end && end <= figure.end),
    );
    const isUnsourced = newWords.length > 0 && claimWords.every(isUnstated) && !hasFigure;
    const addedWords = isUnsourced ? claimWords : newWords;
    const outcome = addedWords.find(({ key }) => OUTCOME.test(key));
    const startsWithOutcome = outcome !== undefined && outcome === claimWords[0] && index > 0;
    const [first] = clause;
    const isAddedParticiple =
      index > 0 && first?.key.endsWith('ing') && isUnstated(first) && !hasFigure;
    const isMostlySourced = !outcome && newWords.length * 2 <= claimWords.length;
    const minNewWordCount = NEW_CLAIM_WORD_COUNT + Number(substitutesWords || isMostlySourced);
    const isAdded =
      isUnsourced ||
      startsWithOutcome ||
      newWords.length >= (isAddedParticiple ? 1 : minNewWordCount);
    if (!isAdded) return [];
    const kind = outcome ? 'outcome' : 'claim';
    // A finding does not span words that the source has.
    return groupConsecutiveItems(clause, (word) => word.isContent && !isUnstated(word)).flatMap(
      (group) =>
        createFinding(
          comparison,
          kind,
          group.filter((word) => addedWords.includes(word)),
        ),
    );
  });
};

export const markNewWords: Check = (comparison) =>
  findRuns(comparison.words, isUnstated).flatMap((run) => createFinding(comparison, 'word', run));
