// Fit cases name only what the rule reads. This fills in the rest of each evidence record.
import * as v from 'valibot';
import { created } from '../../src/domain/records/changes';
import { fieldSchemas, type Evidence, type EvidenceKind } from '../../src/types/evidence.types';

const UNSTATED = {
  employer: 'Employer',
  institution: 'Institution',
  startDate: '2000',
  current: false,
  summary: '',
};

/** An item is its fields, or just its name or text. */
function itemsOf(kind: EvidenceKind) {
  const item = v.pipe(
    v.union([
      v.string(),
      v.record(
        v.string(),
        v.nullable(v.unknown(), () => undefined),
      ),
    ]),
    v.transform((given): unknown => ({
      ...UNSTATED,
      ...(typeof given === 'string' ? { name: given, text: given } : given),
      kind,
    })),
    fieldSchemas[kind],
  );
  return v.optional(v.array(item), []);
}

const evidenceSchema = v.pipe(
  v.object({
    experiences: itemsOf('experience'),
    achievements: itemsOf('achievement'),
    education: itemsOf('education'),
    courses: itemsOf('course'),
    skills: itemsOf('skill'),
    tools: itemsOf('tool'),
  }),
  v.transform((lists): Evidence[] =>
    Object.values(lists)
      .flat()
      .map((fields, index) => created(`item-${index}`, fields)),
  ),
);

export const fitCasesSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.array(v.object({ id: v.string(), requirement: v.string(), evidence: evidenceSchema })),
);
