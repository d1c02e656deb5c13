// Whether a sentence gives a name of the evidence the same role as the evidence does.
import type { Sentence } from '../compareSentence';
import { findStatedWords, getStatedShare, restatesSource, sharesWord } from '../matching';
import { findNames, type Name } from '../mentions/findNames';
import { hasWord, readAfter, readBefore } from '../phrases';
import { holdsTerm } from '../records';
import { isJob, isQualification, type Source } from '../sources';
import { KNOWN_TOOL } from '../vocabulary/names';
import { BEFORE_NAME } from '../vocabulary/relations';
import { isQualificationWord } from '../words';

/** "At Durham I read history" and "student at Durham" claim no job. */
const STUDY_LEAD_IN = /(?:^|student |candidate )at$/;

const isWorkplaceOrSchool = ({ relation }: Name): boolean =>
  relation === 'employer' || relation === 'location' || relation === 'school';

/** A school or a course's provider is kept only beside its own qualification. */
function fitsIssuer(record: Source, name: Name, { words }: Sentence): boolean {
  const { relation, leadIn } = name;
  if (relation === 'employer' && !STUDY_LEAD_IN.test(leadIn)) return false;
  const isSchool = record.item?.kind === 'education';
  if ((isSchool && relation === 'school') || getStatedShare(record.title, words) > 0.5) return true;

  const issuer = findStatedWords(words, record.organisation).filter((word) => word.isCapitalised);
  const others = words.filter((word) => word.isContent && !issuer.includes(word));
  const namesQualification = others.some(isQualificationWord);
  if (isSchool && !namesQualification) return relation !== 'employer';
  const index = others.findLastIndex(({ start }) => start < (name.words[0]?.start ?? 0));
  const neighbours = others.slice(Math.max(index, 0), index + 2);
  if (neighbours.some(({ term }) => term && holdsTerm(record, term))) return true;
  if (relation === 'school' || (relation !== 'none' && !namesQualification)) return false;
  const subject = others.filter(({ term }) => !term);
  return sharesWord(subject, record.title);
}

function fitsRecord(record: Source, name: Name, sentence: Sentence): boolean {
  const { relation, leadIn, isModifier } = name;
  if (record.item === sentence.entry) return true;
  if (relation === 'none' && leadIn === '' && isModifier) return true;
  if (isJob(record)) return relation === 'none' || sentence.candidates.includes(record);
  if (!isQualification(record)) return !isWorkplaceOrSchool(name);
  if (sharesWord(name.words, record.organisation)) return fitsIssuer(record, name, sentence);
  // "Working at Heights" is the name of a course.
  return relation !== 'employer' || hasWord(record.title, /^at$/);
}

/** "Former Oncology nurse" names a department. */
function isDepartment({ isModifier, form, leadIn, relation }: Name): boolean {
  return isModifier && form === 'unclear' && relation !== 'school' && !leadIn.endsWith('ex');
}

function isThirdParty({ words, relation, isModifier }: Name): boolean {
  if (hasWord(words, KNOWN_TOOL)) return false;
  return relation === 'client' || (relation === 'none' && !isModifier);
}

/** With no job named, "on the team at" a client reads as having worked there. */
function hasOtherEmployer({ leadIn }: Name, { entry, sources, words }: Sentence): boolean {
  if (entry || BEFORE_NAME.otherPerson.test(leadIn)) return true;
  return sources.some((job) => isJob(job) && sharesWord(words, job.organisation));
}

function fitsStatement(statement: Source, name: Name, sentence: Sentence): boolean {
  const { words, relation, leadIn, list } = name;
  const stated = findNames(statement, sentence).find((other) => sharesWord(words, other.words));
  if (!stated || stated.relation === relation) return true;
  if (stated.relation !== 'client' && (!statement.item || isDepartment(name))) return true;
  if (!isWorkplaceOrSchool(name) && !isThirdParty(stated)) return true;
  if (relation === 'employer' || relation === 'school' || relation === 'affiliation') return false;
  if (name.isModifier) return true;

  // "Launched the range at Boots" restates its source. "Sold software at Boots" borrows the name.
  const phrase = [...readBefore(list), ...readAfter(list)];
  const isRestated = restatesSource(phrase, list, statement.words);
  if (relation === 'location') return isRestated && hasOtherEmployer(name, sentence);
  return isRestated || leadIn === '' || BEFORE_NAME.partner.test(leadIn);
}

export function fitsSource(source: Source, name: Name, sentence: Sentence): boolean {
  if (source.isHeading) return fitsRecord(source, name, sentence);
  // Every German noun has a capital, and most are not names.
  const isGermanNoun = sentence.language === 'de' && name.form !== 'organisation';
  return (isGermanNoun && name.relation !== 'employer') || fitsStatement(source, name, sentence);
}
