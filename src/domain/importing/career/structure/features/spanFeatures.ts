import { findBucket, listFeatures, listLevels, prefixFeatures } from '@/domain/models/features';
import { hasOpenEnding } from '../../lines/wrapping';
import { getLowercaseShare } from '../analyseLines';
import {
  endsCell,
  getMeanProbability,
  listInnerEdges,
  listWordTags,
  startsCell,
} from '../candidates';
import { isWord, listClasses } from '../tokens';
import { FIELDS, type Candidate, type Entry, type Field, type Tag } from '../types';
import { describeToken } from './tokenFeatures';

export const PROBABILITY_LEVELS = [0.02, 0.1, 0.3, 0.5, 0.7, 0.9, 0.98];
export const COARSE_LEVELS = [0.1, 0.4, 0.8];

function describeWrap({ ranges }: Candidate): string[] {
  return ranges.slice(1).flatMap(({ line, first }, index) => {
    const above = ranges[index];
    if (!above) return [];
    const [end, start] = [above.line.tokens[above.last], line.tokens[first]];
    return [
      ...listFeatures({
        wrap: line.index - above.line.index,
        wrapLook: start?.look === undefined ? 'plain' : String(start.look === end?.look),
        wrapAligned:
          start?.left !== undefined && String(Math.abs(start.left - (end?.left ?? 0)) < 8),
        wrapCells: [above.line, line].filter(({ text }) => text.includes('\t')).length,
        wrapOverflows: line.mayBeWrapped,
        wrapOpen: hasOpenEnding(
          above.line.text.slice(0, above.line.tokens[above.last + 1]?.end).trim(),
        ),
        wrapLength: findBucket(end?.end ?? 0, [12, 20, 30, 50]),
      }),
      ...prefixFeatures('wrapEnd', describeToken(end)),
      ...prefixFeatures('wrapStart', describeToken(start)),
    ];
  });
}

function listOtherFields(
  tags: readonly (Tag | undefined)[],
  field: Field,
  minProbability: number,
): Field[] {
  return FIELDS.filter(
    (other) => other !== field && tags.some((tag) => tag && tag[other] >= minProbability),
  );
}

/** Describes the words of `candidate`, and those on either side of it. */
export function describeSpan(candidate: Candidate, entry: Entry, field: Field): string[] {
  const { ranges } = candidate;
  const [start, end] = [ranges[0], ranges.at(-1)];
  if (!start || !end) return [];
  const tokens = ranges.flatMap(({ line, first, last }) => line.tokens.slice(first, last + 1));
  const words = tokens.filter(isWord);
  const tags = listWordTags(candidate);
  const probabilities = tags.map((tag) => tag[field]);
  const previousIndex = start.line.tokens.findLastIndex(
    (token, index) => index < start.first && isWord(token),
  );
  const nextIndex = end.line.tokens.findIndex((token, index) => index > end.last && isWord(token));
  const [previous, next] = [start.line.tokens[previousIndex], end.line.tokens[nextIndex]];
  const marks = tokens.flatMap((token) => (isWord(token) ? [] : token.word));
  const below = entry.lines[end.line.index + 1 - (entry.lines[0]?.index ?? 0)];
  return [
    ...listFeatures({
      words: findBucket(words.length, [2, 3, 4, 6, 9, 13]),
      lowercase: findBucket(getLowercaseShare(words), [0.1, 0.4]),
      startsCell: startsCell(start),
      endsCell: endsCell(end),
      cutsClauseStart: previous && previous.clause === words[0]?.clause,
      cutsClauseEnd: next && next.clause === words.at(-1)?.clause,
      startsLook: previous && previous.look !== words[0]?.look,
      endsLook: next && next.look !== words.at(-1)?.look,
      followsBreak: words[0]?.followsBreak,
      precedesBreak: next?.followsBreak,
      spansBreak: words.slice(1).some(({ followsBreak }) => followsBreak),
      unbalanced:
        marks.join().split('(').length !==
        marks.join().split(')').length +
          Number(
            end.line.tokens[end.last + 1]?.word.includes(')') === true &&
              !start.line.tokens[start.first - 1]?.word.includes('('),
          ),
      mixedLooks: words.some(({ look }) => look !== words[0]?.look),
      overflows: endsCell(end) && below?.mayBeWrapped,
      bold: words[0]?.isBold,
      bullet: start.line.bullet,
      role: start.line.role,
      [`${field}.first`]: words[0]?.key,
      [`${field}.last`]: words.at(-1)?.key,
      [`${field}.previous`]: previous?.key,
      [`${field}.next`]: next?.key,
      [`${field}.closer`]: `${end.line.tokens[end.last + 1]?.shape},${next?.classes[0] ?? next?.shape}`,
      [`${field}.opener`]: `${start.line.tokens[start.first - 1]?.shape},${previous?.classes[0] ?? previous?.shape}`,
      [`${field}.marks`]: marks.slice(0, 3).join(''),
      [`${field}.ends`]: `${words[0]?.classes[0]},${words.at(-1)?.classes[0]}`,
      [`${field}.words`]: Math.min(words.length, 8),
    }),
    ...listLevels('mean', getMeanProbability(tags, field), PROBABILITY_LEVELS),
    ...listLevels('min', Math.min(...probabilities), PROBABILITY_LEVELS),
    ...listLevels('start', tags[0]?.start ?? 0, PROBABILITY_LEVELS),
    ...listLevels('end', tags.at(-1)?.end ?? 0, PROBABILITY_LEVELS),
    ...listLevels('innerEdge', Math.max(...listInnerEdges(tags)), COARSE_LEVELS),
    ...listLevels('previousEnd', start.line.tags[previousIndex]?.end ?? 0, COARSE_LEVELS),
    ...listLevels('nextStart', end.line.tags[nextIndex]?.start ?? 0, COARSE_LEVELS),
    ...listLevels('before', start.line.tags[previousIndex]?.[field] ?? 0, PROBABILITY_LEVELS),
    ...listLevels('after', end.line.tags[nextIndex]?.[field] ?? 0, PROBABILITY_LEVELS),
    ...listLevels(
      'text',
      end.line.roleProbabilities.jobText + end.line.roleProbabilities.studyText,
      COARSE_LEVELS,
    ),
    ...prefixFeatures('mayHold', listOtherFields(tags, field, 0.1)),
    ...prefixFeatures('holds', listOtherFields(tags, field, 0.5)),
    ...prefixFeatures('follows', listOtherFields([start.line.tags[previousIndex]], field, 0.4)),
    ...prefixFeatures('precedes', listOtherFields([end.line.tags[nextIndex]], field, 0.4)),
    ...prefixFeatures('mark', [...new Set(marks)]),
    ...prefixFeatures('has', listClasses(words)),
    ...prefixFeatures('first', describeToken(words[0])),
    ...prefixFeatures('last', describeToken(words.at(-1))),
    ...prefixFeatures('previous', describeToken(previous)),
    ...prefixFeatures('next', describeToken(next)),
    ...describeWrap(candidate),
  ];
}
