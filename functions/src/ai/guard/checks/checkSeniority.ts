import { findRuns, findStatedWords, getStatedShare, hasKey, hasWord } from '../phrases';
import { joinKeys, readAfter, sharesWord, splitClauses } from '../phrases';
import { isJob } from '../sources';
import * as claims from '../vocabulary/claims';
import { isUnstated, type Word } from '../words';
import { createFinding, type Check, type Comparison } from './check';

const WORK_WITH = /^(?:work(?!ing)\w*|together) (?:with|alongside|closely)$/;
const OBJECT_LEAD_IN = /\b(?:for|with|to) the (?:\w+ )?$/;

/** Whether `word` shares the work with others, as "helped" and "worked with" do. */
function isQualifier(word: Word): boolean {
  const isWorkWith = WORK_WITH.test(`${word.key} ${word.next?.key}`);
  return isWorkWith || (hasKey(word, claims.SHARED_PART) && word.separator !== '-');
}

/** Whether `word` is a "led" or a "senior" in a clause whose own source claims nothing of the sort. */
function isAddedRank(word: Word, comparison: Comparison): boolean {
  const { text, words, sources, candidates, entry } = comparison;
  const isRank = hasKey(word, claims.RANK);
  if (!(isRank || hasKey(word, claims.LEADING_PART)) || hasKey(word, claims.DUTY)) return false;
  // "Led to" states a result, and "for the manager" names someone else.
  if (word.next?.key === 'to' || OBJECT_LEAD_IN.test(text.slice(0, word.start))) return false;
  const title = candidates.find((source) => isJob(source) && source.item === entry)?.title ?? [];
  if (!hasWord(title, claims.JUNIOR_RANK) && findStatedWords([word], title)[0]) return false;

  // "Marketing manager" and "running email" may each come from another source.
  const clause = splitClauses(words).find((part) => part.includes(word)) ?? [];
  const others = clause.filter((other) => other !== word);
  const counts = sources.map((source) => findStatedWords(others, source.words).length);
  const neighbours = others.filter((other) => other.next === word || other.previous === word);
  const best = sources.filter((_, index) => counts[index] === Math.max(...counts));
  const near = [...best, ...sources.filter((source) => sharesWord(neighbours, source.words))];
  if (near.some((source) => findStatedWords(words, source.words).includes(word))) return false;
  const sourceWords = best.flatMap((source) => (source.isHeading ? [] : source.words));
  if (isRank || sourceWords.length === 0) return true;
  if (hasWord(sourceWords, claims.LEADING_PART)) return false;
  const isOverPeople = hasWord(readAfter([word]).slice(0, 3), claims.STAFF);
  return isOverPeople || sourceWords.some(isQualifier) || !hasKey(word, claims.HANDLING_VERB);
}

/** Finds the verb that replaces the "helped with" of a source's `clause`. */
function findLostQualifier(clause: Word[], { words, language }: Comparison): Word[] {
  if (clause.filter(isQualifier).length <= words.filter(isQualifier).length) return [];
  const [first, second] = findStatedWords(words, clause);
  if (!first || !second || getStatedShare(clause, words) < 0.4) return [];
  // The verb precedes its object, except in German, where it may also end the clause.
  const verbs = words.filter(({ end }) => language === 'de' || end < first.end).filter(isUnstated);
  return verbs.length > 0 ? verbs.slice(-3) : [first];
}

/** Finds a job title that opens the sentence without its "Assistant" or "Junior". */
function findShortenedTitle({ words, candidates }: Comparison): Word[] {
  const titles = candidates.filter(isJob).map(({ title }) => title);
  const isOpening = (title: Word[]): boolean => joinKeys(words).startsWith(joinKeys(title));
  const isShortened = ([rank, ...rest]: Word[]): boolean =>
    hasKey(rank, claims.JUNIOR_RANK) && hasWord(rest, claims.RANK) && isOpening(rest);
  const title = titles.find(isShortened);
  return title && !titles.some(isOpening) ? words.slice(0, title.length - 1) : [];
}

/** Finds words that give the writer a larger part or a higher rank than the sources do. */
export const checkSeniority: Check = (comparison) => {
  const { text, words, sources } = comparison;
  const statements = sources.filter(({ isHeading }) => !isHeading);
  const sourceClauses = statements.flatMap((source) => splitClauses(source.words));
  const inflatedWords = [
    ...words.filter((word) => isAddedRank(word, comparison)),
    ...sourceClauses.flatMap((clause) => findLostQualifier(clause, comparison)),
    ...findShortenedTitle(comparison),
  ];
  const runs = findRuns(words, (word) => inflatedWords.includes(word));
  return runs.flatMap((run) => createFinding(text, 'seniority', run));
};
