/** Returns how many of the ascending `thresholds` `value` reaches, so that it can be a feature. */
export function findBucket(value: number, thresholds: readonly number[]): number {
  const index = thresholds.findIndex((threshold) => !(value >= threshold));
  return index < 0 ? thresholds.length : index;
}

/** Lists `name=value` for each value, `name` alone for true, and nothing for false or undefined. */
export function listFeatures(
  values: Record<string, string | number | boolean | undefined>,
): string[] {
  const features: string[] = [];
  for (const name in values) {
    const value = values[name];
    if (value === true) features.push(name);
    else if (value !== false && value !== undefined) features.push(`${name}=${value}`);
  }
  return features;
}

/** Marks `features` as those of another item, such as the previous one. */
export function prefixFeatures(prefix: string, features: readonly string[] = ['none']): string[] {
  return features.map((feature) => `${prefix}.${feature}`);
}
