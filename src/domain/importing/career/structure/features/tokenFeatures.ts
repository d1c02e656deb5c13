import { findBucket, listFeatures, listLevels, prefixFeatures } from '@/domain/models/features';
import { groupItems } from '@/utils/arrays';
import { memoizeByText } from '@/utils/memoize';
import { fold } from '@/utils/text';
import { scoreTitle } from '../../cv/vocabulary';
import { findBodySize } from '../../lines/cvLine';
import type { Topic } from '../../words/headingWords';
import { findSizeBucket, getLowercaseShare } from '../analyseLines';
import { isWord, listClasses } from '../tokens';
import type { SectionLine, Token } from '../types';

const ENTRY_TOPICS: Topic[] = ['experience', 'volunteering', 'education'];
const PLACE_CLASSES = ['city', 'region', 'state', 'town', 'townPart'];
const PEER_TRAITS = ['role', 'organisation', 'place', 'uncommon', 'prose'];
const MAX_HEADER_WORD_COUNT = 14;
const MAX_NAME_LINE_WORD_COUNT = 6;

function countLinesToDate(lines: readonly SectionLine[], index: number, step: number): number {
  return [1, 2, 3].find((distance) => lines[index + step * distance]?.period) ?? 0;
}

/** Most lines are duties or skills. Skipping them saves most of the tagger's time. */
function mayHoldField(line: SectionLine, lines: readonly SectionLine[]): boolean {
  const { index, period, bullet, topic } = line;
  const words = line.tokens.filter(isWord);
  if (line.isHeading || words.length === 0) return false;
  if (period) return true;
  const distances = [-1, 1].map((step) => countLinesToDate(lines, index, step));
  const isProse = getLowercaseShare(words) > 0.4;
  const mayOpenEntry =
    ENTRY_TOPICS.includes(topic) &&
    (lines[index - 1]?.isHeading ||
      words.some(
        ({ classes }) =>
          classes.includes('legalForm') ||
          classes.includes('jobType') ||
          classes.includes('titleLabel'),
      ));
  if (mayOpenEntry) return true;
  if (isProse && words.length > MAX_HEADER_WORD_COUNT) return !bullet && distances.includes(1);
  if (isProse && bullet) return distances.includes(1) || topic === 'education';
  if (topic === 'contact' || ENTRY_TOPICS.includes(topic) || distances.some(Boolean)) return true;
  return !bullet && words.length <= MAX_NAME_LINE_WORD_COUNT;
}

export function describeToken(token: Token | undefined): string[] | undefined {
  if (!token) return undefined;
  return isWord(token) ? [token.shape, ...token.classes] : [token.kind, `mark=${token.word}`];
}

function describeClause(clause: readonly Token[], { tokens, text }: SectionLine): string[] {
  const [first, last] = [clause[0], clause.at(-1)];
  if (!first || !last || first.clause < 0) return [];
  const [before, after] = [
    tokens.slice(0, tokens.indexOf(first)),
    tokens.slice(tokens.indexOf(last) + 1),
  ];
  const listClauseClasses = (offset: number): string[] =>
    listClasses(tokens.filter((token) => token.clause === first.clause + offset));
  return [
    ...listFeatures({
      clause: Math.min(first.clause, 3),
      laterClauses: Math.min((after.findLast(isWord) ?? last).clause - first.clause, 3),
      clauseLength: findBucket(clause.length, [2, 3, 5, 8, 12]),
      clauseLowercase: findBucket(getLowercaseShare(clause), [0.1, 0.4]),
      titleScore: findBucket(scoreTitle(text.slice(first.start, last.end)), [-2, 0, 1, 3]),
      uncommonWords: findBucket(
        clause.filter(({ classes }) => classes.includes('uncommon')).length / clause.length,
        [0.01, 0.5, 1],
      ),
      opener: before.at(-1)?.shape ?? 'none',
      closer: after[0]?.shape ?? 'none',
      wordBefore: before.findLast(isWord)?.key,
      firstWord: first.key,
      firstSuffix: first !== last && first.word.slice(-3),
      lastWord: last.key,
      afterDate: before.some(({ kind }) => kind === 'date'),
    }),
    ...prefixFeatures('first', describeToken(first)),
    ...prefixFeatures('last', describeToken(last)),
    ...prefixFeatures('previousClause', listClauseClasses(-1)),
    ...prefixFeatures('nextClause', listClauseClasses(1)),
  ];
}

/** Entries repeat their layout, so the known words of one show what the others hold there. */
function createPeerDescriber(
  lines: readonly SectionLine[],
  fieldLines: readonly SectionLine[],
): (clause: readonly Token[], line: SectionLine) => string[] {
  const listKeys = (
    [first]: readonly Token[],
    { topic, period, index, bullet }: SectionLine,
  ): string[] => [
    [topic, first?.look, bullet, first?.clause === 0].join(),
    [
      topic,
      first?.look,
      first?.clause,
      period ? '' : [-1, 1].map((step) => countLinesToDate(lines, index, step) % 3),
      'slot',
    ].join(),
  ];
  const groups = groupItems(
    fieldLines.flatMap((line) =>
      [...groupItems(line.tokens.filter(isWord), ({ clause }) => clause).values()].flatMap(
        (clause) => {
          const classes = listClasses(clause);
          const traits = [
            classes.includes('job') || classes.includes('degree'),
            classes.includes('organisation'),
            clause.every((token) => token.classes.some((name) => PLACE_CLASSES.includes(name))),
            classes.includes('uncommon'),
            getLowercaseShare(clause) > 0.3,
          ];
          return listKeys(clause, line).map((key) => ({ key, traits }));
        },
      ),
    ),
    ({ key }) => key,
  );
  const describeGroup = memoizeByText((key) => {
    const peers = groups.get(key) ?? [];
    const features = PEER_TRAITS.flatMap((name, index) =>
      listLevels(
        name,
        peers.filter(({ traits }) => traits[index]).length / (peers.length + 1),
        [0.15, 0.35, 0.6],
      ),
    );
    return prefixFeatures(
      key.endsWith('slot') ? 'slot' : 'look',
      peers.length > 1 ? features : undefined,
    );
  });
  return (clause, line) => listKeys(clause, line).flatMap(describeGroup);
}

