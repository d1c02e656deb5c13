import { SECTION_KINDS, type CvSection } from '../../types/cv.types';
import type { Line } from '../../types/line.types';
import { groupItems, insertItems } from '../../utils/arrays';
import { fold } from '../../utils/text';
import { removeLine, setLineHidden } from '../lines/lineCommands';
import { createLine } from '../lines/lineIds';
import { getDefaultLineKind, getRecencyKey } from './buildSections';
import { hasStandardHeading } from './localization';
import { updateSectionLines } from './outline';
import type { Wording } from './wording';

/** Matches a folded heading for volunteering, internships or projects, in each document language. */
const UNPAID_WORK_HEADING =
  /volunt|volont|benevol|ehrenamt|vrijwillig|charit|community|pro bono|unpaid|extra.?curric|associati|internship|placement|praktik|practicas|\bstages?\b|tirocin|estagio|pro(?:je[ck]?t|yect|gett)/;

/** The entries of the same kind that `section` joins, all of which have one heading. */
function findPeers(sections: readonly CvSection[], { kind }: CvSection): CvSection[] {
  const candidates = sections.filter(
    (other) =>
      other.entry &&
      other.kind === kind &&
      !(kind === 'job' && UNPAID_WORK_HEADING.test(fold(other.heading))),
  );
  const groups = [...groupItems(candidates, ({ heading }) => heading).values()];
  groups.sort((first, second) => second.length - first.length);
  return groups.find((group) => group.every(hasStandardHeading)) ?? groups[0] ?? [];
}

/** A job or degree goes among its own kind by date. Anything else goes where a CV usually has it. */
export function insertSection(sections: readonly CvSection[], section: CvSection): CvSection[] {
  const peers = findPeers(sections, section);
  const olderPeer = peers.find(({ entry }) => getRecencyKey(entry) < getRecencyKey(section.entry));
  const rank = SECTION_KINDS.indexOf(section.kind);
  const previous =
    peers.at(-1) ?? sections.filter(({ kind }) => SECTION_KINDS.indexOf(kind) <= rank).at(-1);
  const index = olderPeer
    ? sections.indexOf(olderPeer)
    : sections.findIndex((other) => other === previous) + 1;
  return insertItems(sections, index, [
    { ...section, heading: peers[0]?.heading ?? section.heading },
  ]);
}

export function findEntrySection(
  sections: readonly CvSection[],
  evidenceId: string | undefined,
): CvSection | undefined {
  return sections.find(({ entrySource }) => entrySource && entrySource.evidenceId === evidenceId);
}

/** The section in which the lines of `wording` belong, if the CV has it. */
export function findTargetSection(
  sections: readonly CvSection[],
  { evidenceId, entry, experienceId, sectionKind }: Wording,
): CvSection | undefined {
  if (entry) return findEntrySection(sections, evidenceId);
  const job = findEntrySection(sections, experienceId);
  return job && !job.hidden ? job : sections.find(({ kind }) => kind === sectionKind);
}

/** Appends `line`. A name goes after the last name of its group. */
export function appendLine(lines: readonly Line[], line: Line): Line[] {
  const lastInGroup = lines.filter(({ group }) => group === line.group).at(-1);
  return insertItems(lines, lastInGroup ? lines.indexOf(lastInGroup) + 1 : lines.length, [line]);
}

/** Makes `line` visible in `section`, and none of the lines that a hidden section already has. */
export function showLine(section: CvSection, line: Line): CvSection {
  const lines = section.lines.some(({ id }) => id === line.id)
    ? section.lines
    : appendLine(section.lines, line);
  const isHidden = (other: Line): boolean =>
    other.id !== line.id && Boolean(section.hidden || other.hidden);
  return {
    ...section,
    hidden: undefined,
    lines: lines.map((other) => setLineHidden(other, isHidden(other))),
  };
}

/** Moves a line, with its evidence, to the end of the section `targetKey`. */
export function moveLineToSection(
  sections: readonly CvSection[],
  lineId: string,
  targetKey: string,
): CvSection[] {
  const origin = sections.find(({ lines }) => lines.some(({ id }) => id === lineId));
  const line = origin?.lines.find(({ id }) => id === lineId);
  const target = sections.find(({ key }) => key === targetKey);
  if (!origin || !line || !target || origin === target) return [...sections];

  const targetKind = getDefaultLineKind(target.kind);
  const kind = line.kind === 'name' || targetKind === 'name' ? targetKind : line.kind;
  // A new id, because the origin may derive the old one again for its own first line.
  const movedLine = createLine({ ...line, kind, group: undefined });
  return updateSectionLines(sections, origin.key, (lines) => removeLine(lines, lineId)).map(
    (section) => (section === target ? showLine(target, movedLine) : section),
  );
}
