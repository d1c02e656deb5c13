import { groupConsecutiveItems } from '@/utils/arrays';
import type { Comparison } from '../checks/check';
import { findRuns, hasKey, hasWord, joinKeys, readAfter, readBefore } from '../phrases';
import { isJob, type ParsedText } from '../sources';
import * as names from '../vocabulary/names';
import { AFTER_NAME, BEFORE_NAME } from '../vocabulary/relations';
import { isContent, isEnglishWord, isQualificationWord, type Word } from '../words';

export interface Name {
  words: Word[];
  /** What the text says that it is to the writer. "Litware analyst" is an `affiliation`. */
  relation: 'employer' | 'school' | 'location' | 'affiliation' | 'client' | 'topic' | 'none';
  /** What its words show by themselves. A `common` name, such as "Finance", is never an employer. */
  form: 'advertiser' | 'organisation' | 'common' | 'proper' | 'unclear';
  /** It describes a noun, as in "with Instagram growth". */
  isModifier: boolean;
  leadIn: string;
  /** The words of all names in its list. */
  list: Word[];
}

const NAME_PARTICLE = /^(?:of|the|de|del|du|des|d|la)$/;
const LIST_LINK = /^(?: \([^)]*\))?(?:,|,? (?:and|or|then|und|sowie|et|puis|y|e)) (?:the )?$/;

export function findForm(name: Word[], { language, posting }: Comparison): Name['form'] {
  const ownWords = name.filter((word) => !names.COMMON_WORDS.some((list) => hasKey(word, list)));
  const [first, second] = posting.employer.words.filter(isContent).map(({ key }) => key);
  const keys = (name.length > 1 ? name : ownWords).map(({ key }) => key);
  if (first && keys.includes(first) && (!name[1] || !second || keys.includes(second)))
    return 'advertiser';
  const hasForm = hasKey(name.at(-1), names.LEGAL_FORM) || hasWord(name, names.ORGANISATION_NOUN);
  if ((hasForm && name.length > 1) || hasWord(name, names.KNOWN_EMPLOYER)) return 'organisation';
  if (!ownWords.some(isContent)) return 'common';
  const isNoun = (word: Word): boolean =>
    (language !== 'de' && isEnglishWord(word)) ||
    (language !== 'en' && hasKey(word, names.NOUN_ENDING));
  const isProper = (word: Word): boolean => word.key.length > 2 && !word.isAcronym && !isNoun(word);
  return ownWords.filter(isContent).some(isProper) ? 'proper' : 'unclear';
}

function isInJob(word: Word, field: 'title' | 'organisation', comparison: Comparison): boolean {
  const sources = comparison.careerByStem.get(word.stem) ?? [];
  return sources.some((job) => isJob(job) && job[field].some(({ key }) => key === word.key));
}

export function isJobTitleWord(word: Word | undefined, comparison: Comparison): boolean {
  if (!word?.isContent) return false;
  // A French infinitive ends like a job title.
  const isNoun = comparison.language === 'en' ? isEnglishWord(word) : word.previous?.key !== 'a';
  return (isNoun && hasKey(word, names.ROLE_NOUN)) || isInJob(word, 'title', comparison);
}

