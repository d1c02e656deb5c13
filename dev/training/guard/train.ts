import { TAGS } from '~/functions/src/ai/guard/tagging/tags';
import { trainModel, type TrainingSettings } from '../trainModel';
import { buildLexicon } from './lexicon';
import { generateWrittenExamples } from './writtenExamples';

const SETTINGS: TrainingSettings = {
  objective: 'mixed',
  labels: TAGS,
  frequentFeatureCount: 3000,
  hiddenSize: 24,
  hashedSize: 370_000,
  epochCount: 4,
  learningRate: 0.12,
  dropoutRate: 0.12,
  minExampleCount: 8,
};

/** The tagger learns only from the grammar beside this file, and reads no corpus. */
export function trainModels(): Record<string, object> {
  const lexicon = buildLexicon();
  const model = trainModel(generateWrittenExamples(lexicon), SETTINGS);
  return { 'functions/src/ai/guard/tagging/tags.model.json': { ...model, lexicon } };
}
