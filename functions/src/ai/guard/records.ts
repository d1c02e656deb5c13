import { now } from '@/utils/days';
import { hasWord, joinKeys, type Phrase } from './phrases';
import { isJob, type Source } from './sources';
import { impliesTerm, type Term } from './terms';
import { JUNIOR_RANK } from './vocabulary/claims';
import * as cues from './vocabulary/qualifications';

/** Returns the terms that a record holds because of its kind, whatever its words. */
function getImplicitTermNames(source: Source): string[] {
  const { item, text, title } = source;
  if (item?.kind === 'education')
    return cues.EDUCATION_TERMS.flatMap(([name, form]) => (form.test(text) ? name : []));
  const isLicensed = hasWord(title, cues.LICENSED_WORK);
  if (isJob(source) && !hasWord(title, JUNIOR_RANK))
    return [isLicensed ? 'licence' : 'qualified', hasWord(title, /^nurse$/) ? 'RN' : 'training'];
  if (item?.kind !== 'course') return ['training'];
  if (hasWord(title, cues.INTRODUCTORY_COURSE)) return ['weiterbildung'];
  if (isLicensed) return ['licence'];
  const isExamined = title.some(
    (word) => word.term?.kind === 'credential' || cues.LEVEL.test(word.text),
  );
  return [isExamined || title.length === 1 ? 'certificate' : 'qualification'];
}

/** Whether the record `source` holds `term` or a narrower one. */
export function holdsTerm(source: Source, term: Term): boolean {
  // A job's location, such as "Boston, MA", holds nothing.
  const words = isJob(source) ? source.title : source.words;
  const names = words.flatMap((word) => word.term?.name ?? []);
  return [...names, ...getImplicitTermNames(source)].some((name) => impliesTerm(name, term.name));
}

/** Whether `source` is study that is not complete, and `sentence` does not say so. */
export function hidesUnfinishedStudy(sentence: Phrase, { item, words }: Source): boolean {
  const endsInFuture = item?.kind === 'education' && (item.endDate ?? '') > now();
  if (!endsInFuture && !cues.UNFINISHED_STUDY.test(joinKeys(words))) return false;
  return !cues.UNFINISHED_STUDY.test(joinKeys(sentence)) && !hasWord(sentence, cues.STUDENT);
}
