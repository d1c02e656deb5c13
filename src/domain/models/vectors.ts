/** Adds `factor` times the values of `source`, from `offset` on, to all of `target`. */
export function addVector(
  target: Float32Array,
  source: Float32Array,
  offset = 0,
  factor = 1,
): void {
  for (let index = 0; index < target.length; index += 1)
    target[index] = (target[index] ?? 0) + factor * (source[offset + index] ?? 0);
}

/** Adds to `target` each row of `table` that starts at one of `indexes` times `stride`. */
export function addRows(
  target: Float32Array,
  table: Float32Array,
  indexes: readonly number[],
  stride: number,
): void {
  const getOffset = (position: number): number => (indexes[position] ?? 0) * stride;
  let position = 0;
  // This is most of a model's time, and four rows a pass halve it.
  for (; position + 4 <= indexes.length; position += 4) {
    const a = getOffset(position);
    const b = getOffset(position + 1);
    const c = getOffset(position + 2);
    const d = getOffset(position + 3);
    for (let column = 0; column < target.length; column += 1)
      target[column] =
        (target[column] ?? 0) +
        (table[a + column] ?? 0) +
        (table[b + column] ?? 0) +
        (table[c + column] ?? 0) +
        (table[d + column] ?? 0);
  }
  for (; position < indexes.length; position += 1) addVector(target, table, getOffset(position));
}

/** Returns the dot product of `vector` and the values of `source` from `offset` on. */
export function multiplyVectors(vector: Float32Array, source: Float32Array, offset = 0): number {
  let sum = 0;
  for (let index = 0; index < vector.length; index += 1)
    sum += (vector[index] ?? 0) * (source[offset + index] ?? 0);
  return sum;
}

export function findMaxIndex(values: ArrayLike<number>): number {
  let maxIndex = 0;
  for (let index = 1; index < values.length; index += 1)
    if ((values[index] ?? 0) > (values[maxIndex] ?? 0)) maxIndex = index;
  return maxIndex;
}

/** Scales `vector` in place so that it sums to 1. */
export function normalizeVector(vector: Float32Array): Float32Array {
  let sum = 0;
  for (let index = 0; index < vector.length; index += 1) sum += vector[index] ?? 0;
  for (let index = 0; index < vector.length; index += 1) vector[index] = (vector[index] ?? 0) / sum;
  return vector;
}

/** Converts `scores` to probabilities. */
export function computeSoftmax(scores: ArrayLike<number>): Float32Array {
  const maxScore = scores[findMaxIndex(scores)] ?? 0;
  const weights = new Float32Array(scores.length);
  for (let index = 0; index < scores.length; index += 1)
    weights[index] = Math.exp((scores[index] ?? 0) - maxScore);
  return normalizeVector(weights);
}
