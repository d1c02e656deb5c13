import * as v from 'valibot';
import { daySchema, idSchema, instantSchema } from './fields.types';

export const AI_FEATURES = ['guided', 'light', 'assess'] as const;
export type AiFeature = (typeof AI_FEATURES)[number];

export const accountSchema = v.object({
  id: v.string(),
  email: v.string(),
  planId: idSchema,
  aiConsent: v.boolean(),
  /** When consent was last given or withdrawn. */
  aiConsentAt: v.optional(instantSchema),
  createdAt: instantSchema,
  /** The format whose derived records the account has. Absent in format 1. */
  dataVersion: v.optional(v.number()),
});
export type Account = v.InferOutput<typeof accountSchema>;

export const planSchema = v.object({
  id: idSchema,
  name: v.string(),
  aiFeatures: v.array(v.picklist(AI_FEATURES)),
  monthlyAiRuns: v.pipe(v.number(), v.integer(), v.minValue(0)),
  periodStart: daySchema,
});
export type Plan = v.InferOutput<typeof planSchema>;

/** One document for each plan period, whose first day is its id. */
export const aiUsageSchema = v.object({
  id: daySchema,
  periodStart: daySchema,
  runs: v.number(),
});
export type AiUsage = v.InferOutput<typeof aiUsageSchema>;

export const accountStatusSchema = v.picklist(['active', 'disabled', 'deleted']);
export type AccountStatus = v.InferOutput<typeof accountStatusSchema>;
