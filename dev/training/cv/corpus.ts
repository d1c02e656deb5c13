import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Entry, Field, PreparedLine } from '@/domain/importing/career/structure/types';
import type { Topic } from '@/domain/importing/career/words/headingWords';
import { readGrammar } from '../grammar';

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
  language: string;
  /** The output of `prepareLines`. */
  lines: PreparedLine[];
  /** In order. A heading that wraps has one for each of its lines. */
  sections: { lineIndex: number; topic: Topic; isHeading: boolean }[];
  entries: LabelledEntry[];
}

/** A made-up CV, tagged as the grammar's output is. */
export interface TaggedCv {
  language: string;
  text: string;
}

/** Text that can stand in the field that `name` names, such as `job.title`. */
export interface FieldValue {
  language: string;
  name: string;
  text: string;
}

export interface Corpus {
  cvs: LabelledCv[];
  /** From each `LANGUAGE.written.txt`, where a line of `===` separates them. */
  writtenCvs: TaggedCv[];
  /** From each `LANGUAGE.values.txt`, a grammar with one rule for each `name`. */
  values: FieldValue[];
}

/** English is repeated, so that it is half of all random picks. */
export const LANGUAGES = ['en', 'en', 'en', 'de', 'fr', 'es'];

export function readCorpus(directory: string): Corpus {
  const readText = (name: string): string => readFileSync(join(directory, name), 'utf8');
  const languages = [...new Set(LANGUAGES)];
  return {
    cvs: readdirSync(directory)
      .filter((name) => name.endsWith('.json'))
      .sort()
      .map((name) => JSON.parse(readText(name)) as LabelledCv),
    writtenCvs: languages.flatMap((language) =>
      readText(`${language}.written.txt`)
        .split('\n===\n')
        .map((text) => ({ language, text })),
    ),
    values: languages.flatMap((language) =>
      [...readGrammar([join(directory, `${language}.values.txt`)])].flatMap(([name, texts]) =>
        texts.map((text) => ({ language, name, text })),
      ),
    ),
  };
}

/** Returns the index of the line after the last one of `entry`. */
export function findEntryEnd(
  { lines, sections, entries }: LabelledCv,
  entry: LabelledEntry,
): number {
  if (entry.kind === 'person') return lines.length;
  return Math.min(
    lines.length,
    ...[...sections, ...entries]
      .map(({ lineIndex }) => lineIndex)
      .filter((index) => index > entry.lineIndex),
  );
}
