import type { CvSection, SectionKind } from '../../types/cv.types';
import type { Line } from '../../types/line.types';
import { groupItems } from '../../utils/arrays';
import { sameJson } from '../../utils/sameJson';
import { countOf } from '../../utils/text';
import type { CorrectionContext } from '../corrections/findCorrections';
import { setLineHidden } from '../lines/lineCommands';
import { isUnlinked } from '../lines/lineEvidence';
import { createLine } from '../lines/lineIds';
import { getPrintedLines } from '../lines/lineText';
import { appendLine } from './placement';
import type { Relevance } from './relevance';
import { findUnusedLines } from './unusedEvidence';

/** Lines that answer nothing fill a section up to `min`. Past `max`, one must answer something new. */
interface LineCounts {
  min: number;
  max: number;
}

/** Nothing is unticked in a kind of section that is not listed, such as courses or languages. */
const LINE_COUNTS: Partial<Record<SectionKind, LineCounts>> = {
  job: { min: 3, max: 6 },
  volunteering: { min: 2, max: 4 },
  projects: { min: 2, max: 4 },
  achievements: { min: 2, max: 6 },
  skills: { min: 8, max: 20 },
  tools: { min: 8, max: 20 },
};

/** `rankedLines` has the most relevant line first. */
function selectLines(
  rankedLines: readonly Line[],
  { min, max }: LineCounts,
  { getRequirements }: Relevance,
): Set<Line> {
  const selectedLines = new Set<Line>();
  const answeredRequirements = new Set<string>();
  for (const line of rankedLines) {
    const requirements = getRequirements(line);
    const answersNewRequirement = requirements.some(
      (requirement) => !answeredRequirements.has(requirement),
    );
    // Nothing is known of the relevance of a line without evidence, so the user's choice stands.
    const isSelected =
      requirements.length > 0
        ? selectedLines.size < max || answersNewRequirement
        : !line.hidden && (selectedLines.size < min || isUnlinked(line));
    if (!isSelected) continue;
    selectedLines.add(line);
    for (const requirement of requirements) answeredRequirements.add(requirement);
  }
  return selectedLines;
}

function sortByWeight(lines: readonly Line[], { getWeight }: Relevance): Line[] {
  return [...lines].sort((first, second) => getWeight(second) - getWeight(first));
}

/** Lines move only within their own list, never past a paragraph. A group moves as a whole. */
function sortLists(lines: readonly Line[], relevance: Relevance): Line[] {
  const lists: Line[][] = [[]];
  for (const line of lines) {
    if (line.kind) lists.at(-1)?.push(line);
    else lists.push([line], []);
  }
  return lists.flatMap((list) =>
    [...groupItems(sortByWeight(list, relevance), ({ group }) => group).values()].flat(),
  );
}

/** Ticks what answers the role, unused evidence included, puts it first and unticks the surplus. */
export function proposeSelection(
  sections: readonly CvSection[],
  relevance: Relevance,
  { wordings, language }: CorrectionContext,
): CvSection[] {
  const unusedLines = findUnusedLines(sections, wordings, language);
  return sections.map((section) => {
    if (section.hidden || section.kind === 'summary') return section;
    const additions = (unusedLines.get(section.key) ?? [])
      .filter((line) => line.kind && relevance.getRequirements(line).length > 0)
      .map(createLine);
    const candidates = additions.reduce<Line[]>(appendLine, section.lines);
    const listLines = candidates.filter(({ kind, text }) => kind && text.trim() !== '');
    const counts = LINE_COUNTS[section.kind] ?? { min: Infinity, max: Infinity };
    const selectedLines = selectLines(sortByWeight(listLines, relevance), counts, relevance);
    const lines = sortLists(candidates, relevance).map((line) =>
      listLines.includes(line) ? setLineHidden(line, !selectedLines.has(line)) : line,
    );
    return sameJson(lines, section.lines) ? section : { ...section, lines };
  });
}

/** Takes back a proposal in each section that has not been edited since. */
export function revertSelection(
  sections: readonly CvSection[],
  original: readonly CvSection[],
  proposed: readonly CvSection[],
): CvSection[] {
  return sections.map(
    (section) => original[proposed.findIndex((other) => sameJson(other, section))] ?? section,
  );
}

export function describeSelection(
  original: readonly CvSection[],
  proposed: readonly CvSection[],
): string {
  const listIds = (sections: readonly CvSection[]): string[] =>
    sections.flatMap(({ lines }) => getPrintedLines(lines).map(({ id }) => id));
  const [originalIds, proposedIds] = [listIds(original), listIds(proposed)];
  const keptCount = proposedIds.filter((id) => originalIds.includes(id)).length;
  const [tickedCount, untickedCount] = [
    proposedIds.length - keptCount,
    originalIds.length - keptCount,
  ];
  return [
    'The most relevant lines now come first.',
    tickedCount > 0 && `Ticked ${countOf(tickedCount, 'line')}.`,
    untickedCount > 0 && `Unticked ${countOf(untickedCount, 'line')}.`,
  ]
    .filter(Boolean)
    .join(' ');
}
