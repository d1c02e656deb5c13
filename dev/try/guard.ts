import { readFile } from 'node:fs/promises';
import * as v from 'valibot';
import { createGuard } from '../../src/domain/guard/checkSuggestion';
import { guardCasesSchema } from './guardCases';

export async function tryGuard(file: string): Promise<Record<string, string>> {
  const { success, output, issues } = v.safeParse(
    guardCasesSchema,
    new TextDecoder().decode(await readFile(file)),
    { abortEarly: true },
  );
  if (!success) throw new Error(`This is not a file of guard cases.\n${v.summarize(issues)}`);
  return Object.fromEntries(output.map((one) => [one.id, createGuard(one).check(one).verdict]));
}
