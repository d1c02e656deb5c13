import { findStatedWords, type Source } from '../sources';
import { ARTICLE } from '../vocabulary/grammar';
import { EMPLOYER_LEAD_IN, LEGAL_FORM, ORGANISATION_NOUN } from '../vocabulary/records';
import { findRuns, isAcronym, isCapitalised, isEnglishWord, splitWords } from '../words';
import type { Word } from '../words';
import { createFinding, isUnstated, type Check, type ComparedWord, type Comparison } from './check';

const GERMAN_NOUN_ENDING = /(?:ung|heit|keit|schaft|ion|tat|bedarf|en|ern|eln)$/;

/** Whether `word` can only be a name, since it is no ordinary word and no acronym. */
function isProperName(word: Word, { isGerman }: Comparison): boolean {
  return (
    !isAcronym(word) && !isEnglishWord(word) && !(isGerman && GERMAN_NOUN_ENDING.test(word.key))
  );
}

function isOrganisationWord({ key }: Word): boolean {
  return LEGAL_FORM.test(key) || ORGANISATION_NOUN.test(key);
}

function isJobTitleWord(word: Word | undefined, { career }: Comparison): boolean {
  return career.some(
    ({ item, isHeading }) =>
      isHeading &&
      item?.kind === 'experience' &&
      splitWords(item.title).some(({ key, isContent }) => isContent && key === word?.key),
  );
}

function statesName(name: readonly Word[], source: Pick<Source, 'words'>): boolean {
  const statedWords = findStatedWords(name, source);
  return name.every((word) => statedWords.includes(word) || LEGAL_FORM.test(word.key));
}

function getPrecedingWords(name: readonly ComparedWord[], { words }: Comparison): ComparedWord[] {
  const start = name[0]?.start ?? 0;
  return words.filter((word) => word.start < start && !ARTICLE.test(word.key));
}

/** Whether the words around `name` say outright that the writer worked or studied there. */
function isPresentedAsEmployer(name: readonly ComparedWord[], comparison: Comparison): boolean {
  const leadIn = getPrecedingWords(name, comparison).map(({ key }) => key);
  const followingText = comparison.text.slice(name.at(-1)?.end);
  if (/^[ -](?:levels?|stage|\d)/i.test(followingText)) return false;
  return (
    EMPLOYER_LEAD_IN.test(leadIn.join(' ')) ||
    /^ (?:hired|employed|recruited|alum|veteran)/.test(followingText) ||
    (name.length > 1 && name.some(isOrganisationWord))
  );
}

/** Whether `name` stands where an employer or a client would, though a tool could too. */
function isLikelyEmployer(name: readonly ComparedWord[], comparison: Comparison): boolean {
  const { text, words, isGerman } = comparison;
  const [beforePrevious, previous] = [-2, -1].map((i) => getPrecedingWords(name, comparison).at(i));
  const next = words.find(({ start }) => start > (name.at(-1)?.start ?? 0));
  const isInJobHeading =
    (/[|–—]| - /.test(next?.separator ?? '') && isJobTitleWord(next, comparison)) ||
    (/[|–—@]| - /.test(name[0]?.separator ?? '') && isJobTitleWord(previous, comparison));
  const followsJobTitle =
    /^(?:bei|beim|en)$/.test(previous?.key ?? '') && isJobTitleWord(beforePrevious, comparison);
  if (isInJobHeading || followsJobTitle) return true;

  const preposition = isGerman ? /^bei$/ : /^(?:for|pour|para)$/;
  const isPossessive = /['’]s$/.test(text.slice(0, name.at(-1)?.end));
  const hasArticle = words.some(
    ({ start }) => start > (previous?.start ?? 0) && start < (name[0]?.start ?? 0),
  );
  return (
    name.some((word) => isProperName(word, comparison)) &&
    (isPossessive || (preposition.test(previous?.key ?? '') && !hasArticle))
  );
}

function namesAdvertiser(name: readonly ComparedWord[], comparison: Comparison): boolean {
  const employer = comparison.posting.employer.words.filter(
    (word) => word.isContent && !LEGAL_FORM.test(word.key),
  );
  const matches = name.filter(({ key }) => employer.some((word) => word.key === key));
  const [first] = matches;
  if (!first || first.key !== employer[0]?.key || !matches.some(isUnstated)) return false;
  return matches.length > 1 || first.isName || !isEnglishWord(first);
}

/** Finds organisations that the sentence presents as the writer's, and that are not. */
export const checkEmployers: Check = (comparison) => {
  const { words, candidates, career } = comparison;
  // A course's provider or a tool's maker is in the evidence, but is no employer.
  const employerSources = candidates.filter(
    ({ item, isHeading }) =>
      !isHeading || item?.kind === 'experience' || item?.kind === 'education',
  );
  const namedCourses = comparison.sources.filter(
    ({ item }) =>
      item?.kind === 'course' &&
      statesName(
        splitWords(item.name).filter((word) => word.isContent),
        comparison,
      ),
  );
  // A name in lower case is recognised only directly after these words.
  const isLowerCaseName = (word: ComparedWord): boolean =>
    /\b(?:ex-|at |joined |worked for )$/i.test(comparison.text.slice(0, word.start)) &&
    isProperName(word, comparison);

  return findRuns(words, (word) => word.isContent && (isCapitalised(word) || isLowerCaseName(word)))
    .map((run) => run.filter(({ key }) => !EMPLOYER_LEAD_IN.test(key)))
    .map((run) =>
      run.filter((word) => word.start > 0 || word.isName || !isJobTitleWord(word, comparison)),
    )
    .filter((name) => {
      const ownWords = name.filter((word) => !isJobTitleWord(word, comparison));
      const isStatedBy = (source: Source): boolean => statesName(ownWords, source);
      if ([...employerSources, ...namedCourses].some(isStatedBy)) return false;
      if (namesAdvertiser(name, comparison)) return true;
      if (isPresentedAsEmployer(name, comparison))
        return (
          EMPLOYER_LEAD_IN.test(
            getPrecedingWords(name, comparison)
              .map(({ key }) => key)
              .join(' '),
          ) || !career.some(isStatedBy)
        );
      return isLikelyEmployer(name, comparison) && !career.some(isStatedBy);
    })
    .flatMap((name) => createFinding(comparison, 'employer', name));
};
