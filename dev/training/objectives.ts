import { computeForwardBackward } from '@/domain/models/sequences';
import { addVector, computeSoftmax, normalizeVector } from '@/domain/models/vectors';

/** The gradient of one example's negative log-likelihood. */
interface Gradient {
  scores: Float32Array[];
  transitions?: Float32Array;
}

/** `expectedScores` is `scores` with -Infinity for each label that the example rules out. */
type Objective = (
  scores: readonly Float32Array[],
  expectedScores: readonly Float32Array[],
  transitions: Float32Array,
) => Gradient;

/** Returns how often the model expects each label, and each pair of consecutive labels. */
function computeExpectations(
  scores: readonly Float32Array[],
  transitions: Float32Array,
): Required<Gradient> {
  const { forward, backward, marginals } = computeForwardBackward(scores, transitions);
  const weights = transitions.map(Math.exp);
  const counts = new Float32Array(weights.length);
  const pairs = new Float32Array(weights.length);
  backward.slice(1).forEach((next, index) => {
    forward[index]?.forEach((share, label) => {
      for (let nextLabel = 0; nextLabel < next.length; nextLabel += 1) {
        const pair = label * next.length + nextLabel;
        pairs[pair] = share * (weights[pair] ?? 0) * (next[nextLabel] ?? 0);
      }
    });
    addVector(counts, normalizeVector(pairs));
  });
  return { scores: marginals, transitions: counts };
}

const computeLabelGradient: Objective = (scores, expectedScores) => ({
  scores: scores.map((item, index) => {
    const gradient = computeSoftmax(item);
    addVector(gradient, computeSoftmax(expectedScores[index] ?? item), 0, -1);
    return gradient;
  }),
});

const computeSequenceGradient: Objective = (scores, expectedScores, transitions) => {
  const gradient = computeExpectations(scores, transitions);
  const expected = computeExpectations(expectedScores, transitions);
  addVector(gradient.transitions, expected.transitions, 0, -1);
  gradient.scores.forEach((item, index) => addVector(item, expected.scores[index] ?? item, 0, -1));
  return gradient;
};

export const OBJECTIVES: Record<'label' | 'sequence' | 'mixed' | 'choice', Objective> = {
  /** Each item has a label of its own. */
  label: computeLabelGradient,
  /** Each item has a label, which depends on its neighbours' labels. */
  sequence: computeSequenceGradient,
  /** The sum of both. `sequence` alone learns little from the inside of a long run of one label. */
  mixed: (...parameters) => {
    const gradient = computeSequenceGradient(...parameters);
    const { scores } = computeLabelGradient(...parameters);
    gradient.scores.forEach((item, index) => addVector(item, scores[index] ?? item));
    return gradient;
  },
  /** The items are rival candidates, and the model's only label marks the right ones. */
  choice: (scores, expectedScores) => {
    const [actual = [], expected = []] = [scores, expectedScores].map((items) =>
      computeSoftmax(items.map((item) => item[0] ?? 0)),
    );
    return {
      scores: Array.from(actual, (share, index) => Float32Array.of(share - (expected[index] ?? 0))),
    };
  },
};
