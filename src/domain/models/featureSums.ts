// Up to its hidden layer a model is linear, so the features that many items share can be added once.
import { getHashedOffset, type Features, type Model } from './model';

/** What some features add to each label's score, and then to each hidden unit. */
export type FeatureSum = readonly number[];

function addWeights(
  sum: number[],
  start: number,
  end: number,
  table: Float32Array,
  offset: number,
): void {
  for (let index = start; index < end; index += 1)
    sum[index] = (sum[index] ?? 0) + (table[offset + index - start] ?? 0);
}

/** Returns the sum of `features` and of those in `base`. */
export function sumFeatures(model: Model, features: Features, base?: FeatureSum): number[] {
  const labelCount = model.labels.length;
  const unitCount = model.output.length / labelCount;
  const sum = base?.slice() ?? Array<number>(labelCount + unitCount).fill(0);
  for (const feature of features) {
    const row = model.featureRows.get(feature);
    if (row === undefined) {
      addWeights(sum, 0, labelCount, model.hashed, getHashedOffset(model, feature));
    } else {
      addWeights(sum, 0, labelCount, model.direct, row * labelCount);
      addWeights(sum, labelCount, sum.length, model.input, row * unitCount);
    }
  }
  return sum;
}

/** Returns what `scoreLabels` gives for the features in `sum`. */
export function scoreSum({ labels, output }: Model, sum: FeatureSum): number[] {
  const labelCount = labels.length;
  const scores = sum.slice(0, labelCount);
  for (let unit = 0; labelCount + unit < sum.length; unit += 1) {
    const activation = sum[labelCount + unit] ?? 0;
    for (let label = 0; activation > 0 && label < labelCount; label += 1)
      scores[label] = (scores[label] ?? 0) + activation * (output[unit * labelCount + label] ?? 0);
  }
  return scores;
}
