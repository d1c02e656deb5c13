/** Caches `compute` by the identity of its argument, which must never be mutated. */
export function memoizeByIdentity<Input extends object, Output>(
  compute: (input: Input) => Output,
): (input: Input) => Output {
  const cache = new WeakMap<Input, { output: Output }>();
  return (input) => {
    let entry = cache.get(input);
    if (!entry) cache.set(input, (entry = { output: compute(input) }));
    return entry.output;
  };
}

/** Caches `compute` by its text. The cache is emptied when it reaches `maxSize` entries. */
export function memoizeByText<Result extends object | string | number | boolean>(
  compute: (text: string) => Result,
  maxSize = 50_000,
): (text: string) => Result {
  const cache = new Map<string, Result>();
  return (text) => {
    let result = cache.get(text);
    if (result === undefined) {
      if (cache.size >= maxSize) cache.clear();
      result = compute(text);
      cache.set(text, result);
    }
    return result;
  };
}
