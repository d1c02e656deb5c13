import { groupConsecutiveItems } from '@/utils/arrays';
import type { Sentence } from '../compareSentence';
import { findRuns, getLeadIn, hasKey, readBefore } from '../phrases';
import { isTool, type ParsedText } from '../sources';
import { KNOWN_EMPLOYER, ORGANISATION_NOUN, SCHOOL_NOUN } from '../vocabulary/names';
import { BEFORE_NAME } from '../vocabulary/relations';
import { isContent, isEnglishWord, isQualificationWord, type Word } from '../words';
import { findForm, findRelation, isInJobField, type NameForm, type Relation } from './classifyName';

export interface Name {
  words: Word[];
  form: NameForm;
  relation: Relation;
  /** It describes a noun, as in "with Instagram growth". */
  isModifier: boolean;
  leadIn: string;
  list: Word[];
}

const NAME_PARTICLE = /^(?:of|the|de|del|du|des|d|la)$/;
const LIST_LINK = /^(?: \([^)]*\))?(?:,|,? (?:and|or|then|und|sowie|et|puis|y|e)) (?:the )?$/;
const POSSESSIVE = /['’]s?$/;
const NON_NOUN_ENDING = /(?:ed|ly)$/;

/** A name in lower case is recognised only where it can be nothing else. */
function isLowerCaseName(word: Word, { posting, language }: Sentence): boolean {
  if (word.text === posting.employer.words[0]?.text) return true;
  if (language !== 'en') return hasKey(word, SCHOOL_NOUN);
  return word.isContent && !isEnglishWord(word) && BEFORE_NAME.employer.test(getLeadIn([word]));
}

function isNameWord(word: Word, sentence: Sentence): boolean {
  const sources = sentence.careerByStem.get(word.stem) ?? [];
  const isSameName = ({ text, start }: Word): boolean => text === word.text && start > 0;
  if (isQualificationWord(word)) return sources.some((item) => item.organisation.some(isSameName));
  if (hasKey(word, NAME_PARTICLE))
    return hasKey(readBefore([word]).findLast(isContent), ORGANISATION_NOUN);
  if (!word.isCapitalised) return isLowerCaseName(word, sentence);
  if (word.start > 0 || word.isName || hasKey(word, KNOWN_EMPLOYER)) return true;
  // The first word of a sentence has a capital anyway, so the evidence decides.
  return sources.some((source) => isTool(source) || source.words.some(isSameName));
}

export function isNounModifier(name: Word[], { language }: Sentence): boolean {
  const last = name.at(-1);
  if (language !== 'en' || !last?.next?.isContent) return false;
  const isPossessive = POSSESSIVE.test(last.text + last.next.separator.trim());
  return !isPossessive && !NON_NOUN_ENDING.test(last.next.key);
}

function findNameRuns(words: Word[], sentence: Sentence): Word[][] {
  const isKept = (word: Word): boolean => word.isContent && !isInJobField(word, 'title', sentence);
  return findRuns(words, (word) => isNameWord(word, sentence))
    .filter((run) => run.some(isKept))
    .map((run) => run.slice(run.findIndex(isKept), run.findLastIndex(isKept) + 1));
}

/** Whether `list` also names one of the user's employers, or is in a heading: "Analyst | Litware". */
function isListedAsJob(list: Word[][], words: Word[], sentence: Sentence): boolean {
  if (list.length > 1)
    return list.flat().some((word) => isInJobField(word, 'organisation', sentence));
  const isProse = words.some((word) => word.isContent && !word.isCapitalised);
  if (isProse || sentence.language === 'de' || list[0]?.[0]?.previous) return false;
  return words.some((word) => isInJobField(word, 'title', sentence));
}

/** Finds the names in a text. Those of one list share the relation of its first. */
export function findNames({ text, words: allWords }: ParsedText, sentence: Sentence): Name[] {
  const createName = (words: Word[], group: Word[][]): Name => {
    const isModifier = isNounModifier(words, sentence);
    const list = isModifier ? [words] : group;
    let relation = findRelation(list[0] ?? words, sentence);
    const isUndecided = relation === 'none' || relation === 'location';
    if (isUndecided && isListedAsJob(list, allWords, sentence)) relation = 'affiliation';
    const form = findForm(words, sentence);
    return { words, form, relation, isModifier, leadIn: getLeadIn(words), list: list.flat() };
  };
  const startsList = (run: Word[], previous: Word[]): boolean =>
    !LIST_LINK.test(text.slice(previous.at(-1)?.end, run[0]?.start));
  const groups = groupConsecutiveItems(findNameRuns(allWords, sentence), startsList);
  return groups.flatMap((group) => group.map((words) => createName(words, group)));
}
