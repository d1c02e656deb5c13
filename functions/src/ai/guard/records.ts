import { now } from '@/utils/days';
import { hasWord, joinKeys, type Phrase } from './phrases';
import { isJob, type Source } from './sources';
import { impliesTerm, type Term } from './terms';
import { JUNIOR_RANK } from './vocabulary/claims';
import * as cues from './vocabulary/qualifications';

/** As in "RDMS" and "LMT", which start with "Registered" and "Licensed". */
const LICENCE_INITIALS = /^[RL][A-Z]{1,3}$/;

function getCourseTermName(title: Phrase): string {
  if (hasWord(title, cues.LICENSED_WORK) || LICENCE_INITIALS.test(title[0]?.text ?? ''))
    return 'licence';
  const isExamined = title.some(
    (word) => word.term?.kind === 'credential' || cues.LEVEL.test(word.text),
  );
  return isExamined || title.length === 1 ? 'certificate' : 'qualification';
}

function getImplicitTermNames(source: Source): string[] {
  const { item, text, title } = source;
  if (item?.kind === 'course') return [getCourseTermName(title)];
  if (item?.kind === 'education')
    return cues.EDUCATION_TERMS.flatMap(([name, form]) => (form.test(text) ? name : []));
  if (!isJob(source) || hasWord(title, JUNIOR_RANK)) return ['training'];
  if (hasWord(title, /^nurse$/)) return ['RN'];
  return [hasWord(title, cues.LICENSED_WORK) ? 'licence' : 'qualified'];
}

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
