import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import * as v from 'valibot';
import { DEFAULT_SETTINGS } from '../../src/domain/documents/settings';
import { decodeJson } from '../../src/domain/importing/files/decodeText';
import { createRecord } from '../../src/domain/records/changes';
import { MAIN } from '../../src/domain/records/collections';
import {
  documentSettingsSchema,
  type DocumentSettings,
} from '../../src/types/documentSettings.types';
import {
  getEndDateError,
  fieldSchemas,
  monthSchema,
  type Evidence,
  type EvidenceFields,
  type EvidenceKind,
} from '../../src/types/evidence.types';
import { freeText, orAbsent } from '../../src/types/fields.types';
import { profileEntries, type Profile } from '../../src/types/profile.types';

type Item = EvidenceFields & { id?: string };

/** Drops an object's null fields, and fills its missing ones from `defaults`. */
function createDefaultsSchema(defaults: object): v.GenericSchema<Record<string, unknown>, unknown> {
  return v.pipe(
    v.record(v.string(), v.unknown()),
    v.transform((fields): unknown => ({
      ...defaults,
      ...Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== null)),
    })),
  );
}

// `import` prints a job or a degree even if a required field is empty, and a CV can print it too.
const optionalMonthSchema = v.optional(
  v.pipe(
    orAbsent(monthSchema),
    v.transform((month) => month ?? ''),
  ),
  '',
);
const optionalNameSchema = v.optional(freeText(200), '');

const itemSchemas = {
  ...fieldSchemas,
  experience: v.object({
    ...fieldSchemas.experience.entries,
    title: optionalNameSchema,
    employer: optionalNameSchema,
    startDate: optionalMonthSchema,
  }),
  education: v.object({
    ...fieldSchemas.education.entries,
    qualification: optionalNameSchema,
    institution: optionalNameSchema,
    startDate: optionalMonthSchema,
  }),
};

function createListSchema(kind: EvidenceKind): v.GenericSchema<unknown, Item[]> {
  const itemSchema = v.pipe(
    createDefaultsSchema({ kind, current: false, summary: '' }),
    v.intersect([v.object({ id: v.optional(v.string()) }), itemSchemas[kind]]),
    v.check(
      (item) => getEndDateError(item) === undefined,
      ({ input }) => getEndDateError(input) ?? '',
    ),
  );
  return v.nullish(v.array(itemSchema), []);
}

const careerSchema = v.object({
  profile: v.nullish(
    v.pipe(
      createDefaultsSchema({ name: '', links: [] }),
      v.object({ ...profileEntries, name: freeText(200) }),
    ),
    {},
  ),
  settings: v.nullish(v.pipe(createDefaultsSchema(DEFAULT_SETTINGS), documentSettingsSchema), {}),
  experiences: createListSchema('experience'),
  achievements: createListSchema('achievement'),
  education: createListSchema('education'),
  courses: createListSchema('course'),
  skills: createListSchema('skill'),
  tools: createListSchema('tool'),
});

/** Reads a profile and the six evidence arrays, as `import` prints them, and any `settings`. */
export function readCareerFile(path: string): {
  profile: Profile;
  evidence: Evidence[];
  settings: DocumentSettings;
} {
  const json = decodeJson({ name: basename(path), bytes: readFileSync(path) });
  const career = v.safeParse(careerSchema, json);
  if (!career.success) {
    const lines = career.issues.map(
      (issue) => `${v.getDotPath(issue) ?? basename(path)}: ${issue.message}`,
    );
    throw new Error(lines.join('\n'));
  }
  const { profile, settings, ...lists } = career.output;
  const createdAt = new Date().toISOString();
  const evidence = Object.values(lists)
    .flat()
    .map((fields, index) => createRecord(fields.id ?? `unnamed-${index}`, fields, createdAt));
  return { profile: createRecord(MAIN, profile), evidence, settings };
}
