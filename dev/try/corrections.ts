import { readFile } from 'node:fs/promises';
import * as v from 'valibot';
import { findCorrections } from '../../src/domain/corrections/findCorrections';
import { buildSections } from '../../src/domain/cv/buildSections';
import { indexWordings } from '../../src/domain/cv/wording';
import { DEFAULT_SETTINGS } from '../../src/domain/documents/settings';
import { applyTyping } from '../../src/domain/lines/applyTyping';
import { createRecord } from '../../src/domain/records/changes';
import type { Evidence } from '../../src/types/evidence.types';

const caseSchema = v.object({
  id: v.string(),
  before: v.string(),
  line: v.string(),
  after: v.string(),
});
const casesSchema = v.pipe(v.string(), v.parseJson(), v.array(caseSchema));

interface CaseResult {
  flagged: boolean;
  proposed?: string;
}

const JOB_ID = 'job';

function buildEvidence(achievementText: string): Evidence[] {
  return [
    createRecord(JOB_ID, {
      kind: 'experience',
      title: 'Analyst',
      employer: 'Northwind',
      startDate: '2021',
      current: true,
      summary: '',
    }),
    createRecord('achievement', {
      kind: 'achievement',
      experienceId: JOB_ID,
      text: achievementText,
    }),
  ];
}

function runCase({ before, line, after }: v.InferOutput<typeof caseSchema>): CaseResult {
  const evidence = buildEvidence(before);
  const builtSections = buildSections(undefined, evidence);
  const lineId = builtSections.flatMap(({ lines }) => lines)[0]?.id ?? '';
  const { sections } = applyTyping(builtSections, { sectionKey: JOB_ID, lineId }, line, {
    wordings: indexWordings(undefined, evidence),
  });
  const correction = findCorrections(sections, {
    wordings: indexWordings(undefined, buildEvidence(after)),
    language: DEFAULT_SETTINGS.language,
  }).find((found) => found.target === 'line');
  return { flagged: correction !== undefined, proposed: correction?.proposedText };
}

export async function tryCorrections(file: string): Promise<Record<string, CaseResult>> {
  const text = new TextDecoder().decode(await readFile(file));
  const cases = v.safeParse(casesSchema, text, { abortEarly: true });
  if (!cases.success) {
    throw new Error(`This is not a list of correction cases.\n${v.summarize(cases.issues)}`);
  }
  return Object.fromEntries(cases.output.map((testCase) => [testCase.id, runCase(testCase)]));
}