function findRelation(name: Word[], comparison: Comparison): Name['relation'] {
  const [before, after] = [readBefore(name).slice(-10), readAfter(name).slice(0, 6)];
  const [leadIn, leadOut] = [joinKeys(before), joinKeys(after)];
  const form = findForm(name, comparison);
  const isOrganisation = form === 'advertiser' || form === 'organisation';
  const isLocation = BEFORE_NAME[isOrganisation ? 'anyLocation' : 'location'].test(leadIn);
  const isOwnTitle = (word?: Word): boolean =>
    isJobTitleWord(word, comparison) && !BEFORE_NAME.otherPerson.test(leadIn);
  const followsTitle = isOwnTitle(before.findLast(isContent));

  if (AFTER_NAME.topic.test(leadOut)) return 'topic';
  if (BEFORE_NAME.school.test(leadIn) || AFTER_NAME.school.test(leadOut)) return 'school';
  if (BEFORE_NAME.employer.test(leadIn) || (followsTitle && isLocation)) return 'employer';
  if (BEFORE_NAME.affiliation.test(leadIn)) return 'affiliation';
  if (AFTER_NAME.client.test(leadOut) || /['’]s$/.test(name.at(-1)?.text ?? '')) return 'client';
  if (BEFORE_NAME.topic.test(leadIn) && !isOrganisation) return 'topic';
  if (AFTER_NAME.employer.test(leadOut)) return 'employer';
  if (isLocation) return 'location';
  if (AFTER_NAME.affiliation.test(leadOut)) return 'affiliation';
  if (BEFORE_NAME.client.test(leadIn)) return 'client';
  if (comparison.language === 'en' && isOwnTitle(after[0])) return 'affiliation';
  // "Head of Growth" is one job title.
  const link = form === 'unclear' ? / with$/ : / (?:with|of|en|de)$/;
  return followsTitle && link.test(leadIn) && !after[0]?.isContent ? 'affiliation' : 'none';
}

function isNameWord(word: Word, comparison: Comparison): boolean {
  const { language, careerByStem } = comparison;
  const sources = careerByStem.get(word.stem) ?? [];
  const isSameName = ({ text, start }: Word): boolean => text === word.text && start > 0;
  if (isQualificationWord(word)) return sources.some((item) => item.organisation.some(isSameName));
  if (hasKey(word, NAME_PARTICLE))
    return hasKey(readBefore([word]).findLast(isContent), names.ORGANISATION_NOUN);
  if (!word.isCapitalised) {
    // A name in lower case is recognised only where it can be nothing else.
    if (word.text === comparison.posting.employer.words[0]?.text) return true;
    if (language !== 'en') return hasKey(word, names.SCHOOL_NOUN);
    const isUnknown = hasKey(word.previous, /^(?:ex|at|by|for|joined)$/) && !isEnglishWord(word);
    return isUnknown && word.isContent && findRelation([word], comparison) === 'employer';
  }
  // The first word of a sentence has a capital anyway.
  if (word.start > 0 || word.isName || hasKey(word, names.KNOWN_EMPLOYER)) return true;
  return sources.some(({ item, words }) => item?.kind === 'tool' || words.some(isSameName));
}

/** Finds the names in a text. Those of one list, as in "at Litware and Contoso", share a relation. */
export function findNames({ text, words: allWords }: ParsedText, comparison: Comparison): Name[] {
  const isOwnWord = (word: Word): boolean => word.isContent && !isInJob(word, 'title', comparison);
  const isEmployerWord = (word: Word): boolean => isInJob(word, 'organisation', comparison);
  // A heading, as in "Analyst | Litware".
  const isProse = allWords.some((word) => word.isContent && !word.isGeneric && !word.isCapitalised);
  const hasTitle = !isProse && allWords.some((word) => word.isContent && !isOwnWord(word));
  const isHeading = comparison.language !== 'de' && hasTitle;
  const runs = findRuns(allWords, (word) => isNameWord(word, comparison))
    .filter((run) => run.some(isOwnWord))
    .map((run) => run.slice(run.findIndex(isOwnWord), run.findLastIndex(isOwnWord) + 1));
  const startsList = (run: Word[], previous: Word[]): boolean =>
    !LIST_LINK.test(text.slice(previous.at(-1)?.end, run[0]?.start));

  return groupConsecutiveItems(runs, startsList).flatMap((group) =>
    group.map((words) => {
      const next = comparison.language === 'en' ? words.at(-1)?.next : undefined;
      const isModifier =
        !!next?.isContent && !/['’]s |(?:ed|ly)$/.test(text.slice(next.start - 3, next.end));
      const hasConjunction = group.slice(1).some(([first]) => first?.previous);
      const members = hasConjunction && !isModifier ? group : [words];
      const [list, leadIn] = [members.flat(), joinKeys(readBefore(words))];
      let relation = findRelation(members[0] ?? words, comparison);
      const isListedAsJob = members[1] ? list.some(isEmployerWord) : isHeading && leadIn === '';
      if (isListedAsJob && ['none', 'location'].includes(relation)) relation = 'affiliation';
      return { words, relation, form: findForm(words, comparison), isModifier, leadIn, list };
    }),
  );
}
