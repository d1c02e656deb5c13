import type { CvSection } from '../../types/cv.types';
import type { Language } from '../../types/documentSettings.types';
import type { Evidence } from '../../types/evidence.types';
import type { Line } from '../../types/line.types';
import { groupItems } from '../../utils/arrays';
import { findCurrentSource } from '../corrections/currentSource';
import { setLineHidden } from '../lines/lineCommands';
import { assignStableIds, createLine, type LineFields } from '../lines/lineIds';
import { getMainSources } from '../lines/lineSources';
import { getPrintedLines } from '../lines/lineText';
import { buildSection, getLocalizedLines } from './buildSections';
import { mapLines, updateSections } from './outline';
import { findEntrySection, findTargetSection, insertSection, showLine } from './placement';
import { getWording, type Wording, type Wordings } from './wording';

/** Whether `line` rests on `wording` or repeats it. */
function representsWording(line: Line, { evidenceId, lines }: Wording): boolean {
  return (
    getMainSources(line).some((source) => source.evidenceId === evidenceId) ||
    lines.some(({ text }) => text === line.text.trim())
  );
}

/** A mention in the summary does not replace an item's own line. */
function findOwnLines(
  sections: readonly CvSection[],
  wording: Wording,
): { section: CvSection; line: Line }[] {
  return sections
    .filter(({ kind }) => kind !== 'summary')
    .flatMap((section) =>
      section.lines
        .filter((line) => representsWording(line, wording))
        .map((line) => ({ section, line })),
    );
}

/** Returns a predicate for whether `sections` print an item. */
export function createVisibilityCheck(sections: readonly CvSection[]): (item: Evidence) => boolean {
  const visibleSections = sections.filter(({ hidden, kind }) => !hidden && kind !== 'summary');
  const printedLines = visibleSections.flatMap(({ lines }) => getPrintedLines(lines));
  const printedIds = new Set(
    printedLines.flatMap(getMainSources).map(({ evidenceId }) => evidenceId),
  );
  const printedTexts = new Set(printedLines.map(({ text }) => text.trim()));
  return (item) => {
    const { entry, lines } = getWording(item);
    if (entry) return findEntrySection(visibleSections, item.id) !== undefined;
    return printedIds.has(item.id) || lines.some(({ text }) => printedTexts.has(text));
  };
}

/** Unticks the lines of `item`, or hides its section if it is a job or a degree. */
export function hideItem(sections: readonly CvSection[], item: Evidence): CvSection[] {
  const entrySection = findEntrySection(sections, item.id);
  if (entrySection) return updateSections(sections, [entrySection.key], { hidden: true });
  const ownLines = findOwnLines(sections, getWording(item)).map(({ line }) => line);
  return mapLines(sections, (line) => (ownLines.includes(line) ? setLineHidden(line, true) : line));
}

/** Returns a function that lists the lines of a wording that `sections` lack, even switched off. */
function createUnusedLineFinder(
  sections: readonly CvSection[],
  language: Language,
): (wording: Wording) => LineFields[] {
  const lines = sections.flatMap((section) => section.lines);
  const usedTexts = new Set(['', ...lines.map(({ text }) => text.trim())]);
  const sourcesByItem = groupItems(lines.flatMap(getMainSources), ({ evidenceId }) => evidenceId);
  return (wording) => {
    const sources = sourcesByItem.get(wording.evidenceId) ?? [];
    const usedSources = sources.map((source) => findCurrentSource(source, wording, sources));
    return getLocalizedLines(wording, language).filter(
      (line) => !usedTexts.has(line.text) && !usedSources.includes(line.sources?.[0]),
    );
  };
}

/** The evidence that the CV does not use, as hidden lines, by the key of their section. */
export function findUnusedLines(
  sections: readonly CvSection[],
  wordings: Wordings,
  language: Language,
): Map<string, Line[]> {
  const findInAllSections = createUnusedLineFinder(sections, language);
  const findOutsideSummary = createUnusedLineFinder(
    sections.filter(({ kind }) => kind !== 'summary'),
    language,
  );
  const wordingsBySection = groupItems([...wordings.values()], (wording) =>
    findTargetSection(sections, wording),
  );
  return new Map(
    sections.map((section) => {
      const findLines = section.kind === 'summary' ? findInAllSections : findOutsideSummary;
      const lines = (wordingsBySection.get(section) ?? []).flatMap(findLines);
      const hiddenLines = lines.map((line) => ({ ...line, hidden: true }));
      return [section.key, assignStableIds(`unused ${section.key}`, hiddenLines)];
    }),
  );
}

function showWording(sections: CvSection[], wording: Wording, language: Language): CvSection[] {
  // A hidden job stays hidden, so its achievement is added to the general section instead.
  const existing = wording.entry
    ? undefined
    : findOwnLines(sections, wording).find(({ section }) => !section.hidden || !section.entry);
  const target = existing?.section ?? findTargetSection(sections, wording);
  const newLines = getLocalizedLines(wording, language).map(createLine);
  if (!target) {
    return insertSection(sections, { ...buildSection(wording, [], language), lines: newLines });
  }
  const updatedTarget = wording.entry
    ? { ...target, hidden: undefined }
    : (existing ? [existing.line] : newLines).reduce(showLine, target);
  return sections.map((section) => (section === target ? updatedTarget : section));
}

/** Puts `items` on a CV, each where it belongs. One that is only switched off is switched on. */
export function addEvidence(
  sections: readonly CvSection[],
  items: readonly Evidence[],
  language: Language,
): CvSection[] {
  const isJob = ({ kind }: Evidence): number => Number(kind === 'experience');
  return [...items]
    .sort(
      (first, second) =>
        isJob(second) - isJob(first) || first.createdAt.localeCompare(second.createdAt),
    )
    .reduce((result, item) => showWording(result, getWording(item), language), [...sections]);
}
