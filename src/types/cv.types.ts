import * as v from 'valibot';
import { documentSettingsSchema } from './documentSettings.types';
import { monthSchema } from './evidence.types';
import {
  freeText,
  idSchema,
  instantSchema,
  orAbsent,
  requiredText,
  revisedEntries,
} from './fields.types';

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
export type SectionKind = (typeof SECTION_KINDS)[number];

export const CV_LIMITS = {
  name: 200,
  sections: 80,
  heading: 100,
  body: 20_000,
  allBodies: 120_000,
  title: 500,
  place: 200,
} as const;

/** The facts of a job or a degree. They stand outside the body, where the AI cannot rewrite them. */
export const cvEntrySchema = v.object({
  title: freeText(CV_LIMITS.title),
  organisation: freeText(CV_LIMITS.place),
  location: v.optional(freeText(CV_LIMITS.place)),
  startDate: orAbsent(monthSchema),
  endDate: orAbsent(monthSchema),
  current: v.boolean(),
});
export type CvEntry = v.InferOutput<typeof cvEntrySchema>;

/** An evidence item that a section drew on, as it was worded at the time. */
const sourceSchema = v.object({
  evidenceId: idSchema,
  text: v.string(),
  entry: v.optional(cvEntrySchema),
  /** A later wording that the user chose to leave off this CV. */
  declined: v.optional(v.string()),
});
export type CvSource = v.InferOutput<typeof sourceSchema>;

export const cvSectionSchema = v.object({
  key: idSchema,
  kind: v.picklist(SECTION_KINDS),
  /** Neighbouring sections with the same heading print under one. */
  heading: freeText(CV_LIMITS.heading),
  entry: v.optional(cvEntrySchema),
  /** Plain text. A line that starts with a bullet mark is a bullet. */
  body: freeText(CV_LIMITS.body),
  hidden: v.optional(v.boolean()),
  startsNewPage: v.optional(v.boolean()),
  sources: v.array(sourceSchema),
});
export type CvSection = v.InferOutput<typeof cvSectionSchema>;

export const cvSectionsSchema = v.pipe(
  v.array(cvSectionSchema),
  v.maxLength(
    CV_LIMITS.sections,
    `A CV holds at most ${CV_LIMITS.sections} sections, and each job or degree is one.`,
  ),
  // With the wording that its sources repeat, this keeps a CV within one Firestore document.
  v.check(
    (sections) => sections.reduce((sum, { body }) => sum + body.length, 0) <= CV_LIMITS.allBodies,
    // A function, because the first toLocaleString call would slow start-up.
    () => `A CV holds at most ${CV_LIMITS.allBodies.toLocaleString('en')} characters.`,
  ),
);

export const cvSchema = v.object({
  ...revisedEntries,
  name: requiredText(CV_LIMITS.name, 'Give the CV a name.'),
  kind: v.picklist(['base', 'tailored']),
  applicationId: v.optional(idSchema),
  settings: documentSettingsSchema,
  sections: cvSectionsSchema,
  lastExportedAt: v.optional(instantSchema),
});
export type Cv = v.InferOutput<typeof cvSchema>;
