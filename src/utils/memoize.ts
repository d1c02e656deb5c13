/** Caches `compute` by the identity of its argument, which must never be mutated. */
export function memoizeByIdentity<Input extends object, Output>(
  compute: (input: Input) => Output,
): (input: Input) => Output {
  const cache = new WeakMap<Input, { output: Output }>();
  return (input) => {
    const entry = cache.get(input) ?? { output: compute(input) };
    cache.set(input, entry);
    return entry.output;
  };
}
