import { getRoleKey } from '@/domain/applications/duplicates';
import { buildRenameChanges } from '@/domain/letter/renameRole';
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
import { compareLetter, compareNotes, comparePosting } from './textDifferences';

type Selection = PreviewDraft['selection'];

export interface DetailsRequest {
  applicationId: string;
  parts: (keyof StoredDetails)[];
}

/** A `changed` row has these cells as they were imported, so a difference is the user's own correction. */
const IDENTIFYING_FIELDS = ['title', 'employer', 'location', 'url'];

/** Lists the records that must be read before `rows` can be compared in full. */
export function listDetailsRequests(rows: readonly PreviewRow[]): DetailsRequest[] {
  return rows.flatMap(({ application, match }) => {
    if (!match || match.kind === 'unchanged') return [];
    const { notes, postingText, appliedDate, letter } = application;
    const isSimilar = match.kind === 'similar';
    const isRenamed = isSimilar && getRoleKey(application) !== getRoleKey(match.stored);
    const isNeeded = {
      notes: notes.length > 0,
      posting: postingText !== '',
      events: isSimilar && Boolean(appliedDate) && appliedDate !== match.stored.appliedDate,
      letter: letter !== undefined || isRenamed,
      formAnswers: isRenamed,
    };
    const parts = (['notes', 'posting', 'events', 'letter', 'formAnswers'] as const).filter(
      (part) => isNeeded[part],
    );
    return parts.length > 0 ? { applicationId: match.stored.id, parts } : [];
  });
}

export function addDifferences(
  row: PreviewRow,
  detailsById: ReadonlyMap<string, StoredDetails>,
  today: string,
): PreviewRow {
  if (!row.match || row.match.kind === 'unchanged') return row;
  const { stored, kind } = row.match;
  const details = detailsById.get(stored.id) ?? {};
  const { notes, posting, events, letter } = details;
  // The status follows the date, so that its `statusDate` wins where both are accepted.
  const differences = [
    ...compareAppliedDate(row, stored, events),
    ...compareMissingAppliedDate(row, stored),
    ...compareStatus(row, stored, today),
    ...compareFields(row.application, stored, kind === 'changed' ? IDENTIFYING_FIELDS : []),
    ...compareLists(row.application, stored, today),
    ...compareNotes(row, stored.id, notes),
    ...comparePosting(row.application, stored.id, posting),
    ...compareLetter(row.application, stored.id, letter),
  ];
  return { ...row, match: { stored, kind, details }, differences };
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
  const { stored, details } = row.match;
  const texts = {
    applicationId: stored.id,
    letter: accepted.some(({ key }) => key === 'letter') ? undefined : details?.letter?.[0],
    formAnswers: details?.formAnswers?.[0],
  };
  return [
    updateRecord(collections.applications, stored, fields),
    ...buildRenameChanges(texts, { from: stored, to: { ...stored, ...fields }, evidence: [] }),
    ...accepted.flatMap(({ buildChanges }) => buildChanges?.(importTime) ?? []),
  ];
}
