import * as v from 'valibot';
import {
  freeText,
  idSchema,
  optionalText,
  orAbsent,
  requiredText,
  revisedEntries,
} from './fields.types';

export const EVIDENCE_KINDS = [
  'experience',
  'achievement',
  'education',
  'course',
  'skill',
  'tool',
] as const;
export type EvidenceKind = (typeof EVIDENCE_KINDS)[number];

export const SKILL_LEVELS = ['basic', 'working', 'advanced'] as const;

/** `yyyy-mm`, or `yyyy` so that no month is invented. */
export const monthSchema = v.pipe(v.string(), v.regex(/^\d{4}(-(0[1-9]|1[0-2]))?$/));

const experienceEntries = {
  kind: v.literal('experience'),
  employer: requiredText(200, 'Enter the employer.'),
  title: requiredText(200, 'Enter the job title.'),
  location: optionalText(200),
  startDate: monthSchema,
  endDate: orAbsent(monthSchema),
  current: v.boolean(),
  summary: freeText(2000),
};

const achievementEntries = {
  kind: v.literal('achievement'),
  experienceId: orAbsent(idSchema),
  text: requiredText(500, 'Say what you achieved.'),
  metric: optionalText(200),
};

const educationEntries = {
  kind: v.literal('education'),
  institution: requiredText(200, 'Enter the institution.'),
  qualification: requiredText(200, 'Enter the qualification.'),
  field: optionalText(200),
  startDate: monthSchema,
  endDate: orAbsent(monthSchema),
  grade: optionalText(200),
};

const courseEntries = {
  kind: v.literal('course'),
  name: requiredText(200, 'Enter the name of the course.'),
  provider: optionalText(200),
  completedDate: orAbsent(monthSchema),
};

const skillEntries = {
  kind: v.literal('skill'),
  name: requiredText(60, 'Enter the skill.'),
  level: v.optional(v.picklist(SKILL_LEVELS)),
};

const toolEntries = {
  kind: v.literal('tool'),
  name: requiredText(60, 'Enter the tool.'),
  yearsUsed: v.optional(v.pipe(v.number(), v.minValue(0), v.maxValue(80))),
};

export const evidenceSchema = v.variant('kind', [
  v.object({ ...revisedEntries, ...experienceEntries }),
  v.object({ ...revisedEntries, ...achievementEntries }),
  v.object({ ...revisedEntries, ...educationEntries }),
  v.object({ ...revisedEntries, ...courseEntries }),
  v.object({ ...revisedEntries, ...skillEntries }),
  v.object({ ...revisedEntries, ...toolEntries }),
]);
export type Evidence = v.InferOutput<typeof evidenceSchema>;
export type EvidenceOf<Kind extends EvidenceKind> = Extract<Evidence, { kind: Kind }>;
