import { getRow, type Matrix } from '@/domain/network/matrix';
import { OPERATIONS } from '@/domain/network/operations';
import { addProduct, addScaled } from './blas';
import {
  backpropagateMax,
  backpropagateNormalization,
  backpropagateRectifier,
  backpropagateScan,
  backpropagateSum,
  type Variable,
} from './derivatives';

/** Records operations, for reverse-mode differentiation. */
export interface Tape {
  operations: typeof OPERATIONS;
  /** Returns the gradient of `matrix`. A loss adds to that of its input. */
  getGradient: (matrix: Matrix) => Matrix;
  /** Carries the gradients back through all recorded operations, and forgets those. */
  backpropagate: () => void;
}

const ARENA_LENGTH = 2 ** 26;
const DROPOUT_MASK_LENGTH = 2 ** 20;

export function createTape(
  weightGradients: ReadonlyMap<Matrix, Matrix>,
  dropoutRate: number,
  random: () => number,
): Tape {
  const gradients = new Map<Matrix, Matrix>();
  const steps: { output: Matrix; backpropagateStep: (output: Variable) => void }[] = [];
  const dropoutScale = 1 / (1 - dropoutRate);
  // Reading a fixed mask from a random offset is faster than drawing a number for each value.
  const mask = Float32Array.from({ length: DROPOUT_MASK_LENGTH }, () =>
    random() < dropoutRate ? 0 : dropoutScale,
  );

  // Collecting each example's matrices as garbage would take most of the time.
  const arena = new Float32Array(ARENA_LENGTH);
  let arenaOffset = 0;

  function allocateMatrix(height: number, width: number): Matrix {
    const values = new Float32Array(arena.buffer, arenaOffset, height * width).fill(0);
    arenaOffset += values.byteLength;
    return { values, height, width };
  }

  function getGradient(matrix: Matrix): Matrix {
    const gradient =
      gradients.get(matrix) ??
      weightGradients.get(matrix) ??
      allocateMatrix(matrix.height, matrix.width);
    gradients.set(matrix, gradient);
    return gradient;
  }

  function getVariable(matrix: Matrix): Variable {
    const { values, height, width } = matrix;
    return { values, height, width, gradient: getGradient(matrix).values };
  }

  function recordStep(output: Matrix, backpropagateStep: (output: Variable) => void): Matrix {
    steps.push({ output, backpropagateStep });
    return output;
  }

  function rectifyWithDropout({ values: source, height, width }: Matrix): Matrix {
    const matrix = allocateMatrix(height, width);
    const { values } = matrix;
    const offset = Math.floor(random() * (mask.length - values.length));
    for (let index = 0; index < values.length; index += 1) {
      const value = source[index] ?? 0;
      values[index] = ((value + Math.abs(value)) / 2) * (mask[offset + index] ?? 1);
    }
    return matrix;
  }

  const operations: Tape['operations'] = {
    multiplyMatrices: (input, weights) => {
      const product = allocateMatrix(input.height, weights.width);
      const bias = getRow(weights, input.width);
      for (let row = 0; row < input.height; row += 1) product.values.set(bias, row * bias.length);
      addProduct(product, input, weights);
      return recordStep(product, () => {
        const [gradient, weightGradient] = [getGradient(product), getGradient(weights)];
        const ones = allocateMatrix(1, input.height);
        ones.values.fill(1);
        addProduct(getGradient(input), gradient, weights, 'second');
        addProduct(weightGradient, input, gradient, 'first');
        addProduct({ ...weights, values: getRow(weightGradient, input.width) }, ones, gradient);
      });
    },
    addMatrices: (first, second) => {
      const sum = allocateMatrix(first.height, first.width);
      sum.values.set(first.values);
      addScaled(sum.values, second.values);
      return recordStep(sum, ({ gradient }) => {
        for (const input of [first, second]) addScaled(getGradient(input).values, gradient);
      });
    },
    rectifyValues: (input) =>
      recordStep(rectifyWithDropout(input), (output) =>
        backpropagateRectifier(getVariable(input), output, dropoutScale),
      ),
    normalizeRows: (input) =>
      recordStep(OPERATIONS.normalizeRows(input, allocateMatrix), (output) =>
        backpropagateNormalization(getVariable(input), output),
      ),
    sumRows: (input, groups, isMean) =>
      recordStep(OPERATIONS.sumRows(input, groups, isMean, allocateMatrix), (output) =>
        backpropagateSum(getVariable(input), output, groups, isMean),
      ),
    findMaxRows: (input, groups) =>
      recordStep(OPERATIONS.findMaxRows(input, groups, allocateMatrix), (output) =>
        backpropagateMax(getVariable(input), output, groups),
      ),
    scanRows: (input) =>
      recordStep(OPERATIONS.scanRows(input, allocateMatrix), (output) =>
        backpropagateScan(getVariable(input), output),
      ),
  };

  function backpropagate(): void {
    for (const { output, backpropagateStep } of steps.splice(0).reverse())
      backpropagateStep(getVariable(output));
    gradients.clear();
    arenaOffset = 0;
  }

  return { operations, getGradient, backpropagate };
}
