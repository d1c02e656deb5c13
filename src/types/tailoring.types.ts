import * as v from 'valibot';
import { AI_FEATURES } from './account.types';
import { aiFailureSchema, cvCopySchema, JOB_NAMES } from './ai.types';
import { idSchema, instantSchema } from './fields.types';
import { DROPPED_KINDS } from './guard.types';
import { evidenceVersionSchema } from './suggestion.types';

/** A line, a section or a hint that the model wrote and the user is not offered. */
const leftOutSchema = v.object({
  /** Absent for a hint. */
  sectionKey: v.optional(idSchema),
  reasons: v.array(
    v.picklist([...DROPPED_KINDS, 'beyondLight', 'tooLong', 'number', 'prediction']),
  ),
  /** The words that caused each reason, in the same order. Format 1 did not store them. */
  quotes: v.optional(v.array(v.string())),
});
export type LeftOut = v.InferOutput<typeof leftOutSchema>;

/** One run of any AI job. */
export const tailorRunSchema = v.object({
  id: idSchema,
  job: v.picklist(JOB_NAMES),
  /** The plan feature that the run uses. */
  mode: v.picklist(AI_FEATURES),
  /** Absent in a format 1 run. */
  applicationId: v.optional(idSchema),
  /** Set for the job `tailor`. With `copy`, that CV exists only once the run is ready. */
  cvId: v.optional(idSchema),
  copy: v.optional(cvCopySchema),
  state: v.picklist(['pending', 'ready', 'failed', 'reviewed']),
  createdAt: instantSchema,
  failure: v.optional(aiFailureSchema),
  leftOut: v.optional(v.array(leftOutSchema)),
});
export type TailorRun = v.InferOutput<typeof tailorRunSchema>;

export const aiHintSchema = v.object({
  id: idSchema,
  requirement: v.string(),
  hint: v.string(),
  /** The items that the keyword rule matched when the hint was written. */
  evidenceIds: v.array(idSchema),
  /** The items that the model takes for support, for the user to confirm. */
  supportIds: v.optional(v.array(idSchema)),
  /** Every item that the hint may speak of. It is shown only while none of them has changed. */
  versions: v.optional(v.array(evidenceVersionSchema)),
});
export type AiHint = v.InferOutput<typeof aiHintSchema>;
