import * as v from 'valibot';
import { daySchema } from '@/types/fields.types';
import { sameJson } from '@/utils/sameJson';
import { FIELD_LABELS, REPEATABLE_FIELDS, type Field } from './fields';
import { defaultsFormSchema } from './rowForm';
import { statusCodeSchema, type StatusCode } from './statuses/statusCodes';
import { DEFAULT_STATUSES, type TrackerColumn } from './tracker';

/** The user's corrections to one file's preview. The rows are not stored: they can be too large. */
export const previewDraftSchema = v.object({
  fileName: v.string(),
  columns: v.array(
    v.object({
      heading: v.string(),
      field: v.picklist(Object.keys(FIELD_LABELS) as Field[]),
      isGuessed: v.optional(v.boolean()),
    }),
  ),
  /** Entries, not a record, because a status key is arbitrary text such as `constructor`. */
  statusCodes: v.array(v.tuple([v.string(), statusCodeSchema])),
  dayOrder: v.optional(v.picklist(['dayFirst', 'monthFirst'])),
  yearEnd: v.optional(daySchema),
  defaultStatus: v.optional(v.picklist(DEFAULT_STATUSES)),
  /** The changed form values, by row id. */
  rowEdits: v.record(v.string(), v.record(v.string(), v.unknown())),
  defaults: defaultsFormSchema,
  /** Explicit selections only, by row id. */
  selection: v.record(v.string(), v.boolean()),
});
export type PreviewDraft = v.InferOutput<typeof previewDraftSchema>;

export function createPreviewDraft(fileName: string, columns: TrackerColumn[]): PreviewDraft {
  return { fileName, columns, statusCodes: [], rowEdits: {}, defaults: {}, selection: {} };
}

/** Compares name and headings only, so that corrections survive an edit to the file's rows. */
export function isSameFile(first: PreviewDraft, second: PreviewDraft): boolean {
  const getHeadings = ({ columns }: PreviewDraft): string[] =>
    columns.map(({ heading }) => heading);
  return first.fileName === second.fileName && sameJson(getHeadings(first), getHeadings(second));
}

/** A field that takes one column is released by the column that had it, which goes into a note. */
export function assignColumn(draft: PreviewDraft, columnIndex: number, field: Field): PreviewDraft {
  const columns = draft.columns.map((column, index): TrackerColumn => {
    if (index === columnIndex) return { heading: column.heading, field };
    const isReleased = column.field === field && !REPEATABLE_FIELDS.has(field);
    return isReleased ? { heading: column.heading, field: 'extra' } : column;
  });
  return { ...draft, columns };
}

export function confirmColumns(draft: PreviewDraft): PreviewDraft {
  return { ...draft, columns: draft.columns.map(({ heading, field }) => ({ heading, field })) };
}

export function assignStatusCode(
  draft: PreviewDraft,
  statusKey: string,
  code: StatusCode,
): PreviewDraft {
  return { ...draft, statusCodes: [...new Map(draft.statusCodes).set(statusKey, code)] };
}

export function editRow(
  draft: PreviewDraft,
  rowId: string,
  changedValues: Record<string, unknown>,
): PreviewDraft {
  const edit = { ...draft.rowEdits[rowId], ...changedValues };
  return { ...draft, rowEdits: { ...draft.rowEdits, [rowId]: edit } };
}

export function selectRows(
  draft: PreviewDraft,
  rowIds: readonly string[],
  isSelected: boolean,
): PreviewDraft {
  const changed = Object.fromEntries(rowIds.map((id) => [id, isSelected]));
  return { ...draft, selection: { ...draft.selection, ...changed } };
}
