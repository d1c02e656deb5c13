import { groupConsecutiveItems } from '@/utils/arrays';
import { findRuns, findStatedWords, getStatedShare, hasKey } from '../phrases';
import { hasWord, sharesWord, splitClauses } from '../phrases';
import { getJobId, isJob, selectSources } from '../sources';
import { OUTCOME } from '../vocabulary/claims';
import { isContent, isNew, isUnstated, type Word } from '../words';
import { createFinding, isInside, type Check, type Comparison } from './check';

/** This many new words in one clause are a new claim more often than a rewording. */
const NEW_CLAIM_WORD_COUNT = 2;
/** A sentence that loses this share of its source's words is no rewording of it. */
const MAX_LOST_SHARE = 0.8;

/** Finds a sentence that another job's item explains clearly better than this job's items do. */
export const checkOtherJobs: Check = (comparison) => {
  const { text, words, scopeKind, careerByStem, candidates } = comparison;
  const newWords = words.filter(isNew);
  if (scopeKind !== 'entry' || newWords.length < NEW_CLAIM_WORD_COUNT) return [];
  const sources = [...new Set(newWords.flatMap(({ stem }) => careerByStem.get(stem) ?? []))];
  const others = sources.filter((source) => !source.isHeading && !candidates.includes(source));
  const best = selectSources(comparison, others)[0]?.words ?? [];
  if (findStatedWords(newWords, best).length < NEW_CLAIM_WORD_COUNT) return [];
  const movedWords = getStatedShare(best, words) >= 0.5 ? findStatedWords(words, best) : [];
  return createFinding(text, 'otherJob', movedWords);
};

/** Finds a sentence of a letter that names one employer and states an achievement from another. */
export const checkNamedJob: Check = ({ text, words, scopeKind, sources, career }) => {
  const achievement = sources.find(({ item }) => item?.kind === 'achievement' && item.experienceId);
  if (scopeKind !== 'application' || !achievement) return [];
  const jobs = career.filter((job) => isJob(job) && getStatedShare(job.organisation, words) === 1);
  if (!jobs[0] || jobs.map(getJobId).includes(getJobId(achievement))) return [];
  return createFinding(text, 'otherJob', findStatedWords(words, jobs[0].organisation));
};

/** Whether the sentence adds at most `maxSurplus` more words to its best source than it replaces. */
function isRewording({ words, sources }: Comparison, maxSurplus = 0): boolean {
  const sourceWords = sources.find(({ isHeading }) => !isHeading)?.words.filter(isContent) ?? [];
  const lostCount = sourceWords.filter((word) => !sharesWord([word], words)).length;
  const surplus = words.filter(isNew).length - lostCount;
  return surplus <= maxSurplus && lostCount < sourceWords.length * MAX_LOST_SHARE;
}

/** Finds names, tools and the advert's own terms that the sources lack. */
export const checkNames: Check = (comparison) => {
  const { text, words, careerByStem, posting } = comparison;
  const isRequired = (word: Word): boolean =>
    word.start > 0 && posting.requirements.some((line) => findStatedWords([word], line.words)[0]);
  const isAdded = (word: Word): boolean =>
    word.isName ||
    !!careerByStem.get(word.stem)?.some(({ item }) => item?.kind === 'tool') ||
    (isRequired(word) && !isRewording(comparison));
  const runs = findRuns(words, isNew).filter((run) => run.some(isAdded));
  return runs.flatMap((run) => createFinding(text, 'skill', run));
};

function findAddedWords(clause: Word[], comparison: Comparison): Word[] {
  const claimWords = clause.filter((word) => word.isContent && !word.isGeneric);
  const newWords = claimWords.filter(isNew);
  if (!clause[0] || newWords.length === 0) return [];
  const hasFigure = clause.some((word) => isInside(word, comparison.figures));
  const isUnsourced = claimWords.every(isUnstated) && !hasFigure;
  const addedWords = isUnsourced ? claimWords : newWords;
  const [isAppended, hasOutcome] = [clause[0].start > 0, hasWord(addedWords, OUTCOME)];
  const sourceWords = comparison.sources[0]?.words ?? [];
  const addsClause = splitClauses(comparison.words).length > splitClauses(sourceWords).length;
  if (isRewording(comparison, 1) && !(isAppended && hasOutcome && !hasFigure))
    return isAppended && isUnsourced && (addsClause || newWords.length > 1) ? addedWords : [];
  // One new word is enough in an appended result, such as "improving morale".
  const isParticiple = clause[0].key.endsWith('ing') && isUnstated(clause[0]) && !hasFigure;
  const isResult =
    isAppended && (isParticiple || (newWords[0] === claimWords[0] && hasKey(newWords[0], OUTCOME)));
  const isMostlySourced = !hasOutcome && newWords.length * 2 <= claimWords.length;
  const minCount = NEW_CLAIM_WORD_COUNT + Number(isMostlySourced);
  return isUnsourced || isResult || newWords.length >= minCount ? addedWords : [];
}

/** Finds clauses and list items that add a result or a duty. */
export const checkClauses: Check = (comparison) =>
  splitClauses(comparison.words).flatMap((clause) => {
    const addedWords = findAddedWords(clause, comparison);
    const kind = hasWord(addedWords, OUTCOME) ? 'outcome' : 'claim';
    // A finding does not span words that the source has.
    return groupConsecutiveItems(clause, (word) => word.isContent && !isUnstated(word))
      .map((group) => group.filter((word) => addedWords.includes(word)))
      .flatMap((group) => createFinding(comparison.text, kind, group));
  });
