import { isNameList } from '@/domain/cv/body';
import { createVersionFingerprint } from '@/domain/corrections/references';
import { parseBody } from '@/domain/lines/lineText';
import type { CvEntry, CvSection } from '@/types/cv.types';
import type { Line, LineSource } from '@/types/line.types';
import { filledLines } from '@/utils/text';
import { linkSources } from './linkSources';

interface Format1Source {
  evidenceId: string;
  text: string;
  entry?: CvEntry;
  /** The declined wording, after the id of the new job and a line break if a move was declined. */
  declined?: string;
}

interface Format1Section extends Pick<CvSection, 'key' | 'kind' | 'heading' | 'entry' | 'hidden'> {
  body: string;
  sources: Format1Source[];
}

type Format1Snapshot =
  { kind: 'cv'; sections: Format1Section[] } | { kind: 'letter'; body: string };

const DECLINED_MOVE = /^([\w-]+)\n(.*)$/;

function migrateDeclined({ declined, entry }: Format1Source, jobId?: string): string | undefined {
  if (declined === undefined) return undefined;
  if (declined === '' || entry) return createVersionFingerprint(declined);
  const [, declinedJobId = jobId, text = declined] = DECLINED_MOVE.exec(declined) ?? [];
  return createVersionFingerprint(text, declinedJobId);
}

/** Format 1 recorded all paragraphs of an item as one text, and no achievement's job. */
function migrateSource(source: Format1Source, jobId: string | undefined): LineSource[] {
  const { evidenceId, entry } = source;
  const experienceId = entry ? undefined : jobId;
  const declined = migrateDeclined(source, experienceId);
  return parseBody(evidenceId, source.text)
    .filter(({ text }) => text !== '')
    .map(({ text }) => ({ evidenceId, text, experienceId, declined }));
}

function migrateSection({ body, sources, ...section }: Format1Section): CvSection {
  const owner = sources.find(({ entry }) => entry);
  const entrySource = owner?.entry && {
    evidenceId: owner.evidenceId,
    entry: owner.entry,
    declined: migrateDeclined(owner),
  };
  const lineSources = sources.flatMap((source) => migrateSource(source, owner?.evidenceId));
  const lines = parseBody(section.key, body, isNameList(section.kind));
  return { ...section, entrySource, ...linkSources(lines, lineSources) };
}

/** Replaces `body` and `sources` in each section of a format 1 CV with lines. */
export function migrateCvLines<Document extends { sections: Format1Section[] }>(
  cv: Document,
): Omit<Document, 'sections'> & { sections: CvSection[] } {
  return { ...cv, sections: cv.sections.map(migrateSection) };
}

/** Replaces the `body` of a format 1 letter with lines. Format 1 recorded no evidence for them. */
export function migrateLetterLines<Document extends { body: string }>({
  body,
  ...otherFields
}: Document): Omit<Document, 'body'> & { lines: Line[] } {
  return { ...otherFields, lines: parseBody('letter', body) };
}

/** Format 1 printed no blank lines in a CV, so a sent copy drops them to keep its page breaks. */
export function migrateSnapshotLines(snapshot: Format1Snapshot): object {
  if (snapshot.kind === 'letter') {
    // Format 1 printed several blank lines as one, and a sent copy must not gain a page.
    return migrateLetterLines({ ...snapshot, body: snapshot.body.replace(/\n\s*\n/g, '\n\n') });
  }
  const sections = snapshot.sections.map((section) => ({
    ...section,
    body: filledLines(section.body).join('\n'),
  }));
  return migrateCvLines({ ...snapshot, sections });
}
