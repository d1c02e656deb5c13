import { findRuns, findStatedWords, getStatedShare, hasKey, hasWord } from '../phrases';
import { joinKeys, readAfter, readBefore, sharesWord } from '../phrases';
import { isQualification, type ParsedText, type Source } from '../sources';
import { COMMON_NAME, KNOWN_TOOL, PLACE } from '../vocabulary/names';
import * as cues from '../vocabulary/qualifications';
import { isContent, isNew, isQualificationWord, type Word } from '../words';
import { createFinding, type Check, type Comparison } from './check';

/** A level belongs to a course that is named within this many characters. */
const LEVEL_DISTANCE = 30;

/** Whether `word` is a level, as in "Level 3" or "PRINCE2 Practitioner", that its course lacks. */
function isWrongLevel(word: Word, { words, sources }: Comparison): boolean {
  if (!cues.LEVEL.test(word.text) || word.previous?.key === 'of') return false;
  if (word.isName && word.support === 'stated') return false;
  const label = readBefore([word]).findLast(isContent);
  const isLabel = !!label?.isName || !!label?.term || hasKey(label, cues.LEVEL_NOUN);
  if (!word.isName && !(isLabel && cues.LEVEL.test(label?.next?.text ?? ''))) return false;
  const nearWords = words
    .filter(({ start }) => Math.abs(start - word.start) < LEVEL_DISTANCE)
    .filter((other) => other !== word && !hasKey(other, cues.LEVEL_NOUN));
  const named = sources.filter((source) => findStatedWords(nearWords, source.words).length > 0);
  if (named.some((source) => source.words.some(({ key }) => key === word.key))) return false;
  // A number is compared only with a number, since "Class 1" may be "Category C+E".
  return named.filter(isQualification).some(({ title }) => word.isName || hasWord(title, /\d/));
}

function isRequiredCredential(name: Word[], { words }: ParsedText): boolean {
  const hasCue = words.some(({ term }) => term?.kind === 'category' || term?.kind === 'credential');
  const requiredNames = words.filter(({ isCapitalised }) => isCapitalised);
  return hasCue && !hasWord(name, KNOWN_TOOL) && getStatedShare(name, requiredNames) === 1;
}

/** Whether a new `name` is a credential that the vocabulary lacks. */
function isNewCredential(name: Word[], comparison: Comparison): boolean {
  const { words, sources, entry, posting, language } = comparison;
  if (!name.some((word) => isNew(word) && !hasKey(word, PLACE))) return false;
  const titles = sources.filter(isQualification).map(({ title }) => title);
  // A recorded course with a word changed, as "Advanced" for "Basic".
  const isSimilar = (title: Word[]): boolean =>
    findStatedWords(name, title).length >= Math.max(2, title.length / 3);
  const [leadIn, after] = [joinKeys(readBefore(name)), readAfter(name)];
  if (cues.BEFORE_CREDENTIAL.notHeld.test(leadIn)) return false;
  if (titles.some(isSimilar)) return true;
  if (name[0]?.isAcronym && cues.AFTER_CREDENTIAL.held.test(joinKeys(after))) return true;
  const isModifier = language === 'en' && after[0]?.isContent && !after[0].term;
  if (entry || isModifier || name.every((word) => hasKey(word, COMMON_NAME))) return false;
  if (posting.requirements.some((line) => isRequiredCredential(name, line))) return true;

  // Otherwise it must follow "holds" or "with a", or continue a list of qualifications.
  const isCue = (word: Word): boolean =>
    isQualificationWord(word) ||
    hasKey(word, cues.HOLDING_VERB) ||
    titles.some((title) => joinKeys(title) === word.key);
  const endsList = (word: Word): boolean => word.key === 'with' || (word.isContent && !word.isName);
  const earlierWords = words.filter(({ end }) => end < (name[0]?.start ?? 0));
  const governor = earlierWords.findLast((word) => isCue(word) || endsList(word));
  if (!governor || !isCue(governor)) return /\bwith an?$/.test(leadIn);
  const isVerb = !governor.term || governor.term.kind === 'study';
  if (isVerb) return !/\b(?:at|for|using|bei|chez)$/.test(leadIn);
  return cues.BEFORE_CREDENTIAL.listItem.test(leadIn.split(governor.key).at(-1) ?? '');
}

/** In the list of courses, an entry must name a recorded course, and add no other name to it. */
function isRecordedCourse({ words, sources }: Comparison): boolean {
  const isNamed = (source: Source): boolean =>
    getStatedShare(source.isHeading ? source.title : source.words, words) >= 1 / 3;
  const names = words.filter(({ term }) => term?.kind !== 'category');
  const [, ...others] = sources.filter((source) => source.item && sharesWord(names, source.words));
  const hasNewName = words.some((word) => isNew(word) && word.isCapitalised);
  return sources.some(isNamed) && others.every(isNamed) && !hasNewName;
}

/** Finds changed levels, and courses that are named without a word such as "certificate". */
export const checkCourses: Check = (comparison) => {
  const { text, words, scopeKind } = comparison;
  const levels = words.filter((word) => isWrongLevel(word, comparison));
  const names = findRuns(words, ({ isName }) => isName);
  return [
    scopeKind === 'courses' && !isRecordedCourse(comparison) ? words.filter(isContent) : [],
    ...levels.map((word) => [word.previous ?? word, word]),
    ...names.filter((name) => isNewCredential(name, comparison)),
  ].flatMap((name) => createFinding(text, 'qualification', name));
};
