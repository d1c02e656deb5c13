import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createBloomFilter } from '@/domain/importing/career/structure/bloomFilter';
import { filledLines, fold } from '@/utils/text';

/** Builds a filter from each list in `directory`. A list has one word or name on each line. */
export function trainModels(directory: string): Record<string, object> {
  const filters = Object.fromEntries(
    ['towns', 'commonWords', 'titleWords'].map((name) => {
      const keys = filledLines(fold(readFileSync(join(directory, `${name}.txt`), 'utf8')));
      return [name, createBloomFilter([...new Set(keys.map((key) => key.replace(/\P{L}/gu, '')))])];
    }),
  );
  return { 'src/domain/importing/career/structure/models/lexicon.model.json': filters };
}
