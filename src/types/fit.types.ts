import * as v from 'valibot';
import { APPLICATION_LIMITS } from './application.types';
import { idSchema, instantSchema, timestampedEntries } from './fields.types';

export const COVERAGES = ['covered', 'partial', 'none'] as const;
export type Coverage = (typeof COVERAGES)[number];

export const assessmentSchema = v.object({
  id: idSchema,
  createdAt: instantSchema,
  rows: v.pipe(
    v.array(
      v.object({
        requirement: v.string(),
        coverage: v.picklist(COVERAGES),
        evidenceIds: v.array(idSchema),
        hint: v.optional(v.string()),
      }),
    ),
    v.maxLength(APPLICATION_LIMITS.requirements),
  ),
});
export type Assessment = v.InferOutput<typeof assessmentSchema>;
export type AssessmentRow = Assessment['rows'][number];

export const FIT_LIMITS = {
  answers: 2 * APPLICATION_LIMITS.requirements,
  itemsPerAnswer: 40,
} as const;

const requirementAnswerSchema = v.object({
  /** The requirement's text when it was first answered. */
  key: v.string(),
  verdict: v.optional(v.picklist(['gap', 'notApplicable'])),
  /** A `key` is an evidence item's id. It stays when the item is deleted, so that Undo restores it. */
  items: v.array(v.object({ key: idSchema, decision: v.picklist(['confirmed', 'dismissed']) })),
});
export type RequirementAnswer = v.InferOutput<typeof requirementAnswerSchema>;
export type Verdict = NonNullable<RequirementAnswer['verdict']>;
export type EvidenceDecision = RequirementAnswer['items'][number]['decision'];
export type AnswerState = 'confirmed' | Verdict;

/** The user's answers for one application. Its id is the application's. */
export const fitAnswersSchema = v.object({
  ...timestampedEntries,
  answers: v.pipe(v.array(requirementAnswerSchema), v.maxLength(FIT_LIMITS.answers)),
});
export type FitAnswers = v.InferOutput<typeof fitAnswersSchema>;
