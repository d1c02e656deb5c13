import { findBucket, listFeatures, listLevels, prefixFeatures } from '@/domain/models/features';
import { groupItems } from '@/utils/arrays';
import { findTopic, guessTopic, isStandardHeading } from '../../cv/headings';
import { isLanguageOrLevel } from '../../cv/languages';
import { createSpaceBucketer } from '../analyseLines';
import { isWord, listClasses } from '../tokens';
import type { AnalysedLine } from '../types';

const MAX_HEADING_LENGTH = 75;
const NGRAM_LENGTH = 4;
const CONTENT_LINE_COUNT = 5;

function getLetters({ tokens }: AnalysedLine): string {
  return tokens.flatMap((token) => (isWord(token) ? token.word : [])).join('');
}

/** Letter n-grams match a heading that is misspelt, inflected or l e t t e r - s p a c e d. */
function listNgrams(letters: string): string[] {
  const text = `^${letters.slice(0, 36)}$`;
  return Array.from(
    { length: text.length - NGRAM_LENGTH + 1 },
    (_value, index) => `ngram=${text.slice(index, index + NGRAM_LENGTH)}`,
  );
}

function getHeadingStyle({ look, bullet, text }: AnalysedLine): string {
  const isCapitals = text === text.toUpperCase() && text !== text.toLowerCase();
  return [look, bullet, isCapitals, !isCapitals && text.endsWith(':')].join();
}

/** Returns the features of each line, or undefined for a line that cannot be a heading. */
export function listHeadingFeatures(lines: readonly AnalysedLine[]): (string[] | undefined)[] {
  const knownTopics = lines.map(({ text }) => findTopic(text));
  const countKnown = (group: readonly AnalysedLine[]): number =>
    new Set(group.flatMap(({ index }) => knownTopics[index] ?? [])).size;
  const styles = new Map(
    [...groupItems(lines, getHeadingStyle)].map(([style, group]) => [
      style,
      { group, knownCount: countKnown(group) },
    ]),
  );
  const [mainStyle] = [...styles.values()].sort((a, b) => b.knownCount - a.knownCount);
  const mainHeading = mainStyle?.group.find(({ index }) => knownTopics[index]);
  const repeats = groupItems(lines, ({ text }) => text);
  const getSpace = createSpaceBucketer(lines);
  let lastKnown: AnalysedLine | undefined;

  return lines.map((line, index) => {
    const [previous, next] = [lines[index - 1], lines[index + 1]];
    if (knownTopics[index - 1]) lastKnown = previous;
    const letters = line.text.length > MAX_HEADING_LENGTH ? '' : getLetters(line);
    if (letters.length < 3) return undefined;
    const style = styles.get(getHeadingStyle(line));
    const known = knownTopics[index];
    const guessed = known ?? guessTopic(line.text);
    const peerCount = (style?.knownCount ?? 0) - Number(known !== undefined);
    const words = line.tokens.filter(isWord);
    if (!guessed && peerCount === 0 && (line.bullet || line.period)) return undefined;
    if (!known && isLanguageOrLevel(line.text)) return undefined;
    const isSetLike = (other?: AnalysedLine): boolean =>
      other !== undefined && getHeadingStyle(other) === getHeadingStyle(line);
    const content = lines.slice(index + 1, index + 1 + CONTENT_LINE_COUNT);
    return [
      ...listFeatures({
        bias: true,
        known,
        guessed,
        match: known ? 'known' : guessed ? 'guessed' : 'none',
        standard: isStandardHeading(line.text),
        mainStyle: peerCount > 0 && style === mainStyle,
        mainLook:
          mainHeading !== line && line.look !== undefined && line.look === mainHeading?.look,
        mainCount: findBucket(mainStyle?.knownCount ?? 0, [2, 3]),
        mainSize: findBucket((line.size ?? 0) - (mainHeading?.size ?? 0), [-2.5, -0.4, 0.4, 2.5]),
        mainIndent: Math.abs((line.left ?? NaN) - (mainHeading?.left ?? NaN)) < 3,
        inline: line.wholeLine && line.text.endsWith(':') ? 'colon' : line.wholeLine && 'tab',
        repeats: findBucket(repeats.get(line.text)?.length ?? 0, [2, 3]),
        position: findBucket(index, [1, 2, 5]),
        space: getSpace(line),
        nextSpace: getSpace(next),
        topicAbove: knownTopics[lastKnown?.index ?? -1] ?? 'none',
        likeHeadingAbove: isSetLike(lastKnown),
        likePrevious: isSetLike(previous),
        likeNext: isSetLike(next),
        followsKnown: knownTopics[index - 1] && (isSetLike(previous) ? 'alike' : 'unlike'),
        precedesKnown: knownTopics[index + 1] && (isSetLike(next) ? 'alike' : 'unlike'),
        joined:
          (isSetLike(previous) && findTopic(`${previous?.text} ${line.text}`)) ||
          (isSetLike(next) && findTopic(`${line.text} ${next?.text}`)),
        text: guessed && letters,
        first: words[0]?.key,
        last: words.at(-1)?.key,
        lastClass: words.at(-1)?.classes[0],
      }),
      ...listLevels('peers', peerCount, [1, 2, 4]),
      ...listLevels('peerShare', peerCount / (style?.group.length ?? 1), [0.1, 0.25, 0.45]),
      ...line.traits,
      ...new Set(line.tokens.map(({ shape }) => `shape=${shape}`)),
      ...prefixFeatures('has', listClasses(words)),
      ...(guessed ||
      peerCount > 0 ||
      (words.length <= 3 && words.some(({ key, word }) => key === word))
        ? listNgrams(letters)
        : []),
      ...prefixFeatures('previous', previous?.traits),
      ...prefixFeatures('next', next?.traits),
      ...prefixFeatures(
        'content',
        [...new Set(content.flatMap(({ traits }) => traits))].filter(
          (trait) => !/^(?:size|lowercase)/.test(trait),
        ),
      ),
    ];
  });
}
