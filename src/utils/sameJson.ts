function isCompound(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Whether two values would be stored alike: the order of keys and `undefined` fields aside. */
export function sameJson(first: unknown, second: unknown): boolean {
  if (first === second) return true;
  if (!isCompound(first) || !isCompound(second)) return false;
  return (
    Array.isArray(first) === Array.isArray(second) &&
    Object.keys(first).every((key) => sameJson(first[key], second[key])) &&
    Object.keys(second).every((key) => key in first || second[key] === undefined)
  );
}
