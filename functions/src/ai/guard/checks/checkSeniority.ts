import { findStatedWords, type Source } from '../sources';
import { LEADING_PART, RANK, SHARED_PART } from '../vocabulary/claims';
import { findRuns, splitClauses, type Word } from '../words';
import { createFinding, isUnstated, type Check, type ComparedWord, type Comparison } from './check';

function hasWord(words: readonly Word[], pattern: RegExp): boolean {
  return words.some(({ key }) => pattern.test(key));
}

/** Returns the sources that say most of `clause`, not counting `excludedWord`. */
function findClauseSources(
  clause: readonly Word[],
  excludedWord: Word,
  sources: readonly Source[],
): Source[] {
  const otherWords = clause.filter((word) => word !== excludedWord);
  const counts = sources.map((source) => findStatedWords(otherWords, source).length);
  return sources.filter((_, index) => counts[index] === Math.max(...counts));
}

/** Finds "led" or "senior" in a clause whose own source claims nothing of the sort. */
function findAddedRanks({ words, sources }: Comparison): ComparedWord[] {
  return splitClauses(words).flatMap((clause) =>
    clause.filter((word) => {
      if (!RANK.test(word.key) && !LEADING_PART.test(word.key)) return false;
      return !findClauseSources(clause, word, sources).some(
        (source) =>
          findStatedWords(words, source).includes(word) ||
          (!RANK.test(word.key) && !source.isHeading && hasWord(source.words, LEADING_PART)),
      );
    }),
  );
}

/** Finds the verb that replaces a source's "helped with", if the sentence has no such word left. */
function findLostQualifiers({ words, sources, isGerman }: Comparison): ComparedWord[] {
  if (hasWord(words, SHARED_PART)) return [];
  return sources
    .filter(({ isHeading }) => !isHeading)
    .flatMap((source) => splitClauses(source.words))
    .filter((clause) => hasWord(clause, SHARED_PART))
    .flatMap((clause) => {
      const sharedWork = findStatedWords(words, { words: clause });
      const [first] = sharedWork;
      if (!first || sharedWork.length < 2) return [];
      // The verb precedes its object, except in German, where it may also end the clause.
      const verbs = words.filter(
        (word) => isUnstated(word) && (isGerman || word.start < first.start),
      );
      return verbs.length > 0 ? verbs.slice(-3) : [first];
    });
}

/** Finds words that give the writer a larger part or a higher rank than the sources do. */
export const checkSeniority: Check = (comparison) => {
  const addedRanks = findAddedRanks(comparison);
  const words = new Set([...addedRanks, ...findLostQualifiers(comparison)]);
  return findRuns(comparison.words, (word) => words.has(word)).flatMap((run) =>
    createFinding(comparison, 'seniority', run),
  );
};
