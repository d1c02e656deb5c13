import {
  applyContextLayers,
  createGrouping,
  embedFeatures,
  projectRows,
} from '@/domain/network/layers';
import type { Matrix } from '@/domain/network/matrix';
import type { Network } from '@/domain/network/network';
import { TOPIC_WORDS, type Topic } from '../words/headingWords';
import { listWords } from './analyseLines';
import { getLineStyle, listLineFeatures } from './features/lineFeatures';
import { listWordFeatures } from './features/wordFeatures';
import { LINE_LABELS, type AnalysedLine, type Word } from './types';

/** What the network makes of a CV before its entries are known. */
export interface Encoding {
  wordsByLine: Word[][];
  wordVectors: Matrix;
  lineVectors: Matrix;
  /** Line × `LINE_LABELS`. */
  labelScores: Matrix;
  /** Line × `TOPICS`. */
  topicScores: Matrix;
  nameScores: Matrix;
  transitions: Matrix;
}

export const TOPICS = Object.keys(TOPIC_WORDS) as Topic[];

export const SIZES = {
  words: {
    layerCount: 2,
    width: 40,
    hiddenWidth: 56,
    frequentFeatureCount: 500,
    hashedHeight: 14_009,
  },
  lines: { layerCount: 3, width: 56, hiddenWidth: 80, frequentFeatureCount: 140, hashedHeight: 31 },
};

/** The first half of the network: it reads the words, and then the lines that they form. */
export function encodeLines(network: Network, lines: readonly AnalysedLine[]): Encoding {
  const wordsByLine = listWords(lines);
  const words = wordsByLine.flat();
  const rowsByLine = wordsByLine.map((lineWords) => lineWords.map(({ row }) => row));
  const wordVectors = applyContextLayers(
    network,
    'words',
    embedFeatures(network, 'words', listWordFeatures(lines, words), SIZES.words),
    [
      createGrouping(
        words.map(({ lineIndex, token }) => `${lineIndex},${token.clause}`),
        'max',
      ),
    ],
    SIZES.words,
  );
  const { width } = SIZES.lines;
  const lineInputs = [
    embedFeatures(network, 'lines', listLineFeatures(lines), SIZES.lines),
    projectRows(network, 'lines.max', network.findMaxRows(wordVectors, rowsByLine), width),
    projectRows(
      network,
      'lines.first',
      network.sumRows(
        wordVectors,
        rowsByLine.map((rows) => rows.slice(0, 1)),
      ),
      width,
    ),
  ].reduce((sum, term) => network.addMatrices(sum, term));
  const lineVectors = applyContextLayers(
    network,
    'lines',
    lineInputs,
    [createGrouping(lines.map(getLineStyle), 'mean')],
    SIZES.lines,
  );
  return {
    wordsByLine,
    wordVectors,
    lineVectors,
    labelScores: projectRows(network, 'labels', lineVectors, LINE_LABELS.length),
    topicScores: projectRows(network, 'topics', lineVectors, TOPICS.length),
    nameScores: projectRows(network, 'name', lineVectors, 1),
    transitions: network.getWeights('transitionTable', LINE_LABELS.length, LINE_LABELS.length),
  };
}
