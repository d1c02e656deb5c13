import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Entry, Field, PreparedLine } from '@/domain/importing/career/structure/types';
import type { Topic } from '@/domain/importing/career/words/headingWords';

/** The characters of one line from `start` up to `end`. */
export interface TextRange {
  lineIndex: number;
  start: number;
  end: number;
}

export interface LabelledEntry {
  kind: Entry['kind'];
  /** Its first line. It ends at the next entry or section. */
  lineIndex: number;
  dateLineIndex?: number;
  /** Every acceptable value of each field. A value that wraps has a range on each line. */
  fields: Partial<Record<Field, TextRange[][]>>;
  inheritsOrganisation?: boolean;
}

/** The content of one `.json` file of the corpus. */
export interface LabelledCv {
  /** The output of `prepareLines`. */
  lines: PreparedLine[];
  /** In order. A heading that wraps has one for each of its lines. */
  sections: { lineIndex: number; topic: Topic; isHeading: boolean }[];
  entries: LabelledEntry[];
}

export function readCorpus(directory: string): LabelledCv[] {
  return readdirSync(directory)
    .filter((name) => name.endsWith('.json'))
    .sort()
    .map((name) => JSON.parse(readFileSync(join(directory, name), 'utf8')) as LabelledCv);
}
