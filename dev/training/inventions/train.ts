// The features include the tagger's output, so train this model again after `guard`.
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import * as v from 'valibot';
import { caseEvidenceSchema } from '~/dev/try/fitCases';
import { buildSection, postingSchema, readCaseFile, rewriteSchema } from '~/dev/try/rewriteCases';
import type { Sentence } from '~/functions/src/ai/guard/compareSentence';
import { findUnsupportedDates } from '~/functions/src/ai/guard/checks/dates';
import { createGuard } from '~/functions/src/ai/guard/createGuard';
import { listSuspects } from '~/functions/src/ai/guard/inventions/suspects';
import { screenSection } from '~/functions/src/ai/screening/screenSection';
import { trainModel, type TrainingItem, type TrainingSettings } from '../trainModel';

const caseSchema = v.object({
  ...rewriteSchema.entries,
  expected: v.string(),
  untruth: v.nullish(v.string(), ''),
});
const careersSchema = v.array(
  v.object({ evidence: caseEvidenceSchema, posting: postingSchema, cases: v.array(caseSchema) }),
);

const INVENTED = 'invented';

const SETTINGS: TrainingSettings = {
  objective: 'choice',
  labels: [INVENTED],
  frequentFeatureCount: 500,
  hiddenSize: 0,
  hashedSize: 12_000,
  epochCount: 16,
  learningRate: 0.2,
  dropoutRate: 0.35,
};

/**
 * A label does not say which word of an untruth is the invented one, so the suspects are rivals,
 * together with one candidate that stands for an honest sentence and always scores 0.
 */
function createExample(sentence: Sentence, invention: string): TrainingItem[] {
  const start = invention ? sentence.text.indexOf(invention) : -1;
  const end = start < 0 ? 0 : start + invention.length;
  const items = listSuspects(sentence).map(({ word, features }) => ({
    features,
    labels: word.end > start && word.start < end ? [INVENTED] : [],
  }));
  if (start < 0 && !invention.includes(sentence.text))
    return [...items, { features: [], labels: [INVENTED] }];
  const hasInventedWord = items.some(({ labels }) => labels.length > 0);
  const hasInventedDate = findUnsupportedDates(sentence).flat().length > 0;
  return hasInventedWord && !hasInventedDate ? [...items, { features: [], labels: [] }] : [];
}

function readCareerExamples({
  evidence,
  posting,
  cases,
}: v.InferOutput<typeof careersSchema>[number]): TrainingItem[][] {
  const examplesByText = new Map<string, TrainingItem[]>();
  let invention = '';
  const guard = createGuard(evidence, posting, (sentence) => {
    if (!examplesByText.has(sentence.text))
      examplesByText.set(sentence.text, createExample(sentence, invention));
    return [];
  });
  for (const { expected, untruth, ...rewrite } of cases) {
    invention = expected === 'drop' ? untruth : '';
    screenSection(buildSection(rewrite, evidence), rewrite.suggested, guard);
  }
  return [...examplesByText.values()].filter(({ length }) => length > 1);
}

/** Each file in `corpusDirectory` holds labelled careers, as `try marks` reads them. */
export function trainModels(corpusDirectory: string): Record<string, object> {
  const examples = readdirSync(corpusDirectory)
    .flatMap((name) => readCaseFile(join(corpusDirectory, name), careersSchema))
    .flatMap(readCareerExamples);
  return {
    'functions/src/ai/guard/inventions/inventions.model.json': trainModel(examples, SETTINGS),
  };
}
