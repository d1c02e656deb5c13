import type { CvLine } from '../lines/cvLine';
import { getFirstWord } from '../words/wordTable';
import { isAnnotation, isDuration } from './annotations';
import { classifyLine, classifyLines, type EntryLine } from './entryLines';
import { findPeriod, type Period } from './periods';
import { isProse, splitPieces } from './pieces';
import { isJobTitle, namesOrganisation } from './vocabulary';

const MAX_SENTENCE_LENGTH = 120;
const MAX_BULLETED_TITLE_LENGTH = 40;

/** If the section starts with a bullet, classifies each bullet with or above a date as a header. */
function classifyBulletedHeaders(lines: readonly EntryLine[]): readonly EntryLine[] {
  const [first] = lines;
  if (!first?.bullet) return lines;
  const isDated = ({ text }: EntryLine): boolean => findPeriod(text)?.isRange === true;
  return lines.map((line, index) => {
    const [next, later] = lines.slice(index + 1, index + 3);
    const isAboveDate = next?.isHeader && !next.bullet && (next.period ?? later?.period);
    return line.bullet &&
      line.look === first.look &&
      (isAboveDate || (isDated(first) && isDated(line)))
      ? { ...classifyLine({ ...line, bullet: false }), bullet: true }
      : line;
  });
}

/** Returns the one period that the dates of two close lines state, if they belong to one entry. */
function mergePeriods(upper: EntryLine, lower: EntryLine): Period | undefined {
  const [first, second] = [upper.period, lower.period];
  if (!first || !second || (lower.pieces.length > 0 && lower.look === upper.look)) return undefined;
  const getYears = ({ start, end }: Period): string =>
    [start, end].map((date) => date?.slice(0, 4)).join();
  if (second.isRange)
    return lower.pieces.length === 0 && getYears(first) === getYears(second) ? second : undefined;
  const [start, end] = [first.start, second.start].sort();
  return first.isRange || start?.length !== end?.length
    ? undefined
    : { start, end, current: false, isRange: true };
}

/** Merges a start date above an end date, and a period that is repeated below its header. */
function mergeStackedDates(lines: readonly EntryLine[]): EntryLine[] {
  const merged = lines.map((line) => ({ ...line }));
  merged.forEach((upper, index) => {
    const [next, later] = merged.slice(index + 1, index + 3);
    const lower =
      next?.isHeader && !next.period && later?.period?.isRange && upper.pieces.length > 0
        ? later
        : next;
    const period = lower && mergePeriods(upper, lower);
    if (period) [upper.period, lower.period] = [period, undefined];
  });
  return merged;
}

/** LinkedIn sets an employer, a title, and dates with their duration in three decreasing sizes. */
function markLinkedinFields(lines: readonly EntryLine[]): EntryLine[] {
  const isLargerThanNext = (index: number): boolean =>
    (lines[index]?.size ?? 0) > (lines[index + 1]?.size ?? Infinity);
  const isTitle = (index: number): boolean => {
    const { period, pieces, text = '' } = lines[index + 1] ?? {};
    const hasDuration = isDuration(/\((.+)\)$/.exec(text)?.[1] ?? '');
    return period !== undefined && pieces?.length === 0 && hasDuration && isLargerThanNext(index);
  };
  const isEmployer = (index: number): boolean => isTitle(index + 1) && isLargerThanNext(index);
  if (!isEmployer(0)) return [...lines];
  return lines.map((line, index) =>
    isTitle(index) || isEmployer(index)
      ? {
          ...line,
          isHeader: true,
          period: undefined,
          pieces: [line.text],
          field: isTitle(index) ? 'title' : 'employer',
        }
      : line,
  );
}

/** Lets a short sentence beside a date supply fields if its first clause is a title or a name. */
function exposeNamesInSentences(lines: readonly EntryLine[]): EntryLine[] {
  return lines.map((line, index) => {
    const { text, bullet, isHeader } = line;
    const isBesideDate = [-1, 1].some((step) => {
      const [next, later] = [lines[index + step], lines[index + 2 * step]];
      return bullet
        ? step < 0 && next?.period
        : (next?.period ?? (next?.isHeader && later?.period));
    });
    if (isHeader || !isBesideDate || text.length > MAX_SENTENCE_LENGTH) return line;
    const [clause = ''] = text.split(/[\t,|]|\. | (?:[-–—]|at|for|with|en|pour|para|chez) /, 1);
    const isName = bullet
      ? namesOrganisation(getFirstWord(clause))
      : /^\p{Lu}\S*(?: \p{Lu}\S*)+$/u.test(clause) && clause !== text;
    const isTitle = isJobTitle(clause) && (!bullet || text.length <= MAX_BULLETED_TITLE_LENGTH);
    if (!(isName || isTitle) || isProse(clause) || isAnnotation(text)) return line;
    return { ...line, pieces: splitPieces(text.replace(/\.$/, '')) };
  });
}

/** Classifies a section of jobs, and leaves a period only on the lines that anchor an entry. */
export function classifyJobLines(lines: readonly CvLine[]): EntryLine[] {
  // In an outline, headers and dates are bullets too.
  const isOutline = lines.every(({ bullet }) => bullet);
  const classified = markLinkedinFields(classifyBulletedHeaders(classifyLines(lines, isOutline)));
  return exposeNamesInSentences(mergeStackedDates(classified));
}
