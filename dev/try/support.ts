import { readFile } from 'node:fs/promises';
import * as v from 'valibot';
import { assessFit } from '../../src/domain/fit/assessFit';
import { supportCasesSchema } from './fitCases';

/** Returns, by requirement id, the evidence ids that the Fit screen lists before any answer. */
export async function trySupport(file: string): Promise<Record<string, string[]>> {
  const text = new TextDecoder().decode(await readFile(file));
  const careers = v.safeParse(supportCasesSchema, text, { abortEarly: true });
  if (!careers.success) {
    throw new Error(`This is not a list of careers.\n${v.summarize(careers.issues)}`);
  }
  return Object.fromEntries(
    careers.output.flatMap(({ evidence, requirements }) => {
      const application = { id: 'role', requirements: requirements.map((each) => each.text) };
      const rows = assessFit(application, evidence, []);
      return requirements.map(({ id }, index) => [
        id,
        rows[index]?.evidence.map(({ item }) => item.id) ?? [],
      ]);
    }),
  );
}
