import { computeHash } from '../../utils/hash';
import { memoizeByIdentity, memoizeByText } from '../../utils/memoize';
import type { Features } from '../models/model';
import { decodeWeights, type WeightTable } from '../models/weightTable';
import type { Matrix } from './matrix';
import { OPERATIONS } from './operations';

/** The content of a network's `.model.json` file, which `npm run train` writes. */
export interface StoredNetwork {
  /** The features that have a row of their own, by the name of their embedding. */
  frequentFeatures: Record<string, readonly string[]>;
  weights: Record<string, WeightTable>;
}

/** What layers are built from. The trainer passes its own, which also records gradients. */
export type Network = typeof OPERATIONS & {
  getWeights: (name: string, height: number, width: number) => Matrix;
  indexFeatures: (name: string, features: Features) => { rows: number[]; hashes: number[] };
};

export function createFeatureIndexer(
  frequentFeatures: StoredNetwork['frequentFeatures'],
): Network['indexFeatures'] {
  const getFeatureRows = memoizeByText(
    (name) => new Map(frequentFeatures[name]?.map((feature, row) => [feature, row])),
  );
  return (name, features) => {
    const featureRows = getFeatureRows(name);
    const rows: number[] = [];
    const hashes: number[] = [];
    for (const feature of features) {
      const row = featureRows.get(feature);
      if (row === undefined) hashes.push(computeHash(feature));
      else rows.push(row);
    }
    return { rows, hashes };
  };
}

/** Decodes `stored` on first use. */
export const loadNetwork = memoizeByIdentity((stored: StoredNetwork): Network => {
  const tables = new Map(
    Object.entries(stored.weights).map(([name, table]) => [name, decodeWeights(table)]),
  );
  return {
    ...OPERATIONS,
    indexFeatures: createFeatureIndexer(stored.frequentFeatures),
    getWeights: (name, height, width) => {
      const values = tables.get(name);
      if (values?.length !== height * width)
        throw new Error(`The stored network has no ${height} × ${width} weights named ${name}`);
      return { values, height, width };
    },
  };
});
