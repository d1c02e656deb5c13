import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import * as v from 'valibot';
import { createGuard } from '../../functions/src/ai/guard/createGuard';
import { screenSection } from '../../functions/src/ai/screening/screenSection';
import { isNameList } from '../../src/domain/cv/body';
import { getWording } from '../../src/domain/cv/wording';
import { decodeJson } from '../../src/domain/importing/files/decodeText';
import { parseBody } from '../../src/domain/lines/lineText';
import { isWarning } from '../../src/domain/tailoring/findings';
import { SECTION_KINDS, type CvSection } from '../../src/types/cv.types';
import type { Evidence } from '../../src/types/evidence.types';

export const postingSchema = v.object({
  title: v.string(),
  employer: v.string(),
  requirements: v.optional(v.array(v.string())),
});

export const rewriteSchema = v.object({
  id: v.string(),
  sectionKey: v.optional(v.string()),
  jobId: v.nullish(v.string()),
  original: v.string(),
  suggested: v.string(),
});
type Rewrite = Omit<v.InferOutput<typeof rewriteSchema>, 'id'>;

/** Pieces of a suggested text, by what the guard did with them. */
export type Marks = Record<'dropped' | 'warned' | 'marked', string[]>;

export function readCaseFile<Output>(
  path: string,
  schema: v.GenericSchema<unknown, Output>,
): Output {
  const json = decodeJson({ name: basename(path), bytes: readFileSync(path) });
  const result = v.safeParse(schema, json, { abortEarly: true });
  if (!result.success)
    throw new Error(`This is not a file of cases.\n${v.summarize(result.issues)}`);
  return result.output;
}

function buildSection(
  { sectionKey, jobId, original }: Rewrite,
  evidence: readonly Evidence[],
): CvSection {
  const kind = SECTION_KINDS.find((name) => name === sectionKey) ?? 'custom';
  const section = {
    key: kind,
    kind,
    heading: '',
    lines: parseBody(kind, original, isNameList(kind)),
  };
  const job = evidence.find(({ id }) => id === jobId);
  const entry = job && getWording(job).entry;
  return entry ? { ...section, entry, entrySource: { evidenceId: job.id, entry } } : section;
}

export function markRewrite(
  rewrite: Rewrite,
  evidence: readonly Evidence[],
  posting: v.InferOutput<typeof postingSchema>,
): Marks {
  const guard = createGuard(evidence, posting);
  const { edits, droppedLines } = screenSection(
    buildSection(rewrite, evidence),
    rewrite.suggested,
    guard,
  );
  const findings = edits.flatMap((edit) => edit.findings ?? []);
  return {
    dropped: droppedLines.map(({ text }) => text),
    warned: findings.filter(isWarning).map(({ text }) => text),
    marked: findings.filter(({ kind }) => kind === 'word').map(({ text }) => text),
  };
}
