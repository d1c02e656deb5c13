import { isSameFigure } from '@/domain/figures/findFigures';
import { findStatedWords, parseText, type Source } from '../sources';
import { findRuns, isCapitalised, splitClauses } from '../words';
import { createFinding, isNew, type Check, type ComparedWord, type Comparison } from './check';

/** The figure in "Level 3", "2:1", "3.4 GPA" or "GPA of 3.4". */
const GRADE = /(?<=\blevel )\d\b|\b2:[12]\b|\d\.\d+(?= GPA)|(?<=GPA:? (?:of )?)\d\.\d+/gi;

/** Finds names that are a recorded course with a word or a level changed, as "Advanced" for "Basic". */
function findAlteredCourses({ words, figures, career }: Comparison): ComparedWord[][] {
  return findRuns(words, ({ isName }) => isName).filter((name) => {
    const level = figures.find(({ start }) => start === (name.at(-1)?.end ?? 0) + 1);
    const isExact = (source: Source): boolean =>
      findStatedWords(name, source).length === name.length &&
      (!level || source.figures.some((figure) => isSameFigure(figure, level)));
    const isSimilar = ({ item }: Source): boolean => {
      const course = parseText(item?.kind === 'course' ? item.name : '');
      const isLevelled = level !== undefined && course.figures.length > 0;
      const minCount = isLevelled ? 2 : Math.max(2, course.words.length * 0.5);
      return findStatedWords(name, course).length >= minCount;
    };
    return (level ?? name.some(isNew)) && career.some(isSimilar) && !career.some(isExact);
  });
}

/** In the list of courses, an entry must name a recorded course, and add no other name to it. */
function findUnrecordedCourse({ words, sources }: Comparison): ComparedWord[] {
  const contentWords = words.filter(({ isContent }) => isContent);
  const isNamed = (source: Source): boolean => {
    const name = source.item?.kind === 'course' ? parseText(source.item.name) : source;
    return findStatedWords(name.words, { words }).length * 3 >= name.words.length;
  };
  const recordSources = sources.filter(({ item }) => item);
  const isRecorded = sources.some(isNamed) && recordSources.slice(1).every(isNamed);
  return isRecorded && !contentWords.some((word) => isNew(word) && isCapitalised(word))
    ? []
    : contentWords;
}

/** Finds a level or a grade that differs from that of the record named beside it. */
function findAlteredGrades({ text, words, sources }: Comparison): ComparedWord[][] {
  const records = sources.filter(({ item }) => item?.kind === 'education' || item?.kind === 'course');
  return Array.from(text.matchAll(GRADE), ({ 0: grade, index }) => {
    const clause = splitClauses(words).findLast(([first]) => first && first.start <= index) ?? [];
    const counts = records.map((record) => findStatedWords(clause, record).length);
    const namedRecords = records.filter((_, position) => counts[position] === Math.max(...counts));
    const otherSources = sources.filter((source) => !records.includes(source));
    const isAltered =
      namedRecords.some((record) => record.text.search(GRADE) >= 0) &&
      !namedRecords.some((record) => record.text.includes(grade)) &&
      !otherSources.some((source) => source.text.match(GRADE)?.includes(grade));
    const start = clause[0]?.start ?? index;
    const end = Math.max(clause.at(-1)?.end ?? 0, index + grade.length);
    return isAltered ? words.filter((word) => start <= word.start && word.end <= end) : [];
  });
}

/** Finds a recorded course or degree whose name, level or grade was changed, and an added course. */
export const checkCourses: Check = (comparison) =>
  [
    comparison.scopeKind === 'courses' ? findUnrecordedCourse(comparison) : [],
    ...findAlteredCourses(comparison),
    ...findAlteredGrades(comparison),
  ].flatMap((words) => createFinding(comparison, 'qualification', words));
