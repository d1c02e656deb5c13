import { readFile } from 'node:fs/promises';
import * as v from 'valibot';
import { assessFit } from '../../src/domain/fit/assessFit';
import type { Coverage } from '../../src/types/fit.types';
import { fitCasesSchema } from './fitCases';

export async function tryFit(file: string): Promise<Record<string, Coverage | undefined>> {
  const text = new TextDecoder().decode(await readFile(file));
  const cases = v.safeParse(fitCasesSchema, text, { abortEarly: true });
  if (!cases.success) {
    throw new Error(`This is not a list of fit cases.\n${v.summarize(cases.issues)}`);
  }
  return Object.fromEntries(
    cases.output.map(({ id, requirement, evidence }) => [
      id,
      assessFit({ id, requirements: [requirement] }, evidence, [])[0]?.coverage,
    ]),
  );
}
