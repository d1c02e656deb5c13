import { applyContextLayers, createGrouping, projectRows } from '@/domain/network/layers';
import type { Matrix } from '@/domain/network/matrix';
import type { Network } from '@/domain/network/network';
import type { Encoding } from './encodeLines';
import {
  getLineOffset,
  indexPositionFeatures,
  POSITION_FEATURES,
} from './features/positionFeatures';
import type { Header } from './headers';
import { SCORES_PER_FIELD } from './spanGraph';
import { FIELDS, type Word } from './types';

const SIZE = { layerCount: 3, width: 56, hiddenWidth: 80 };

/**
 * The second half of the network. Returns a row for each word of `headers`, with `SCORES_PER_FIELD`
 * columns for each of `FIELDS`.
 */
export function scoreHeaders(
  network: Network,
  { wordVectors, lineVectors }: Encoding,
  headers: readonly Header[],
): Matrix {
  const mapWords = <Value>(getValue: (word: Word, header: Header) => Value): Value[] =>
    headers.flatMap((header) => header.words.map((word) => getValue(word, header)));
  const positionTable = network.getWeights(
    'fields.positionTable',
    POSITION_FEATURES.length,
    SIZE.width,
  );
  const ownWordVectors = network.sumRows(
    wordVectors,
    mapWords(({ row }) => [row]),
  );
  const lineInputs = projectRows(network, 'fields.line', lineVectors, SIZE.width);
  const inputs = [
    network.sumRows(positionTable, headers.flatMap(indexPositionFeatures)),
    projectRows(network, 'fields.word', ownWordVectors, SIZE.width),
    network.sumRows(
      lineInputs,
      mapWords(({ lineIndex }) => [lineIndex]),
    ),
  ].reduce((sum, term) => network.addMatrices(sum, term));
  // Entries repeat their layout, so the known words of one show what the others hold there.
  const slots = mapWords((word, header) =>
    [header.listIndex, getLineOffset(word, header), word.token.clause].join(),
  );
  const looks = mapWords(({ token }, { listIndex }) => [listIndex, token.look].join());
  const groupings = [
    createGrouping(
      mapWords((_word, header) => header),
      'max',
    ),
    createGrouping(slots, 'mean'),
    createGrouping(looks, 'mean'),
  ];
  const vectors = applyContextLayers(network, 'fields', inputs, groupings, SIZE);
  return projectRows(network, 'spans', vectors, FIELDS.length * SCORES_PER_FIELD);
}
