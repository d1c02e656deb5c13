// The tagger's features of a token, and its scores.
import { memoizeByIdentity, memoizeByText } from '@/utils/memoize';
import { findBucket } from '../../models/features';
import { scoreSum, sumFeatures, type FeatureSum } from '../../models/featureSums';
import type { Features, Model } from '../../models/model';
import { CACHE_SIZE } from '../candidates';
import { describeWord, getToken, getTerm, joinTerms, type Token, type Word } from './tokens';

/** A token has features of the word at each of these offsets from it. */
const WINDOW_OFFSETS = [-2, -1, 0, 1, 2];
const TOKEN_COUNT_BUCKETS = [2, 3, 5, 8, 14];
const MAX_RUN_LENGTH = 6;

function listTypeFeatures(type: string, offset: number): string[] {
  return [`${offset}=${type}`];
}

function listSpellingFeatures({ key, term, shape, hasCapital }: Word, offset: number): string[] {
  if (offset !== 0) return [`${offset}=${term}`];
  const suffix = `0=${shape}=${key.slice(-3)}`;
  // `Years` in a name has nothing to learn from `years`.
  return hasCapital
    ? [suffix, `0=word=${term}`, `0=start=${term.slice(0, 4)}`]
    : [suffix, `0=${term}`];
}

function listLineFeatures(tokens: readonly Token[]): string[] {
  return [`tokens=${findBucket(tokens.length, TOKEN_COUNT_BUCKETS)}`];
}

function followsSpace(tokens: readonly Token[], index: number): boolean {
  return tokens[index]?.start !== tokens[index - 1]?.end;
}

/** The words around a run of capitalised words say what all of it is. */
function listRunFeatures(tokens: readonly Token[], index: number): string[] {
  const minStart = Math.max(index - MAX_RUN_LENGTH, 0);
  let start = index;
  let end = index + 1;
  while (start > minStart && tokens[start - 1]?.hasCapital && followsSpace(tokens, start))
    start -= 1;
  while (end - index < MAX_RUN_LENGTH && tokens[end]?.hasCapital && followsSpace(tokens, end))
    end += 1;
  return [
    `before=${getTerm(tokens, start - 1)}`,
    `before2=${joinTerms(tokens, start - 2, start)}`,
    ...(start >= 3 ? [`before3=${getTerm(tokens, start - 3)}`] : []),
    `after=${getTerm(tokens, end)}`,
    `after2=${joinTerms(tokens, end, end + 2)}`,
    `lastType=${tokens[end - 1]?.type}`,
    `last=${getTerm(tokens, end - 1)}`,
    `run=${end - start}`,
    `rareRun=${tokens.slice(start, end).some(({ type }) => type.endsWith('rare'))}`,
  ];
}

/** Returns the features that depend on several words. Most tokens have none. */
function listJointFeatures(
  { start, end, type, hasCapital }: Token,
  index: number,
  tokens: readonly Token[],
): string[] {
  const features = hasCapital || type.includes('job') ? listRunFeatures(tokens, index) : [];
  const previous = hasCapital ? getToken(tokens, index - 1) : undefined;
  const next = tokens[index + 1];
  if (previous?.end === start) features.push(`attachedTo=${previous.type}`);
  if (next?.hasCapital && next.start === end) features.push(`attached=${type}`);
  return features;
}

/** Returns the features of each of a line's tokens, for training. */
export function listTokenFeatures(tokens: readonly Token[]): Features[] {
  return tokens.map((token, index) => [
    ...listLineFeatures(tokens),
    ...WINDOW_OFFSETS.flatMap((offset) => {
      const word = describeWord(getToken(tokens, index + offset)?.text ?? '');
      return [...listTypeFeatures(word.type, offset), ...listSpellingFeatures(word, offset)];
    }),
    ...listJointFeatures(token, index, tokens),
  ]);
}

/** Returns a function that sums a word's features for each of `WINDOW_OFFSETS`. */
const getWordSummer = memoizeByIdentity((model: Model) => {
  const sumType = memoizeByText((type) =>
    WINDOW_OFFSETS.map((offset) => sumFeatures(model, listTypeFeatures(type, offset))),
  );
  return memoizeByText((text): FeatureSum[] => {
    const word = describeWord(text);
    const typeSums = sumType(word.type);
    return WINDOW_OFFSETS.map((offset, position) =>
      sumFeatures(model, listSpellingFeatures(word, offset), typeSums[position]),
    );
  }, CACHE_SIZE);
});

/** Returns the token × label matrix of scores for `listTokenFeatures`. Each word is summed once. */
export function scoreTokens(model: Model, tokens: readonly Token[]): number[] {
  const sumWord = getWordSummer(model);
  const wordSums = ['', '', ...tokens.map(({ text }) => text), '', ''].map(sumWord);
  const lineSum = sumFeatures(model, listLineFeatures(tokens));
  const scores: number[] = [];
  tokens.forEach((token, index) => {
    const sum = sumFeatures(model, listJointFeatures(token, index, tokens), lineSum);
    const a = wordSums[index]?.[0] ?? [];
    const b = wordSums[index + 1]?.[1] ?? [];
    const c = wordSums[index + 2]?.[2] ?? [];
    const d = wordSums[index + 3]?.[3] ?? [];
    const e = wordSums[index + 4]?.[4] ?? [];
    for (let column = 0; column < sum.length; column += 1)
      sum[column] =
        (sum[column] ?? 0) +
        (a[column] ?? 0) +
        (b[column] ?? 0) +
        (c[column] ?? 0) +
        (d[column] ?? 0) +
        (e[column] ?? 0);
    scores.push(...scoreSum(model, sum));
  });
  return scores;
}
