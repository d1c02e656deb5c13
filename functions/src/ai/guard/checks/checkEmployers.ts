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

/** States what the writer did or does, with no word after it that turns to the future. */
const WORK_STATEMENT =
  /^as$|(?:^(?:i|ich|je?)|\bwho|(?:^|\b(?:has|having|and|previously) )(?:\w+ed|built|cut|grew|led|ran|sold|spent|taught|won|wrote))\b(?!.*\b(?:to|can|will|would|kann|peux)\b)/;
const HISTORY_SUFFIX = /^[ -](?:alum|veteran|employ|hired|experience|trained|tätig|beschäftigt)/;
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
  if (/ (?:at(?: the)?|bei(?:m| der)?|chez) $/.test(precedingText))
    return !LEVEL_SUFFIX.test(followingText);
  const abilities = career.filter(
    ({ item, isHeading }) => isHeading && item?.kind !== 'experience',
  );
  return (
    / (?:with|en) $/.test(precedingText) &&
    /^(?:\.?$|, \p{Ll}| (?:since|who|where|desde) )/u.test(followingText) &&
    !words.every(({ isAcronym }) => isAcronym) &&
    ![...abilities, ...posting.requirements].some((source) => statesAll(source, words))
  );
}

/** Whether the sentence makes a workplace or a school of what `source` names as a client or a partner. */
function promotesClient({ words }: Source, name: Name, comparison: Comparison): boolean {
  if (SCHOOL_LEAD_IN.test(name.leadIn)) return !words.some(({ key }) => DEGREE_WORD.test(key));
  const mention = findRuns(words, (word) => word.isContent && isCapitalised(word)).find(
    (run) => findStatedWords(name.words, { words: run }).length > 0,
  );
  const sourceLeadIn = joinKeys(getLeadIn(words, mention?.[0]?.start ?? 0));
  if (LOCATION_LEAD_IN.test(sourceLeadIn) || WORKPLACE_LEAD_IN.test(sourceLeadIn)) return false;
  if (WORKPLACE_LEAD_IN.test(name.leadIn) || isJobTitleEmployer(name, comparison)) return true;

  const isLocation = /\b(?:at|beim?|chez|(?:worked|taught) for)$/.test(name.leadIn);
  if (isLocation && isListedWithEmployer(name, comparison)) return true;
  // "Launched the range at Boots" restates its source. "Two years at Boots" borrows only the name.
  const borrowsOnlyName = findStatedWords(comparison.words, { words }).every((word) =>
    name.words.includes(word),
  );
  return borrowsOnlyName && !comparison.entry && isLocation;
}

/** A tool's maker is no employer, a school is no workplace, and a provider belongs to its course. */
function canNameEmployer(source: Source, name: Name, comparison: Comparison): boolean {
  const { item, isHeading } = source;
  const isWorkplace = WORKPLACE_LEAD_IN.test(name.leadIn);
  if (item?.kind === 'course')
    return !isWorkplace && statesAll(comparison, splitWords(item.name).slice(0, 2));
  if (item?.kind === 'education') return !isWorkplace;
  if (item?.kind === 'tool' || item?.kind === 'skill') return false;
  return !item || isHeading || !promotesClient(source, name, comparison);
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

/** A summary names the advertiser as a goal in countless ways, so there history has to be shown. */
function isInWorkHistory(name: Name, comparison: Comparison): boolean {
  return (
    comparison.scopeKind !== 'general' ||
    name.followsJobTitle ||
    name.precedesJobTitle ||
    WORK_STATEMENT.test(name.leadIn) ||
    HISTORY_SUFFIX.test(name.followingText) ||
    isCareerStep(name, comparison) ||
    isListedWithEmployer(name, comparison)
  );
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
  // "From" and "to" also introduce a field, as in "moved from Retail".
  const couldBeField = words.length === 1 && / (?:from|to) $/.test(precedingText);
  return !couldBeField || words.some((word) => isProperName(word, comparison));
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
  if (comparison.language === 'de')
    return (
      isUncommon &&
      (/\bbei $/i.test(precedingText) ||
        (precedingText.endsWith('für ') && followingText.startsWith(' tätig')))
    );
  const [nextWord] = splitWords(/^[ -]\p{Ll}+/u.exec(followingText)?.[0] ?? '');
  const isName = words.some((word) => word.isName && !word.isAcronym);
  if (
    AFFILIATION.test(nextWord?.key ?? '') &&
    (isName || /^(?:educated|alum)/.test(nextWord?.key ?? ''))
  )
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
      if (isCalledEmployer(name) || isJobTitleEmployer(name, comparison)) return true;
      if (isAdvertiser(name, comparison)) return isInWorkHistory(name, comparison);
      // A rewrite may spell out a client's name, as "Macmillan Cancer Support" for "Macmillan".
      const hasShortName = (source: Source): boolean =>
        !source.isHeading &&
        name.words
          .slice(0, 1)
          .every(
            (word) =>
              isProperName(word, comparison) && source.words.some(({ key }) => key === word.key),
          );
      return (
        isLikelyEmployer(name, comparison) &&
        !comparison.career.some(hasName) &&
        !comparison.sources.some(hasShortName)
      );
    })
    .flatMap(({ words }) => createFinding(comparison, 'employer', words));
