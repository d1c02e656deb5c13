import * as v from 'valibot';
import { cvSchema } from './cv.types';
import { idSchema, instantSchema } from './fields.types';

const VERSION_REASONS = ['edit', 'suggestions', 'corrections', 'restore', 'export'] as const;
export type VersionReason = (typeof VERSION_REASONS)[number];

/** What a restore brings back. The CV keeps its name and its application. */
export const cvVersionSchema = v.pick(cvSchema, ['id', 'settings', 'headline', 'sections']);
export type CvVersion = v.InferOutput<typeof cvVersionSchema>;

/** Describes the version with the same id, so that a history is listed without reading its text. */
export const versionSummarySchema = v.object({
  id: idSchema,
  createdAt: instantSchema,
  /** Counts up for each CV, so that the order does not depend on any device's clock. */
  sequence: v.pipe(v.number(), v.integer(), v.minValue(1)),
  reason: v.picklist(VERSION_REASONS),
  /** Equal for versions with the same content. */
  fingerprint: idSchema,
  kilobytes: v.pipe(v.number(), v.integer(), v.minValue(1)),
});
export type VersionSummary = v.InferOutput<typeof versionSummarySchema>;
