import type { Sentence } from '../compareSentence';
import { getLeadIn, getLeadOut, hasKey, hasWord, readBefore } from '../phrases';
import { isJob } from '../sources';
import * as names from '../vocabulary/names';
import { AFTER_NAME, BEFORE_NAME } from '../vocabulary/relations';
import { isContent, isEnglishWord, type Word } from '../words';

export function isInJobField(
  word: Word,
  field: 'title' | 'organisation',
  { careerByStem }: Sentence,
): boolean {
  const sources = careerByStem.get(word.stem) ?? [];
  return sources.some((job) => isJob(job) && job[field].some(({ key }) => key === word.key));
}

export function isJobTitleWord(word: Word | undefined, sentence: Sentence): boolean {
  if (!word?.isContent) return false;
  return names.ROLE_NOUN.test(word.key) || isInJobField(word, 'title', sentence);
}

/** What a name's own words show. "Finance" is `common`, "Litware" `proper`, and "Sky" `unclear`. */
export type NameForm = 'advertiser' | 'organisation' | 'common' | 'proper' | 'unclear';

/** What a text says that a name is to the writer. "Litware analyst" is an `affiliation`. */
export type Relation =
  'employer' | 'school' | 'location' | 'affiliation' | 'client' | 'topic' | 'none';

const POSSESSIVE = /['’]s$/;

function namesAdvertiser(name: Word[], { posting }: Sentence): boolean {
  const expectedWords = posting.employer.words.filter(isContent).slice(0, Math.min(name.length, 2));
  const isInName = (expected: Word): boolean => name.some(({ key }) => key === expected.key);
  return expectedWords.length > 0 && expectedWords.every(isInName);
}

function isProperNoun(word: Word, { language }: Sentence): boolean {
  if (!word.isContent || word.isAcronym || word.key.length <= 2) return false;
  if (language !== 'de' && isEnglishWord(word)) return false;
  return language === 'en' || !hasKey(word, names.NOUN_ENDING);
}

export function findForm(name: Word[], sentence: Sentence): NameForm {
  const rareWords = name.filter((word) => !hasKey(word, names.COMMON_WORD));
  if (namesAdvertiser(name.length > 1 ? name : rareWords, sentence)) return 'advertiser';
  const hasForm = hasKey(name.at(-1), names.LEGAL_FORM) || hasWord(name, names.ORGANISATION_NOUN);
  if ((hasForm && name.length > 1) || hasWord(name, names.KNOWN_EMPLOYER)) return 'organisation';
  if (!rareWords.some(isContent)) return 'common';
  return rareWords.some((word) => isProperNoun(word, sentence)) ? 'proper' : 'unclear';
}

/** The first cue that matches decides. */
export function findRelation(name: Word[], sentence: Sentence): Relation {
  const [leadIn, leadOut, last] = [getLeadIn(name), getLeadOut(name), name.at(-1)];
  const form = findForm(name, sentence);
  const isOrganisation = form === 'organisation';
  const isLocation = BEFORE_NAME[isOrganisation ? 'anyLocation' : 'location'].test(leadIn);
  const isOwnTitle = (word?: Word): boolean =>
    isJobTitleWord(word, sentence) && !BEFORE_NAME.otherPerson.test(leadIn);
  const followsTitle = isOwnTitle(readBefore(name).findLast(isContent));

  if (BEFORE_NAME.school.test(leadIn) || AFTER_NAME.school.test(leadOut)) return 'school';
  if (BEFORE_NAME.employer.test(leadIn) || (followsTitle && isLocation)) return 'employer';
  if (BEFORE_NAME.affiliation.test(leadIn)) return 'affiliation';
  if (AFTER_NAME.client.test(leadOut)) return 'client';
  const isPossessive = POSSESSIVE.test(last?.text ?? '');
  if (BEFORE_NAME.topic.test(leadIn) && !isOrganisation && !isPossessive) return 'topic';
  if (AFTER_NAME.employer.test(leadOut)) return 'employer';
  if (isPossessive) return 'client';
  if (isLocation) return 'location';
  if (AFTER_NAME.affiliation.test(leadOut)) return 'affiliation';
  if (BEFORE_NAME.client.test(leadIn)) return 'client';
  if (last?.next?.isContent) return isOwnTitle(last.next) ? 'affiliation' : 'none';
  // "Head of Growth" is one job title.
  const titleLink = form === 'unclear' ? / with$/ : / (?:with|of|en|de)$/;
  return followsTitle && titleLink.test(leadIn) ? 'affiliation' : 'none';
}
