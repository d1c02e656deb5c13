import { isWord } from './tokens';
import type { Candidate, ClassifiedLine, Entry, Field, Tag, TokenRange } from './types';
import { isWellFormed } from './wellFormed';

export interface ScoredCandidate extends Candidate {
  score: number;
}

/** An entry with the tagger's candidates for each of its fields, best first. */
export interface Draft extends Entry {
  candidates: Map<Field, ScoredCandidate[]>;
}

/** The layout alone can make an unlikely clause the title or the organisation, so they get more. */
const LIMITS = {
  main: { minProbability: 0.003, maxCount: 12, maxDeficit: 8 },
  other: { minProbability: 0.04, maxCount: 6, maxDeficit: 4.5 },
};
const MIN_EDGE_PROBABILITY = 0.015;
const MIN_EDGE_STEP = 0.3;
const MAX_TOKEN_COUNT = 24;
const MAX_HEADER_LINE_COUNT = 10;
const MAX_OPEN_COUNT = 3;
const MAX_PART_COUNT = 4;
/** Text of another column can stand between the two lines of a wrapped field. */
const MAX_WRAP_DISTANCE = 2;

function getLimits(field: Field): typeof LIMITS.main {
  return field === 'title' || field === 'organisation' ? LIMITS.main : LIMITS.other;
}

export function listWordTags({ ranges }: Candidate): Tag[] {
  const tags: Tag[] = [];
  for (const { line, first, last } of ranges)
    for (let index = first; index <= last; index += 1) {
      const tag = line.tags[index];
      if (tag && line.tokens[index]?.kind === 'word') tags.push(tag);
    }
  return tags;
}

export function getMeanProbability(tags: readonly Tag[], field: Field): number {
  return tags.reduce((sum, tag) => sum + tag[field], 0) / (tags.length || 1);
}

export function getProbability(candidate: Candidate | undefined, field: Field): number {
  return getMeanProbability(candidate ? listWordTags(candidate) : [], field);
}

/** Returns the probability that a field ends or starts between each two of `tags`. */
export function listInnerEdges(tags: readonly Tag[]): number[] {
  return tags.slice(1).map(({ start }, index) => Math.max(start, tags[index]?.end ?? 0));
}

/** Estimates the log probability that `ranges` are `field` or, if `isOpen`, its beginning. */
function scoreRanges(ranges: TokenRange[], field: Field, isOpen: boolean): number {
  const tags = listWordTags({ ranges });
  const [start = 0, end = 0] = [tags[0]?.start, isOpen ? 1 : tags.at(-1)?.end];
  const cohesion = listInnerEdges(tags).reduce((sum, edge) => sum + Math.log(1.05 - edge), 0);
  return (
    Math.log((start + 0.02) * (end + 0.02)) +
    1.5 * Math.log(getMeanProbability(tags, field) + 0.005) +
    cohesion / 3
  );
}

function selectBest(
  rangeLists: readonly TokenRange[][],
  field: Field,
  count: number,
  isOpen = false,
): ScoredCandidate[] {
  return rangeLists
    .map((ranges) => ({ ranges, score: scoreRanges(ranges, field, isOpen) }))
    .sort((a, b) => b.score - a.score)
    .slice(0, count);
}

function listRanges(line: ClassifiedLine, field: Field): TokenRange[] {
  const { minProbability } = getLimits(field);
  if (line.maxTag[field] < minProbability) return [];
  const { tokens, tags } = line;
  const findEdges = (edge: 'start' | 'end', step: number): number[] =>
    tokens.flatMap((token, index) => {
      const isEdge =
        (tags[index]?.[edge] ?? 0) > MIN_EDGE_PROBABILITY ||
        (tags[index]?.[field] ?? 0) - (tags[index + step]?.[field] ?? 0) > MIN_EDGE_STEP ||
        tokens[index + step]?.clause !== token.clause ||
        tokens[index + step]?.word === '/';
      return isWord(token) && isEdge ? index : [];
    });
  const isPossible = ({ first, last }: TokenRange): boolean =>
    last - first < MAX_TOKEN_COUNT &&
    tags.slice(first, last + 1).some((tag) => tag[field] >= minProbability) &&
    tokens.slice(first, last).every(({ shape }) => shape !== 'range');
  const ends = findEdges('end', 1);
  return findEdges('start', -1)
    .flatMap((first) => ends.map((last) => ({ line, first, last })))
    .filter((range) => isPossible(range) && isWellFormed(range, field));
}

function isCellEdge({ tokens }: ClassifiedLine, index: number, step: number): boolean {
  const outer = tokens[index + step];
  if (outer?.kind !== 'mark') return outer?.kind !== 'word';
  return outer.word === '\t' || tokens[index + 2 * step]?.kind !== 'word';
}

export function startsCell({ line, first }: TokenRange): boolean {
  return isCellEdge(line, first, -1);
}

export function endsCell({ line, last }: TokenRange): boolean {
  return isCellEdge(line, last, 1);
}

/** A field wraps from the end of a cell to the start of one. A name's parts can each have a label. */
function mayContinue(parts: readonly TokenRange[], next: TokenRange, field: Field): boolean {
  const open = parts.at(-1);
  if (!open || parts.length >= MAX_PART_COUNT) return false;
  const distance = next.line.index - open.line.index;
  if (distance > MAX_WRAP_DISTANCE) return false;
  return field === 'name'
    ? distance > 0 || next.first > open.last + 2
    : distance > 0 && startsCell(next);
}

/** Returns the likeliest runs of words that may be `field` of `entry`, best first. */
export function findCandidates({ kind, lines }: Entry, field: Field): ScoredCandidate[] {
  const found: TokenRange[][] = [];
  let open: TokenRange[][] = [];
  for (const line of kind === 'person' ? lines : lines.slice(0, MAX_HEADER_LINE_COUNT)) {
    const ranges = listRanges(line, field);
    const selectOpen = (lists: TokenRange[][]): TokenRange[][] =>
      selectBest(
        lists.filter((parts) => parts.slice(-1).every(endsCell)),
        field,
        MAX_OPEN_COUNT,
        true,
      ).map((best) => best.ranges);
    const single = ranges.map((range) => [range]);
    open = [...open.slice(-2 * MAX_OPEN_COUNT * MAX_WRAP_DISTANCE), ...selectOpen(single)];
    const wrapped = open.flatMap((parts) =>
      ranges.filter((range) => mayContinue(parts, range, field)).map((range) => [...parts, range]),
    );
    open.push(...selectOpen(wrapped));
    found.push(...single, ...selectBest(wrapped, field, MAX_OPEN_COUNT).map((best) => best.ranges));
  }
  const { maxCount, maxDeficit } = getLimits(field);
  const best = selectBest(found, field, maxCount);
  return best.filter(({ score }) => (best[0]?.score ?? 0) - score < maxDeficit);
}

export function haveOverlap(first: Candidate, second: Candidate): boolean {
  return first.ranges.some((a) =>
    second.ranges.some((b) => a.line === b.line && a.first <= b.last && b.first <= a.last),
  );
}
