import * as v from 'valibot';
import { roleEntries, type Application } from '@/types/application.types';
import { countOf } from '@/utils/text';
import { findLookalike, indexRoles } from '../../applications/duplicates';
import { Sightings } from './duplicateRows';
import type { PreviewDraft } from './previewDraft';
import { parseRowEdit } from './rowForm';
import type { RowReading } from './rows/readRows';
import type { ImportedApplication } from './tracker';

const REQUIRED_FIELDS = ['title', 'employer', 'statusDate'] as const;
type RequiredField = (typeof REQUIRED_FIELDS)[number];

type RowCorrections = Pick<PreviewDraft, 'rowEdits' | 'defaults'>;

export interface PreviewRow extends RowReading {
  /** The required fields that are empty or too long. */
  invalidFields: RequiredField[];
  /** An application with this row's id is already stored. */
  isImported: boolean;
  /** User-facing name of what the row duplicates: `row 4`, or a stored application. */
  duplicateOf?: string;
}

const FIELD_NAMES: Record<RequiredField, string> = {
  title: 'job title',
  employer: 'employer',
  statusDate: 'date',
};

function applyCorrections(
  row: RowReading,
  { rowEdits, defaults }: RowCorrections,
  today: string,
): ImportedApplication {
  const edit = rowEdits[row.id];
  const edited = edit ? { ...row.application, ...parseRowEdit(edit) } : row.application;
  // For the Saved status, the day of the import is the true status date.
  const defaultDate = edited.status === 'saved' ? today : defaults.statusDate;
  return {
    ...edited,
    title: edited.title || (defaults.title ?? ''),
    employer: edited.employer || (defaults.employer ?? ''),
    statusDate: edited.statusDate ?? defaultDate,
  };
}

function isValidField(application: ImportedApplication, field: RequiredField): boolean {
  return field === 'statusDate'
    ? Boolean(application.statusDate)
    : v.is(roleEntries[field], application[field]);
}

export function buildPreviewRows(
  rows: readonly RowReading[],
  corrections: RowCorrections,
  stored: readonly Application[],
  today: string,
): PreviewRow[] {
  const storedIds = new Set(stored.map(({ id }) => id));
  const rowIds = new Set(rows.map(({ id }) => id));
  // Excluding this file's own rows keeps the default selection the same after an interruption.
  const otherRoles = indexRoles(stored.filter(({ id }) => !rowIds.has(id)));
  const earlierRows = new Sightings();

  return rows.map((row) => {
    const application = applyCorrections(row, corrections, today);
    const earlierRow = earlierRows.meet(application, row.place.replace('Row', 'row'));
    const matchesStored = otherRoles.size > 0 && findLookalike(application, otherRoles);
    return {
      ...row,
      application,
      isDateBorrowed: row.isDateBorrowed && application.statusDate === row.application.statusDate,
      invalidFields: REQUIRED_FIELDS.filter((field) => !isValidField(application, field)),
      isImported: storedIds.has(row.id),
      duplicateOf: matchesStored ? 'one that you already have' : earlierRow,
    };
  });
}

export function canImport({ invalidFields, isImported }: PreviewRow): boolean {
  return invalidFields.length === 0 && !isImported;
}

export function isIncomplete({ invalidFields, isImported }: PreviewRow): boolean {
  return invalidFields.length > 0 && !isImported;
}

export function isRowSelected(row: PreviewRow, selection: PreviewDraft['selection']): boolean {
  return canImport(row) && (selection[row.id] ?? row.duplicateOf === undefined);
}

export function needsReview(row: PreviewRow): boolean {
  if (row.isImported) return false;
  return isIncomplete(row) || row.duplicateOf !== undefined || row.remarks.length > 0;
}

function nameInvalidFields({ invalidFields, application }: PreviewRow): string[] {
  return invalidFields.map((field) => {
    if (application[field]) return `a shorter ${FIELD_NAMES[field]}`;
    return `${field === 'employer' ? 'an' : 'a'} ${FIELD_NAMES[field]}`;
  });
}

function joinNames(names: readonly string[], conjunction: 'and' | 'or'): string {
  return names.join(', ').replace(/, ([^,]+)$/, ` ${conjunction} $1`);
}

/** For example, `Needs a job title and a date`. */
export function describeInvalidFields(row: PreviewRow): string | undefined {
  return isIncomplete(row) ? `Needs ${joinNames(nameInvalidFields(row), 'and')}` : undefined;
}

/** For example, `3 rows need a job title or a date.` */
export function describeIncompleteRows(rows: readonly PreviewRow[]): string | undefined {
  const incompleteRows = rows.filter(isIncomplete);
  if (incompleteRows.length === 0) return undefined;
  const names = [...new Set(incompleteRows.flatMap(nameInvalidFields))];
  return `${countOf(incompleteRows.length, 'row needs', 'rows need')} ${joinNames(names, 'or')}.`;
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
