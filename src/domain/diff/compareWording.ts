import { diffArrays } from 'diff/lib/diff/array.js';
import { linesOf } from './lines';
import type { Line, Span } from './lines';
import { pairLines } from './pairLines';

/** Keeps the work bounded. Lists that differ by more than this count as wholly changed. */
const MAX_EDITS = 400;

export interface Stretch {
  text: string;
  /** Removed, in the earlier text; added, in the later. */
  changed: boolean;
  flagged: boolean;
}

export interface MarkedLine {
  bullet: boolean;
  stretches: Stretch[];
  moved?: 'up' | 'down';
}

function unchangedItems<Item>(
  before: readonly Item[],
  after: readonly Item[],
  keyOf: (item: Item) => string | number,
): Item[] {
  const edits = diffArrays(before.map(keyOf), after.map(keyOf), { maxEditLength: MAX_EDITS }) ?? [];
  let [read, written] = [0, 0];
  return edits.flatMap(({ added, removed, count }) => {
    if (!added) read += count;
    if (!removed) written += count;
    if (added || removed) return [];
    return [...before.slice(read - count, read), ...after.slice(written - count, written)];
  });
}

/** Neighbouring changed words join up, with the spaces between them. */
function changedSpans({ words }: Line, unchanged: ReadonlySet<Span>): Span[] {
  const spans: Span[] = [];
  let open: Span | undefined;
  for (const word of words) {
    if (unchanged.has(word)) open = undefined;
    else if (open) open.end = word.end;
    else spans.push((open = { start: word.start, end: word.end }));
  }
  return spans;
}

function coverOf(length: number, spans: readonly Span[]): Uint8Array {
  const cover = new Uint8Array(length);
  for (const { start, end } of spans) cover.fill(1, start, end);
  return cover;
}

function stretchesIn(
  text: string,
  changes: Span[],
  flags: readonly Span[],
): (line: Line) => Stretch[] {
  const [changed, flagged] = [coverOf(text.length, changes), coverOf(text.length, flags)];
  return ({ start, end }) => {
    const stretches: Stretch[] = [];
    for (let from = start, to = start + 1; to <= end; to += 1) {
      if (to < end && changed[to] === changed[from] && flagged[to] === flagged[from]) continue;
      stretches.push({
        text: text.slice(from, to),
        changed: changed[from] === 1,
        flagged: flagged[from] === 1,
      });
      from = to;
    }
    return stretches;
  };
}

/** The fewest lines whose moving explains the new order, each with its direction. */
function movesOf(origins: ReadonlyMap<Line, Line>): Map<Line, 'up' | 'down'> {
  const pairs = Array.from(origins, ([later, earlier]) => ({ later, earlier }));
  const oldOrder = [...pairs].sort((a, b) => a.earlier.index - b.earlier.index);
  const newOrder = [...pairs].sort((a, b) => a.later.index - b.later.index);
  const oldRanks = new Map(oldOrder.map((pair, rank) => [pair, rank]));
  const still = new Set(unchangedItems(newOrder, oldOrder, ({ later }) => later.index));
  return new Map(
    newOrder.flatMap((pair, rank) =>
      still.has(pair) ? [] : [[pair.later, rank <= (oldRanks.get(pair) ?? rank) ? 'up' : 'down']],
    ),
  );
}

/** Both texts line by line, with what changed between them. `flags` are places in `after`. */
export function compareWording(
  before: string,
  after: string,
  flags: readonly Span[] = [],
): Record<'before' | 'after', MarkedLine[]> {
  const [earlierLines, laterLines] = [linesOf(before), linesOf(after)];
  const origins = pairLines(earlierLines, laterLines);
  const unchanged = new Set(
    [...origins].flatMap(([later, earlier]) =>
      unchangedItems(earlier.words, later.words, ({ text }) => text),
    ),
  );
  const changesIn = (lines: Line[]): Span[] =>
    lines.flatMap((line) => changedSpans(line, unchanged));
  const earlierStretches = stretchesIn(before, changesIn(earlierLines), []);
  const laterStretches = stretchesIn(after, changesIn(laterLines), flags);
  const moves = movesOf(origins);
  return {
    before: earlierLines.map((line) => ({
      bullet: line.bullet,
      stretches: earlierStretches(line),
    })),
    after: laterLines.map((line) => ({
      bullet: line.bullet,
      stretches: laterStretches(line),
      moved: moves.get(line),
    })),
  };
}
