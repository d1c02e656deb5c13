import { now } from '@/utils/days';
import { hasWord, type Phrase } from './phrases';
import { isJob, type Source } from './sources';
import { impliesTerm } from './terms';
import { JUNIOR_RANK } from './vocabulary/claims';
import * as cues from './vocabulary/records';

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
