import { hasApplicationCue } from '@/domain/letter/applicationCues';
import { findForm, findNames, isJobTitleWord, type Name } from '../mentions/findNames';
import { findExpandedWords, findStatedWords, getStatedShare } from '../phrases';
import { hasKey, hasWord, readAfter, readBefore, restatesSource, sharesWord } from '../phrases';
import { holdsTerm } from '../records';
import { isJob, isQualification, type Source } from '../sources';
import { KNOWN_EMPLOYER, KNOWN_TOOL, LEGAL_FORM, SCHOOL_NOUN } from '../vocabulary/names';
import { BEFORE_NAME, GOAL_WORD } from '../vocabulary/relations';
import { isQualificationWord, isUnstated } from '../words';
import { createFinding, type Check, type Comparison } from './check';

/** Whether `source` has the name, in full or in a shorter form. */
function mentionsName(source: Source, name: Name, comparison: Comparison): boolean {
  const words = name.words.filter((word) => !hasKey(word, LEGAL_FORM));
  const [first] = findStatedWords(source.words, words);
  // A "sales target" is no mention of Target.
  if (!first || (words.length === 1 && !first.isCapitalised && !words[0]?.isAcronym)) return false;
  // In German, the nouns around a name have capitals too.
  const isGerman = comparison.language === 'de';
  if (isGerman && hasKey(first, KNOWN_EMPLOYER)) return true;
  if (getStatedShare(isGerman ? words.slice(0, 2) : words, source.words) === 1) return true;
  // "Macmillan" mentions "Macmillan Cancer Support", but "Oakhaven Foods" is not "Oakhaven Hotels".
  if (first.text !== words[0]?.text || findForm([first], comparison) === 'common') return false;
  if (isJob(source) && !source.organisation.includes(first)) return false;
  const isContinued = first.next?.isCapitalised && !first.next.key.startsWith(words[1]?.key ?? '');
  return isGerman || (!isContinued && words.some(isUnstated));
}

/** An employer must be a job's. A school or a provider must stand with its own qualification. */
function fitsRecord(source: Source, name: Name, comparison: Comparison): boolean {
  const { words, candidates, entry, scopeKind } = comparison;
  const { item, title, organisation } = source;
  const { relation } = name;
  if (item === entry || (relation === 'none' && name.leadIn === '' && name.isModifier)) return true;
  if (isJob(source) && relation === 'school') return !hasWord(organisation, SCHOOL_NOUN);
  if (isJob(source)) return relation === 'none' || candidates.includes(source);
  if (!isQualification(source)) return !['employer', 'location', 'school'].includes(relation);
  // "Working at Heights" is the name of a course.
  if (!sharesWord(name.words, organisation))
    return relation !== 'employer' || hasWord(title, /^at$/);
  if (relation === 'employer' && !/^(?:at|bei|chez)$/.test(name.leadIn)) return false;
  if (scopeKind === 'courses' || (relation === 'school' && item?.kind === 'education')) return true;
  if (getStatedShare(title, words) > 0.5) return true;

  const issuer = findStatedWords(words, organisation).filter((word) => word.isCapitalised);
  const others = words.filter((word) => word.isContent && !issuer.includes(word));
  const index = others.findLastIndex(({ start }) => start < (name.words[0]?.start ?? 0));
  const neighbours = others.slice(Math.max(index, 0), index + 2);
  if (neighbours.some(({ term }) => term && holdsTerm(source, term))) return true;
  if (item?.kind === 'education' && relation !== 'employer' && !others.some(isQualificationWord))
    return true;
  const isAboutStudy = relation === 'none' || others.some(isQualificationWord);
  const subject = others.filter(({ term, isCapitalised }) => !term || isCapitalised);
  return isAboutStudy && relation !== 'school' && sharesWord(subject, title);
}

