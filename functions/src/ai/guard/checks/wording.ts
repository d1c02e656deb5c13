import type { Sentence } from '../compareSentence';
import { hasStatedWord, sharesWord } from '../matching';
import { findRuns, hasKey, hasWord, isInRanges, splitClauses } from '../phrases';
import { isStatement, isTool, lookUpSources } from '../sources';
import { OUTCOME } from '../vocabulary/claims';
import { isContent, isNew, isUnstated, type Word } from '../words';

const MAX_LOST_SHARE = 0.8;

/** Whether the sentence adds at most `maxSurplus` more words to its best source than it replaces. */
function isRewording({ words, sources }: Sentence, maxSurplus: number): boolean {
  const sourceWords = sources.find(isStatement)?.words.filter(isContent) ?? [];
  const lostCount = sourceWords.filter((word) => !sharesWord([word], words)).length;
  const surplus = words.filter(isNew).length - lostCount;
  return surplus <= maxSurplus && lostCount < sourceWords.length * MAX_LOST_SHARE;
}

const hasExtraClause = ({ words, sources }: Sentence): boolean =>
  splitClauses(words).length > splitClauses(sources[0]?.words ?? []).length;

function findAddedWords(clause: Word[], sentence: Sentence): Word[] {
  const claimWords = clause.filter((word) => word.isContent && !word.isGeneric);
  const newWords = claimWords.filter(isNew);
  if (newWords.length === 0) return [];
  const hasFigure = clause.some((word) => isInRanges(word, sentence.figures));
  const isUnsourced = claimWords.every(isUnstated) && !hasFigure;
  const isAppended = clause[0] !== sentence.words[0];
  if (isUnsourced && sentence.sources.length === 0) return claimWords;
  const isAddition = isAppended && (newWords.length > 1 || hasExtraClause(sentence));
  if (isUnsourced && isAddition) return claimWords;
  if (isRewording(sentence, 1)) return [];
  // One new word is enough in an appended result, such as "improving morale".
  if (isAppended && hasKey(newWords[0], OUTCOME)) return newWords;
  const isMostlyNew = newWords.length > claimWords.length / 2;
  return newWords.length >= (isMostlyNew ? 2 : 3) ? newWords : [];
}

/** Returns the added words of each clause, in runs that span no word that a source has. */
function findAddedRuns(sentence: Sentence): Word[][][] {
  return splitClauses(sentence.words).map((clause) => {
    const addedWords = findAddedWords(clause, sentence);
    const runs = findRuns(clause, (word) => !word.isContent || isUnstated(word));
    return runs.map((run) => run.filter((word) => addedWords.includes(word)));
  });
}

export const findAddedClaims = (sentence: Sentence): Word[][] => findAddedRuns(sentence).flat();

export const findAddedOutcomes = (sentence: Sentence): Word[][] =>
  findAddedRuns(sentence).flatMap((runs) => (hasWord(runs.flat(), OUTCOME) ? runs : []));

export function findAddedSkills(sentence: Sentence): Word[][] {
  const { words, careerByStem, requirements } = sentence;
  const isRequired = (word: Word): boolean =>
    word.start > 0 && requirements.some((line) => hasStatedWord([word], line.words));
  return findRuns(words, isNew).filter(
    (run) =>
      run.some(({ isName }) => isName) ||
      lookUpSources(run, careerByStem).some(isTool) ||
      (run.some(isRequired) && !isRewording(sentence, 0)),
  );
}
