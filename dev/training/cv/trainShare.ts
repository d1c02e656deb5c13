import { analyseLines, listWords } from '@/domain/importing/career/structure/analyseLines';
import { classifyLines } from '@/domain/importing/career/structure/classifyLines';
import { encodeLines, SIZES } from '@/domain/importing/career/structure/encodeLines';
import { listLineFeatures } from '@/domain/importing/career/structure/features/lineFeatures';
import { listWordFeatures } from '@/domain/importing/career/structure/features/wordFeatures';
import type { Features } from '@/domain/models/model';
import type { Network, StoredNetwork } from '@/domain/network/network';
import { createRandom, shuffleItems } from '../random';
import type { Corpus, LabelledCv } from './corpus';
import { addFieldLosses } from './fieldLosses';
import { generateCvs } from './generatedCvs';
import { addLineLosses } from './lineLosses';
import type { Tape } from './network/tape';
import { trainNetwork } from './network/trainNetwork';
import { parseTaggedCv } from './taggedCvs';
import { createVariantGenerator } from './variants';

/** One thread's part of the training. All threads update the same weights, without locks. */
export interface Share {
  threadIndex: number;
  threadCount: number;
  weightBuffer: SharedArrayBuffer;
}

const EPOCH_COUNT = 50;
const GENERATED_CV_COUNT = 700;
const WRITTEN_CV_SHARE = 0.5;
const FEATURE_DROPOUT_RATE = 0.06;
const UNKNOWN_WORD_RATE = 0.25;
const VOCABULARY_FEATURE =
  /^(?:word|prefix|suffix|ending)=|^(?:job|organisation|inTitles|inEmployers|city|town)$/;

function selectFrequentFeatures(featureLists: readonly Features[], count: number): string[] {
  const counts = new Map<string, number>();
  for (const features of featureLists)
    for (const feature of features) counts.set(feature, (counts.get(feature) ?? 0) + 1);
  return [...counts]
    .sort(([, a], [, b]) => b - a)
    .slice(0, count)
    .map(([feature]) => feature);
}

function listFrequentFeatures(cvs: readonly LabelledCv[]): StoredNetwork['frequentFeatures'] {
  const sample = [
    ...cvs.filter((_cv, index) => index % 3 === 0),
    ...generateCvs(GENERATED_CV_COUNT, createRandom()),
  ];
  const documents = sample.map(({ lines }) => analyseLines(lines));
  return {
    words: selectFrequentFeatures(
      documents.flatMap((lines) => listWordFeatures(lines, listWords(lines).flat())),
      SIZES.words.frequentFeatureCount,
    ),
    lines: selectFrequentFeatures(
      documents.flatMap(listLineFeatures),
      SIZES.lines.frequentFeatureCount,
    ),
  };
}

function addLosses(network: Network, tape: Tape, cv: LabelledCv): void {
  const lines = analyseLines(cv.lines);
  const encoding = encodeLines(network, lines);
  addLineLosses(network, tape, cv, encoding);
  addFieldLosses(network, tape, cv, classifyLines(lines, encoding), encoding);
}

export function trainShare(
  { cvs, writtenCvs, values }: Corpus,
  { threadIndex, threadCount, weightBuffer }: Share,
): StoredNetwork {
  const random = createRandom(1 + 1000 * threadIndex);
  const generateVariant = createVariantGenerator(cvs, values, random);

  function listExamples(): LabelledCv[] {
    const sources = [
      ...cvs.filter((_cv, index) => index % threadCount === threadIndex),
      ...writtenCvs
        .filter(() => random() < WRITTEN_CV_SHARE / threadCount)
        .flatMap((cv) => parseTaggedCv(cv, random) ?? []),
      ...generateCvs(Math.ceil(GENERATED_CV_COUNT / threadCount), random),
    ];
    return shuffleItems(sources, random)
      .map(generateVariant)
      .filter(({ lines }) => lines.length > 0);
  }

  /** Treats some words as unknown, so that the network learns to rely on layout. */
  function maskFeatures(features: Features): Features {
    const isUnknown = random() < UNKNOWN_WORD_RATE;
    return features.filter(
      (feature) =>
        !(isUnknown && VOCABULARY_FEATURE.test(feature)) && random() >= FEATURE_DROPOUT_RATE,
    );
  }

  return trainNetwork(
    {
      frequentFeatures: listFrequentFeatures(cvs),
      epochCount: EPOCH_COUNT,
      listExamples,
      maskFeatures,
      addLosses,
    },
    weightBuffer,
    random,
  );
}
