import { computeHash } from '../../utils/hash';
import { memoizeByIdentity } from '../../utils/memoize';
import { addRows, addVector } from './vectors';
import { decodeWeights, type WeightTable } from './weightTable';

/** The facts that hold for one item, such as `bold` or `lastWord=gmbh`. */
export type Features = readonly string[];

/** Each table is a matrix, stored row by row. */
export interface ModelTables<Table> {
  /** Frequent feature × label. */
  direct: Table;
  /** Frequent feature × hidden unit. */
  input: Table;
  /** Hidden unit × label. */
  output: Table;
  /** Any other feature has a weight for each label, starting at the feature's hash. */
  hashed: Table;
  /** Label × next label. */
  transitions: Table;
}

/** The content of a `.model.json` file, which `npm run train` writes. */
export interface StoredModel extends ModelTables<WeightTable> {
  labels: readonly string[];
  frequentFeatures: readonly string[];
}

/** A linear model of all features, plus one hidden layer that combines the frequent ones. */
export interface Model extends ModelTables<Float32Array> {
  labels: readonly string[];
  featureRows: ReadonlyMap<string, number>;
}

/** An item's features as rows of `direct` and `input`, and as offsets into `hashed`. */
export interface IndexedFeatures {
  rows: number[];
  offsets: number[];
}

/** Decodes `stored` on first use. */
export const loadModel = memoizeByIdentity((stored: StoredModel): Model => ({
  labels: stored.labels,
  featureRows: new Map(stored.frequentFeatures.map((feature, row) => [feature, row])),
  ...mapTables(stored, decodeWeights),
}));

export function mapTables<Input, Output>(
  tables: ModelTables<Input>,
  mapTable: (table: Input, name: keyof ModelTables<Input>) => Output,
): ModelTables<Output> {
  return {
    direct: mapTable(tables.direct, 'direct'),
    input: mapTable(tables.input, 'input'),
    output: mapTable(tables.output, 'output'),
    hashed: mapTable(tables.hashed, 'hashed'),
    transitions: mapTable(tables.transitions, 'transitions'),
  };
}

export function getHashedOffset({ hashed, labels }: Model, feature: string): number {
  return computeHash(feature) % (hashed.length - labels.length + 1);
}

/** Returns the label scores, and adds the hidden layer's activations to `hidden`, which is all zeros. */
function computeScores(
  { labels, direct, input, output, hashed }: Model,
  { rows, offsets }: IndexedFeatures,
  hidden: Float32Array,
): Float32Array {
  const labelCount = labels.length;
  const unitCount = hidden.length;
  const scores = new Float32Array(labelCount);
  addRows(scores, hashed, offsets, 1);
  addRows(scores, direct, rows, labelCount);
  addRows(hidden, input, rows, unitCount);
  for (let unit = 0; unit < unitCount; unit += 1) {
    const activation = hidden[unit] ?? 0;
    if (activation > 0) addVector(scores, output, unit * labelCount, activation);
  }
  return scores;
}

function createHiddenLayer({ labels, output }: Model): Float32Array {
  return new Float32Array(output.length / labels.length);
}

export function computeLayers(
  model: Model,
  features: IndexedFeatures,
): { hidden: Float32Array; scores: Float32Array } {
  const hidden = createHiddenLayer(model);
  return { hidden, scores: computeScores(model, features, hidden) };
}

/** Allocating a typed array for each item is slow. */
const getSharedHiddenLayer = memoizeByIdentity(createHiddenLayer);

/** Returns a score for each of the model's labels. `computeSoftmax` makes them probabilities. */
export function scoreLabels(model: Model, features: Features): Float32Array {
  const rows: number[] = [];
  const offsets: number[] = [];
  features.forEach((feature) => {
    const row = model.featureRows.get(feature);
    if (row === undefined) offsets.push(getHashedOffset(model, feature));
    else rows.push(row);
  });
  return computeScores(model, { rows, offsets }, getSharedHiddenLayer(model).fill(0));
}
