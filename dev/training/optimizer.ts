import { mapTables, type IndexedFeatures, type Model } from '@/domain/models/model';
import { multiplyVectors } from '@/domain/models/vectors';

/** Applies `gradient` to the weights that start at each of `indexes` times `stride`. */
type Update = (gradient: Float32Array, indexes: readonly number[], stride: number) => void;

export interface Optimizer {
  /** Backpropagates `gradient`, that of an item's scores. `hidden` is from `computeLayers`. */
  updateItem: (features: IndexedFeatures, hidden: Float32Array, gradient: Float32Array) => void;
  updateTransitions: (gradient: Float32Array) => void;
}

/** Most items are soon predicted almost exactly, and skipping them saves most of the time. */
const MIN_SQUARED_GRADIENT = 1e-4;

export function isNegligible(gradient: Float32Array): boolean {
  return multiplyVectors(gradient, gradient) < MIN_SQUARED_GRADIENT;
}

/** AdaGrad, with one step size for each row. */
function createUpdate(weights: Float32Array, learningRate: number, damping: number): Update {
  const squaredSums = new Float32Array(weights.length).fill(damping);
  return (gradient, indexes, stride) => {
    const squaredNorm = multiplyVectors(gradient, gradient);
    if (squaredNorm === 0) return;
    for (const index of indexes) {
      const offset = index * stride;
      const squaredSum = (squaredSums[offset] ?? 0) + squaredNorm;
      squaredSums[offset] = squaredSum;
      const step = learningRate / Math.sqrt(squaredSum);
      for (let column = 0; column < gradient.length; column += 1)
        weights[offset + column] = (weights[offset + column] ?? 0) - step * (gradient[column] ?? 0);
    }
  };
}

export function createOptimizer(model: Model, learningRate: number, damping = 1): Optimizer {
  const update = mapTables(model, (weights) => createUpdate(weights, learningRate, damping));
  return {
    updateItem: ({ rows, offsets }, hidden, gradient) => {
      if (isNegligible(gradient)) return;
      const hiddenGradient = new Float32Array(hidden.length);
      const outputGradient = new Float32Array(gradient.length);
      hidden.forEach((activation, unit) => {
        if (activation <= 0) return;
        hiddenGradient[unit] = multiplyVectors(gradient, model.output, unit * gradient.length);
        for (let label = 0; label < gradient.length; label += 1)
          outputGradient[label] = activation * (gradient[label] ?? 0);
        update.output(outputGradient, [unit], gradient.length);
      });
      update.input(hiddenGradient, rows, hidden.length);
      update.direct(gradient, rows, gradient.length);
      update.hashed(gradient, offsets, 1);
    },
    // Each transition has its own step size: rare ones must reach large weights to be ruled out.
    updateTransitions: (gradient) =>
      gradient.forEach((value, index) => {
        if (value * value > MIN_SQUARED_GRADIENT)
          update.transitions(Float32Array.of(value), [index], 1);
      }),
  };
}
