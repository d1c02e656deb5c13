import type { Sentence } from '../compareSentence';
import { findStatedWords, getStatedShare } from '../matching';
import { findRuns, hasKey, hasWord, splitClauses } from '../phrases';
import { isStatement } from '../sources';
import * as claims from '../vocabulary/claims';
import { isUnstated, type Word } from '../words';

const WORK_WITH = /^(?:work(?!ing)\w*|together) (?:with|alongside|closely)$/;
const OBJECT_LEAD_IN = /\b(?:for|with|to) the (?:\w+ )?$/;
const MIN_RESTATED_SHARE = 0.4;

function isQualifier(word: Word): boolean {
  const isWorkWith = WORK_WITH.test(`${word.key} ${word.next?.key}`);
  return isWorkWith || (hasKey(word, claims.SHARED_PART) && word.separator !== '-');
}

/** "Led to" states a result, and "for the manager" names someone else. */
function claimsSeniority(word: Word, text: string): boolean {
  if (!hasKey(word, claims.RANK) && !hasKey(word, claims.LEADING_PART)) return false;
  if (hasKey(word, claims.DUTY) || word.next?.key === 'to') return false;
  return !OBJECT_LEAD_IN.test(text.slice(0, word.start));
}

function isSupportedSeniority(word: Word, sourceWords: Word[]): boolean {
  if (word.support === 'stated') return true;
  if (hasKey(word, claims.RANK)) return false;
  if (hasWord(sourceWords, claims.LEADING_PART)) return true;
  return hasKey(word, claims.HANDLING_VERB) && !sourceWords.some(isQualifier);
}

/** Finds the verb that replaces the "helped with" of a source's `clause`. */
function findLostQualifier(clause: Word[], words: Word[]): Word[] {
  if (clause.filter(isQualifier).length <= words.filter(isQualifier).length) return [];
  const [first, second] = findStatedWords(words, clause);
  if (!first || !second || getStatedShare(clause, words) < MIN_RESTATED_SHARE) return [];
  const verbs = words.filter((word) => word.end < first.end && isUnstated(word));
  return verbs.length > 0 ? verbs.slice(-3) : [first];
}

export function findInflatedWords(sentence: Sentence): Word[][] {
  const { text, words, sources } = sentence;
  const sourceWords = sources.filter(isStatement).flatMap((source) => source.words);
  const inflatedWords = [
    ...words.filter(
      (word) => claimsSeniority(word, text) && !isSupportedSeniority(word, sourceWords),
    ),
    ...splitClauses(sourceWords).flatMap((clause) => findLostQualifier(clause, words)),
  ];
  return findRuns(words, (word) => inflatedWords.includes(word));
}
