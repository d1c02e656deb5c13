import { findCommonRuns } from './findCommonRuns';
import { findUnchangedWords } from './findUnchangedWords';
import { parseLines } from './lines';
import type { Line, Span, Word } from './lines';
import { pairLines } from './pairLines';

/** How many more unchanged words, over both texts, justify ignoring the line breaks. */
const MIN_REFLOW_GAIN = 8;

export interface DiffSegment {
  text: string;
  /** Removed, in the earlier text; added, in the later. */
  changed: boolean;
}

export interface MarkedLine {
  bullet: boolean;
  segments: DiffSegment[];
  moved?: 'up' | 'down';
}

/** Neighbouring changed words join up, with the spaces between them. */
function findChangedSpans({ words }: Line, unchanged: ReadonlySet<Span>): Span[] {
  const spans: Span[] = [];
  let open: Span | undefined;
  for (const word of words) {
    if (unchanged.has(word)) open = undefined;
    else if (open) open.end = word.end;
    else spans.push((open = { start: word.start, end: word.end }));
  }
  return spans;
}

/** Splits `line` at the ends of its changed spans. */
function splitSegments(text: string, line: Line, unchanged: ReadonlySet<Span>): DiffSegment[] {
  const offsets = [
    line.start,
    ...findChangedSpans(line, unchanged).flatMap(({ start, end }) => [start, end]),
  ];
  return offsets
    .map((start, index) => ({
      text: text.slice(start, offsets[index + 1] ?? line.end),
      changed: index % 2 === 1,
    }))
    .filter((segment) => segment.text !== '');
}

/** Returns the smallest set of moved lines that gives the new order, each with its direction. */
function findMoves(origins: ReadonlyMap<Line, Line>): Map<Line, 'up' | 'down'> {
  const pairs = Array.from(origins, ([later, earlier]) => ({ later, earlier }));
  const oldOrder = [...pairs].sort((a, b) => a.earlier.index - b.earlier.index);
  const newOrder = [...pairs].sort((a, b) => a.later.index - b.later.index);
  const oldRanks = new Map(oldOrder.map((pair, rank) => [pair, rank]));
  const unmovedPairs = new Set(
    findCommonRuns(newOrder, oldOrder, ({ later }) => later.index).flatMap(({ start, end }) =>
      newOrder.slice(start.before, end.before),
    ),
  );
  return new Map(
    newOrder.flatMap((pair, rank) =>
      unmovedPairs.has(pair)
        ? []
        : [[pair.later, rank <= (oldRanks.get(pair) ?? rank) ? 'up' : 'down']],
    ),
  );
}

/** Compares line by line or, if lines were joined or split, as one sequence of words. */
function alignLines(
  before: readonly Line[],
  after: readonly Line[],
): { unchangedWords: Word[]; moves?: Map<Line, 'up' | 'down'> } {
  const origins = pairLines(before, after);
  const pairedWords = [...origins].flatMap(([later, earlier]) =>
    findUnchangedWords(earlier.words, later.words),
  );
  if (before.length !== after.length) {
    const reflowedWords = findUnchangedWords(
      before.flatMap(({ words }) => words),
      after.flatMap(({ words }) => words),
    );
    if (reflowedWords.length >= pairedWords.length + MIN_REFLOW_GAIN)
      return { unchangedWords: reflowedWords };
  }
  return { unchangedWords: pairedWords, moves: findMoves(origins) };
}

/** Returns the lines of both texts with their changes marked. */
export function compareWording(
  before: string,
  after: string,
): Record<'before' | 'after', MarkedLine[]> {
  const [earlierLines, laterLines] = [parseLines(before), parseLines(after)];
  const { unchangedWords, moves } = alignLines(earlierLines, laterLines);
  const unchanged = new Set(unchangedWords);
  const markLines = (text: string, lines: readonly Line[]): MarkedLine[] =>
    lines.map((line) => ({
      bullet: line.bullet,
      segments: splitSegments(text, line, unchanged),
      moved: moves?.get(line),
    }));
  return { before: markLines(before, earlierLines), after: markLines(after, laterLines) };
}
