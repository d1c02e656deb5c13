import type { CvSection } from '../../types/cv.types';
import type { Line } from '../../types/line.types';
import { moveItem, type Direction } from '../../utils/arrays';

/** What stands under one heading: a run of jobs or degrees, or any other section alone. */
export type SectionGroup = [CvSection, ...CvSection[]];

function areInSameGroup(first: CvSection, second: CvSection): boolean {
  return Boolean(first.entry && second.entry) && first.heading === second.heading;
}

export function groupSections(sections: readonly CvSection[]): SectionGroup[] {
  const groups: SectionGroup[] = [];
  for (const section of sections) {
    const last = groups[groups.length - 1];
    if (last && areInSameGroup(last[0], section)) last.push(section);
    else groups.push([section]);
  }
  return groups;
}

/** Stays the same while a group's sections change places. */
export function getGroupKey(group: SectionGroup): string {
  return group.map(({ key }) => key).reduce((least, key) => (key < least ? key : least));
}

export function moveSection(
  sections: readonly CvSection[],
  key: string,
  direction: Direction,
): CvSection[] {
  const from = sections.findIndex((section) => section.key === key);
  return moveItem(sections, from, direction);
}

/** Moves all that stands under the section's heading past the neighbouring heading. */
export function moveGroup(
  sections: readonly CvSection[],
  key: string,
  direction: Direction,
): CvSection[] {
  const groups = groupSections(sections);
  const from = groups.findIndex((group) => group.some((section) => section.key === key));
  return moveItem(groups, from, direction).flat();
}

export function updateSections(
  sections: readonly CvSection[],
  keys: readonly string[],
  fields: Partial<CvSection>,
): CvSection[] {
  return sections.map((section) =>
    keys.includes(section.key) ? { ...section, ...fields } : section,
  );
}

export function updateSectionLines(
  sections: readonly CvSection[],
  key: string,
  update: (lines: Line[]) => Line[],
): CvSection[] {
  return sections.map((section) =>
    section.key === key ? { ...section, lines: update(section.lines) } : section,
  );
}

/** Applies `update` to every line. A section whose lines are all unchanged keeps its identity. */
export function mapLines(
  sections: readonly CvSection[],
  update: (line: Line) => Line,
): CvSection[] {
  return sections.map((section) => {
    const lines = section.lines.map(update);
    return lines.every((line, index) => line === section.lines[index])
      ? section
      : { ...section, lines };
  });
}

export function removeSections(
  sections: readonly CvSection[],
  keys: readonly string[],
): CvSection[] {
  return sections.filter((section) => !keys.includes(section.key));
}

/** Puts one job or degree under another heading, without cutting its old group in two. */
export function moveUnderHeading(
  sections: readonly CvSection[],
  key: string,
  heading: string,
): CvSection[] {
  const groups = groupSections(sections);
  const own = groups.find((group) => group.some((section) => section.key === key));
  const target = groups.find(([first]) => first.entry && first.heading === heading) ?? own;
  if (!own || own[0].heading === heading) return [...sections];
  const arrival = own
    .filter((section) => section.key === key)
    .map((section) => ({ ...section, heading }));
  return groups.flatMap((group) => [
    ...removeSections(group, [key]),
    ...(group === target ? arrival : []),
  ]);
}
