import type { Phrase } from '../phrases';
import type { Word } from '../words';

/** The writer works for an `employer`, applies to a `prospect`, and has a record from an `issuer`. */
export const ORGANISATION_TAGS = ['employer', 'client', 'issuer'] as const;

/** In "first-class BSc degree in Physics", these are the tags of the four parts, in order. */
export const QUALIFICATION_TAGS = ['grade', 'credential', 'cue', 'subject'] as const;

/** `since` is a start that lasts until today. `award` dates a qualification, and `event` any work. */
export const DATE_TAGS = ['since', 'start', 'end', 'award', 'event'] as const;

const CLAIM_TAGS = [...ORGANISATION_TAGS, ...QUALIFICATION_TAGS, ...DATE_TAGS] as const;
export const NEUTRAL_TAGS = ['other', 'title', 'tool', 'place', 'prospect'] as const;

/** In the order of the model's labels. */
export const TAGS = [...NEUTRAL_TAGS, ...CLAIM_TAGS] as const;
export type Tag = (typeof TAGS)[number];

const MIN_PROBABILITIES = { trace: 0.02, low: 0.15, even: 0.45, likely: 0.65, high: 0.85 };
type Confidence = keyof typeof MIN_PROBABILITIES;

const getProbability = ({ probabilities }: Word, tags: readonly Tag[]): number =>
  tags.reduce((sum, tag) => sum + (probabilities?.[TAGS.indexOf(tag)] ?? 0), 0);

/** Whether the tagger gives one of `words` one of `tags`, with at least the given `confidence`. */
export const isTaggedAs = (words: Phrase, tags: readonly Tag[], confidence: Confidence): boolean =>
  words.some((word) => getProbability(word, tags) >= MIN_PROBABILITIES[confidence]);

export const findLikeliestTag = (word: Word, tags: readonly Tag[]): Tag =>
  tags.reduce((a, b) => (getProbability(word, [b]) > getProbability(word, [a]) ? b : a));

export const chooseTag = (word: Word): Tag =>
  findLikeliestTag(word, isTaggedAs([word], CLAIM_TAGS, 'even') ? CLAIM_TAGS : NEUTRAL_TAGS);
