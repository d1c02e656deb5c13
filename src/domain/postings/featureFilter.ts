import { mayContainKey } from '../models/bloomFilter';
import { loadModel, scoreLabels, type Features, type StoredModel } from '../models/model';

/** A feature that a model never learned would hash to another's weights, and add only noise. */
export interface FilteredModel extends StoredModel {
  /** A Bloom filter of the features that it has weights for. */
  featureFilter: string;
}

/** Keeps each feature that `filter` was created from, and a few per cent of the others. */
export function filterFeatures(filter: string, features: Features): Features {
  return features.filter((feature) => mayContainKey(filter, feature));
}

export function scoreKnownFeatures(model: FilteredModel, features: Features): Float32Array {
  return scoreLabels(loadModel(model), filterFeatures(model.featureFilter, features));
}
