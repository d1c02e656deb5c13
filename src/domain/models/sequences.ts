import { findMaxIndex } from './vectors';

// A sequence is a linear-chain conditional random field. `scores` has each item's label scores, and
// `transitions` a score for each pair of consecutive labels. A score of -Infinity forbids a label.

/** Returns the label before `label` on its best path. `totals` scores the paths to the previous item. */
function findBestPrevious(totals: Float32Array, transitions: Float32Array, label: number): number {
  const labelCount = totals.length;
  let bestPrevious = 0;
  let bestTotal = -Infinity;
  for (let previous = 0; previous < labelCount; previous += 1) {
    const total = (totals[previous] ?? 0) + (transitions[previous * labelCount + label] ?? 0);
    if (total <= bestTotal) continue;
    bestPrevious = previous;
    bestTotal = total;
  }
  return bestPrevious;
}

/** Returns the label indexes of the likeliest sequence, by the Viterbi algorithm. */
export function findBestLabels(
  scores: readonly Float32Array[],
  transitions: Float32Array,
): number[] {
  const totals: Float32Array[] = [];
  for (const itemScores of scores) {
    const previousTotals = totals.at(-1);
    totals.push(
      itemScores.map((score, label) => {
        if (!previousTotals) return score;
        const previous = findBestPrevious(previousTotals, transitions, label);
        const transition = transitions[previous * itemScores.length + label] ?? 0;
        return score + (previousTotals[previous] ?? 0) + transition;
      }),
    );
  }
  const labels: number[] = [];
  for (const itemTotals of totals.reverse()) {
    const next = labels.at(-1);
    labels.push(
      next === undefined
        ? findMaxIndex(itemTotals)
        : findBestPrevious(itemTotals, transitions, next),
    );
  }
  return labels.reverse();
}

/** Label probabilities given the items up to each one, from each one on, and all items. */
interface ForwardBackward<Table> {
  forward: Table;
  backward: Table;
  marginals: Table;
}

/** `Math.round` makes it an integer to the engine, which indexes arrays faster. */
function countLabels(transitions: Float32Array): number {
  return Math.round(Math.sqrt(transitions.length));
}

function normalizeRow(matrix: Float32Array, start: number, end: number): void {
  let sum = 0;
  for (let index = start; index < end; index += 1) sum += matrix[index] ?? 0;
  for (let index = start; index < end; index += 1) matrix[index] = (matrix[index] ?? 0) / sum;
}

/** Converts scores to likelihoods, of which the greatest is 1. */
function exponentiateRow(matrix: Float32Array, start: number, end: number): void {
  let max = -Infinity;
  for (let index = start; index < end; index += 1) max = Math.max(max, matrix[index] ?? 0);
  for (let index = start; index < end; index += 1)
    matrix[index] = Math.exp((matrix[index] ?? 0) - max);
}

/** As `computeForwardBackward`, for item × label matrices, which need no array for each item. */
export function computeForwardBackwardMatrices(
  scores: ArrayLike<number>,
  transitions: Float32Array,
): ForwardBackward<Float32Array> {
  const { length } = scores;
  const labelCount = countLabels(transitions);
  // Not cached, because training updates `transitions` in place.
  const weights = transitions.map(Math.exp);
  const backward = new Float32Array(scores);
  for (let row = 0; row < length; row += labelCount)
    exponentiateRow(backward, row, row + labelCount);

  const forward = backward.slice();
  for (let row = 0; row < length; row += labelCount) {
    const previousRow = row - labelCount;
    for (let label = 0; previousRow >= 0 && label < labelCount; label += 1) {
      let prior = 0;
      for (let other = 0; other < labelCount; other += 1)
        prior += (forward[previousRow + other] ?? 0) * (weights[other * labelCount + label] ?? 0);
      forward[row + label] = (forward[row + label] ?? 0) * prior;
    }
    normalizeRow(forward, row, row + labelCount);
  }

  const marginals = forward.slice();
  for (let row = length - labelCount; row >= 0; row -= labelCount) {
    const nextRow = row + labelCount;
    for (let label = 0; nextRow < length && label < labelCount; label += 1) {
      let support = 0;
      for (let other = 0; other < labelCount; other += 1)
        support += (backward[nextRow + other] ?? 0) * (weights[label * labelCount + other] ?? 0);
      backward[row + label] = (backward[row + label] ?? 0) * support;
      marginals[row + label] = (marginals[row + label] ?? 0) * support;
    }
    normalizeRow(backward, row, nextRow);
    normalizeRow(marginals, row, nextRow);
  }
  return { forward, backward, marginals };
}

export function computeForwardBackward(
  scores: readonly Float32Array[],
  transitions: Float32Array,
): ForwardBackward<Float32Array[]> {
  const labelCount = countLabels(transitions);
  const matrix = new Float32Array(scores.length * labelCount);
  scores.forEach((itemScores, index) => matrix.set(itemScores, index * labelCount));
  const { forward, backward, marginals } = computeForwardBackwardMatrices(matrix, transitions);
  const splitRows = (table: Float32Array): Float32Array[] =>
    scores.map((_, index) => table.subarray(index * labelCount, (index + 1) * labelCount));
  return {
    forward: splitRows(forward),
    backward: splitRows(backward),
    marginals: splitRows(marginals),
  };
}
