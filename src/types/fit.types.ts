import * as v from 'valibot';
import { APPLICATION_LIMITS } from './application.types';
import { idSchema, instantSchema } from './fields.types';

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
