import * as v from 'valibot';
import { caseEvidenceSchema } from './fitCases';
import {
  markRewrite,
  postingSchema,
  readCaseFile,
  rewriteSchema,
  type Marks,
} from './rewriteCases';

const careersSchema = v.array(
  v.object({ evidence: caseEvidenceSchema, posting: postingSchema, cases: v.array(rewriteSchema) }),
);

export function tryMarks(file: string): Record<string, Marks> {
  return Object.fromEntries(
    readCaseFile(file, careersSchema).flatMap(({ evidence, posting, cases }) =>
      cases.map((rewrite) => [rewrite.id, markRewrite(rewrite, evidence, posting)]),
    ),
  );
}
