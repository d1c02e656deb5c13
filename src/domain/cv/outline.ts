import type { CvSection } from '../../types/cv.types';

/** What stands under one heading: a run of jobs or degrees, or any other section alone. */
export type SectionGroup = [CvSection, ...CvSection[]];

export type Direction = -1 | 1;

function belongTogether(first: CvSection, second: CvSection): boolean {
  return Boolean(first.entry && second.entry) && first.heading === second.heading;
}

export function groupSections(sections: readonly CvSection[]): SectionGroup[] {
  const groups: SectionGroup[] = [];
  for (const section of sections) {
    const last = groups[groups.length - 1];
    if (last && belongTogether(last[0], section)) last.push(section);
    else groups.push([section]);
  }
  return groups;
}

/** Stays the same while a group's sections change places. */
export function groupKey(group: SectionGroup): string {
  return group.map(({ key }) => key).reduce((least, key) => (key < least ? key : least));
}

function moved<Item>(items: readonly Item[], from: number, direction: Direction): Item[] {
  const result = [...items];
  if (from >= 0) result.splice(Math.max(from + direction, 0), 0, ...result.splice(from, 1));
  return result;
}

export function moveSection(
  sections: readonly CvSection[],
  key: string,
  direction: Direction,
): CvSection[] {
  const from = sections.findIndex((section) => section.key === key);
  return moved(sections, from, direction);
}

/** Moves all that stands under the section's heading past the neighbouring heading. */
export function moveGroup(
  sections: readonly CvSection[],
  key: string,
  direction: Direction,
): CvSection[] {
  const groups = groupSections(sections);
  const from = groups.findIndex((group) => group.some((section) => section.key === key));
  return moved(groups, from, direction).flat();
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
