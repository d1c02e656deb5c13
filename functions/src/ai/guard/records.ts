import { now } from '@/utils/days';
import { getStatedShare, isCompoundOf } from './matching';
import { hasWord, type Phrase } from './phrases';
import { isJob, isQualification, type Source } from './sources';
import { impliesTerm } from './terms';
import { JUNIOR_RANK } from './vocabulary/claims';
import * as cues from './vocabulary/records';
import { COMPOUND_HEAD } from './vocabulary/terms';
import type { Word } from './words';

/** As in "RDMS" and "LMT", which start with "Registered" and "Licensed". */
const LICENCE_INITIALS = /^[RL][A-Z]{1,3}\b/;

function getImplicitTerms(source: Source): string[] {
  const { item, text, title } = source;
  const isLicensed = hasWord(title, cues.LICENSED_WORK) || LICENCE_INITIALS.test(text);
  if (item?.kind === 'course') return ['course', isLicensed ? 'licence' : 'qualification'];
  if (item?.kind === 'education')
    return cues.EDUCATION_TERMS.flatMap(([term, form]) => (form.test(text) ? term : []));
  if (!isJob(source) || hasWord(title, JUNIOR_RANK)) return ['training'];
  return [isLicensed ? 'licence' : 'training'];
}

export function holdsTerm(source: Source, term: string): boolean {
  // A job's location, such as "Boston, MA", holds nothing.
  const terms = (isJob(source) ? source.title : source.words).flatMap((word) => word.term ?? []);
  return [...terms, ...getImplicitTerms(source)].some((held) => impliesTerm(held, term));
}

const saysUnfinished = (words: Phrase): boolean =>
  words.some(({ key, next }) =>
    [key, `${key} ${next?.key}`].some((text) => cues.UNFINISHED_STUDY.test(text)),
  );

/** Whether `source` is study that is not complete, and `sentence` does not say so. */
export function hidesUnfinishedStudy(sentence: Phrase, { item, words }: Source): boolean {
  const endsInFuture = item?.kind === 'education' && (item.endDate ?? '') > now();
  if (!endsInFuture && !saysUnfinished(words)) return false;
  return !saysUnfinished(sentence) && !hasWord(sentence, cues.STUDENT);
}

/** A course has one date, which serves as both. */
export function getDate({ item }: Source, field: 'startDate' | 'endDate'): string {
  if (item?.kind === 'course') return item.completedDate ?? '';
  return item?.kind === 'education' || item?.kind === 'experience' ? (item[field] ?? '') : '';
}

/** A course that is named as such has a certificate, but "Budgeting on AWS" is not "AWS-certified". */
function namesCertificate(claim: Phrase, { item, title, text }: Source): boolean {
  if (item?.kind !== 'course') return false;
  if (hasWord(title, cues.INTRODUCTION) && !hasWord(claim, cues.INTRODUCTION)) return false;
  if (getStatedShare(title, claim) > 0.5) return true;
  const isNamed =
    claim.some(({ key }) => key === title[0]?.key) || cues.CERTIFICATE_NAME.test(text);
  return isNamed && !title.some(({ term }) => term === 'course');
}

/** As in "Water Damage Restoration Technician (WRT)", and "ZFA" for "Zahnmedizinische Fachangestellte". */
function abbreviatesTitle({ key, isAcronym, separator }: Word, title: Phrase): boolean {
  if (!isAcronym || key.length > 6 || !title.some((word) => word.key[0] === key[0])) return false;
  const compounds = title.flatMap((word) => (word.key.length > 13 ? word.key : [])).join('');
  const initials = separator === ' (' ? title.map((word) => word.key[0]).join('') : '';
  const letters = new RegExp([...key.replace(/\W/g, '')].join('.*'));
  return letters.test(compounds) || letters.test(initials);
}

/** Whether `source` implies a `word` of `claim` that it does not state. */
export function impliesWord(source: Source, word: Word, claim: Phrase): boolean {
  const [{ key, term, tag, isName }, { text, title }] = [word, source];
  const subject = term ? key.slice(0, COMPOUND_HEAD.exec(key)?.index ?? 0) : key;
  const isField = cues.BROAD_FIELDS.some(([field, form]) => field.test(subject) && form.test(text));
  const hasSubject =
    !subject || cues.FILLER.test(subject) || isCompoundOf(subject, title) || isField;
  if (!term && word.isGeneric && (!word.isCapitalised || word.start === 0)) return true;
  if (!term)
    return (
      isQualification(source) && (hasSubject || tag === 'cue' || abbreviatesTitle(word, title))
    );
  // As in "diploma DELF B2" and "graduate of the Basic Leader Course".
  const hasName = !isName && claim.some((other) => other.term === 'course' || other.isAcronym);
  const isCertificate = term === 'certificate' || (hasName && /^(?:graduate|diploma)$/.test(term));
  return (
    hasSubject && (holdsTerm(source, term) || (isCertificate && namesCertificate(claim, source)))
  );
}
