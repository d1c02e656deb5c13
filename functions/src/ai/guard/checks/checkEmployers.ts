import { groupConsecutiveItems } from '@/utils/arrays';
import { findStatedWords, type Source } from '../sources';
import { ARTICLE } from '../vocabulary/grammar';
import {
  AFFILIATION,
  DEPARTMENT,
  EMPLOYER_LEAD_IN,
  LEGAL_FORM,
  ORGANISATION_NOUN,
} from '../vocabulary/records';
import { findRuns, isCapitalised, isEnglishWord, splitWords } from '../words';
import type { Word } from '../words';
import { createFinding, isUnstated, type Check, type ComparedWord, type Comparison } from './check';

/** A run of capitalised words, with its surroundings. */
interface Name {
  words: ComparedWord[];
  /** The folded words before it, less articles. */
  leadIn: string;
  precedingText: string;
  followingText: string;
  followsJobTitle: boolean;
  precedesJobTitle: boolean;
}

const GERMAN_NOUN_ENDING = /(?:ung|heit|keit|schaft|ion|tat|bedarf|en|ern|eln)$/;
const WORKPLACE_LEAD_IN = /\b(?:(?:work|employ|hired|taught)\w* \w+|ex|former|formerly|joined)$/;
/** A name in lower case is recognised only directly after these words. */
const LOWER_CASE_LEAD_IN = /\b(?:ex-|at |joined |worked for )$/i;

function isProperName(word: Word, { language }: Comparison): boolean {
  const isCommonNoun =
    isEnglishWord(word) || (language === 'de' && GERMAN_NOUN_ENDING.test(word.key));
  return !isCommonNoun && !word.isAcronym;
}

function findNames(comparison: Comparison): Name[] {
  const { text, words, career } = comparison;
  const jobTitles = new Set(
    career.map(({ item }) => (item?.kind === 'experience' ? item.title : '')),
  );
  const titleWords = splitWords([...jobTitles].join(' ')).filter(({ isContent }) => isContent);
  const isTitleWord = (word: Word | undefined): boolean =>
    titleWords.some(({ key }) => key === word?.key);
  const isNameWord = (word: ComparedWord): boolean =>
    word.isContent &&
    !EMPLOYER_LEAD_IN.test(word.key) &&
    !isTitleWord(word) &&
    !(word.start === 0 && !word.isName && /(?:ed|ing|lt)$/.test(word.key)) &&
    (isCapitalised(word) ||
      (LOWER_CASE_LEAD_IN.test(text.slice(0, word.start)) && isProperName(word, comparison)));

  // German capitalises the noun after a name too, so a legal form has to end the run.
  const runs = findRuns(words, isNameWord).flatMap((run) =>
    groupConsecutiveItems(
      run,
      (_, previous) => previous !== run[0] && LEGAL_FORM.test(previous.key),
    ),
  );
  return runs.map((run) => {
    const [start = 0, end = 0] = [run[0]?.start, run.at(-1)?.end];
    const leadIn = words.filter((word) => word.start < start && !ARTICLE.test(word.key));
    return {
      words: run,
      leadIn: leadIn.map(({ key }) => key).join(' '),
      precedingText: text.slice(0, start),
      followingText: text.slice(end),
      followsJobTitle: isTitleWord(leadIn.findLast(({ isContent }) => isContent)),
      precedesJobTitle: isTitleWord(words.find((word) => word.start >= end)),
    };
  });
}

function statesAll(source: Pick<Source, 'words'>, words: readonly Word[]): boolean {
  const statedWords = findStatedWords(words, source);
  return words.every(
    (word) => !word.isContent || statedWords.includes(word) || LEGAL_FORM.test(word.key),
  );
}

/** A tool's maker is no employer, a school is no workplace, and a provider belongs to its course. */
function canNameEmployer({ item }: Source, name: Name, comparison: Comparison): boolean {
  const isWorkplace = WORKPLACE_LEAD_IN.test(name.leadIn);
  if (item?.kind === 'course')
    return !isWorkplace && statesAll(comparison, splitWords(item.name).slice(0, 2));
  if (item?.kind === 'education') return !isWorkplace;
  return item?.kind !== 'tool' && item?.kind !== 'skill';
}

