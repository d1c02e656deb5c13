import { hasApplicationCue } from '@/domain/letter/applicationCues';
import type { Sentence } from '../compareSentence';
import { findExpandedWords, findStatedWords, getStatedShare } from '../matching';
import { findForm, isJobTitleWord } from '../mentions/classifyName';
import { findNames, type Name } from '../mentions/findNames';
import { hasKey, hasWord } from '../phrases';
import { isJob, isTool, lookUpSources, type Source } from '../sources';
import { KNOWN_EMPLOYER, KNOWN_TOOL, LEGAL_FORM, OPTIONAL_NAME_PART } from '../vocabulary/names';
import { GOAL_WORD } from '../vocabulary/relations';
import { isNew, isUnstated, type Word } from '../words';
import { fitsSource } from './knownNames';

const PLURAL_ACRONYM = /[A-Z]s$/;

/** As in "Northwind Ltd" and "Amazon EKS". */
const isOptionalPart = (word: Word): boolean =>
  hasKey(word, word.next?.isAcronym ? OPTIONAL_NAME_PART : LEGAL_FORM);

function mentionsName(source: Source, name: Name, sentence: Sentence): boolean {
  const words = name.words.filter((word) => !isOptionalPart(word));
  const [first] = findStatedWords(source.words, words);
  // A "sales target" is no mention of Target.
  if (!first || (words.length === 1 && !first.isCapitalised && !words[0]?.isAcronym)) return false;
  // In German, the nouns around a name have capitals too.
  const isGerman = sentence.language === 'de';
  if (isGerman && hasKey(first, KNOWN_EMPLOYER)) return true;
  if (getStatedShare(isGerman ? words.slice(0, 2) : words, source.words) === 1) return true;
  // "Macmillan" mentions "Macmillan Cancer Support", but "Oakhaven Foods" is not "Oakhaven Hotels".
  if (first.text !== words[0]?.text || findForm([first], sentence) === 'common') return false;
  if (isJob(source) && !source.organisation.includes(first)) return false;
  return !first.next?.isCapitalised || first.next.key.startsWith(words[1]?.key ?? '');
}

/** Whether a source has the name's initials, or its words in lower case. */
function isRespelling({ words, isModifier, relation }: Name, sentence: Sentence): boolean {
  if ((isModifier || relation === 'client') && !words.some(isUnstated)) return true;
  const longForms = sentence.sources.flatMap((source) =>
    findExpandedWords(sentence.words, source.words),
  );
  return words.every((word) => longForms.includes(word));
}

function isSkillName(name: Name, { posting, careerByStem }: Sentence): boolean {
  const { words, list, form, relation } = name;
  if (hasWord(list, KNOWN_TOOL) || lookUpSources(list, careerByStem).some(isTool)) return true;
  if (form === 'proper' && relation === 'client' && !name.isModifier) return false;
  return posting.requirements.some((line) => getStatedShare(words, line.words) === 1);
}

function isUsedAsOrganisation(
  { words, relation, isModifier, leadIn }: Name,
  sentence: Sentence,
): boolean {
  // "For GPs" and "for the Head Chef" name people.
  const last = words.at(-1);
  const isPerson = PLURAL_ACRONYM.test(last?.text ?? '') || isJobTitleWord(last, sentence);
  if (isPerson || isModifier) return false;
  return relation !== 'none' || (leadIn !== '' && words.length > 1 && words.some(isNew));
}

/** In German, a noun is taken for a name only by its form, or where an employer would stand. */
function isGermanName({ words: [first], form, relation }: Name): boolean {
  if (form === 'organisation' || form === 'advertiser' || relation === 'employer') return true;
  return first?.previous?.key === 'bei';
}

/** A name that the evidence lacks is an organisation's, unless there is a reason to keep it. */
function isNewOrganisation(name: Name, sentence: Sentence): boolean {
  const { relation, form, isModifier } = name;
  const { text, words, scopeKind, language } = sentence;
  if ((language === 'de' && !isGermanName(name)) || isRespelling(name, sentence)) return false;
  if (relation === 'employer') return true;
  if (form === 'advertiser') return scopeKind !== 'general' || !hasWord(words, GOAL_WORD);
  if (relation === 'location') return true;
  if (scopeKind === 'application' && hasApplicationCue(text)) return false;
  if (isSkillName(name, sentence)) return false;
  if (form === 'unclear') return isUsedAsOrganisation(name, sentence);
  if (form === 'organisation' || relation !== 'none') return true;
  // A first word may only be missing from the dictionary.
  return !isModifier && name.words.at(-1) !== words[0];
}

function isUnsupportedName(name: Name, sentence: Sentence): boolean {
  const { words, form, relation } = name;
  const { sources, candidates, careerByStem, language } = sentence;
  const isGermanNoun = language === 'de' && form === 'unclear' && !words[0]?.isAcronym;
  if (isGermanNoun || form === 'common' || relation === 'topic') return false;
  let isMentioned = false;
  const searchOrder = new Set([...sources, ...lookUpSources(words, careerByStem), ...candidates]);
  for (const source of searchOrder) {
    if (!mentionsName(source, name, sentence)) continue;
    if (fitsSource(source, name, sentence)) return false;
    isMentioned = true;
  }
  return isMentioned || isNewOrganisation(name, sentence);
}

export function findUnsupportedOrganisations(sentence: Sentence): Word[][] {
  return findNames(sentence, sentence)
    .filter((name) => isUnsupportedName(name, sentence))
    .map(({ words }) => words);
}
