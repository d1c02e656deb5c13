import { findStatedWords, selectSources } from '../sources';
import { OUTCOME } from '../vocabulary/claims';
import { GENERIC_WORD } from '../vocabulary/grammar';
import { findRuns, isSameWord, splitClauses } from '../words';
import { createFinding, isNew, isUnstated, type Check, type ComparedWord } from './check';

/** This many new words in one clause are a new claim more often than a rewording. */
const NEW_CLAIM_WORD_COUNT = 2;

/** Finds a sentence that another job's item explains clearly better than this job's items do. */
export const checkOtherJobs: Check = (comparison) => {
  const { job, words, career, candidates } = comparison;
  if (!job) return [];
  const otherSources = career.filter((source) => !source.isHeading && !candidates.includes(source));
  const [best] = selectSources(comparison, otherSources);
  const borrowedWords = best ? findStatedWords(words, best) : [];
  const isMoved =
    borrowedWords.filter(isNew).length >= 2 &&
    borrowedWords.length * 2 >= (best?.words.filter(({ isContent }) => isContent).length ?? 0);
  return isMoved ? createFinding(comparison, 'otherJob', borrowedWords) : [];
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

/** Finds clauses and list items that add a result or a duty. */
export const checkClauses: Check = (comparison) =>
  splitClauses(comparison.words).flatMap((clause, index) => {
    const claimWords = clause.filter((word) => word.isContent && !GENERIC_WORD.test(word.key));
    const newWords = claimWords.filter(isNew);
    const outcome = claimWords.find(
      (word) =>
        OUTCOME.test(word.key) &&
        isUnstated(word) &&
        (isNew(word) || (index > 0 && newWords.length > 0)),
    );
    const isAdded =
      newWords.length >= NEW_CLAIM_WORD_COUNT ||
      (newWords.length > 0 && claimWords.every(isUnstated));
    if (!outcome && !isAdded) return [];
    const addedWords = claimWords.filter(
      (word) => isNew(word) || word === outcome || claimWords.every(isUnstated),
    );
    return createFinding(comparison, outcome ? 'outcome' : 'claim', addedWords);
  });

export const markNewWords: Check = (comparison) =>
  findRuns(comparison.words, isUnstated).flatMap((run) => createFinding(comparison, 'word', run));
