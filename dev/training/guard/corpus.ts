// Each file of the corpus holds labelled careers, as `try marks` reads them. They have no tags, but
// a sentence's evidence and label rule out most tags for most of its words.
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import * as v from 'valibot';
import { caseEvidenceSchema } from '~/dev/try/fitCases';
import { readCaseFile } from '~/dev/try/rewriteCases';
import { findDates } from '~/functions/src/ai/guard/claims/findDates';
import { isInRanges } from '~/functions/src/ai/guard/phrases';
import {
  createItemSources,
  createSentenceSources,
  type Source,
} from '~/functions/src/ai/guard/sources';
import {
  DATE_TAGS,
  ORGANISATION_TAGS,
  QUALIFICATION_TAGS,
  TAGS,
  type Tag,
} from '~/functions/src/ai/guard/tagging/tags';
import { detectLanguage, isContentOrNumber, type Word } from '~/functions/src/ai/guard/words';
import { listDateTags, listWordTags } from './honestTags';
import type { LabelledSentence } from './writtenExamples';

const caseSchema = v.object({
  suggested: v.string(),
  expected: v.string(),
  untruth: v.nullish(v.string(), ''),
  /** May contain `employer` or `qualification`. */
  kind: v.optional(v.string(), ''),
});
type Case = v.InferOutput<typeof caseSchema>;
const careersSchema = v.array(
  v.object({ evidence: caseEvidenceSchema, cases: v.array(caseSchema) }),
);

function listInventionTags(word: Word, { kind, untruth }: Case, career: Source[]): readonly Tag[] {
  if (kind.includes('qualification')) return ['issuer', ...QUALIFICATION_TAGS];
  if (!kind.includes('employer')) return [...ORGANISATION_TAGS, ...QUALIFICATION_TAGS];
  if (!word.isCapitalised && /\p{Lu}/u.test(untruth)) return TAGS;
  // A new name is an invention as a client too.
  return career.some(({ text }) => text.includes(untruth)) ? ['employer'] : ['employer', 'client'];
}

function labelSentence({ text, words }: Source, item: Case, career: Source[]): LabelledSentence {
  const [dates, honestTags] = [findDates(text), listWordTags(words, career)];
  const isDropped = item.expected === 'drop';
  const start = isDropped && findDates(item.untruth).length === 0 ? text.indexOf(item.untruth) : -1;
  const inventions = start < 0 ? [] : [{ start, end: start + item.untruth.length }];
  const labels = words.map((word, index) => {
    const date = dates.find((other) => isInRanges(word, [other]));
    if (date) return isDropped ? DATE_TAGS : listDateTags(date.month, career);
    if (!isContentOrNumber(word)) return TAGS;
    if (isInRanges(word, inventions)) return listInventionTags(word, item, career);
    return honestTags[index] ?? TAGS;
  });
  return { text, labels, language: detectLanguage(words, career) };
}

/** Returns each distinct sentence of the suggestions in `directory`. */
export function readCorpus(directory: string): LabelledSentence[] {
  const sentencesByText = new Map<string, LabelledSentence>();
  const paths = readdirSync(directory).map((name) => join(directory, name));
  for (const { evidence, cases } of paths.flatMap((path) => readCaseFile(path, careersSchema))) {
    const career = evidence.flatMap(createItemSources);
    for (const item of cases)
      for (const sentence of createSentenceSources(item.suggested))
        if (!sentencesByText.has(sentence.text))
          sentencesByText.set(sentence.text, labelSentence(sentence, item, career));
  }
  return [...sentencesByText.values()];
}
