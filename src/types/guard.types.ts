import * as v from 'valibot';

/** A line with one of these is dropped. */
export const DROPPED_KINDS = ['employer', 'date', 'qualification'] as const;
export type DroppedKind = (typeof DROPPED_KINDS)[number];

const WARNED_KINDS = [
  'number',
  'placeholder',
  'skill',
  'seniority',
  'outcome',
  'claim',
  'otherJob',
] as const;

/** Words of a suggested line that its source lacks. The kind `word` is marked without a warning. */
export const findingSchema = v.object({
  kind: v.picklist([...DROPPED_KINDS, ...WARNED_KINDS, 'word']),
  text: v.string(),
  start: v.number(),
  end: v.number(),
});
export type Finding = v.InferOutput<typeof findingSchema>;
