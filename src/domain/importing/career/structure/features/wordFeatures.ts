import { findBucket, listFeatures } from '@/domain/models/features';
import { groupItems } from '@/utils/arrays';
import { fold } from '@/utils/text';
import { findBodySize } from '../../lines/cvLine';
import type { AnalysedLine, Token, Word } from '../types';

const MAX_ADDRESS_COUNT = 10;
/** In points. */
const MAX_ALIGNMENT_ERROR = 4;

export function findSizeBucket(size: number | undefined, bodySize: number): number {
  return findBucket((size ?? bodySize) / bodySize, [0.97, 1.03, 1.15, 1.4, 1.9]);
}

/** Returns the e-mail addresses and profile links of a CV, which tend to spell its owner's name. */
function getAddressText(lines: readonly AnalysedLine[]): string {
  const addresses = lines.flatMap(({ text, tokens, links = [] }) => [
    ...tokens.flatMap(({ word }) => (word.includes('@') ? word : [])),
    ...[text, ...links].flatMap((link) => /\.com\/(\S{1,60})/.exec(link)?.[1] ?? []),
  ]);
  return fold(addresses.slice(0, MAX_ADDRESS_COUNT).join(' '));
}

function describeGap(neighbour: Token | undefined): string | undefined {
  if (!neighbour) return 'edge';
  return neighbour.kind === 'mark' ? neighbour.word : undefined;
}

/** Describes the cell that ends above the one that `token` starts, and so may wrap into it. */
function describeCellAbove({ left = NaN, look }: Token, above?: AnalysedLine): string | undefined {
  const end = above?.tokens.findLast(
    (other) => other.kind !== 'mark' && Math.abs((other.left ?? NaN) - left) < MAX_ALIGNMENT_ERROR,
  );
  return end && (end.look === look ? 'alike' : 'unlike');
}

export function listWordFeatures(
  lines: readonly AnalysedLine[],
  words: readonly Word[],
): string[][] {
  const bodySize = findBodySize(lines);
  const addressText = getAddressText(lines);
  const occurrences = groupItems(words, ({ token }) => token.word);
  const lowercaseWords = new Set(
    words.flatMap(({ token }) => (token.shape === 'lower' ? token.word : [])),
  );

  return words.map(({ token, position, lineIndex }, row) => {
    const { word, look, shape } = token;
    const { tokens = [], bullet, mayBeWrapped, period } = lines[lineIndex] ?? {};
    const [previous, next] = [words[row - 1], words[row + 1]];
    const startsLine = previous?.lineIndex !== lineIndex;
    const startsCell = startsLine || tokens[position - 1]?.word === '\t';
    return listFeatures({
      word: token.key,
      prefix: word.length > 4 && word.slice(0, 4),
      suffix: word.length > 3 && word.slice(-3),
      // The last part of a German compound says what it is.
      ending: word.length > 8 && word.slice(-6),
      shape,
      length: findBucket(word.length, [2, 3, 5, 11]),
      before: describeGap(tokens[position - 1]),
      after: describeGap(tokens[position + 1]),
      startsLine,
      endsLine: next?.lineIndex !== lineIndex,
      bullet,
      startsClause: startsLine || previous.token.clause !== token.clause,
      endsClause: next?.lineIndex !== lineIndex || next.token.clause !== token.clause,
      wrapped: startsLine && mayBeWrapped,
      cellAbove: startsCell && describeCellAbove(token, lines[lineIndex - 1]),
      followsBreak: token.followsBreak,
      bold: token.isBold,
      size: look === undefined ? 'plain' : findSizeBucket(token.size, bodySize),
      startsLook: previous?.token.look !== look,
      endsLook: next?.token.look !== look,
      current: token.kind === 'date' && period?.current,
      inAddress: word.length > 2 && addressText.includes(word),
      alsoLowercase: shape !== 'lower' && lowercaseWords.has(word),
      repeats: shape !== 'lower' && findBucket(occurrences.get(word)?.length ?? 0, [2, 3, 5]),
    }).concat(token.classes);
  });
}
