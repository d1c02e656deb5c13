import { join } from 'node:path';
import { analyseLines } from '@/domain/importing/career/structure/analyseLines';
import { classifyLines, findHeadings, tagTokens } from '@/domain/importing/career/structure/stages';
import { loadModel, type Model, type StoredModel } from '@/domain/models/model';
import { createRandom } from '../random';
import { trainModel, type TrainingItem, type TrainingSettings } from '../trainModel';
import { readCorpus, type LabelledCv } from './corpus';
import {
  createLineExample,
  listFieldExamples,
  listHeadingExamples,
  listTokenExamples,
} from './examples';
import { SETTINGS } from './settings';
import { listVariants } from './variants';
import { generateCvs } from './writtenCvs';

interface Document<Line> {
  cv: LabelledCv;
  lines: Line[];
  fold: number;
}

const MODEL_DIRECTORY = 'src/domain/importing/career/structure/models';
const WRITTEN_CV_COUNT = 4500;

/**
 * Trains one stage, and runs it on `documents`. Each half of them is run through a model of the
 * other half, so that the next stage learns from the errors that unseen CVs cause.
 */
function trainStage<Input, Output>(
  documents: readonly Document<Input>[],
  settings: TrainingSettings,
  listExamples: (cv: LabelledCv, lines: Input[]) => TrainingItem[][],
  runStage: (lines: Input[], model: Model) => Output[],
): { model: StoredModel; documents: Document<Output>[] } {
  const [evenExamples = [], oddExamples = []] = [0, 1].map((half) =>
    documents.flatMap(({ cv, lines, fold }) => (fold === half ? listExamples(cv, lines) : [])),
  );
  const evenModel = loadModel(trainModel(evenExamples, settings));
  const oddModel = loadModel(trainModel(oddExamples, settings));
  return {
    model: trainModel([...evenExamples, ...oddExamples], settings),
    documents: documents.map(({ cv, lines, fold }) => ({
      cv,
      fold,
      lines: runStage(lines, fold ? evenModel : oddModel),
    })),
  };
}

export function trainCvModels(
  corpus: readonly LabelledCv[],
): Record<keyof typeof SETTINGS, StoredModel> {
  const random = createRandom();
  const analysed = [
    ...corpus.map((cv) => listVariants(cv, random)),
    ...generateCvs(WRITTEN_CV_COUNT, random).map((cv) => [cv]),
  ].flatMap((variants, index) =>
    variants.map((cv) => ({ cv, lines: analyseLines(cv.lines), fold: index % 2 })),
  );
  const headings = trainStage(analysed, SETTINGS.headings, listHeadingExamples, findHeadings);
  const { model: tokens, documents } = trainStage(
    headings.documents,
    SETTINGS.tokens,
    listTokenExamples,
    tagTokens,
  );
  const lineModel = trainModel(
    documents.map(({ cv, lines }) => createLineExample(cv, lines)),
    SETTINGS.lines,
  );
  const fieldExamples = documents.flatMap(({ cv, lines }) =>
    listFieldExamples(cv, classifyLines(lines, loadModel(lineModel))),
  );
  return {
    headings: headings.model,
    tokens,
    lines: lineModel,
    fields: trainModel(fieldExamples, SETTINGS.fields),
  };
}

export function trainModels(corpusDirectory: string): Record<string, StoredModel> {
  const models = Object.entries(trainCvModels(readCorpus(corpusDirectory)));
  return Object.fromEntries(
    models.map(([name, model]) => [join(MODEL_DIRECTORY, `${name}.model.json`), model]),
  );
}
