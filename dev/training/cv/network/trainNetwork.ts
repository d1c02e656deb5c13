import { writeSync } from 'node:fs';
import type { Features } from '@/domain/models/model';
import { encodeWeights } from '@/domain/models/weightTable';
import { createMatrix, type Matrix } from '@/domain/network/matrix';
import { createFeatureIndexer, type Network, type StoredNetwork } from '@/domain/network/network';
import { addScaled } from './blas';
import { createTape, type Tape } from './tape';
import { createAdamRule, createMuonRule, type StepRule } from './updates';

export interface TrainingPlan<Example> {
  frequentFeatures: StoredNetwork['frequentFeatures'];
  epochCount: number;
  /** Called once for each epoch. */
  listExamples: () => Example[];
  /** Hides some of an item's features at each step, against overfitting. */
  maskFeatures: (features: Features) => Features;
  /** Runs `network` on `example`, and adds the gradients of its outputs to `tape`. */
  addLosses: (network: Network, tape: Tape, example: Example) => void;
}

interface Parameter {
  weights: Matrix;
  computeStep: StepRule;
  learningRate: number;
}

const BATCH_SIZE = 20;
const LEARNING_RATES = { table: 0.04, projection: 0.02 };
const WEIGHT_DECAY = 0.08;
const DROPOUT_RATE = 0.15;
const WARM_UP_SHARE = 0.02;

function createParameter(name: string, weights: Matrix, random: () => number): Parameter {
  const isTable = name.endsWith('Table');
  const { values, height, width } = weights;
  const tableRange = name.endsWith('hashedTable') ? 0.001 : 0.1;
  const range = isTable ? tableRange : 1 / Math.sqrt(height);
  // Another thread may have come first.
  if (!values.some(Boolean)) values.set(values.map(() => range * (2 * random() - 1)));
  return {
    weights,
    computeStep: (isTable ? createAdamRule : createMuonRule)(height * width),
    learningRate: isTable ? LEARNING_RATES.table : LEARNING_RATES.projection,
  };
}

export function trainNetwork<Example>(
  { frequentFeatures, epochCount, listExamples, maskFeatures, addLosses }: TrainingPlan<Example>,
  weightBuffer: SharedArrayBuffer,
  random: () => number,
): StoredNetwork {
  const parameters = new Map<string, Parameter>();
  const weightGradients = new Map<Matrix, Matrix>();
  const tape = createTape(weightGradients, DROPOUT_RATE, random);
  const indexFeatures = createFeatureIndexer(frequentFeatures);
  let byteOffset = 0;

  function allocateWeights(name: string, height: number, width: number): Matrix {
    const weights = {
      values: new Float32Array(weightBuffer, byteOffset, height * width),
      height,
      width,
    };
    byteOffset += weights.values.byteLength;
    parameters.set(name, createParameter(name, weights, random));
    weightGradients.set(weights, createMatrix(height, width));
    return weights;
  }

  const network: Network = {
    ...tape.operations,
    indexFeatures: (name, features) => indexFeatures(name, maskFeatures(features)),
    getWeights: (name, height, width) =>
      parameters.get(name)?.weights ?? allocateWeights(name, height, width),
  };

  function updateWeights(progress: number): void {
    const schedule = Math.min(progress / WARM_UP_SHARE, 1 - progress);
    for (const { weights, computeStep, learningRate } of parameters.values()) {
      const gradient = tape.getGradient(weights);
      const [step, rate, { values }] = [computeStep(gradient), learningRate * schedule, weights];
      addScaled(step, values, WEIGHT_DECAY);
      addScaled(values, step, -rate);
      gradient.values.fill(0);
    }
  }

  for (let epoch = 0; epoch < epochCount; epoch += 1) {
    listExamples().forEach((example, index, { length }) => {
      addLosses(network, tape, example);
      tape.backpropagate();
      if ((index + 1) % BATCH_SIZE === 0) updateWeights((epoch + index / length) / epochCount);
    });
    // A busy thread's `console.log` is not flushed.
    writeSync(1, `epoch ${epoch + 1} of ${epochCount}\n`);
  }
  return {
    frequentFeatures,
    weights: Object.fromEntries(
      [...parameters].map(([name, { weights }]) => [name, encodeWeights(weights.values)]),
    ),
  };
}
