import { memoizeByText } from '../../utils/memoize';
import { findBucket } from '../models/features';
import { computeSoftmax, findMaxIndex } from '../models/vectors';
import { scoreKnownFeatures, type FilteredModel } from './featureFilter';
import { CACHE_SIZE, toPlainWords } from './plainWords';
import storedModel from './wording.model.json';

export const SENTENCE_KINDS = [
  'requirement',
  'requirementHeading',
  'otherHeading',
  'duty',
  'other',
] as const;

export type SentenceKind = (typeof SENTENCE_KINDS)[number];

/** What a sentence reads like out of its context. */
export interface Wording {
  kind: SentenceKind;
  requirementProbability: number;
  requirementHeadingProbability: number;
  /** Of a heading of any kind. */
  headingProbability: number;
  /** Of a benefit, a notice, or part of the page around the advert. */
  otherProbability: number;
  /** Its last character if that is a punctuation mark, or else `a`. */
  ending: string;
  letterCase: 'lower' | 'upper' | 'title' | 'sentence';
}

const STEM_LENGTH = 6;
const SUFFIX_LENGTH = 3;
/** The last letters of a longer word find `kenntnisse` in German compounds. */
const COMPOUND_LENGTH = 11;
const COMPOUND_SUFFIX_LENGTH = 7;
/** A sentence shows its kind early, and later words would only add noise and time. */
const MAX_WORD_COUNT = 24;
const MAX_BIGRAM_COUNT = 6;
const MAX_PHRASE_WORD_COUNT = 5;
const MARKS = /[@|:(]|[$£€]|\/\//g;

function getLetterCase(text: string): Wording['letterCase'] {
  if (/^[a-zß-ÿ]/.test(text)) return 'lower';
  if (!/[a-zß-ÿ]/.test(text)) return 'upper';
  return / [a-zß-ÿ]{4}/.test(text) ? 'sentence' : 'title';
}

function getEnding(text: string): string {
  if (/(?:: ?[-–*]?|\.\.\.|…)$/.test(text.slice(-3))) return ':';
  const last = text.slice(-1);
  return '.,;!?*)'.includes(last) ? last : 'a';
}

export function listWordingFeatures(text: string): string[] {
  const words = toPlainWords(text).replace(/\d+/g, '0').replaceAll("'", ' ').split(' ');
  const stems = words.slice(0, MAX_WORD_COUNT).map((word) => word.slice(0, STEM_LENGTH));
  const length = findBucket(words.length, [2, 3, 4, 6, 9, 14, 22, 32]);
  const ending = getEnding(text);
  const features = new Set([
    `length=${length} ${ending}`,
    `case=${length} ${getLetterCase(text)}`,
    `ending=${ending}`,
    `first=${words[0]}`,
    `firstSuffix=${words[0]?.slice(-SUFFIX_LENGTH)}`,
    `last=${words.at(-1)}`,
    ...(text.match(MARKS) ?? []),
  ]);
  if (words.length <= MAX_PHRASE_WORD_COUNT) features.add(`words=${words.join(' ')}`);
  stems.forEach((stem, index) => {
    const word = words[index] ?? '';
    features.add(stem);
    if (word.length >= COMPOUND_LENGTH) features.add(`-${word.slice(-COMPOUND_SUFFIX_LENGTH)}`);
    if (index > 0 && (index <= MAX_BIGRAM_COUNT || index === words.length - 1))
      features.add(`${stems[index - 1]} ${stem}`);
  });
  return [...features];
}

export function computeWording(model: FilteredModel, text: string): Wording {
  const probabilities = computeSoftmax(scoreKnownFeatures(model, listWordingFeatures(text)));
  const [requirement = 0, requirementHeading = 0, otherHeading = 0, , other = 0] = probabilities;
  return {
    kind: SENTENCE_KINDS[findMaxIndex(probabilities)] ?? 'other',
    requirementProbability: requirement,
    requirementHeadingProbability: requirementHeading,
    headingProbability: requirementHeading + otherHeading,
    otherProbability: other,
    ending: getEnding(text),
    letterCase: getLetterCase(text),
  };
}

export const readWording = memoizeByText((text) => computeWording(storedModel, text), CACHE_SIZE);
