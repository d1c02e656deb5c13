import type { EvidenceFieldsOf } from '@/types/evidence.types';
import type { Career, Provenance } from '../career';
import { formatSourceLines, getLineText, type CvLine } from '../lines/cvLine';
import { describeAmbiguousDate } from './doubts';
import { findPeriod, isOnlyPeriod } from './periods';
import { splitPieces, trimMarks } from './pieces';
import { namesOrganisation } from './vocabulary';

type Course = EvidenceFieldsOf<'course'> & Provenance;

const LONGEST_NAME = 200;
const COURSE_WORD = /certif|course|licen[cs]e|training|diploma/i;

function parseCourse(line: CvLine): Course {
  const found = findPeriod(line.text, line.dateOrder);
  // Neither "Windows Server 2019 Basics" nor "expires 2027" says when it was completed.
  const isCompletion =
    found &&
    !/(?:expir\w+|until|through|valid to)\W{1,3}$/i.test(found.before) &&
    !(found.before && /^ \p{L}/u.test(found.after));
  const [first = '', ...rest] = splitPieces(
    isCompletion ? `${found.before}\t${found.after}` : line.text,
  );
  const join = [
    ...first.matchAll(
      /(?:,| [-–—]| by| from) (?![^()]*\)|associate|professional|level|part|inc|ltd)/gi,
    ),
  ].at(-1);
  const [name, provider] =
    join && rest.length === 0 && !/\d/.test(first.slice(join.index))
      ? [trimMarks(first.slice(0, join.index)), first.slice(join.index + join[0].length)]
      : [first, rest.join(', ')];
  return {
    kind: 'course',
    name,
    provider: provider || undefined,
    completedDate: isCompletion ? found.end : undefined,
    sourceLines: formatSourceLines([line]),
    doubts: [describeAmbiguousDate([line]) ?? []].flat(),
  };
}

/** Splits a table row such as "First aid | 2021 | Food hygiene | 2023" after each date. */
function splitCourseColumns(line: CvLine): CvLine[] {
  const pairs = line.text.match(/[^\t]+(?:\t[^\t]+)?/g) ?? [];
  const isDated = pairs.every((pair) => isOnlyPeriod(pair.split('\t')[1] ?? ''));
  return isDated ? pairs.map((text) => ({ ...line, text })) : [line];
}

/** Reads one course per line. Its provider and date may follow on separate lines. */
export function readCourses(sectionLines: readonly CvLine[]): Partial<Career> {
  const lines = sectionLines.flatMap(splitCourseColumns);
  const isCourse = ({ text }: CvLine): boolean =>
    text.length <= LONGEST_NAME && !/^(https?:|credential id)/i.test(text);
  const findings: Course[] = [];
  const courses = lines.filter(isCourse).map((line) => ({ line, course: parseCourse(line) }));
  for (const [index, { line, course }] of courses.entries()) {
    const last = findings.at(-1);
    const isAboveItsDate = courses[index + 1]?.course.name === '' && !last?.completedDate;
    const isStyledAsProvider =
      isAboveItsDate || line.look !== lines[0]?.look || namesOrganisation(course.name);
    const isProvider =
      isStyledAsProvider && !line.bullet && !course.provider && !COURSE_WORD.test(course.name);
    if (last && (!course.name || (isProvider && !last.provider))) {
      last.provider ??= course.name || undefined;
      last.completedDate ??= course.completedDate;
      last.sourceLines?.push(...formatSourceLines([line]));
    } else findings.push(course);
  }
  return { findings, unplaced: lines.filter((line) => !isCourse(line)).map(getLineText) };
}
