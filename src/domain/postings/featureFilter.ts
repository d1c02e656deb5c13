import { computeHash } from '../../utils/hash';
import { loadModel, scoreLabels, type Features, type StoredModel } from '../models/model';

/** A feature that a model never learned would hash to another's weights, and add only noise. */
export interface FilteredModel extends StoredModel {
  /** A Bloom filter of the features that it has weights for, in the characters "0" to "o". */
  featureFilter: string;
}

const BITS_PER_CHARACTER = 6;
const FIRST_CODE = 48;
const HASH_MULTIPLIERS = [1, 0x9e3779b1, 0x85ebca6b, 0xc2b2ae35];

function getBit(hash: number, multiplier: number, length: number): number {
  return (Math.imul(hash, multiplier) >>> 8) % (length * BITS_PER_CHARACTER);
}

export function createFeatureFilter(features: Features, length: number): string {
  const masks = new Uint8Array(length);
  for (const hash of features.map(computeHash)) {
    for (const multiplier of HASH_MULTIPLIERS) {
      const bit = getBit(hash, multiplier, length);
      masks[bit % length] = (masks[bit % length] ?? 0) | (1 << Math.floor(bit / length));
    }
  }
  return Array.from(masks, (mask) => String.fromCharCode(FIRST_CODE + mask)).join('');
}

function mayContainFeature(filter: string, feature: string): boolean {
  const hash = computeHash(feature);
  for (const multiplier of HASH_MULTIPLIERS) {
    const bit = getBit(hash, multiplier, filter.length);
    const mask = filter.charCodeAt(bit % filter.length) - FIRST_CODE;
    if ((mask & (1 << Math.floor(bit / filter.length))) === 0) return false;
  }
  return true;
}

/** Keeps each feature that `filter` was created from, and a few per cent of the others. */
export function filterFeatures(filter: string, features: Features): Features {
  return features.filter((feature) => mayContainFeature(filter, feature));
}

export function scoreKnownFeatures(model: FilteredModel, features: Features): Float32Array {
  return scoreLabels(loadModel(model), filterFeatures(model.featureFilter, features));
}
