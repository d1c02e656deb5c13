import { createBloomFilter } from '@/domain/models/bloomFilter';
import { filterFeatures, type FilteredModel } from '@/domain/postings/featureFilter';
import { listWordingFeatures, SENTENCE_KINDS } from '@/domain/postings/wording';
import { selectFeatures } from '../selectFeatures';
import { trainModel, type TrainingItem, type TrainingSettings } from '../trainModel';
import { listPhrases, type Posting } from './corpus';

const SETTINGS: TrainingSettings = {
  objective: 'label',
  labels: SENTENCE_KINDS,
  frequentFeatureCount: 150,
  hiddenSize: 0,
  hashedSize: 44_000,
  epochCount: 6,
  learningRate: 0.3,
  dropoutRate: 0.1,
};
const FEATURE_COUNT = 8500;
const FILTER_LENGTH = 10_000;
/** More repeats of a legal notice or a common heading teach nothing. */
const MAX_REPEAT_COUNT = 30;
const MAX_REPEATED_LENGTH = 60;

function listItems(postings: readonly Posting[]): TrainingItem[] {
  const counts = new Map<string, number>();
  return [listPhrases(), ...postings.map(({ passages }) => passages)]
    .flat()
    .filter(([text, kinds]) => {
      const count = counts.get(text) ?? 0;
      counts.set(text, count + 1);
      const maxCount = text.length <= MAX_REPEATED_LENGTH ? MAX_REPEAT_COUNT : 4;
      return count < maxCount && kinds.length < SENTENCE_KINDS.length;
    })
    .map(([text, labels]) => ({ features: listWordingFeatures(text), labels }));
}

export function trainWording(postings: readonly Posting[]): FilteredModel {
  const items = listItems(postings);
  const featureFilter = createBloomFilter(selectFeatures(items, FEATURE_COUNT), FILTER_LENGTH);
  const examples = items.map(({ features, labels }) => [
    { features: filterFeatures(featureFilter, features), labels },
  ]);
  return { ...trainModel(examples, SETTINGS), featureFilter };
}
