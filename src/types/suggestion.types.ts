import * as v from 'valibot';
import { CV_LIMITS } from './cv.types';
import { freeText, idSchema } from './fields.types';
import { findingSchema } from './guard.types';
import { lineSchema } from './line.types';

/** A bullet, a name, or one sentence of a paragraph. Segments with one `lineId` form one line. */
const segmentSchema = v.object({
  lineId: idSchema,
  ...v.pick(lineSchema, ['kind', 'group', 'text']).entries,
});
export type Segment = v.InferOutput<typeof segmentSchema>;

/** An evidence item as a run read it. */
export const evidenceVersionSchema = v.object({ evidenceId: idSchema, fingerprint: v.string() });
export type EvidenceVersion = v.InferOutput<typeof evidenceVersionSchema>;

/** One suggested segment. With an empty `text`, it removes its originals. */
const lineEditSchema = v.object({
  ...segmentSchema.entries,
  id: idSchema,
  /** The segments that it replaces: none if it is new, and several if it merges them. */
  originals: v.array(segmentSchema),
  findings: v.optional(v.array(findingSchema)),
  /** The statements of the evidence that the guard compared it with. */
  citations: v.optional(v.array(v.object({ ...evidenceVersionSchema.entries, text: v.string() }))),
  /** What its line rests on once it is accepted, beside the sources of its originals. */
  sources: lineSchema.entries.sources,
});
export type LineEdit = v.InferOutput<typeof lineEditSchema>;

export const suggestionSchema = v.object({
  id: idSchema,
  sectionKey: idSchema,
  original: v.string(),
  suggested: v.string(),
  /** The section's visible lines when the run read them. */
  originalLines: v.array(lineSchema),
  edits: v.array(lineEditSchema),
  decision: v.picklist(['undecided', 'accepted', 'kept', 'custom']),
  /** The edits that the user left out of an accepted suggestion. */
  excludedEditIds: v.optional(v.array(idSchema)),
  customText: v.optional(freeText(CV_LIMITS.body)),
});
export type Suggestion = v.InferOutput<typeof suggestionSchema>;
