import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import * as v from 'valibot';
import { decodeText } from '../../src/domain/importing/files/decodeText';
import { findRequirements } from '../../src/domain/postings/findRequirements';
import { postingSchema } from '../../src/types/application.types';

export async function tryRequirements(file: string): Promise<string[]> {
  const text = decodeText({ name: basename(file), bytes: await readFile(file) });
  return findRequirements(v.parse(postingSchema.entries.postingText, text));
}
