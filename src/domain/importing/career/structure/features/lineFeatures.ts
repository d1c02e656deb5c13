import { findBucket, listFeatures, listLevels, prefixFeatures } from '@/domain/models/features';
import { groupConsecutiveItems, groupItems } from '@/utils/arrays';
import { createSpaceBucketer } from '../analyseLines';
import { isWord } from '../tokens';
import { FIELDS, type Field, type TaggedLine } from '../types';
import { describeToken } from './tokenFeatures';

/** What a line contributes to an entry's header. */
type Part = 'role' | 'organisation' | 'date';

const PARTS: Part[] = ['role', 'organisation', 'date'];
const MAX_HEADER_LINE_COUNT = 4;
const NEARBY_FIELDS: Field[] = ['title', 'qualification'];
const NEARBY_LINE_COUNT = 7;

function scoreParts(line: TaggedLine): Record<Part, number> {
  return {
    role: Math.max(line.maxTag.title, line.maxTag.qualification),
    organisation: line.maxTag.organisation,
    date: Number(line.period !== undefined),
  };
}

function compareIndents(line: TaggedLine, other: TaggedLine | undefined): number | undefined {
  if (line.left === undefined || other?.left === undefined) return undefined;
  return findBucket(line.left - other.left, [-60, -3, 3, 60]);
}

/** Describes each line of one section by the layout that the section's entries repeat. */
function describeLayout(lines: readonly TaggedLine[]): string[][] {
  const scores = lines.map(scoreParts);
  const parts = scores.map((score) => PARTS.filter((part) => score[part] > 0.5));
  const getSignature = (index: number): string => parts[index]?.join('+') ?? 'edge';
  const findDistance = (index: number, part: Part, step: number): number =>
    [1, 2, 3, MAX_HEADER_LINE_COUNT].find((distance) =>
      parts[index + step * distance]?.includes(part),
    ) ?? 0;
  const countLinesToDate = (index: number): number =>
    lines[index]?.period ? -1 : findDistance(index, 'date', 1);
  const firstIndex = Math.max(
    0,
    parts.findIndex(({ length }) => length > 0),
  );
  const first = lines[firstIndex];
  const dateCount = lines.filter(({ period }) => period).length;
  const styleFeatures = new Map(
    [...groupItems([...lines.keys()], (index) => lines[index]?.style)].map(([style, indexes]) => [
      style,
      [
        `styleCount=${findBucket(indexes.length / Math.max(dateCount, 1), [0.6, 0.99, 1.01, 1.6, 2.5])}`,
        ...PARTS.flatMap((part) => {
          const sum = indexes.reduce((total, index) => total + (scores[index]?.[part] ?? 0), 0);
          return listLevels(`style.${part}`, sum / indexes.length, [0.15, 0.4, 0.7]);
        }),
      ],
    ]),
  );
  const nearbyFeatures = (index: number): string[] =>
    NEARBY_FIELDS.flatMap((field) =>
      [
        lines.slice(Math.max(0, index - NEARBY_LINE_COUNT), index),
        lines.slice(index, index + NEARBY_LINE_COUNT),
      ].flatMap((nearby, side) =>
        listLevels(
          side ? `${field}Later` : `${field}Earlier`,
          nearby.reduce((sum, line) => sum + line.maxTag[field], 0),
          [0.3, 0.8, 1.6],
        ),
      ),
    );
  // The parts that the current entry has, if an entry ends where one of them recurs.
  let seenParts: Part[] = [];

  return lines.map((line, index) => {
    const ownParts = parts[index] ?? [];
    const isRecurring = ownParts.some((part) => seenParts.includes(part));
    const seen = PARTS.filter((part) => seenParts.includes(part)).join('+');
    seenParts = isRecurring ? ownParts : [...seenParts, ...ownParts];
    const isLikeFirst = (offset: number): boolean =>
      lines[index + offset]?.style === lines[firstIndex + offset]?.style;
    const likeness = index > firstIndex && {
      firstStyle: line.look === undefined ? `plain${isLikeFirst(0)}` : String(isLikeFirst(0)),
      secondStyle: line.look !== undefined && isLikeFirst(1),
      firstParts: getSignature(index) === getSignature(firstIndex),
      secondParts: getSignature(index + 1) === getSignature(firstIndex + 1),
      firstDate:
        countLinesToDate(index) !== 0 && countLinesToDate(index) === countLinesToDate(firstIndex),
      firstWord: line.tokens[0]?.word === first?.tokens[0]?.word,
      firstCells: line.text.split('\t').length === first?.text.split('\t').length,
      firstIndent: compareIndents(line, first),
      previousLikeFirst:
        lines[index - 1]?.style === first?.style &&
        getSignature(index - 1) === getSignature(firstIndex),
      nextLikeFirst:
        lines[index + 1]?.style === first?.style &&
        getSignature(index + 1) === getSignature(firstIndex),
    };
    return [
      ...listFeatures({
        ...likeness,
        sectionLine: Math.min(index, 4),
        order: Math.sign(index - firstIndex),
        dates: findBucket(dateCount, [1, 2]),
        parts: getSignature(index),
        openingParts: getSignature(firstIndex),
        previousParts: getSignature(index - 1),
        nextParts: getSignature(index + 1),
        earlierParts: getSignature(index - 2),
        laterParts: getSignature(index + 2),
        likeness:
          likeness &&
          [
            likeness.firstStyle,
            likeness.firstParts,
            likeness.firstDate,
            ownParts.length > 0,
          ].join(),
        recurring: isRecurring,
        seen,
      }),
      ...PARTS.flatMap((part) => [
        `${part}Above=${findDistance(index, part, -1)}`,
        `${part}Below=${findDistance(index, part, 1)}`,
      ]),
      ...(styleFeatures.get(line.style) ?? []),
      ...nearbyFeatures(index),
    ];
  });
}

