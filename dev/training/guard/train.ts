import dictionary from 'an-array-of-english-words';
import { TAGS, type Tag } from '~/functions/src/ai/guard/tagging/tags';
import { listWordFeatures, type Lexicon } from '~/functions/src/ai/guard/tagging/wordFeatures';
import { isEnglishWord, splitWords, type Word } from '~/functions/src/ai/guard/words';
import { createRandom, pickItem } from '../random';
import { trainModel, type TrainingItem, type TrainingSettings } from '../trainModel';
import { readCorpus } from './corpus';
import { buildLexicon } from './lexicon';
import { generateSentences, type LabelledSentence } from './writtenExamples';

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

/** Most sentences of the corpus are plain. Those with a claim, a name or a term teach more. */
function getRepeatCount({ text, labels }: LabelledSentence): number {
  if (labels.some((tags) => !tags.includes('tool'))) return 4;
  return splitWords(text).some((word) => word.term ?? (word.start > 0 && word.isCapitalised))
    ? 3
    : 1;
}

/** Real text has many words that the examples lack, so this share of their words is made unknown. */
function getUnknownWordRate({ term }: Word, labels: readonly Tag[]): number {
  if (term ?? labels.every((label) => label === 'cue' || label === 'grade')) return 0.02;
  return labels.includes('other') ? 0.15 : 0.2;
}

/** Gives `word` the spelling of a random dictionary word, or one that no dictionary has. */
function replaceWord(word: Word, random: () => number): void {
  const spelling = pickItem(dictionary, random);
  word.stem = spelling;
  if (random() < 0.5 || word.isAcronym) return;
  word.key = isEnglishWord(word) ? spelling : [...spelling].reverse().join('');
  word.term = undefined;
}

function* generateExamples(corpusDirectory: string, lexicon: Lexicon): Generator<TrainingItem[]> {
  const random = createRandom();
  const corpus = readCorpus(corpusDirectory).flatMap((sentence) =>
    Array<LabelledSentence>(getRepeatCount(sentence)).fill(sentence),
  );
  for (const { text, language, labels } of [...generateSentences(random), ...corpus]) {
    const words = splitWords(text);
    words.forEach((word, index) => {
      if (word.isContent && random() < getUnknownWordRate(word, labels[index] ?? []))
        replaceWord(word, random);
    });
    const features = listWordFeatures(words, language, lexicon);
    yield labels.map((tags, index) => ({ features: features[index] ?? [], labels: tags }));
  }
}

export function trainModels(corpusDirectory: string): Record<string, object> {
  const lexicon = buildLexicon();
  const model = trainModel(generateExamples(corpusDirectory, lexicon), SETTINGS);
  return { 'functions/src/ai/guard/tagging/tags.model.json': { ...model, lexicon } };
}
