import type { Change } from '@/types/records.types';
import { countOf, formatCount } from '@/utils/text';
import { packBatches } from '../../records/batches';
import type { PreviewDraft } from './previewDraft';
import { isRowSelected, type PreviewRow } from './previewRows';
import { buildRowChanges } from './rowChanges';
import { buildUpdateChanges, getAcceptedDifferences, getDifferenceId } from './updates/rowUpdates';

type Selection = PreviewDraft['selection'];

export interface ImportPlan {
  added: PreviewRow[];
  updated: PreviewRow[];
  /** The number of added rows that have a doubt. */
  doubtfulCount: number;
}

export function planImport(rows: readonly PreviewRow[], selection: Selection): ImportPlan {
  const added = rows.filter((row) => isRowSelected(row, selection));
  return {
    added,
    updated: rows.filter((row) => getAcceptedDifferences(row, selection).length > 0),
    doubtfulCount: added.filter(({ doubts }) => doubts.length > 0).length,
  };
}

export function buildImportBatches(
  { added, updated }: ImportPlan,
  selection: Selection,
  importTime: Date,
): Change[][] {
  return packBatches([
    ...added.map((row) => buildRowChanges(row, importTime)),
    ...updated.map((row) => buildUpdateChanges(row, selection, importTime)),
  ]);
}

/** The selection keys that "Tick all" or "Untick all" sets. A duplicate is only ever ticked singly. */
export function listBulkSelectionIds(rows: readonly PreviewRow[], isSelected: boolean): string[] {
  return rows.flatMap((row) => [
    ...(isSelected && row.duplicateOf !== undefined ? [] : [row.id]),
    ...row.differences.map((difference) => getDifferenceId(row, difference)),
  ]);
}

export function formatImportAction({ added, updated }: ImportPlan): string {
  if (updated.length === 0) return `Import ${countOf(added.length, 'row')}`;
  if (added.length === 0) return `Update ${countOf(updated.length, 'application')}`;
  return `Add ${formatCount(added.length)}, update ${formatCount(updated.length)}`;
}

export function describeImport({ added, updated }: ImportPlan): string {
  const imported = `${countOf(added.length, 'application')} imported`;
  if (updated.length === 0) return `${imported}.`;
  if (added.length === 0) return `${countOf(updated.length, 'application')} updated.`;
  return `${imported}, and ${formatCount(updated.length)} updated.`;
}
