import { groupItems } from '../../utils/arrays';
import type { Features } from '../models/model';
import type { Matrix, RowGroups } from './matrix';
import type { Network } from './network';

/** Rows that have something in common, such as the words of one line. */
export interface Grouping {
  groups: RowGroups;
  /** The group of each row, as a list of one. */
  memberships: RowGroups;
  pooling: 'mean' | 'max';
}

export interface LayerSize {
  layerCount: number;
  width: number;
  hiddenWidth: number;
}

export interface EmbeddingSize {
  width: number;
  frequentFeatureCount: number;
  /** Other features share the rows of a narrow table, by their hash. */
  hashedHeight: number;
}

const HASHED_WIDTH = 8;

/** Groups the rows that have the same key. */
export function createGrouping(keys: readonly unknown[], pooling: Grouping['pooling']): Grouping {
  const groups = groupItems([...keys.keys()], (row) => keys[row]);
  const memberships = new Map([...groups.keys()].map((key, group) => [key, [group]]));
  return {
    groups: [...groups.values()],
    memberships: keys.map((key) => memberships.get(key) ?? []),
    pooling,
  };
}

export function projectRows(network: Network, name: string, input: Matrix, width: number): Matrix {
  return network.multiplyMatrices(input, network.getWeights(name, input.width + 1, width));
}

/** Returns one row for each of `featureLists`. */
export function embedFeatures(
  network: Network,
  name: string,
  featureLists: readonly Features[],
  { width, frequentFeatureCount, hashedHeight }: EmbeddingSize,
): Matrix {
  const indexed = featureLists.map((features) => network.indexFeatures(name, features));
  const frequent = network.sumRows(
    network.getWeights(`${name}.frequentTable`, frequentFeatureCount, width),
    indexed.map(({ rows }) => rows),
  );
  const hashed = network.sumRows(
    network.getWeights(`${name}.hashedTable`, hashedHeight, HASHED_WIDTH),
    indexed.map(({ hashes }) => hashes.map((hash) => hash % hashedHeight)),
  );
  return network.addMatrices(frequent, projectRows(network, `${name}.hashed`, hashed, width));
}

/** Adds to each row what the rows before it, after it and in its `groupings` say about it. */
export function applyContextLayers(
  network: Network,
  name: string,
  input: Matrix,
  groupings: readonly Grouping[],
  { layerCount, width, hiddenWidth }: LayerSize,
): Matrix {
  let output = input;
  for (let layer = 0; layer < layerCount; layer += 1) {
    const project = (part: string, matrix: Matrix, partWidth = hiddenWidth): Matrix =>
      projectRows(network, `${name}.${layer}.${part}`, matrix, partWidth);
    const rows = network.normalizeRows(output);
    const groupTerms = groupings.map(({ groups, memberships, pooling }, index) => {
      const pooled =
        pooling === 'max' ? network.findMaxRows(rows, groups) : network.sumRows(rows, groups, true);
      return network.sumRows(project(`group${index}`, pooled), memberships);
    });
    const states = network.scanRows(project('gates', rows, 2 * width));
    const hidden = [project('own', rows), project('states', states), ...groupTerms].reduce(
      (sum, term) => network.addMatrices(sum, term),
    );
    output = network.addMatrices(output, project('output', network.rectifyValues(hidden), width));
  }
  return network.normalizeRows(output);
}
