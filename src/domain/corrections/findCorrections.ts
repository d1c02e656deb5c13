import type { CvEntry, CvSection } from '../../types/cv.types';
import type { Language } from '../../types/documentSettings.types';
import type { Line, LineSource } from '../../types/line.types';
import { sameJson } from '../../utils/sameJson';
import { formatEntryWithText } from '../cv/describeSection';
import { isVerbatim, localizeWording } from '../cv/localization';
import type { Wording, Wordings } from '../cv/wording';
import { getMainSources, getSources } from '../lines/lineSources';
import { countSharedWords, findCurrentSource } from './currentSource';
import { listEvidenceUses, type EntryUse, type LineUse, type SectionUse } from './evidenceUses';
import { proposeWording } from './proposeWording';
import { getReferenceStatus } from './references';

interface BaseCorrection {
  /** Unique among the corrections of one document. */
  key: string;
  /** The item as it is now. Absent if it was deleted. */
  wording?: Wording;
}

export interface LineCorrection extends LineUse, BaseCorrection {
  /** What `source` reads as now. Absent if it was deleted. */
  current?: LineSource;
  /** The corrected line, if it is certain and keeps the user's words. Empty to remove the line. */
  proposedText?: string;
  /** The evidence's own wording, if it can stand for the whole line. */
  evidenceText?: string;
}

export interface EntryCorrection extends EntryUse, BaseCorrection {
  /** The entry with the facts that changed. Absent if the item was deleted. */
  correctedEntry?: CvEntry;
  /** Whether applying it keeps all of the user's own words. */
  isCertain: boolean;
}

interface SectionCorrection extends SectionUse, BaseCorrection {
  current?: LineSource;
}

/** A part of a document whose evidence has changed or gone. */
export type Correction = LineCorrection | EntryCorrection | SectionCorrection;

export interface CorrectionContext {
  wordings: Wordings;
  language: Language;
  /** `wordings` may be partial or older than the document, so it proves no change or deletion. */
  isEvidenceUnconfirmed?: boolean;
  /** Items that exist but cannot be read, so their absence from `wordings` is no deletion. */
  unreadableIds?: readonly string[];
}

/** A line that quotes a figure is about the same fact if it also shares this many words. */
const MIN_SHARED_WORD_COUNT = 2;

/** Takes only the facts that the evidence changed, so that a title reworded for one CV stays. */
function correctEntry(written: CvEntry, before: CvEntry, after: CvEntry): CvEntry {
  const getFact = <Name extends keyof CvEntry>(name: Name): CvEntry[Name] =>
    before[name] === after[name] ? written[name] : after[name];
  const hasSameEnd = before.endDate === after.endDate && before.current === after.current;
  const { endDate, current } = hasSameEnd ? written : after;
  return {
    title: getFact('title'),
    organisation: getFact('organisation'),
    location: getFact('location'),
    startDate: getFact('startDate'),
    endDate,
    current,
  };
}

function hasOwnWords(line: Line): boolean {
  return (
    line.text.trim() !== '' && !getMainSources(line).some(({ text }) => isVerbatim(line.text, text))
  );
}

function analyzeEntry(
  { section, entry, source }: EntryUse,
  wording: Wording | undefined,
): Pick<EntryCorrection, 'correctedEntry' | 'isCertain'> {
  if (!wording?.entry) {
    return { isCertain: sameJson(entry, source.entry) && !section.lines.some(hasOwnWords) };
  }
  const correctedEntry = correctEntry(entry, source.entry, wording.entry);
  const isCertain = (['title', 'organisation', 'location'] as const).every(
    (name) => entry[name] === source.entry[name] || entry[name] === correctedEntry[name],
  );
  return { correctedEntry, isCertain };
}

/** Whether the line's section on the CV says which job it belongs to. */
export function isFiledByJob({ section, source }: LineUse): boolean {
  return !source.figure && (section.entry !== undefined || section.kind === 'achievements');
}

function proposeText(
  use: LineUse,
  current: LineSource | undefined,
  language: Language,
): string | undefined {
  const { line, source } = use;
  if (isVerbatim(line.text, source.text)) return localizeWording(current?.text ?? '', language);
  if (!current) return undefined;
  // The user's own words may name the job that the achievement no longer belongs to.
  if (!source.figure && current.experienceId !== source.experienceId) return undefined;
  const isSameFact =
    !source.figure ||
    source.figure.endsWith('currency') ||
    countSharedWords(line.text, source.text) >= MIN_SHARED_WORD_COUNT;
  if (!isSameFact) return undefined;
  return proposeWording({
    before: source.text,
    after: current.text,
    line: line.text,
    otherSources: getSources([line])
      .map(({ text }) => text)
      .filter((text) => text !== source.text),
  });
}

/** The corrections that await the user's decision, in the document's order. */
export function findCorrections(
  sections: readonly CvSection[],
  { wordings, language, isEvidenceUnconfirmed, unreadableIds }: CorrectionContext,
): Correction[] {
  if (isEvidenceUnconfirmed) return [];
  const recordedSources = sections.flatMap(({ lines }) => getSources(lines));
  return listEvidenceUses(sections).flatMap((use): Correction | [] => {
    if (unreadableIds?.includes(use.source.evidenceId)) return [];
    const wording = wordings.get(use.source.evidenceId);
    if (getReferenceStatus(use.reference, wording) !== 'waiting') return [];
    const ownerId = use.target === 'line' ? use.line.id : use.section.key;
    const key = `${ownerId}/${use.source.evidenceId}/${use.reference.fingerprints[0]}`;
    if (use.target === 'entry') return { ...use, key, wording, ...analyzeEntry(use, wording) };

    const current = findCurrentSource(use.source, wording, recordedSources);
    if (use.target === 'section') return { ...use, key, wording, current };

    const isOnlySource = !use.source.figure && getMainSources(use.line).length === 1;
    const evidenceText =
      current && isOnlySource ? localizeWording(current.text, language) : undefined;
    return {
      ...use,
      key,
      wording,
      current,
      evidenceText,
      proposedText: proposeText(use, current, language),
    };
  });
}

/** What `sections` say of the item that `wording` no longer does, whether or not it was declined. */
export function findOutdatedText(
  sections: readonly CvSection[],
  wording: Wording,
): string | undefined {
  const use = listEvidenceUses(sections).find(
    ({ source, reference }) =>
      source.evidenceId === wording.evidenceId &&
      getReferenceStatus(reference, wording) !== 'current',
  );
  if (use?.target === 'entry') return formatEntryWithText(use.entry, '');
  return use?.target === 'line' ? use.line.text : use?.source.text;
}
