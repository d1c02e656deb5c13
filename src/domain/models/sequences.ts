import { memoizeByIdentity } from '../../utils/memoize';
import {
  addVector,
  computeSoftmax,
  findMaxIndex,
  multiplyVectors,
  normalizeVector,
} from './vectors';

// A sequence is a linear-chain conditional random field. `scores` has each item's label scores, and
// `transitions` a score for each pair of consecutive labels. A score of -Infinity forbids a label.

/** Returns the label indexes of the likeliest sequence, by the Viterbi algorithm. */
export function findBestLabels(
  scores: readonly Float32Array[],
  transitions: Float32Array,
): number[] {
  const totals: Float32Array[] = [];
  const scoreArrivals = (index: number, label: number): Float32Array | undefined =>
    totals[index - 1]?.map(
      (total, previous, { length }) => total + (transitions[previous * length + label] ?? 0),
    );
  scores.forEach((itemScores, index) => {
    totals[index] = itemScores.map((score, label) => {
      const arrivals = scoreArrivals(index, label) ?? [];
      return score + (arrivals[findMaxIndex(arrivals)] ?? 0);
    });
  });
  const labels = totals.map(findMaxIndex);
  for (let index = labels.length - 1; index > 0; index -= 1)
    labels[index - 1] = findMaxIndex(scoreArrivals(index, labels[index] ?? 0) ?? []);
  return labels;
}

const getTransitionWeights = memoizeByIdentity((transitions: Float32Array) =>
  transitions.map(Math.exp),
);

function multiplyElements(first: Float32Array, second: Float32Array | undefined): Float32Array {
  const product = new Float32Array(first.length);
  for (let index = 0; index < first.length; index += 1)
    product[index] = (first[index] ?? 0) * (second?.[index] ?? 1);
  return normalizeVector(product);
}

/** Returns label probabilities given the items up to each one, from each one on, and all items. */
export function computeForwardBackward(
  scores: readonly Float32Array[],
  transitions: Float32Array,
): { forward: Float32Array[]; backward: Float32Array[]; marginals: Float32Array[] } {
  const weights = getTransitionWeights(transitions);
  const likelihoods = scores.map(computeSoftmax);
  const forward: Float32Array[] = [];
  for (const likelihood of likelihoods) {
    const previous = forward.at(-1);
    const prior = new Float32Array(likelihood.length).fill(previous ? 0 : 1);
    previous?.forEach((share, label) => addVector(prior, weights, label * prior.length, share));
    forward.push(multiplyElements(likelihood, prior));
  }
  const backward: Float32Array[] = [];
  const marginals: Float32Array[] = [];
  for (const [index, likelihood] of [...likelihoods.entries()].reverse()) {
    const next = backward.at(-1);
    const support = likelihood.map((_share, label) =>
      next ? multiplyVectors(next, weights, label * next.length) : 1,
    );
    backward.push(multiplyElements(support, likelihood));
    marginals.push(multiplyElements(support, forward[index]));
  }
  return { forward, backward: backward.reverse(), marginals: marginals.reverse() };
}
