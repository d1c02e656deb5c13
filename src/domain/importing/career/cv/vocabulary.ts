import { memoizeByText } from '@/utils/memoize';
import { fold } from '@/utils/text';
import { isFunctionWord } from '../words/functionWords';
import {
  DEPARTMENT_WORDS,
  LEGAL_FORMS,
  ORGANISATION_WORDS,
  SELF_EMPLOYMENT_WORDS,
  TITLE_WORDS,
} from '../words/roleWords';
import { SCHOOL_WORDS } from '../words/studyWords';
import {
  CACHE_SIZE,
  createAlternation,
  createMatcher,
  createWordSet,
  createWordTest,
  getLastWord,
  splitWords,
} from '../words/wordTable';

const isTitleWord = createWordTest(TITLE_WORDS);
const isOrganisationWord = createWordTest(ORGANISATION_WORDS);
const SCHOOL = new RegExp(`\\b${createAlternation(SCHOOL_WORDS)}\\b`);
/** Outside English, a school's name often ends in its town: "Hochschule Kiel". */
const precedesTown = createMatcher({ ...SCHOOL_WORDS, en: 'universit(?:at|e)' });
const SELF_EMPLOYED = new RegExp(`\\b${createAlternation(SELF_EMPLOYMENT_WORDS)}`);
const LEGAL_FORM_SET = createWordSet(LEGAL_FORMS);
const DEPARTMENTS = createWordSet(DEPARTMENT_WORDS);

/** The same few words and phrases are tested for every reading of a header. */
const classifyText = memoizeByText((text) => {
  const words = splitWords(text);
  // "Co-founder" names no company.
  const nouns = /\bco-/i.test(text) ? words.filter((word) => word !== 'co') : words;
  return {
    words,
    hasTitle: words.some(isTitleWord),
    hasSchool: SCHOOL.test(fold(text)),
    hasOrganisation: nouns.some((word) => LEGAL_FORM_SET.has(word) || isOrganisationWord(word)),
  };
}, CACHE_SIZE);

export function namesJob(text: string): boolean {
  return classifyText(text).hasTitle;
}

export function namesSchool(text: string): boolean {
  return classifyText(text).hasSchool;
}

export function namesOrganisation(text: string): boolean {
  return classifyText(text).hasOrganisation || namesSchool(text);
}

export function namesRole(text: string): boolean {
  return namesJob(text) || namesOrganisation(text);
}

/** True if a town after `text` completes a name, as after "Mairie de" or "Hochschule". */
export function isIncompleteName(text: string): boolean {
  const lastWord = getLastWord(text.trim());
  return lastWord === '&' || isFunctionWord(lastWord) || precedesTown(lastWord);
}

export function isLegalForm(text: string): boolean {
  const { words } = classifyText(text);
  const isStateCode = /^(CO|NV|AB|SA|SC)$/.test(text);
  if (/^C\.A\.?$/.test(text)) return true;
  return words.length > 0 && !isStateCode && words.every((word) => LEGAL_FORM_SET.has(word));
}

export function endsInLegalForm(text: string): boolean {
  return isLegalForm(getLastWord(text)) && !/company$/i.test(text);
}

export function isSelfEmployed(text: string): boolean {
  return SELF_EMPLOYED.test(fold(text));
}

export function isDepartment(text: string): boolean {
  return classifyText(text).words.every((word) => DEPARTMENTS.has(word) || isFunctionWord(word));
}