/** Whether the sentence says outright that the writer worked or studied at `name`. */
function isCalledEmployer({ leadIn, followingText }: Name): boolean {
  if (/^[ -](?:levels?|stage|\d{1,2}\b)/i.test(followingText)) return false;
  return EMPLOYER_LEAD_IN.test(leadIn);
}

function isAdvertiser({ words }: Name, { posting }: Comparison): boolean {
  const employerKeys = posting.employer.words.flatMap(({ key, isContent }) =>
    isContent ? key : [],
  );
  const matches = words.filter(({ key }) => employerKeys.includes(key));
  const [first] = matches;
  if (!first || first.key !== employerKeys[0] || !matches.some(isUnstated)) return false;
  return matches.length > 1 || first.isName;
}

function isListedWithEmployer(
  { precedingText, followingText }: Name,
  { career }: Comparison,
): boolean {
  const [, neighbour] =
    /(\p{Lu}\S+) (?:and|und|et|y) $/u.exec(precedingText) ??
    /^ (?:and|und|et|y) (\p{Lu}\p{L}+)/u.exec(followingText) ??
    [];
  return career.some(
    ({ item }) =>
      item?.kind === 'experience' && neighbour && item.employer.split(' ').includes(neighbour),
  );
}

/** Whether `name` is formed like an organisation's, or stands where an employer or a client would. */
function isLikelyEmployer(name: Name, comparison: Comparison): boolean {
  const { words, precedingText, followingText, followsJobTitle, precedesJobTitle } = name;
  const hasLegalForm = LEGAL_FORM.test(words.at(-1)?.key ?? '');
  const isLongName =
    words.some((word) => word.start > 0 && word !== words[0]) || /^ of \p{Lu}/u.test(followingText);
  if (isLongName && (hasLegalForm || words.some(({ key }) => ORGANISATION_NOUN.test(key))))
    return true;
  if (precedesJobTitle && /^ ?[|–—]|^ - /.test(followingText)) return true;
  if (comparison.posting.requirements.some((requirement) => statesAll(requirement, words)))
    return false;
  if (followsJobTitle && /(?:[|–—@]| -| beim?| en) ?$/.test(precedingText)) return true;

  const isUncommon = words.some((word) => isProperName(word, comparison));
  if (comparison.language === 'de') return isUncommon && /\bbei $/i.test(precedingText);
  const [nextWord] = splitWords(/^[ -]\p{Ll}+/u.exec(followingText)?.[0] ?? '');
  const isName = words.some((word) => word.isName && !word.isAcronym);
  if (AFFILIATION.test(nextWord?.key ?? '') && (isName || nextWord?.key === 'educated'))
    return true;
  const isClient = /\b(?:for|pour|para) $/.test(precedingText) && !nextWord?.isContent && isName;
  const modifiesJobTitle =
    comparison.language === 'en' && precedesJobTitle && followingText.startsWith(' ');
  const isPossessive = /['’]s$/.test(words.at(-1)?.text ?? '');
  return (
    isClient ||
    (isUncommon && (modifiesJobTitle || isPossessive)) ||
    isListedWithEmployer(name, comparison)
  );
}

/** Finds organisations that the sentence presents as the writer's, and that are not. */
export const checkEmployers: Check = (comparison) =>
  findNames(comparison)
    .filter((name) => {
      const statesName = (source: Source): boolean => statesAll(source, name.words);
      const records = comparison.candidates.filter(statesName);
      if (records.some((source) => canNameEmployer(source, name, comparison))) return false;
      if (name.words.every(({ key }) => DEPARTMENT.test(key))) return false;
      if (isCalledEmployer(name) || isAdvertiser(name, comparison)) return true;
      return isLikelyEmployer(name, comparison) && !comparison.career.some(statesName);
    })
    .flatMap(({ words }) => createFinding(comparison, 'employer', words));
