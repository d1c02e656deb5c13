import * as v from 'valibot';
import { sameJson } from '../../utils/sameJson';

type Values = Record<string, unknown>;

const valuesSchema = v.record(v.string(), v.unknown());

export const formDraftSchema = v.object({
  /** The fields that the user changed. */
  edits: valuesSchema,
  /** What was stored in each field when they began. */
  base: valuesSchema,
  /** A new record keeps its id, so that saving the draft again cannot double it. */
  newId: v.optional(v.string()),
});

export function editsOf(values: Values, base: Values): Values {
  return Object.fromEntries(
    Object.entries(values).filter(([name, value]) => !sameJson(value, base[name])),
  );
}

/** The fields that take the stored value: the user left them alone, or typed the same. */
export function fieldsToFollow(values: Values, base: Values, stored: Values): string[] {
  return Object.keys(stored).filter(
    (name) => sameJson(values[name], base[name]) || sameJson(values[name], stored[name]),
  );
}

/** The fields that the user and someone else have both changed, to different values. */
export function clashingFields(values: Values, base: Values, stored: Values): string[] {
  return Object.keys(editsOf(values, base)).filter(
    (name) => !sameJson(stored[name], base[name]) && !sameJson(stored[name], values[name]),
  );
}
