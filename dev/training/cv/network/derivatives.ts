import type { Matrix, RowGroups } from '@/domain/network/matrix';
import { addRow, computeGate, getRootMeanSquare } from '@/domain/network/operations';

// Each function adds the gradient of an operation's `output` to that of its `input`.

/** A matrix, and the gradient of the loss with respect to it. */
export interface Variable extends Matrix {
  gradient: Float32Array;
}

/** `scale` is that of the values which dropout kept. */
export function backpropagateRectifier(
  { gradient }: Variable,
  output: Variable,
  scale: number,
): void {
  for (let index = 0; index < gradient.length; index += 1)
    gradient[index] =
      (gradient[index] ?? 0) +
      Number((output.values[index] ?? 0) > 0) * scale * (output.gradient[index] ?? 0);
}

export function backpropagateNormalization(input: Variable, output: Variable): void {
  const { gradient, height, width } = input;
  for (let row = 0; row < height; row += 1) {
    const scale = 1 / getRootMeanSquare(input, row);
    let product = 0;
    for (let index = row * width; index < (row + 1) * width; index += 1)
      product += (output.gradient[index] ?? 0) * (output.values[index] ?? 0);
    product /= width;
    for (let index = row * width; index < (row + 1) * width; index += 1)
      gradient[index] =
        (gradient[index] ?? 0) +
        scale * ((output.gradient[index] ?? 0) - product * (output.values[index] ?? 0));
  }
}

export function backpropagateSum(
  { gradient, width }: Variable,
  output: Variable,
  groups: RowGroups,
  isMean = false,
): void {
  groups.forEach((rows, group) => {
    const factor = isMean ? 1 / rows.length : 1;
    for (const row of rows)
      addRow(gradient, row * width, output.gradient, group * width, width, factor);
  });
}

export function backpropagateMax(
  { values, gradient, width }: Variable,
  output: Variable,
  groups: RowGroups,
): void {
  groups.forEach((rows, group) => {
    for (const row of rows)
      for (let column = 0, offset = row * width; column < width; column += 1)
        if (values[offset + column] === output.values[group * width + column])
          gradient[offset + column] =
            (gradient[offset + column] ?? 0) + (output.gradient[group * width + column] ?? 0);
  });
}

export function backpropagateScan({ values, gradient }: Variable, output: Variable): void {
  const { height, width, values: states, gradient: stateGradients } = output;
  for (let step = height - 2; step >= 0; step -= 1)
    for (let column = 0; column < width; column += 1) {
      const isDownward = column % 2 === 0;
      const index = (isDownward ? step : height - 1 - step) * width + column;
      const nextGradient = stateGradients[isDownward ? index + width : index - width] ?? 0;
      const gate = computeGate(values[2 * index + 1] ?? 0);
      const variance = 4 * gate * (1 - gate);
      const gateSlope = (variance * Math.sqrt(variance)) / 2;
      const change = (values[2 * index] ?? 0) - (states[index] ?? 0);
      stateGradients[index] = (stateGradients[index] ?? 0) + nextGradient * (1 - gate);
      gradient[2 * index] = (gradient[2 * index] ?? 0) + nextGradient * gate;
      gradient[2 * index + 1] = (gradient[2 * index + 1] ?? 0) + nextGradient * change * gateSlope;
    }
}
