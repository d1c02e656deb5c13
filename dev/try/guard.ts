import * as v from 'valibot';
import { caseEvidenceSchema } from './fitCases';
import {
  markRewrite,
  postingSchema,
  readCaseFile,
  rewriteSchema,
  type Marks,
} from './rewriteCases';

const casesSchema = v.pipe(
  v.object({
    evidence: v.record(v.string(), caseEvidenceSchema),
    cases: v.array(
      v.object({ ...rewriteSchema.entries, evidenceSet: v.string(), posting: postingSchema }),
    ),
  }),
  v.check(
    ({ evidence, cases }) => cases.every(({ evidenceSet }) => Object.hasOwn(evidence, evidenceSet)),
    'A case names an evidence set that the file lacks.',
  ),
);

function getVerdict({ dropped, warned }: Marks): string {
  if (dropped.length > 0) return 'drop';
  return warned.length > 0 ? 'flag' : 'keep';
}

export function tryGuard(file: string): Record<string, string> {
  const { evidence, cases } = readCaseFile(file, casesSchema);
  return Object.fromEntries(
    cases.map(({ id, evidenceSet, posting, ...rewrite }) => [
      id,
      getVerdict(markRewrite(rewrite, evidence[evidenceSet] ?? [], posting)),
    ]),
  );
}
