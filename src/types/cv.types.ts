import * as v from 'valibot';
import { formatCount } from '../utils/text';
import { DESIGNS, documentSettingsSchema, PAPERS } from './documentSettings.types';
import { monthSchema } from './evidence.types';
import {
  freeText,
  idSchema,
  instantSchema,
  orAbsent,
  requiredText,
  timestampedEntries,
} from './fields.types';
import {
  countCharacters,
  createLinesSchema,
  dismissedWarningsSchema,
  limitStoredSize,
  lineSourceSchema,
} from './line.types';

/** In the order in which a CV usually has them. */
export const SECTION_KINDS = [
  'summary',
  'job',
  'volunteering',
  'projects',
  'achievements',
  'education',
  'courses',
  'skills',
  'tools',
  'languages',
  'custom',
] as const;
export type SectionKind = (typeof SECTION_KINDS)[number];

export const CV_LIMITS = {
  name: 200,
  headline: 300,
  sections: 80,
  heading: 100,
  body: 20_000,
  allBodies: 120_000,
  title: 500,
  place: 200,
  typedDate: 40,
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

/** The job or degree that a section stands for, as it was when the section last agreed with it. */
const entrySourceSchema = v.object({
  ...v.pick(lineSourceSchema, ['evidenceId', 'declined']).entries,
  entry: cvEntrySchema,
});
export type EntrySource = v.InferOutput<typeof entrySourceSchema>;

export const cvSectionSchema = v.object({
  key: idSchema,
  kind: v.picklist(SECTION_KINDS),
  /** Neighbouring sections with the same heading print under one. */
  heading: freeText(CV_LIMITS.heading),
  entry: v.optional(cvEntrySchema),
  /** Both dates as typed, while one has an error. `entry` keeps the last that could be read. */
  unreadableDates: v.optional(
    v.object({ startDate: freeText(CV_LIMITS.typedDate), endDate: freeText(CV_LIMITS.typedDate) }),
  ),
  entrySource: v.optional(entrySourceSchema),
  lines: createLinesSchema(CV_LIMITS.body, 'A section'),
  hidden: v.optional(v.boolean()),
  startsNewPage: v.optional(v.boolean()),
  /** Evidence that a format 1 section drew on, whose line the migration could not identify. */
  unlocatedSources: v.optional(v.array(lineSourceSchema)),
});
export type CvSection = v.InferOutput<typeof cvSectionSchema>;

export const cvSectionsSchema = v.pipe(
  v.array(cvSectionSchema),
  v.maxLength(
    CV_LIMITS.sections,
    `A CV holds at most ${CV_LIMITS.sections} sections, and each job or degree is one.`,
  ),
  v.check(
    (sections) => countCharacters(sections.flatMap(({ lines }) => lines)) <= CV_LIMITS.allBodies,
    `A CV holds at most ${formatCount(CV_LIMITS.allBodies)} characters.`,
  ),
  limitStoredSize('A CV', (sections) => sections.flatMap(({ lines }) => lines)),
);

export const cvSchema = v.object({
  ...timestampedEntries,
  name: requiredText(CV_LIMITS.name, 'Give the CV a name.'),
  kind: v.picklist(['base', 'tailored']),
  applicationId: v.optional(idSchema),
  settings: documentSettingsSchema,
  /** Absent while the CV prints the profile's headline. */
  headline: v.optional(freeText(CV_LIMITS.headline)),
  sections: cvSectionsSchema,
  dismissedWarnings: dismissedWarningsSchema,
  lastExportedAt: v.optional(instantSchema),
});
export type Cv = v.InferOutput<typeof cvSchema>;

/** A CV without its text, for lists. */
export const cvSummarySchema = v.object({
  ...timestampedEntries,
  ...v.pick(cvSchema, ['name', 'kind', 'applicationId', 'lastExportedAt']).entries,
  design: v.picklist(DESIGNS),
  paper: v.picklist(PAPERS),
  /** Which evidence the CV rests on, and in which wording. */
  usageIndex: v.string(),
});
export type CvSummary = v.InferOutput<typeof cvSummarySchema>;