/** Whether the sentence claims no closer relation to the name than the statement `source` does. */
function fitsStatement(source: Source, name: Name, comparison: Comparison): boolean {
  const { words, relation, form, isModifier, leadIn, list } = name;
  const { words: sentence, language, entry, sources } = comparison;
  if (language === 'de' && form !== 'organisation' && relation !== 'employer') return true;
  const stated = findNames(source, comparison).find((other) => sharesWord(words, other.words));
  const isClient = stated?.relation === 'client';
  if (!stated || stated.relation === 'employer' || (!source.item && !isClient)) return true;
  if (stated.relation === relation) return true;
  if (stated.relation === 'location' && BEFORE_NAME.anyLocation.test(leadIn))
    return relation === 'none' || restatesSource(sentence, words, source.words);
  // "Former Oncology nurse" names a department.
  const isDepartment = isModifier && !isClient && form === 'unclear' && !leadIn.endsWith('ex');
  if (relation === 'employer' || relation === 'school') return isDepartment;

  const isPartner = stated.relation === 'none' && !stated.isModifier && !isDepartment;
  const isOrganisation = isClient || isPartner || form === 'organisation';
  if (relation !== 'location' && (!isOrganisation || hasWord(words, KNOWN_TOOL))) return true;
  if (relation === 'affiliation' || isModifier) return relation !== 'affiliation';
  // With no job named, "on the team at" a client reads as having worked there.
  const namesJob = sources.some((job) => isJob(job) && sharesWord(sentence, job.organisation));
  const hasContext = !!entry || namesJob || BEFORE_NAME.otherPerson.test(leadIn);
  // "Launched the range at Boots" restates its source. "Sold software at Boots" borrows only the name.
  const isRestated = restatesSource([...readBefore(list), ...readAfter(list)], list, source.words);
  if (relation === 'location') return isRestated && (hasContext || !isClient);
  return isRestated || !!entry || leadIn === '' || BEFORE_NAME.partner.test(leadIn);
}

/** Whether a name that the evidence lacks is an organisation's, and not a tool's or a subject's. */
function isNewOrganisation(name: Name, comparison: Comparison): boolean {
  const { words, relation, form, isModifier, leadIn, list } = name;
  const { text, scopeKind, sources, careerByStem, posting } = comparison;
  const longForms = sources.flatMap((source) => findExpandedWords(comparison.words, source.words));
  if (words.every((word) => longForms.includes(word))) return false;
  if (relation === 'employer') return true;
  if ((isModifier || relation === 'client') && !words.some(isUnstated)) return false;
  if (form === 'advertiser')
    return scopeKind !== 'general' || !hasWord(comparison.words, GOAL_WORD);
  if (relation === 'location') return true;
  if (scopeKind === 'application' && hasApplicationCue(text)) return false;
  if (posting.requirements.some((line) => getStatedShare(words, line.words) === 1)) return false;
  // "A Church of England school" describes an employer, and does not name it.
  const isDescription = isModifier && (words.length === 1 || /\ban?$/.test(leadIn));
  if (form === 'organisation') return relation !== 'none' || !isDescription;
  const items = list.flatMap(({ stem }) => careerByStem.get(stem) ?? []);
  if (hasWord(list, KNOWN_TOOL) || items.some(({ item }) => item?.kind === 'tool')) return false;
  if (form === 'proper') return relation !== 'none' || (!isModifier && leadIn !== '');
  // "For GPs" and "for the Head Chef" name people.
  const last = words.at(-1);
  const isPerson = /\p{Lu}s$/u.test(last?.text ?? '') || isJobTitleWord(last, comparison);
  return relation !== 'none' && !isModifier && !isPerson;
}

function isUnsupported(name: Name, comparison: Comparison): boolean {
  const { words, form, relation } = name;
  const { sources, candidates, careerByStem, language } = comparison;
  const isGerman = language === 'de';
  const isNoun = form === 'common' || (isGerman && form === 'unclear' && !words[0]?.isAcronym);
  if (isNoun || relation === 'topic') return false;
  const indexedSources = words.flatMap(({ stem }) => careerByStem.get(stem) ?? []);
  let isMentioned = false;
  for (const source of new Set([...sources, ...indexedSources, ...candidates])) {
    if (!mentionsName(source, name, comparison)) continue;
    if ((source.isHeading ? fitsRecord : fitsStatement)(source, name, comparison)) return false;
    isMentioned = true;
  }
  // In German, a new noun is taken for a name only by its form, or where an employer would stand.
  const isWorkplace = relation === 'employer' || words[0]?.previous?.key === 'bei';
  const isName = !isGerman || isWorkplace || form === 'organisation' || form === 'advertiser';
  return isMentioned || (isName && isNewOrganisation(name, comparison));
}

/** Finds new organisations, and known ones in a new relation, such as a client as an employer. */
export const checkEmployers: Check = (comparison) =>
  findNames(comparison, comparison)
    .filter((name) => isUnsupported(name, comparison))
    .flatMap(({ words }) => createFinding(comparison.text, 'employer', words));
