import {
  computeLayers,
  getHashedOffset,
  mapTables,
  type Features,
  type IndexedFeatures,
  type Model,
  type StoredModel,
} from '@/domain/models/model';
import { addVector } from '@/domain/models/vectors';
import { encodeWeights } from '@/domain/models/weightTable';
import { OBJECTIVES } from './objectives';
import { createOptimizer, isNegligible } from './optimizer';
import { createRandom, shuffleItems } from './random';

export interface TrainingItem {
  features: Features;
  /** Every label that counts as right. A wrong candidate of a `choice` has none. */
  labels: readonly string[];
}

export interface TrainingSettings {
  objective: keyof typeof OBJECTIVES;
  labels: readonly string[];
  /** The file has about `frequentFeatureCount × (hiddenSize + labels + 20) + hashedSize` bytes. */
  frequentFeatureCount: number;
  hiddenSize: number;
  hashedSize: number;
  epochCount: number;
  learningRate: number;
  /** Shortens the first steps of a feature, so that a few examples cannot give it a large weight. */
  damping?: number;
  /** The share of an item's features that is hidden at each step, against overfitting. */
  dropoutRate: number;
  /** A feature of fewer examples, such as one person's name, is not learned. */
  minExampleCount?: number;
}

interface FeatureCount {
  id: number;
  name: string;
  count: number;
  exampleCount: number;
  lastExampleIndex: number;
}

interface Dataset {
  /** Features are replaced by ids, since a corpus has tens of millions of them. */
  examples: { featureIds: Int32Array; labels: readonly string[] }[][];
  features: FeatureCount[];
}

const INITIAL_INPUT_RANGE = 0.1;
const INITIAL_OUTPUT_RANGE = 0.3;

function buildDataset(source: Iterable<readonly TrainingItem[]>): Dataset {
  const features = new Map<string, FeatureCount>();
  const countFeature = (name: string, exampleIndex: number): number => {
    let feature = features.get(name);
    if (!feature) {
      feature = { id: features.size, name, count: 0, exampleCount: 0, lastExampleIndex: -1 };
      features.set(name, feature);
    }
    feature.count += 1;
    feature.exampleCount += Number(feature.lastExampleIndex < exampleIndex);
    feature.lastExampleIndex = exampleIndex;
    return feature.id;
  };
  const examples = Array.from(source, (items, exampleIndex) =>
    items.map((item) => ({
      featureIds: new Int32Array(item.features.map((name) => countFeature(name, exampleIndex))),
      labels: item.labels,
    })),
  );
  return { examples, features: [...features.values()] };
}

function createModel(
  { features }: Dataset,
  { labels, frequentFeatureCount, hiddenSize, hashedSize }: TrainingSettings,
  random: () => number,
): Model {
  const frequent = [...features].sort((a, b) => b.count - a.count).slice(0, frequentFeatureCount);
  const createRandomWeights = (length: number, range: number): Float32Array =>
    Float32Array.from({ length }, () => range * (2 * random() - 1));
  return {
    labels,
    featureRows: new Map(frequent.map(({ name }, row) => [name, row])),
    direct: new Float32Array(frequent.length * labels.length),
    input: createRandomWeights(frequent.length * hiddenSize, INITIAL_INPUT_RANGE),
    output: createRandomWeights(hiddenSize * labels.length, INITIAL_OUTPUT_RANGE),
    hashed: new Float32Array(hashedSize),
    transitions: new Float32Array(labels.length ** 2),
  };
}

/** Fits a model by stochastic gradient descent. Returns the mean weights of the later epochs. */
export function trainModel(
  source: Iterable<readonly TrainingItem[]>,
  settings: TrainingSettings,
): StoredModel {
  const { labels, epochCount, dropoutRate, hashedSize, minExampleCount = 1 } = settings;
  const computeGradient = OBJECTIVES[settings.objective];
  const random = createRandom();
  const dataset = buildDataset(source);
  const model = createModel(dataset, settings, random);
  const optimizer = createOptimizer(model, settings.learningRate, settings.damping);
  const rowsById = Int32Array.from(
    dataset.features,
    ({ name }) => model.featureRows.get(name) ?? -1,
  );
  const offsetsById = Int32Array.from(dataset.features, ({ name, exampleCount }) =>
    exampleCount < minExampleCount ? -1 : getHashedOffset(model, name),
  );

  /** A rare feature gets a random offset, as an unseen one in effect does at inference. */
  function sampleOffset(id: number): number {
    const offset = offsetsById[id] ?? -1;
    return offset < 0 ? Math.floor(random() * (hashedSize - labels.length)) : offset;
  }

  function sampleFeatures(featureIds: Int32Array): IndexedFeatures {
    const sample: IndexedFeatures = { rows: [], offsets: [] };
    for (const id of featureIds) {
      if (random() < dropoutRate) continue;
      const row = rowsById[id] ?? -1;
      if (row < 0) sample.offsets.push(sampleOffset(id));
      else sample.rows.push(row);
    }
    return sample;
  }

  const learnedExamples = new Set<object>();

  function learnExample(example: Dataset['examples'][number]): void {
    // An example that was predicted almost exactly sits out one epoch.
    if (learnedExamples.delete(example)) return;
    const items = example.map((item) => {
      const features = sampleFeatures(item.featureIds);
      const { hidden, scores } = computeLayers(model, features);
      const expectedScores = new Float32Array(labels.length).fill(-Infinity);
      for (const index of item.labels.map((label) => labels.indexOf(label)))
        expectedScores[index] = scores[index] ?? 0;
      return { features, hidden, scores, expectedScores };
    });
    const gradient = computeGradient(
      items.map(({ scores }) => scores),
      items.map(({ expectedScores }) => expectedScores),
      model.transitions,
    );
    if (gradient.scores.some((scores) => Number.isNaN(scores[0])))
      throw new Error(
        `An example has an item, or only candidates, without one of ${labels.join()}`,
      );
    items.forEach(({ features, hidden, scores }, index) =>
      optimizer.updateItem(features, hidden, gradient.scores[index] ?? scores),
    );
    if (gradient.transitions) optimizer.updateTransitions(gradient.transitions);
    if (gradient.scores.every(isNegligible)) learnedExamples.add(example);
  }

  const mean = mapTables(model, ({ length }) => new Float32Array(length));
  const averagedEpochCount = Math.ceil(epochCount / 2);
  for (let epoch = epochCount; epoch > 0; epoch -= 1) {
    shuffleItems(dataset.examples, random).forEach(learnExample);
    if (epoch > averagedEpochCount) continue;
    mapTables(model, (weights, name) => {
      // Inference sees all features, so their weights shrink by the share that training saw.
      const share = name === 'output' || name === 'transitions' ? 1 : 1 - dropoutRate;
      addVector(mean[name], weights, 0, share / averagedEpochCount);
    });
  }
  return {
    labels,
    frequentFeatures: [...model.featureRows.keys()],
    ...mapTables(mean, encodeWeights),
  };
}
