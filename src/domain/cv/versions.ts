import type { Cv } from '../../types/cv.types';
import type { CvVersion, VersionReason, VersionSummary } from '../../types/cvVersion.types';
import { measureKilobytes } from '../../types/line.types';
import type { Change } from '../../types/records.types';
import { dayOf } from '../../utils/days';
import { hashText } from '../../utils/hash';
import { insertRecord } from '../records/changes';
import { collections } from '../records/collections';

export const HISTORY_LIMITS = { versions: 20, kilobytes: 1000 } as const;

export const VERSION_LABELS: Record<VersionReason, string> = {
  edit: 'Before the day’s edits',
  suggestions: 'Before AI suggestions',
  corrections: 'Before updates from evidence',
  restore: 'Before a restore',
  export: 'Exported',
};

const FINGERPRINT_LENGTH = 6;

type VersionRequest = Pick<VersionSummary, 'id' | 'reason' | 'createdAt'>;

export function getVersionContent({
  settings,
  headline,
  sections,
}: CvVersion): Omit<CvVersion, 'id'> {
  return { settings, headline, sections };
}

export function sortNewestFirst(summaries: readonly VersionSummary[]): VersionSummary[] {
  return [...summaries].sort(
    (first, second) =>
      second.sequence - first.sequence || second.createdAt.localeCompare(first.createdAt),
  );
}

/** Keys are sorted, because Firestore does not preserve their order. */
function createFingerprint(content: object): string {
  const json = JSON.stringify(content, (_, value: unknown) =>
    value instanceof Object && !Array.isArray(value)
      ? Object.fromEntries(
          Object.entries(value).sort(([first], [second]) => (first < second ? -1 : 1)),
        )
      : value,
  );
  return hashText(json, FINGERPRINT_LENGTH);
}

/**
 * The writes that add `cv` to its history. There are none for a second `edit` version on one day, or
 * if the newest version has the same content, unless this is the first export of that content.
 */
export function buildVersionChanges(
  cv: Cv,
  request: VersionRequest,
  summaries: readonly VersionSummary[],
): Change[] {
  const { id, reason, createdAt } = request;
  const isSameDayEdit = (summary: VersionSummary): boolean =>
    summary.reason === 'edit' && dayOf(summary.createdAt) === dayOf(createdAt);
  if (reason === 'edit' && summaries.some(isSameDayEdit)) return [];

  const content = getVersionContent(cv);
  const fingerprint = createFingerprint(content);
  const [newest] = sortNewestFirst(summaries);
  const isFirstExport = reason === 'export' && newest?.reason !== 'export';
  if (newest?.fingerprint === fingerprint && !isFirstExport) return [];

  // The clock puts it first if `summaries` is stale or not loaded, and the count if the clock is slow.
  const sequence = Math.max(Date.parse(createdAt), (newest?.sequence ?? 0) + 1);
  const kilobytes = Math.ceil(measureKilobytes(content));
  return [
    insertRecord(collections.versions(cv.id), { id, ...content }),
    insertRecord(collections.versionSummaries(cv.id), {
      ...request,
      sequence,
      fingerprint,
      kilobytes,
    }),
  ];
}

/** The oldest versions, which are beyond `HISTORY_LIMITS`. */
export function listExpiredVersions(summaries: readonly VersionSummary[]): VersionSummary[] {
  let totalKilobytes = 0;
  return sortNewestFirst(summaries).filter(({ kilobytes }, index) => {
    totalKilobytes += kilobytes;
    return index >= HISTORY_LIMITS.versions || totalKilobytes > HISTORY_LIMITS.kilobytes;
  });
}
