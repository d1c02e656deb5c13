import { computeSoftmax, findMaxIndex, multiplyVectors, normalizeVector } from './vectors';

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

/** Multiplies each label's share by the weight of reaching it from the `previous` item. */
function applyPrevious(shares: Float32Array, previous: Float32Array, weights: Float32Array): void {
  const labelCount = shares.length;
  for (let label = 0; label < labelCount; label += 1) {
    let prior = 0;
    for (let other = 0; other < labelCount; other += 1)
      prior += (previous[other] ?? 0) * (weights[other * labelCount + label] ?? 0);
    shares[label] = (shares[label] ?? 0) * prior;
  }
}

/** Returns label probabilities given the items up to each one, from each one on, and all items. */
export function computeForwardBackward(
  scores: readonly Float32Array[],
  transitions: Float32Array,
): { forward: Float32Array[]; backward: Float32Array[]; marginals: Float32Array[] } {
  // Not cached, because training updates `transitions` in place.
  const weights = transitions.map(Math.exp);
  const items: { forward: Float32Array; backward: Float32Array; marginal: Float32Array }[] = [];
  let previous: Float32Array | undefined;
  for (const itemScores of scores) {
    const likelihood = computeSoftmax(itemScores);
    const forward = likelihood.slice();
    if (previous) applyPrevious(forward, previous, weights);
    previous = normalizeVector(forward);
    items.push({ forward, backward: likelihood, marginal: forward.slice() });
  }
  let next: Float32Array | undefined;
  for (const { backward, marginal } of [...items].reverse()) {
    const labelCount = backward.length;
    for (let label = 0; next && label < labelCount; label += 1) {
      const support = multiplyVectors(next, weights, label * labelCount);
      backward[label] = (backward[label] ?? 0) * support;
      marginal[label] = (marginal[label] ?? 0) * support;
    }
    normalizeVector(marginal);
    next = normalizeVector(backward);
  }
  return {
    forward: items.map(({ forward }) => forward),
    backward: items.map(({ backward }) => backward),
    marginals: items.map(({ marginal }) => marginal),
  };
}
