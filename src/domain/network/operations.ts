import { addVector } from '../models/vectors';
import { createMatrix, type Matrix, type RowGroups } from './matrix';
import { multiplyMatrices } from './multiplyMatrices';

// The trainer passes `allocateMatrix`, to reuse memory.

const MIN_MEAN_SQUARE = 1e-3;

function addMatrices(first: Matrix, { values: addends }: Matrix): Matrix {
  const values = first.values.slice();
  addVector(values, addends);
  return { ...first, values };
}

/** Replaces negative values by 0. */
function rectifyValues(input: Matrix): Matrix {
  return { ...input, values: input.values.map((value) => Math.max(value, 0)) };
}

export function getRootMeanSquare({ values, width }: Matrix, row: number): number {
  let sum = 0;
  for (let index = row * width; index < (row + 1) * width; index += 1) {
    const value = values[index] ?? 0;
    sum += value * value;
  }
  return Math.sqrt(sum / width + MIN_MEAN_SQUARE);
}

/** Scales each row to a root mean square of 1. */
function normalizeRows(input: Matrix, allocateMatrix = createMatrix): Matrix {
  const { values: source, height, width } = input;
  const result = allocateMatrix(height, width);
  const { values } = result;
  for (let row = 0; row < height; row += 1) {
    const scale = 1 / getRootMeanSquare(input, row);
    for (let index = row * width; index < (row + 1) * width; index += 1)
      values[index] = (source[index] ?? 0) * scale;
  }
  return result;
}

/** Adds `factor` times `width` values of `source` to `target`. `width` must be a multiple of 4. */
export function addRow(
  target: Float32Array,
  targetOffset: number,
  source: Float32Array,
  sourceOffset: number,
  width: number,
  factor: number,
): void {
  for (
    let to = targetOffset, from = sourceOffset;
    from < sourceOffset + width;
    to += 4, from += 4
  ) {
    const a = (target[to] ?? 0) + factor * (source[from] ?? 0);
    const b = (target[to + 1] ?? 0) + factor * (source[from + 1] ?? 0);
    const c = (target[to + 2] ?? 0) + factor * (source[from + 2] ?? 0);
    const d = (target[to + 3] ?? 0) + factor * (source[from + 3] ?? 0);
    target[to] = a;
    target[to + 1] = b;
    target[to + 2] = c;
    target[to + 3] = d;
  }
}

/** Returns one row for each of `groups`: the sum of its rows or, if `isMean`, their mean. */
function sumRows(
  { values: source, width }: Matrix,
  groups: RowGroups,
  isMean = false,
  allocateMatrix = createMatrix,
): Matrix {
  const result = allocateMatrix(groups.length, width);
  const { values } = result;
  groups.forEach((rows, group) => {
    const factor = isMean ? 1 / rows.length : 1;
    for (const row of rows) addRow(values, group * width, source, row * width, width, factor);
  });
  return result;
}

/** Returns one row for each of `groups`: the maximum of 0 and its rows, column by column. */
function findMaxRows(
  { values: source, width }: Matrix,
  groups: RowGroups,
  allocateMatrix = createMatrix,
): Matrix {
  const result = allocateMatrix(groups.length, width);
  const { values } = result;
  groups.forEach((rows, group) => {
    const target = group * width;
    for (const row of rows)
      for (let column = 0, offset = row * width; column < width; column += 1) {
        const value = source[offset + column] ?? 0;
        if (value > (values[target + column] ?? 0)) values[target + column] = value;
      }
  });
  return result;
}

/** A sigmoid that needs no exponential. */
export function computeGate(score: number): number {
  return 0.5 + (0.5 * score) / Math.sqrt(1 + score * score);
}

/**
 * A gated recurrence. Each column of the result has two in `input`: a value, and the score of the gate
 * that lets it replace the state. A row gets the state that reaches it from above in the even
 * columns, and from below in the odd ones.
 */
function scanRows(
  { values: source, height, width: inputWidth }: Matrix,
  allocateMatrix = createMatrix,
): Matrix {
  const result = allocateMatrix(height, inputWidth / 2);
  const { values, width } = result;
  for (let step = 0; step < height - 1; step += 1)
    for (let column = 0; column < width; column += 1) {
      const isDownward = column % 2 === 0;
      const index = (isDownward ? step : height - 1 - step) * width + column;
      const state = values[index] ?? 0;
      values[isDownward ? index + width : index - width] =
        state + computeGate(source[2 * index + 1] ?? 0) * ((source[2 * index] ?? 0) - state);
    }
  return result;
}

export const OPERATIONS = {
  multiplyMatrices,
  addMatrices,
  rectifyValues,
  normalizeRows,
  sumRows,
  findMaxRows,
  scanRows,
};
