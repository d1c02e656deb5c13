import * as v from 'valibot';
import { expect, test } from 'vitest';
import { isDropped } from '@/domain/tailoring/findings';
import { caseEvidenceSchema } from '~/dev/try/fitCases';
import { createGuard } from '~/functions/src/ai/guard/createGuard';
import { GENERAL_SCOPE } from './career';

const evidence = v.parse(caseEvidenceSchema, {
  experiences: [],
  achievements: [{ text: 'Priced 6 bills of quantities.' }, { text: 'Moved 12 services to EKS.' }],
  education: [],
  courses: [
    { name: 'Certified Kubernetes Administrator' },
    { name: 'RVT (Vascular)' },
    { name: 'DELF B2' },
    { name: 'EPA Section 608' },
  ],
  skills: [],
  tools: [],
});
const guard = createGuard(evidence, { title: 'Engineer', employer: 'Fabrikam' });

test.each([
  ['initials with a lower-case letter', 'Priced the work for 6 BoQs.'],
  ['a vendor before a product’s initials', 'Moved 12 services to Amazon EKS.'],
  ['the initials of a recorded certificate', 'I am CKA-certified.'],
  ['the long form of a recorded registration', 'Registered Vascular Technologist.'],
  ['a certificate without a word of its name', 'EPA 608-certified technician.'],
  ['a noun before a recorded certificate', 'Ich habe das Französischdiplom DELF B2.'],
])('keeps %s', (_, text) => {
  expect(guard(GENERAL_SCOPE)(text).findings.filter(isDropped)).toEqual([]);
});
