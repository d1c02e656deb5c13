import { loadModel, scoreLabels } from '@/domain/models/model';
import { computeForwardBackward } from '@/domain/models/sequences';
import type { Source } from '../sources';
import { detectLanguage, type Word } from '../words';
import storedModel from './tags.model.json';
import { getWordClass, listWordFeatures } from './wordFeatures';

/** Sets the `probabilities` of a sentence's words, unless they are set. */
export function assignProbabilities(words: Word[], career: Source[]): void {
  if (words[0]?.probabilities) return;
  const model = loadModel(storedModel);
  const features = listWordFeatures(words, detectLanguage(words, career), storedModel.lexicon);
  const scores = features.map((wordFeatures) => scoreLabels(model, wordFeatures));
  const { marginals } = computeForwardBackward(scores, model.transitions);
  words.forEach((word, index) => (word.probabilities = marginals[index]));
}

/** Whether the tagger's lexicon lists `word` in `wordClass`, such as `tool`. */
export const hasClass = (word: Word, wordClass: string): boolean =>
  getWordClass(word, storedModel.lexicon).includes(wordClass);
