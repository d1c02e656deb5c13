/** Returns how many of the ascending `thresholds` `value` reaches, so that it can be a feature. */
export function findBucket(value: number, thresholds: readonly number[]): number {
  let count = 0;
  while (count < thresholds.length && value >= (thresholds[count] ?? 0)) count += 1;
  return count;
}

const MAX_CACHED_VALUE_COUNT = 5000;
const featureCache = new Map<string, Map<string | number, string>>();

/** Building and hashing a new string costs several times as much as finding the same one again. */
function createFeature(name: string, value: string | number): string {
  let features = featureCache.get(name);
  if (!features || features.size > MAX_CACHED_VALUE_COUNT)
    featureCache.set(name, (features = new Map<string | number, string>()));
  let feature = features.get(value);
  if (feature === undefined) features.set(value, (feature = `${name}=${value}`));
  return feature;
}

/** Lists `name=value` for each value, `name` alone for true, and nothing for false or undefined. */
export function listFeatures(
  values: Record<string, string | number | boolean | undefined>,
): string[] {
  const features: string[] = [];
  for (const name in values) {
    const value = values[name];
    if (value === true) features.push(name);
    else if (value !== false && value !== undefined) features.push(createFeature(name, value));
  }
  return features;
}

/** Marks `features` as those of another item, such as the previous one. */
export function prefixFeatures(prefix: string, features: readonly string[] = ['none']): string[] {
  return features.map((feature) => createFeature(prefix, feature));
}

/** Lists a feature for each of `thresholds` that `value` reaches, so that close values share most. */
export function listLevels(name: string, value: number, thresholds: readonly number[]): string[] {
  return thresholds
    .slice(0, findBucket(value, thresholds))
    .map((threshold) => createFeature(name, threshold));
}