export function listLineFeatures(lines: readonly TaggedLine[]): string[][] {
  const getSpace = createSpaceBucketer(lines);
  const layouts = groupConsecutiveItems(
    lines,
    (line, previous) => line.isHeading || previous.isHeading,
  ).flatMap(describeLayout);
  const descriptions = lines.map((line) => [
    ...line.traits,
    ...FIELDS.flatMap((field) => listLevels(field, line.maxTag[field], [0.1, 0.35, 0.65, 0.9])),
  ]);
  const topics = new Set(lines.map(({ topic }) => topic));

  return lines.map((line, index) => {
    if (line.isHeading) return ['heading', `heading=${line.topic}`];
    const [previous, next] = [lines[index - 1], lines[index + 1]];
    const firstWord = line.tokens.find(isWord);
    const dateIndex = line.tokens.findIndex(({ kind }) => kind === 'date');
    return [
      ...listFeatures({
        topic: line.topic,
        noJobHeading: !topics.has('experience'),
        noStudyHeading: !topics.has('education'),
        position: line.topic === 'contact' && findBucket(index, [1, 3, 8]),
        nearEnd: index >= lines.length - 2 && !previous?.isHeading,
        space: getSpace(line),
        previousSpace: getSpace(previous),
        nextSpace: getSpace(next),
        spaceChange: Math.sign((getSpace(line) ?? 0) - (getSpace(next) ?? 0)),
        indent: compareIndents(line, previous),
        nextIndent: compareIndents(line, next),
        sizeChange: Math.sign(Math.round(2 * ((line.size ?? 0) - (previous?.size ?? 0)))),
        nextSizeChange: Math.sign(Math.round(2 * ((line.size ?? 0) - (next?.size ?? 0)))),
        likePrevious: line.look !== undefined && line.style === previous?.style,
        likeNext: line.look !== undefined && line.style === next?.style,
        wrapped: line.mayBeWrapped,
        isLabel: line.wholeLine !== undefined,
        followsLabel: previous?.wholeLine !== undefined && !previous.isHeading,
        cells: Math.min(line.text.split('\t').length, 4),
        colon: line.text.includes(':'),
        current: line.period?.current,
        beforeDate: line.period && (line.tokens[dateIndex - 1]?.shape ?? 'none'),
        afterDate: line.period && (line.tokens[dateIndex + 1]?.shape ?? 'none'),
        word: firstWord?.key,
        suffix: firstWord?.key.slice(-3),
        previousWord: !previous?.isHeading && previous?.tokens.find(isWord)?.key,
      }),
      ...listLevels('mayBeHeading', line.headingProbability, [0.03, 0.2]),
      ...listLevels('mayFollowHeading', previous?.headingProbability ?? 0, [0.03, 0.2]),
      ...listLevels('jobTopic', line.jobTopicProbability, [0.01, 0.05, 0.2, 0.5, 0.8, 0.95]),
      ...prefixFeatures('first', describeToken(firstWord)),
      ...(descriptions[index] ?? []),
      ...(layouts[index] ?? []),
      ...prefixFeatures('previous', previous?.isHeading ? undefined : descriptions[index - 1]),
      ...prefixFeatures('next', next?.isHeading ? undefined : descriptions[index + 1]),
    ];
  });
}
