import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createBloomFilter } from '@/domain/models/bloomFilter';
import { filledLines, fold } from '@/utils/text';

const CHARACTERS_PER_KEY = 1.7;

/** Builds a filter from each list in `directory`. A list has one word or name on each line. */
export function trainModels(directory: string): Record<string, object> {
  const filters = Object.fromEntries(
    ['towns', 'commonWords', 'titleWords', 'employerWords'].map((name) => {
      const lines = filledLines(fold(readFileSync(join(directory, `${name}.txt`), 'utf8')));
      const keys = [...new Set(lines.map((line) => line.replace(/\P{L}+/gu, ' ').trim()))];
      return [name, createBloomFilter(keys, Math.ceil(keys.length * CHARACTERS_PER_KEY))];
    }),
  );
  return { 'src/domain/importing/career/structure/models/lexicon.model.json': filters };
}
