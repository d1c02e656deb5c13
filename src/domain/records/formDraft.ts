import * as v from 'valibot';
import type { Fields } from '../../types/records.types';
import type { MergeConflict } from '../../types/writes.types';
import { sameJson } from '../../utils/sameJson';
import { mergeWithAnswers } from './merge';

const valuesSchema = v.record(v.string(), v.unknown());

export const formDraftSchema = v.object({
  /** The fields that the user changed. */
  edits: valuesSchema,
  /** What was stored in each field when they began. */
  base: valuesSchema,
  /** A new record keeps its id, so that saving the draft again cannot double it. */
  newId: v.optional(v.string()),
});

export function getEditedFields(values: Fields, base: Fields): Fields {
  return Object.fromEntries(
    Object.entries(values).filter(([name, value]) => !sameJson(value, base[name])),
  );
}

interface FieldMerge {
  name: string;
  value: unknown;
  conflict?: MergeConflict;
}

/** Merges what is stored now into each field of a form. */
export function mergeFormFields(values: Fields, base: Fields, stored: Fields): FieldMerge[] {
  return Object.keys(stored).map((name) => {
    const { merged, conflicts } = mergeWithAnswers({
      base: { [name]: base[name] },
      mine: { [name]: values[name] },
      theirs: { [name]: stored[name] },
    });
    return { name, value: merged[name], conflict: conflicts[0] };
  });
}
