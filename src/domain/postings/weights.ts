import { wordSet } from '../fit/stopWords';
import { toPlainWords } from './plainWords';
import { statesRequirement, type Tone } from './tone';
import { DUTY_GRAMMAR, OTHER_CUES, REQUIREMENT_CUES } from './vocabulary/cues';

const TONE_WEIGHTS: Record<Tone, number> = {
  demand: 2,
  criterion: 2,
  wish: 1,
  hint: 1,
  plain: 0,
  duty: -1,
  pitch: -1.5,
  aside: -2,
};
const MAX_WEIGHT = 2;
const REQUIREMENT_CUE_WEIGHT = 0.7;
const OTHER_CUE_WEIGHT = -0.5;
/** A shorter stem would confuse `patience` with `patient`. */
const STEM_LENGTH = 8;

function getStem(word: string): string {
  return word.slice(0, STEM_LENGTH);
}

function listStemWeights(lists: readonly string[], weight: number): [string, number][] {
  return [...wordSet(...lists)]
    .flatMap((word) => [word, `${word}s`])
    .map((word) => [getStem(word), weight]);
}

const CUE_WEIGHTS = new Map([
  ...listStemWeights(OTHER_CUES, OTHER_CUE_WEIGHT),
  ...listStemWeights(REQUIREMENT_CUES, REQUIREMENT_CUE_WEIGHT),
]);

/** Returns how far a sentence's wording speaks for (up to 2) or against (down to -2) a requirement. */
export function getSentenceWeight(sentence: string, tone: Tone): number {
  if (statesRequirement(tone) || tone === 'aside') return TONE_WEIGHTS[tone];
  const words = toPlainWords(sentence);
  const toneWeight = TONE_WEIGHTS[tone] + (DUTY_GRAMMAR.test(words) ? OTHER_CUE_WEIGHT : 0);
  const weight = words
    .split(' ')
    .reduce((sum, word) => sum + (CUE_WEIGHTS.get(getStem(word)) ?? 0), toneWeight);
  return Math.max(-MAX_WEIGHT, Math.min(MAX_WEIGHT, weight));
}

export function getMean(numbers: readonly number[]): number {
  return numbers.reduce((sum, number) => sum + number, 0) / Math.max(1, numbers.length);
}

export function getMeanWeight(parts: readonly { weight: number }[]): number {
  return getMean(parts.map(({ weight }) => weight));
}
