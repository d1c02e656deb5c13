import { listFeatures } from '@/domain/models/features';
import type { Header } from '../headers';
import { ENTRY_FIELDS, type Word } from '../types';

const MAX_LINE_OFFSET = 5;

export const POSITION_FEATURES = [
  ...Object.keys(ENTRY_FIELDS).map((kind) => `kind=${kind}`),
  'first',
  'last',
  'startsClause',
  'endsClause',
  ...Array.from({ length: MAX_LINE_OFFSET + 1 }, (_value, offset) => `lineOffset=${offset}`),
];

export function getLineOffset({ lineIndex }: Word, { lines }: Header): number {
  return Math.min(lineIndex - (lines[0]?.index ?? 0), MAX_LINE_OFFSET);
}

/** Describes where each word stands in `header`, as indexes of `POSITION_FEATURES`. */
export function indexPositionFeatures(header: Header): number[][] {
  const { kind, words } = header;
  return words.map((word, index) => {
    const isInClause = (other?: Word): boolean =>
      other?.lineIndex === word.lineIndex && other.token.clause === word.token.clause;
    return listFeatures({
      kind,
      lineOffset: getLineOffset(word, header),
      first: index === 0,
      last: index === words.length - 1,
      startsClause: !isInClause(words[index - 1]),
      endsClause: !isInClause(words[index + 1]),
    }).map((feature) => POSITION_FEATURES.indexOf(feature));
  });
}
