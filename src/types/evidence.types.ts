import * as v from 'valibot';
import { compareMonths, parseMonth } from '../utils/months';
import {
  freeText,
  idSchema,
  optionalText,
  orAbsent,
  requiredText,
  timestampedEntries,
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

export const EXPERIENCE_CATEGORIES = ['work', 'volunteering', 'project'] as const;
export type ExperienceCategory = (typeof EXPERIENCE_CATEGORIES)[number];

export const EVIDENCE_LIMITS = { summary: 2000, achievement: 500, name: 60, group: 60 } as const;

const MONTH_HELP = 'Enter a month or a year, such as May 2022, 2022-05 or 2022.';
const YEARS_HELP = 'Enter a number of years from 0 to 80.';

/** Takes a month as people type it. Gives `yyyy-mm`, or `yyyy` so that no month is invented. */
export const monthSchema = v.pipe(
  v.string(MONTH_HELP),
  v.transform(parseMonth),
  v.string(MONTH_HELP),
);

function parseTypedNumber(typed: number | string): number | undefined {
  if (typeof typed === 'number') return typed;
  return typed.trim() ? Number(typed.replace(',', '.')) : undefined;
}

const yearsSchema = v.pipe(
  v.union([v.number(), v.string()], YEARS_HELP),
  v.transform(parseTypedNumber),
  v.optional(v.pipe(v.number(YEARS_HELP), v.minValue(0, YEARS_HELP), v.maxValue(80, YEARS_HELP))),
);

interface Period {
  kind: EvidenceKind;
  startDate?: string;
  endDate?: string;
  current?: boolean;
}

export function getEndDateError({ startDate, endDate, current }: Period): string | undefined {
  if (!endDate) return undefined;
  if (current) return 'A current job has no end date.';
  const isReversed = startDate !== undefined && compareMonths(endDate, startDate) < 0;
  return isReversed ? 'The end date can’t be before the start date.' : undefined;
}

/** Returns the path that attaches an issue to the field `key` of `input`. */
export function createFieldPath(input: unknown, key: string): [v.UnknownPathItem] {
  return [{ type: 'unknown', origin: 'value', input, key, value: undefined }];
}

function createDateCheck<Item extends Period>(): v.RawCheckAction<Item> {
  return v.rawCheck(({ dataset, addIssue }) => {
    if (!dataset.typed) return;
    const message = getEndDateError(dataset.value);
    if (message) addIssue({ message, path: createFieldPath(dataset.value, 'endDate') });
  });
}

const jobSchema = v.looseObject({
  kind: v.literal('experience'),
  category: v.optional(v.picklist(['work', 'volunteering'])),
});

/** Only a project may omit these. Runs on invalid input too, so a form shows all its errors. */
function requireEmployerAndStart<Item>(): v.RawCheckAction<Item> {
  return v.rawCheck(({ dataset: { value, issues = [] }, addIssue }) => {
    if (!v.is(jobSchema, value)) return;
    const invalidFields = issues.map(({ path }) => path?.[0].key);
    const messages = {
      employer: `Enter the ${value.category === 'volunteering' ? 'organisation' : 'employer'}.`,
      startDate: MONTH_HELP,
    };
    for (const [field, message] of Object.entries(messages)) {
      if (value[field] || invalidFields.includes(field)) continue;
      addIssue({ message, path: createFieldPath(value, field) });
    }
  });
}

const experienceEntries = {
  kind: v.literal('experience'),
  /** Absent means `work`. */
  category: v.optional(v.picklist(EXPERIENCE_CATEGORIES)),
  /** Empty for a project without one. */
  employer: v.pipe(v.string('Enter the employer.'), v.trim(), freeText(200)),
  title: requiredText(200, 'Enter the title.'),
  location: optionalText(200),
  startDate: orAbsent(monthSchema),
  endDate: orAbsent(monthSchema),
  current: v.boolean(),
  summary: freeText(EVIDENCE_LIMITS.summary),
};

const achievementEntries = {
  kind: v.literal('achievement'),
  experienceId: orAbsent(idSchema),
  text: requiredText(EVIDENCE_LIMITS.achievement, 'Say what you achieved.'),
  metric: optionalText(200),
};

const educationEntries = {
  kind: v.literal('education'),
  institution: requiredText(200, 'Enter the institution.'),
  qualification: requiredText(200, 'Enter the qualification.'),
  field: optionalText(200),
  startDate: orAbsent(monthSchema),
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
  name: requiredText(EVIDENCE_LIMITS.name, 'Enter the skill.'),
  level: v.optional(v.picklist(SKILL_LEVELS)),
  group: optionalText(EVIDENCE_LIMITS.group),
  isLanguage: v.optional(v.boolean()),
  /** A language's level in the user's words, such as `C1` or `Native`. */
  proficiency: optionalText(EVIDENCE_LIMITS.name),
};

const toolEntries = {
  kind: v.literal('tool'),
  name: requiredText(EVIDENCE_LIMITS.name, 'Enter the tool.'),
  yearsUsed: v.optional(yearsSchema),
  group: optionalText(EVIDENCE_LIMITS.group),
};

/** What a form or an importer gives for each kind of item. */
export const fieldSchemas = {
  experience: v.pipe(v.object(experienceEntries), requireEmployerAndStart(), createDateCheck()),
  achievement: v.object(achievementEntries),
  education: v.pipe(v.object(educationEntries), createDateCheck()),
  course: v.object(courseEntries),
  skill: v.object(skillEntries),
  tool: v.object(toolEntries),
};

export const evidenceFieldsSchema = v.variant('kind', Object.values(fieldSchemas));
/** An item without its id and times. */
export type EvidenceFields = v.InferOutput<typeof evidenceFieldsSchema>;
export type EvidenceFieldsOf<Kind extends EvidenceKind> = Extract<EvidenceFields, { kind: Kind }>;

export const evidenceSchema = v.pipe(
  v.variant('kind', [
    v.object({ ...timestampedEntries, ...experienceEntries }),
    v.object({ ...timestampedEntries, ...achievementEntries }),
    v.object({ ...timestampedEntries, ...educationEntries }),
    v.object({ ...timestampedEntries, ...courseEntries }),
    v.object({ ...timestampedEntries, ...skillEntries }),
    v.object({ ...timestampedEntries, ...toolEntries }),
  ]),
  requireEmployerAndStart(),
  createDateCheck(),
);
export type Evidence = v.InferOutput<typeof evidenceSchema>;
export type EvidenceOf<Kind extends EvidenceKind> = Extract<Evidence, { kind: Kind }>;
