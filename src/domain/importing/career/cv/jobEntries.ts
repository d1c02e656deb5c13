import type { CvLine } from '../lines/cvLine';
import { classifyLine, classifyLines, isAnnotation, type EntryLine } from './entryLines';
import { isPlaceLine, type Separator } from './headerSegments';
import { findPeriod, type Period } from './periods';
import { isProse, splitPieces } from './pieces';
import { findRoleCandidates } from './roleCandidates';
import { selectRoles } from './selectRoles';
import type { Role } from './sharedEmployer';
import { isJobTitle, namesOrganisation } from './vocabulary';

export interface JobEntry {
  role: Role;
  period?: Period;
  header: EntryLine[];
  /** A line below the header that holds only the location. */
  placeLine?: EntryLine;
  body: EntryLine[];
}

const WEAK_SEPARATORS: Separator[] = ['space', 'slash', 'locative', 'preposition', 'as'];
const MAX_SENTENCE_LENGTH = 120;
const MAX_BULLETED_TITLE_LENGTH = 40;
const MAX_UNDATED_HEADER_LINE_COUNT = 3;

/** If the section starts with a bullet, classifies each bullet with or above a date as a header. */
function classifyBulletedHeaders(lines: readonly EntryLine[]): readonly EntryLine[] {
  const [first] = lines;
  if (!first?.bullet) return lines;
  const hasDatedBullets = findPeriod(first.text)?.isRange;
  return lines.map((line, index) => {
    const [next, later] = lines.slice(index + 1, index + 3);
    const isAboveDate = next?.isHeader && !next.bullet && (next.period ?? later?.period);
    return line.bullet && (isAboveDate || (hasDatedBullets && findPeriod(line.text)?.isRange))
      ? { ...classifyLine({ ...line, bullet: false }), bullet: true }
      : line;
  });
}

/** Lets a short sentence beside a date supply fields if its first clause is a title or a name. */
function exposeNamesInSentences(lines: readonly EntryLine[]): EntryLine[] {
  return lines.map((line, index) => {
    const { text, bullet, isHeader } = line;
    const isBesideDate = lines[index - 1]?.period ?? (!bullet && lines[index + 1]?.period);
    if (isHeader || !isBesideDate || text.length > MAX_SENTENCE_LENGTH) return line;
    const [clause = ''] = text.split(/[\t,|]| (?:[-–—]|at|for|with) /, 1);
    const isName = bullet
      ? namesOrganisation(clause.split(' ', 1).join())
      : /^\p{Lu}\S*(?: \p{Lu}\S*)+$/u.test(clause) && clause !== text;
    const isTitle = isJobTitle(clause) && (!bullet || text.length <= MAX_BULLETED_TITLE_LENGTH);
    if (!(isName || isTitle) || isProse(clause) || isAnnotation(text)) return line;
    return { ...line, pieces: splitPieces(text.replace(/\.$/, '')) };
  });
}

/** True if `role` has a known title and an employer, and neither follows a weak separator. */
function isExplicitRole({ title, employer }: Role): boolean {
  if (!title || !employer || !isJobTitle(title.text)) return false;
  return [title, employer].every(({ first }) => !WEAK_SEPARATORS.includes(first.separator));
}

/** Finds jobs without dates in the lines from `gapStart` up to `gapEnd`. */
function findUndatedRoles(lines: readonly EntryLine[], gapStart: number, gapEnd: number): Role[] {
  const roles: Role[] = [];
  for (let index = gapStart; index < gapEnd; index += 1) {
    if (!lines[index]?.isHeader || lines[index - 1]?.isHeader) continue;
    const maxEndIndex = Math.min(gapEnd, index + MAX_UNDATED_HEADER_LINE_COUNT);
    const role = findRoleCandidates(lines, index).find(
      ({ startIndex, endIndex }) =>
        startIndex === index &&
        endIndex <= maxEndIndex &&
        lines.slice(startIndex, endIndex).every(({ isHeader }) => isHeader),
    );
    if (role && isExplicitRole(role)) roles.push(role);
  }
  return roles;
}

function findRoles(lines: readonly EntryLine[]): Role[] {
  const datedRoles = selectRoles(
    lines.flatMap((line, index) => (line.period ? [findRoleCandidates(lines, index)] : [])),
  );
  return [...datedRoles, undefined].flatMap((role, index) => [
    ...findUndatedRoles(
      lines,
      datedRoles[index - 1]?.endIndex ?? 0,
      role?.startIndex ?? lines.length,
    ),
    ...(role ? [role] : []),
  ]);
}

/** Splits a section into jobs. Each date anchors one job. `leadingLines` precede the first job. */
export function findJobEntries(sectionLines: readonly CvLine[]): {
  leadingLines: EntryLine[];
  entries: JobEntry[];
} {
  const lines = exposeNamesInSentences(classifyBulletedHeaders(classifyLines(sectionLines)));
  const roles = findRoles(lines);
  const entries = roles.map((role, index): JobEntry => {
    const header = lines.slice(role.startIndex, role.endIndex);
    const body = lines.slice(role.endIndex, roles[index + 1]?.startIndex);
    const placeLine = body[0] && isPlaceLine(body[0]) ? body.shift() : undefined;
    return { role, period: lines[role.anchorIndex]?.period, header, placeLine, body };
  });
  return { leadingLines: lines.slice(0, roles[0]?.startIndex), entries };
}
