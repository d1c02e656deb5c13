import { createMatrix, type Matrix } from './matrix';

// Products are most of a network's time. Computing a block of cells at once reads each value less often.
const BLOCK_HEIGHT = 2;
const BLOCK_WIDTH = 4;

function computeCell(input: Matrix, weights: Matrix, row: number, column: number): number {
  const { values: factors, width: depth } = input;
  const { values: table, width } = weights;
  let sum = table[depth * width + column] ?? 0;
  for (let index = 0; index < depth; index += 1)
    sum += (factors[row * depth + index] ?? 0) * (table[index * width + column] ?? 0);
  return sum;
}

/** Does the work of `computeCell` for the block that starts at `row` and `column`. */
function fillBlock(
  { values }: Matrix,
  input: Matrix,
  weights: Matrix,
  row: number,
  column: number,
): void {
  const { values: factors, width: depth } = input;
  const { values: table, width } = weights;
  const biasOffset = depth * width + column;
  let upper0 = table[biasOffset] ?? 0;
  let upper1 = table[biasOffset + 1] ?? 0;
  let upper2 = table[biasOffset + 2] ?? 0;
  let upper3 = table[biasOffset + 3] ?? 0;
  let lower0 = upper0;
  let lower1 = upper1;
  let lower2 = upper2;
  let lower3 = upper3;
  for (let index = row * depth, offset = column; offset < biasOffset; index += 1, offset += width) {
    const upperFactor = factors[index] ?? 0;
    const lowerFactor = factors[index + depth] ?? 0;
    const weight0 = table[offset] ?? 0;
    const weight1 = table[offset + 1] ?? 0;
    const weight2 = table[offset + 2] ?? 0;
    const weight3 = table[offset + 3] ?? 0;
    upper0 += upperFactor * weight0;
    upper1 += upperFactor * weight1;
    upper2 += upperFactor * weight2;
    upper3 += upperFactor * weight3;
    lower0 += lowerFactor * weight0;
    lower1 += lowerFactor * weight1;
    lower2 += lowerFactor * weight2;
    lower3 += lowerFactor * weight3;
  }
  const start = row * width + column;
  values[start] = upper0;
  values[start + 1] = upper1;
  values[start + 2] = upper2;
  values[start + 3] = upper3;
  values[start + width] = lower0;
  values[start + width + 1] = lower1;
  values[start + width + 2] = lower2;
  values[start + width + 3] = lower3;
}

/** The last row of `weights` is the bias. */
export function multiplyMatrices(input: Matrix, weights: Matrix): Matrix {
  const result = createMatrix(input.height, weights.width);
  const { values, height, width } = result;
  const blockRowEnd = height - (height % BLOCK_HEIGHT);
  const blockColumnEnd = width - (width % BLOCK_WIDTH);
  for (let row = 0; row < blockRowEnd; row += BLOCK_HEIGHT)
    for (let column = 0; column < blockColumnEnd; column += BLOCK_WIDTH)
      fillBlock(result, input, weights, row, column);
  for (let row = 0; row < height; row += 1)
    for (let column = row < blockRowEnd ? blockColumnEnd : 0; column < width; column += 1)
      values[row * width + column] = computeCell(input, weights, row, column);
  return result;
}
