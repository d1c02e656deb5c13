import type { CvLine } from '../lines/cvLine';
import type { EntryLine } from './entryLines';
import { isPlaceLine, segmentLine, type Segment, type Separator } from './headerSegments';
import { classifyJobLines } from './jobLines';
import type { Period } from './periods';
import { findRoleCandidates } from './roleCandidates';
import { selectRoles } from './selectRoles';
import type { Role } from './sharedEmployer';
import { isJobTitle, namesRole } from './vocabulary';

export interface JobEntry {
  role: Role;
  period?: Period;
  header: EntryLine[];
  /** The segments of the header that are neither in the title nor in the employer. */
  unusedSegments: Segment[];
  /** A line below the header that holds only the location. */
  placeLine?: EntryLine;
  body: EntryLine[];
}

const WEAK_SEPARATORS: Separator[] = ['space', 'slash', 'locative', 'preposition', 'as'];
const MAX_UNDATED_HEADER_LINE_COUNT = 3;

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

function isEmphasised({ title, employer }: Role): boolean {
  return [title, employer].some((field) => field?.first.line.isEmphasised);
}

function startsWithin({ start = '' }: Period, outer: Period): boolean {
  return (
    start >= (outer.start ?? '').slice(0, start.length) &&
    (outer.current || start < (outer.end ?? ''))
  );
}

/** True for a stray date, such as a signature's, and for plain text dated within the job `parent`. */
function isDescription(role: Role, parent: Role, lines: readonly EntryLine[]): boolean {
  const [period, outer] = [role, parent].map(({ anchorIndex }) => lines[anchorIndex]?.period);
  if (!period || !outer || isEmphasised(role)) return false;
  const [name = '', otherName] = [role.title, role.employer].flatMap((field) => field?.text ?? []);
  if (!period.isRange && !otherName && !namesRole(name)) return true;
  const isPlain = lines.slice(role.startIndex, role.endIndex).every((line) => line.isPlain);
  return isPlain && isEmphasised(parent) && startsWithin(period, outer);
}

function findRoles(lines: readonly EntryLine[]): Role[] {
  const candidates = lines.flatMap((line, index) =>
    line.period ? [findRoleCandidates(lines, index)] : [],
  );
  const datedRoles: Role[] = [];
  for (const role of selectRoles(candidates)) {
    const parent = datedRoles.at(-1);
    if (!parent || !isDescription(role, parent, lines)) datedRoles.push(role);
  }
  const isLikeDatedRoles = ({ title, endIndex }: Role): boolean =>
    datedRoles.length === 0 ||
    (datedRoles.some((dated) => dated.title?.first.look === title?.first.look) &&
      [title?.first.line.isEmphasised, lines[endIndex]?.bullet].includes(true));
  return [...datedRoles, undefined].flatMap((role, index) => [
    ...findUndatedRoles(
      lines,
      datedRoles[index - 1]?.endIndex ?? 0,
      role?.startIndex ?? lines.length,
    ).filter(isLikeDatedRoles),
    ...(role ? [role] : []),
  ]);
}

function findUnusedSegments({ title, employer }: Role, header: readonly EntryLine[]): Segment[] {
  const usedSegments = [title, employer].flatMap((field) => field?.segments ?? []);
  return header
    .flatMap(segmentLine)
    .filter(
      ({ line, piece, start }) =>
        !usedSegments.some(
          (used) => used.line === line && used.piece === piece && used.start === start,
        ),
    );
}

export function getEntryLines({ header, placeLine, body }: JobEntry): EntryLine[] {
  return [header, placeLine ?? [], body].flat();
}

/** Splits a section into jobs. Each date anchors one job. `leadingLines` precede the first job. */
export function findJobEntries(sectionLines: readonly CvLine[]): {
  leadingLines: EntryLine[];
  entries: JobEntry[];
} {
  const lines = classifyJobLines(sectionLines);
  const roles = findRoles(lines);
  const entries = roles.map((role, index): JobEntry => {
    const header = lines.slice(role.startIndex, role.endIndex);
    const body = lines.slice(role.endIndex, roles[index + 1]?.startIndex);
    const placeLine = body[0] && isPlaceLine(body[0]) ? body.shift() : undefined;
    const unusedSegments = findUnusedSegments(role, header);
    return {
      role,
      period: lines[role.anchorIndex]?.period,
      header,
      unusedSegments,
      placeLine,
      body,
    };
  });
  return { leadingLines: lines.slice(0, roles[0]?.startIndex), entries };
}
