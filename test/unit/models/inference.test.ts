import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { computeForwardBackward, findBestLabels } from '@/domain/models/sequences';
import { decodeWeights, encodeWeights } from '@/domain/models/weightTable';

const LABELS = [0, 1, 2];
const createVectors = (length) =>
  fc.float32Array({ minLength: length, maxLength: length, min: -4, max: 4, noNaN: true });
const sequences = fc.record({
  scores: fc.array(createVectors(LABELS.length), { minLength: 1, maxLength: 4 }),
  transitions: createVectors(LABELS.length ** 2),
});

const listPaths = (length) =>
  length === 0
    ? [[]]
    : listPaths(length - 1).flatMap((path) => LABELS.map((label) => [...path, label]));

const scorePath = ({ scores, transitions }, path) =>
  path.reduce(
    (sum, label, index) =>
      sum + scores[index][label] + (transitions[path[index - 1] * LABELS.length + label] ?? 0),
    0,
  );

describe('sequences', () => {
  it('finds the path that enumeration scores highest', () => {
    fc.assert(
      fc.property(sequences, (sequence) => {
        const totals = listPaths(sequence.scores.length).map((path) => scorePath(sequence, path));
        const bestPath = findBestLabels(sequence.scores, sequence.transitions);
        expect(scorePath(sequence, bestPath)).toBeCloseTo(Math.max(...totals), 3);
      }),
    );
  });

  it('gives the marginal probability that enumeration gives', () => {
    fc.assert(
      fc.property(sequences, (sequence) => {
        const paths = listPaths(sequence.scores.length);
        const sumWeights = (subset) =>
          subset.reduce((sum, path) => sum + Math.exp(scorePath(sequence, path)), 0);
        const { marginals } = computeForwardBackward(sequence.scores, sequence.transitions);
        marginals.forEach(([actual], index) => {
          const matchingPaths = paths.filter((path) => path[index] === 0);
          expect(actual).toBeCloseTo(sumWeights(matchingPaths) / sumWeights(paths), 3);
        });
      }),
    );
  });

  it('uses transitions that were updated in place, as they are in training', () => {
    const scores = [Float32Array.of(0, 0), Float32Array.of(0, 0)];
    const transitions = new Float32Array(4);
    computeForwardBackward(scores, transitions);
    transitions[0] = 10;
    expect(computeForwardBackward(scores, transitions).marginals[0][0]).toBeCloseTo(1);
  });
});

describe('weight tables', () => {
  it('restores each weight to within 4% of the largest', () => {
    const weights = Float32Array.of(-2, -0.7, 0, 0.01, 1.3);
    const errors = decodeWeights(encodeWeights(weights)).map((weight, index) =>
      Math.abs(weight - weights[index]),
    );
    expect(Math.max(...errors)).toBeLessThan(0.08);
  });
});
