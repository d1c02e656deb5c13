import { readFile } from 'node:fs/promises';
import * as v from 'valibot';
import { DEFAULT_SETTINGS } from '../../src/domain/documents/settings';
import { assessFit } from '../../src/domain/fit/assessFit';
import { draftLetter } from '../../src/domain/letter/draftLetter';
import { detectLanguage } from '../../src/domain/letter/inheritedSettings';
import { getBody } from '../../src/domain/lines/lineText';
import { roleEntries } from '../../src/types/application.types';
import { LANGUAGES } from '../../src/types/documentSettings.types';
import { caseEvidenceSchema } from './fitCases';

const requirementsSchema = v.nullish(v.array(v.string()), []);

const letterCaseSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    evidence: caseEvidenceSchema,
    posting: v.object({
      title: roleEntries.title,
      employer: roleEntries.employer,
      requirements: requirementsSchema,
      desirableRequirements: requirementsSchema,
    }),
    profile: v.optional(v.object({ name: v.string() })),
    settings: v.optional(v.object({ language: v.optional(v.picklist(LANGUAGES)) })),
  }),
);

/** Returns the subject and the text. Each place for the user's own words is in square brackets. */
export async function tryLetter(file: string): Promise<string> {
  const parsed = v.safeParse(letterCaseSchema, new TextDecoder().decode(await readFile(file)));
  if (!parsed.success) {
    throw new Error(`This is not a career with a posting.\n${v.summarize(parsed.issues)}`);
  }
  const { evidence, posting, profile, settings } = parsed.output;
  const { subject, lines } = draftLetter({
    application: posting,
    profile,
    evidence,
    rows: assessFit({ id: 'posting', ...posting }, evidence, []),
    language: settings?.language ?? detectLanguage(evidence, DEFAULT_SETTINGS.language),
  });
  const shownLines = lines.map((line) =>
    line.prompt ? { ...line, text: `[${line.prompt}]` } : line,
  );
  return `${subject}\n\n${getBody(shownLines)}`;
}
