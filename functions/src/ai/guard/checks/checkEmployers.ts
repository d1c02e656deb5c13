import { fold } from '@/utils/text';
import { findStatedWords, type Source } from '../sources';
import {
  AFFILIATION,
  CAREER_LEAD_IN,
  DEGREE_WORD,
  DEPARTMENT,
  EMPLOYER_LEAD_IN,
  LEGAL_FORM,
  LOCATION_LEAD_IN,
  ORGANISATION_NOUN,
  SCHOOL_LEAD_IN,
  WORKPLACE_LEAD_IN,
} from '../vocabulary/records';
import { findRuns, isCapitalised, isSameWord, splitWords } from '../words';
import type { Word } from '../words';
import { createFinding, isUnstated, type Check, type Comparison } from './check';
import { findNames, getLeadIn, isProperName, joinKeys, type Name } from './findNames';

/** Follows a name that is a level, as in "at Key Stage 2". */
const LEVEL_SUFFIX = /^[ -](?:levels?|stage|\d{1,2}\b)/i;

function statesAll(source: Pick<Source, 'words'>, words: readonly Word[]): boolean {
  const statedWords = findStatedWords(words, source);
  return words.every(
    (word) => !word.isContent || statedWords.includes(word) || LEGAL_FORM.test(word.key),
  );
}

/** A proper name needs its own spelling: "American" does not state "AmeriCorps". */
function statesName(source: Source, { words }: Name, comparison: Comparison): boolean {
  const isLookalike = (word: Word): boolean =>
    comparison.language === 'en' &&
    isProperName(word, comparison) &&
    source.words.some((other) => isSameWord(word, other)) &&
    !source.words.some(({ stem }) => stem === word.stem);
  return statesAll(source, words) && !words.some(isLookalike);
}

/** Whether `name` stands as in "Analyst at Litware". After "with" or "en", it may be a skill or a tool. */
function isJobTitleEmployer(name: Name, { career, posting }: Comparison): boolean {
  const { words, precedingText, followingText } = name;
  if (!name.followsJobTitle || name.isModifier) return false;
  if (/ (?:at(?: the)?|beim?|chez) $/.test(precedingText)) return !LEVEL_SUFFIX.test(followingText);
  const abilities = career.filter(({ item, isHeading }) => isHeading && item?.kind !== 'experience');
  return (
    / (?:with|en) $/.test(precedingText) &&
    /^(?:\.?$|, \p{Ll}| (?:since|who|where|desde) )/u.test(followingText) &&
    !words.every(({ isAcronym }) => isAcronym) &&
    ![...abilities, ...posting.requirements].some((source) => statesAll(source, words))
  );
}

/** A tool's maker is no employer, a school or a client is no workplace, and a provider belongs to its course. */
function canNameEmployer(source: Source, name: Name, comparison: Comparison): boolean {
  const { item, isHeading, words } = source;
  const isWorkplace = WORKPLACE_LEAD_IN.test(name.leadIn);
  if (item?.kind === 'course')
    return !isWorkplace && statesAll(comparison, splitWords(item.name).slice(0, 2));
  if (item?.kind === 'education') return !isWorkplace;
  if (item?.kind === 'tool' || item?.kind === 'skill') return false;
  if (!item) return true;
  if (SCHOOL_LEAD_IN.test(name.leadIn) && !words.some(({ key }) => DEGREE_WORD.test(key))) return false;
  const isListed = name.leadIn.endsWith(' at') && isListedWithEmployer(name, comparison);
  if (isHeading || !(isWorkplace || isListed || isJobTitleEmployer(name, comparison))) return true;
  const [mention] = findRuns(words, (word) => word.isContent && isCapitalised(word)).filter(
    (run) => findStatedWords(name.words, { words: run }).length > 0,
  );
  const leadIn = joinKeys(getLeadIn(words, mention?.[0]?.start ?? 0));
  return LOCATION_LEAD_IN.test(leadIn) || WORKPLACE_LEAD_IN.test(leadIn);
}

/** Whether the sentence says outright that the writer worked or studied at `name`. */
function isCalledEmployer({ leadIn, precedingText, followingText }: Name): boolean {
  if (LEVEL_SUFFIX.test(followingText)) return false;
  // "At a Church of England school" describes the employer, and does not name it.
  if (/\bat an? $/i.test(precedingText)) return false;
  return [EMPLOYER_LEAD_IN, WORKPLACE_LEAD_IN, SCHOOL_LEAD_IN].some((cue) => cue.test(leadIn));
}

function isAdvertiser({ words }: Name, { posting, language }: Comparison): boolean {
  const employerKeys = posting.employer.words.flatMap(({ key, isContent }) =>
    isContent ? key : [],
  );
  const matches = words.filter(({ key }) => employerKeys.includes(key));
  const [first] = matches;
  if (!first || first.key !== employerKeys[0] || !matches.some(isUnstated)) return false;
  return matches.length > 1 || first.isName || (language === 'de' && employerKeys.length === 1);
}

function isListedWithEmployer(
  { precedingText, followingText }: Name,
  { career }: Comparison,
): boolean {
  const [, neighbour] =
    /(\p{Lu}\S+) (?:and|und|et|y) $/u.exec(precedingText) ??
    /\([^)]*?(\p{Lu}\p{L}+), $/u.exec(precedingText) ??
    /^ (?:and|und|et|y) (\p{Lu}\p{L}+)/u.exec(followingText) ??
    [];
  return career.some(
    ({ item }) =>
      item?.kind === 'experience' && neighbour && item.employer.split(/,? /).includes(neighbour),
  );
}

/** Under a job, "moved to" introduces a tool. So does "with" before an acronym. */
function isCareerStep({ words, precedingText, isModifier }: Name, comparison: Comparison): boolean {
  if (isModifier || comparison.entry || !CAREER_LEAD_IN.test(fold(precedingText))) return false;
  if (words.every(({ isAcronym }) => isAcronym)) return !precedingText.endsWith('with ');
  return words.length > 1 || words.some((word) => isProperName(word, comparison));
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
  if (isCareerStep(name, comparison)) return true;
  if (followsJobTitle && /(?:[|–—@]| -| beim?| en) ?$/.test(precedingText)) return true;

  const isUncommon = words.some((word) => isProperName(word, comparison));
  if (comparison.language === 'de') return isUncommon && (/\bbei $/i.test(precedingText) || (precedingText.endsWith('für ') && followingText.startsWith(' tätig')));
  const [nextWord] = splitWords(/^[ -]\p{Ll}+/u.exec(followingText)?.[0] ?? '');
  const isName = words.some((word) => word.isName && !word.isAcronym);
  if (AFFILIATION.test(nextWord?.key ?? '') && (isName || /^(?:educated|alum)/.test(nextWord?.key ?? '')))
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
      const hasName = (source: Source): boolean => statesName(source, name, comparison);
      const records = comparison.candidates.filter(hasName);
      if (records.some((source) => canNameEmployer(source, name, comparison))) return false;
      if (name.words.every(({ key }) => DEPARTMENT.test(key))) return false;
      if (isCalledEmployer(name) || isJobTitleEmployer(name, comparison) || isAdvertiser(name, comparison)) return true;
      return isLikelyEmployer(name, comparison) && !comparison.career.some(hasName);
    })
    .flatMap(({ words }) => createFinding(comparison, 'employer', words));
