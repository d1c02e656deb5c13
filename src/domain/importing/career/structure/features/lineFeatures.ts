import { findBucket, listFeatures, listLevels } from '@/domain/models/features';
import { groupItems } from '@/utils/arrays';
import { findTopic, guessTopic, isStandardHeading } from '../../cv/headings';
import { isLanguageOrLevel } from '../../cv/languages';
import { findBodySize } from '../../lines/cvLine';
import { getLowercaseShare } from '../analyseLines';
import { isWord } from '../tokens';
import type { AnalysedLine } from '../types';
import { findSizeBucket } from './wordFeatures';

const MAX_HEADING_LENGTH = 50;

/** Returns a key that is equal for lines that are set alike. */
export function getLineStyle({ look, bullet, text, period }: AnalysedLine): string {
  const isCapitals = text === text.toUpperCase() && text !== text.toLowerCase();
  return [look ?? period?.isRange, bullet, isCapitals, !isCapitals && text.endsWith(':')].join();
}

function compareIndents(line: AnalysedLine, other: AnalysedLine | undefined): number | undefined {
  if (line.left === undefined || other?.left === undefined) return undefined;
  return findBucket(line.left - other.left, [-150, -50, -3, 3, 50, 150]);
}

function compareSizes(line: AnalysedLine, other: AnalysedLine | undefined): number | undefined {
  if (line.size === undefined || other?.size === undefined) return undefined;
  return findBucket(line.size - other.size, [-2.5, -0.3, 0.3, 2.5]);
}

/** The roles under one employer's line lie within its dates. */
function compareDates({ period }: AnalysedLine, { period: above }: AnalysedLine): string {
  const [start = 0, startAbove = 0] = [period, above].map((item) => parseInt(item?.start ?? '0'));
  const [end = 0, endAbove = 0] = [period, above].map((item) => parseInt(item?.end ?? '9999'));
  return [Math.sign(start - startAbove), Math.sign(end - endAbove)].join();
}

/** Compares each line with the headings that the word tables know. */
function listHeadingFeatures(
  lines: readonly AnalysedLine[],
  styles: readonly string[],
): string[][] {
  const topics = lines.map(({ text }) => findTopic(text));
  const styleGroups = new Map(
    [...groupItems(lines, ({ index }) => styles[index])].map(([style, group]) => [
      style,
      { group, topicCount: new Set(group.flatMap(({ index }) => topics[index] ?? [])).size },
    ]),
  );
  const [mainStyle] = [...styleGroups.values()].sort((a, b) => b.topicCount - a.topicCount);
  const mainHeading = mainStyle?.group.find(({ index }) => topics[index]);

  return lines.map((line, index) => {
    const { text } = line;
    if (text.length > MAX_HEADING_LENGTH && !topics[index]) return [];
    const style = styleGroups.get(styles[index]);
    const peerCount = (style?.topicCount ?? 0) - Number(topics[index] !== undefined);
    return [
      ...listFeatures({
        known: topics[index],
        guessed: !topics[index] && guessTopic(text),
        standard: topics[index] && isStandardHeading(text),
        language: isLanguageOrLevel(text),
        joinedAbove:
          styles[index] === styles[index - 1] && findTopic(`${lines[index - 1]?.text} ${text}`),
        mainStyle: peerCount > 0 && style === mainStyle,
        mainLook:
          mainHeading !== line && line.look !== undefined && line.look === mainHeading?.look,
        mainCount: findBucket(mainStyle?.topicCount ?? 0, [2, 3]),
        mainSize: compareSizes(line, mainHeading),
        mainIndent: compareIndents(line, mainHeading),
      }),
      ...listLevels('peers', peerCount, [1, 2, 4]),
      ...listLevels('peerShare', peerCount / (style?.group.length ?? 1), [0.1, 0.25, 0.45]),
    ];
  });
}

export function listLineFeatures(lines: readonly AnalysedLine[]): string[][] {
  const bodySize = findBodySize(lines);
  const maxSize = lines.reduce((max, { size = 0 }) => Math.max(max, size), 0);
  const styles = lines.map(getLineStyle);
  const headingFeatures = listHeadingFeatures(lines, styles);
  const repeats = groupItems(lines, ({ text }) => text);
  const spaces = lines.flatMap(({ spaceAbove }) => spaceAbove ?? []).sort((a, b) => a - b);
  const usualSpace = spaces[Math.floor(0.3 * spaces.length)] ?? 0;
  let datedLine: AnalysedLine | undefined;

  return lines.map((line, index) => {
    const { text, look, spaceAbove } = line;
    const previous = lines[index - 1];
    const words = line.tokens.filter(isWord);
    if (previous?.period) datedLine = previous;
    return listFeatures({
      bullet: line.bullet,
      bold: line.isBold,
      size: look === undefined ? 'plain' : findSizeBucket(line.size, bodySize),
      largest: maxSize > bodySize && (line.size ?? 0) > 0.9 * maxSize,
      sizeChange: compareSizes(line, previous),
      indent: compareIndents(line, previous),
      left: line.left && findBucket(line.left, [100, 170, 260, 380]),
      space:
        spaceAbove === undefined
          ? 'none'
          : findBucket(spaceAbove - usualSpace, [-0.7, -0.15, 0.15, 0.3, 0.55, 0.9, 1.6]),
      likePrevious: styles[index] === styles[index - 1],
      words: findBucket(words.length, [1, 2, 4, 7, 12, 20]),
      lowercase: findBucket(getLowercaseShare(words), [0.1, 0.4]),
      cells: Math.min(text.split('\t').length, 4),
      lastMark: /[.:]/.exec(text.slice(-1))?.[0],
      date: line.period && (line.period.isRange ? 'range' : 'single'),
      dateOrder: line.period && datedLine && compareDates(line, datedLine),
      label: line.wholeLine !== undefined,
      repeats: findBucket(repeats.get(text)?.length ?? 0, [2, 3]),
      position: findBucket(index, [1, 2, 4, 10]),
      nearEnd: index >= lines.length - 2,
    }).concat(headingFeatures[index] ?? []);
  });
}
