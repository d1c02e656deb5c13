// Without a JIT, reading a typed array's `length` calls a getter, so each loop reads it once.

/** Adds `factor` times the values of `source`, from `offset` on, to all of `target`. */
export function addVector(
  target: Float32Array,
  source: Float32Array,
  offset = 0,
  factor = 1,
): void {
  const { length } = target;
  for (let index = 0; index < length; index += 1)
    target[index] = (target[index] ?? 0) + factor * (source[offset + index] ?? 0);
}

/** Adds to `target` each row of `table` that starts at one of `indexes` times `stride`. */
export function addRows(
  target: Float32Array,
  table: Float32Array,
  indexes: readonly number[],
  stride: number,
): void {
  const { length } = target;
  let position = 0;
  // This is most of a model's time, and four rows a pass halve it.
  for (; position + 4 <= indexes.length; position += 4) {
    const a = (indexes[position] ?? 0) * stride;
    const b = (indexes[position + 1] ?? 0) * stride;
    const c = (indexes[position + 2] ?? 0) * stride;
    const d = (indexes[position + 3] ?? 0) * stride;
    for (let column = 0; column < length; column += 1)
      target[column] =
        (target[column] ?? 0) +
        (table[a + column] ?? 0) +
        (table[b + column] ?? 0) +
        (table[c + column] ?? 0) +
        (table[d + column] ?? 0);
  }
  for (; position < indexes.length; position += 1)
    addVector(target, table, (indexes[position] ?? 0) * stride);
}

/** Returns the dot product of `vector` and the values of `source` from `offset` on. */
export function multiplyVectors(vector: Float32Array, source: Float32Array, offset = 0): number {
  const { length } = vector;
  let sum = 0;
  for (let index = 0; index < length; index += 1)
    sum += (vector[index] ?? 0) * (source[offset + index] ?? 0);
  return sum;
}

export function findMaxIndex(values: ArrayLike<number>): number {
  const { length } = values;
  let maxIndex = 0;
  for (let index = 1; index < length; index += 1)
    if ((values[index] ?? 0) > (values[maxIndex] ?? 0)) maxIndex = index;
  return maxIndex;
}

/** Scales `vector` in place so that it sums to 1. */
export function normalizeVector(vector: Float32Array): Float32Array {
  const { length } = vector;
  let sum = 0;
  for (let index = 0; index < length; index += 1) sum += vector[index] ?? 0;
  for (let index = 0; index < length; index += 1) vector[index] = (vector[index] ?? 0) / sum;
  return vector;
}

/** Converts `scores` to probabilities. */
export function computeSoftmax(scores: ArrayLike<number>): Float32Array {
  const { length } = scores;
  const maxScore = scores[findMaxIndex(scores)] ?? 0;
  const weights = new Float32Array(length);
  for (let index = 0; index < length; index += 1)
    weights[index] = Math.exp((scores[index] ?? 0) - maxScore);
  return normalizeVector(weights);
}
