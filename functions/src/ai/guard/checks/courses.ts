// Qualifications that are named without a word of the vocabulary, such as "certificate".
import type { Sentence } from '../compareSentence';
import { getStatedShare, hasStatedWord } from '../matching';
import { isNounModifier } from '../mentions/findNames';
import { isJobTitleWord } from '../mentions/classifyName';
import { findRuns, getLeadIn, hasKey, hasWord, readBefore } from '../phrases';
import { isQualification, type ParsedText } from '../sources';
import { COMMON_NAME, KNOWN_TOOL, PLACE } from '../vocabulary/names';
import { BEFORE_CUE, HOLDER, HOLDING_VERB, LEVEL, LEVEL_NOUN } from '../vocabulary/qualifications';
import { isContent, isNew, isQualificationWord, type Word } from '../words';

const MAX_LEVEL_DISTANCE = 30;
const DOTTED_DEGREE = /^[BM]\./;
const WITH_ARTICLE = /\bwith an?$/;
const PROVIDER_OR_TOOL_LEAD_IN = /\b(?:at|for|using|bei|chez)$/;

function isLevel(word: Word): boolean {
  if (!LEVEL.test(word.text) || word.previous?.key === 'of') return false;
  if (word.isName) return word.support !== 'stated';
  const label = readBefore([word]).findLast(isContent);
  if (!label || !LEVEL.test(label.next?.text ?? '')) return false;
  return label.isName || hasKey(label, LEVEL_NOUN);
}

function isChangedLevel(level: Word, { words, sources }: Sentence): boolean {
  const nearWords = words.filter(({ start }) => Math.abs(start - level.start) < MAX_LEVEL_DISTANCE);
  const named = sources.filter((source) => hasStatedWord(nearWords, source.words));
  if (named.some((source) => source.words.some(({ key }) => key === level.key))) return false;
  // A number is compared only with a number, since "Class 1" may be "Category C+E".
  return named.filter(isQualification).some(({ title }) => level.isName || hasWord(title, /\d/));
}

export function findChangedLevels(sentence: Sentence): Word[][] {
  return sentence.words
    .filter((word) => isLevel(word) && isChangedLevel(word, sentence))
    .map((word) => [word.previous ?? word, word]);
}

function isRequiredCredential(name: Word[], { words }: ParsedText): boolean {
  const hasCue = words.some(({ term }) => term?.kind === 'category');
  const requiredNames = words.filter(({ isCapitalised }) => isCapitalised);
  return hasCue && !hasWord(name, KNOWN_TOOL) && getStatedShare(name, requiredNames) === 1;
}

/** As in "engineer (PE)", "FCIP-designated", "M.S." and "Azure Solutions Architect Expert". */
function hasCredentialForm([first, ...rest]: Word[], sentence: Sentence): boolean {
  if (rest.length > 1)
    return hasKey(first, KNOWN_TOOL) && rest.some(({ text }) => LEVEL.test(text));
  if (!first?.isAcronym) return false;
  const previous = sentence.words[sentence.words.indexOf(first) - 1];
  return (
    isJobTitleWord(previous, sentence) ||
    hasKey(first.next, HOLDER) ||
    DOTTED_DEGREE.test(first.text)
  );
}

function followsCredentialCue(name: Word[], { words }: Sentence): boolean {
  const isCue = (word: Word): boolean => isQualificationWord(word) || hasKey(word, HOLDING_VERB);
  const earlierWords = words.filter(({ end }) => end < (name[0]?.start ?? 0));
  const head = earlierWords.findLast((word) => isCue(word) || (word.isContent && !word.isName));
  const leadIn = getLeadIn(name);
  if (!head || !isCue(head)) return WITH_ARTICLE.test(leadIn);
  return head.term ? BEFORE_CUE.listItem.test(leadIn) : !PROVIDER_OR_TOOL_LEAD_IN.test(leadIn);
}

function isNewCredential(name: Word[], sentence: Sentence): boolean {
  const { entry, posting } = sentence;
  if (!name.some((word) => isNew(word) && !hasKey(word, PLACE))) return false;
  if (BEFORE_CUE.notHeld.test(getLeadIn(name))) return false;
  if (entry || name.every((word) => hasKey(word, COMMON_NAME))) return false;
  if (isNounModifier(name, sentence)) return false;
  return (
    posting.requirements.some((line) => isRequiredCredential(name, line)) ||
    hasCredentialForm(name, sentence) ||
    followsCredentialCue(name, sentence)
  );
}

export function findNewCredentials(sentence: Sentence): Word[][] {
  const names = findRuns(sentence.words, ({ isName }) => isName);
  return names.filter((name) => isNewCredential(name, sentence));
}

export function findUnrecordedCourse({ words, scopeKind }: Sentence): Word[][] {
  const hasNewName = words.some((word) => isNew(word) && word.isCapitalised);
  return scopeKind === 'courses' && hasNewName ? [words.filter(isContent)] : [];
}
