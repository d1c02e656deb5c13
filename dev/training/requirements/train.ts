import type { StoredModel } from '@/domain/models/model';
import { listContextFeatures } from '@/domain/postings/contextFeatures';
import type { FilteredModel } from '@/domain/postings/featureFilter';
import { ROLES } from '@/domain/postings/roles';
import { readSentences } from '@/domain/postings/sentences';
import { computeWording } from '@/domain/postings/wording';
import { memoizeByText } from '@/utils/memoize';
import { createRandom } from '../random';
import { trainModel, type TrainingItem, type TrainingSettings } from '../trainModel';
import { alignSentences, type TrainingSentence } from './alignment';
import { readCorpus, type Passage, type Posting } from './corpus';
import { createAdvertComposer } from './smallAdverts';
import { trainWording } from './trainWording';
import { changeLayout, removeHeadings } from './variants';

const CONTEXT_SETTINGS: TrainingSettings = {
  objective: 'mixed',
  labels: ROLES,
  frequentFeatureCount: 260,
  hiddenSize: 16,
  hashedSize: 50,
  epochCount: 8,
  learningRate: 0.04,
  dropoutRate: 0.1,
};
const SMALL_ADVERT_COUNT = 8000;
/** How many of the automatically labelled postings, from the first on, train the context model. */
const HELD_OUT_COUNT = 800;
const CHUNK_SIZE = 20;
const UNHEADED_SHARE = 0.2;
const FLATTENED_SHARE = 0.4;

/** One step for a whole page would be too large, and the result would vary from run to run. */
function splitIntoChunks(items: readonly TrainingItem[]): TrainingItem[][] {
  return Array.from({ length: Math.ceil(items.length / CHUNK_SIZE) }, (_, index) =>
    items.slice(index * CHUNK_SIZE, (index + 1) * CHUNK_SIZE),
  );
}

function toExample(sentences: readonly TrainingSentence[]): TrainingItem[] {
  const features = listContextFeatures(sentences);
  return sentences.map(({ roles }, index) => ({ features: features[index] ?? [], labels: roles }));
}

function trainContext(
  reviewed: readonly Posting[],
  automatic: readonly Posting[],
  wordingModel: FilteredModel,
): StoredModel {
  const random = createRandom();
  const getWording = memoizeByText((text) => computeWording(wordingModel, text));
  const align = (text: string, passages: readonly Passage[]): TrainingSentence[] =>
    alignSentences(readSentences(text, getWording), passages);
  function* generateExamples(): Generator<TrainingItem[]> {
    for (const { text, passages } of reviewed) {
      const sentences = align(text, passages);
      yield toExample(sentences);
      yield toExample(
        changeLayout(random() < UNHEADED_SHARE ? removeHeadings(sentences) : sentences, random),
      );
      if (random() < FLATTENED_SHARE) yield toExample(align(text.replace(/\s+/g, ' '), passages));
    }
    for (const { text, passages } of automatic) {
      yield toExample(changeLayout(align(text, passages), random));
    }
    const composeAdvert = createAdvertComposer([...reviewed, ...automatic], getWording, random);
    for (let count = 0; count < SMALL_ADVERT_COUNT; count += 1) yield toExample(composeAdvert());
  }
  return trainModel([...generateExamples()].flatMap(splitIntoChunks), CONTEXT_SETTINGS);
}

/** Postings are split by the `lineBreaks` model, so train that one first. */
export function trainModels(corpusDirectory: string): Record<string, object> {
  const { reviewed, automatic } = readCorpus(corpusDirectory);
  // The context model learns how far to trust the wording, so that must be of unseen postings.
  const partialModel = trainWording(automatic.slice(HELD_OUT_COUNT));
  const heldOut = automatic.slice(0, HELD_OUT_COUNT);
  return {
    'src/domain/postings/context.model.json': trainContext(reviewed, heldOut, partialModel),
    'src/domain/postings/wording.model.json': trainWording([
      ...reviewed,
      ...reviewed,
      ...automatic,
    ]),
  };
}
