import { describe, expect, it } from 'vitest';
import { listRows } from '@/domain/network/matrix';
import { loadNetwork } from '@/domain/network/network';
import { OPERATIONS } from '@/domain/network/operations';
import {
  backpropagateMax,
  backpropagateNormalization,
  backpropagateScan,
  backpropagateSum,
} from '~/dev/training/cv/network/derivatives';

const { findMaxRows, multiplyMatrices, normalizeRows, scanRows, sumRows } = OPERATIONS;

const parseMatrix = (rows) => ({
  values: Float32Array.from(rows.flat()),
  height: rows.length,
  width: rows[0].length,
});
const formatMatrix = (matrix) => listRows(matrix).map((row) => Array.from(row, Math.round));

it('a product adds the last row of the weights as its bias', () => {
  const weights = parseMatrix([
    [1, 2, 3, 4, 5],
    [0, 1, 0, 1, 0],
    [10, 20, 30, 40, 50],
  ]);
  const input = parseMatrix([
    [2, 3],
    [0, 1],
    [1, 0],
  ]);
  expect(formatMatrix(multiplyMatrices(input, weights))).toEqual([
    [12, 27, 36, 51, 60],
    [10, 21, 30, 41, 50],
    [11, 22, 33, 44, 55],
  ]);
});

it('a scan with open gates gives each row the values of its two neighbours', () => {
  const rows = [1, 2, 3].map((value) => [value, 1000, value, 1000]);
  expect(formatMatrix(scanRows(parseMatrix(rows)))).toEqual([
    [0, 2],
    [1, 3],
    [2, 0],
  ]);
});

it('weights of another size than the stored ones are refused', () => {
  const network = loadNetwork({
    frequentFeatures: {},
    weights: { name: { maxWeight: 1, text: '??' } },
  });
  expect(() => network.getWeights('name', 3, 1)).toThrow('no 3 × 1 weights named name');
});

describe('the gradient', () => {
  const GROUPS = [[0, 2], [1]];
  const INPUT = parseMatrix([
    [0.3, -0.8, 1.1, 0.4],
    [-0.5, 0.9, 0.2, -1.3],
    [0.7, 0.1, -0.6, 0.8],
  ]);
  const STEP = 0.01;

  it.each([
    ['scanRows', scanRows, backpropagateScan],
    ['normalizeRows', normalizeRows, backpropagateNormalization],
    ['sumRows', (input) => sumRows(input, GROUPS), backpropagateSum],
    ['findMaxRows', (input) => findMaxRows(input, GROUPS), backpropagateMax],
  ])('of %s matches its finite differences', (_name, runOperation, backpropagate) => {
    const output = runOperation(INPUT);
    const outputGradient = output.values.map((_value, index) => Math.cos(index));
    const computeLoss = (values) =>
      runOperation({ ...INPUT, values }).values.reduce(
        (sum, value, index) => sum + value * outputGradient[index],
        0,
      );
    const expected = Array.from(INPUT.values, (value, index) => {
      const [above, below] = [STEP, -STEP].map((step) =>
        computeLoss(INPUT.values.with(index, value + step)),
      );
      return expect.closeTo((above - below) / (2 * STEP), 2);
    });
    const gradient = new Float32Array(INPUT.values.length);

    backpropagate({ ...INPUT, gradient }, { ...output, gradient: outputGradient.slice() }, GROUPS);

    expect([...gradient]).toEqual(expected);
  });
});
