import { multiplyVectors } from '@/domain/models/vectors';
import { createMatrix, type Matrix } from '@/domain/network/matrix';
import { addProduct, addScaled } from './blas';

/** Converts each gradient of one matrix to a step, whose values have a size of up to about 1. */
export type StepRule = (gradient: Matrix) => Float32Array;

const MOMENTUM_DECAY = 0.9;
const VARIANCE_DECAY = 0.995;
/** Shortens the steps of a rare feature, so that a few examples cannot give it a large weight. */
const DAMPING = 0.12;
const MIN_NORM = 1e-6;
const NEWTON_SCHULZ = { stepCount: 5, linear: 3.4445, cubic: -4.775, quintic: 2.0315 };
const ORTHOGONAL_STEP_SIZE = 0.2;

/** Adam, for embedding tables. */
export function createAdamRule(length: number): StepRule {
  const [means, variances, step] = [
    new Float32Array(length),
    new Float32Array(length),
    new Float32Array(length),
  ];
  let stepCount = 0;
  return ({ values }) => {
    stepCount += 1;
    const correction = Math.sqrt(1 - VARIANCE_DECAY ** stepCount);
    for (let index = 0; index < length; index += 1) {
      const value = values[index] ?? 0;
      const mean = MOMENTUM_DECAY * (means[index] ?? 0) + (1 - MOMENTUM_DECAY) * value;
      const variance =
        VARIANCE_DECAY * (variances[index] ?? 0) + (1 - VARIANCE_DECAY) * value * value;
      means[index] = mean;
      variances[index] = variance;
      step[index] = (correction * mean) / (Math.sqrt(variance) + DAMPING);
    }
    return step;
  };
}

/** Moves the singular values of `matrix` close to 1, by Newton-Schulz iteration. */
function orthogonalizeMatrix(matrix: Matrix): Matrix {
  const { height, width } = matrix;
  const norm = Math.sqrt(multiplyVectors(matrix.values, matrix.values)) + MIN_NORM;
  let result = createMatrix(height, width);
  addScaled(result.values, matrix.values, 1 / norm);
  for (let step = 0; step < NEWTON_SCHULZ.stepCount; step += 1) {
    const [square, polynomial, next] = [
      createMatrix(width, width),
      createMatrix(width, width),
      createMatrix(height, width),
    ];
    addProduct(square, result, result, 'first');
    for (let index = 0; index < width; index += 1)
      polynomial.values[index * (width + 1)] = NEWTON_SCHULZ.linear;
    addProduct(polynomial, result, result, 'first', NEWTON_SCHULZ.cubic);
    addProduct(polynomial, square, square, undefined, NEWTON_SCHULZ.quintic);
    addProduct(next, result, polynomial);
    result = next;
  }
  return result;
}

/** Muon, for the other weights: Nesterov momentum, orthogonalised. It needs fewer steps than Adam. */
export function createMuonRule(length: number): StepRule {
  const momentum = new Float32Array(length);
  return (gradient) => {
    const values = gradient.values.slice();
    for (let index = 0; index < length; index += 1) {
      momentum[index] = MOMENTUM_DECAY * (momentum[index] ?? 0) + (values[index] ?? 0);
      values[index] = MOMENTUM_DECAY * (momentum[index] ?? 0) + (values[index] ?? 0);
    }
    const scale = ORTHOGONAL_STEP_SIZE * Math.sqrt(Math.max(gradient.height, gradient.width));
    const step = new Float32Array(length);
    addScaled(step, orthogonalizeMatrix({ ...gradient, values }).values, scale);
    return step;
  };
}
