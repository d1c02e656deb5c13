import { statusCodeSchema } from '@/domain/importing/tracker/statuses/statusCodes';
import {
  listRuleFeatures,
  listWordingFeatures,
} from '@/domain/importing/tracker/statuses/statusFeatures';
import { createRandom } from '../random';
import { trainModel, type TrainingSettings } from '../trainModel';
import { generateExamples } from './examples';

const SETTINGS: TrainingSettings = {
  objective: 'label',
  labels: [...statusCodeSchema.options, 'none'],
  frequentFeatureCount: 0,
  hiddenSize: 0,
  hashedSize: 24_000,
  epochCount: 5,
  learningRate: 0.2,
  dropoutRate: 0.25,
};

/** The model learns only from the grammar beside this file, and reads no corpus. */
export function trainModels(): Record<string, object> {
  const examples = generateExamples(SETTINGS.labels, createRandom()).flatMap(
    ({ phrase, label }) => {
      const wording = listWordingFeatures(phrase);
      // The rules understand most of the grammar, so the model must also learn to do without them.
      return [phrase, ''].map((text) => [
        { features: [...wording, ...listRuleFeatures(text)], labels: [label] },
      ]);
    },
  );
  const model = trainModel(examples, SETTINGS);
  return { 'src/domain/importing/tracker/statuses/statuses.model.json': model };
}
