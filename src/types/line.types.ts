import * as v from 'valibot';
import { idSchema } from './fields.types';

/** With these two limits a document stays within Firestore's 1 MiB, map overhead included. */
export const DOCUMENT_LIMITS = { lines: 3000, kilobytes: 800 } as const;

/** An evidence item that a line rests on, as it was worded when the line last agreed with it. */
export const lineSourceSchema = v.object({
  evidenceId: idSchema,
  text: v.string(),
  /** For an achievement, the job that it belonged to. */
  experienceId: v.optional(idSchema),
  /** Set if the line only quotes one figure of the item. The value is that figure's key. */
  figure: v.optional(v.string()),
  /** The fingerprint of a later version of the item, against which the user kept their wording. */
  declined: v.optional(v.string()),
});
export type LineSource = v.InferOutput<typeof lineSourceSchema>;

export const lineSchema = v.object({
  /** Unique within its document. */
  id: idSchema,
  /** Absent for a paragraph. A name is one skill or tool, and prints in a comma-separated row. */
  kind: v.optional(v.picklist(['bullet', 'name'])),
  /** Plain text without a bullet mark or a line break. An empty paragraph is a blank line. */
  text: v.string(),
  /** The label of the row that a name prints in. */
  group: v.optional(v.string()),
  hidden: v.optional(v.boolean()),
  sources: v.optional(v.array(lineSourceSchema)),
  /** The keys of the export warnings that the user has already seen for this line. */
  dismissedWarnings: v.optional(v.array(v.string())),
});
export type Line = v.InferOutput<typeof lineSchema>;

/** Whether `value`, as UTF-8 JSON, is within `DOCUMENT_LIMITS.kilobytes`. */
export function isWithinSizeLimit(value: unknown): boolean {
  return new TextEncoder().encode(JSON.stringify(value)).length <= DOCUMENT_LIMITS.kilobytes * 1000;
}
