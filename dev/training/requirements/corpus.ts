import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import * as v from 'valibot';
import { SENTENCE_KINDS } from '@/domain/postings/wording';
import { expandTemplate, readGrammar } from '../grammar';
import { createRandom } from '../random';

/** A piece of text, and each kind that it may be. */
const passageSchema = v.tuple([v.string(), v.array(v.picklist(SENTENCE_KINDS))]);
/** `passages` cover `text`, in order. */
const postingSchema = v.object({ text: v.string(), passages: v.array(passageSchema) });

export type Passage = v.InferOutput<typeof passageSchema>;
export type Posting = v.InferOutput<typeof postingSchema>;

interface Corpus {
  /** Adverts and whole pages whose labels were read one by one. */
  reviewed: Posting[];
  /** Many more, with the labels that an earlier version of the finder gave them. */
  automatic: Posting[];
}

const SAMPLES_PER_CHOICE = 12;

export function readCorpus(directory: string): Corpus {
  const readFile = (name: string): unknown =>
    JSON.parse(readFileSync(join(directory, `${name}.json`), 'utf8'));
  return {
    reviewed: v.parse(v.array(postingSchema), readFile('reviewed')),
    automatic: v.parse(v.array(postingSchema), readFile('automatic')),
  };
}

/** Returns written headings, criteria and page text, of which the postings have too few. */
export function listPhrases(): Passage[] {
  const grammar = readGrammar([join(__dirname, 'phrases.txt')]);
  const random = createRandom();
  return SENTENCE_KINDS.flatMap((kind) =>
    (grammar.get(kind) ?? []).flatMap((template) =>
      Array.from({ length: template.split('|').length * SAMPLES_PER_CHOICE }, (): Passage => {
        const text = expandTemplate(template, grammar, random);
        const mayTakeColon = kind.endsWith('Heading') && !/[:?]$/.test(text);
        return [mayTakeColon && random() < 0.3 ? `${text}:` : text, [kind]];
      }),
    ),
  );
}
