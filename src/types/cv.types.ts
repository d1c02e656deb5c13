import * as v from 'valibot';
import { monthSchema } from './evidence.types';
import {
  freeText,
  idSchema,
  instantSchema,
  orAbsent,
  requiredText,
  revisedEntries,
} from './fields.types';

export const DESIGNS = ['classic', 'modern', 'compact'] as const;
export type Design = (typeof DESIGNS)[number];

export const PAPERS = ['a4', 'letter'] as const;
export type Paper = (typeof PAPERS)[number];

const SECTION_KINDS = [
  'summary',
  'job',
  'achievements',
  'education',
  'courses',
  'skills',
  'tools',
  'custom',
] as const;

export const CV_LIMITS = { name: 200, sections: 80, heading: 100, body: 20_000 } as const;

/** The facts of a job or a degree. They stand outside the body, where the AI cannot rewrite them. */
const entrySchema = v.object({
  title: freeText(500),
  organisation: freeText(200),
  location: v.optional(freeText(200)),
  startDate: orAbsent(monthSchema),
  endDate: orAbsent(monthSchema),
  current: v.boolean(),
});

export const cvSectionSchema = v.object({
  key: idSchema,
  kind: v.picklist(SECTION_KINDS),
  /** Neighbouring sections with the same heading print under one. */
  heading: freeText(CV_LIMITS.heading),
  entry: v.optional(entrySchema),
  /** Plain text. A line that starts with a bullet mark is a bullet. */
  body: freeText(CV_LIMITS.body),
  hidden: v.optional(v.boolean()),
  /** The evidence that the section came from, with its wording at the time. */
  sources: v.array(v.object({ evidenceId: idSchema, text: v.string() })),
});
export type CvSection = v.InferOutput<typeof cvSectionSchema>;

export const cvSchema = v.object({
  ...revisedEntries,
  name: requiredText(CV_LIMITS.name, 'Give the CV a name.'),
  kind: v.picklist(['base', 'tailored']),
  applicationId: v.optional(idSchema),
  design: v.picklist(DESIGNS),
  paper: v.picklist(PAPERS),
  sections: v.pipe(v.array(cvSectionSchema), v.maxLength(CV_LIMITS.sections)),
  lastExportedAt: v.optional(instantSchema),
});
export type Cv = v.InferOutput<typeof cvSchema>;
