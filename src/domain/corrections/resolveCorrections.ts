import type { CvSection } from '../../types/cv.types';
import type { Language } from '../../types/documentSettings.types';
import type { LineSource } from '../../types/line.types';
import { createBlankSection } from '../cv/buildSections';
import { getStandardHeading, hasStandardHeading } from '../cv/localization';
import { removeSections, updateSectionLines, updateSections } from '../cv/outline';
import { findTargetSection, insertSection, moveLineToSection } from '../cv/placement';
import { removeLine, updateLine } from '../lines/lineCommands';
import { addSources, isSameSource, setSources } from '../lines/lineSources';
import { setLineText } from '../lines/textEdits';
import type { SectionUse } from './evidenceUses';
import {
  findCorrections,
  isFiledByJob,
  type Correction,
  type CorrectionContext,
  type EntryCorrection,
  type LineCorrection,
} from './findCorrections';
import { linkCurrentFigures, linkRecordedFigures } from './quotedFigures';
import { getVersionFingerprint } from './references';

function replaceSource(
  sources: readonly LineSource[] | undefined,
  source: LineSource,
  replacement: LineSource | undefined,
): LineSource[] {
  return (sources ?? []).flatMap((other) =>
    isSameSource(other, source) ? (replacement ?? []) : other,
  );
}

/** Whether resolving `correction` also moves its line, because its achievement changed job. */
export function requiresMove(correction: LineCorrection): boolean {
  const { current, source } = correction;
  return (
    current !== undefined &&
    current.experienceId !== source.experienceId &&
    isFiledByJob(correction)
  );
}

function moveToCurrentJob(
  sections: CvSection[],
  { line, wording }: LineCorrection,
  language: Language,
): CvSection[] {
  const target = wording && findTargetSection(sections, wording);
  if (target) return moveLineToSection(sections, line.id, target.key);
  const kind = 'achievements';
  const section = createBlankSection(kind, kind, getStandardHeading(kind, language));
  return moveLineToSection(insertSection(sections, section), line.id, section.key);
}

/** Sets the line to `text`, which agrees with the evidence as it is now. Empty `text` removes it. */
export function correctLine(
  sections: readonly CvSection[],
  correction: LineCorrection,
  text: string,
  { wordings, language }: CorrectionContext,
): CvSection[] {
  const { section, line, source, current } = correction;
  // Other lines that quote a figure of the old wording are linked to it before it is discarded.
  const linkedSections = linkRecordedFigures(sections);
  if (text.trim() === '') {
    return updateSectionLines(linkedSections, section.key, (lines) => removeLine(lines, line.id));
  }
  const corrected = updateSectionLines(linkedSections, section.key, (lines) =>
    updateLine(lines, line.id, (latest) => {
      const sources = replaceSource(latest.sources, source, source.figure ? undefined : current);
      const isSuggested = text === correction.evidenceText ? undefined : latest.isSuggested;
      const correctedLine = { ...setLineText(latest, text), isSuggested };
      return linkCurrentFigures(setSources(correctedLine, sources), wordings);
    }),
  );
  return requiresMove(correction) ? moveToCurrentJob(corrected, correction, language) : corrected;
}

/** Takes the changed facts of a job or a degree, or removes the section of a deleted one. */
export function correctEntry(
  sections: readonly CvSection[],
  { section, source, wording, correctedEntry }: EntryCorrection,
  { language }: CorrectionContext,
): CvSection[] {
  const keys = [section.key];
  if (!wording?.entry) return removeSections(linkRecordedFigures(sections), keys);

  const kind = wording.sectionKind;
  const entrySource = { evidenceId: source.evidenceId, entry: wording.entry };
  const updated = updateSections(sections, keys, {
    kind,
    entry: correctedEntry,
    entrySource,
    unreadableDates: undefined,
  });
  const updatedSection = updated.find(({ key }) => key === section.key);
  if (!updatedSection || kind === section.kind || !hasStandardHeading(section)) return updated;
  const heading = getStandardHeading(kind, language);
  return insertSection(removeSections(updated, keys), { ...updatedSection, heading });
}

/** Assigns a source that the migration could not locate to the line `lineId`. */
export function locateSource(
  sections: readonly CvSection[],
  { section: { key }, source }: SectionUse,
  lineId: string,
): CvSection[] {
  return sections.map((section) =>
    section.key === key
      ? {
          ...section,
          lines: updateLine(section.lines, lineId, (line) => addSources(line, [source])),
          unlocatedSources: replaceSource(section.unlocatedSources, source, undefined),
        }
      : section,
  );
}

function markDeclined(sections: readonly CvSection[], correction: Correction): CvSection[] {
  const declined = getVersionFingerprint(correction.wording);
  return sections.map((section) => {
    if (section.key !== correction.section.key) return section;
    if (correction.target === 'entry') {
      return { ...section, entrySource: { ...correction.source, declined } };
    }
    const declineSource = (sources: LineSource[] | undefined): LineSource[] =>
      replaceSource(sources, correction.source, { ...correction.source, declined });
    if (correction.target === 'section') {
      return { ...section, unlocatedSources: declineSource(section.unlocatedSources) };
    }
    const lines = updateLine(section.lines, correction.line.id, (line) =>
      setSources(line, declineSource(line.sources)),
    );
    return { ...section, lines };
  });
}

/** Keeps the document's wording, and asks no more until the evidence changes again. */
export function declineCorrections(
  sections: readonly CvSection[],
  corrections: readonly Correction[],
): CvSection[] {
  return corrections.reduce(markDeclined, linkRecordedFigures(sections));
}

/** Whether one tap can apply `correction` without a guess and without removing the user's words. */
export function isCertain(correction: Correction): boolean {
  if (correction.target === 'entry') return correction.isCertain;
  return correction.target === 'line' && correction.proposedText !== undefined;
}

/** Applies every certain correction. The others keep waiting. */
export function acceptCertainCorrections(
  sections: readonly CvSection[],
  context: CorrectionContext,
): CvSection[] {
  const certainKeys = findCorrections(sections, context)
    .filter(isCertain)
    .map(({ key }) => key);
  return certainKeys.reduce(
    (result, certainKey) => {
      // Found again, because an earlier correction may have changed or removed the same line.
      const correction = findCorrections(result, context).find(({ key }) => key === certainKey);
      if (correction?.target === 'entry') return correctEntry(result, correction, context);
      if (correction?.target !== 'line' || correction.proposedText === undefined) return result;
      return correctLine(result, correction, correction.proposedText, context);
    },
    [...sections],
  );
}
