import type { Sentence } from '../compareSentence';
import { hasKey, readAfter, readBefore } from '../phrases';
import * as cues from '../vocabulary/qualifications';
import { COMPOUND_HEAD } from '../vocabulary/terms';
import { isQualificationWord, splitWords, type Word } from '../words';

const INNER_LINK = /^(?:an?|une?|in)$/;
const PAST_TENSE = /[^e]ed$/;

export const isParticiple = (word: Word): boolean =>
  !!word.term && word.term.kind !== 'award' && cues.PARTICIPLE.test(word.text);

export function isInNounPhrase(word: Word): boolean {
  if (!word.isContent) return /^\d/.test(word.key);
  const isVerb = !word.isCapitalised && (word.isGeneric || PAST_TENSE.test(word.key));
  return !isVerb && !hasKey(word, cues.HOLDING_VERB);
}

/** "NEBOSH" is the subject of "NEBOSH Diploma", but "degree" is not that of "bachelor's degree". */
function isSubjectWord(word: Word): boolean {
  if (isQualificationWord(word)) return word.term?.kind === 'credential';
  return word.isContent && !hasKey(word, cues.NOT_A_SUBJECT);
}

/** In French and Spanish, only a final adjective, as in "ingénieur diplômé", follows its subject. */
export function readModifiers(cue: Word[], { language }: Sentence): Word[] {
  if (language === 'romance' && cue.at(-1)?.next) return [];
  return readBefore(cue, isInNounPhrase);
}

function readCompoundPrefix({ key, start, end }: Word): Word[] {
  const prefix = key.slice(0, COMPOUND_HEAD.exec(key)?.index ?? 0);
  return splitWords(prefix).map((word) => ({ ...word, start, end }));
}

/** Reads "in History" after `phrase`. "Bachelor of Media in Journalism" has a second link. */
function readLinkedPhrase(phrase: Word[]): Word[] {
  const link = phrase.at(-1)?.next;
  if (!link || !hasKey(link, cues.SUBJECT_LINK)) return [];
  return readAfter([link], (word) => isInNounPhrase(word) || hasKey(word, INNER_LINK));
}

/** The subject follows `cue` in "chartered engineer", but precedes it in "AWS-certified engineer". */
function readSubjectAfter(cue: Word, hasSubjectBefore: boolean, { language }: Sentence): Word[] {
  const isAdjective = isParticiple(cue) && !(cue.isCapitalised && cue.previous);
  const takesNoun = language === 'romance' || (isAdjective && !hasSubjectBefore);
  const continuesName = (word: Word): boolean =>
    !!word.term || (word.isCapitalised && !isAdjective);
  const words = readAfter(
    [cue],
    (word) => isInNounPhrase(word) && (takesNoun || continuesName(word)),
  );
  return words.some(isSubjectWord) ? words : [...words, ...readLinkedPhrase([cue, ...words])];
}

export function findSubject(cue: Word[], sentence: Sentence): Word[] {
  const last = cue.at(-1);
  if (!last || last.term?.kind === 'credential') return [];
  // "Excel (certified)" has its subject before the bracket.
  const modifiers =
    last.separator === ' (' && isParticiple(last)
      ? sentence.words.filter(({ end }) => end < last.start).slice(-1)
      : readModifiers(cue, sentence);
  const before = [...modifiers, ...readCompoundPrefix(last)].filter(isSubjectWord);
  const after = readSubjectAfter(last, before.length > 0, sentence).filter(isSubjectWord);
  return [...before, ...after];
}
