import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import * as v from 'valibot';
import { createBloomFilter } from '@/domain/models/bloomFilter';
import { listBreakCandidates } from '@/domain/postings/breakFeatures';
import { filterFeatures } from '@/domain/postings/featureFilter';
import { createRandom, pickItem } from '../random';
import { selectFeatures } from '../selectFeatures';
import { trainModel, type TrainingItem, type TrainingSettings } from '../trainModel';

const SETTINGS: TrainingSettings = {
  objective: 'choice',
  labels: ['break'],
  frequentFeatureCount: 140,
  hiddenSize: 8,
  hashedSize: 13_000,
  epochCount: 4,
  learningRate: 0.3,
  dropoutRate: 0.05,
};
const FEATURE_COUNT = 5500;
const FILTER_LENGTH = 7000;
const SEPARATORS = ['', '', ' ', ' ', ' ', ' ', '  '];
const FLATTENED_SHARE = 0.65;
const MAX_SHORT_LINE_LENGTH = 70;

/** Joins `lines`, and labels each candidate for a break in the result. */
function labelCandidates(lines: readonly string[], separator: string): TrainingItem[] {
  let length = 0;
  const breakOffsets = new Set(lines.map((line) => (length += line.length + separator.length)));
  return listBreakCandidates(lines.join(separator)).map(({ offset, features }) => ({
    features,
    labels: breakOffsets.has(offset) ? SETTINGS.labels : [],
  }));
}

/** An advert loses all of its breaks or none, and its short lines stand for a small advert. */
function* generateCandidates(adverts: readonly string[]): Generator<TrainingItem> {
  const random = createRandom();
  for (const advert of adverts) {
    const lines = advert.split('\n');
    if (random() < FLATTENED_SHARE) yield* labelCandidates(lines, pickItem(SEPARATORS, random));
    else for (const line of lines) yield* labelCandidates([line], '');
    const shortLines = lines.filter((line) => line.length <= MAX_SHORT_LINE_LENGTH);
    if (random() < 0.5) yield* labelCandidates(shortLines, pickItem(SEPARATORS, random));
    const start = Math.floor(random() * shortLines.length);
    yield* labelCandidates(shortLines.slice(start, start + pickItem([2, 3, 4], random)), '');
  }
}

/** Pairs each candidate with its rival, "no break", which has no features and so scores 0. */
function* generateChoices(adverts: readonly string[], filter: string): Generator<TrainingItem[]> {
  for (const { features, labels } of generateCandidates(adverts))
    yield [
      { features: filterFeatures(filter, features), labels },
      { features: [], labels: labels.length > 0 ? [] : SETTINGS.labels },
    ];
}

/** `intact.json` is an array of adverts that have all their line breaks and no blank lines. */
export function trainModels(corpusDirectory: string): Record<string, object> {
  const content = readFileSync(join(corpusDirectory, 'intact.json'), 'utf8');
  const adverts = v.parse(v.array(v.string()), JSON.parse(content));
  const features = selectFeatures(generateCandidates(adverts), FEATURE_COUNT);
  const featureFilter = createBloomFilter(features, FILTER_LENGTH);
  const model = trainModel(generateChoices(adverts, featureFilter), SETTINGS);
  return { 'src/domain/postings/lineBreaks.model.json': { ...model, featureFilter } };
}
