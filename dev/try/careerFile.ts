import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import * as v from 'valibot';
import { decodeJson } from '../../src/domain/importing/files/decodeText';
import { created } from '../../src/domain/records/changes';
import { MAIN } from '../../src/domain/records/shelves';
import { fieldSchemas, type Evidence, type EvidenceKind } from '../../src/types/evidence.types';
import { freeText } from '../../src/types/fields.types';
import { profileEntries, type Profile } from '../../src/types/profile.types';

/** A field that is null or left out is what an untouched form would hold. */
function asForm(blanks: object) {
  return v.pipe(
    v.record(v.string(), v.unknown()),
    v.transform((given): unknown => ({
      ...blanks,
      ...Object.fromEntries(Object.entries(given).filter(([, value]) => value !== null)),
    })),
  );
}

function listOf(kind: EvidenceKind) {
  const item = v.intersect([v.object({ id: v.optional(v.string()) }), fieldSchemas[kind]]);
  return v.nullish(v.array(v.pipe(asForm({ kind, current: false, summary: '' }), item)), []);
}

const careerSchema = v.object({
  profile: v.nullish(
    v.pipe(asForm({ name: '', links: [] }), v.object({ ...profileEntries, name: freeText(200) })),
    {},
  ),
  experiences: listOf('experience'),
  achievements: listOf('achievement'),
  education: listOf('education'),
  courses: listOf('course'),
  skills: listOf('skill'),
  tools: listOf('tool'),
});

/** Reads a profile and the six evidence arrays, as `import` prints them. */
export function readCareerFile(path: string): { profile: Profile; evidence: Evidence[] } {
  const json = decodeJson({ name: basename(path), bytes: readFileSync(path) });
  const career = v.safeParse(careerSchema, json);
  if (!career.success) {
    const lines = career.issues.map(
      (issue) => `${v.getDotPath(issue) ?? basename(path)}: ${issue.message}`,
    );
    throw new Error(lines.join('\n'));
  }
  const { profile, ...lists } = career.output;
  const createdAt = new Date().toISOString();
  const evidence = Object.values(lists)
    .flat()
    .map((fields, index) => created(fields.id ?? `unnamed-${index}`, fields, createdAt));
  return { profile: created(MAIN, profile), evidence };
}
