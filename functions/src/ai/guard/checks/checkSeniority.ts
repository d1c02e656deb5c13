import { findStatedWords, type Source } from '../sources';
import { JUNIOR_RANK, LEADING_PART, RANK, RESPONSIBILITY, SHARED_PART } from '../vocabulary/claims';
import { findRuns, splitClauses, splitWords, type Word } from '../words';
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

/** Whether `source` has `word` directly beside one of its `neighbours`. */
function hasWordPair({ words }: Source, word: Word, neighbours: readonly Word[]): boolean {
  return words.some((_, index) => {
    const statedWords = findStatedWords(neighbours, { words: words.slice(index, index + 2) });
    return statedWords.length > 1 && statedWords.includes(word);
  });
}

/** Finds "led" or "senior" in a clause whose own source claims nothing of the sort. */
function findAddedRanks({ text, words, sources, entry }: Comparison): ComparedWord[] {
  const titleWords = splitWords(entry?.kind === 'experience' ? entry.title : '');
  const title = { words: hasWord(titleWords, JUNIOR_RANK) ? [] : titleWords };
  return splitClauses(words).flatMap((clause) =>
    clause.filter((word) => {
      if (!RANK.test(word.key) && !LEADING_PART.test(word.key)) return false;
      // "Led to" states a result, and "the manager" is someone else.
      const hasOtherSense =
        /^(?:led|leading) to\b/.test(text.slice(word.start)) ||
        /\b(?:for|with|to) the (?:\w+ )?$/.test(text.slice(0, word.start));
      if (
        hasOtherSense ||
        RESPONSIBILITY.test(word.key) ||
        findStatedWords([word], title).length > 0
      )
        return false;
      // "Marketing manager" and "running email" may each come from another source.
      const index = clause.indexOf(word);
      const neighbours = clause.slice(Math.max(index - 1, 0), index + 2);
      if (sources.some((source) => hasWordPair(source, word, neighbours))) return false;
      return !findClauseSources(clause, word, sources).some(
        (source) =>
          findStatedWords(words, source).includes(word) ||
          (!RANK.test(word.key) && !source.isHeading && hasWord(source.words, LEADING_PART)),
      );
    }),
  );
}

/** Counts the words that share the work with others, such as "helped" and "worked with". */
function countQualifiers(words: readonly Word[]): number {
  return words.filter(
    ({ key }, index) =>
      SHARED_PART.test(key) ||
      (/^work/.test(key) && /^(?:with|alongside|closely)$/.test(words[index + 1]?.key ?? '')),
  ).length;
}

/** Finds the verb that replaces a source's "helped with". */
function findLostQualifiers({ words, sources, language }: Comparison): ComparedWord[] {
  return (
    sources
      .filter(({ isHeading }) => !isHeading)
      .flatMap((source) => splitClauses(source.words))
      // In "nurse working with children", the job title is not work that is shared.
      .map((clause) =>
        clause.slice(
          Math.max(
            clause.findIndex(({ key }) => key === 'working'),
            0,
          ),
        ),
      )
      .filter((clause) => countQualifiers(clause) > countQualifiers(words))
      .flatMap((clause) => {
        const sharedWork = findStatedWords(words, { words: clause });
        const [first] = sharedWork;
        if (!first || sharedWork.length < 2 || sharedWork.every(({ isName }) => isName)) return [];
        // The verb precedes its object, except in German, where it may also end the clause.
        const verbs = words.filter(
          (word) => isUnstated(word) && (language === 'de' || word.start < first.start),
        );
        return verbs.length > 0 ? verbs.slice(-3) : [first];
      })
  );
}

/** Finds a job title that opens the sentence without its "Assistant" or "Junior". */
function findShortenedTitle({ words, career }: Comparison): ComparedWord[] {
  const titles = career.flatMap(({ item, isHeading }) =>
    isHeading && item?.kind === 'experience' ? [splitWords(item.title)] : [],
  );
  const opensSentence = (title: readonly Word[]): boolean =>
    title.every(({ key }, index) => key === words[index]?.key);
  if (titles.some(opensSentence)) return [];
  const title = titles.find(
    ([rank, ...rest]) =>
      rank && JUNIOR_RANK.test(rank.key) && hasWord(rest, RANK) && opensSentence(rest),
  );
  return title ? words.slice(0, title.length - 1) : [];
}

/** Finds words that give the writer a larger part or a higher rank than the sources do. */
export const checkSeniority: Check = (comparison) => {
  const addedRanks = findAddedRanks(comparison);
  const words = new Set([
    ...addedRanks,
    ...findLostQualifiers(comparison),
    ...findShortenedTitle(comparison),
  ]);
  return findRuns(comparison.words, (word) => words.has(word)).flatMap((run) =>
    createFinding(comparison, 'seniority', run),
  );
};