/** Returns a function that lists the features of each word of a line, if it may hold a field. */
export function createTokenDescriber(
  lines: readonly SectionLine[],
): (line: SectionLine) => (string[] | undefined)[] {
  const bodySize = findBodySize(lines);
  const maxSize = lines.reduce(
    (max, line) => Math.max(max, line.isHeading ? 0 : (line.size ?? 0)),
    0,
  );
  const allTokens = lines.flatMap(({ tokens }) => tokens);
  const addresses = [
    ...allTokens.flatMap(({ word }) => (word.includes('@') ? word : [])),
    ...lines.flatMap(({ text, links = [] }) =>
      [text, ...links].flatMap((link) => /\.com\/(\S{1,60})/.exec(link)?.[1] ?? []),
    ),
  ];
  const addressText = fold(addresses.slice(0, 10).join(' '));
  const lowercaseWords = new Set(
    allTokens.flatMap(({ word, shape }) => (shape === 'lower' ? word : [])),
  );
  const fieldLines = new Set(lines.filter((line) => mayHoldField(line, lines)));
  const describePeers = createPeerDescriber(lines, [...fieldLines]);
  const contactWords = new Set(
    lines.flatMap(({ topic, tokens }) =>
      topic === 'contact' ? tokens.map(({ word }) => word) : [],
    ),
  );

  return (line) => {
    if (!fieldLines.has(line)) return [];
    const { tokens, index } = line;
    const [above, below] = [lines[index - 1], lines[index + 1]].map((other) =>
      other?.isHeading ? undefined : other,
    );
    const lineFeatures = [
      ...listFeatures({
        topic: line.topic,
        position: line.topic === 'contact' && findBucket(index, [1, 2, 4, 10]),
        belowHeading: [1, 2, 3].find((distance) => lines[index - distance]?.isHeading),
        dateAbove: countLinesToDate(lines, index, -1),
        dateBelow: countLinesToDate(lines, index, 1),
        likeAbove: line.look !== undefined && line.style === above?.style,
        likeBelow: line.look !== undefined && line.style === below?.style,
        wrapped: line.mayBeWrapped,
        aboveLast: above?.tokens.findLast(isWord)?.classes[0],
      }),
      ...prefixFeatures('line', line.traits),
      ...prefixFeatures('above', above?.traits),
      ...prefixFeatures('below', below?.traits),
    ];
    const breakIndex = tokens.findIndex(({ followsBreak }) => followsBreak);
    const clauses = groupItems(tokens, ({ clause }) => clause);
    const clauseFeatures = new Map(
      [...clauses].map(([key, clause]) => [
        key,
        key < 0 ? [] : [...describeClause(clause, line), ...describePeers(clause, line)],
      ]),
    );

    return tokens.map((token, position) => {
      if (!isWord(token)) return undefined;
      const { word } = token;
      const [previous, next] = [tokens[position - 1], tokens[position + 1]];
      const clause = token.clause < 0 ? [] : (clauses.get(token.clause) ?? []);
      const spelling = {
        word: token.key,
        prefix: token.key === word && word.length > 4 && word.slice(0, 5),
        suffix: word.length > 3 && word.slice(-3),
        inAddress: word.length > 2 && addressText.includes(word),
        inContact:
          line.topic !== 'contact' && token.classes.includes('uncommon') && contactWords.has(word),
        alsoLowercase: token.shape !== 'lower' && lowercaseWords.has(word),
      };
      return [
        ...listFeatures(spelling),
        ...listFeatures({
          previousWord: previous?.kind === 'word' && previous.key,
          nextWord: next?.kind === 'word' && next.key,
          previousPair:
            previous?.classes[0] === 'function' && `${tokens[position - 2]?.key} ${previous.word}`,
          preposition: clause.findLast(
            ({ start, classes }) => start < token.start && classes[0] === 'function',
          )?.word,
          bold: token.isBold,
          followsBreak: token.followsBreak,
          precedesBreak: next?.followsBreak,
          belowBreak: breakIndex >= 0 && position >= breakIndex,
          size: findSizeBucket(token.size, bodySize),
          largest: maxSize > bodySize && (token.size ?? 0) > 0.9 * maxSize,
          lineLook: token.look === line.look,
          newLook: previous && previous.look !== token.look,
          endsLook: next && next.look !== token.look,
        }),
        ...prefixFeatures('self', describeToken(token)),
        ...prefixFeatures('previous', describeToken(previous)),
        ...prefixFeatures('next', describeToken(next)),
        ...prefixFeatures('earlier', describeToken(tokens[position - 2])),
        ...prefixFeatures('later', describeToken(tokens[position + 2])),
        ...prefixFeatures('left', listClasses(clause.filter(({ start }) => start < token.start))),
        ...prefixFeatures('right', listClasses(clause.filter(({ start }) => start > token.start))),
        ...(clauseFeatures.get(token.clause) ?? []),
        ...lineFeatures,
      ];
    });
  };
}
