import type { EntryLine } from './entryLines';
import type { FieldCandidate } from './fieldCandidates';
import { isPlaceLine } from './headerSegments';
import { trimMarks } from './pieces';
import { isPlace } from './places';
import type { RoleCandidate } from './roleCandidates';
import { isSelfEmployed, scoreTitle } from './vocabulary';

export interface Role extends RoleCandidate {
  /** The employer of an earlier entry that heads this one. Set only if `employer` is not. */
  sharedEmployer?: FieldCandidate;
  /** How much lower the best reading with another title or employer scores. */
  margin?: number;
}

/** True if unused text after `title`, or `lineAbove`, may be another employer. */
function mayNameEmployer(
  title: FieldCandidate,
  lineAbove?: EntryLine,
  employerLook?: string,
): boolean {
  const textAfterTitle = trimMarks(title.last.piece.slice(title.last.end));
  if (!isPlace(textAfterTitle) || isSelfEmployed(title.text)) return true;
  return lineAbove?.isHeader === true && lineAbove.look === employerLook && !isPlaceLine(lineAbove);
}

/** Returns the employer of `previous` if it is on a line above its title and so heads `role` too. */
export function findSharedEmployer(previous: Role, role: Role): FieldCandidate | undefined {
  const { title } = role;
  const employer = previous.employer ?? previous.sharedEmployer;
  if (role.employer || !title || !employer) return undefined;
  if (previous.title && previous.title.first.lineIndex <= employer.last.lineIndex) return undefined;
  if (title.first.line.field) return employer;

  const [titleLook, employerLook] = [title.first.look, employer.first.look];
  const unusedLineAbove = role.startIndex > previous.endIndex ? role.lineAbove : undefined;
  if (mayNameEmployer(title, unusedLineAbove, employerLook)) return undefined;
  const hasTitleFont = titleLook === previous.title?.first.look && titleLook !== employerLook;
  return hasTitleFont || scoreTitle(title.text) > 0 ? employer : undefined;
}
