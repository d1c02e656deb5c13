import * as v from 'valibot';
import { roleEntries, type Application } from '@/types/application.types';
import { formatDay } from '@/utils/days';
import { countOf, joinWithConjunction } from '@/utils/text';
import { matchStored, type MatchKind } from './matching/matchStored';
import { describeOpening, findDuplicates } from './matching/openings';
import type { PreviewDraft } from './previewDraft';
import { applyRowEdit } from './rowEdits';
import { parseRowEdit } from './rowForm';
import type { RowReading } from './rows/readRows';
import type { ImportedApplication } from './tracker';
import type { Difference, StoredDetails } from './updates/difference';

const REQUIRED_FIELDS = ['title', 'employer', 'statusDate'] as const;
type RequiredField = (typeof REQUIRED_FIELDS)[number];

type RowCorrections = Pick<PreviewDraft, 'rowEdits' | 'defaults'>;

export interface PreviewRow extends RowReading {
  /** The required fields that are empty or too long. */
  invalidFields: RequiredField[];
  /** The stored application that this row describes. */
  match?: { stored: Application; kind: MatchKind; details?: StoredDetails };
  /** This row was imported before, so it can update its application but never add another. */
  isImported: boolean;
  /** User-facing name of what the row duplicates: `row 4`, or a stored application. */
  duplicateOf?: string;
  /** Empty until `addDifferences` has compared the row with its match. */
  differences: Difference[];
}

const FIELD_NAMES: Record<RequiredField, string> = {
  title: 'job title',
  employer: 'employer',
  statusDate: 'date',
};
const STORED_APPLICATION = 'one that you already have';

export function describeFutureDate(
  appliedDate: string | undefined,
  today: string,
): string | undefined {
  if (!appliedDate || appliedDate <= today) return undefined;
  return `Applied on ${formatDay(appliedDate)}? That is in the future.`;
}

function applyCorrections(
  reading: RowReading,
  { rowEdits, defaults }: RowCorrections,
  today: string,
): RowReading {
  const edit = rowEdits[reading.id];
  const row = edit ? applyRowEdit(reading, parseRowEdit(edit)) : reading;
  const { title, employer, status, appliedDate } = row.application;
  // For the Saved status, the day of the import is the true status date.
  const statusDate =
    row.application.statusDate ?? (status === 'saved' ? today : defaults.statusDate);
  const futureDate =
    status !== 'saved' &&
    describeFutureDate(status === 'applied' ? statusDate : appliedDate, today);
  return {
    ...row,
    application: {
      ...row.application,
      title: title || (defaults.title ?? ''),
      employer: employer || (defaults.employer ?? ''),
      statusDate,
    },
    doubts: futureDate ? [...row.doubts, futureDate] : row.doubts,
  };
}

function isValidField(application: ImportedApplication, field: RequiredField): boolean {
  return field === 'statusDate'
    ? Boolean(application.statusDate)
    : v.is(roleEntries[field], application[field]);
}

export function buildPreviewRows(
  readings: readonly RowReading[],
  corrections: RowCorrections,
  applications: readonly Application[],
  today: string,
): PreviewRow[] {
  const rows = readings.map((reading) => applyCorrections(reading, corrections, today));
  const rowOpenings = rows.map(({ id, application, jobId }) =>
    describeOpening(id, application, jobId),
  );
  const storedOpenings = applications.map((stored) => describeOpening(stored.id, stored));
  const matches = matchStored(rowOpenings, storedOpenings);
  // A matched row stands for its application, as only the row has the job id.
  const matchedIds = new Set([...matches.values()].map(({ storedId }) => storedId));
  const originalIds = findDuplicates(
    rowOpenings.filter(({ id }) => !matches.has(id)),
    [
      ...rowOpenings.filter(({ id }) => matches.has(id)),
      ...storedOpenings.filter(({ id }) => !matchedIds.has(id)),
    ],
  );
  const storedById = new Map(applications.map((stored) => [stored.id, stored]));
  const rowNames = new Map(rows.map(({ id, place }) => [id, place.replace('Row', 'row')]));

  return rows.map((row) => {
    const { storedId = '', kind = 'similar' } = matches.get(row.id) ?? {};
    const stored = storedById.get(storedId);
    const originalId = originalIds.get(row.id);
    return {
      ...row,
      invalidFields: REQUIRED_FIELDS.filter((field) => !isValidField(row.application, field)),
      match: stored && { stored, kind },
      isImported: kind !== 'similar',
      duplicateOf: stored
        ? STORED_APPLICATION
        : originalId && (rowNames.get(originalId) ?? STORED_APPLICATION),
      differences: [],
    };
  });
}

export function canImport({ invalidFields, isImported }: PreviewRow): boolean {
  return invalidFields.length === 0 && !isImported;
}

export function isIncomplete({ invalidFields, match }: PreviewRow): boolean {
  return invalidFields.length > 0 && !match;
}

export function isRowSelected(row: PreviewRow, selection: PreviewDraft['selection']): boolean {
  return canImport(row) && (selection[row.id] ?? row.duplicateOf === undefined);
}

export function needsReview(row: PreviewRow): boolean {
  if (row.isImported || row.differences.length > 0) return false;
  const noteCount = row.remarks.length + row.doubts.length;
  return isIncomplete(row) || row.duplicateOf !== undefined || noteCount > 0;
}

function nameInvalidFields({ invalidFields, application }: PreviewRow): string[] {
  return invalidFields.map((field) => {
    if (application[field]) return `a shorter ${FIELD_NAMES[field]}`;
    return `${field === 'employer' ? 'an' : 'a'} ${FIELD_NAMES[field]}`;
  });
}

/** For example, `Needs a job title and a date`. */
export function describeInvalidFields(row: PreviewRow): string | undefined {
  return isIncomplete(row)
    ? `Needs ${joinWithConjunction(nameInvalidFields(row), 'and')}`
    : undefined;
}

/** For example, `3 rows need a job title or a date.` */
export function describeIncompleteRows(rows: readonly PreviewRow[]): string | undefined {
  const incompleteRows = rows.filter(isIncomplete);
  if (incompleteRows.length === 0) return undefined;
  const names = [...new Set(incompleteRows.flatMap(nameInvalidFields))];
  return `${countOf(incompleteRows.length, 'row needs', 'rows need')} ${joinWithConjunction(names, 'or')}.`;
}

export function describeDuplicate({ isImported, duplicateOf }: PreviewRow): string | undefined {
  return isImported ? 'Already imported' : duplicateOf && `Looks like ${duplicateOf}`;
}

/** The required fields that are empty in some row, or that already have a default. */
export function getDefaultableFields(
  rows: readonly PreviewRow[],
  defaults: PreviewDraft['defaults'],
): RequiredField[] {
  const incompleteRows = rows.filter(isIncomplete);
  return REQUIRED_FIELDS.filter(
    (field) => Boolean(defaults[field]) || incompleteRows.some((row) => !row.application[field]),
  );
}
