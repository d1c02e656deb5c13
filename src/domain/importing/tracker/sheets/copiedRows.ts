import type { Field } from '../fields';
import { hasField } from '../tracker';
import type { Table } from './findTable';
import type { LinkedRow } from './sheet';
import { addSheetNameColumn } from './statusGroups';

const IDENTITY_FIELDS: Field[] = ['employer', 'title', 'appliedDate', 'url', 'jobId', 'location'];
const CONTENT_FIELDS: Field[] = ['status', 'interviewDate', 'notes'];

/** A table made for analysis drops the employers and recodes the rest, so only its identity counts. */
function selectComparedFields(copy: Table, source: Table): Field[] {
  const isAnonymised = hasField(source, 'employer') && !hasField(copy, 'employer');
  const fields = isAnonymised ? IDENTITY_FIELDS : [...IDENTITY_FIELDS, ...CONTENT_FIELDS];
  return fields.filter((field) => hasField(copy, field));
}

function findColumnIndexes({ columns }: Table, fields: readonly Field[]): number[] {
  return fields.map((field) => columns.findIndex((column) => column.field === field));
}

function getRowKey({ cells }: LinkedRow, indexes: readonly number[]): string {
  return indexes
    .map((index) => cells[index] ?? '')
    .join('\t')
    .toLowerCase();
}

/**
 * If most rows of `table` say nothing that a row of `original` does not, as in a backup or a filtered
 * view, returns `table` without those rows.
 */
export function removeCopiedRows(table: Table, original: Table): Table {
  const [copy, source] = [addSheetNameColumn(table), addSheetNameColumn(original)];
  const fields = selectComparedFields(copy, source);
  const [copyIndexes, sourceIndexes] = [
    findColumnIndexes(copy, fields),
    findColumnIndexes(source, fields),
  ];
  const sourceKeys = new Set(source.rows.map((row) => getRowKey(row, sourceIndexes)));
  const isCopied = copy.rows.map((row) => sourceKeys.has(getRowKey(row, copyIndexes)));
  const rows = table.rows.filter((_, index) => !isCopied[index]);
  return rows.length < table.rows.length / 2 ? { ...table, rows } : table;
}
