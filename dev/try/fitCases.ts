// Fit cases name only what the rule reads. This fills in the rest of each evidence record.
import * as v from 'valibot';
import { createRecord } from '../../src/domain/records/changes';
import {
  fieldSchemas,
  type Evidence,
  type EvidenceFields,
  type EvidenceKind,
} from '../../src/types/evidence.types';

const DEFAULT_FIELDS = {
  employer: 'Employer',
  institution: 'Institution',
  startDate: '2000',
  current: false,
  summary: '',
};

/** An item is its fields, or just its name or text. */
function createListSchema(
  kind: EvidenceKind,
): v.GenericSchema<unknown, (EvidenceFields & { id?: string })[]> {
  const itemSchema = v.pipe(
    v.union([
      v.string(),
      v.record(
        v.string(),
        v.nullable(v.unknown(), () => undefined),
      ),
    ]),
    v.transform((input): unknown => ({
      ...DEFAULT_FIELDS,
      ...(typeof input === 'string' ? { name: input, text: input } : input),
      kind,
    })),
    v.intersect([v.object({ id: v.optional(v.string()) }), fieldSchemas[kind]]),
  );
  return v.optional(v.array(itemSchema), []);
}

export const caseEvidenceSchema = v.pipe(
  v.object({
    experiences: createListSchema('experience'),
    achievements: createListSchema('achievement'),
    education: createListSchema('education'),
    courses: createListSchema('course'),
    skills: createListSchema('skill'),
    tools: createListSchema('tool'),
  }),
  v.transform((lists): Evidence[] =>
    Object.values(lists)
      .flat()
      .map((fields, index) => createRecord(fields.id ?? `item-${index}`, fields)),
  ),
);

export const fitCasesSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.array(v.object({ id: v.string(), requirement: v.string(), evidence: caseEvidenceSchema })),
);

export const supportCasesSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.array(
    v.object({
      evidence: caseEvidenceSchema,
      requirements: v.array(v.object({ id: v.string(), text: v.string() })),
    }),
  ),
);
