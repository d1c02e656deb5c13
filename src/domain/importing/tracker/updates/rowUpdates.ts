import { getRoleKey } from '@/domain/applications/duplicates';
import { updateRecord } from '@/domain/records/changes';
import { collections } from '@/domain/records/collections';
import type { Application } from '@/types/application.types';
import type { Change } from '@/types/records.types';
import type { PreviewDraft } from '../previewDraft';
import { isRowSelected, type PreviewRow } from '../previewRows';
import type { Difference, StoredDetails } from './difference';
import { compareFields } from './fieldDifferences';
import { compareLists } from './listDifferences';
import { compareAppliedDate, compareMissingAppliedDate, compareStatus } from './statusDifferences';
import { compareNotes, comparePosting } from './textDifferences';

type Selection = PreviewDraft['selection'];

export interface DetailsRequest {
  applicationId: string;
  parts: (keyof StoredDetails)[];
}

/** Lists the records that must be read before `rows` can be compared in full. */
export function listDetailsRequests(rows: readonly PreviewRow[]): DetailsRequest[] {
  return rows.flatMap(({ application: { notes, postingText, appliedDate }, match }) => {
    if (!match || match.kind === 'unchanged') return [];
    const isNeeded = {
      notes: notes.length > 0,
      posting: postingText !== '',
      events:
        match.kind === 'similar' &&
        Boolean(appliedDate) &&
        appliedDate !== match.stored.appliedDate,
    };
    const parts = (['notes', 'posting', 'events'] as const).filter((part) => isNeeded[part]);
    return parts.length > 0 ? { applicationId: match.stored.id, parts } : [];
  });
}

/** Where a cell is as it was when imported, a difference is the user's own correction. */
function getSkippedFields({ application, match }: PreviewRow, stored: Application): string[] {
  if (match?.kind === 'changed') return ['title', 'location', 'url'];
  return getRoleKey(application) === getRoleKey(stored) ? ['title'] : [];
}

export function addDifferences(
  row: PreviewRow,
  detailsById: ReadonlyMap<string, StoredDetails>,
  today: string,
): PreviewRow {
  if (!row.match || row.match.kind === 'unchanged') return row;
  const { stored } = row.match;
  const { notes, posting, events } = detailsById.get(stored.id) ?? {};
  // The status follows the date, so that its `statusDate` wins where both are accepted.
  const differences = [
    ...compareAppliedDate(row, stored, events),
    ...compareMissingAppliedDate(row, stored),
    ...compareStatus(row, stored, today),
    ...compareFields(row.application, stored, getSkippedFields(row, stored)),
    ...compareLists(row.application, stored, today),
    ...compareNotes(row, stored.id, notes),
    ...comparePosting(row.application, stored.id, posting),
  ];
  return { ...row, differences };
}

/** False once the user has chosen to add the row as a new application. */
export function offersUpdate(row: PreviewRow, selection: Selection): boolean {
  return row.differences.length > 0 && !isRowSelected(row, selection);
}

/** Returns the key of `difference` in the draft's `selection`. */
export function getDifferenceId(row: PreviewRow, difference: Difference): string {
  return `${row.id}:${difference.key}`;
}

export function getAcceptedDifferences(row: PreviewRow, selection: Selection): Difference[] {
  if (!offersUpdate(row, selection)) return [];
  return row.differences.filter(
    (difference) => selection[getDifferenceId(row, difference)] ?? difference.isSuggested,
  );
}

/** The writes that apply the accepted differences of `row` to its stored application. */
export function buildUpdateChanges(
  row: PreviewRow,
  selection: Selection,
  importTime: Date,
): Change[] {
  const accepted = getAcceptedDifferences(row, selection);
  if (!row.match || accepted.length === 0) return [];
  const fields = accepted.reduce<Partial<Application>>(
    (all, each) => ({ ...all, ...each.fields }),
    {},
  );
  return [
    updateRecord(collections.applications, row.match.stored, fields),
    ...accepted.flatMap(({ buildChanges }) => buildChanges?.(importTime) ?? []),
  ];
}
