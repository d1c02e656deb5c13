import { groupConsecutiveItems } from '@/utils/arrays';
import { isDuration } from '../cv/annotations';
import { LINE_ROLES, type ClassifiedLine, type Field, type LineRole } from './types';

// LinkedIn's PDF is the commonest CV, and its type sizes prove what the network can only estimate.

const DEGREE_DATES = /· \([^()]*\d{4}\)$/;

function assignRole(line: ClassifiedLine, role: LineRole, provenField?: Field): ClassifiedLine {
  const roleProbabilities = { ...line.roleProbabilities };
  for (const name of LINE_ROLES) roleProbabilities[name] = Number(name === role);
  return {
    ...line,
    role,
    roleProbabilities,
    provenField,
    isDateLine: !provenField && role.endsWith('Header'),
  };
}

/** An employer, a title, and dates with their duration are set in three decreasing sizes. */
function markJobs(lines: ClassifiedLine[]): ClassifiedLine[] {
  const isLargerThanNext = (index: number): boolean =>
    (lines[index]?.size ?? 0) > (lines[index + 1]?.size ?? Infinity);
  const isTitle = (index: number): boolean => {
    const period = lines[index + 1]?.period;
    return (
      period?.before === '' && isDuration(period.after.slice(2, -1)) && isLargerThanNext(index)
    );
  };
  const isEmployer = (index: number): boolean => isTitle(index + 1) && isLargerThanNext(index);
  if (!isEmployer(0)) return lines;
  return lines.map((line, index) => {
    if (isEmployer(index)) return assignRole(line, 'jobStart', 'organisation');
    // A title that is wrapped onto two lines is left to the network.
    if (isTitle(index) && line.size !== lines[index - 1]?.size)
      return assignRole(line, isEmployer(index - 1) ? 'jobHeader' : 'jobStart', 'title');
    if ((line.size ?? 0) >= (lines[1]?.size ?? 0)) return line;
    if (isTitle(index - 2) && line.role === 'jobHeader')
      return assignRole(line, 'jobHeader', 'place');
    return assignRole(line, isTitle(index - 1) ? 'jobHeader' : 'jobText');
  });
}

/** "BSc, Physics · (2014 - 2017)" stands below a larger line with only the institution. */
function markStudies(lines: ClassifiedLine[]): ClassifiedLine[] {
  const degreeSize = lines.find(({ text }) => DEGREE_DATES.test(text))?.size ?? Infinity;
  if ((lines[0]?.size ?? 0) <= degreeSize) return lines;
  return lines.map((line) =>
    (line.size ?? 0) > degreeSize
      ? assignRole(line, 'studyStart', 'organisation')
      : assignRole(line, 'studyHeader'),
  );
}

export function applyLinkedinLayout(lines: readonly ClassifiedLine[]): ClassifiedLine[] {
  return groupConsecutiveItems(
    lines,
    (line, previous) => line.role === 'heading' || previous.role === 'heading',
  ).flatMap((section) =>
    section[0]?.topic === 'education' ? markStudies(section) : markJobs(section),
  );
}
