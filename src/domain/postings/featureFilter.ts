import { memoizeByIdentity, memoizeByText } from '../../utils/memoize';
import { mayContainKey } from '../models/bloomFilter';
import {
  computeLayers,
  getHashedOffset,
  loadModel,
  type Features,
  type IndexedFeatures,
  type StoredModel,
} from '../models/model';

/** A feature that a model never learned would hash to another's weights, and add only noise. */
export interface FilteredModel extends StoredModel {
  /** A Bloom filter of the features that it has weights for. */
  featureFilter: string;
}

/** Keeps each feature that `filter` was created from, and a few per cent of the others. */
export function filterFeatures(filter: string, features: Features): Features {
  return features.filter((feature) => mayContainKey(filter, feature));
}

const MAX_CACHED_FEATURE_COUNT = 20_000;

/** Returns a function that gives a feature's offset in the hashed weights, or false if it is unknown. */
const getOffsetFinder = memoizeByIdentity((stored: FilteredModel) => {
  const model = loadModel(stored);
  return memoizeByText(
    (feature) => mayContainKey(stored.featureFilter, feature) && getHashedOffset(model, feature),
    MAX_CACHED_FEATURE_COUNT,
  );
});

export function scoreKnownFeatures(stored: FilteredModel, features: Features): Float32Array {
  const model = loadModel(stored);
  const findOffset = getOffsetFinder(stored);
  const indexed: IndexedFeatures = { rows: [], offsets: [] };
  features.forEach((feature) => {
    const row = model.featureRows.get(feature);
    const offset = row === undefined && findOffset(feature);
    if (row !== undefined) indexed.rows.push(row);
    if (offset !== false) indexed.offsets.push(offset);
  });
  return computeLayers(model, indexed).scores;
}
