import { groupItems } from '../../utils/arrays';
import { fold } from '../../utils/text';

/** A possible value of a field, with the weight of the cue that found it. */
export interface Candidate {
  text: string;
  score: number;
}

export interface Proposal {
  /** What fills the field, if the advert is clear enough. */
  value?: string;
  /** What is offered to tap, best first. */
  suggestions: string[];
}

/** A field is filled in from a total of `likely`. Below that, its candidates are only suggested. */
export const SCORES = {
  labelled: 50,
  strong: 8,
  likely: 5,
  weak: 1,
} as const;

/** Enough for the lines or sentences of a long advert, which is read again after each edit. */
export const CACHE_SIZE = 2000;

/** A field stays empty if a different value has more than this share of the best one's score. */
const MAX_RIVAL_SHARE = 0.75;

export function getComparisonKey(text: string): string {
  return fold(text).replace(/[^\p{L}\p{N}]+/gu, '');
}

/**
 * Merges candidates with the same key, and sorts them best first. A merged candidate has the text
 * and score of its best cue, plus half the score of each of the next two.
 */
function rankCandidates(candidates: readonly Candidate[]): Candidate[] {
  const groups = groupItems(candidates, ({ text }) => getComparisonKey(text));
  groups.delete('');
  return [...groups.values()]
    .flatMap((group) => {
      const [best, ...others] = group.sort(compareScores);
      const support = others.slice(0, 2).reduce((sum, { score }) => sum + score / 2, 0);
      return best ? { text: best.text, score: best.score + support } : [];
    })
    .sort(compareScores);
}

/** Returns the best of `ranked`, unless it is unlikely, or not strong and has a close rival. */
function selectCandidate([best, ...others]: readonly Candidate[]): string | undefined {
  if (!best || best.score < SCORES.likely) return undefined;
  const bestKey = getComparisonKey(best.text);
  const isConflicting = ({ text, score }: Candidate): boolean => {
    const key = getComparisonKey(text);
    return score > best.score * MAX_RIVAL_SHARE && !key.includes(bestKey) && !bestKey.includes(key);
  };
  return best.score < SCORES.strong && others.some(isConflicting) ? undefined : best.text;
}

export function proposeFact(candidates: readonly Candidate[]): Proposal {
  const ranked = rankCandidates(candidates);
  return { value: selectCandidate(ranked), suggestions: ranked.map(({ text }) => text) };
}

function compareScores(a: Candidate, b: Candidate): number {
  return b.score - a.score;
}

/** Returns the first capture group of every match of each pattern, with that pattern's score. */
export function matchCues(text: string, cues: readonly [RegExp, number][]): Candidate[] {
  return cues.flatMap(([pattern, score]) =>
    [...text.matchAll(pattern)].map(([, captured = '']) => ({ text: captured, score })),
  );
}

export function trimPunctuation(text: string): string {
  return text.replace(/^[\s,;:|·•–—-]+|[\s,;:|/·•!–—-]+$/g, '');
}

export function countWords(text: string): number {
  return text.split(' ').length;
}
