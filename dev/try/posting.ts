import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import * as v from 'valibot';
import { readAdvert } from '../../src/domain/adverts/readAdvert';
import { decodeText } from '../../src/domain/importing/files/decodeText';
import { postingSchema } from '../../src/types/application.types';
import { today } from '../../src/utils/days';

/** Returns what the add form starts with, for an advert as text or a job page as HTML. */
export async function tryPosting(path: string): Promise<object> {
  const input = decodeText({ name: basename(path), bytes: await readFile(path) });
  const { details, postingText, requirements } = readAdvert(input, today());
  v.assert(postingSchema.entries.postingText, postingText);
  const { url, ...fields } = details;
  return { ...fields, requirements };
}
