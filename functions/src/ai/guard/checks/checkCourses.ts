import { isSameFigure } from '@/domain/figures/findFigures';
import { fold } from '@/utils/text';
import { findStatedWords, parseText, type Source } from '../sources';
import { CREDENTIAL_WORD } from '../vocabulary/records';
import { findRuns, isCapitalised, splitClauses } from '../words';
import { createFinding, isNew, type Check, type ComparedWord, type Comparison } from './check';

/** The grade in "Level 3", "2:1", "3.4 GPA" or "GPA of 3.4". */
const GRADE =
  /(?<=\blevel )\d\b|\b2:[12]\b|\d\.\d+(?= GPA)|(?<=GPA:? (?:of )?)\d\.\d+|(?<=mention )(?:très |assez )?bien|(?:summa |magna )?cum laude/gi;
/** "Class 1" or "Category C", and the word after it. */
const CLASS_NAME = /\b(\p{Lu}\p{Ll}+ (?:\d{1,2}|\p{Lu}))[ -](\p{L}+)/gu;
/** "Holds" or "completed" with all that it governs: capitalised words, figures and the words that join them. */
const HELD_NAMES =
  /\b(?:[Hh]old(?:s|ing|er of)?|[Cc]ompleted|[Pp]assed|[Oo]btained|[Gg]ained(?= the)|[Vv]alid)(?:,? (?:an?|the|and|in|of|&|current|valid|[\p{Lu}\d(][^\s,]*)(?![^\s,.]))+/gu;

function getWordsInRange(
  words: readonly ComparedWord[],
  start: number,
  end: number,
): ComparedWord[] {
  return words.filter((word) => start <= word.start && word.end <= end);
}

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
  const records = sources.filter(
    ({ item }) => item?.kind === 'education' || item?.kind === 'course',
  );
  return Array.from(text.matchAll(GRADE), ({ 0: grade, index }) => {
    const clause = splitClauses(words).findLast(([first]) => first && first.start <= index) ?? [];
    const counts = records.map((record) => findStatedWords(clause, record).length);
    const namedRecords = records.filter((_, position) => counts[position] === Math.max(...counts));
    const otherSources = sources.filter((source) => !records.includes(source));
    const isAltered =
      namedRecords.some((record) => record.text.search(GRADE) >= 0) &&
      ![...namedRecords, ...otherSources].some((source) =>
        source.text.toLowerCase().match(GRADE)?.includes(grade.toLowerCase()),
      );
    const start = clause[0]?.start ?? index;
    const end = Math.max(clause.at(-1)?.end ?? 0, index + grade.length);
    return isAltered ? getWordsInRange(words, start, end) : [];
  });
}

/** Finds a class of licence or certificate that the evidence lacks, as in "Class 1 licence". */
function findUnrecordedClasses({ text, words, career, candidates }: Comparison): ComparedWord[][] {
  return Array.from(
    text.matchAll(CLASS_NAME),
    ({ 0: phrase, 1: name = '', 2: cue = '', index }) => {
      const isRecorded = [...career, ...candidates].some((source) =>
        fold(source.text).includes(fold(name)),
      );
      return CREDENTIAL_WORD.test(fold(cue)) && !isRecorded
        ? getWordsInRange(words, index, index + phrase.length)
        : [];
    },
  );
}

/** Finds new names among what the writer holds or completed. Under a job, that may be a meeting or a project. */
function findHeldNames({ text, words, entry, career }: Comparison): ComparedWord[][] {
  // The number in "OSHA 30" or "AZ-104" is part of the name.
  const isNewCode = (word: ComparedWord): boolean =>
    /^\d{1,3}$/.test(word.key) &&
    /^[ -]$/.test(word.separator) &&
    words[words.indexOf(word) - 1]?.isAcronym === true &&
    !career.some((source) => source.isHeading && source.words.some(({ key }) => key === word.key));
  return Array.from(entry ? [] : text.matchAll(HELD_NAMES), ({ 0: phrase, index }) =>
    getWordsInRange(words, index, index + phrase.length).filter(
      (word) => (word.isName && isNew(word)) || isNewCode(word),
    ),
  );
}

/** Finds a recorded course or degree whose name, level or grade was changed, and an added course. */
export const checkCourses: Check = (comparison) =>
  [
    comparison.scopeKind === 'courses' ? findUnrecordedCourse(comparison) : [],
    ...findAlteredCourses(comparison),
    ...findAlteredGrades(comparison),
    ...findUnrecordedClasses(comparison),
    ...findHeldNames(comparison),
  ].flatMap((words) => createFinding(comparison, 'qualification', words));
