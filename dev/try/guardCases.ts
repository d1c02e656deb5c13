import * as v from 'valibot';
import { fitCasesSchema } from './fitCases';

const evidenceSchema = fitCasesSchema.pipe[2].item.entries.evidence;

const caseSchema = v.object({
  id: v.string(),
  evidenceSet: v.string(),
  posting: v.object({
    title: v.string(),
    employer: v.string(),
    requirements: v.optional(v.array(v.string())),
    text: v.optional(v.string()),
  }),
  sectionKey: v.optional(v.string()),
  original: v.string(),
  suggested: v.string(),
});

/** Each case, with the evidence that it names. */
export const guardCasesSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ evidence: v.record(v.string(), evidenceSchema), cases: v.array(caseSchema) }),
  v.check(
    ({ evidence, cases }) => cases.every(({ evidenceSet }) => Object.hasOwn(evidence, evidenceSet)),
    'A case names an evidence set that the file lacks.',
  ),
  v.transform(({ evidence, cases }) =>
    cases.map((given) => ({
      ...given,
      sectionKind: given.sectionKey,
      evidence: evidence[given.evidenceSet] ?? [],
    })),
  ),
);
