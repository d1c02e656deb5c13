import { loadModel, scoreLabels } from '@/domain/models/model';
import { computeForwardBackward } from '@/domain/models/sequences';
import type { Phrase } from '../phrases';
import type { Source } from '../sources';
import { detectLanguage, type Word } from '../words';
import { TAGS, type Tag } from './tags';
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

export const classifyWord = (word: Word): string => getWordClass(word, storedModel.lexicon);

/** Returns the highest probability with which one of `words` has one of `tags`. */
export function getProbability(words: Phrase, tags: readonly Tag[]): number {
  let maxSum = 0;
  for (const { probabilities } of words) {
    let sum = 0;
    for (const tag of tags) sum += probabilities?.[TAGS.indexOf(tag)] ?? 0;
    maxSum = Math.max(maxSum, sum);
  }
  return maxSum;
}

export function findLikeliestTag<Choice extends Tag>(
  words: Phrase,
  tags: readonly Choice[],
): Choice {
  const isLikelier = (tag: Tag, other: Tag): boolean =>
    getProbability(words, [tag]) > getProbability(words, [other]);
  return tags.reduce((best, tag) => (isLikelier(tag, best) ? tag : best));
}
