import * as v from 'valibot';
import { aiFailureSchema, TAILOR_MODES } from './ai.types';
import { CV_LIMITS } from './cv.types';
import { freeText, idSchema, instantSchema } from './fields.types';

/** Words of a suggestion that the evidence does not bear out, with their place in its text. */
const findingSchema = v.object({
  kind: v.picklist(['employer', 'date', 'qualification', 'number', 'skill', 'seniority']),
  text: v.string(),
  start: v.number(),
  end: v.number(),
});
export type Finding = v.InferOutput<typeof findingSchema>;

/** A suggestion that was never shown. Its wording is not stored, only what was wrong with it. */
const leftOutSchema = v.object({
  sectionKey: idSchema,
  reasons: v.array(v.picklist(['employer', 'date', 'qualification', 'beyondLight'])),
});
export type LeftOut = v.InferOutput<typeof leftOutSchema>;

export const tailorRunSchema = v.object({
  id: idSchema,
  cvId: idSchema,
  mode: v.picklist(TAILOR_MODES),
  state: v.picklist(['pending', 'ready', 'failed', 'reviewed']),
  createdAt: instantSchema,
  failure: v.optional(aiFailureSchema),
  leftOut: v.optional(v.array(leftOutSchema)),
});
export type TailorRun = v.InferOutput<typeof tailorRunSchema>;

export const suggestionSchema = v.object({
  id: idSchema,
  sectionKey: idSchema,
  original: v.string(),
  suggested: v.string(),
  flags: v.array(findingSchema),
  decision: v.picklist(['undecided', 'accepted', 'kept', 'custom']),
  customText: v.optional(freeText(CV_LIMITS.body)),
});
export type Suggestion = v.InferOutput<typeof suggestionSchema>;

/** Shown for as long as its requirement still matches the same evidence. */
export const aiHintSchema = v.object({
  id: idSchema,
  requirement: v.string(),
  evidenceIds: v.array(idSchema),
  hint: v.string(),
});
export type AiHint = v.InferOutput<typeof aiHintSchema>;
