// Decides whether a document agrees with the evidence. It compares short hashes only, so the same
// code serves an open document and a CV's summary.
import type { CvEntry, CvSection, EntrySource, SectionKind } from '../../types/cv.types';
import type { LineSource } from '../../types/line.types';
import { hashText } from '../../utils/hash';
import { memoizeByIdentity } from '../../utils/memoize';
import { formatEntryWithText } from '../cv/describeSection';
import { getEntrySources, type Wording } from '../cv/wording';
import { getSources } from '../lines/lineSources';
import { getFigureKeys } from './quotedFigures';

/** One use of an evidence item in a document. */
export interface Reference {
  /** The use is current if the item still has any of these. */
  fingerprints: string[];
  declined?: string;
}

/** Whether a use has today's wording, has an update waiting, or was kept as it is on purpose. */
export type ReferenceStatus = 'current' | 'waiting' | 'kept';

export const FINGERPRINT_LENGTH = 5;

function createFingerprint(...parts: (string | boolean | undefined)[]): string {
  return hashText(parts.join('\n'), FINGERPRINT_LENGTH);
}

function getEntryFingerprint(kind: SectionKind, entry: CvEntry): string {
  const { title, organisation, location, startDate, endDate, current } = entry;
  return createFingerprint(kind, title, organisation, location, startDate, endDate, current);
}

const getCurrentFingerprints = memoizeByIdentity((wording: Wording) => {
  const { sectionKind, entry, lines } = wording;
  const lineFingerprints = [...getSources(lines), ...getEntrySources(wording)].flatMap((source) => [
    createFingerprint(source.text, source.experienceId),
    createFingerprint(source.text, source.experienceId, source.details),
    ...getFigureKeys(source).map((figure) => createFingerprint(figure)),
  ]);
  return new Set([...lineFingerprints, entry && getEntryFingerprint(sectionKind, entry)]);
});

/** The value of `declined` for an item that reads as `text`, under the job or category `scope`. */
export function createVersionFingerprint(text: string, scope?: string): string {
  return createFingerprint(scope, text);
}

/** The value of `declined` for `wording`, or for a deleted item. */
export function getVersionFingerprint(wording: Wording | undefined): string {
  if (!wording) return createVersionFingerprint('');
  const { entry, lines, experienceId, sectionKind } = wording;
  const texts = getSources(lines).flatMap(({ text, details }) =>
    details ? [text, details] : text,
  );
  const category =
    sectionKind === 'volunteering' || sectionKind === 'projects' ? sectionKind : undefined;
  return createVersionFingerprint(
    formatEntryWithText(entry, texts.join('\n')),
    experienceId ?? category,
  );
}

/** An entry that the user has already corrected is current. */
export function createEntryReference({ kind, entry }: CvSection, source: EntrySource): Reference {
  const fingerprints = [source.entry, entry ?? source.entry].map((facts) =>
    getEntryFingerprint(kind, facts),
  );
  return { fingerprints: [...new Set(fingerprints)], declined: source.declined };
}

/** `lineText` is what the document says. A line that the user has already corrected is current. */
export function createLineReference(
  section: CvSection,
  source: LineSource,
  lineText = source.text,
): Reference {
  const { text, details, experienceId, figure, declined } = source;
  if (figure) return { fingerprints: [createFingerprint(figure)], declined };

  // A level or a number of years can be wrong only in a line that says more than the name.
  const recorded =
    details && lineText.trim() !== text
      ? createFingerprint(text, experienceId, details)
      : createFingerprint(text, experienceId);
  const printed = createFingerprint(lineText.trim(), getPrintedJobId(section, source));
  return { fingerprints: [...new Set([recorded, printed])], declined };
}

/** The job that the document presents the item under. */
function getPrintedJobId({ entrySource }: CvSection, source: LineSource): string | undefined {
  const isOwnParagraph = entrySource?.evidenceId === source.evidenceId;
  return entrySource && !isOwnParagraph ? entrySource.evidenceId : source.experienceId;
}

export function getReferenceStatus(
  { fingerprints, declined }: Reference,
  wording: Wording | undefined,
): ReferenceStatus {
  const current = wording && getCurrentFingerprints(wording);
  if (fingerprints.some((fingerprint) => current?.has(fingerprint))) return 'current';
  return declined === getVersionFingerprint(wording) ? 'kept' : 'waiting';
}
