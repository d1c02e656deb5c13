import type { CvEntry, CvSection, EntrySource } from '../../types/cv.types';
import type { Line, LineSource } from '../../types/line.types';
import { getPrintedLines } from '../lines/lineText';
import { linkRecordedFigures } from './quotedFigures';
import { createEntryReference, createLineReference, type Reference } from './references';

interface BaseUse {
  section: CvSection;
  reference: Reference;
}

/** The facts of a job or a degree. */
export interface EntryUse extends BaseUse {
  target: 'entry';
  entry: CvEntry;
  source: EntrySource;
}

export interface LineUse extends BaseUse {
  target: 'line';
  line: Line;
  source: LineSource;
}

/** A source that the migration could not assign to a line. */
export interface SectionUse extends BaseUse {
  target: 'section';
  source: LineSource;
}

type EvidenceUse = EntryUse | LineUse | SectionUse;

function listSectionUses(section: CvSection): EvidenceUse[] {
  const { entry, entrySource, unlocatedSources = [] } = section;
  const printedLines = getPrintedLines(section.lines);
  const uses: EvidenceUse[] = [];
  if (entry && entrySource) {
    const reference = createEntryReference(section, entrySource);
    uses.push({ target: 'entry', section, entry, source: entrySource, reference });
  }
  for (const line of printedLines) {
    for (const source of line.sources ?? []) {
      const reference = createLineReference(section, source, line.text);
      uses.push({ target: 'line', section, line, source, reference });
    }
  }
  for (const source of printedLines.length > 0 ? unlocatedSources : []) {
    uses.push({
      target: 'section',
      section,
      source,
      reference: createLineReference(section, source),
    });
  }
  return uses;
}

/** Every printed part of a document that rests on evidence or quotes one of its figures. */
export function listEvidenceUses(sections: readonly CvSection[]): EvidenceUse[] {
  return linkRecordedFigures(sections)
    .filter(({ hidden }) => !hidden)
    .flatMap(listSectionUses);
}
